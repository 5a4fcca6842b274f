import { chartMonths } from '@towfolk/domain/hosting';
import { NOTIFICATION_KINDS } from '@towfolk/domain/notifications';
import { DRAFT_BILL, LATE_RETURN } from './bills';
import { bookingAs } from './bookings';
import { SAVED_VISA } from './checkout';
import { CONVERSATION, FIRST_MESSAGE, HANK } from './conversations';
import { FLEET_TRAILER, LISTING, LISTING_CARD, OWN_LISTING } from './listings';
import { createQuoteReply } from './quotes';
import { VERIFIED_USER } from './renderApp';

const createPage = (...items) => ({ items, nextCursor: null });

export const AUSTIN = {
  label: 'Austin, TX',
  lat: 30.267,
  lng: -97.743,
  timeZone: 'America/Chicago',
};

const ACCEPTED_TRIP = bookingAs('renter', { status: 'accepted' });
const RETURNED_TRIP = bookingAs('owner', {
  id: 'trip-2',
  ...LATE_RETURN,
  canBill: true,
  actions: ['claim'],
});
const COMPLETED_TRIP = bookingAs('renter', {
  id: 'trip-3',
  status: 'completed',
  reviewBy: '2027-01-19T15:00:00Z',
  actions: ['review'],
});

const CALENDAR = {
  today: '2027-01-05',
  minDays: 1,
  blocked: { '2027-01-25': 'owner' },
  isOut: false,
};
const PAYOUT_TOTAL = {
  paidCents: 120_00,
  unpaidCents: 0,
  onTheWayCents: 0,
  failedCents: 0,
  payoutCount: 1,
};

const REVIEWS = {
  ...createPage({
    id: 'review-1',
    ...{ authorId: 'dana', subjectId: HANK.id, listingId: LISTING.id },
    author: { name: 'Dana N.', photoUrl: null, role: 'renter' },
    stars: 5,
    text: 'Towed straight.',
    published: true,
    createdAt: '2026-12-15T12:00:00Z',
  }),
  summary: { ratingAvg: 5, ratingCount: 1, starCounts: [0, 0, 0, 0, 1] },
};

