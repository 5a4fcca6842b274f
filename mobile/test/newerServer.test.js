import { screen } from '@testing-library/react-native';
import { LATE_RETURN, SENT_BILL } from './support/bills';
import { bookingAs } from './support/bookings';
import { CONVERSATION } from './support/conversations';
import { OWN_LISTING } from './support/listings';
import { renderApp, VERIFIED_USER } from './support/renderApp';
import { SCREEN_REPLIES } from './support/screenReplies';

const UNKNOWN = 'added_in_a_later_version';
const LINE_ITEM = {
  code: UNKNOWN,
  label: 'Tolls',
  quantity: 1,
  amountCents: 12_00,
  payee: 'owner',
};
const BILL = { ...SENT_BILL, status: UNKNOWN, actions: [UNKNOWN] };
const BILLED_TRIP = { ...LATE_RETURN, bill: BILL };
const HIDDEN_LISTING = {
  'GET /listings/own-trailer': { ...OWN_LISTING, unbookableReason: UNKNOWN },
};

const changeTrip = (changes) => ({
  'GET /bookings/trip-1': bookingAs('renter', { status: 'accepted', ...changes }),
});

function changeItems(call, changes) {
  const page = SCREEN_REPLIES[call];
  return { [call]: { ...page, items: page.items.map((item) => ({ ...item, ...changes })) } };
}

const UNKNOWN_TRIP = {
  'GET /bookings/trip-1': { ...bookingAs('renter'), status: UNKNOWN, actions: [UNKNOWN] },
};
const STEP = { event: UNKNOWN, cause: UNKNOWN, status: UNKNOWN, at: '2027-01-05T17:00:00Z' };

test.each([
  [
    'trip status in the list',
    'trips',
    changeItems('GET /bookings', { status: UNKNOWN }),
    'Updated',
  ],
  ['trip status', 'trips/trip-1', UNKNOWN_TRIP, '12 ft with ramp gate'],
  [
    'trip status in the inbox',
    'inbox/trailer-1',
    changeItems('GET /conversations', { trip: UNKNOWN_TRIP['GET /bookings/trip-1'] }),
    /Updated/,
  ],
  ['trip event', 'trips/trip-1/timeline', changeTrip({ history: [STEP] }), /Updated/],
  [
    'change status',
    'trips/trip-1',
    changeTrip({ canChange: true, changes: [{ status: UNKNOWN }] }),
    '1100 Congress Ave',
  ],
  ['line code', 'trips/trip-1/receipt', changeTrip({ lineItems: [LINE_ITEM] }), 'Tolls'],
  [
    'adjustment',
    'trips/trip-1/receipt',
    changeTrip({ adjustments: [{ ...LINE_ITEM, source: UNKNOWN }] }),
    'Tolls',
  ],
  [
    'line code in earnings',
    'trips/trip-1/earnings',
    { 'GET /bookings/trip-1': bookingAs('owner', { status: 'accepted', lineItems: [LINE_ITEM] }) },
    'Tolls',
  ],
  ['bill status on its trip', 'trips/trip-1', changeTrip(BILLED_TRIP), /Updated/],
  [
    'bill status',
    'trips/trip-1/bill',
    { ...changeTrip(BILLED_TRIP), 'GET /bookings/trip-1/bill': BILL },
    'Updated',
  ],
  [
    'payout status',
    'host/earnings',
    changeItems('GET /payouts', { status: UNKNOWN, kind: UNKNOWN }),
    'Updated',
  ],
  [
    'payout wait',
    'host/earnings',
    changeItems('GET /payouts', { status: 'pending', waitingFor: UNKNOWN }),
    /Update Towfolk/,
  ],
  [
    'notification kind',
    'notifications',
    changeItems('GET /notifications', { kind: UNKNOWN }),
    'Hank M. accepted your request',
  ],
  ['task kind', 'host', changeItems('GET /host/attention', { kind: UNKNOWN }), /Update Towfolk/],
  [
    'listing status in the fleet',
    'host',
    changeItems('GET /host/listings', { status: UNKNOWN }),
    'Updated',
  ],
  [
    'listing standing in the editor',
    'host/listings/own-trailer',
    HIDDEN_LISTING,
    '12 ft with ramp gate',
  ],
  [
    'service kind',
    'host/listings/own-trailer/upkeep',
    changeItems('GET /listings/own-trailer/service-items', { kind: UNKNOWN }),
    'Two new radials',
  ],
  [
    'message kind',
    `conversations/${CONVERSATION.id}`,
    changeItems(`GET /conversations/${CONVERSATION.id}/messages`, { kind: UNKNOWN }),
    'It has a spare',
  ],
])('renders an unknown %s', async (_name, path, replies, expectedText) => {
  renderApp({ path, user: VERIFIED_USER, replies: { ...SCREEN_REPLIES, ...replies } });
  const [match] = await screen.findAllByText(expectedText);
  expect(match).toBeOnTheScreen();
});
