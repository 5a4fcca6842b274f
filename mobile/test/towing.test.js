import { act, screen } from '@testing-library/react-native';
import { createLoad } from '@towfolk/domain/loads';
import { changeFilters, choosePlace, useSearchStore } from '../src/stores/search';
import { startSession } from '../src/stores/session';
import {
  saveLoad,
  saveLoadWeight,
  saveTowVehicle,
  useTowVehicleStore,
} from '../src/stores/towVehicle';
import { renderApp, VERIFIED_USER } from './support/renderApp';
import { AUSTIN, SCREEN_REPLIES } from './support/screenReplies';
import { bodiesOf, expectText, press, typeInto } from './support/steps';

const TACOMA = { name: 'Tacoma', towRatingLb: 6400, hitches: [] };

const getLoad = () => useTowVehicleStore.getState().load;

beforeEach(() => {
  useTowVehicleStore.setState(useTowVehicleStore.getInitialState());
  useSearchStore.setState(useSearchStore.getInitialState());
});

describe('the guide, after a typed load of 4,900 lb', () => {
  async function chooseSmallCar() {
    renderApp({ path: 'guide/car' });
    await act(async () => saveLoadWeight(4900));
    await press('Show car haulers');
  }

  test('asks before lowering it', async () => {
    await chooseSmallCar();
    await expectText(/You entered 4,900\slb.*3,200\slb/);
    expect(getLoad().weightLb).toBe(4900);
  });

  test.each([
    ['Keep what I entered', 4900],
    ['Use the estimate', 3200],
  ])('"%s" leaves a small car of %i lb', async (answer, weightLb) => {
    await chooseSmallCar();
    await press(answer);
    expect(getLoad()).toMatchObject({ preset: 'small_car', weightLb });
  });
});

test('the guide keeps typed filters', async () => {
  renderApp({ path: 'guide/car' });
  await act(async () => changeFilters({ minCapacityLb: 4900 }));
  await press('Show car haulers');
  expect(useSearchStore.getState().filters.minCapacityLb).toBe(4900);
});

describe('the tow check’s load', () => {
  async function openTowCheck() {
    renderApp({ path: 'trailers/trailer-1', replies: SCREEN_REPLIES });
    await act(async () => {
      saveTowVehicle(TACOMA);
      saveLoadWeight(9000);
    });
    await press(/Not a match for your setup/);
  }

  test('reads tons', async () => {
    await openTowCheck();
    await typeInto('What your load weighs', '2 tons');
    expect(getLoad().weightLb).toBe(4000);
  });

  test('brings no offer of delivery if only the trailer’s capacity is over', async () => {
    renderApp({ path: 'trailers/trailer-1', replies: SCREEN_REPLIES });
    await act(async () => {
      saveTowVehicle({ ...TACOMA, towRatingLb: 20_000 });
      saveLoadWeight(9000);
    });
    await expectText(/over the trailer’s .* capacity/);
    expect(screen.queryByText(/delivered/)).toBeNull();
  });

  test('keeps its weight, and says so, if the text is unreadable', async () => {
    await openTowCheck();
    await typeInto('What your load weighs', '2');
    await typeInto('What your load weighs', '2 cars');
    await expectText(/Enter a whole number of pounds.*Still using 9,000 lb/);
    expect(getLoad().weightLb).toBe(9000);
  });
});

describe('a guest’s vehicle, at sign-in to an account that has another', () => {
  async function signIn() {
    const user = {
      ...VERIFIED_USER,
      towVehicle: { name: 'F-150', towRatingLb: 9000, hitches: [] },
    };
    const replies = { 'GET /me': user, 'PATCH /me': ({ body }) => ({ ...user, ...body }) };
    const calls = renderApp({ path: 'profile', replies });
    await expectText('Appearance');
    await act(async () => saveTowVehicle(TACOMA));
    await act(async () => startSession({ token: 'token', user }));
    return calls;
  }

  test('replaces nothing before an answer', async () => {
    expect(bodiesOf(await signIn(), 'PATCH /me')).toEqual([]);
  });

  test('replaces the account’s if chosen', async () => {
    const calls = await signIn();
    await press(/The one on this phone/);
    expect(bodiesOf(calls, 'PATCH /me')).toEqual([{ towVehicle: TACOMA }]);
  });

  test('is dropped if the account’s is chosen', async () => {
    const calls = await signIn();
    await press(/The one on your account/);
    expect(useTowVehicleStore.getState().vehicle.name).toBe('F-150');
    expect(bodiesOf(calls, 'PATCH /me')).toEqual([]);
  });
});

describe('the load plan', () => {
  function openPlan(changes) {
    const route = 'GET /listings/trailer-1';
    const listing = {
      ...SCREEN_REPLIES[route],
      lengthFt: 14,
      emptyWeightLb: 1500,
      deckWidthIn: 78,
      specs: { rampGate: true },
      ...changes,
    };
    renderApp({ path: 'trailers/trailer-1/load-plan', replies: { [route]: listing } });
  }

  test('places a load that is picked from it', async () => {
    openPlan();
    await press('Add your load');
    await press('Riding mower');
    await press('Save load');
    await expectText('Your mower fits');
    await expectText('Center it 1½ to 2½ ft ahead of the axle');
  });

  test('follows an edited width', async () => {
    saveLoad(createLoad('riding_mower'));
    openPlan();
    await press('Change the load');
    await typeInto('Width', '7 ft');
    await press('Save load');
    await expectText('Its deck width is 78 in, and you need 84 in.');
  });

  test('asks before another preset replaces an unsaved figure', async () => {
    saveLoad(createLoad('riding_mower'));
    openPlan();
    await press('Change the load');
    await typeInto('What your load weighs', '1400');
    await press('Choose another load');
    await press('ATV');
    await press('Keep what I entered');
    expect(await screen.findByLabelText('What your load weighs')).toHaveDisplayValue('1,400');
  });

  test('gives a dump trailer’s limit for each material', async () => {
    openPlan({ type: 'dump', capacityLb: 9500, specs: { cubicYards: 15 } });
    await expectText('Stop at 3.1 yards of gravel');
    await press('Mulch', 'radio');
    await expectText('Stop at 9.5 yards of mulch');
  });
});

test('a result says why the load doesn’t fit', async () => {
  const card = { ...SCREEN_REPLIES['GET /listings/trailer-1'], deckWidthIn: 48 };
  saveLoad(createLoad('riding_mower'));
  choosePlace(AUSTIN);
  renderApp({ replies: { 'GET /listings': { items: [card], nextCursor: null } } });
  await expectText('Too narrow');
  await expectText('Its deck width is 48 in, and you need 54 in.');
});

describe('"I have no hitch"', () => {
  test('in the guide leads to trailers that deliver', async () => {
    choosePlace(AUSTIN);
    const calls = renderApp({ path: 'guide/gravel', replies: SCREEN_REPLIES });
    await press('I have no hitch');
    await press('Show dump trailers');
    const { params } = calls.findLast(({ route }) => route === 'GET /listings');
    expect(params).toMatchObject({ type: 'dump', delivers: true });
  });

  test.each([
    ['I have no hitch', TACOMA, true],
    ['2″ ball', { hitches: [], hasNoHitch: true }, false],
  ])('in the form: "%s" sets the delivery filter', async (option, savedVehicle, expected) => {
    saveTowVehicle(savedVehicle);
    changeFilters({ delivers: !expected });
    renderApp({ path: 'tow-vehicle' });
    await press(new RegExp(option), 'checkbox');
    await press('Save vehicle');
    expect(useSearchStore.getState().filters.delivers).toBe(expected);
  });
});
