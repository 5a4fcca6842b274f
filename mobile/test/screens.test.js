import { act, screen } from '@testing-library/react-native';
import { NOTIFICATION_KINDS } from '@towfolk/domain/notifications';
import { navigationRef } from '../src/navigation/navigationRef';
import { ROUTES } from '../src/navigation/routes';
import { useOutbox } from '../src/stores/outbox';
import { choosePlace } from '../src/stores/search';
import { CONVERSATION } from './support/conversations';
import { fakeSocket } from './support/fakeSocket';
import { findWebOnlyUsage } from './support/nativeTree';
import { renderApp, VERIFIED_USER } from './support/renderApp';
import { AUSTIN, SCREEN_REPLIES } from './support/screenReplies';

const TITLE = '12 ft with ramp gate';

const UNSENT_MESSAGE = {
  id: 'unsent-1',
  authorId: VERIFIED_USER.id,
  kind: 'message',
  lane: 'thread-2',
  title: 'Message to Ana P.',
  detail: 'On my way',
  link: '/conversations/thread-2',
  queuedAt: '2027-01-05T17:30:00Z',
  payload: { conversationId: 'thread-2', text: 'On my way' },
  photos: [],
  stepsDone: 0,
  attempts: 0,
};

/** By route name: a link to it, and text that it shows once loaded. A null `user` is a guest. */
const ROUTE_CASES = {
  Explore: { path: '', expectedText: TITLE },
  ExploreMap: { path: 'map', expectedText: '$35' },
  TypeGuide: { path: 'guide', expectedText: 'What are you hauling?' },
  LoadGuide: { path: 'guide/car', expectedText: 'Good to know' },
  Trailer: { path: 'trailers/trailer-1', expectedText: 'Light and tidy.' },
  Reviews: { path: 'trailers/trailer-1/reviews', expectedText: 'Towed straight.' },
  PersonReviews: { path: 'people/hank/reviews', expectedText: 'Towed straight.' },
  LoadPlan: { path: 'trailers/trailer-1/load-plan', expectedText: 'How to load it' },
  TripLoadPlan: { path: 'trips/trip-1/load-plan', expectedText: 'How to load it' },
  DriveOff: { path: 'trips/trip-1/drive-off', expectedText: 'Lights working' },
  Load: { path: 'load', expectedText: 'Something else' },
  TowVehicle: { path: 'tow-vehicle', expectedText: 'Tongue rating' },
  SavedTrailers: { path: 'saved', expectedText: TITLE },
  Checkout: {
    path: 'trailers/trailer-1/book?startDate=2027-01-15&endDate=2027-01-18',
    expectedText: '$132.00',
  },

  Trips: { path: 'trips', expectedText: TITLE },
  Trip: { path: 'trips/trip-1', expectedText: '1100 Congress Ave' },
  TripDetails: { path: 'trips/trip-1/details', expectedText: '2″ ball' },
  TripTimeline: { path: 'trips/trip-1/timeline', expectedText: 'Next: Pickup' },
  TripEarnings: { path: 'trips/trip-1/earnings', expectedText: 'You earn' },
  Receipt: { path: 'trips/trip-1/receipt', expectedText: 'Receipt TF-000042' },
  SavedCards: { path: 'settings/cards', expectedText: 'Expires 03/31' },
  Trouble: { path: 'trips/trip-1/trouble', expectedText: 'Spare tire' },
  UrgentTicket: { path: 'trips/trip-1/urgent', expectedText: 'Add a photo or receipt' },
  Inspection: { path: 'trips/trip-1/inspection/pickup', expectedText: 'Walk around the trailer' },
  Bill: { path: 'trips/trip-2/bill', expectedText: '2 late days' },
  Claim: { path: 'trips/trip-2/claim', expectedText: 'Cost of the damage' },
  Review: { path: 'trips/trip-3/review', expectedText: 'How was the trailer?' },

  Inbox: { path: 'inbox', expectedText: 'It has a spare' },
  InboxGroup: { path: 'inbox/trailer-1', expectedText: 'It has a spare' },
  Conversation: { path: `conversations/${CONVERSATION.id}`, expectedText: 'It has a spare' },
  MessageOwner: {
    path: 'trailers/trailer-1/message',
    redirectsTo: 'Conversation',
    expectedText: 'It has a spare',
  },
  Notifications: { path: 'notifications', expectedText: 'Hank M. accepted your request' },
  NotificationSettings: {
    path: 'settings/notifications',
    expectedText: NOTIFICATION_KINDS.message.label,
  },
  BlockedPeople: { path: 'settings/blocked', expectedText: 'Hank M.' },
  Outbox: { path: 'outbox', expectedText: 'On my way' },

  Host: { path: 'host', expectedText: TITLE },
  Attention: { path: 'host/attention', expectedText: 'Request from Ana P.' },
  Earnings: { path: 'host/earnings', expectedText: '$120.00' },
  PayoutAccount: { path: 'payout-account', expectedText: /6789/ },
  ListingEditor: { path: 'host/listings/own-trailer', expectedText: TITLE },
  ListingCalendar: { path: 'host/listings/own-trailer/calendar', expectedText: 'January 2027' },
  CalendarSync: { path: 'host/listings/own-trailer/calendar-sync', expectedText: 'Copy link' },
  ImportCalendar: {
    path: 'host/listings/own-trailer/calendar-sync/import',
    expectedText: 'Calendar link',
  },
  AdAndSign: { path: 'host/listings/own-trailer/ad-and-sign', expectedText: 'Copy ad' },
  CityAlerts: { path: 'city-alerts?city=Nampa%2C+ID', expectedText: 'Alert on for Boise, ID' },
  Upkeep: { path: 'host/listings/own-trailer/upkeep', expectedText: 'Two new radials' },
  ServiceItem: { path: 'host/listings/own-trailer/upkeep/item-1', expectedText: 'Delete entry' },

  Profile: { path: 'profile', expectedText: 'Sam Rivera' },
  SignIn: { path: 'sign-in', user: null, expectedText: 'Continue with Google' },
  Verification: { path: 'verification', expectedText: 'You’re verified' },
  PersonalDetails: { path: 'settings/details', expectedText: VERIFIED_USER.email },
  Appearance: { path: 'settings/appearance', expectedText: 'Dark' },
  DeleteAccount: { path: 'settings/delete-account', expectedText: /\$120\.00/ },

  Help: { path: 'help', expectedText: 'Towing safely' },
  HelpArticle: { path: 'help/coverage', expectedText: /\$35,000/ },
  Assistant: { path: 'assistant?listingId=trailer-1', expectedText: TITLE },
  ContactSupport: { path: 'support', expectedText: 'How can we help?' },
  Terms: { path: 'terms', expectedText: 'Terms of use' },
  Privacy: { path: 'privacy', expectedText: 'What we collect' },
};

