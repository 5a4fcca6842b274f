import { PARTIES } from '../trips/index.js';
import { SIDES } from './handover.js';
import { diffChecklists } from './revisions.js';

export const BLANK_INSPECTION = {
  revision: 0,
  photos: [],
  checklist: {},
  markedBy: {},
  renterNotes: '',
  ownerNotes: '',
  revisions: [],
  addenda: [],
};

const joinParagraphs = (...texts) => texts.filter(Boolean).join('\n\n');

/** Both people's notes as one text. */
export const joinNotes = ({ renterNotes, ownerNotes }) => joinParagraphs(renterNotes, ownerNotes);

function wasSeen(inspection, { seenRevision, photoIds }) {
  return seenRevision === undefined || inspection.photos.length === 0
    ? inspection.photos.every(({ id }) => photoIds.includes(id))
    : seenRevision === inspection.revision;
}

const listNewPhotos = (storedPhotos, { photoIds, photoSources }, by) =>
  photoIds
    .map((id, index) => ({ id, side: SIDES[index] ?? 'extra', by, source: photoSources?.[id] }))
    .filter(({ id }) => !storedPhotos.some((photo) => photo.id === id));

function mergeNotes(inspection, own, sent = own, seen) {
  // A client may send back the `notes` of a reply, which hold the other person's words too.
  if (seen && sent === joinNotes(inspection)) return own;
  if (seen || sent.includes(own)) return sent;
  return own.includes(sent) ? own : joinParagraphs(own, sent);
}

/** The parties who mark one item as a problem, after `by` submits `isInOrder` for it. */
function mergeMarks(parties, isInOrder, by, seen) {
  if (isInOrder) return seen ? parties.filter((party) => party !== by) : parties;
  const isUnchanged = seen && parties.length > 0;
  return isUnchanged ? parties : PARTIES.filter((party) => party === by || parties.includes(party));
}

/** `isOverruled` means that `by` checked an item that only the other party can clear. */
function mergeChecklist(inspection, sent, by, seen) {
  const checklist = { ...inspection.checklist };
  const marks = new Map(Object.entries(inspection.markedBy));
  let changed = false;
  let isOverruled = false;
  for (const [itemId, isInOrder] of Object.entries(sent)) {
    const before = marks.get(itemId) ?? [];
    const after = mergeMarks(before, isInOrder, by, seen);
    checklist[itemId] = after.length === 0;
    marks.set(itemId, after);
    changed ||=
      after.length !== before.length || checklist[itemId] !== inspection.checklist[itemId];
    isOverruled ||= isInOrder && after.length > 0 && !before.includes(by);
  }
  const markedBy = Object.fromEntries([...marks].filter(([, parties]) => parties.length > 0));
  return { checklist, markedBy, changed, isOverruled };
}

/**
 * Merges a submission `by` the 'renter' or the 'owner' into an inspection, losing nothing that its
 * author hadn't seen. Returns the new `content`, whether it `changed`, and whether it is `asSeen`
 * by the author, who otherwise has to look at the result before confirming it.
 */
export function mergeSubmission(inspection, submission, by) {
  const seen = wasSeen(inspection, submission);
  const addedPhotos = listNewPhotos(inspection.photos, submission, by);
  const ownNotes = inspection[`${by}Notes`];
  const notes = mergeNotes(inspection, ownNotes, submission.notes, seen);
  const { checklist, markedBy, changed, isOverruled } = mergeChecklist(
    inspection,
    submission.checklist,
    by,
    seen,
  );
  const photos = [...inspection.photos, ...addedPhotos];
  return {
    content: { photos, checklist, markedBy, [`${by}Notes`]: notes },
    addedPhotos,
    changed: changed || addedPhotos.length > 0 || notes !== ownNotes,
    asSeen: seen && !isOverruled,
  };
}

/** What a submission holds that a frozen inspection and its addenda lack, or undefined if nothing. */
export function extractAddendum(inspection, submission, by) {
  const ownAddenda = inspection.addenda.filter((addendum) => addendum.by === by);
  const storedPhotos = [inspection, ...inspection.addenda].flatMap(({ photos }) => photos);
  const storedChecklists = [inspection, ...ownAddenda].map(({ checklist }) => checklist);
  const storedNotes = [
    inspection[`${by}Notes`],
    joinNotes(inspection),
    ...ownAddenda.map(({ notes }) => notes),
  ];

  const photos = listNewPhotos(storedPhotos, submission, by);
  const checklist = diffChecklists(Object.assign({}, ...storedChecklists), submission.checklist);
  const notes = storedNotes.includes(submission.notes) ? '' : (submission.notes ?? '');
  const isEmpty = !notes && photos.length === 0 && Object.keys(checklist).length === 0;
  return isEmpty ? undefined : { by, notes, checklist, photos };
}
