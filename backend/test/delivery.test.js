import { addHours } from '@towfolk/domain/dates';
import { formatDestination } from '@towfolk/domain/trips';
import { getBillPath, SELF_SERVICE } from './support/bills.js';
import { applyChange, buildExtension } from './support/changes.js';
import { handOver, recordInspection } from './support/inspections.js';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';
import {
  bookWithOptions,
  createOptionsScene,
  createTripToCollect,
  DELIVERY,
  DESTINATION,
  getQuote,
  requestWithOptions,
} from './support/tripOptions.js';
import { noticesOf, readTrip, requestBody } from './support/trips.js';

const api = useTestApi();
const { agent } = useAgents(api);

const FULL_ADDRESS = '4718 Quillwort Dr, Austin, TX 78726';

let scene;
const createScene = async () => {
  scene = await createOptionsScene(api);
};
const editListing = (fields) =>
  scene.owner.patch(`/listings/${scene.listing.id}`, fields).expect(200);

describe('a quote', () => {
  beforeEach(createScene);

  test('charges $64 for 12.2 miles at $25 and $3 a mile, all for the host', async () => {
    const { body } = await getQuote(scene, DESTINATION).expect(200);
    expect(body).toMatchObject({ totalCents: 271_00, payoutCents: 184_00 });
  });

  test('has the same price wherever the trailer stands in its ZIP code', async () => {
    await editListing({ lat: 30.2695, lng: -97.7445, delivery: { ...DELIVERY, radiusMi: 13 } });
    const { body } = await getQuote(scene, DESTINATION).expect(200);
    expect(body.priceTerms.selectedDelivery.distanceMi).toBe(13);
  });

  test.each([
    [
      { ...DELIVERY, radiusMi: 12 },
      'The host delivers within 12 miles, and Austin, TX 78726 is farther.',
    ],
    [null, 'The host doesn’t deliver this trailer.'],
  ])('is refused if the listing’s delivery is %j', async (delivery, message) => {
    await editListing({ delivery });
    const { body } = await getQuote(scene, DESTINATION).expect(400);
    expect(body).toMatchObject({ code: 'delivery_unavailable', fields: { deliveryZip: message } });
  });
});

describe('a typed address', () => {
  beforeAll(createScene);

  async function sendRequest(deliveryAddress, deliveryZip) {
    const { renter, listing } = scene;
    const request = requestBody(listing, { deliveryAddress, deliveryZip, totalCents: 271_00 });
    const { body } = await renter.post('/bookings', request);
    if (body.id) await renter.post(`/bookings/${body.id}/cancel`).expect(200);
    return body;
  }

  test.each([
    [' 4718  Quillwort Dr ', ' 78726-1234 '],
    ['4718 Quillwort Dr, Austin, TX 78726', undefined],
    ['4718 Quillwort Dr\r\nAustin, TX 78726-1234\r\nUnited States', '78726'],
    ['4718 Quillwort Dr austin tx 78726', undefined],
    ['4718 Quillwort Dr,Austin,Texas,78726, USA', undefined],
    ['4718 Quillwort Dr Austin', '78726'],
    ['４７１８\u00a0Quillwort Dr\u200b, TX', '７８７２６'],
  ])('%j with ZIP code %j is stored in its clean form', async (address, zip) => {
    expect((await sendRequest(address, zip)).delivery.address).toBe(FULL_ADDRESS);
  });

  test.each([
    ['100 N Austin', '100 N Austin, Austin, TX 78726'],
    ['12 Oak Ct, Apt 10234', '12 Oak Ct, Apt 10234, Austin, TX 78726'],
    ['11200 Houston St', '11200 Houston St, Austin, TX 78726'],
    ['9 Elm St, Cedar Park TX', '9 Elm St, Cedar Park, TX 78726'],
  ])('%j keeps its words', async (address, expected) => {
    expect((await sendRequest(address, '78726')).delivery.address).toBe(expected);
  });

  test.each([
    ['9 Elm St', undefined, 'deliveryZip', 'Enter the 5-digit ZIP code.'],
    ['9 Elm St', '00000', 'deliveryZip', 'isn’t a US ZIP code'],
    ['9 Elm St 78704', '78726', 'deliveryZip', 'ends in 78704'],
    ['9 Elm St, Dallas, TX', '78726', 'deliveryZip', 'not in Dallas, TX'],
    [undefined, '78726', 'deliveryAddress', 'Enter the street address'],
    ['Austin, TX 78726', undefined, 'deliveryAddress', 'Enter the street address'],
    ['P.O. Box 12', '78726', 'deliveryAddress', 'PO box'],
  ])('%j with ZIP code %j is refused at %s', async (address, zip, field, message) => {
    expect((await sendRequest(address, zip)).fields[field]).toContain(message);
  });
});

