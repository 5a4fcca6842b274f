import { randomUUID } from 'node:crypto';
import { addHours } from '@towfolk/domain/dates';
import { MAX_ENTRIES_PER_PARTY } from '@towfolk/domain/inspections';
import { useAgents } from './support/staff.js';
import {
  confirmInspection,
  handOver,
  listInspections,
  recordInspection,
  reviseInspection,
} from './support/inspections.js';
import { useTestApi } from './support/testApi.js';
import { acceptedTrip, readTrip } from './support/trips.js';
import { activeTrip, damageReport, returnedTrip } from './support/tripStates.js';

const api = useTestApi();
const { agent } = useAgents(api);

const reason = 'We spoke to both of them.';
const getStaffPath = ({ id }) => `/staff/bookings/${id}`;
const getStatus = async ({ renter, booking }) => (await readTrip(renter, booking)).status;
const listNoticeTitles = async (person) =>
  (await person.get('/notifications')).body.items.map(({ title }) => title);

/** The renter admits damage in the `first` revision of the return, and retracts it in the `second`. */
async function createRewrittenReturn() {
  const trip = await activeTrip(api);
  const first = await recordInspection(trip.renter, trip.booking, 'return', {
    notes: 'I broke the light',
    checklist: { lights: false },
  });
  const rewrite = { notes: 'All good', checklist: { lights: true }, confirm: true };
  const { body: second } = await reviseInspection(trip.renter, first, rewrite).expect(201);
  return { ...trip, first, second };
}

describe('revisions', () => {
  test('stay readable after a rewrite', async () => {
    const { owner, booking } = await createRewrittenReturn();
    expect((await listInspections(owner, booking)).items[0].revisions).toMatchObject([
      { revision: 1, by: 'renter', renterNotes: 'I broke the light', checklist: { lights: false } },
      { revision: 2, by: 'renter', renterNotes: 'All good', checklist: { lights: true } },
    ]);
  });

  test('a confirmation of an older one is refused with what changed', async () => {
    const { owner, first } = await createRewrittenReturn();
    expect((await confirmInspection(owner, first).expect(409)).body.changes).toEqual({
      addedPhotoCount: 0,
      checklist: { lights: true },
      notes: [{ party: 'renter', before: 'I broke the light', after: 'All good' }],
    });
  });

  test.each([1, undefined])('an agent who names revision %s of 2 is refused', async (revision) => {
    const { booking } = await createRewrittenReturn();
    const path = `${getStaffPath(booking)}/confirm`;
    const { body } = await agent.post(path, { kind: 'return', revision, reason }).expect(409);
    expect(body.code).toBe('inspection_changed');
    await agent.post(path, { kind: 'return', revision: 2, reason }).expect(204);
  });

  test('are limited for each party, so one can’t use up the other’s', async () => {
    const { renter, owner, booking } = await acceptedTrip(api);
    let pickup = await recordInspection(renter, booking, 'pickup');
    while (pickup.revision < MAX_ENTRIES_PER_PARTY) {
      const notes = `Note ${pickup.revision}`;
      pickup = (await reviseInspection(renter, pickup, { notes }).expect(201)).body;
    }
    await reviseInspection(renter, pickup, { notes: 'One more' }).expect(409);
    await reviseInspection(owner, pickup, { notes: 'One more' }).expect(201);
  });
});

test('a problem stays marked when the other party checks it, and their confirmation is ignored', async () => {
  const { renter, owner, booking } = await acceptedTrip(api);
  const pickup = await recordInspection(renter, booking, 'pickup', { checklist: { jack: false } });
  const change = { checklist: { jack: true }, confirm: true };
  expect((await reviseInspection(owner, pickup, change).expect(201)).body).toMatchObject({
    checklist: { jack: false },
    markedBy: { jack: ['renter'] },
    ownerConfirmedAt: null,
  });
});

test('each photo keeps its source', async () => {
  const { renter, booking } = await acceptedTrip(api);
  const photoIds = await renter.uploadPhotos('inspection', 4);
  const photoSources = { [photoIds[0]]: 'camera', [photoIds[1]]: 'library' };
  const { photos } = await recordInspection(renter, booking, 'pickup', { photoIds, photoSources });
  expect(photos.map(({ source }) => source)).toEqual(['camera', 'library', null, null]);
});

