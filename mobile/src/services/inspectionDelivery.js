import { INSPECTION_NAMES, inSubmissionOrder } from '@towfolk/domain/inspections';
import { confirmInspection, submitInspection } from '../api/inspections';
import { forgetDraft, reviseDraft } from '../stores/inspectionDrafts';
import { discardItem, enqueue } from './outbox';
import { showError } from './toasts';

export const handoverLane = (bookingId, kind) => `${bookingId}/${kind}`;

const describeItem = (booking, kind) => ({
  lane: handoverLane(booking.id, kind),
  detail: booking.title,
  link: `/trips/${booking.id}/inspection/${kind}`,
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

async function sendRecording({ id, photos, payload: { recording, heldPhotos } }) {
  const photoIds = inSubmissionOrder([...photos, ...heldPhotos]).map(({ photoId }) => photoId);
  await submitInspection({ ...recording, photoIds, submissionId: id, confirm: true });
}

async function sendConfirmation({ payload: { inspectionId, revision } }) {
  await confirmInspection(inspectionId, revision).catch((error) => {
    // There is nothing to mend: the inspection asks for a fresh look by itself.
    if (error.code !== 'inspection_changed') throw error;
    showError(error);
  });
}

const refreshes = ['inspections', 'bookings'];

export const INSPECTION_SENDERS = {
  inspection: { icon: 'camera', photoPurpose: 'inspection', refreshes, steps: [sendRecording] },
  confirmation: { icon: 'checkmark-done', refreshes, steps: [sendConfirmation] },
};
