import { randomUUID } from 'node:crypto';
import {
  confirmInspection as confirm,
  handOver,
  listInspections,
  recordInspection,
} from './support/inspections.js';
import { pathOf, useTestApi } from './support/testApi.js';
import { acceptedTrip, readTrip, requestedTrip } from './support/trips.js';

const api = useTestApi();

const submit = (person, booking, details) =>
  person.post('/inspections', { bookingId: booking.id, kind: 'pickup', ...details });
const inspectionsOf = async (person, booking) => (await listInspections(person, booking)).items;
const statusOf = async ({ renter, booking }) => (await readTrip(renter, booking)).status;
const askedOf = async (person) =>
  (await person.get('/notifications')).body.items.filter(({ kind }) => kind === 'inspection');

describe('a handover', () => {
  test('moves the trip on only once both have confirmed', async () => {
    const trip = await acceptedTrip(api);
    const pickup = await recordInspection(trip.renter, trip.booking, 'pickup', {
      notes: ' Scuff ',
    });
    expect(pickup).toMatchObject({ revision: 1, notes: 'Scuff', renterConfirmedAt: null });
    expect(pickup.photos.map(({ side }) => side)).toEqual(['front', 'rear', 'left', 'right']);

    await confirm(trip.renter, pickup).expect(200);
    await confirm(trip.renter, pickup).expect(200);
    expect(await statusOf(trip)).toBe('accepted');
    await confirm(trip.owner, pickup).expect(200);
    expect(await statusOf(trip)).toBe('active');

    await handOver(trip, 'return');
    expect(await statusOf(trip)).toBe('returned');
    const kinds = (await inspectionsOf(trip.owner, trip.booking)).map(({ kind }) => kind);
    expect(kinds).toEqual(['pickup', 'return']);
  });

  test('starts the trip once when both confirm at the same moment', async () => {
    const { renter, owner, booking } = await acceptedTrip(api);
    const pickup = await recordInspection(owner, booking, 'pickup');
    await Promise.all(
      [renter, owner, renter, owner].map((one) => confirm(one, pickup).expect(200)),
    );
    const { history } = await readTrip(renter, booking);
    expect(history.map(({ status }) => status)).toEqual(['requested', 'accepted', 'active']);
  });

  test('asks the other person to confirm, once a revision', async () => {
    const { renter, owner, booking } = await acceptedTrip(api);
    await recordInspection(renter, booking, 'pickup', { confirm: true });
    expect(await askedOf(renter)).toEqual([]);
    expect(await askedOf(owner)).toMatchObject([
      { title: 'Confirm the pickup inspection', link: `/trips/${booking.id}/inspection/pickup` },
    ]);
  });

  test('is open only in its own part of the trip', async () => {
    const { renter, owner, booking } = await requestedTrip(api);
    const photoIds = await renter.uploadPhotos('inspection', 4);
    const refusalOf = async (request) => (await request.expect(409)).body.code;
    expect(await refusalOf(submit(renter, booking, { photoIds }))).toBe('inspection_closed');

    await owner.post(`/bookings/${booking.id}/accept`).expect(200);
    const tooEarly = submit(renter, booking, { photoIds, kind: 'return' });
    expect(await refusalOf(tooEarly)).toBe('inspection_closed');

    const pickup = await recordInspection(owner, booking, 'pickup', { confirm: true });
    await owner.post(`/bookings/${booking.id}/cancel`).expect(200);
    expect(await refusalOf(confirm(renter, pickup))).toBe('inspection_closed');
  });
});

