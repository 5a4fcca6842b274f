import fc from 'fast-check';
import { BRAKE_IDS, HITCH_IDS, PLUG_IDS } from '../catalog/index.js';
import { checkTow, describeVehicle, towVehicleSchema, VEHICLE_CLASSES } from './index.js';

const TRUCK = {
  name: 'Ford F-150',
  towRatingLb: 9000,
  tongueRatingLb: 1000,
  hitches: ['ball_2in', 'ball_2_5_16in'],
  plug: 'way_7',
  brakeController: true,
  loadLb: 4200,
};
const HAULER = {
  capacityLb: 5000,
  emptyWeightLb: 2200,
  hitch: 'ball_2_5_16in',
  plug: 'way_7',
  brakes: 'electric',
};

function check(vehicle, trailer) {
  const { verdict, checks } = checkTow({ ...TRUCK, ...vehicle }, { ...HAULER, ...trailer });
  return { verdict, ...Object.fromEntries(checks.map((one) => [one.id, one])) };
}

describe('the tow check', () => {
  test('passes a truck that can do the job, with its figures', () => {
    expect(check()).toMatchObject({
      verdict: 'within',
      weight: { reason: 'Trailer and load weigh 6,400 lb, within your 9,000 lb tow rating.' },
    });
  });

  test('finds the tongue over though the weight is within', () => {
    expect(check({ tongueRatingLb: 600 })).toMatchObject({
      verdict: 'over',
      weight: { status: 'within' },
      tongue: { status: 'over', figureLb: 640, reason: expect.stringMatching(/^At least 640 lb/) },
    });
  });

  test('says that the tongue weight depends on loading if only 15% is over', () => {
    expect(check({ tongueRatingLb: 700 })).toMatchObject({
      verdict: 'depends',
      tongue: { status: 'depends', reason: expect.stringMatching(/^640 to 960 lb/) },
    });
  });

  test.each(['gooseneck', 'fifth_wheel'])('names the truck’s payload for a %s', (hitch) => {
    expect(check({ tongueRatingLb: 3000 }, { hitch }).tongue.reason).toMatch('truck’s payload');
  });

  test.each(['flat_5', 'way_7'])('warns of backing surge brakes with a %s on a 4-flat', (plug) => {
    expect(check({ plug: 'flat_4' }, { brakes: 'surge', plug }).brakes).toMatchObject({
      status: 'warning',
      reason: expect.stringMatching(/back up.*manual lockout/),
    });
  });

  test.each([
    [400, 'within'],
    [401, 'warning'],
  ])('an unbraked 600 lb trailer with a %i lb load is %s', (loadLb, status) => {
    expect(check({ loadLb }, { brakes: 'none', emptyWeightLb: 600 }).brakes.status).toBe(status);
  });

  test('a vehicle without a hitch matches no trailer', () => {
    expect(check({ hitches: [], hasNoHitch: true }).hitch.status).toBe('over');
  });

  test.each([
    ['ball_2in', 960],
    ['pintle', 960],
    ['gooseneck', 1600],
    ['fifth_wheel', 1600],
  ])('puts 6,400 lb on a %s at up to %i lb', (hitch, figureLb) => {
    expect(check({}, { hitch }).tongue.figureLb).toBe(figureLb);
  });

  test.each([
    ['payload', { loadLb: 5000 }, { loadLb: 5001 }],
    ['weight', { towRatingLb: 6400 }, { towRatingLb: 6399 }],
  ])('takes %s at its limit, and not a pound more', (id, atLimit, past) => {
    expect([check(atLimit)[id].status, check(past)[id].status]).toEqual(['within', 'over']);
  });

  test.each([
    [960, 'within'],
    [959, 'depends'],
    [640, 'depends'],
    [639, 'over'],
  ])('6,400 lb on a tongue rating of %i lb is %s', (tongueRatingLb, status) => {
    expect(check({ tongueRatingLb }).tongue.status).toBe(status);
  });

  test('calls a weight over when its known part already is', () => {
    expect(check({ towRatingLb: 3500 }, { emptyWeightLb: null }).weight).toMatchObject({
      status: 'over',
      reason: 'Trailer and load weigh at least 4,200 lb, 700 lb over your 3,500 lb tow rating.',
    });
  });

  test('takes a load of nothing as a known figure', () => {
    expect(check({ loadLb: 0 })).toMatchObject({ verdict: 'within', weight: { figureLb: 2200 } });
  });

  test('wants the exact hitch, but only an adapter for another plug', () => {
    expect(check({ hitches: ['ball_2in'] }).hitch.status).toBe('over');
    expect(check({}, { plug: 'flat_5', brakes: 'surge' })).toMatchObject({
      verdict: 'within',
      plug: { needsAdapter: true },
    });
  });

  test.each([
    ['electric', { brakeController: false }, 'over'],
    ['electric', { plug: 'flat_4' }, 'over'],
    ['electric', { plug: 'flat_4', brakeController: null }, 'over'],
    ['electric', { brakeController: null }, 'unknown'],
    ['electric', { plug: null }, 'unknown'],
    ['surge', { plug: 'flat_5', brakeController: false }, 'within'],
    ['surge', { plug: null }, 'unknown'],
  ])('%s brakes with %j are %s', (brakes, vehicle, status) => {
    expect(check(vehicle, { brakes }).brakes.status).toBe(status);
  });

  test('is never within once any figure is missing', () => {
    const { name: _name, ...figures } = TRUCK;
    const verdicts = [
      ...Object.keys(figures).map((figure) => check({ [figure]: null }).verdict),
      ...Object.keys(HAULER).map((figure) => check({}, { [figure]: null }).verdict),
    ];
    expect(new Set(verdicts)).toEqual(new Set(['unknown']));
  });

  test('says nothing with figures missing that all the figures would contradict', () => {
    const pounds = fc.integer({ min: 1, max: 12_000 });
    const plug = fc.constantFrom(...PLUG_IDS);
    const withGaps = (shape) =>
      fc
        .tuple(fc.record(shape), fc.subarray(Object.keys(shape)))
        .map(([whole, gaps]) => [
          whole,
          { ...whole, ...Object.fromEntries(gaps.map((gap) => [gap, null])) },
        ]);
    const vehicles = withGaps({
      towRatingLb: pounds,
      tongueRatingLb: pounds,
      loadLb: pounds,
      hitches: fc.subarray(HITCH_IDS, { minLength: 1 }),
      plug,
      brakeController: fc.boolean(),
    });
    const trailers = withGaps({
      capacityLb: pounds,
      emptyWeightLb: pounds,
      hitch: fc.constantFrom(...HITCH_IDS),
      plug,
      brakes: fc.constantFrom(...BRAKE_IDS),
    });
    fc.assert(
      fc.property(vehicles, trailers, (vehicle, trailer) => {
        const truth = checkTow(vehicle[0], trailer[0]).checks;
        checkTow(vehicle[1], trailer[1]).checks.forEach(({ status, reason }, index) => {
          expect(['unknown', truth[index].status]).toContain(status);
          expect(reason).not.toMatch(/null|undefined|NaN/);
        });
      }),
    );
  });
});

