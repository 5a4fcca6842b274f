import { MINUTE_MS, wallClock } from '@towfolk/domain/dates';
import { getDeviceTimeZone } from '@towfolk/domain/format';

// Messages this close together, from one sender, stand as one run with one time under it.
const RUN_GAP_MS = 5 * MINUTE_MS;

const asMessage = (item) => ({
  id: item.id,
  kind: 'person',
  senderId: item.authorId,
  text: item.payload.text,
  sentAt: item.queuedAt,
  unsent: item,
});

function markOf({ unsent, seq }, otherReadSeq, isMoving) {
  if (unsent?.refusal) return 'refused';
  if (unsent) return isMoving ? 'sending' : 'queued';
  return seq <= otherReadSeq ? 'read' : 'sent';
}

function continuesRun(before, row) {
  if (before?.type !== 'message' || row?.type !== 'message') return false;
  const [earlier, later] = [before.message, row.message];
  return (
    (earlier.senderId ?? earlier.senderName) === (later.senderId ?? later.senderName) &&
    before.mark === row.mark &&
    row.mark !== 'refused' &&
    Date.parse(later.sentAt) - Date.parse(earlier.sentAt) < RUN_GAP_MS
  );
}

/**
 * A thread as rows, newest first: 'day' and 'new' dividers, 'event' lines and 'message' bubbles.
 * `stored` messages come newest first too; `unsent` outbox items count as later than all of them.
 */
export function buildThreadRows({ stored, unsent, viewerId, otherReadSeq, firstNewId, online }) {
  const timeZone = getDeviceTimeZone();
  const isMoving = online && unsent.every(({ attempts, refusal }) => refusal || !attempts);
  const storedIds = new Set(stored.map(({ id }) => id));
  const waiting = unsent.filter(({ id }) => !storedIds.has(id)).map(asMessage);
  const rows = [];
  let lastDay = '';
  for (const message of [...stored].reverse().concat(waiting)) {
    const { id, kind, senderId, sentAt } = message;
    const { day, time } = wallClock(sentAt, timeZone);
    const startsUnread = id === firstNewId;
    if (day > lastDay) {
      rows.push({ type: 'day', id: day, day, startsUnread });
      lastDay = day;
    } else if (startsUnread) {
      rows.push({ type: 'new', id: 'new' });
    }
    const mine = senderId === viewerId;
    const mark = mine ? markOf(message, otherReadSeq, isMoving) : null;
    rows.push({ type: kind === 'event' ? 'event' : 'message', id, message, time, mine, mark });
  }
  return rows
    .map((row, index) => ({
      ...row,
      startsRun: !continuesRun(rows[index - 1], row),
      endsRun: !continuesRun(row, rows[index + 1]),
      endsMaskedRun: row.message?.masked && !rows[index + 1]?.message?.masked,
    }))
    .reverse();
}
