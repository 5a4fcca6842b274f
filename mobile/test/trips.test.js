import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { refresh } from '../src/api/queryClient';
import { bookingAs } from './support/bookings';
import { refusal, renderApp, VERIFIED_USER } from './support/renderApp';
import { bodiesOf, expectText, press, typeInto } from './support/steps';

const open = (path, replies) => renderApp({ path, user: VERIFIED_USER, replies });
const refuse = (status, code, message) => () => {
  throw refusal(status, { code, message });
};

const openTrip = (booking, replies, subpath = '') =>
  open(`trips/trip-1${subpath}`, {
    'GET /bookings/trip-1': booking,
    'GET /inspections': { items: [] },
    ...replies,
  });

describe('checkout', () => {
  const { title, type, approxCity, timeZone, handoverTime, dayPriceCents, otherPerson, photo } =
    bookingAs('renter');
  const trailer = {
    ...{ title, type, approxCity, timeZone, handoverTime, dayPriceCents },
    ...{ rules: '', minCoverageTier: 'none', photos: [photo], owner: otherPerson },
  };
  const openCheckout = ({ startDate = '2027-01-15', blocked = {}, ...changes } = {}, replies) =>
    open(`trailers/trailer-1/book?startDate=${startDate}&endDate=2027-01-18`, {
      'GET /listings/trailer-1': { ...trailer, ...changes },
      'GET /listings/trailer-1/calendar': { today: '2027-01-05', minDays: 1, blocked },
      ...replies,
    });

  async function typeCard(number) {
    const typed = {
      'Card number': number,
      Expiry: '3/2031',
      CVC: '1234',
      'Billing ZIP': '78701-1234',
    };
    for (const [label, text] of Object.entries(typed)) {
      await typeInto(label, text);
    }
    await press('Send request');
  }

  test('checks the card, keeps one id through a decline, and opens the trip', async () => {
    const answer = jest
      .fn(() => bookingAs('renter'))
      .mockImplementationOnce(refuse(402, 'card_declined', 'Your card was declined.'));
    const calls = openCheckout({}, { 'POST /bookings': answer });
    await press(/Premium/, 'radio');
    await press('Continue to payment');
    await typeCard('4242 4242 4242 4241');
    await expectText('Check the card number.');
    await typeCard('4000-0000-0000-0002');
    await expectText('Your card was declined.');
    await typeCard('378282246310005');
    await expectText('Waiting for the host');

    const [declined, sent] = bodiesOf(calls, 'POST /bookings');
    expect(sent).toMatchObject({
      id: declined.id,
      coverageTier: 'premium',
      totalCents: 207_00,
      card: { number: '378282246310005', expMonth: 3, expYear: 2031, cvc: '1234', zip: '78701' },
    });
  });

  test('leaves Trips behind the trip that it created', async () => {
    const booking = bookingAs('renter');
    openCheckout({}, { 'POST /bookings': booking, 'GET /bookings': { items: [booking] } });
    await typeInto('Note to the host', 'Moving a mower.');
    await press('Continue to payment');
    await typeCard('4242 4242 4242 4242');
    await press('Back');
    await expectText('Coming up');
  });

  test('reports a decline that arrives after the payment sheet was closed', async () => {
    let rejectRequest;
    const pendingResponse = new Promise((_resolve, reject) => (rejectRequest = reject));
    openCheckout({}, { 'POST /bookings': () => pendingResponse });
    await press('Continue to payment');
    await typeCard('4000 0000 0000 0002');
    await act(async () => fireEvent.press(screen.getAllByLabelText('Close').at(-1)));
    const message = 'Your card has expired.';
    await act(async () => rejectRequest(refusal(402, { code: 'card_declined', message })));
    expect(await screen.findByRole('button', { name: message })).toBeOnTheScreen();
  });

  test('replaces its form with a notice when the trailer is paused', async () => {
    const readTrailer = jest
      .fn(refuse(404, 'not_found', 'We couldn’t find that trailer.'))
      .mockReturnValueOnce(trailer);
    openCheckout({}, { 'GET /listings/trailer-1': readTrailer });
    await expectText('Continue to payment');
    await act(() => refresh('listing'));
    await expectText('This trailer isn’t available');
  });

  test('starts at the host’s coverage, and warns when the free cancellation has passed', async () => {
    openCheckout({ startDate: '2027-01-07', minCoverageTier: 'standard' });
    expect(await screen.findByRole('radio', { name: /None/ })).toBeDisabled();
    await expectText('$616.00');
    await expectText(/you get \$396\.00 back and the host keeps \$220\.00/);
  });

  test('names a day that is taken and offers other dates', async () => {
    openCheckout({ blocked: { '2027-01-16': 'booking' } });
    await expectText('This trailer isn’t available on Sat, Jan 16.');
    await press('Choose other dates');
    await expectText('Choose your dates');
  });
});

