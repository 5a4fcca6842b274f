import fc from 'fast-check';
import { BULK_MATERIALS, HITCH_IDS, LOAD_PRESETS, TRAILER_TYPE_IDS } from '../catalog/index.js';
import { drawFillLine, drawPlanSide, drawPlanTop } from '../drawings/index.js';
import { createLoad, EMPTY_LOAD, findBalanceBand, findFillLimit, planLoad } from './index.js';

const UTILITY = {
  type: 'utility',
  lengthFt: 14,
  deckWidthIn: 78,
  capacityLb: 3450,
  emptyWeightLb: 1500,
  hitch: 'ball_2in',
  specs: { rampGate: true },
};
const DUMP = {
  ...UTILITY,
  type: 'dump',
  capacityLb: 9500,
  emptyWeightLb: 4500,
  specs: { cubicYards: 15 },
};
const MOWER = createLoad('riding_mower');

const anyInteger = (min, max) => fc.integer({ min, max });

describe('the balance plan', () => {
  test('centers 1,000 lb on a 14 ft, 1,500 lb trailer 1½ to 2½ ft ahead of the axle', () => {
    expect(planLoad({ load: MOWER }, UTILITY)).toMatchObject({
      verdict: { title: 'Your mower fits', text: '1,000 of 3,450 lb, with 24 in to spare across.' },
      balance: { placement: { title: 'Center it 1½ to 2½ ft ahead of the axle' } },
    });
  });

  test('says that a load can’t be balanced if the tongue rating leaves no half foot', () => {
    const plan = planLoad({ load: MOWER, vehicle: { tongueRatingLb: 260 } }, UTILITY);
    expect(plan.verdict.text).toMatch('can’t be balanced');
  });

  test.each([
    ['no empty weight', MOWER, { emptyWeightLb: null }],
    ['a gooseneck hitch', MOWER, { hitch: 'gooseneck' }],
    ['an overweight load', { ...MOWER, weightLb: 3451 }, {}],
    ['a boat', createLoad('fishing_boat'), { type: 'boat', specs: {} }],
    ['a horse', createLoad('one_horse'), { type: 'horse', specs: {} }],
  ])('gives way to advice for %s', (_name, load, changes) => {
    const { balance, advice } = planLoad({ load }, { ...UTILITY, ...changes });
    expect(balance).toBeNull();
    expect(advice.tips).toHaveLength(3);
  });

  test('says by how much a load is overweight', () => {
    const { notes } = planLoad({ load: { ...MOWER, weightLb: 4000 } }, UTILITY);
    expect(notes).toEqual([expect.stringMatching('550 lb over')]);
  });

  test.each([{ towRatingLb: 5000 }, null])('warns of an unbraked trailer behind %j', (vehicle) => {
    const plan = planLoad({ load: MOWER, vehicle }, { ...UTILITY, brakes: 'none' });
    expect(plan.notes).toEqual([expect.stringMatching('unbraked')]);
  });

  test.each([
    ['the tongue rating', MOWER, { tongueRatingLb: 260 }, 'tongue rating'],
    ['the deck', { ...MOWER, lengthFt: 14 }, null, 'longer trailer'],
  ])('names the cause if %s leaves no band', (_cause, load, vehicle, expected) => {
    expect(planLoad({ load, vehicle }, UTILITY).notes).toEqual([expect.stringMatching(expected)]);
  });

  test('is drawn for a vehicle that lacks only the right ball', () => {
    const plan = planLoad({ load: MOWER, vehicle: { hitches: ['pintle'] } }, UTILITY);
    expect(plan).toMatchObject({ verdict: { status: 'over' }, balance: { band: { minFt: 1.5 } } });
  });

  test('says to hitch up before loading', () => {
    expect(planLoad({ load: MOWER }, UTILITY).balance.placement.text).toMatch(/^Hitch up/);
  });

  test('rates the straps for the load’s whole weight', () => {
    expect(planLoad({ load: MOWER }, UTILITY).balance.straps.text).toMatch('1,000 lb or more');
  });

  test('holds exactly the half feet that are safe by the moments about the coupler', () => {
    const anyCase = fc.record({
      deckFt: anyInteger(6, 30),
      loadFt: anyInteger(1, 20),
      emptyLb: anyInteger(300, 5000),
      loadLb: anyInteger(50, 12_000),
      ratingLb: fc.option(anyInteger(100, 2000)),
    });
    fc.assert(
      fc.property(anyCase, ({ deckFt, loadFt, emptyLb, loadLb, ratingLb }) => {
        // Whole tenths of a foot from the coupler, so that every comparison is exact.
        const [front, axle, rear] = [40, 40 + 6 * deckFt, 40 + 10 * deckFt];
        const totalLb = emptyLb + loadLb;
        const isSafe = (offsetFt) => {
          const center = axle - offsetFt * 10;
          const tongueMoment = 100 * totalLb * axle - 90 * emptyLb * axle - 100 * loadLb * center;
          return (
            tongueMoment >= 10 * totalLb * axle &&
            tongueMoment <= Math.min(15 * totalLb, 100 * (ratingLb ?? Infinity)) * axle &&
            center - loadFt * 5 >= front &&
            center + loadFt * 5 <= rear
          );
        };
        const safeOffsets = Array.from({ length: 80 }, (_, index) => index / 2 - 20).filter(isSafe);
        const band = findBalanceBand(
          { load: { weightLb: loadLb, lengthFt: loadFt }, vehicle: { tongueRatingLb: ratingLb } },
          { lengthFt: deckFt, emptyWeightLb: emptyLb, hitch: 'ball_2in' },
        );
        expect([band?.minFt, band?.maxFt]).toEqual([safeOffsets[0], safeOffsets.at(-1)]);
      }),
      { numRuns: 2000 },
    );
  });
});

