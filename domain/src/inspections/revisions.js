import { formatCount } from '../format/index.js';
import { PARTIES } from '../trips/index.js';
import { listChecklistItems } from './checklist.js';

const EMPTY_REVISION = { photoCount: 0, checklist: {}, renterNotes: '', ownerNotes: '' };

/** An inspection's current content. Photos are only appended, so their count identifies them. */
export const snapshotRevision = ({ revision, photos, checklist, renterNotes, ownerNotes }) => ({
  revision,
  photoCount: photos.length,
  checklist,
  renterNotes,
  ownerNotes,
});

/** The items of `after` whose value differs from `before`. */
export const diffChecklists = (before, after) =>
  Object.fromEntries(Object.entries(after).filter(([itemId, value]) => before[itemId] !== value));

/** What changed between two snapshots. Without `before`, everything in `after` is new. */
export const diffRevisions = (before = EMPTY_REVISION, after) => ({
  addedPhotoCount: after.photoCount - before.photoCount,
  checklist: diffChecklists(before.checklist, after.checklist),
  notes: PARTIES.map((party) => ({
    party,
    before: before[`${party}Notes`],
    after: after[`${party}Notes`],
  })).filter((notes) => notes.before !== notes.after),
});

/** Each revision with its `changes` from the previous one, newest first. */
export const listRevisionHistory = ({ revisions }) =>
  revisions
    .map((revision, index) => ({
      ...revision,
      changes: diffRevisions(revisions[index - 1], revision),
    }))
    .reverse();

/** One sentence for the added photos and for each changed checklist item, problems first. */
export function describeChanges({ addedPhotoCount, checklist }, booking) {
  const items = listChecklistItems(booking);
  const listLabels = (isInOrder) =>
    items.filter(({ id }) => checklist[id] === isInOrder).map(({ label }) => label);
  const checkedLabels = listLabels(true);
  return [
    ...listLabels(false).map((label) => `Left unchecked: ${label}`),
    ...(checkedLabels.length === items.length
      ? ['Checked every item']
      : checkedLabels.map((label) => `Checked: ${label}`)),
    ...(addedPhotoCount ? [`Added ${formatCount(addedPhotoCount, 'photo')}`] : []),
  ];
}
