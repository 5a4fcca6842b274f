import { DRAWN_TRAILER_TYPES } from '../drawings/index.js';
import {
  describeSpecs,
  LOADS,
  specsOf,
  specsSchemaFor,
  TRAILER_TYPE_IDS,
  TRAILER_TYPES,
} from './index.js';

test('each of the twelve types has its drawing', () => {
  expect(TRAILER_TYPE_IDS).toHaveLength(12);
  expect(new Set(DRAWN_TRAILER_TYPES)).toEqual(new Set(TRAILER_TYPE_IDS));
});

test('a type takes its own specs as people type them, and no other type’s', () => {
  const schema = specsSchemaFor('dump');
  expect(schema.parse({ cubicYards: '6.5 cu yd', sideHeightIn: '2 ft', tarp: true })).toEqual({
    cubicYards: 6.5,
    sideHeightIn: 24,
    tarp: true,
  });
  expect(schema.safeParse({ stalls: 2 }).error.issues[0].message).toMatch('the Dump type');
  expect(specsSchemaFor('horse').safeParse({ stalls: 2.5 }).success).toBe(false);
});

test('only the specs that a listing states are described, in plain words', () => {
  const specs = { longestBoatFt: 21, hull: 'v_hull', support: null, saltWater: false };
  expect(
    describeSpecs({ type: 'boat', specs }).map(({ label, text }) => `${label}: ${text}`),
  ).toEqual(['Longest boat: 21 ft', 'Hull kind: V-hull', 'Salt water allowed: No']);
});

test.each(Object.values(LOADS).flatMap(({ sizes }) => sizes))(
  'the guide’s advice for "$name" is a usual trailer, with specs that the filter sheet shows',
  ({ weightLb = 0, lengthFt = 0, types, specs }) => {
    for (const { usualFeet, usualPayloadLb } of types.map((type) => TRAILER_TYPES[type])) {
      expect(weightLb).toBeLessThanOrEqual(usualPayloadLb[1]);
      expect(lengthFt).toBeLessThanOrEqual(usualFeet[1]);
    }
    for (const [id, asked] of Object.entries(specs)) {
      const { steps, options } = specsOf(types[0]).find((spec) => spec.key && spec.id === id);
      expect(steps ?? Object.keys(options)).toContain(asked);
    }
  },
);
