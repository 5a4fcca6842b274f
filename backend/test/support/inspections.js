/** `author` submits four new photos. Gives the Inspection. */
export async function recordInspection(author, booking, kind, details) {
  const photoIds = await author.uploadPhotos('inspection', 4);
  const submission = { bookingId: booking.id, kind, photoIds, ...details };
  return (await author.post('/inspections', submission).expect(201)).body;
}

/** A request that submits `changes` on top of the given revision of an inspection. */
export const reviseInspection = (author, { bookingId, kind, photoIds, revision }, changes) =>
  author.post('/inspections', { bookingId, kind, photoIds, seenRevision: revision, ...changes });

export const confirmInspection = (person, { id, revision }) =>
  person.post(`/inspections/${id}/confirm`, { revision });

export const listInspections = async (person, booking) =>
  (await person.get('/inspections', { bookingId: booking.id }).expect(200)).body;

/** Records a handover that both confirm, which makes the trip active or returned. */
export async function handOver({ booking, renter, owner }, kind) {
  const inspection = await recordInspection(renter, booking, kind, { confirm: true });
  return (await confirmInspection(owner, inspection).expect(200)).body;
}