describe('recordedAt', () => {
  test('is stored beside the time of arrival', async () => {
    const { renter, booking } = await activeTrip(api);
    api.setClock(booking.dueAt);
    const recordedAt = booking.startsAt;
    const record = await recordInspection(renter, booking, 'return', { recordedAt });
    expect(record.recordedAt).toBe(recordedAt);
    expect(record.createdAt >= booking.dueAt).toBe(true);
  });

  test('is never after the time of arrival', async () => {
    const { renter, booking } = await activeTrip(api);
    const record = await recordInspection(renter, booking, 'return', { recordedAt: booking.dueAt });
    expect(record.recordedAt).toBe(record.createdAt);
  });
});

describe('a submission after the freeze', () => {
  test('becomes an addendum, and leaves the record as it was', async () => {
    const trip = await acceptedTrip(api);
    const pickup = await handOver(trip, 'pickup');
    const [photoId] = await trip.renter.uploadPhotos('inspection');
    const { body } = await reviseInspection(trip.renter, pickup, {
      photoIds: [...pickup.photoIds, photoId],
      notes: 'It was dented already',
      checklist: { body: false },
    }).expect(201);

    expect(body).toMatchObject({ revision: 1, notes: '', photoIds: pickup.photoIds });
    expect(body.addenda).toMatchObject([
      {
        by: 'renter',
        at: expect.any(String),
        notes: 'It was dented already',
        checklist: { body: false },
        photos: [{ id: photoId, url: expect.any(String) }],
      },
    ]);
    expect(await listNoticeTitles(trip.owner)).toContain('The pickup inspection has an addendum');
  });

  test('is kept once when it is sent twice', async () => {
    const trip = await acceptedTrip(api);
    const pickup = await handOver(trip, 'pickup');
    const note = { notes: 'Dent', submissionId: randomUUID() };
    await reviseInspection(trip.renter, pickup, note).expect(201);
    const { body } = await reviseInspection(trip.renter, pickup, note).expect(201);
    expect(body.addenda).toHaveLength(1);
  });
});

test('a return recorded while the pickup awaits a confirmation counts once that comes', async () => {
  const trip = await acceptedTrip(api);
  const pickup = await recordInspection(trip.renter, trip.booking, 'pickup', { confirm: true });
  await handOver(trip, 'return');
  expect(await getStatus(trip)).toBe('accepted');
  await confirmInspection(trip.owner, pickup).expect(200);
  expect(await getStatus(trip)).toBe('returned');
});

test('a return that was queued on a phone while the trip became disputed is kept, unconfirmed', async () => {
  const trip = await acceptedTrip(api);
  const { renter, booking } = trip;
  await handOver(trip, 'pickup');
  api.setClock(addHours(new Date(booking.dueAt), 30));
  await agent.post(`${getStaffPath(booking)}/dispute`, { reason }).expect(204);
  await recordInspection(renter, booking, 'return', { recordedAt: booking.dueAt, confirm: true });

  expect((await agent.get(getStaffPath(booking))).body).toMatchObject({
    status: 'disputed',
    inspections: { return: { recordedAt: booking.dueAt, renterConfirmedAt: null } },
  });
});

