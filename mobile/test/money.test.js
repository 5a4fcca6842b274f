import { screen } from '@testing-library/react-native';
import { createLineItem } from '@towfolk/domain/pricing';
import { exportFile } from '../src/services/exportFile';
import { bookingAs } from './support/bookings';
import { SAVED_VISA, typeCard } from './support/checkout';
import { renderApp, VERIFIED_USER } from './support/renderApp';
import { SCREEN_REPLIES } from './support/screenReplies';
import { bodiesOf, expectText, press, typeInto } from './support/steps';

jest.mock('../src/services/exportFile');

const PAID_TRIP = bookingAs('renter', { status: 'accepted' });
const [TRIP_CHARGE] = PAID_TRIP.receipt.charges;
const DAMAGE_LINE = createLineItem('damage', 'Damage', 1250_33);

const openApp = (path, replies) =>
  renderApp({ path, user: VERIFIED_USER, replies: { ...SCREEN_REPLIES, ...replies } });

function createCancelledTrip(refundStatus) {
  const refund = { ...TRIP_CHARGE, id: 'refund-1', chargeId: TRIP_CHARGE.id, status: refundStatus };
  const receipt = { ...PAID_TRIP.receipt, refunds: [refund] };
  const history = [...PAID_TRIP.history, { ...PAID_TRIP.history[0], status: 'cancelled' }];
  return bookingAs('renter', { status: 'cancelled', refundCents: 207_00, receipt, history });
}

describe('the receipt', () => {
  test('counts a paid damage balance in "You paid"', async () => {
    const booking = {
      ...PAID_TRIP,
      adjustments: [{ ...DAMAGE_LINE, source: 'claim' }],
      receipt: { ...PAID_TRIP.receipt, paidCents: 1457_33 },
    };
    openApp('trips/trip-1/receipt', { 'GET /bookings/trip-1': booking });
    expect(await screen.findAllByText('$1,457.33')).toHaveLength(2);
  });

  test('calls a refused refund delayed', async () => {
    openApp('trips/trip-1/receipt', { 'GET /bookings/trip-1': createCancelledTrip('delayed') });
    await expectText('Refund delayed');
    expect(screen.queryByText('Refunded')).toBeNull();
  });

  test('hands its PDF to the share sheet', async () => {
    openApp('trips/trip-1/receipt', { 'GET /bookings/trip-1/receipt': new ArrayBuffer(4) });
    await expectText('Receipt TF-000042');
    await press('Save or share PDF');
    expect(exportFile).toHaveBeenCalledWith({
      name: 'towfolk-receipt-TF-000042.pdf',
      mimeType: 'application/pdf',
      bytes: new Uint8Array(4),
    });
  });
});

describe('a trip', () => {
  test.each([
    ['pending', /\$207\.00 goes back to your card/],
    ['delayed', /Your \$207\.00 refund is delayed/],
    ['refunded', /\$207\.00 was refunded to your card/],
  ])('that is cancelled says that its refund is %s', async (refundStatus, expected) => {
    openApp('trips/trip-1', { 'GET /bookings/trip-1': createCancelledTrip(refundStatus) });
    await expectText(expected);
  });

  test('with a goodwill refund gives the cancellation sheet’s figure in its policy', async () => {
    const stay = { startDate: '2027-01-06', endDate: '2027-01-09' };
    const booking = bookingAs('renter', { ...stay, status: 'accepted', refundCents: 100_00 });
    openApp('trips/trip-1', { 'GET /bookings/trip-1': booking });
    await expectText(/you get \$107\.00 back/);
    await press('Cancel trip');
    await expectText('Cancel and refund $107.00');
  });

  test('that is cancelled after a goodwill refund keeps the two figures apart', async () => {
    const adjustments = [
      { source: 'goodwill', amountCents: -20_00 },
      { source: 'cancellation', amountCents: -187_00 },
    ];
    const booking = { ...createCancelledTrip('pending'), adjustments };
    openApp('trips/trip-1', { 'GET /bookings/trip-1': booking });
    await expectText(/\$187\.00 goes back.*separate refund of \$20\.00/);
  });

  test('whose charge failed takes another card', async () => {
    const request = bookingAs('renter');
    const payment = { ...request.payment, captureFailed: true };
    const calls = openApp('trips/trip-1', {
      'GET /bookings/trip-1': { ...request, payment, actions: ['cancel', 'changeCard'] },
      'POST /bookings/trip-1/card': request,
    });
    await press('Change card');
    await typeCard('5555 5555 5555 4444');
    await press('Use this card');
    expect(bodiesOf(calls, 'POST /bookings/trip-1/card')).toMatchObject([
      { card: { number: '5555555555554444' } },
    ]);
  });
});