describe('trips', () => {
  test('a guest is invited to sign in', async () => {
    const calls = renderApp({ path: 'trips' });
    await expectText('Every trip in one place');
    expect(bodiesOf(calls, 'GET /bookings')).toEqual([]);
  });

  test('a listed trip opens with its address and phone before the server answers', async () => {
    const items = [bookingAs('renter', { status: 'accepted' })];
    open('trips', {
      'GET /bookings': { items },
      'GET /bookings/trip-1': () => new Promise(() => {}),
    });
    await press(/12 ft with ramp gate/);
    await expectText('1100 Congress Ave');
    jest.mocked(Linking.openURL).mockResolvedValue();
    await press('Call');
    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+15125550199');
  });

  test('the countdown to a distant pickup is in calendar days', async () => {
    // From noon on Jan 5 to 9 AM on Jan 15 is less than ten 24-hour periods.
    openTrip(bookingAs('renter', { status: 'accepted' }));
    await expectText('Pickup in 10 days');
  });

  describe('offline', () => {
    afterEach(() => act(() => onlineManager.setOnline(true)));

    test.each([
      ['renter', 'Cancel request', 'Cancelling needs a connection.'],
      ['owner', 'Accept', 'Answering needs a connection.'],
    ])('the %s’s "%s" is disabled, with the reason', async (role, buttonName, reason) => {
      openTrip(bookingAs(role));
      await expectText('Timeline');
      act(() => onlineManager.setOnline(false));
      await expectText(reason);
      expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
    });
  });

  test('a late cancellation shows its exact refund, and sends that figure', async () => {
    const booking = bookingAs('renter', {
      status: 'accepted',
      startDate: '2027-01-07',
      endDate: '2027-01-10',
    });
    const calls = openTrip(booking, { 'POST /bookings/trip-1/cancel': booking });
    await press('Cancel trip');
    await press('Cancel and refund $147.00');
    await expectText('Trip cancelled');
    expect(bodiesOf(calls, 'POST /bookings/trip-1/cancel')).toEqual([
      { refundCents: 147_00, reason: '' },
    ]);
  });

  test('Accept first names the requests that it will decline', async () => {
    const rivals = [{ ...bookingAs('owner'), id: 'trip-2', renterName: 'Nora B.' }];
    const calls = openTrip(bookingAs('owner', { rivals }), { 'POST /bookings/trip-1/accept': {} });
    await press('Accept');
    await expectText('Nora B.');
    expect(bodiesOf(calls, 'POST /bookings/trip-1/accept')).toEqual([]);
    await press('Accept this request');
    await expectText('Request accepted');
  });

  test('Decline sends its reason', async () => {
    const calls = openTrip(bookingAs('owner'), { 'POST /bookings/trip-1/decline': {} });
    await press('Decline');
    await press('Needs repair', 'radio');
    await press('Decline request');
    await expectText('Request declined');
    expect(bodiesOf(calls, 'POST /bookings/trip-1/decline')).toEqual([
      { reason: 'Sorry, the trailer needs a repair first.' },
    ]);
  });
});
