import { act, screen } from '@testing-library/react-native';
import { listingKeys } from '../src/api/keys';
import { refresh } from '../src/api/queryClient';
import { navigationRef } from '../src/navigation/navigationRef';
import * as ids from '../src/services/ids';
import { bookingAs } from './support/bookings';
import { closeSheet, openCheckout, SAVED_VISA, TRAILER, typeCard } from './support/checkout';
import { createQuoteReply } from './support/quotes';
import { refusal } from './support/renderApp';
import { bodiesOf, expectText, press, typeInto } from './support/steps';

const VISA = '4242 4242 4242 4242';
const WITH_SAVED_VISA = { 'GET /payment-methods': { items: [SAVED_VISA] } };

const createRefusalReply = (status, code, message) => () => {
  throw refusal(status, { code, message });
};
const declineCard = createRefusalReply(402, 'card_declined', 'Your card was declined.');
const dropReply = createRefusalReply(502);

async function payWithCard(number) {
  await typeCard(number);
  await press('Send request');
}

describe('the price', () => {
  test('is the server’s quote, with a line whose code the app does not know', async () => {
    const levy = { code: 'road_levy', label: 'Road levy', amountCents: 3_21 };
    const reply = (call) => {
      const quote = createQuoteReply(TRAILER)(call);
      return { ...quote, lineItems: [...quote.lineItems, levy], totalCents: 135_21 };
    };
    openCheckout({}, { 'GET /listings/trailer-1/quote': reply });
    for (const text of ['Road levy', '$3.21', '$135.21']) await expectText(text);
  });

  test('shows what a week price saves', async () => {
    openCheckout({ endDate: '2027-01-23', dayPriceCents: 125_00, weekPriceCents: 500_00 });
    await expectText('Saves $375');
  });

  test('cannot be paid while the quote for a new choice is loading', async () => {
    const reply = jest.fn(() => new Promise(() => {}));
    reply.mockImplementationOnce(createQuoteReply(TRAILER));
    openCheckout({}, { ...WITH_SAVED_VISA, 'GET /listings/trailer-1/quote': reply });
    await expectText('$132.00');
    await press(/Premium/, 'radio');
    expect(screen.getByRole('button', { name: /^Send request/ })).toBeDisabled();
  });

  test('starts at the host’s coverage', async () => {
    openCheckout({ minCoverageTier: 'standard' });
    expect(await screen.findByRole('radio', { name: /None/ })).toBeDisabled();
    await expectText('$168.00');
  });

  test('gives the late cancellation refund, less the tax that is kept', async () => {
    const taxRate = { name: 'Sales tax', ratePercent: 10 };
    const stay = { startDate: '2027-01-07', endDate: '2027-01-10' };
    openCheckout({ ...stay, minCoverageTier: 'premium', taxRate });
    await expectText(/you get \$153\.00 back and the host keeps \$60\.00/);
  });
});

describe('a typed card', () => {
  test('is checked, keeps one id through a decline, and opens the trip', async () => {
    const reply = jest.fn(() => bookingAs('renter')).mockImplementationOnce(declineCard);
    const calls = openCheckout({}, { 'POST /bookings': reply });
    await press(/Premium/, 'radio');
    await expectText('$207.00');
    await press('Continue to payment');
    await payWithCard('4242 4242 4242 4241');
    await expectText('Check the card number.');
    await payWithCard('4000-0000-0000-0002');
    await expectText('Your card was declined.');
    await payWithCard('378282246310005');
    await expectText('Waiting for the host');

    const [declined, sent] = bodiesOf(calls, 'POST /bookings');
    expect(sent).toMatchObject({
      id: declined.id,
      coverageTier: 'premium',
      totalCents: 207_00,
      saveCard: false,
      card: { number: '378282246310005', expMonth: 3, expYear: 2031, cvc: '1234', zip: '78701' },
    });
  });

  async function openPaymentSheet(replies) {
    const calls = openCheckout({}, replies);
    await expectText('$132.00');
    await press('Continue to payment');
    return calls;
  }

  test('is saved on request', async () => {
    const calls = await openPaymentSheet({ 'POST /bookings': bookingAs('renter') });
    await press(/Save this card/, 'checkbox');
    await payWithCard(VISA);
    expect(bodiesOf(calls, 'POST /bookings')).toMatchObject([{ saveCard: true }]);
  });

  test('has its decline reported after the payment sheet was closed', async () => {
    let rejectRequest;
    const pendingResponse = new Promise((_resolve, reject) => (rejectRequest = reject));
    await openPaymentSheet({ 'POST /bookings': () => pendingResponse });
    await payWithCard(VISA);
    await closeSheet();
    const message = 'Your card has expired.';
    await act(async () => rejectRequest(refusal(402, { code: 'card_declined', message })));
    expect(await screen.findByRole('button', { name: message })).toBeOnTheScreen();
  });

  test('pays a total that rose behind the payment sheet only after it is announced', async () => {
    const listing = { ...TRAILER };
    let quote;
    const calls = await openPaymentSheet({
      'GET /listings/trailer-1/quote': (call) => (quote = createQuoteReply(listing)(call)),
      'POST /bookings'() {
        throw refusal(409, { code: 'price_changed', message: 'The total is now $165.00.', quote });
      },
    });
    listing.dayPriceCents = 50_00;
    await act(() => refresh(listingKeys.subject));
    await expectText('$165.00');
    await payWithCard(VISA);
    await expectText('The total is now $165.00.');
    await press('Send request');
    expect(bodiesOf(calls, 'POST /bookings')).toMatchObject([
      { totalCents: 132_00 },
      { totalCents: 165_00 },
    ]);
  });

  test('leaves no error in a reopened payment sheet', async () => {
    await openPaymentSheet({ 'POST /bookings': declineCard });
    await payWithCard(VISA);
    await expectText('Your card was declined.');
    await closeSheet();
    await press('Continue to payment');
    expect(screen.queryByText('Your card was declined.')).toBeNull();
  });

  test('is reported as unused if an earlier attempt held another card', async () => {
    const reply = jest.fn(() => bookingAs('renter')).mockImplementationOnce(dropReply);
    await openPaymentSheet({ 'POST /bookings': reply });
    await payWithCard(VISA);
    await payWithCard('5555 5555 5555 4444');
    await expectText(/Visa ending in 4242.*Mastercard ending in 4444 wasn’t used/);
  });

  describe('whose reply was lost', () => {
    async function loseReply(readBooking) {
      await openPaymentSheet({ 'POST /bookings': dropReply, 'GET /bookings/trip-1': readBooking });
      jest.spyOn(ids, 'newId').mockReturnValue('trip-1');
      await payWithCard(VISA);
      jest.mocked(ids.newId).mockRestore();
    }

    test('is announced as soon as the request is found', async () => {
      await loseReply(bookingAs('renter'));
      await expectText('Your request went through');
    });

    test('is not announced on a checkout for other dates', async () => {
      const notFound = createRefusalReply(404, 'not_found', 'We couldn’t find that trip.');
      await loseReply(jest.fn(() => bookingAs('renter')).mockImplementationOnce(notFound));
      await act(async () => navigationRef.goBack());
      const march = { listingId: 'trailer-1', startDate: '2027-03-12', endDate: '2027-03-15' };
      await act(async () => navigationRef.navigate('Checkout', march));
      await act(() => refresh('attempt'));
      await act(() => jest.advanceTimersByTimeAsync(0));
      await expectText('Continue to payment');
    });
  });
});

