import fc from 'fast-check';
import { BRAKE_IDS, HITCH_IDS, PLUG_IDS } from '../catalog/index.js';
import { checkTow, describeVehicle, towVehicleSchema } from './index.js';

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
      tongue: { status: 'over', figureLb: 960, reason: expect.stringMatching(/^Up to 960 lb/) },
    });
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
    ['tongue', { tongueRatingLb: 960 }, { tongueRatingLb: 960, loadLb: 4201 }],
  ])('takes %s at its limit, and not a pound more', (id, atLimit, past) => {
    expect([check(atLimit)[id].status, check(past)[id].status]).toEqual(['within', 'over']);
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
    expect(check({}, { plug: 'flat_4', brakes: 'none' })).toMatchObject({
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
    ['surge', { plug: 'flat_4', brakeController: false }, 'within'],
    ['none', { brakeController: false }, 'within'],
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

describe('a tow vehicle', () => {
  test('is read as typed, and again as saved', () => {
    const typed = { name: ' Tacoma ', towRatingLb: '6,400 lbs', tongueRatingLb: '', loadLb: '0' };
    const vehicle = towVehicleSchema.parse(typed);
    expect(vehicle).toEqual({
      name: 'Tacoma',
      towRatingLb: 6400,
      tongueRatingLb: null,
      hitches: [],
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
  ])('%j is refused at %s', (typed, field) => {
    expect(towVehicleSchema.safeParse(typed).error.issues[0].path[0]).toBe(field);
  });

  test('is described in a line', () => {
    expect(describeVehicle(TRUCK)).toBe('Ford F-150 · tows 9,000 lb · 2″ ball, 2-5/16″ ball');
    expect(describeVehicle({ name: '', towRatingLb: 3500, hitches: [] })).toBe('Tows 3,500 lb');
  });
});