describe('“It isn’t back”', () => {
  const reportNotReturned = (person, { id }) =>
    person.post(`/inspections/${id}/not-returned`, { text: 'My driveway is empty.' });

  async function createRecordedReturn() {
    const trip = await activeTrip(api);
    return {
      ...trip,
      record: await recordInspection(trip.renter, trip.booking, 'return', { confirm: true }),
    };
  }

  test('sets the record aside, where both people can still read it', async () => {
    const { owner, renter, booking, record } = await createRecordedReturn();
    await reportNotReturned(owner, record).expect(200);
    expect(await listInspections(renter, booking)).toMatchObject({
      items: [],
      setAside: [{ id: record.id, photoIds: record.photoIds }],
    });
    await confirmInspection(owner, record).expect(409);
    expect(await listNoticeTitles(renter)).toContain('The host says the trailer isn’t back');
  });

  test('opens one ticket, however often it is sent', async () => {
    const { owner, booking, record } = await createRecordedReturn();
    await Promise.all([1, 2].map(() => reportNotReturned(owner, record).expect(200)));
    const { body } = await agent.get('/staff/tickets', { bookingId: booking.id }).expect(200);
    expect(body.items).toMatchObject([{ subject: expect.stringContaining('Not returned') }]);
  });

  test('is refused to the renter', async () => {
    const { renter, record } = await createRecordedReturn();
    await reportNotReturned(renter, record).expect(403);
  });

  test('is refused once both have confirmed', async () => {
    const trip = await activeTrip(api);
    await reportNotReturned(trip.owner, await handOver(trip, 'return')).expect(409);
  });

  test('isn’t undone by a submission of the same photos', async () => {
    const { owner, renter, booking, record } = await createRecordedReturn();
    await reportNotReturned(owner, record).expect(200);
    await reviseInspection(renter, record, { notes: 'It’s behind the barn' }).expect(201);
    expect(await listInspections(owner, booking)).toMatchObject({
      items: [],
      setAside: [{ addenda: [{ notes: 'It’s behind the barn' }] }],
    });
  });

  test('leaves the return open for a new record, whose revision numbers continue', async () => {
    const trip = await createRecordedReturn();
    await reportNotReturned(trip.owner, trip.record).expect(200);
    expect((await handOver(trip, 'return')).revision).toBe(2);
    expect(await getStatus(trip)).toBe('returned');
  });
});

describe('an agent', () => {
  test('records a return that neither party did, with a reason that both read', async () => {
    const trip = await activeTrip(api);
    await agent
      .post(`${getStaffPath(trip.booking)}/record`, { kind: 'return', reason })
      .expect(204);
    expect(await getStatus(trip)).toBe('returned');
    for (const person of [trip.renter, trip.owner]) {
      const { items } = await listInspections(person, trip.booking);
      expect(items).toMatchObject([{ kind: 'return', photos: [], staffReason: reason }]);
    }
  });

  test('records a return to which a party can add a note without photos', async () => {
    const { renter, booking } = await activeTrip(api);
    await agent.post(`${getStaffPath(booking)}/record`, { kind: 'return', reason }).expect(204);
    const notes = 'I left it by the barn on Sunday.';

    const { body } = await renter
      .post('/inspections', { bookingId: booking.id, kind: 'return', photoIds: [], notes })
      .expect(201);

    expect(body.addenda).toMatchObject([{ notes }]);
  });

  test('can’t record over a party’s record', async () => {
    const { renter, booking } = await activeTrip(api);
    await recordInspection(renter, booking, 'return');
    await agent.post(`${getStaffPath(booking)}/record`, { kind: 'return', reason }).expect(409);
  });

  test('confirms for the silent party, with a reason that they read', async () => {
    const { renter, owner, booking } = await acceptedTrip(api);
    await recordInspection(renter, booking, 'pickup', { confirm: true });
    await agent.post(`${getStaffPath(booking)}/confirm`, { kind: 'pickup', reason }).expect(204);
    expect((await listInspections(owner, booking)).items).toMatchObject([
      { staffConfirmedFor: ['owner'], staffReason: reason },
    ]);
  });

  test('can’t confirm a handover that has no record', async () => {
    const { booking } = await acceptedTrip(api);
    const request = agent.post(`${getStaffPath(booking)}/confirm`, { kind: 'pickup', reason });
    expect((await request.expect(409)).body.code).toBe('inspection_missing');
  });

  test('reads the amount in the answer to a claim', async () => {
    const { owner, renter, booking } = await returnedTrip(api);
    const path = `/bookings/${booking.id}/claim`;
    await renter.post(path, await damageReport(renter, 20_00)).expect(201);
    await owner.post(`${path}/answer`, await damageReport(owner, 900_00)).expect(200);
    const { claim } = (await agent.get(getStaffPath(booking))).body;
    expect(claim).toMatchObject({ amountCents: 20_00, answer: { amountCents: 900_00 } });
  });
});
