import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { onlineManager } from '@tanstack/react-query';
import {
  act,
  fireEvent,
  fireEventAsync,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { refresh } from '../src/api/queryClient';
import { DateRangeSheet, DayBox, StayPicker, TimeBox } from '../src/components/calendar';
import { usePreferences } from '../src/stores/preferences';
import { chooseDates } from '../src/stores/search';
import { saveLoad, saveTowVehicle } from '../src/stores/towVehicle';
import { createQuoteReply } from './support/quotes';
import { refusal, renderApp, VERIFIED_USER } from './support/renderApp';
import { expectText, press, typeInto } from './support/steps';

const ID = '0b6f0c1e-3f55-4c1b-8a56-0f1f1f4f7a10';
const OWNER = { ...VERIFIED_USER, id: '5c0e7c53-6a0b-4a8e-9a55-2f0f6f0b1c02', name: 'Hank M.' };
const photo = (id) => ({
  id,
  url: `https://api.test/${id}`,
  cardUrl: `https://api.test/${id}/card`,
});
const HAULER = {
  id: ID,
  ownerId: OWNER.id,
  owner: OWNER,
  status: 'active',
  type: 'car_hauler',
  title: '18 ft car hauler',
  description: 'Pulls straight.',
  rules: 'Strap all four wheels.\nNo scrap.',
  photos: [photo('front'), photo('rear')],
  capacityLb: 5000,
  lengthFt: 18,
  hitch: 'ball_2_5_16in',
  emptyWeightLb: 2200,
  brakes: 'surge',
  plug: 'way_7',
  gear: ['straps'],
  specs: { fenderWidthIn: 82 },
  dayPriceCents: 40_00,
  minDays: 2,
  handoverTime: '09:00',
  minCoverageTier: 'premium',
  approxCity: 'Austin, TX',
  lat: 30.27,
  lng: -97.74,
  timeZone: 'America/Chicago',
  ratingCount: 0,
};
const CALENDAR = {
  today: '2027-01-05',
  minDays: 2,
  blocked: { '2027-01-18': 'booking', '2027-01-25': 'owner' },
};

const notFound = () => {
  throw refusal(404, { code: 'not_found', message: 'We couldn’t find that trailer.' });
};
// Finding by role is slow on a screen with a calendar.
const tap = async (label) => fireEventAsync.press(await screen.findByLabelText(label));
const tapText = async (text) => fireEventAsync.press(await screen.findByText(text));

const openTrailer = ({ query = '', replies, ...options } = {}) =>
  renderApp({
    path: `trailers/${ID}${query}`,
    replies: {
      [`GET /listings/${ID}`]: HAULER,
      [`GET /listings/${ID}/calendar`]: CALENDAR,
      [`GET /listings/${ID}/quote`]: createQuoteReply(HAULER),
      ...replies,
    },
    ...options,
  });

beforeEach(() => {
  saveTowVehicle(null);
  saveLoad(null);
  chooseDates(null);
});

describe('the trailer page', () => {
  test('shows the trailer, and prices tapped dates with the coverage that the owner adds', async () => {
    const calls = openTrailer({ user: VERIFIED_USER, query: '?startDate=2027-02-30' });
    await tap('Fri, Jan 15');
    await tap('Mon, Jan 18, return only');
    const facts = ['Hosted by Hank M.', 'Ask assistant'];
    for (const text of [...facts, '$75.00', '$207.00', '$207 total']) await expectText(text);
    const browsing = calls.filter(({ route }) => route.startsWith('GET /listings'));
    expect(new Set(browsing.map(({ token }) => token))).toEqual(new Set([undefined]));
  });

  test.each([
    ['Details and specs', '82 in'],
    ['Details and specs', 'Ratchet straps'],
    ['Prices', /^The host adds Premium coverage/],
    ['The host’s rules', 'No scrap.'],
    ['How requesting, refunds and coverage work', 'Refunds'],
  ])('opens "%s" to show %s', async (row, expected) => {
    openTrailer({ query: '?startDate=2027-01-15&endDate=2027-01-18' });
    await tapText(row);
    await expectText(expected);
  });

  test('has no Prices row when the day price is the only rate', async () => {
    openTrailer({ replies: { [`GET /listings/${ID}`]: { ...HAULER, minCoverageTier: 'none' } } });
    await expectText('Details and specs');
    expect(screen.queryByText('Prices')).toBeNull();
  });

  describe('offline', () => {
    afterEach(() => act(async () => onlineManager.setOnline(true)));

    test('says why newly picked dates have no total', async () => {
      openTrailer();
      await screen.findByLabelText('Fri, Jan 15');
      await act(async () => onlineManager.setOnline(false));
      await tap('Fri, Jan 15');
      await tap('Mon, Jan 18, return only');
      await expectText(/^The total needs a connection/);
      await expectText('No total while offline');
    });
  });

  test('gives the chosen dates to the assistant', async () => {
    openTrailer({ query: '?startDate=2027-01-15&endDate=2027-01-18' });
    await press('Ask assistant');
    await typeInto('Your question', 'whats my total');
    await tap('Send');
    await expectText(/Your trip of 3 days.*\$207\.00/);
  });

  test('opens its photos, shares a web link, and sends a guest to sign in', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    openTrailer();
    fireEvent.press(await screen.findByLabelText('Open photo 1 of 2'), { nativeEvent: {} });
    await tap('Zoom in');
    expect(screen.getByLabelText('Zoom out')).toBeOnTheScreen();
    await tap('Close photos');
    await tap('Share');
    expect(share.mock.lastCall[0].message).toContain(`https://api.test/share/${ID}`);
    await tapText('Request to book');
    await expectText('Continue with Google');
  });

  test('gives way to a notice once the trailer is paused, though it is cached', async () => {
    const reply = jest.fn(notFound).mockReturnValueOnce(HAULER);
    openTrailer({ replies: { [`GET /listings/${ID}`]: reply } });
    await expectText('Request to book');
    await act(() => refresh('listing'));
    await expectText('This trailer isn’t available');
  });

  test('shows a paused trailer to its owner, with nothing to book', async () => {
    const reply = ({ token }) => (token ? { ...HAULER, status: 'paused' } : notFound());
    openTrailer({ user: OWNER, replies: { [`GET /listings/${ID}`]: reply } });
    await expectText('Your listing is paused');
    await expectText('Resume');
    expect(screen.queryByText(/Request to book|Message owner/)).toBeNull();
  });

  test('omits the reviews section from its owner’s draft', async () => {
    const reply = ({ token }) => (token ? { ...HAULER, status: 'draft' } : notFound());
    openTrailer({ user: OWNER, replies: { [`GET /listings/${ID}`]: reply } });
    await screen.findAllByText(HAULER.title);
    expect(screen.queryByText(/reviews|We can’t show this/)).toBeNull();
  });

  test('checks a guest’s vehicle, and again as the load changes', async () => {
    openTrailer();
    await tapText('Can I tow it?');
    await typeInto('Tow rating', '9,000 lb');
    await typeInto('Tongue rating', '600');
    await typeInto('What your load weighs', '4200');
    await tapText('Save vehicle');
    await tapText(/^At least 640 lb .* 40 lb over your 600 lb tongue rating/);
    await typeInto('What your load weighs', '1,500');
    await tap('Close');
    await expectText('Not checked: hitch, lights plug, brakes.');
  });
});