/** Screens that have no route of their own. */
const OTHER_CASES = {
  'the tour': { user: null, expectedText: 'Skip' },
  'profile completion': {
    path: 'saved',
    user: { ...VERIFIED_USER, phone: null },
    expectedText: 'Mobile phone',
  },
  'the ID check': {
    path: 'payout-account',
    user: { ...VERIFIED_USER, idStatus: 'none', verified: false },
    expectedText: 'Start verification',
  },
  'a suspension': {
    path: 'payout-account',
    user: { ...VERIFIED_USER, suspended: true, suspensionReason: 'Asked for cash.' },
    expectedText: 'Asked for cash.',
  },
};

const EDITOR_STEP_TEXTS = {
  type: 'Gooseneck',
  details: 'Capacity',
  photos: 'Cover',
  words: 'Description',
  pickup: 'Street address',
  price: 'Price per day',
  rules: 'Your own rules',
  calendar: 'January 2027',
  preview: 'Light and tidy.',
};

beforeEach(() => {
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
  choosePlace(AUSTIN);
  // The server never acknowledges it, so the message stays in the outbox without failing.
  fakeSocket.connected = true;
  fakeSocket.emitWithAck.mockReturnValue(new Promise(() => {}));
  useOutbox.setState({ items: [UNSENT_MESSAGE] });
});

async function expectCleanRender({ path, user = VERIFIED_USER, isTab, expectedText }) {
  // On a first launch the tour lies under a linked screen, and it renders faster than the tabs.
  renderApp({ path, user, firstLaunch: !isTab, replies: SCREEN_REPLIES });
  const [match] = await screen.findAllByText(expectedText);
  expect(match).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(findWebOnlyUsage(screen.toJSON())).toEqual([]);
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
}

test('every route has a test case', () => {
  expect(Object.keys(ROUTE_CASES).sort()).toEqual(Object.keys(ROUTES).sort());
});

test.each(Object.entries(ROUTE_CASES))('renders the route %s', async (routeName, testCase) => {
  await expectCleanRender({ ...testCase, isTab: Boolean(ROUTES[routeName].tab) });
  expect(navigationRef.getCurrentRoute().name).toBe(testCase.redirectsTo ?? routeName);
});

test.each(Object.entries(OTHER_CASES))('renders %s', async (_name, testCase) => {
  await expectCleanRender(testCase);
});

test.each(Object.entries(EDITOR_STEP_TEXTS))(
  'renders the editor step %s',
  async (step, expectedText) => {
    await expectCleanRender({ path: `host/listings/own-trailer?step=${step}`, expectedText });
  },
);