describe('the fill line', () => {
  test('of gravel in a 15-yard dump with 9,500 lb of payload is at 3.1 yards', () => {
    expect(planLoad({ material: 'gravel' }, DUMP).fill).toMatchObject({
      title: 'Stop at 3.1 yards of gravel',
      text: expect.stringMatching('about a fifth of the box'),
    });
  });

  test('counts a vehicle class at the bottom of its range', () => {
    const limit = findFillLimit(
      { material: 'mulch', vehicle: { vehicleClass: 'heavy_duty_pickup' } },
      DUMP,
    );
    expect(limit).toMatchObject({ yards: 5.5, limitedBy: 'vehicleClass' });
  });

  test('is not drawn against a tow rating if the empty weight is unknown', () => {
    const { fill } = planLoad({ vehicle: { towRatingLb: 5000 } }, { ...DUMP, emptyWeightLb: null });
    expect(fill).toMatchObject({ title: 'Ask the host what it weighs empty', boxShare: null });
  });

  test('names the loaded weight if no tow rating is known', () => {
    expect(planLoad({}, DUMP).fill.text).toMatch('Check that your vehicle tows 13,800 lb.');
  });

  test('of a delivered trailer ignores the renter’s vehicle', () => {
    const load = createLoad('gravel_2_yards');
    const plan = planLoad({ load, vehicle: { vehicleClass: 'car' }, isDelivered: true }, DUMP);
    expect(plan).toMatchObject({
      verdict: { status: 'fits' },
      fill: { yards: 3.1 },
      notes: [expect.stringMatching('leaves your vehicle out')],
    });
  });

  test('is the last tenth of a yard within the box, the payload and the tow rating', () => {
    const anyCase = fc.record({
      material: fc.constantFrom(...Object.keys(BULK_MATERIALS)),
      cubicYards: anyInteger(1, 20),
      capacityLb: anyInteger(500, 15_000),
      towRatingLb: anyInteger(1000, 20_000),
    });
    fc.assert(
      fc.property(anyCase, ({ material, cubicYards, capacityLb, towRatingLb }) => {
        const isAllowed = (tenths) => {
          const weightLb = (tenths * BULK_MATERIALS[material].lbPerYard) / 10;
          return (
            tenths <= cubicYards * 10 &&
            weightLb <= Math.min(capacityLb, towRatingLb - DUMP.emptyWeightLb)
          );
        };
        const trailer = { ...DUMP, capacityLb, specs: { cubicYards } };
        const tenths = Math.round(
          findFillLimit({ material, vehicle: { towRatingLb } }, trailer).yards * 10,
        );
        expect([tenths === 0 || isAllowed(tenths), isAllowed(tenths + 1)]).toEqual([true, false]);
      }),
      { numRuns: 1000 },
    );
  });
});

test('no plan’s words or drawings show a missing figure', () => {
  const anyLoad = fc.oneof(
    fc.constantFrom(...Object.keys(LOAD_PRESETS)).map(createLoad),
    fc
      .record({ weightLb: fc.option(fc.nat(3000)), widthIn: fc.option(anyInteger(12, 90)) })
      .map((figures) => ({ ...EMPTY_LOAD, ...figures })),
  );
  const anyTrailer = fc.record({
    type: fc.constantFrom(...TRAILER_TYPE_IDS),
    hitch: fc.constantFrom(...HITCH_IDS),
    lengthFt: anyInteger(4, 53),
    capacityLb: anyInteger(500, 20_000),
    emptyWeightLb: fc.option(anyInteger(300, 6000)),
    deckWidthIn: fc.option(anyInteger(48, 102)),
    axles: fc.option(anyInteger(1, 4)),
    specs: fc.record({ sideHeightIn: fc.option(anyInteger(1, 60)) }),
  });
  const anyVehicle = fc.constantFrom(
    null,
    { vehicleClass: 'full_size_pickup' },
    { towRatingLb: 9000 },
  );
  fc.assert(
    fc.property(fc.option(anyLoad), anyVehicle, anyTrailer, (load, vehicle, trailer) => {
      const { verdict, balance, fill } = planLoad({ load, vehicle }, trailer);
      const captions = [verdict, fill, balance?.placement, balance?.straps].filter(Boolean);
      const output = [
        ...captions.map(({ title, text }) => `${title} ${text}`),
        balance && drawPlanSide(trailer, balance).xml + drawPlanTop(trailer, balance).xml,
        fill?.boxShare && drawFillLine(trailer, fill).xml,
      ];
      expect(output.join(' ')).not.toMatch(/null|undefined|NaN|Infinity|(width|height)="-/);
    }),
    { numRuns: 1000 },
  );
});
