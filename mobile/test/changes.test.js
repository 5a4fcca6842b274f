import { screen } from '@testing-library/react-native';
import { bookingAs } from './support/bookings';
import { refusal, renderApp, VERIFIED_USER } from './support/renderApp';
import { bodiesOf, expectText, press } from './support/steps';

const PROPOSAL_ROUTE = 'POST /bookings/trip-1/changes';
const TRIP_PAYMENT = { cardBrand: 'Visa', cardLast4: '4242', paymentMethodId: 'card-1' };

const createExtension = (endDate, differenceCents) => ({
  ...{ startDate: '2027-01-15', endDate, pickupTime: '09:00', returnTime: '09:00' },
  ...{ startsAt: '2027-01-15T15:00:00.000Z', dueAt: `${endDate}T15:00:00.000Z` },
  ...{ differenceCents, lineItems: [] },
});
const EXTENSIONS = [createExtension('2027-01-19', 69_00), createExtension('2027-01-20', 138_00)];

const createTrip = (fields) =>
  bookingAs('renter', {
    status: 'accepted',
    returnTime: '09:00',
    payment: TRIP_PAYMENT,
    canChange: true,
    changes: [],
    ...fields,
  });

function createTripWithChange({ id }) {
  const openChange = {
    ...{ ...EXTENSIONS[0], id, status: 'requested', actions: ['withdraw'] },
    previous: createTrip(),
    respondBy: '2027-01-06T18:00:00Z',
  };
  return createTrip({ openChange, changes: [openChange], canChange: false });
}

async function openExtensions(replies) {
  const calls = renderApp({
    path: 'trips/trip-1',
    user: VERIFIED_USER,
    replies: {
      'GET /bookings/trip-1': createTrip(),
      'GET /bookings/trip-1/change-options': { extensions: EXTENSIONS },
      'GET /payment-methods': { items: [] },
      [PROPOSAL_ROUTE]: ({ body }) => createTripWithChange(body),
      ...replies,
    },
  });
  await press('Extend this trip');
  return calls;
}

const dropReply = () =>
  Promise.reject(refusal(503, { code: 'unavailable', message: 'Try again.' }));

test('three taps send an extension on the trip’s card', async () => {
  const calls = await openExtensions();
  await press(/^\+2 days/, 'radio');
  await press('Ask Hank · $138.00');
  expect(bodiesOf(calls, PROPOSAL_ROUTE)).toMatchObject([
    { endDate: '2027-01-20', differenceCents: 138_00, paymentMethodId: 'card-1' },
  ]);
});

test('a trip without a kept card asks for one', async () => {
  await openExtensions({ 'GET /bookings/trip-1': createTrip({ payment: {} }) });
  await press('Ask Hank · $69.00');
  expect(await screen.findByLabelText('Card number')).toBeOnTheScreen();
});

test('a change after an unpaid one offers another card', async () => {
  const changes = [{ id: 'change-1', status: 'unpaid', cause: 'capture_failed' }];
  await openExtensions({ 'GET /bookings/trip-1': createTrip({ changes }) });
  await press('Ask Hank · $69.00');
  await expectText('Another card');
});

test('a day that just went is named, and no longer offered', async () => {
  let extensions = EXTENSIONS;
  await openExtensions({
    'GET /bookings/trip-1/change-options': () => ({ extensions }),
    [PROPOSAL_ROUTE]() {
      extensions = [];
      throw refusal(409, { code: 'dates_unavailable', message: 'Monday is taken.' });
    },
  });
  await press('Ask Hank · $69.00');
  await expectText(/isn’t free for another day/);
  // The toast lies outside the modal sheet.
  expect(screen.getByText('Monday is taken.', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a retry after a lost reply keeps the change’s id', async () => {
  const calls = await openExtensions({ [PROPOSAL_ROUTE]: dropReply });
  await press('Ask Hank · $69.00');
  await press('Send request');
  const [firstBody, secondBody] = bodiesOf(calls, PROPOSAL_ROUTE);
  expect(secondBody).toEqual(firstBody);
});

test('a change whose reply was lost closes its sheets once the trip shows it', async () => {
  let trip = createTrip();
  await openExtensions({
    'GET /bookings/trip-1': () => trip,
    [PROPOSAL_ROUTE]({ body }) {
      trip = createTripWithChange(body);
      return dropReply();
    },
  });
  await press('Ask Hank · $69.00');
  await expectText('Waiting for Hank');
  expect(screen.queryByText(/^(Keep it longer|Payment)$/)).toBeNull();
});
