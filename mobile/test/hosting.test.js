import { screen, waitFor } from '@testing-library/react-native';
import { chartMonths } from '@towfolk/domain/hosting';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { renderApp, VERIFIED_USER } from './support/renderApp';
import { press } from './support/steps';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const pageOf = (...items) => ({ items, nextCursor: null });

const total = { paidCents: 120_00, unpaidCents: 0, payoutCount: 1 };
const trailer = {
  id: 'trailer-1',
  title: '12 ft with ramp gate',
  type: 'utility',
  status: 'active',
  dayPriceCents: 40_00,
};
const DASHBOARD = {
  'GET /host/summary': {
    isHost: true,
    today: '2027-01-05',
    earnedCents: 120_00,
    onTheWayCents: 0,
    months: chartMonths('2027-01-05').map((month) => ({ month, ...total })),
    payoutMonths: { from: '2026-02', to: '2027-01' },
  },
  'GET /host/attention': pageOf({
    id: 'trip-1',
    kind: 'request',
    at: '2027-01-05T23:30:00Z',
    title: trailer.title,
    renterName: 'Ana P.',
  }),
  'GET /host/listings': pageOf({ ...trailer, earnedCents: 360_00, bookedDays: 9 }),
  'GET /host/calendar': ({ params }) =>
    pageOf({ ...trailer, firstDay: params.firstDay, trips: [], blockedDays: ['2027-01-13'] }),
  'GET /payouts/months': pageOf({ month: '2027-01', ...total }),
};
const openDashboard = (replies) =>
  renderApp({ path: 'host', user: VERIFIED_USER, replies: { ...DASHBOARD, ...replies } });

test('a guest learns that listing is free, and is led to sign-in', async () => {
  renderApp({ path: 'host' });
  expect(await screen.findByText('Listing is free')).toBeOnTheScreen();
  await press('List your trailer');
  expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
});

test('a host sees what needs them, pauses a trailer and pages the calendar', async () => {
  const calls = openDashboard({ 'POST /listings/trailer-1/pause': trailer });
  expect(await screen.findByText('5 h left · 12 ft with ramp gate')).toBeOnTheScreen();
  expect(await screen.findByText('$360 · 10% booked')).toBeOnTheScreen();
  await press(/^More for/);
  await press(/^Pause/);
  await waitFor(() =>
    expect(calls.map(({ route }) => route)).toContain('POST /listings/trailer-1/pause'),
  );

  await press('Upcoming', 'tab');
  await press('Calendar', 'tab');
  await press('Next week');
  expect(await screen.findByLabelText('Jan 13, blocked')).toBeOnTheScreen();
});

test('a statement is shared as a file', async () => {
  openDashboard({ 'GET /payouts/statement': new TextEncoder().encode('Date,Trailer').buffer });
  await press('Payouts', 'tab');
  await press('Statement');
  await press('2026');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/towfolk-payouts-2026\.csv$/);
  expect(await new File(uri).text()).toBe('Date,Trailer');
});
