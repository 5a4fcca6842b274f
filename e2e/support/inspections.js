import { listChecklistItems, SIDES } from '@towfolk/domain/inspections';
import { press, supplyPhotos } from './phone.js';

/** `author` records and confirms an inspection through the API. */
export async function recordInspection(author, booking, kind, details) {
  const photoIds = await author.uploadPhotos('inspection', SIDES.length);
  return author.post('/inspections', {
    bookingId: booking.id,
    kind,
    photoIds,
    photoSources: Object.fromEntries(photoIds.map((id) => [id, 'camera'])),
    checklist: Object.fromEntries(listChecklistItems(booking).map(({ id }) => [id, true])),
    confirm: true,
    ...details,
  });
}

/** Records a handover that both confirm, which makes the trip active or returned. */
export async function handOver({ booking, renter, owner }, kind) {
  const { id, revision } = await recordInspection(renter, booking, kind);
  return owner.post(`/inspections/${id}/confirm`, { revision });
}

/** Fills photo slots on the inspection screen. */
export async function photographSides(page, sides = SIDES) {
  for (const side of sides) {
    await supplyPhotos(page, () => press(page, `Take the ${side} photo`));
    await page.getByRole('button', { name: `Change the ${side} photo` }).waitFor();
  }
}

export const inspectionPath = (booking, kind) => `/trips/${booking.id}/inspection/${kind}`;

/** Records a whole handover on the inspection screen, with everything in order. */
export async function recordOnScreen(page) {
  await photographSides(page);
  await press(page, 'Check all');
  await press(page, 'Submit and confirm');
}
