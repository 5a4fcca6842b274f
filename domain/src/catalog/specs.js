import { z } from 'zod';
import { formatNumber } from '../format/index.js';
import { choiceField, numberField, textField } from '../input/index.js';
import { TRAILER_TYPES } from './types.js';

const SPEC_KINDS = {
  flag: {
    field: () => z.boolean({ error: 'Choose yes or no.' }),
    format: (value) => (value ? 'Yes' : 'No'),
  },
  choice: {
    field: ({ options }) =>
      choiceField(Object.keys(options), `Choose one of: ${Object.values(options).join(', ')}.`),
    format: (value, { options }) => options[value],
  },
  number: {
    field: ({ min, max, whole, unit }) =>
      numberField({ min, max, decimals: whole ? 0 : 2, unit: unit?.replace('cu ', '') }),
    format: (value, { unit }) => [formatNumber(value), unit].filter(Boolean).join(' '),
  },
  text: { field: ({ max }) => textField({ max }), format: (value) => value },
};

/** A type's own specs, each with its `id`. */
export const specsOf = (type) =>
  Object.entries(TRAILER_TYPES[type].specs).map(([id, spec]) => ({ id, ...spec }));

const buildSpecsSchema = (type) =>
  z.strictObject(
    Object.fromEntries(
      specsOf(type).map((spec) => [spec.id, SPEC_KINDS[spec.kind].field(spec).nullish()]),
    ),
    { error: `These specs don’t belong to the ${TRAILER_TYPES[type].name} type.` },
  );

const SPECS_SCHEMAS = Object.fromEntries(
  Object.keys(TRAILER_TYPES).map((type) => [type, buildSpecsSchema(type)]),
);

/** Every spec is optional, and another type's are refused. */
export const specsSchemaFor = (type) => SPECS_SCHEMAS[type];

/** "82 in", "Tilt deck" or "Yes" */
export const formatSpec = (spec, value) => SPEC_KINDS[spec.kind].format(value, spec);

/** The specs that a listing states, as `{ id, label, text }`. */
export const describeSpecs = ({ type, specs }) =>
  specsOf(type)
    .filter(({ id }) => specs[id] != null && specs[id] !== '')
    .map((spec) => ({ id: spec.id, label: spec.label, text: formatSpec(spec, specs[spec.id]) }));

const formatRange = (range, unit) => range && `${range.map(formatNumber).join('–')} ${unit}`;

/** `{ length: '8–16 ft', payload: '1,500–5,000 lb' }`; a type with no usual size has neither. */
export const describeUsualSize = (type) => ({
  length: formatRange(TRAILER_TYPES[type].usualFeet, 'ft'),
  payload: formatRange(TRAILER_TYPES[type].usualPayloadLb, 'lb'),
});
