import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { bookingAs } from './support/bookings';
import { renderApp, VERIFIED_USER } from './support/renderApp';
import { bodiesOf, expectText, press } from './support/steps';

const open = (path, replies) => renderApp({ path, user: VERIFIED_USER, replies });

const openTrip = (booking, replies, subpath = '') =>
  open(`trips/trip-1${subpath}`, {
    'GET /bookings/trip-1': booking,
    'GET /inspections': { items: [] },
    ...replies,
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
    await press('More');
    await press(/^Call Hank M\./);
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
      await expectText('Rules and timeline');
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