/** The API's replies for a person who rents, hosts and chats: one row or more for every screen. */
export const SCREEN_REPLIES = {
  'GET /listings': createPage({ ...LISTING_CARD, distanceMi: 3 }),
  'GET /map/pins': {
    ...createPage({
      lat: 30.27,
      lng: -97.74,
      approxCity: AUSTIN.label,
      count: 2,
      lowestPriceCents: 35_00,
      more: false,
    }),
    more: false,
  },
  'GET /listings/trailer-1': LISTING,
  'GET /listings/trailer-1/quote': createQuoteReply(LISTING),
  'GET /listings/trailer-1/calendar': {
    ...CALENDAR,
    closedDays: { weekdays: [], pickup: [], return: [] },
  },
  'GET /listings/own-trailer': OWN_LISTING,
  'GET /listings/own-trailer/schedule': { ...CALENDAR, notes: {}, imports: [], trips: [] },
  'GET /listings/own-trailer/calendar-feed': {
    url: 'https://api.towfolk.test/calendar.ics?key=1',
    lastReadAt: null,
  },
  'GET /listings/own-trailer/calendar-imports': createPage({
    id: 'import-1',
    name: 'HaulShare',
    site: 'haulshare.test',
    syncedAt: '2027-01-05T17:50:00Z',
    days: ['2027-01-20'],
    clashDays: [],
    failure: null,
  }),
  'GET /listings/own-trailer/reminders': createPage({ kind: 'tires', dueOn: '2027-01-10' }),
  'GET /listings/own-trailer/service-items': createPage({
    id: 'item-1',
    kind: 'tires',
    description: 'Two new radials',
    costCents: 248_00,
    doneOn: '2026-10-12',
    ...{ listingId: OWN_LISTING.id, bookingId: null, checkId: null },
  }),
  'GET /listings/trailer-1/other-listings': createPage(),
  'GET /listings/trailer-1/reviews': REVIEWS,
  'GET /people/hank/reviews': { ...REVIEWS, person: HANK },
  'GET /saved-trailers': createPage({ ...LISTING_CARD, available: true, minDays: 1 }),
  'GET /city-alerts': createPage({ id: 'alert-1', city: 'Boise, ID' }),
  'GET /saved-trailers/ids': { ids: [LISTING.id] },

  'GET /bookings': createPage(ACCEPTED_TRIP),
  'GET /bookings/trip-1': ACCEPTED_TRIP,
  'GET /bookings/trip-1/receipt/details': {
    number: 'TF-000042',
    companyName: '',
    jobReference: '',
  },
  'GET /payment-methods': createPage(SAVED_VISA),
  'GET /balances': createPage(),
  'GET /bookings/trip-2': RETURNED_TRIP,
  'GET /bookings/trip-2/bill': DRAFT_BILL,
  'GET /bookings/trip-2/claim': { claim: null, offerPause: false },
  'GET /bookings/trip-3': COMPLETED_TRIP,
  'GET /bookings/trip-3/reviews': { mine: null, theirs: null, theirsWritten: false },
  'GET /inspections': { ...createPage(), setAside: [] },

  'GET /inbox': createPage({
    id: LISTING.id,
    trailer: CONVERSATION.trailer,
    conversations: [CONVERSATION],
    role: CONVERSATION.role,
    threadCount: 1,
    unreadCount: 1,
  }),
  'GET /inbox/unread': { messages: 1, threads: 1 },
  'GET /conversations': createPage(CONVERSATION),
  'POST /conversations': CONVERSATION,
  [`GET /conversations/${CONVERSATION.id}`]: CONVERSATION,
  [`GET /conversations/${CONVERSATION.id}/messages`]: createPage(FIRST_MESSAGE),
  'GET /blocks': createPage({ ...HANK, blockedAt: '2027-01-02T18:00:00Z' }),
  'GET /notifications': createPage({
    id: 'notification-1',
    kind: 'answer',
    title: 'Hank M. accepted your request',
    body: 'Pickup is on Fri, Jan 15.',
    link: '/trips/trip-1',
    createdAt: '2027-01-05T17:00:00Z',
    read: false,
  }),
  'GET /notifications/unread': { count: 1 },
  'GET /notifications/settings': Object.fromEntries(
    Object.keys(NOTIFICATION_KINDS).map((kind) => [kind, { push: true, email: true }]),
  ),

  'GET /host/summary': {
    isHost: true,
    today: CALENDAR.today,
    earnedCents: 120_00,
    onTheWayCents: 0,
    yearPaidCents: 120_00,
    months: chartMonths(CALENDAR.today).map((month) => ({ month, ...PAYOUT_TOTAL })),
    payoutMonths: { from: '2026-02', to: '2027-01' },
    statementMonths: { from: '2026-02', to: '2027-01' },
    payoutFailure: null,
    todayCounts: { pickupCount: 0, returnCount: 0, outCount: 0 },
  },
  'GET /host/requests/count': { count: 1 },
  'GET /host/attention': createPage({
    id: 'trip-4',
    kind: 'request',
    at: '2027-01-05T23:30:00Z',
    title: LISTING.title,
    renterName: 'Ana P.',
    preview: null,
  }),
  'GET /host/listings': createPage(FLEET_TRAILER),
  'GET /payouts': createPage({
    id: 'payout-1',
    isInherited: false,
    bookingId: RETURNED_TRIP.id,
    kind: 'trip',
    status: 'paid',
    amountCents: 120_00,
    paidAt: '2027-01-03T15:00:00Z',
    ...{ ownerId: VERIFIED_USER.id, listingId: LISTING.id, waitingFor: null, failureReason: null },
    ...{ releaseAt: '2027-01-03T15:00:00Z', countsOn: '2027-01-03' },
    trip: {
      ...{ id: RETURNED_TRIP.id, listingId: LISTING.id, title: LISTING.title, status: 'returned' },
      ...{ startDate: '2027-01-15', endDate: '2027-01-18', days: 3, timeZone: AUSTIN.timeZone },
      renterName: 'Ana P.',
    },
  }),
  'GET /payouts/total': { ...PAYOUT_TOTAL, serviceCents: 0 },
  'GET /payout-account': {
    account: {
      holder: 'Sam Rivera',
      accountType: 'checking',
      last4: '6789',
      heldUntil: null,
      updatedAt: '2026-02-01T12:00:00Z',
    },
  },
  'GET /me/closing': {
    ready: false,
    trips: [],
    tripCount: 0,
    bills: [],
    balances: [],
    waivableBalances: [],
    unpaidPayoutCents: 120_00,
  },
};