describe('a delivered trip', () => {
  beforeEach(createScene);

  test('shows the host only the area before acceptance', async () => {
    const { owner, booking } = await requestWithOptions(scene, DESTINATION);
    expect(await readTrip(owner, booking)).toMatchObject({
      pickup: null,
      delivery: { address: null, area: 'Austin, TX 78726', distanceMi: 13 },
    });
  });

  test('directs the host to the renter’s address', async () => {
    const { booking } = await bookWithOptions(scene, DESTINATION);
    expect(formatDestination(booking)).toBe(FULL_ADDRESS);
  });

  test('hides the street from the host again once it is cancelled', async () => {
    const { renter, owner, booking } = await bookWithOptions(scene, DESTINATION);
    await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
    expect(JSON.stringify(await readTrip(owner, booking))).not.toContain('Quillwort');
  });

  test('is a request on an instant book listing', async () => {
    await editListing({ instantBook: true });
    const { booking } = await requestWithOptions(scene, DESTINATION);
    expect(booking).toMatchObject({ status: 'requested', isInstant: false });
  });

  test.each(['before', 'after'])(
    'gets no lockbox or gate notes set %s the booking',
    async (order) => {
      const addLockbox = () => editListing({ ...SELF_SERVICE, pickupNotes: 'Gate 4411' });
      if (order === 'before') await addLockbox();
      const { renter, booking } = await bookWithOptions(scene, DESTINATION);
      if (order === 'after') await addLockbox();
      api.setClock(booking.startsAt);
      expect(await readTrip(renter, booking)).toMatchObject({
        selfService: false,
        access: null,
        pickup: { notes: '' },
      });
      await renter.post(`/bookings/${booking.id}/access-code`).expect(409);
    },
  );

  test('reminds the host of the address', async () => {
    const { owner, booking } = await bookWithOptions(scene, DESTINATION);
    api.setClock(addHours(booking.startsAt, -3));
    await api.advanceHours(1);
    const [notice] = (await owner.get('/notifications').expect(200)).body.items;
    expect(notice).toMatchObject({
      title: 'You deliver to Sam R. soon',
      body: expect.stringContaining(FULL_ADDRESS),
    });
  });

  test('is the host’s task on its first day', async () => {
    const { owner, booking } = await bookWithOptions(scene, DESTINATION);
    api.setClock(booking.startsAt);
    const { body } = await owner.get('/host/attention').expect(200);
    expect(body.items[0]).toMatchObject({ kind: 'delivery', id: booking.id });
  });

  test('loses its street when the renter deletes the account', async () => {
    const { renter, booking } = await requestWithOptions(scene, DESTINATION);
    const readAsStaff = async () =>
      JSON.stringify((await agent.get(`/staff/bookings/${booking.id}`).expect(200)).body);
    await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
    await api.waitForJobs();
    expect(await readAsStaff()).toContain('Quillwort');
    await renter.delete('/me').expect(204);
    await api.waitForJobs();
    expect(await readAsStaff()).not.toContain('Quillwort');
  });
});

describe('a late collection', () => {
  let trip;
  beforeEach(async () => {
    trip = await createTripToCollect(api);
  });

  const setHoursPastDue = (hours) => api.setClock(addHours(trip.booking.dueAt, hours));
  const reportFailure = (role = 'owner') =>
    trip[role].post(`/bookings/${trip.booking.id}/failed-collection`);

  /** The bill of a return 50 hours past due, once the renter's time to answer it has passed. */
  async function createUnansweredBill(input) {
    setHoursPastDue(50);
    await handOver(trip, 'return');
    await trip.owner.post(getBillPath(trip), input).expect(201);
    await api.advanceHours(48);
    return (await trip.renter.get(getBillPath(trip)).expect(200)).body;
  }

  test('can be billed without a report, but silence leaves it to an agent', async () => {
    expect(await createUnansweredBill()).toMatchObject({ lateDays: 3, status: 'in_review' });
  });

  test('is charged on silence for the days since the host’s report', async () => {
    setHoursPastDue(30);
    await reportFailure().expect(200);
    expect(await createUnansweredBill({ lateDays: 1 })).toMatchObject({ status: 'paid' });
  });

  test('needs an agent for the days before the host’s report', async () => {
    setHoursPastDue(30);
    await reportFailure().expect(200);
    expect(await createUnansweredBill({ lateDays: 2 })).toMatchObject({ status: 'in_review' });
  });

  test('takes the host’s “It isn’t back” as a report', async () => {
    const inspection = await recordInspection(trip.renter, trip.booking, 'return');
    await trip.owner.post(`/inspections/${inspection.id}/not-returned`).expect(200);
    expect(await createUnansweredBill()).toMatchObject({ lateDays: 3, status: 'paid' });
  });

  test('ignores a report that an extension followed', async () => {
    await reportFailure().expect(200);
    await applyChange(trip, await buildExtension(trip, 1));
    expect(await createUnansweredBill()).toMatchObject({ status: 'in_review' });
  });

  test('is reported to the renter once', async () => {
    await reportFailure().expect(200);
    await reportFailure().expect(200);
    const titles = await noticesOf(trip.renter);
    expect(titles.filter((title) => title.includes('couldn’t collect'))).toHaveLength(1);
  });

  test('can’t be reported before it is due', async () => {
    setHoursPastDue(-1);
    await reportFailure().expect(409);
  });

  test('can’t be reported by the renter', () => reportFailure('renter').expect(403));

  test('is the host’s own task until it is reported', async () => {
    const readTaskKind = async () => (await trip.owner.get('/host/attention')).body.items[0].kind;
    setHoursPastDue(2);
    expect(await readTaskKind()).toBe('collection');
    await reportFailure().expect(200);
    expect(await readTaskKind()).toBe('overdue');
  });
});
