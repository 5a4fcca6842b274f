import { act, fireEvent, screen } from '@testing-library/react-native';
import { createLoad } from '@towfolk/domain/loads';
import { useSearchStore } from '../src/stores/search';
import { saveTowVehicle } from '../src/stores/towVehicle';
import { bookingAs } from './support/bookings';
import {
  AUSTIN,
  mockDevicePosition,
  near,
  pageOf,
  renderExplore,
  TRAILER,
} from './support/explore';
import { refusal, VERIFIED_USER } from './support/renderApp';
import { expectText, press, typeInto } from './support/steps';

test('with location allowed, results start from the phone, and the call carries no token', async () => {
  mockDevicePosition({ lat: 30.26712, lng: -97.74311 });
  const expectQuery = renderExplore({
    user: VERIFIED_USER,
    replies: { 'GET /places/nearest': ({ params }) => ({ ...AUSTIN, ...params }) },
  });
  await expectText(TRAILER.title);
  for (const text of ['Near you', '$40/day', '$132 total', 'Austin, TX · 3 mi', '4.9 (27)']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await expectQuery(near(AUSTIN));
});

test('the search from the phone’s position doesn’t wait for the place’s name', async () => {
  mockDevicePosition({ lat: 30.26712, lng: -97.74311 });
  const replies = { 'GET /places/nearest': () => new Promise(() => {}) };
  await renderExplore({ replies })(near(AUSTIN));
});

test('a city link’s search starts beside the city’s look-up, and isn’t repeated', async () => {
  const search = jest.fn(() => pageOf(TRAILER));
  let answerLookUp;
  const expectQuery = renderExplore({
    path: '?city=Austin%2C+TX&type=dump&lat=30.26715&lng=-97.74306',
    replies: {
      'GET /listings': search,
      'GET /places': () => new Promise((resolve) => (answerLookUp = resolve)),
    },
  });
  await expectQuery(near(AUSTIN, { type: 'dump' }));
  answerLookUp({ ...pageOf(AUSTIN), isClearMatch: true });
  // The results are behind the sheet that asks for dates.
  await screen.findByText(TRAILER.title, { includeHiddenElements: true });
  expect(search).toHaveBeenCalledTimes(1);
});

test('Enter asks for a choice unless the match is clear', async () => {
  renderExplore({ replies: { 'GET /places': { ...pageOf(AUSTIN), isClearMatch: false } } });
  await press('Type a city or ZIP');
  await typeInto('City or ZIP code', 'aus');
  await act(async () => fireEvent(screen.getByLabelText('City or ZIP code'), 'submitEditing'));
  await expectText('Is this the place you mean?');
});

test('with location refused, a typed place works and an unknown one says so', async () => {
  const suggest = ({ params }) =>
    params.q === 'austin'
      ? { ...pageOf(AUSTIN), isClearMatch: true }
      : { items: [], message: 'No such place.' };
  const expectQuery = renderExplore({ replies: { 'GET /places': suggest } });
  await press('Use my location');
  await expectText(/Location is turned off/);

  await press('Type a city or ZIP');
  await typeInto('City or ZIP code', 'zzz');
  await expectText('No such place.');
  await typeInto('City or ZIP code', ' austin ');
  await act(async () => fireEvent(screen.getByLabelText('City or ZIP code'), 'submitEditing'));
  await expectQuery(near(AUSTIN));
});

test('where no trailer is in range, a top city is one tap away', async () => {
  const nome = { label: 'Nome, AK', lat: 64.5, lng: -165.4 };
  renderExplore({
    search: { place: nome },
    replies: {
      'GET /listings': ({ params }) => (params.lat === nome.lat ? pageOf() : pageOf(TRAILER)),
    },
  });
  await expectText('No trailers here yet');
  fireEvent.press(await screen.findByText('27 trailers'));
  await expectText(TRAILER.title);
});

test('an empty city’s alert can be set and cancelled', async () => {
  let alerts = [];
  renderExplore({
    user: VERIFIED_USER,
    search: { place: { ...AUSTIN, label: 'Austin, TX 78701', city: 'Austin', state: 'TX' } },
    replies: {
      'GET /listings': pageOf(),
      'GET /city-alerts': () => pageOf(...alerts),
      'POST /city-alerts': ({ body }) => (alerts = [{ id: 'alert-1', ...body }]),
      'DELETE /city-alerts/alert-1': () => (alerts = []),
    },
  });
  await press('Tell me when one is listed');
  await press('Cancel the alert for Austin, TX');
  await expectText('Tell me when one is listed');
});

test('the filter sheet reads typed numbers and a type’s own specs, and chips remove them', async () => {
  const expectQuery = renderExplore({ search: { place: AUSTIN } });
  await press('Dump', 'radio');
  await press('Filters, 1 on');
  await press('Tarp', 'checkbox');
  await typeInto('Min capacity', '7,000 lb');
  await typeInto('Top price', '40,5');
  await press('Show trailers');
  await expectText(/Enter dollars and cents/);

  await typeInto('Top price', '$119.99');
  await press('Show trailers');
  const numbers = { minCapacityLb: 7000, maxPriceCents: 119_99 };
  await expectQuery(near(AUSTIN, { ...numbers, type: 'dump', specs: '{"tarp":true}' }));
  await press('Dump', 'radio');
  await expectQuery(near(AUSTIN, numbers));
});

async function enableVehicleFilter() {
  await press(/^Filters/);
  await act(async () => fireEvent(screen.getByLabelText('Fits my vehicle'), 'valueChange', true));
  await press('Show trailers');
}

async function openVehicleForm() {
  await press(/^Filters/);
  await press(/Fits my vehicle/);
}

test('"Fits my vehicle" sends its ratings, until the vehicle is removed', async () => {
  const vehicle = { towRatingLb: 5000, hitches: ['ball_2in'], loadLb: null };
  const expectQuery = renderExplore({ search: { place: AUSTIN } });
  await act(async () => saveTowVehicle(vehicle));
  await enableVehicleFilter();
  await expectQuery(near(AUSTIN, { vehicle: JSON.stringify(vehicle) }));
  await act(async () => saveTowVehicle(null));
  expect(screen.queryByLabelText('Remove filter: Fits my vehicle')).toBeNull();
});

test('"Fits my vehicle" turns on when the vehicle that it asks for is saved', async () => {
  renderExplore({ search: { place: AUSTIN } });
  await openVehicleForm();
  await typeInto('Tow rating', '5000');
  await press('Save vehicle');
  expect(await screen.findByLabelText('Remove filter: Fits my vehicle')).toBeOnTheScreen();
});

test('"Fits my vehicle" stays off if its vehicle form is closed without saving', async () => {
  renderExplore({ search: { place: AUSTIN } });
  await openVehicleForm();
  await press('Close');
  await act(async () => saveTowVehicle({ towRatingLb: 5000, hitches: [] }));
  expect(screen.queryByLabelText('Remove filter: Fits my vehicle')).toBeNull();
});

test('the filter sheet counts the matches before the filters are applied', async () => {
  const search = ({ params }) => (params.minCapacityLb ? pageOf() : pageOf(TRAILER));
  renderExplore({ search: { place: AUSTIN }, replies: { 'GET /listings': search } });
  await press('Filters');
  await expectText('1 trailer near Austin, TX');
  await typeInto('Min capacity', '5000');
  await expectText('Nothing nearby fits. Try fewer filters.');
  expect(useSearchStore.getState().filters.minCapacityLb).toBeNull();
});

test('the filter sheet’s count is marked as a preview, and the list’s search is not', async () => {
  const search = jest.fn(({ params }) => (params.minCapacityLb ? pageOf() : pageOf(TRAILER)));
  renderExplore({ search: { place: AUSTIN }, replies: { 'GET /listings': search } });
  await press('Filters');
  await typeInto('Min capacity', '5000');
  await expectText('Nothing nearby fits. Try fewer filters.');
  expect(search.mock.calls.map(([{ params }]) => params.isPreview)).toEqual([undefined, true]);
});

test('the place sheet offers the top cities before any text is typed', async () => {
  const waco = { label: 'Waco, TX', lat: 31.5, lng: -97.1 };
  const expectQuery = renderExplore({ search: { place: waco } });
  await press('Place: Waco, TX');
  fireEvent.press(await screen.findByText('27 trailers'));
  await expectQuery(near(AUSTIN));
});

test('dates that passed since the last visit are dropped', async () => {
  const dates = { startDate: '2027-01-04', endDate: '2027-01-06' };
  await renderExplore({ search: { place: AUSTIN, dates } })(near(AUSTIN));
  expect(screen.getByText('Add dates')).toBeOnTheScreen();
});

test('a refused search shows its cause, and Retry asks again', async () => {
  const search = jest
    .fn(() => pageOf(TRAILER))
    .mockRejectedValueOnce(
      refusal(400, { code: 'dates_past', message: 'The pickup date has passed.' }),
    );
  renderExplore({ search: { place: AUSTIN }, replies: { 'GET /listings': search } });
  await expectText('The pickup date has passed.');
  await press('Retry');
  await expectText(TRAILER.title);
});

test('a chosen type is shown once', async () => {
  renderExplore({ search: { place: AUSTIN } });
  await press('Utility', 'radio');
  await expectText(TRAILER.title);
  expect(screen.getAllByText('Utility')).toHaveLength(1);
});

test('one divider separates the results that are farther away', async () => {
  const trailers = [25, 26, 90].map((distanceMi) => ({
    ...TRAILER,
    id: `trailer-${distanceMi}`,
    title: `At ${distanceMi}`,
    distanceMi,
  }));
  renderExplore({ search: { place: AUSTIN }, replies: { 'GET /listings': pageOf(...trailers) } });
  await expectText('At 90');
  const texts = screen.getAllByText(/^At \d|^Farther/).map(({ props }) => props.children);
  expect(texts).toEqual(['At 25', 'Farther away', 'At 26', 'At 90']);
});

test.each([
  [0, 'Free delivery nearby'],
  [27_50, 'Delivery about $28'],
])('a result with deliveryCents %d has the badge “%s”', async (deliveryCents, expectedLabel) => {
  const replies = { 'GET /listings': pageOf({ ...TRAILER, deliveryCents, deliveryZip: '78701' }) };
  renderExplore({ search: { place: AUSTIN }, replies });
  await expectText(expectedLabel);
});

test.each([
  [{}, /^Usually replies/],
  [{ dayPriceCents: 40_00, weekPriceCents: 200_00 }, /saves \$80$/],
])('a result with %j has one footnote', async (prices, expectedFootnote) => {
  const trailer = { ...TRAILER, totalCents: null, usualReplyMinutes: 50, ...prices };
  renderExplore({ search: { place: AUSTIN }, replies: { 'GET /listings': pageOf(trailer) } });
  expect(await screen.findByText(/^Usually replies|saves/)).toHaveTextContent(expectedFootnote);
});

test('a fit warning replaces a result’s other footnote', async () => {
  const trailer = { ...TRAILER, usualReplyMinutes: 50 };
  renderExplore({ search: { place: AUSTIN }, replies: { 'GET /listings': pageOf(trailer) } });
  await expectText(/^Usually replies/);
  await act(async () => saveTowVehicle({ hitches: ['pintle'] }));
  await expectText(/You have: pintle/);
  expect(screen.queryByText(/^Usually replies/)).toBeNull();
});

test('a rental under way gets a line above the results', async () => {
  const replies = { 'GET /bookings': pageOf(bookingAs('renter', { status: 'active' })) };
  renderExplore({ user: VERIFIED_USER, search: { place: AUSTIN }, replies });
  await expectText(/^Your trip · Due back/);
});

test('1,000 results keep few rows mounted', async () => {
  const many = Array.from({ length: 1000 }, (_, index) => ({ ...TRAILER, id: `trailer-${index}` }));
  renderExplore({ search: { place: AUSTIN }, replies: { 'GET /listings': pageOf(...many) } });
  expect((await screen.findAllByText(TRAILER.title)).length).toBeLessThan(30);
});

async function chooseSedanInGuide() {
  await press('A car or truck');
  await press(/Sedan or small SUV/, 'radio');
  await press('Show car haulers');
}

test('the guide goes from a load to a filtered search', async () => {
  const expectQuery = renderExplore({ path: 'guide', search: { place: AUSTIN } });
  await chooseSedanInGuide();
  await expectQuery(
    near(AUSTIN, { type: 'car_hauler', load: JSON.stringify(createLoad('sedan')) }),
  );
  expect(await screen.findByLabelText('Remove filter: Fits my load')).toBeOnTheScreen();
});

test('"Fits my vehicle" counts the guide’s load', async () => {
  const vehicle = { towRatingLb: 5000, hitches: [] };
  const expectQuery = renderExplore({ path: 'guide', search: { place: AUSTIN } });
  await act(async () => saveTowVehicle(vehicle));
  await chooseSedanInGuide();
  await enableVehicleFilter();
  const expectedVehicle = JSON.stringify({ ...vehicle, loadLb: 4500 });
  await expectQuery(expect.objectContaining({ vehicle: expectedVehicle }));
});

test('a new vehicle starts with the load that was chosen in the guide', async () => {
  renderExplore({ path: 'guide', search: { place: AUSTIN } });
  await chooseSedanInGuide();
  await openVehicleForm();
  expect(await screen.findByLabelText('What your load weighs')).toHaveDisplayValue('4,500');
});

test('the map previews a pin’s trailers, and searches where it was moved to', async () => {
  const pin = {
    lat: 30.24,
    lng: -97.76,
    approxCity: 'Austin, TX',
    lowestPriceCents: 35_00,
    count: 2,
  };
  const expectQuery = renderExplore({
    path: 'map',
    search: { place: AUSTIN },
    replies: {
      'GET /map/pins': pageOf(pin),
      'GET /map/listings': pageOf({ ...TRAILER, title: 'At the pin' }),
      'GET /places/nearest': ({ params }) => ({ label: 'Waco, TX', ...params }),
    },
  });
  fireEvent.press(
    await screen.findByLabelText('2 trailers in Austin, TX, from $35 a day plus fees'),
  );
  await expectText('At the pin');
  expect(screen.queryByText('Search this area')).toBeNull();

  const region = { latitude: 31.5, longitude: -97, latitudeDelta: 1, longitudeDelta: 0.5 };
  await act(async () =>
    fireEvent(screen.getByLabelText('Map of trailers'), 'regionChangeComplete', region),
  );
  await press('Search this area');
  await expectQuery({ south: 31, west: -97.25, north: 32, east: -96.75 }, 'GET /map/pins');
  await expectQuery({ lat: 31.5, lng: -97 });
  expect(screen.getByText('Waco, TX')).toBeOnTheScreen();
});
