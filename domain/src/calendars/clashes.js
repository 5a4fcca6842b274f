// Another site may republish this listing's feed under its own UIDs, merged with adjacent events.
// Such an "echo" has the same days as a double booking, so it is a clash until there is evidence.
//
// An import stores each overlap of an event and a trip as `{ titleHash, days, isTitleDistinct }`,
// in `clashes` or in `echoes`. `echoTitleHashes` are the titles that its site gives to echoes.
import { occupiedDays } from '../trips/index.js';

const isInEvent = (event) => (day) => day >= event.firstDay && day <= event.lastDay;

const listDistinct = (values) => [...new Set(values)].sort();

const toClashColumns = (clashes) => ({
  clashes,
  clashDays: listDistinct(clashes.flatMap(({ days }) => days)),
});

const containsOverlap = (overlap) => (stored) =>
  stored.titleHash === overlap.titleHash && overlap.days.every((day) => stored.days.includes(day));

/**
 * Sorts the overlaps of an imported calendar and the booked `trips` into `{ clashes, clashDays, echoes }`.
 * `events` are `{ firstDay, lastDay, kind, titleHash }`, and `days` is their union.
 */
export function classifyOverlaps({ events, days, previous, trips, exportedDays, today }) {
  // Some sites add the return day to a stay.
  const ownDays = [...exportedDays, ...trips.map(({ endDate }) => endDate)];
  const knownDays = new Set([...ownDays, ...previous.days]);
  const newForeignDays = days.filter((day) => !knownDays.has(day));
  const foreignTitleHashes = new Set(
    events.filter((event) => !ownDays.some(isInEvent(event))).map(({ titleHash }) => titleHash),
  );

  const [clashes, echoes] = [[], []];
  // A stored echo matches one event only. Shortest first, so that the events' order doesn't matter.
  const unmatchedEchoes = new Set(
    [...previous.echoes].sort((a, b) => a.days.length - b.days.length),
  );
  for (const trip of trips) {
    const tripDays = occupiedDays(trip).filter((day) => day >= today);
    for (const event of events) {
      const { kind, titleHash } = event;
      const sharedDays = tripDays.filter(isInEvent(event));
      if (sharedDays.length === 0) continue;
      const canBeEcho =
        trip.isExported &&
        kind !== 'reservation' &&
        sharedDays.length === tripDays.length &&
        !newForeignDays.some(isInEvent(event));
      const hasEchoTitle =
        kind === 'block' ||
        (previous.echoTitleHashes.includes(titleHash) && !foreignTitleHashes.has(titleHash));
      const wasClash = sharedDays.some((day) => previous.clashDays.includes(day));
      // Some sites give one title to bookings and echoes alike. Only their other events can tell.
      const isTitleDistinct =
        canBeEcho && foreignTitleHashes.size > 0 && !foreignTitleHashes.has(titleHash);
      const overlap = { titleHash, days: sharedDays, isTitleDistinct };
      const storedEcho = [...unmatchedEchoes].find(containsOverlap(overlap));
      unmatchedEchoes.delete(storedEcho);
      const isEcho = storedEcho || (canBeEcho && hasEchoTitle && !wasClash);
      (isEcho ? echoes : clashes).push(overlap);
    }
  }
  return { ...toClashColumns(clashes), echoes };
}

/** The columns of an import after its host says that the clashes on `days` are echoes. */
export function dismissClashes({ clashes, echoes, echoTitleHashes }, days) {
  const dismissed = clashes.filter((clash) => clash.days.some((day) => days.includes(day)));
  const distinct = dismissed.filter(({ isTitleDistinct }) => isTitleDistinct);
  return {
    ...toClashColumns(clashes.filter((clash) => !dismissed.includes(clash))),
    echoes: [...echoes, ...dismissed],
    echoTitleHashes: listDistinct([
      ...echoTitleHashes,
      ...distinct.map(({ titleHash }) => titleHash),
    ]),
  };
}

/** The booked trips of a schedule that have a day in `clashDays`. */
export const findClashingTrips = (trips, clashDays) =>
  trips.filter(
    (trip) =>
      trip.status !== 'requested' && occupiedDays(trip).some((day) => clashDays.includes(day)),
  );
