import { act, screen } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Linking } from 'react-native';
import { bookingAs } from './support/bookings';
import { renderApp, VERIFIED_USER } from './support/renderApp';
import { bodiesOf, expectText, press, typeInto } from './support/steps';

const PAST_STAY = { startDate: '2027-01-01', endDate: '2027-01-04' };

const openTrip = (booking, replies) =>
  renderApp({
    path: 'trips/trip-1',
    user: VERIFIED_USER,
    replies: { 'GET /bookings/trip-1': booking, 'GET /inspections': { items: [] }, ...replies },
  });

const createEndedRequest = (step) =>
  bookingAs('renter', {
    status: step.status,
    history: [
      { event: 'request', status: 'requested', actor: 'renter', at: '2027-01-04T18:00:00Z' },
      { ...step, at: '2027-01-05T18:00:00Z' },
    ],
  });

test('an expiry after a failed charge names the card', async () => {
  const expiry = { event: 'expire', cause: 'capture_failed', status: 'expired', actor: 'system' };
  openTrip(createEndedRequest(expiry));
  await expectText('Your card couldn’t be charged');
});

test('a request that support withdrew names support', async () => {
  const withdrawal = { event: 'cancel', status: 'cancelled', actor: 'renter', byStaff: true };
  openTrip(createEndedRequest(withdrawal));
  await expectText('Support withdrew the request');
});

test('a pickup unconfirmed after the return date says so', async () => {
  openTrip(bookingAs('renter', { status: 'accepted', ...PAST_STAY }));
  await expectText('The pickup was never confirmed');
});

test('“I didn’t take it” sends what the renter typed', async () => {
  const booking = bookingAs('renter', { status: 'accepted', ...PAST_STAY });
  const calls = openTrip(booking, { 'POST /bookings/trip-1/deny-pickup': booking });
  await press('I didn’t take it');
  await typeInto('What happened?', 'The gate was locked.');
  await press('Send to support');
  await expectText('Sent to support');
  expect(bodiesOf(calls, 'POST /bookings/trip-1/deny-pickup')).toEqual([
    { reason: 'The gate was locked.' },
  ]);
});

test('a host reports a failed collection after a question', async () => {
  const route = 'POST /bookings/trip-1/failed-collection';
  const actions = ['return', 'reportFailedCollection'];
  const booking = bookingAs('owner', { status: 'active', ...PAST_STAY, actions });
  const calls = openTrip(booking, { [route]: booking });
  await press('It isn’t ready to collect');
  await press('Report it');
  expect(bodiesOf(calls, route)).toHaveLength(1);
});

test('an open cancel sheet follows the refund across the 48-hour line', async () => {
  const terms = { startDate: '2027-01-07', endDate: '2027-01-10', handoverTime: '12:01' };
  const early = bookingAs('renter', { status: 'accepted', ...terms });
  const { cancellation } = bookingAs('renter', {
    status: 'accepted',
    ...terms,
    handoverTime: '09:00',
  });
  const isLate = () => Date.now() >= Date.parse('2027-01-05T18:01:00Z');
  openTrip(() => (isLate() ? { ...early, cancellation } : early));
  await press('Cancel trip');
  await expectText('Cancel and refund $207.00');

  await act(() => jest.advanceTimersByTimeAsync(70_000));

  await expectText('Cancel and refund $147.00');
});

test('a request that can’t be accepted says why, and can still be declined', async () => {
  const acceptObstacle = { code: 'dates_unavailable', message: 'You blocked Sat, Jan 16.' };
  openTrip(bookingAs('owner', { acceptObstacle, actions: ['decline'] }));
  await expectText('You blocked Sat, Jan 16.');
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Decline' })).toBeEnabled();
});

test('a renter towing a trailer that was taken down reads why', async () => {
  const trailerAlert = { cause: 'taken_down', reason: 'The coupler is cracked.' };
  openTrip(bookingAs('renter', { status: 'active', trailerAlert }));
  await expectText(/The coupler is cracked\./);
});

test('Directions goes to the street address', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue();
  openTrip(bookingAs('renter', { status: 'accepted' }));
  await press('Directions');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringContaining(encodeURIComponent('1100 Congress Ave, Austin, TX')),
  );
});

test('a status from a newer server is drawn', async () => {
  openTrip({ ...bookingAs('renter'), status: 'impounded', actions: [] });
  await expectText('Update Towfolk to see what happens next.');
});

test('Add to calendar fills in the system’s event form', async () => {
  openTrip(bookingAs('owner', { status: 'accepted' }));
  await press('Add to calendar');
  expect(createEventInCalendarAsync.mock.lastCall[0]).toMatchObject({
    title: 'Hank M. rents 12 ft with ramp gate',
    startDate: new Date('2027-01-15T15:00:00Z'),
    endDate: new Date('2027-01-18T15:00:00Z'),
  });
});
