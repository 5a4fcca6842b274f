import { checkFit, createLoad, EMPTY_LOAD, findOverwrittenFigures, loadSchema } from './index.js';

const UTILITY = {
  type: 'utility',
  lengthFt: 14,
  deckWidthIn: 78,
  capacityLb: 3450,
  emptyWeightLb: 1500,
  hitch: 'ball_2in',
  plug: 'flat_5',
  brakes: 'surge',
  specs: { rampGate: true },
};
const HAULER = { type: 'car_hauler', lengthFt: 18, capacityLb: 5000, deckWidthIn: 96 };
const MOWER = createLoad('riding_mower');
const RATED_SUV = { towRatingLb: 5000, tongueRatingLb: 500, hitches: ['ball_2in'], plug: 'flat_5' };

test.each([
  ['riding_mower', {}, 'Fits'],
  ['riding_mower', { capacityLb: 999 }, 'Load too heavy'],
  ['riding_mower', { lengthFt: 6 }, 'Too short'],
  ['riding_mower', { deckWidthIn: 48 }, 'Too narrow'],
  ['riding_mower', { deckWidthIn: null }, 'May fit'],
  ['riding_mower', { specs: { rampGate: false } }, 'No ramp'],
  ['riding_mower', { specs: {} }, 'May fit'],
  ['side_by_side', { type: 'enclosed', specs: { insideHeightIn: 72 } }, 'Too low'],
  ['side_by_side', { lengthFt: 12 }, 'Hard to balance'],
  ['sedan', { ...HAULER, specs: { fenderWidthIn: 72 } }, 'Too narrow'],
  ['sedan', { ...HAULER, specs: {} }, 'May fit'],
  ['mulch', { specs: { sideHeightIn: 6 } }, 'Too small'],
  ['one_horse', {}, 'Wrong type'],
  ['two_horses', { type: 'horse', specs: { stalls: 1 } }, 'Too small'],
  ['pontoon', { type: 'boat', specs: { longestBoatFt: 24, hull: 'flat' } }, 'Wrong hull kind'],
])('%s on a trailer with %j: %s', (preset, changes, expected) => {
  expect(checkFit({ load: createLoad(preset) }, { ...UTILITY, ...changes }).label).toBe(expected);
});

test.each([
  [RATED_SUV, 'Fits'],
  [{ ...RATED_SUV, hitches: ['pintle'] }, 'Needs a 2″ ball'],
  [{ vehicleClass: 'car' }, 'Too heavy to tow'],
  [{ vehicleClass: 'heavy_duty_pickup', hitches: ['ball_2in'], plug: 'flat_5' }, 'Load fits'],
  [{ vehicleClass: 'car', hasNoHitch: true }, 'Fits'],
])('a mower behind %j: %s', (vehicle, expected) => {
  expect(checkFit({ load: MOWER, vehicle }, UTILITY).label).toBe(expected);
});

test('an estimated vehicle is told the weight to check', () => {
  const fit = checkFit({ load: MOWER, vehicle: { vehicleClass: 'mid_size_suv' } }, UTILITY);
  expect(fit.reason).toBe('Check that your vehicle tows 2,500 lb.');
});

test.each([
  [{ brakes: 'none' }, 'unbraked limit'],
  [{ brakes: 'electric' }, 'brake controller'],
  [{ hitch: 'gooseneck' }, 'gooseneck hitch'],
])('the short reason names every caution for %j', (changes, expectedTopic) => {
  const vehicle = { vehicleClass: 'mid_size_pickup' };
  const { shortReason } = checkFit({ load: MOWER, vehicle }, { ...UTILITY, ...changes });
  expect(shortReason).toBe(`Check: 2,500 lb tow rating, ${expectedTopic}`);
});

test('a fit is conditional while the vehicle is an estimate', () => {
  const fit = checkFit({ load: MOWER, vehicle: { vehicleClass: 'mid_size_suv' } }, UTILITY);
  expect(fit.status).toBe('conditional');
});

test.each([
  [{ brakes: 'none' }, 'unbraked limit'],
  [{ brakes: 'electric' }, 'brake controller'],
  [{ hitch: 'gooseneck' }, 'gooseneck hitch'],
])('the weight to check does not hide the caution for %j', (changes, expected) => {
  const vehicle = { vehicleClass: 'mid_size_pickup' };
  expect(checkFit({ load: MOWER, vehicle }, { ...UTILITY, ...changes }).reason).toMatch(expected);
});

test('there is no verdict without a load, unless the vehicle is over', () => {
  expect(checkFit({ load: null, vehicle: RATED_SUV }, UTILITY)).toBeNull();
});

test('a weight alone only may fit', () => {
  expect(checkFit({ load: { ...EMPTY_LOAD, weightLb: 1000 } }, UTILITY).label).toBe('May fit');
});

test('a search card cached by release 1 may fit', () => {
  const card = { type: 'utility', capacityLb: 1900, lengthFt: 12, hitch: 'ball_2in' };
  expect(checkFit({ load: MOWER, vehicle: RATED_SUV }, card).status).toBe('unknown');
});

test.each([
  ['a typed weight', { ...EMPTY_LOAD, weightLb: 4900 }, { weightLb: 4900 }],
  ['an edited preset', { ...MOWER, widthIn: 60 }, { widthIn: 60 }],
  ['an unedited preset', MOWER, null],
])('another preset overwrites only the typed figures of %s', (_name, load, expected) => {
  expect(findOverwrittenFigures(load, createLoad('small_car'))).toEqual(expected);
});

test('a volume that weighs more than any load is refused', () => {
  const { error } = loadSchema.safeParse({ material: 'concrete', cubicYards: '20 yards' });
  expect(error.issues[0].path).toEqual(['cubicYards']);
});
