import { z } from 'zod';
import { HITCH_IDS, specsSchemaFor, TRAILER_TYPE_IDS } from '../catalog/index.js';
import { choiceField, dayField, dollarsField, numberField } from '../input/index.js';
import { loadSchema } from '../loads/index.js';
import { pointSchema } from '../places/index.js';
import { towVehicleSchema } from '../towing/index.js';

export const SEARCH_RADIUS_MI = 250;

const TOP_PRICE_CENTS = { min: 1_00, max: 100_000_00 };

export const searchTypeField = choiceField(
  TRAILER_TYPE_IDS,
  'Choose a trailer type from the list.',
);

const filterFields = {
  type: searchTypeField.nullish(),
  minCapacityLb: numberField({ min: 0, max: 1_000_000, unit: 'lb' }),
  minLengthFt: numberField({ min: 0, max: 1000, decimals: 2, unit: 'ft' }),
  hitch: choiceField(HITCH_IDS, 'Choose a hitch from the list.').nullish(),
};

/** The filter sheet, where the top price is typed in dollars. */
export const filterFormSchema = z.object({
  ...filterFields,
  maxPriceCents: dollarsField(TOP_PRICE_CENTS),
  instantBook: z.boolean().optional(),
  delivers: z.boolean().optional(),
  fitsLoad: z.boolean().optional(),
  fitsVehicle: z.boolean().optional(),
  specs: z.record(z.string(), z.unknown()),
});

const jsonField = (message) =>
  z.string(message).transform((text, context) => {
    try {
      return JSON.parse(text);
    } catch {
      context.issues.push({ code: 'custom', message, input: text });
      return z.NEVER;
    }
  });

/** Adds `startDate` and `endDate` to a query string's schema: both or neither. */
export const withOptionalDates = (schema) =>
  schema
    .safeExtend({ startDate: dayField.optional(), endDate: dayField.optional() })
    .refine((query) => query.endDate || !query.startDate, {
      path: ['endDate'],
      message: 'Choose a return date too.',
    })
    .refine((query) => query.startDate || !query.endDate, {
      path: ['startDate'],
      message: 'Choose a pickup date too.',
    });

function checkCriteria(query, context) {
  const refuse = (path, message) => context.addIssue({ code: 'custom', path, message });
  if (query.specs === undefined) return query;
  if (!query.type) return refuse(['type'], 'Choose a type to filter by its own specs.');

  const { data: specs, error } = specsSchemaFor(query.type).safeParse(query.specs);
  for (const { path, message } of error?.issues ?? []) refuse(['specs', ...path], message);
  return { ...query, specs };
}

/** Adds the dates and filters to a query string's schema. `specs`, `load` and `vehicle` are JSON. */
export const withSearchCriteria = (schema) =>
  withOptionalDates(schema)
    .safeExtend({
      ...filterFields,
      maxPriceCents: numberField(TOP_PRICE_CENTS),
      instantBook: z.stringbool('Send true or false.').optional(),
      delivers: z.stringbool('Send true or false.').optional(),
      deliveryPoint: jsonField('Give the delivery point as a JSON object.')
        .pipe(pointSchema)
        .optional()
        .describe(
          'A JSON object of `lat` and `lng`, whose nearest ZIP code `delivers` means. By default, the search’s center.',
        ),
      specs: jsonField('Give the specs as a JSON object.')
        .optional()
        .describe('A JSON object of the type’s own specs. Numbers are minimums.'),
      load: jsonField('Give the load as a JSON object.')
        .pipe(loadSchema)
        .optional()
        .describe(
          'A JSON object with any of `preset`, `weightLb`, `lengthFt`, `widthIn`, `heightIn`, `needsRamp`, `material` and `cubicYards`.',
        ),
      vehicle: jsonField('Give the vehicle as a JSON object.')
        .pipe(towVehicleSchema)
        .optional()
        .describe('A JSON object like the `towVehicle` of `POST /bookings`.'),
    })
    .transform(checkCriteria);
