/** `author` submits four new photos. Gives the Inspection. */
export async function recordInspection(author, booking, kind, details) {
  const photoIds = await author.uploadPhotos('inspection', 4);
  const submission = { bookingId: booking.id, kind, photoIds, ...details };
  return (await author.post('/inspections', submission).expect(201)).body;
}

/** Records a handover that both confirm, which makes the trip active or returned. */
export async function handOver({ booking, renter, owner }, kind) {
  const { id, revision } = await recordInspection(renter, booking, kind, { confirm: true });
  return (await owner.post(`/inspections/${id}/confirm`, { revision }).expect(200)).body;
}
