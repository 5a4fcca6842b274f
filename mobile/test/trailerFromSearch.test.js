import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AUSTIN, near, pageOf, renderExplore, TRAILER } from './support/explore';
import { refusal, VERIFIED_USER } from './support/renderApp';
import { SCREEN_REPLIES } from './support/screenReplies';
import { expectText } from './support/steps';

const CARD = { ...TRAILER, id: 'trailer-1' };
const LISTING_ROUTE = 'GET /listings/trailer-1';
const DATES = { startDate: '2027-01-15', endDate: '2027-01-18' };
const PATH_WITH_DATES = 'trailers/trailer-1?startDate=2027-01-15&endDate=2027-01-18';

const pressLabel = async (label) => fireEventAsync.press(await screen.findByLabelText(label));
const pressText = async (text) => fireEventAsync.press(await screen.findByText(text));
const neverReply = () => new Promise(() => {});
const refuseWith = (status, code, message) => () => {
  throw refusal(status, { code, message });
};

const renderSearch = ({ replies, ...options } = {}) =>
  renderExplore({
    search: { place: AUSTIN },
    replies: { ...SCREEN_REPLIES, 'GET /listings': pageOf(CARD), ...replies },
    ...options,
  });

describe('the trailer page', () => {
  test('draws from the search card before the listing loads', async () => {
    renderSearch({ replies: { [LISTING_ROUTE]: neverReply } });
    await pressText(CARD.title);
    expect(await screen.findByRole('heading', { name: CARD.title })).toBeOnTheScreen();
  });

  test.each(['calendar', 'quote', 'reviews', 'other-listings'])(
    'requests its %s without waiting for the listing',
    async (resource) => {
      const reply = jest.fn(neverReply);
      const replies = { [LISTING_ROUTE]: neverReply, [`${LISTING_ROUTE}/${resource}`]: reply };
      renderSearch({ path: PATH_WITH_DATES, replies });
      await waitFor(() => expect(reply).toHaveBeenCalledTimes(1));
    },
  );

  test('mounts the map only when the pickup area is opened', async () => {
    renderSearch({ path: PATH_WITH_DATES });
    await expectText('Pickup area');
    expect(screen.queryByLabelText(/^Map of/)).not.toBeOnTheScreen();
    await pressText('Pickup area');
    expect(await screen.findByLabelText(/^Map of/)).toBeOnTheScreen();
  });

  test('gives the distance from the searched place', async () => {
    const listing = { ...SCREEN_REPLIES[LISTING_ROUTE], lat: AUSTIN.lat + 1, lng: AUSTIN.lng };
    renderSearch({ path: PATH_WITH_DATES, replies: { [LISTING_ROUTE]: listing } });
    await expectText(/69 mi from Austin, TX/);
  });

  test('links to the host’s other trailers', async () => {
    const otherCard = { ...CARD, id: 'trailer-2', title: 'Spare dump' };
    const replies = {
      [`${LISTING_ROUTE}/other-listings`]: pageOf(otherCard),
      'GET /listings/trailer-2': neverReply,
    };
    renderSearch({ path: PATH_WITH_DATES, replies });
    await pressText(otherCard.title);
    expect(await screen.findByRole('heading', { name: otherCard.title })).toBeOnTheScreen();
  });

  test('folds the calendar once dates are chosen', async () => {
    renderSearch({ path: 'trailers/trailer-1' });
    for (const label of [/Jan 12\b/, /Jan 14\b/]) await pressLabel(label);
    await expectText('Price for your dates');
    expect(screen.queryByLabelText('Next month')).not.toBeOnTheScreen();
  });

  test('hands its dates back to the search', async () => {
    const expectQuery = renderSearch();
    await pressText(CARD.title);
    for (const label of [/Jan 12\b/, /Jan 14\b/, 'Back']) await pressLabel(label);
    await expectQuery(near(AUSTIN, { startDate: '2027-01-12', endDate: '2027-01-14' }));
  });

  test('says that dates are taken, with no total, although its calendar failed', async () => {
    const replies = {
      [`${LISTING_ROUTE}/calendar`]: refuseWith(500, 'internal', 'Something went wrong.'),
      [`${LISTING_ROUTE}/quote`]: refuseWith(409, 'dates_unavailable', 'Jan 16 is taken.'),
    };
    renderSearch({ path: PATH_WITH_DATES, replies });
    await expectText('Jan 16 is taken.');
    expect(screen.queryByText(/\d total/)).toBeNull();
  });

  test('drops a paused trailer from the results', async () => {
    const search = jest.fn(() => pageOf()).mockReturnValueOnce(pageOf(CARD));
    const replies = {
      'GET /listings': search,
      [LISTING_ROUTE]: refuseWith(404, 'not_found', 'Gone.'),
    };
    renderSearch({ replies });
    await pressText(CARD.title);
    await pressText('Find another trailer');
    await expectText('No trailers here yet');
  });
});

test.each([
  ['its total', { isFreeOnDates: true, totalCents: 132_00 }, '$132 total'],
  ['that it is taken', { isFreeOnDates: false, minDays: 1 }, /^Not available Jan 15/],
  ['its minimum', { isFreeOnDates: false, minDays: 5 }, 'Rents for at least 5 days'],
])('a saved trailer shows %s for the search’s dates', async (_description, fields, expected) => {
  const savedCard = { ...CARD, totalCents: undefined, available: true };
  const listSaved = ({ params }) => pageOf({ ...savedCard, ...(params.startDate && fields) });
  renderSearch({
    path: 'saved',
    user: VERIFIED_USER,
    search: { dates: DATES },
    replies: { 'GET /saved-trailers': listSaved },
  });
  await expectText(expected);
});
