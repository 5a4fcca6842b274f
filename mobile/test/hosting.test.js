import { screen, waitFor } from '@testing-library/react-native';
import { chartMonths } from '@towfolk/domain/hosting';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { useListingDrafts } from '../src/stores/listingDrafts';
import { bookingAs } from './support/bookings';
import { renderApp, VERIFIED_USER } from './support/renderApp';
import { expectText, press } from './support/steps';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const pageOf = (...items) => ({ items, nextCursor: null });

const total = { paidCents: 120_00, onTheWayCents: 0, failedCents: 0, payoutCount: 1 };
const trailer = {
  id: 'trailer-1',
  title: '12 ft with ramp gate',
  type: 'utility',
  status: 'active',
  dayPriceCents: 40_00,
  approxCity: 'Austin, TX',
};
const DASHBOARD = {
  'GET /host/summary': {
    isHost: true,
    today: '2027-01-05',
    earnedCents: 120_00,
    onTheWayCents: 0,
    yearPaidCents: 120_00,
    months: chartMonths('2027-01-05').map((month) => ({ month, ...total })),
    payoutMonths: { from: '2026-02', to: '2027-01' },
    statementMonths: { from: '2026-02', to: '2027-01' },
    todayCounts: { pickupCount: 2, returnCount: 0, outCount: 1 },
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
const openDashboard = (replies, path = 'host') =>
  renderApp({ path, user: VERIFIED_USER, replies: { ...DASHBOARD, ...replies } });

beforeEach(() => useListingDrafts.setState({}, true));

test('a guest learns that listing is free, and is led to sign-in', async () => {
  renderApp({ path: 'host' });
  expect(await screen.findByText('Listing is free')).toBeOnTheScreen();
  await press('List your trailer');
  expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
});

test('the dashboard’s lists don’t wait for its summary', async () => {
  const calls = openDashboard({ 'GET /host/summary': () => new Promise(() => {}) });
  await waitFor(() =>
    expect(calls.map(({ route }) => route)).toEqual(
      expect.arrayContaining(['GET /host/attention', 'GET /host/listings']),
    ),
  );
});

test('the invitation shows nearby prices only for types that have enough listings', async () => {
  const replies = {
    'GET /top-cities': pageOf({ label: 'Austin, TX', lat: 30.27, lng: -97.74 }),
    'GET /price-help': ({ params }) => ({
      count: 3,
      radiusMi: 25,
      prices: params.type === 'dump' ? { medianCents: 125_00 } : null,
    }),
  };
  renderApp({ path: 'host', replies });
  await expectText('$125/day');
  expect(screen.queryByText('Utility')).toBeNull();
});

test('the agenda doesn’t ask a self-service host to meet the renter', async () => {
  const booking = bookingAs('owner', {
    status: 'accepted',
    selfService: true,
    actions: ['pickup'],
  });
  const entry = { id: 'trip-1/pickup', kind: 'pickup', day: '2099-01-08', booking };
  openDashboard({ 'GET /host/agenda': pageOf(entry) }, 'host?view=agenda');
  await expectText(/you don’t need to be there/);
  expect(screen.queryByText(/inspection together/)).toBeNull();
});

test('the agenda names the address of a collection', async () => {
  const booking = bookingAs('owner', { status: 'active', delivery: { address: '9 Elm St' } });
  const entry = { id: 'trip-1/return', kind: 'return', day: '2099-01-08', booking };
  openDashboard({ 'GET /host/agenda': pageOf(entry) }, 'host?view=agenda');
  await expectText('Collection from 9 Elm St');
});

test('the dashboard leads with today’s handovers, not the chart', async () => {
  openDashboard();
  await expectText(/^2\spickups\s·\s1\sout$/);
  expect(screen.queryByLabelText('January 2027, $120')).toBeNull();
});

test.each([
  ['owner_unverified', 'Verify your ID'],
  ['owner_in_review', 'See your ID check'],
  ['owner_suspended', 'Contact support'],
])(
  'a listing hidden by %s isn’t called live, and offers “%s”',
  async (unbookableReason, action) => {
    const hidden = {
      ...trailer,
      unbookableReason,
      earnedCents: 0,
      bookedDays: 0,
    };
    openDashboard({ 'GET /host/listings': pageOf(hidden) });
    await expectText(action);
    expect(screen.queryByText('Live')).toBeNull();
  },
);

describe('edits kept on the phone', () => {
  beforeEach(() => {
    const edits = { title: 'Tandem utility', dayPriceCents: '55' };
    useListingDrafts.setState({ [trailer.id]: { ownerId: VERIFIED_USER.id, edits } });
  });

  test('are flagged on a published listing, which shows what renters see', async () => {
    openDashboard();
    await expectText('Unsaved changes on this phone');
    await expectText('$40/day');
  });

  test('show in a draft’s row', async () => {
    openDashboard({
      'GET /host/listings': pageOf({ ...trailer, status: 'draft', missingCount: 2 }),
    });
    await expectText('Tandem utility');
    await expectText('$55/day');
  });
});

test('a host sees what needs them, pauses a trailer and pages the calendar', async () => {
  const calls = openDashboard({ 'POST /listings/trailer-1/pause': trailer });
  expect(await screen.findByText('5 h left · 12 ft with ramp gate')).toBeOnTheScreen();
  expect(await screen.findByText('10%')).toBeOnTheScreen();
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

test('unread threads and deadlines stay on the dashboard behind more urgent tasks', async () => {
  const [request] = DASHBOARD['GET /host/attention'].items;
  const kinds = ['overdue', 'overdue', 'overdue', 'claim', 'message', 'message', 'review'];
  const tasks = kinds.map((kind, index) => ({ ...request, id: `task-${index}`, kind }));
  openDashboard({ 'GET /host/attention': pageOf(...tasks) });
  expect(
    await screen.findByRole('button', { name: /1 claim, 2 unread, 1 review$/ }),
  ).toBeOnTheScreen();
});

test('the summary of further tasks starts with failures', async () => {
  const [request] = DASHBOARD['GET /host/attention'].items;
  const kinds = ['request', 'request', 'request', 'payout_failed'];
  const tasks = kinds.map((kind, index) => ({ ...request, id: `task-${index}`, kind }));
  openDashboard({ 'GET /host/attention': pageOf(...tasks) });
  expect(await screen.findByRole('button', { name: /waiting: Payout failed/ })).toBeOnTheScreen();
});

test.each([
  ['months', 'Payouts'],
  ['constructor', 'Listings'],
])('a link with view=%s selects the %s tab', async (view, tabName) => {
  openDashboard({}, `host?view=${view}`);
  expect(await screen.findByRole('tab', { name: tabName })).toBeSelected();
});

test.each(['host?view=months', 'payout-account'])('%s explains a failed payout', async (path) => {
  const payoutFailure = { amountCents: 140_00, reason: 'This account is closed.' };
  const replies = {
    'GET /host/summary': { ...DASHBOARD['GET /host/summary'], payoutFailure },
    'GET /payout-account': { account: { holder: 'Sam Rivera', last4: '6789' } },
  };
  openDashboard(replies, path);
  await expectText('$140.00 didn’t reach your bank');
  await expectText(/^This account is closed/);
});

test('a live listing is shared from its menu', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  openDashboard();
  await press(/^More for/);
  await press('Share');
  expect(share.mock.lastCall[0].message).toContain('12 ft with ramp gate in Austin, TX');
});

describe('a draft that hasn’t reached the server', () => {
  const NON_HOST_REPLIES = { 'GET /host/summary': { isHost: false } };
  const storeDraft = (ownerId) =>
    useListingDrafts.setState({
      'draft-1': { ownerId, unsent: true, edits: { title: 'Red dump' } },
    });

  test('reopens from the Host tab', async () => {
    storeDraft(VERIFIED_USER.id);
    openDashboard(NON_HOST_REPLIES);
    await press(/^Continue your draft/);
    await expectText('Your listing');
    expect(screen.getAllByText('Red dump')[0]).toBeOnTheScreen();
  });

  test('is hidden from other accounts', async () => {
    storeDraft('another-user');
    openDashboard(NON_HOST_REPLIES);
    await expectText('Listing is free');
    expect(screen.queryByText('Continue your draft')).toBeNull();
  });
});

describe('earnings', () => {
  const EARNINGS_REPLIES = {
    'GET /payouts': pageOf(),
    'GET /payouts/total': ({ params }) => ({
      ...total,
      paidCents: params.from === '2026-12' ? 75_00 : 120_00,
    }),
    'GET /payouts/trailers': pageOf({ ...trailer, ...total }),
  };

  test('step to the previous month across a year boundary', async () => {
    openDashboard(EARNINGS_REPLIES, 'host/earnings?from=2027-01&to=2027-01');
    await press('Previous month');
    await expectText('December 2026');
    await expectText('$75');
  });

  test('of one trailer show its title', async () => {
    const listingId = '3b0c6f0e-52a4-4a53-9d0c-6f2b8f6b1a10';
    openDashboard(EARNINGS_REPLIES, `host/earnings?from=2026-02&listingId=${listingId}`);
    await expectText(trailer.title);
  });
});
