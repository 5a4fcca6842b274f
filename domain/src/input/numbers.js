import { z } from 'zod';
import { formatNumber, formatPrice } from '../format/index.js';
import { normalizeNumericText } from './text.js';

// A comma only groups thousands: "40,5" could mean 40.5 or 405, so it is never guessed at.
const DIGITS = String.raw`((?:[1-9]\d{0,2}(?:,\d{3})+|\d+)(?:\.\d{0,2})?|\.\d{1,2})`;
const FEET = String.raw`(?:ft\.?|feet|foot|')`;
const INCHES = String.raw`(?:in\.?|inch|inches|"|'')`;
const FEET_AND_INCHES = new RegExp(`^${DIGITS}[ -]?${FEET}(?:,?[ -]?${DIGITS} ?${INCHES}?)?$`, 'i');

const buildUnitPattern = (words) => new RegExp(`^${DIGITS}(?:[ -]?(?:${words}))?$`, 'i');
const buildDollarsPattern = (nouns, adverb) =>
  new RegExp(
    String.raw`^(?:(?:us)?\$|usd)? ?${DIGITS} ?(?:\$|usd|dollars?|bucks)? ?(?:(?:/|a|per) ?(?:${nouns})|${adverb})?$`,
    'i',
  );
const DOLLARS_BY_PERIOD = {
  day: buildDollarsPattern('day', 'daily'),
  week: buildDollarsPattern('week|wk', 'weekly'),
  month: buildDollarsPattern('month|mo', 'monthly'),
  trip: buildDollarsPattern('trip|rental', 'flat'),
  mile: buildDollarsPattern('mile|mi', 'each mile'),
};

const UNITS = {
  '': { pattern: new RegExp(`^${DIGITS}$`), example: '2' },
  lb: {
    pattern: buildUnitPattern(String.raw`lbs?\.?|pounds?|#`),
    name: 'pounds',
    example: '3,500',
  },
  ft: { pattern: buildUnitPattern(FEET), name: 'feet', example: '16', inches: 12 },
  in: { pattern: buildUnitPattern(INCHES), name: 'inches', example: '82', inches: 1 },
  yd: {
    pattern: buildUnitPattern(String.raw`(?:cu\.? ?|cubic )?(?:yds?[.³]?|yards?)`),
    name: 'yards',
    example: '7',
  },
  mi: { pattern: buildUnitPattern(String.raw`mi\.?|miles?`), name: 'miles', example: '25' },
  days: { pattern: buildUnitPattern('days?'), name: 'days', example: '2' },
};

const TONS = new RegExp(`^${DIGITS}[ -]?tons?$`, 'i');
const POUNDS_PER_TON = 2000;

const FRACTIONS = { '¼': '.25', '1/4': '.25', '½': '.5', '1/2': '.5', '¾': '.75', '3/4': '.75' };
const TRAILING_FRACTION = /(?<=\d)(?: ?([¼½¾])|[ -](1\/4|1\/2|3\/4))(?!\d)/;
const THOUSANDS_SHORTHAND = /^(\d{1,3}(?:\.\d{1,2})?) ?k\b/i;
const DECIMAL_LITERAL = /^-?\d+(?:\.\d+)?(?:e[+-]?\d+)?$/;

/** Rewrites "16 1/2" as "16.5" and "14k" as "14000". */
const expandShorthand = (text) =>
  text
    .replace(TRAILING_FRACTION, (_match, symbol, ratio) => FRACTIONS[symbol ?? ratio])
    .replace(THOUSANDS_SHORTHAND, (_match, thousands) => Math.round(thousands * 1000));

const valueOf = (digits) => Number(digits?.replace(/,/g, ''));
const roundTo = (value, decimals) => Number(value.toFixed(decimals));

const convertTons = (text) =>
  text.replace(TONS, (_match, tons) => Math.round(valueOf(tons) * POUNDS_PER_TON));