test('a heart stays filled if the server refuses to remove it, and the row goes once it agrees', async () => {
  let items = [{ ...HAULER, available: true }];
  const remove = jest.fn(() => (items = [])).mockImplementationOnce(notFound);
  renderApp({
    path: 'saved',
    user: VERIFIED_USER,
    replies: {
      'GET /saved-trailers': () => ({ items, nextCursor: null }),
      'GET /saved-trailers/ids': () => ({ ids: items.map(({ id }) => id) }),
      [`DELETE /saved-trailers/${ID}`]: remove,
    },
  });
  await tap('Remove from saved');
  await expectText('We couldn’t find that trailer.');
  await tap('Remove from saved');
  await expectText('Nothing saved yet');
});

test('a saved trailer opens with the dates of the current search', async () => {
  chooseDates({ startDate: '2027-01-15', endDate: '2027-01-18' });
  const savedPage = { items: [{ ...HAULER, available: true }], nextCursor: null };
  openTrailer({
    path: 'saved',
    user: VERIFIED_USER,
    replies: { 'GET /saved-trailers': savedPage },
  });
  await tapText(HAULER.title);
  await expectText('$207 total');
});

test('switching accounts during profile completion returns to sign-in for the same request', async () => {
  openTrailer({ user: { ...VERIFIED_USER, phone: null, idStatus: 'none', verified: false } });
  await tapText('Request to book');
  await tap('Switch account');
  await expectText('Sign in to book this trailer');
});

