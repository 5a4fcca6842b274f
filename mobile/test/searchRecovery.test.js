import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { isInBounds } from '@towfolk/domain/places';
import { NO_FILTERS } from '@towfolk/domain/search';
import { useSearchStore } from '../src/stores/search';
import {
  AUSTIN,
  mockDevicePosition,
  near,
  pageOf,
  renderExplore,
  TRAILER,
} from './support/explore';
import { expectText, press } from './support/steps';

const DENVER = { label: 'Denver, CO', lat: 39.739, lng: -104.985, timeZone: 'America/Denver' };
const FILTERS = { ...NO_FILTERS, type: 'dump', minCapacityLb: 5000 };
const DATES = { startDate: '2027-01-15', endDate: '2027-01-18' };

const getMapLatitude = () => screen.getByLabelText('Map of trailers').props.region.latitude;
const replyUnless =
  (criterion) =>
  ({ params }) =>
    params[criterion] ? pageOf() : pageOf(TRAILER);

const renderMap = (search, replies) =>
  renderExplore({ path: 'map', search, replies: { 'GET /map/pins': pageOf(), ...replies } });

describe('the map', () => {
  test('moves to a place whose results are cached', async () => {
    renderMap({ place: AUSTIN, recentPlaces: [AUSTIN, DENVER] }, { 'GET /top-cities': pageOf() });
    await press('Place: Austin, TX');
    await press('Denver, CO');
    await press('Place: Denver, CO');
    await press('Austin, TX');
    await waitFor(() => expect(getMapLatitude()).toBeCloseTo(AUSTIN.lat));
  });

  test('leaves the next launch following the phone after "Search this area"', async () => {
    const replies = { 'GET /places/nearest': ({ params }) => ({ label: 'Waco, TX', ...params }) };
    renderMap({ place: { ...AUSTIN, fromDevice: true } }, replies);
    const region = { latitude: 31.5, longitude: -97, latitudeDelta: 1, longitudeDelta: 0.5 };
    const map = await screen.findByLabelText('Map of trailers');
    await act(async () => fireEvent(map, 'regionChangeComplete', region));
    await press('Search this area');
    await expectText('Waco, TX');
    screen.unmount();

    mockDevicePosition(DENVER);
    await renderExplore({ search: useSearchStore.getState(), replies })(near(DENVER));
  });

  test('leads to a match that is out of view', async () => {
    const pin = {
      lat: AUSTIN.lat,
      lng: -96.4,
      approxCity: 'Brenham, TX',
      lowestPriceCents: 90_00,
      count: 1,
    };
    renderMap(
      { place: AUSTIN },
      {
        'GET /listings': ({ params }) => pageOf({ ...TRAILER, distanceMi: params.type ? 80 : 3 }),
        'GET /map/pins': ({ params }) => (isInBounds(pin, params) ? pageOf(pin) : pageOf()),
      },
    );
    await screen.findByLabelText('Map of trailers');
    await act(async () => useSearchStore.setState({ filters: FILTERS }));
    await expectText('The nearest match is 80 mi away');
    await press('Show it');
    expect(await screen.findByLabelText(/^1 trailer in Brenham/)).toBeOnTheScreen();
  });

  test('does not blame the filters where nobody has listed', async () => {
    renderMap({ place: DENVER, filters: FILTERS }, { 'GET /listings': pageOf() });
    await expectText('No trailers here yet');
  });
});

describe('an empty result list', () => {
  test('does not blame the filters where nobody has listed', async () => {
    renderExplore({
      search: { place: DENVER, filters: FILTERS },
      replies: { 'GET /listings': pageOf() },
    });
    await expectText('No trailers here yet');
  });

  test('offers to remove only the filter that excludes everything', async () => {
    const expectQuery = renderExplore({
      search: { place: AUSTIN, filters: FILTERS },
      replies: { 'GET /listings': replyUnless('minCapacityLb') },
    });
    await fireEventAsync.press(await screen.findByText(/^Remove “5,000/));
    await expectQuery(near(AUSTIN, { type: 'dump' }));
  });

  test('offers other dates when the matches are taken', async () => {
    renderExplore({
      search: { place: AUSTIN, filters: FILTERS, dates: DATES },
      replies: { 'GET /listings': replyUnless('startDate') },
    });
    await press('Change dates');
    await expectText('Choose your dates');
  });
});