describe('a vehicle class', () => {
  const PICKUP = { vehicleClass: 'full_size_pickup', towRatingLb: null, tongueRatingLb: null };

  test.each([
    [2800, 'likely'],
    [2801, 'unknown'],
    [11_800, 'unknown'],
    [11_801, 'over'],
  ])('rated 5,000 to 14,000 lb finds 2,200 lb plus %i lb %s', (loadLb, status) => {
    expect(check({ ...PICKUP, loadLb }).weight.status).toBe(status);
  });

  test('is ignored once a tow rating is typed', () => {
    const { weight, tongue } = check({ ...PICKUP, vehicleClass: 'car', towRatingLb: 9000 });
    expect([weight.status, tongue.status]).toEqual(['within', 'unknown']);
  });

  test.each([
    ['mid_size_suv', 'over'],
    ['full_size_pickup', 'unknown'],
  ])('%s with unnamed hitches finds a gooseneck %s', (vehicleClass, status) => {
    expect(check({ vehicleClass, hitches: [] }, { hitch: 'gooseneck' }).hitch.status).toBe(status);
  });

  test('never makes a rating within', () => {
    const anyClass = fc.constantFrom(...Object.keys(VEHICLE_CLASSES));
    const anyHitch = fc.constantFrom(...HITCH_IDS);
    fc.assert(
      fc.property(anyClass, anyHitch, fc.nat(9000), (vehicleClass, hitch, loadLb) => {
        const result = check({ ...PICKUP, vehicleClass, loadLb }, { hitch, emptyWeightLb: 300 });
        expect([result.verdict, result.weight.status, result.tongue.status]).not.toContain(
          'within',
        );
      }),
    );
  });
});

describe('a tow vehicle', () => {
  test.each([
    ['2 tons', 4000],
    ['1 ton', 2000],
    ['1 1/2 tons', 3000],
  ])('reads a load of "%s" as %i lb', (loadLb, expected) => {
    expect(towVehicleSchema.parse({ towRatingLb: 9000, loadLb }).loadLb).toBe(expected);
  });

  test.each([
    [{ vehicleClass: 'mid_size_suv' }, 'Mid-size SUV'],
    [{ hasNoHitch: true }, 'No hitch'],
  ])('%j alone is accepted and described as "%s"', (typed, expected) => {
    expect(describeVehicle(towVehicleSchema.parse(typed))).toBe(expected);
  });

  test('is read as typed, and again as saved', () => {
    const typed = { name: ' Tacoma ', towRatingLb: '6,400 lbs', tongueRatingLb: '', loadLb: '0' };
    const vehicle = towVehicleSchema.parse(typed);
    expect(vehicle).toEqual({
      name: 'Tacoma',
      towRatingLb: 6400,
      tongueRatingLb: null,
      vehicleClass: null,
      hitches: [],
      hasNoHitch: false,
      plug: null,
      brakeController: null,
      loadLb: 0,
    });
    expect(towVehicleSchema.parse(vehicle)).toEqual(vehicle);
  });

  test.each([
    [{ name: 'My truck' }, 'towRatingLb'],
    [{ towRatingLb: '900', tongueRatingLb: '9,000' }, 'tongueRatingLb'],
    [{ towRatingLb: '9,00' }, 'towRatingLb'],
    [{ hitches: ['rope'] }, 'hitches'],
    [{ hitches: ['pintle'], hasNoHitch: true }, 'hitches'],
  ])('%j is refused at %s', (typed, field) => {
    expect(towVehicleSchema.safeParse(typed).error.issues[0].path[0]).toBe(field);
  });

  test('is described in a line', () => {
    expect(describeVehicle(TRUCK)).toBe('Ford F-150 · tows 9,000 lb · 2″ ball, 2-5/16″ ball');
    expect(describeVehicle({ name: '', towRatingLb: 3500, hitches: [] })).toBe('Tows 3,500 lb');
  });
});
