import { INSPECTION_NAMES, inSubmissionOrder } from '@towfolk/domain/inspections';
import { confirmInspection, submitInspection } from '../api/inspections';
import { bookingKeys, inspectionKeys } from '../api/keys';
import { forgetDraft, reviseDraft } from '../stores/inspectionDrafts';
import { discardItem, enqueue } from './outbox';
import { showError } from './toasts';

export const getInspectionLink = (bookingId, kind) => `/trips/${bookingId}/inspection/${kind}`;

const describeItem = (booking, kind) => ({
  // A return uses its pickup's lane, because the server accepts it only after the pickup.
  lane: `${booking.id}/pickup`,
  detail: booking.title,
  link: getInspectionLink(booking.id, kind),
});

/** Hands a draft to the outbox, with its author's confirmation. `heldPhotos` are on the server already. */
export async function queueRecording(booking, draft, heldPhotos) {
  const { authorId, photos, ...recording } = draft;
  await enqueue({
    ...describeItem(booking, draft.kind),
    kind: 'inspection',
    title: INSPECTION_NAMES[draft.kind],
    payload: { recording, heldPhotos: heldPhotos.map(({ id, side }) => ({ photoId: id, side })) },
    photos: inSubmissionOrder(photos),
  });
  await forgetDraft(draft);
}

export const queueConfirmation = (booking, { id, kind, revision }) =>
  enqueue({
    ...describeItem(booking, kind),
    kind: 'confirmation',
    title: `Your ${kind} confirmation`,
    payload: { inspectionId: id, revision },
  });

/** Turns a refused recording back into a draft. */
export async function reopenRecording({ id, authorId, photos, payload }) {
  await reviseDraft({ ...payload.recording, authorId }, () => ({ photos }));
  await discardItem(id, { keepPhotos: true });
}

async function sendRecording({ id, queuedAt, photos, payload: { recording, heldPhotos } }) {
  const photoIds = inSubmissionOrder([...photos, ...heldPhotos]).map(({ photoId }) => photoId);
  const photoSources = Object.fromEntries(photos.map(({ photoId, source }) => [photoId, source]));
  await submitInspection({
    ...recording,
    photoIds,
    photoSources,
    recordedAt: queuedAt,
    submissionId: id,
    confirm: true,
  });
}

// No retry can succeed after these, and the refetched inspection shows what to do next.
const OBSOLETE_CONFIRMATION_CODES = [
  'inspection_changed',
  'inspection_closed',
  'inspection_set_aside',
];

async function sendConfirmation({ payload: { inspectionId, revision } }) {
  await confirmInspection(inspectionId, revision).catch((error) => {
    if (!OBSOLETE_CONFIRMATION_CODES.includes(error.code)) throw error;
    showError(error);
  });
}

const refreshes = [inspectionKeys.subject, bookingKeys.subject];

export const INSPECTION_SENDERS = {
  inspection: { icon: 'camera', photoPurpose: 'inspection', refreshes, steps: [sendRecording] },
  confirmation: { icon: 'checkmark-done', refreshes, steps: [sendConfirmation] },
};