describe('a change', () => {
  test('makes a revision, clears confirmations and refuses one for the old revision', async () => {
    const trip = await acceptedTrip(api);
    const { renter, owner, booking } = trip;
    const first = await recordInspection(renter, booking, 'pickup', { confirm: true });
    const photoIds = [...first.photoIds, ...(await owner.uploadPhotos('inspection'))];
    const { body: second } = await submit(owner, booking, { photoIds, confirm: true }).expect(201);
    expect(second).toMatchObject({ id: first.id, revision: 2, photoIds, renterConfirmedAt: null });
    expect(second.photos[4]).toMatchObject({ side: 'extra', by: 'owner' });

    expect((await confirm(renter, first).expect(409)).body.code).toBe('inspection_changed');
    expect(await statusOf(trip)).toBe('accepted');
    await confirm(renter, second).expect(200);
    expect(await statusOf(trip)).toBe('active');
  });

  test('from two phones that were offline keeps both recordings and asks both people', async () => {
    const { renter, owner, booking } = await acceptedTrip(api);
    const offline = (person, notes, checklist) =>
      recordInspection(person, booking, 'pickup', {
        notes,
        checklist,
        seenRevision: 0,
        confirm: true,
      });
    await Promise.all([
      offline(renter, 'Left light is out', { lights: false, tires: true }),
      offline(owner, 'Two straps included', { lights: true, tires: true }),
    ]);

    const [merged, ...others] = await inspectionsOf(renter, booking);
    expect(others).toEqual([]);
    expect(merged).toMatchObject({
      revision: 2,
      renterNotes: 'Left light is out',
      ownerNotes: 'Two straps included',
      checklist: { lights: false, tires: true },
      renterConfirmedAt: null,
      ownerConfirmedAt: null,
    });
    for (const [party, person] of Object.entries({ renter, owner })) {
      const sides = merged.photos.filter(({ by }) => by === party).map(({ side }) => side);
      expect(sides).toEqual(['front', 'rear', 'left', 'right']);
      expect((await askedOf(person))[0].body).toContain('what you both recorded');
    }
  });

  test('that is sent again undoes nothing that came after it', async () => {
    const { renter, owner, booking } = await acceptedTrip(api);
    const photoIds = await renter.uploadPhotos('inspection', 4);
    const original = {
      photoIds,
      checklist: { lights: false },
      submissionId: randomUUID(),
      seenRevision: 0,
      confirm: true,
    };
    await submit(renter, booking, original).expect(201);
    const repaired = { photoIds, checklist: { lights: true }, confirm: true };
    const { photos, ...second } = (await submit(renter, booking, repaired).expect(201)).body;

    expect((await submit(renter, booking, original).expect(201)).body).toMatchObject(second);
    expect((await submit(renter, booking, repaired).expect(201)).body).toMatchObject(second);
    await confirm(owner, second).expect(200);
    expect((await submit(renter, booking, original).expect(201)).body.revision).toBe(2);
  });

  test('can’t take an inspection past 40 photos', async () => {
    const { renter, owner, booking } = await acceptedTrip(api);
    await recordInspection(owner, booking, 'pickup');
    const photoIds = await renter.uploadPhotos('inspection', 37);
    const { body } = await submit(renter, booking, { photoIds }).expect(400);
    expect(body.message).toBe('An inspection holds at most 40 photos.');
    await submit(renter, booking, { photoIds: photoIds.slice(1) }).expect(201);
  });
});

describe('refusals', () => {
  test('name what is wrong and store nothing', async () => {
    const { renter, owner, booking } = await acceptedTrip(api);
    const photoIds = await renter.uploadPhotos('inspection', 4);
    const three = photoIds.slice(1);
    const wrongInputs = [
      [{ photoIds: three }, /^4 photos required$/],
      [{ photoIds: [] }, /^4 photos required$/],
      [{ photoIds: undefined }, /^4 photos required$/],
      [{ photoIds: [...three, three[0]] }, /only once/],
      [{ photoIds: [...three, ...(await owner.uploadPhotos('inspection'))] }, /uploaded by you/],
      [{ photoIds: [...three, ...(await renter.uploadPhotos('chat'))] }, /uploaded by you/],
      [{ kind: 'midway' }, /pickup or return/],
      [{ notes: 'x'.repeat(2001) }, /2,000 characters/],
      [{ notes: 'a\0b' }, /unreadable/],
      [{ checklist: { 'a\0': true } }, /checklist/],
      [{ checklist: { tires: 'yes' } }, /checklist/],
      [{ seenRevision: 1e30 }, /revision/],
    ];
    for (const [input, message] of wrongInputs) {
      const { body } = await submit(renter, booking, { photoIds, ...input }).expect(400);
      expect(body.message).toMatch(message);
    }
    await renter.post('/inspections').expect(400);
    await renter.post(`/inspections/${randomUUID()}/confirm`).expect(400);
    expect(await inspectionsOf(renter, booking)).toEqual([]);
  });

  test('keep a stranger from reading or changing an inspection or its photos', async () => {
    const { renter, booking } = await acceptedTrip(api);
    const pickup = await recordInspection(renter, booking, 'pickup');
    const stranger = await api.signUp();
    const photoIds = await stranger.uploadPhotos('inspection', 4);

    await stranger.get('/inspections', { bookingId: booking.id }).expect(404);
    await submit(stranger, booking, { photoIds }).expect(404);
    const { body: unknown } = await confirm(stranger, { ...pickup, id: randomUUID() }).expect(404);
    await confirm(stranger, pickup).expect(404, unknown);
    await api.guest.get('/inspections', { bookingId: booking.id }).expect(401);

    const signedPath = pathOf(pickup.photos[0].url);
    await renter.get(signedPath).expect(200);
    await stranger.get(signedPath.split('?')[0]).expect(404);
  });
});