function readMeasure(text, { pattern, inches }, decimals) {
  const [, feet, extraInches = '0'] = (inches && text.match(FEET_AND_INCHES)) || [];
  if (!feet) return valueOf(text.match(pattern)?.[1]);
  return roundTo((valueOf(feet) * 12 + valueOf(extraInches)) / inches, decimals);
}

/** Reads typed text with `read`, then checks it. A blank is null, or refused as `required` says. */
function typedField(accepted, { read, checked, required }) {
  const field = accepted
    .transform((typed) => {
      if (typeof typed === 'number') return typed;
      const text = normalizeNumericText(typed);
      return text ? read(text) : null;
    })
    .pipe(required ? checked : checked.nullable());
  return required ? field : field.nullish();
}

const blankOr = (required, unreadable) => ({
  error: ({ input }) => (input == null && required) || unreadable,
});

/**
 * A number, or one as people type it: "7,000 lb", " 40 ", "16.5", "16' 6"".
 * `unit` is lb, ft, in, yd, mi or days; `required` is the message for leaving it blank.
 * With `acceptsTons`, "2 tons" is 4,000 lb.
 */
export function numberField({ min, max, decimals = 0, unit = '', required, acceptsTons }) {
  const { name, example } = UNITS[unit];
  const kind = `${decimals ? 'a' : 'a whole'} number${name ? ` of ${name}` : ''}`;
  const unreadable = `Enter ${kind}, like ${example}${decimals ? ` or ${example}.5` : ''}.`;
  const range = `Enter ${formatNumber(min)} to ${`${formatNumber(max)} ${unit}`.trim()}.`;
  const messages = blankOr(required, unreadable);
  const accepted = z.union([z.number().meta({ minimum: min, maximum: max }), z.string()], messages);
  return typedField(accepted, {
    required,
    read(typed) {
      const text = expandShorthand(typed);
      return readMeasure(acceptsTons ? convertTons(text) : text, UNITS[unit], decimals);
    },
    checked: z
      .number(messages)
      .min(min, range)
      .max(max, range)
      .refine((value) => value === roundTo(value, decimals), unreadable),
  });
}

/** `numberSchema`, also accepting a decimal literal as text. `z.coerce` would take "", "0x10" and [1]. */
export const allowNumericText = (numberSchema) =>
  z.preprocess(
    (value) => (typeof value === 'string' && DECIMAL_LITERAL.test(value) ? Number(value) : value),
    numberSchema,
  );

function centsWithin({ min, max, required }, unreadable) {
  const range = `Enter ${formatPrice(min)} to ${formatPrice(max)}.`;
  return z.number(blankOr(required, unreadable)).min(min, range).max(max, range).int(unreadable);
}

/** Money as the API takes it: whole cents and never text, which could be mistaken for dollars. */
export function centsField(limits) {
  const cents = centsWithin(limits, 'Give the amount as a whole number of cents.');
  return limits.required ? cents : cents.nullish();
}

/** An amount that the client displayed, which the server compares with its own. */
export const createDisplayedCentsField = (amountName) =>
  z.int32({ error: `Give the ${amountName} that was shown, in whole cents.` }).min(0);

/** The form's side of `centsField`, with the same limits: "$1,250" or "19.99" becomes cents. */
export function dollarsField({ period = 'day', ...limits }) {
  const unreadable = 'Enter dollars and cents, like 40 or 19.99.';
  return typedField(z.string(blankOr(limits.required, unreadable)), {
    required: limits.required,
    read: (text) => Math.round(valueOf(text.match(DOLLARS_BY_PERIOD[period])?.[1]) * 100),
    checked: centsWithin(limits, unreadable),
  });
}

/** What a form shows for a saved number, so that its field reads the same number back. */
export const asTypedNumber = (value) => (value == null ? '' : formatNumber(value));

export const asTypedDollars = (cents) => (cents == null ? '' : formatPrice(cents).slice(1));