describe('Profile', () => {
  test('leads to paying an unpaid balance, with the trip’s card', async () => {
    const balance = {
      bookingId: 'trip-1',
      status: 'due',
      amountCents: 1250_33,
      lineItems: [DAMAGE_LINE],
    };
    const booking = {
      ...PAID_TRIP,
      ...{ actions: ['payBalance'], balances: [balance], balanceDueCents: 1250_33 },
      payment: { ...PAID_TRIP.payment, paymentMethodId: 'trip-card' },
    };
    const calls = openApp('profile', {
      'GET /payment-methods': { items: [] },
      'GET /balances': { items: [balance] },
      'GET /bookings/trip-1': booking,
      'POST /bookings/trip-1/balance/pay': PAID_TRIP,
    });
    await press(/Pay your \$1,250\.33 balance/);
    await press('Pay the balance');
    await press('Pay $1,250.33');
    expect(bodiesOf(calls, 'POST /bookings/trip-1/balance/pay')).toEqual([
      { paymentMethodId: 'trip-card', amountCents: 1250_33 },
    ]);
  });

  test('removes a saved card after a question', async () => {
    const items = [SAVED_VISA];
    openApp('settings/cards', {
      'GET /payment-methods': () => ({ items: [...items] }),
      'DELETE /payment-methods/card-1': () => items.pop(),
    });
    await press('Remove Visa ending in 4242');
    await press('Remove card');
    await expectText('No saved cards');
  });
});

describe('a host', () => {
  test('sees a failed payout apart from those on the way', async () => {
    const total = { paidCents: 0, unpaidCents: 500_00, onTheWayCents: 180_00, failedCents: 320_00 };
    openApp('host/earnings', { 'GET /payouts/total': total });
    await expectText('$180');
    await expectText('$320 failed');
  });

  test('sees an extension once in a trip’s earnings', async () => {
    const booking = bookingAs('owner', { status: 'accepted' });
    const [{ trip: _trip, ...payout }] = SCREEN_REPLIES['GET /payouts'].items;
    const payouts = [
      { ...payout, amountCents: 80_00 },
      { ...payout, id: 'payout-2', kind: 'change', amountCents: 40_00 },
    ];
    openApp('trips/trip-1/earnings', { 'GET /bookings/trip-1': { ...booking, payouts } });
    await expectText('$40 × 3 days');
    expect(screen.queryByText('Trip change')).toBeNull();
  });

  test('sees the year’s total', async () => {
    const summary = { ...SCREEN_REPLIES['GET /host/summary'], yearPaidCents: 4321_00 };
    openApp('host?view=payouts', { 'GET /host/summary': summary });
    await expectText('Paid in 2027');
    await expectText('$4,321.00');
  });

  test('can be paid to a savings account', async () => {
    const calls = openApp('payout-account', {
      'GET /payout-account': { account: null },
      'PUT /payout-account': {},
    });
    await press('Savings', 'radio');
    await typeInto('Routing number', '110000000');
    await typeInto('Account number', '000123456789');
    await press('Save account');
    expect(bodiesOf(calls, 'PUT /payout-account')).toMatchObject([{ accountType: 'savings' }]);
  });

  test('is told until when payouts wait after an account change', async () => {
    const account = { holder: 'Sam Rivera', last4: '6789', heldUntil: '2027-01-06T18:00:00Z' };
    openApp('payout-account', { 'GET /payout-account': { account } });
    await expectText(/Payouts wait until Wed, Jan 6/);
  });

  test('waives an unpaid balance that holds up deleting their account', async () => {
    const waivableBalances = [
      { id: 'due-1', bookingId: 'trip-2', title: 'Dump', amountCents: 120_00 },
    ];
    const calls = openApp('settings/delete-account', {
      'GET /me/closing': { ...SCREEN_REPLIES['GET /me/closing'], waivableBalances },
      'POST /balances/due-1/waive': '',
    });
    await press('Waive');
    await press('Waive for good');
    expect(bodiesOf(calls, 'POST /balances/due-1/waive')).toEqual([{ amountCents: 120_00 }]);
  });
});