test('a link opened on first launch reaches its screen, and the tour waits behind it', async () => {
  openTrailer({ firstLaunch: true });
  await expectText('Request to book');
  await tap('Back');
  await expectText(/Rent the right trailer/);
  await tapText('Skip');
  await expectText('Where do you need a trailer?');
  expect(usePreferences.getState().tourSeen).toBe(true);
});

test('a calendar turns to the month of dates that were chosen elsewhere', () => {
  render(<StayPicker {...CALENDAR} value={null} />);
  screen.rerender(<StayPicker {...CALENDAR} value={{ startDate: '2027-04-12' }} />);
  expect(screen.getByText('April 2027')).toBeOnTheScreen();
});

describe('the date sheet', () => {
  async function saveAfterTapping(days, props) {
    const onChange = jest.fn();
    render(
      <DateRangeSheet open onClose={jest.fn()} onChange={onChange} {...CALENDAR} {...props} />,
    );
    for (const day of days) await tap(new RegExp(`Jan ${day}\\b`));
    await tapText('Save dates');
    const saved = onChange.mock.lastCall?.[0];
    return saved && [saved.startDate, saved.endDate].map((day) => Number(day.slice(8)));
  }

  test.each([
    ['ends a stay on another trip’s first day', [15, 18], [15, 18]],
    ['starts anew past a taken day', [15, 20, 22], [20, 22]],
    ['starts anew at an earlier day', [15, 12, 14], [12, 14]],
    ['ends no stay on a day that the owner blocked', [22, 25], undefined],
    ['starts no stay on a taken or past day', [18, 4], undefined],
    ['holds to the minimum days', [12, 13], undefined],
  ])('%s', async (_what, taps, stay) => {
    expect(await saveAfterTapping(taps)).toEqual(stay);
  });

  test('takes today alone as a one-day trip', async () => {
    expect(await saveAfterTapping([5], { minDays: 1 })).toEqual([5, 5]);
  });
});

test.each([
  ['day', DayBox, '2027-01-09', 'Jan 9, 2027', '2027-03-14'],
  ['time', TimeBox, '09:00', '9 AM', '23:45'],
])(
  'the %s field reads the phone’s picker by the phone’s clock',
  async (_kind, Box, value, text, picked) => {
    const onChange = jest.fn();
    render(<Box label="When" value={value} onChange={onChange} />);
    await tap(`When, ${text}`);
    const picker =
      Platform.OS === 'android'
        ? DateTimePickerAndroid.open.mock.lastCall[0]
        : screen.UNSAFE_getByType('DateTimePicker').props;
    picker.onValueChange({}, new Date(2027, 2, 14, 23, 45));
    await waitFor(() => expect(onChange).toHaveBeenLastCalledWith(picked));
  },
);