describe('a saved card', () => {
  test('pays in one tap', async () => {
    const calls = openCheckout({}, { ...WITH_SAVED_VISA, 'POST /bookings': bookingAs('renter') });
    await press('Send request · $132.00');
    expect(bodiesOf(calls, 'POST /bookings')).toMatchObject([{ paymentMethodId: 'card-1' }]);
  });

  test('that is declined opens the other ways to pay, with the reason', async () => {
    openCheckout({}, { ...WITH_SAVED_VISA, 'POST /bookings': declineCard });
    await press('Send request · $132.00');
    await expectText('Your card was declined.');
    expect(screen.getByRole('radio', { name: /Another card/ })).toBeOnTheScreen();
  });

  test('that has expired is not the default', async () => {
    openCheckout({}, { 'GET /payment-methods': { items: [{ ...SAVED_VISA, isExpired: true }] } });
    await expectText('Continue to payment');
  });
});

test('sends the note, and leaves Trips behind the trip that it created', async () => {
  const booking = bookingAs('renter');
  const replies = { 'POST /bookings': booking, 'GET /bookings': { items: [booking] } };
  const calls = openCheckout({}, { ...WITH_SAVED_VISA, ...replies });
  await press(/Add a note/);
  await typeInto('Note to the host', 'Moving a mower.');
  await press('Send request · $132.00');
  await press('Back');
  await expectText('Coming up');
  expect(bodiesOf(calls, 'POST /bookings')).toMatchObject([{ note: 'Moving a mower.' }]);
});

test('an unpaid balance is paid before the form shows', async () => {
  const lineItems = [{ code: 'damage', label: 'Damage', amountCents: 300_00 }];
  const balance = { id: 'b', bookingId: 'trip-9', role: 'renter', amountCents: 300_00, lineItems };
  const items = [{ ...balance, title: 'Dump trailer' }];
  const payBalance = () => items.pop() && bookingAs('renter');
  openCheckout(
    {},
    {
      ...WITH_SAVED_VISA,
      'GET /balances': () => ({ items: [...items] }),
      'POST /bookings/trip-9/balance/pay': payBalance,
    },
  );
  await press('Pay the balance');
  expect(screen.queryByText('Damage coverage')).toBeNull();
  await press('Pay $300.00');
  await expectText('Damage coverage');
});

test('replaces its form with a notice when the trailer is paused', async () => {
  const readTrailer = jest
    .fn(createRefusalReply(404, 'not_found', 'We couldn’t find that trailer.'))
    .mockReturnValueOnce(TRAILER);
  openCheckout({}, { 'GET /listings/trailer-1': readTrailer });
  await expectText('Continue to payment');
  await act(() => refresh('listing'));
  await expectText('This trailer isn’t available');
});

test('names a day that is taken and offers other dates', async () => {
  openCheckout({ blocked: { '2027-01-16': 'booking' } });
  await expectText('This trailer isn’t available on Sat, Jan 16.');
  await press('Choose other dates');
  await expectText('Choose your dates');
});

test('doesn’t call the dates taken while its own payment is booking them', async () => {
  const quoteReply = jest.fn(createQuoteReply(TRAILER));
  openCheckout(
    {},
    {
      ...WITH_SAVED_VISA,
      'GET /listings/trailer-1/quote': quoteReply,
      'POST /bookings': () => new Promise(() => {}),
    },
  );
  await press('Send request · $132.00');

  quoteReply.mockImplementation(createRefusalReply(409, 'dates_unavailable', 'Already booked.'));
  await act(() => refresh('listing'));

  await expect(screen.findByText('Already booked.', {}, { timeout: 200 })).rejects.toThrow();
  await expectText('$132.00');
});

test('gives the server’s reason for dates that it refuses to quote', async () => {
  const reply = createRefusalReply(409, 'dates_unavailable', 'This trailer is still out.');
  openCheckout({}, { 'GET /listings/trailer-1/quote': reply });
  await expectText('This trailer is still out.');
  await expectText('Choose other dates');
});
