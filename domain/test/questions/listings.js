import { specsOf, TRAILER_TYPES } from '../../src/catalog/index.js';

const SPEC_VALUES = {
  flag: () => true,
  choice: ({ options }) => Object.keys(options)[0],
  number: ({ id, steps }) => steps?.[1] ?? (id === 'insideHeightIn' ? 84 : 24),
  text: () => 'Tow dolly',
};

/** A public listing of `type` with every spec stated, and `fields` over its defaults. */
export function buildListing({ type = 'utility', ...fields } = {}) {
  const { noun, usualFeet = [10, 12], usualPayloadLb = [1000, 3000] } = TRAILER_TYPES[type];
  return {
    type,
    title: `${usualFeet[1]} ft ${noun}`,
    description: 'A 2021 model that pulls straight. New tires last spring.',
    rules: 'Sweep it out before you return it.\nNo hazardous waste.',
    lengthFt: usualFeet[1],
    capacityLb: usualPayloadLb[1],
    emptyWeightLb: Math.round(usualPayloadLb[1] * 0.4),
    deckWidthIn: 82,
    axles: 2,
    hitch: type === 'gooseneck' ? 'gooseneck' : 'ball_2_5_16in',
    brakes: 'electric',
    plug: 'way_7',
    gear: ['straps', 'spare_tire'],
    specs: Object.fromEntries(specsOf(type).map((spec) => [spec.id, SPEC_VALUES[spec.kind](spec)])),
    dayPriceCents: 40_00,
    taxRate: null,
    minDays: 1,
    minCoverageTier: 'none',
    handoverTime: '09:00',
    approxCity: 'Austin, TX',
    today: '2027-01-09',
    ratingAvg: 4.8,
    ratingCount: 12,
    owner: { name: 'Hank M.', verified: true, ratingAvg: 4.9, ratingCount: 31, tripCount: 40 },
    ...fields,
  };
}
