import { screen } from '@testing-library/react-native';
import { DRAFT_BILL, LATE_RETURN, SENT_BILL } from './support/bills';
import { bookingAs } from './support/bookings';
import { refusal, renderApp, VERIFIED_USER } from './support/renderApp';
import { bodiesOf, expectText, press, typeInto } from './support/steps';

const BILL_PATH = '/bookings/trip-1/bill';

function openBill(role, bill, replies) {
  const standing = bill.status === 'draft' ? { canBill: true } : { bill };
  return renderApp({
    path: 'trips/trip-1/bill',
    user: VERIFIED_USER,
    replies: {
      'GET /bookings/trip-1': bookingAs(role, { id: 'trip-1', ...LATE_RETURN, ...standing }),
      'GET /payment-methods': { items: [] },
      [`GET ${BILL_PATH}`]: bill,
      ...replies,
    },
  });
}

test('a host bills fewer days than were worked out', async () => {
  const calls = openBill('owner', DRAFT_BILL, { [`POST ${BILL_PATH}`]: SENT_BILL });
  await press('Bill one day fewer');
  await press('Review and send');
  await expectText(/\$69\.00\?/);
  await press('Send bill');
  expect(bodiesOf(calls, `POST ${BILL_PATH}`)).toEqual([{ lateDays: 1, fees: [] }]);
});

test('a fee without a photo disables sending, and says so', async () => {
  openBill('owner', DRAFT_BILL);
  await press(/Cleaning/, 'checkbox');
  await expectText('Add a photo for “Cleaning”.');
  expect(screen.getByRole('button', { name: 'Review and send' })).toBeDisabled();
});

test('a host sees that the phone recorded the return earlier', async () => {
  openBill('owner', { ...DRAFT_BILL, recordedAt: '2027-01-04T17:00:00Z', recordedLateDays: 1 });
  await expectText(/By the phone, it makes 1 late day\./);
});

test('a renter is told to dispute the days that a delivered trailer waited for its host', async () => {
  const selectedDelivery = { baseCents: 25_00, perMileCents: 3_00, distanceMi: 13 };
  const booking = bookingAs('renter', {
    ...{ id: 'trip-1', ...LATE_RETURN, bill: SENT_BILL },
    priceTerms: { ...LATE_RETURN.priceTerms, selectedDelivery },
  });
  openBill('renter', SENT_BILL, { 'GET /bookings/trip-1': booking });
  await expectText(/Dispute any day on which it was ready/);
});

describe('the bill for a real return, after a denied one', () => {
  const { earlierBills: _none, ...sentRecord } = SENT_BILL;
  const paidBill = {
    ...sentRecord,
    status: 'paid',
    actions: [],
    returnDeniedAt: '2027-01-05T18:00:00Z',
  };
  const draft = { ...DRAFT_BILL, earlierLateDays: 2, billableFees: [], earlierBills: [paidBill] };

  test('offers nothing that was charged', async () => {
    openBill('owner', draft);
    await expectText('This leaves out the 2 late days billed earlier.');
    expect(screen.queryByRole('checkbox', { name: /Cleaning/ })).toBeNull();
  });

  test('leads to the earlier bill', async () => {
    openBill('owner', draft);
    await press(/\$138\.00.*Paid/);
    await expectText('The bill is paid');
  });
});

test('a fee that support lowered shows both amounts', async () => {
  const fee = { ...LATE_RETURN.fees[0], photoIds: [], photos: [], upheldCents: 20_00 };
  openBill('renter', { ...SENT_BILL, fees: [fee] });
  await expectText('$50.00, lowered to $20.00 by support');
});

test('a host withdraws a bill after a question', async () => {
  const route = `POST ${BILL_PATH}/withdraw`;
  const bill = { ...SENT_BILL, actions: ['withdraw'] };
  const calls = openBill('owner', bill, { [route]: { ...bill, status: 'dismissed', actions: [] } });
  await press('Withdraw the bill');
  await press('Withdraw bill');
  expect(bodiesOf(calls, route)).toHaveLength(1);
});

test('a dispute that fails keeps its text', async () => {
  openBill('renter', SENT_BILL, {
    [`POST ${BILL_PATH}/dispute`]: () => {
      throw refusal(503, { code: 'unavailable', message: 'Try again in a moment.' });
    },
  });
  await press('Dispute');
  await typeInto('What’s wrong with it?', 'I was on time.');
  await press('Send to support');
  await expectText('Try again in a moment.');
  expect(screen.getByLabelText('What’s wrong with it?')).toHaveDisplayValue('I was on time.');
});

test('a declined payment says why, and leaves the bill payable', async () => {
  const decline = refusal(402, { code: 'card_declined', message: 'Your card was declined.' });
  openBill('renter', SENT_BILL, {
    'GET /payment-methods': {
      items: [{ id: 'card-1', brand: 'Visa', last4: '4242', expMonth: 12, expYear: 2030 }],
    },
    [`POST ${BILL_PATH}/pay`]: () => {
      throw decline;
    },
  });
  await press('Pay the bill');
  await press(/4242/, 'radio');
  await press('Pay $138.00');
  await expectText('Your card was declined.');
  expect(screen.getByRole('button', { name: 'Pay $138.00' })).toBeEnabled();
});

test('the access code isn’t opened until the renter accepts that it ends cancelling', async () => {
  const access = { state: 'available', opensAt: '2027-01-05T14:00:00Z', code: null };
  const booking = bookingAs('renter', {
    status: 'accepted',
    actions: ['cancel', 'pickup'],
    access,
  });
  const calls = renderApp({
    path: 'trips/trip-1',
    user: VERIFIED_USER,
    replies: { 'GET /bookings/trip-1': booking, 'GET /inspections': { items: [] } },
  });
  await press('Open the access code');
  await expectText(/you can no longer cancel/);
  await press('Not yet');
  expect(bodiesOf(calls, 'POST /bookings/trip-1/access-code')).toEqual([]);
});
