// A listing's specs as a point that GiST can index. A feature is a number, a flag or one option of
// a choice. Features of different types share a dimension, which keeps the point small.
import { specsOf, TRAILER_TYPE_IDS } from '@towfolk/domain/catalog';

export const readNumberSpec = (specId) => `(specs ->> '${specId}')::float8`;
const readMatch = (specId, value) => `(specs ->> '${specId}' = '${value}')::int`;

/** The features of one spec: the SQL `expression` of each, and its minimum for a filter's value. */
function listSpecFeatures({ id, kind, options }) {
  const defineMatch = (value) => ({
    expression: readMatch(id, value),
    getMinimum: (specs) => Number(specs[id] === value),
  });
  if (kind === 'flag') return [defineMatch(true)];
  if (kind === 'choice') return Object.keys(options).map(defineMatch);
  if (kind === 'number')
    return [{ expression: readNumberSpec(id), getMinimum: (specs) => specs[id] ?? 0 }];
  return [];
}

const listFeatures = (type) => specsOf(type).flatMap(listSpecFeatures);

/** Maps each feature's expression to the lowest dimension that no type with that feature uses yet. */
function assignDimensions() {
  const expressionsByType = TRAILER_TYPE_IDS.map((type) =>
    listFeatures(type).map(({ expression }) => expression),
  );
  const dimensions = new Map();
  for (const expression of new Set(expressionsByType.flat())) {
    const usedDimensions = expressionsByType
      .filter((expressions) => expressions.includes(expression))
      .flatMap((expressions) => expressions.map((other) => dimensions.get(other)));
    let dimension = 0;
    while (usedDimensions.includes(dimension)) dimension += 1;
    dimensions.set(expression, dimension);
  }
  return dimensions;
}

const DIMENSIONS = assignDimensions();
const DIMENSION_COUNT = Math.max(...DIMENSIONS.values()) + 1;

const COORDINATES = Array.from({ length: DIMENSION_COUNT }, (_, dimension) => {
  const expressions = [...DIMENSIONS.keys()].filter((key) => DIMENSIONS.get(key) === dimension);
  return `greatest(0::float8, ${expressions.join(', ')})`;
});

export const SPEC_POINT = `cube(array[${COORDINATES.join(', ')}])`;

/** The predicate of the listings_specs index. */
export const HAS_SPECS = `specs <> '{}'`;

/** A cube literal that contains SPEC_POINT of every listing of `type` that meets the `specs` filter. */
export function buildSpecBox(type, specs) {
  const minimums = Array(DIMENSION_COUNT).fill(0);
  for (const { expression, getMinimum } of listFeatures(type)) {
    minimums[DIMENSIONS.get(expression)] = getMinimum(specs);
  }
  return `(${minimums}),(${minimums.map(() => Infinity)})`;
}
