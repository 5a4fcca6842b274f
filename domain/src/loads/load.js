import { z } from 'zod';
import { BULK_MATERIALS, LOAD_PRESETS } from '../catalog/index.js';
import {
  formatCount,
  formatFacts,
  formatFeet,
  formatNumber,
  formatPounds,
} from '../format/index.js';
import { choiceField, numberField } from '../input/index.js';
import { MAX_LOAD_LB, towLoadField } from '../towing/index.js';

const createSizeField = (min, max, unit) =>
  numberField({ min, max, decimals: 2, unit }).default(null);
const createKeyField = (table, message) =>
  choiceField(Object.keys(table), message).nullable().default(null);

/** The typed weight, or else a bulk load's estimated one. Null if neither is known. */
export function getLoadWeightLb({ weightLb, material, cubicYards }) {
  if (weightLb != null) return weightLb;
  return material && cubicYards
    ? Math.round(cubicYards * BULK_MATERIALS[material].lbPerYard)
    : null;
}

/** What a renter hauls. `preset` is the guide's choice that it began as; unknown figures are null. */
export const loadSchema = z
  .object(
    {
      preset: createKeyField(LOAD_PRESETS, 'Choose a load from the list.'),
      weightLb: towLoadField,
      lengthFt: createSizeField(1, 60, 'ft'),
      widthIn: createSizeField(12, 180, 'in'),
      heightIn: createSizeField(12, 180, 'in'),
      needsRamp: z.boolean('Choose yes or no.').default(false),
      material: createKeyField(BULK_MATERIALS, 'Choose a material from the list.'),
      cubicYards: createSizeField(0.1, 50, 'yd'),
    },
    'Describe your load.',
  )
  .refine((load) => load.weightLb != null || getLoadWeightLb(load) <= MAX_LOAD_LB, {
    path: ['cubicYards'],
    error: `That weighs over ${formatPounds(MAX_LOAD_LB)}. Enter what goes in one trip.`,
  });

export const EMPTY_LOAD = loadSchema.parse({});

export const createLoad = (preset) => loadSchema.parse({ ...LOAD_PRESETS[preset], preset });

export const formatInches = (inches) => `${formatNumber(inches)} in`;
export const formatYards = (yards) => formatCount(yards, 'yard');

const FIGURE_FORMATS = {
  cubicYards: formatYards,
  weightLb: formatPounds,
  lengthFt: (feet) => `${formatFeet(feet)} long`,
  widthIn: (inches) => `${formatInches(inches)} wide`,
  heightIn: (inches) => `${formatInches(inches)} tall`,
};

export const LOAD_FIGURE_NAMES = Object.keys(FIGURE_FORMATS);

const listFigureNames = (figures) => LOAD_FIGURE_NAMES.filter((name) => figures[name] != null);

/** "1,000 lb · 6.5 ft long · 54 in wide" */
export const formatLoadFigures = (figures) =>
  formatFacts([
    ...listFigureNames(figures).map((name) => FIGURE_FORMATS[name](figures[name])),
    figures.needsRamp && 'needs a ramp',
  ]);

/** The typed figures of `load` that `nextLoad` would change. A preset's own figure is not typed. */
export function findOverwrittenFigures(load, nextLoad) {
  const names = listFigureNames(load).filter(
    (name) => load[name] !== LOAD_PRESETS[load.preset]?.[name] && load[name] !== nextLoad[name],
  );
  return names.length > 0 ? Object.fromEntries(names.map((name) => [name, load[name]])) : null;
}

/** "Riding mower", "2 yards of gravel" or "Your load" */
export function getLoadName({ preset, material, cubicYards }) {
  if (!material) return LOAD_PRESETS[preset]?.name ?? 'Your load';
  return cubicYards ? `${formatYards(cubicYards)} of ${material}` : BULK_MATERIALS[material].name;
}

/** "Riding mower, 1,000 lb" */
export function describeLoad(load) {
  const weightLb = getLoadWeightLb(load);
  return weightLb == null ? getLoadName(load) : `${getLoadName(load)}, ${formatPounds(weightLb)}`;
}
