import { createHash } from 'node:crypto';

// Airbnb and Vrbo give this title to their own bookings only.
const RESERVATION_TITLE = /^reserved\b/i;
// A site keeps our title, or has one that it is known never to give to a booking.
const BLOCK_TITLE = /towfolk|^airbnb \(not available\)$/i;
// The listing's own events were skipped before, so this is a trip of another Towfolk listing.
const TOWFOLK_BOOKING_UID = /towfolk-.{1,36}-booking/;
const HASH_LENGTH = 16;

const isReservation = ({ title, uid }) =>
  RESERVATION_TITLE.test(title) || TOWFOLK_BOOKING_UID.test(uid);

function getKind(events) {
  if (events.some(isReservation)) return 'reservation';
  return events.every(({ title }) => BLOCK_TITLE.test(title)) ? 'block' : 'unknown';
}

/** `{ kind, titleHash }` of events with the same days. A title can name a guest, so it is hashed. */
export function describeEvents(events) {
  const titles = events.map(({ title }) => title).sort();
  const hash = createHash('sha256').update(titles.join('\n')).digest('hex');
  return { kind: getKind(events), titleHash: hash.slice(0, HASH_LENGTH) };
}
