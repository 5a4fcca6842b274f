import { once } from 'node:events';
import { SELF_SERVICE } from './support/bills.js';
import { startConversation } from './support/chat.js';
import { draftListing, publishListing } from './support/listings.js';
import { OPERATIONS } from './support/openApi.js';
import { sendRequest } from './support/sendRequest.js';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';
import { DELIVERY, DESTINATION } from './support/tripOptions.js';
import { acceptTrip, readTrip, requestedTrip, setScene } from './support/trips.js';
import { VALID_REQUESTS } from './support/validRequests/index.js';

const api = useTestApi();
const { agent } = useAgents(api);

const PICKUP = {
  address: '77 Quillfeather Ln',
  pickupNotes: 'Keypad',
  lat: 30.271234,
  lng: -97.745678,
};
const NUMBERS = { plate: 'QZ 4471', vin: '4ZEDT1428K1234567' };
const APP_READ_ROUTES = Object.keys(OPERATIONS).filter((route) => /^GET (?!\/staff)/.test(route));

const suspendUser = (user) =>
  agent.post(`/staff/people/${user.id}/suspend`, { reason: 'Fraud.' }).expect(204);

/** A request and unread messages both ways, each holding its author's text. Socket events are recorded. */
async function createObservedTrip({
  renterText = 'Text 5125550172',
  ownerText = 'Call 5125550171',
  ...requestFields
} = {}) {
  const owner = await api.signUp({ name: 'Olivia Ostrowski', phone: '+15125550171' });
  const renter = await api.signUp({ name: 'Riley Rasmussen', phone: '+15125550172' });
  const listing = await publishListing(owner, {
    ...PICKUP,
    ...SELF_SERVICE,
    ...NUMBERS,
    delivery: DELIVERY,
  });
  await renter.put(`/saved-trailers/${listing.id}`).expect(204);
  const conversation = await startConversation(api, { owner, renter, listing });
  const events = { owner: [], renter: [] };
  for (const role of ['owner', 'renter']) {
    conversation[role].socket.onAny((...event) => events[role].push(event));
  }
  const trip = await requestedTrip(api, {
    owner,
    renter,
    listing,
    note: renterText,
    towVehicle: { name: renterText, towRatingLb: 9000 },
    ...requestFields,
  });
  await conversation.renter.say(renterText);
  await conversation.owner.say(ownerText);
  await api.advanceHours(1);
  return { ...trip, events };
}

/** The other party's private values that appear in any read, socket event or mail of `role`. */
async function findDisclosures(trip, role) {
  const viewer = trip[role];
  const replies = [];
  for (const route of APP_READ_ROUTES) {
    replies.push(
      await sendRequest(api, viewer, { route, ...(await VALID_REQUESTS[route]({ ...trip, api })) }),
    );
  }
  const mail = await api.mailTo(viewer.email);
  const received = JSON.stringify([replies, mail, trip.events[role]]);
  const privateValues =
    role === 'renter'
      ? {
          lastName: 'Ostrowski',
          email: trip.owner.email,
          phone: '5125550171',
          ...PICKUP,
          accessCode: SELF_SERVICE.accessCode,
          ...NUMBERS,
        }
      : {
          lastName: 'Rasmussen',
          email: trip.renter.email,
          phone: '5125550172',
          card: '"4242"',
          deliveryAddress: DESTINATION.deliveryAddress,
        };
  return Object.keys(privateValues).filter((name) => received.includes(privateValues[name]));
}

