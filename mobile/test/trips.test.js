import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { checklistFor, SIDES } from '@towfolk/domain/inspections';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { refresh } from '../src/api/queryClient';
import { discardInspectionDraftsOf } from '../src/services/inspectionDrafts';
import { pickPhotos } from '../src/services/pickPhotos';
import { startSession } from '../src/stores/session';
import { bookingAs, photoNamed } from './support/bookings';
import { refusal, renderApp, VERIFIED_USER } from './support/renderApp';
import { bodiesOf, expectText, press, typeInto } from './support/steps';

jest.mock('../src/services/pickPhotos');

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

describe('an inspection', () => {
  const inspectionOf = (kind, changes) => ({
    id: kind,
    kind,
    revision: 3,
    photos: SIDES.map((side) => ({ ...photoNamed(`${kind}-${side}`), side, by: 'owner' })),
    checklist: { lights: kind === 'pickup' },
    renterNotes: '',
    ownerConfirmedAt: '2027-01-05T17:00:00Z',
    staffConfirmedFor: [],
    ...changes,
  });

  function openPickup(replies) {
    let uploads = 0;
    const booking = bookingAs('renter', { status: 'accepted', type: 'dump' });
    const upload = () => ({ id: `upload-${++uploads}` });
    return openTrip(booking, { 'POST /photos': upload, ...replies }, '/inspection/pickup');
  }

  async function photograph(sides) {
    for (const side of sides) {
      const cached = new File(Paths.cache, `${side}.jpg`);
      cached.write(side);
      pickPhotos.mockResolvedValueOnce([{ uri: cached.uri }]);
      await press(`Take the ${side} photo`);
      await screen.findByLabelText(`Change the ${side} photo`);
      cached.delete();
    }
  }

  afterEach(() => act(() => discardInspectionDraftsOf(VERIFIED_USER.id)));

  test('recorded offline outlives the cache, and returns to a draft if it is refused', async () => {
    const calls = openPickup({
      'POST /inspections': refuse(400, 'invalid_input', 'Too many photos.'),
    });
    await expectText('Confirm only at the real handover');
    act(() => onlineManager.setOnline(false));
    await photograph(['right', 'front', 'left']);
    await press('Submit and confirm');
    await expectText('4 photos required');
    await photograph(['rear']);
    await press(/Hydraulics/, 'checkbox');
    await press('Submit and confirm');
    await expectText(/Saved on this phone/);

    act(() => onlineManager.setOnline(true));
    await expectText('Too many photos.');
    expect(bodiesOf(calls, 'POST /inspections')).toMatchObject([
      {
        photoIds: ['upload-1', 'upload-2', 'upload-3', 'upload-4'],
        checklist: { hydraulics: true, tires: false },
        seenRevision: 0,
        confirm: true,
      },
    ]);
    await press('Edit and submit again');
    await expectText('4 of 4');
  });

  test('in draft isn’t shown to the next person who signs in', async () => {
    openPickup();
    await photograph(['front']);
    await act(async () => startSession({ token: 'other', user: { ...VERIFIED_USER, id: 'hank' } }));
    await expectText('0 of 4');
  });

  test('that gains a note is sent with the photos that it already holds', async () => {
    const pickup = inspectionOf('pickup');
    const items = [pickup];
    const accept = () =>
      (items[0] = {
        ...pickup,
        renterConfirmedAt: pickup.ownerConfirmedAt,
        ownerConfirmedAt: null,
      });
    const calls = openPickup({
      'GET /inspections': () => ({ items: [...items] }),
      'POST /inspections': accept,
    });
    await press('Add photos or notes');
    await typeInto('Notes', 'Tarp is torn');
    await press('Submit and confirm');
    await expectText('Waiting for Hank M.');
    expect(bodiesOf(calls, 'POST /inspections')).toMatchObject([
      { photoIds: pickup.photos.map(({ id }) => id), notes: 'Tarp is torn', seenRevision: 3 },
    ]);
  });

  test('to confirm opens with the number of unchecked items', async () => {
    const checklist = Object.fromEntries(
      checklistFor('dump').map(({ id }) => [id, id !== 'tires']),
    );
    openPickup({ 'GET /inspections': { items: [inspectionOf('pickup', { checklist })] } });
    await expectText('The checklist has 1 item left unchecked.');
  });

  test('at return stands beside the pickup, and a confirmation names its revision', async () => {
    const items = [
      inspectionOf('pickup', { renterConfirmedAt: '2027-01-05T17:00:00Z' }),
      inspectionOf('return'),
    ];
    const replies = {
      'GET /inspections': { items },
      'POST /inspections/return/confirm': refuse(409, 'inspection_changed', 'Look it over again.'),
    };
    const calls = openTrip(
      bookingAs('renter', { status: 'active' }),
      replies,
      '/inspection/return',
    );
    await expectText('Left unchecked, but in order at pickup');
    expect(screen.getAllByLabelText(/^Rear at (pickup|return)$/)).toHaveLength(2);
    await press('Confirm return');
    await expectText('Look it over again.');
    expect(bodiesOf(calls, 'POST /inspections/return/confirm')).toEqual([{ revision: 3 }]);
    await expectText('Confirm return');
  });
});
