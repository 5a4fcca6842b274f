import { SIDES } from './handover.js';

export const BLANK_INSPECTION = {
  revision: 0,
  photos: [],
  checklist: {},
  renterNotes: '',
  ownerNotes: '',
};

/** Both people's notes as one text. */
export const joinNotes = ({ renterNotes, ownerNotes }) => asParagraphs(renterNotes, ownerNotes);

const asParagraphs = (...texts) => texts.filter(Boolean).join('\n\n');

const sameChecklist = (one, other) =>
  Object.keys({ ...one, ...other }).every((item) => one[item] === other[item]);

function wasSeen(inspection, { seenRevision, photoIds }) {
  return seenRevision === undefined
    ? inspection.photos.every(({ id }) => photoIds.includes(id))
    : seenRevision === inspection.revision;
}

function mergeNotes(inspection, own, sent = own, seen) {
  // A client may send back the `notes` of a reply, which hold the other person's words too.
  if (seen && sent === joinNotes(inspection)) return own;
  if (seen || sent.includes(own)) return sent;
  return own.includes(sent) ? own : asParagraphs(own, sent);
}

function mergeChecklist(held, sent, seen) {
  // Someone who hasn't seen a doubt can't clear it.
  const doubts = seen ? [] : Object.entries(held).filter(([, isGood]) => !isGood);
  return { ...held, ...sent, ...Object.fromEntries(doubts) };
}

/**
 * Folds a submission `by` the 'renter' or the 'owner' into an inspection, losing nothing that its
 * author hadn't seen. Gives the new `content`, whether it `changed`, and whether it is `asSeen`
 * by the author, who otherwise has to look at the result before confirming it.
 */
export function mergeSubmission(inspection, submission, by) {
  const seen = wasSeen(inspection, submission);
  const addedPhotos = submission.photoIds
    .map((id, index) => ({ id, side: SIDES[index] ?? 'extra', by }))
    .filter(({ id }) => !inspection.photos.some((photo) => photo.id === id));
  const ownNotes = inspection[`${by}Notes`];
  const notes = mergeNotes(inspection, ownNotes, submission.notes, seen);
  const checklist = mergeChecklist(inspection.checklist, submission.checklist, seen);
  return {
    content: { photos: [...inspection.photos, ...addedPhotos], checklist, [`${by}Notes`]: notes },
    addedPhotoIds: addedPhotos.map(({ id }) => id),
    changed:
      addedPhotos.length > 0 ||
      notes !== ownNotes ||
      !sameChecklist(checklist, inspection.checklist),
    asSeen: seen,
  };
}
