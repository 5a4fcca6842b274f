import { encodeCursor } from '../../src/database/paging.js';

// A mutation is `{ path, value }`: one field of a valid request and the invalid value to put there.

const VALUE_BY_JSON_TYPE = {
  string: 'text',
  number: 7,
  boolean: true,
  array: [[]],
  object: { toString: 1 },
  null: null,
};
const NUL_TEXT = 'abc\0def';
const LONE_SURROGATE_TEXT = 'abc\ud83d';
const HUGE_NUMBERS = [1e308, -1e308];
const INVALID_TEXT_BY_FORMAT = {
  uuid: ['not-an-id'],
  date: ['2027-02-30', '0000-01-01', '9999-12-31', '2027-01-09T00:00:00Z'],
};
const ID = '7b0e4f0c-6c1d-4a53-9d7e-2f5b8a1c3e90';
const INVALID_CURSORS = [
  '%%%',
  ...[
    null,
    [1e308],
    [1e308, ID],
    ['0000-01-01', ID],
    ['0000-01-01T00:00:00.000Z', ID],
    [`2027-01-01T00:00:00.${'1'.repeat(200)}Z`, ID],
    [NUL_TEXT, ID],
  ].map((key) => encodeCursor(key)),
];

const listVariants = (schema) => schema.anyOf?.flatMap(listVariants) ?? [schema];
const listTypes = (schema) => listVariants(schema).flatMap(({ type }) => type ?? []);
const isNumeric = (schema) => listTypes(schema).some((type) => /number|integer/.test(type));
const toMutations = (values) => values.map((value) => ({ path: [], value }));
const nestUnder = (key, mutations) =>
  mutations.map(({ path, value }) => ({ path: [key, ...path], value }));

function listWrongTypes(schema) {
  const allowedTypes = listTypes(schema).map((type) => type.replace('integer', 'number'));
  return Object.entries(VALUE_BY_JSON_TYPE)
    .filter(([type]) => !allowedTypes.includes(type))
    .map(([, value]) => value);
}

/** Values of an allowed type that violate one of the schema's constraints. */
function listConstraintViolations(schema) {
  return listVariants(schema).flatMap((variant) => {
    const types = listTypes(variant);
    const values = [...(INVALID_TEXT_BY_FORMAT[variant.format] ?? [])];
    if (types.includes('string')) values.push(NUL_TEXT);
    if (types.includes('integer')) values.push((variant.minimum ?? 0) + 1.5);
    if (isNumeric(variant)) values.push(...HUGE_NUMBERS);
    if ('enum' in variant) values.push('constructor');
    if ('minimum' in variant) values.push(variant.minimum - 1);
    if ('maximum' in variant) values.push(variant.maximum + 1);
    if ('maxLength' in variant) values.push('x'.repeat(variant.maxLength + 1));
    return values;
  });
}

function listArrayMutations({ items, maxItems }, validItems = []) {
  const tooManyItems = maxItems ? [Array(maxItems + 1).fill(validItems[0] ?? ID)] : [];
  return [...toMutations(tooManyItems), ...nestUnder(0, listJsonMutations(items, validItems[0]))];
}

function listObjectMutations({ properties = {}, required = [], additionalProperties }, valid = {}) {
  const invalidEntries = additionalProperties ? [{ [NUL_TEXT]: true }, { key: NUL_TEXT }] : [];
  return [
    ...toMutations(invalidEntries),
    ...required.map((name) => ({ path: [name], value: undefined })),
    ...Object.entries(properties).flatMap(([name, schema]) =>
      nestUnder(name, listJsonMutations(schema, valid[name])),
    ),
  ];
}

/** Mutations of `validValue`, and of each value nested in it, that its JSON Schema rules out. */
export function listJsonMutations(schema, validValue) {
  const types = listTypes(schema);
  return [
    ...toMutations(listWrongTypes(schema)),
    ...toMutations(listConstraintViolations(schema)),
    ...(types.includes('string') ? toMutations([LONE_SURROGATE_TEXT]) : []),
    ...(types.includes('array') ? listArrayMutations(schema, validValue) : []),
    ...(types.includes('object') ? listObjectMutations(schema, validValue) : []),
  ];
}

/** Invalid values for a query parameter or a form field, where all is text and a key can repeat. */
function listInvalidParameters({ name, required, schema }, validValue = '1') {
  const values = [NUL_TEXT, [validValue, validValue], ...listConstraintViolations(schema)];
  if (isNumeric(schema)) values.push('text', 'NaN', 'Infinity', '0x10');
  if (name === 'cursor') values.push(...INVALID_CURSORS);
  if (required) values.push(undefined, '');
  return [...new Set(values)];
}

/** Mutations of a request from `createValidRequest` that its OpenAPI operation rules out. */
export function listRequestMutations({ parameters, requestBody }, request) {
  const jsonSchema = requestBody?.content['application/json']?.schema;
  const formSchema = requestBody?.content['multipart/form-data']?.schema;
  const formFields = Object.entries(formSchema?.properties ?? {}).map(([name, schema]) => ({
    in: 'form',
    name,
    schema,
    required: formSchema.required.includes(name),
  }));
  const parameterMutations = [...parameters, ...formFields].flatMap((parameter) => {
    const part = parameter.in === 'path' ? 'params' : parameter.in;
    const values =
      part === 'params'
        ? listConstraintViolations(parameter.schema)
        : listInvalidParameters(parameter, request[part]?.[parameter.name]);
    return values.map((value) => ({ path: [part, parameter.name], value }));
  });
  const bodyMutations = jsonSchema ? listJsonMutations(jsonSchema, request.body) : [];
  return [...parameterMutations, ...nestUnder('body', bodyMutations)];
}

/** Returns a copy of `target` with `value` at `path`. */
export function applyMutation(target, { path, value }) {
  if (path.length === 0) return value;
  const [key, ...remainingPath] = path;
  const copy = typeof key === 'number' ? [...(target ?? [])] : { ...target };
  copy[key] = applyMutation(copy[key], { path: remainingPath, value });
  return copy;
}