describe('reads, socket events and mail', () => {
  test('disclose nothing private while a trip is only requested', async () => {
    const trip = await createObservedTrip();
    expect(await findDisclosures(trip, 'renter')).toEqual([]);
    expect(await findDisclosures(trip, 'owner')).toEqual([]);
  });

  test('disclose only the phone and the pickup once it is accepted', async () => {
    const trip = await createObservedTrip();
    await acceptTrip(trip.owner, trip.booking);
    expect(await findDisclosures(trip, 'renter')).toEqual(['phone', ...Object.keys(PICKUP)]);
    expect(await findDisclosures(trip, 'owner')).toEqual(['phone']);
  });

  test('disclose a delivery’s street only once it is accepted', async () => {
    const trip = await createObservedTrip({ ...DESTINATION, totalCents: 271_00 });
    expect(await findDisclosures(trip, 'owner')).toEqual([]);
    await acceptTrip(trip.owner, trip.booking);
    expect(await findDisclosures(trip, 'owner')).toEqual(['phone', 'deliveryAddress']);
    expect(await findDisclosures(trip, 'renter')).toEqual(['phone']);
  });

  test('disclose nothing private after a cancellation', async () => {
    const trip = await createObservedTrip({ renterText: 'Is it free?', ownerText: 'It is.' });
    await acceptTrip(trip.owner, trip.booking);
    await trip.renter.post(`/bookings/${trip.booking.id}/cancel`).expect(200);
    expect(await findDisclosures(trip, 'renter')).toEqual([]);
    expect(await findDisclosures(trip, 'owner')).toEqual([]);
  });

  test('disclose nothing private in the reason for a decline', async () => {
    const trip = await createObservedTrip();
    const reason = 'Call 5125550171 instead';
    await trip.owner.post(`/bookings/${trip.booking.id}/decline`, { reason }).expect(200);
    expect(await findDisclosures(trip, 'renter')).toEqual([]);
  });
});

test('contact details in the tow vehicle’s name are masked', async () => {
  const towVehicle = { name: 'F-150, call 512-555-0142', towRatingLb: 9000 };
  const { owner, booking } = await requestedTrip(api, { towVehicle });
  expect((await readTrip(owner, booking)).towVehicle.name).toBe('F-150, call [phone hidden]');
});

test('a draft doesn’t exist for anyone but its owner', async () => {
  const stranger = await api.signUp();
  const { id } = await draftListing(await api.signUp());
  const requests = [
    stranger.get(`/listings/${id}`),
    stranger.get(`/listings/${id}/calendar`),
    stranger.get(`/listings/${id}/quote`, { startDate: '2027-03-01', endDate: '2027-03-02' }),
    stranger.get(`/share/${id}`),
    stranger.put(`/saved-trailers/${id}`),
    stranger.post('/conversations', { listingId: id }),
    stranger.post('/reports', { listingId: id, reason: 'scam' }),
    stranger.post('/support/tickets', { listingId: id }),
  ];
  const statuses = (await Promise.all(requests)).map(({ status }) => status);
  expect(statuses).toEqual(requests.map(() => 404));
});

describe('a suspension', () => {
  test('stops messages on a socket that was already open', async () => {
    const { renter } = await startConversation(api);
    await suspendUser(renter);
    expect((await renter.say('Still here')).error).toMatchObject({ code: 'account_suspended' });
  });

  test('stops new conversations about the owner’s listing', async () => {
    const { renter, owner, listing } = await setScene(api);
    await suspendUser(owner);
    await renter.post('/conversations', { listingId: listing.id }).expect(404);
  });

  test('shows the owner’s saved listing as unavailable', async () => {
    const { renter, owner, listing } = await setScene(api);
    await renter.put(`/saved-trailers/${listing.id}`).expect(204);
    await suspendUser(owner);
    const { body } = await renter.get('/saved-trailers').expect(200);
    expect(body.items).toMatchObject([{ id: listing.id, available: false }]);
  });
});

test('a notification doesn’t show the name that a sender had when their socket opened', async () => {
  const { renter, owner } = await startConversation(api);
  await renter.patch('/me', { name: 'Jordan Blake' }).expect(200);
  const pushed = once(owner.socket, 'notification:push');
  await renter.say('Hello');
  expect(await pushed).toMatchObject([
    { title: expect.stringContaining('Message from Jordan B.') },
  ]);
});
