// The editor's values: a listing's fields as people type them. Numbers are text, the price is in
// dollars, and the rules are split. They are read by the same fields that the API checks with.
import { specsOf } from '../catalog/index.js';
import { asTypedDelivery, typedDeliveryField } from '../delivery/index.js';
import { asTypedExtra, typedExtrasField } from '../extras/index.js';
import { asTypedDollars, asTypedNumber, dollarsField, fieldErrors } from '../input/index.js';
import { findRateErrors, typedFeesField } from '../pricing/index.js';
import { BLANK_IDENTIFICATION } from './identification.js';
import { joinRules, splitRules } from './rules.js';
import {
  DAY_PRICE_LIMITS,
  LISTING_FIELDS,
  listingSpecsField,
  MONTH_PRICE_LIMITS,
  pickListingFields,
  WEEK_PRICE_LIMITS,
} from './schemas.js';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

/** A draft before anything is entered. */
export const BLANK_LISTING = {
  ...mapValues(LISTING_FIELDS, () => null),
  ...BLANK_IDENTIFICATION,
  ...{ title: '', description: '', rules: '', pickedCity: '', address: '', pickupNotes: '' },
  ...{ selfService: false, accessCode: '', fees: [], extras: [] },
  ...{ gear: [], specs: {}, photoIds: [] },
  ...{ handoverHours: [], instantBook: false },
  ...{ minDays: 1, handoverTime: '09:00', minCoverageTier: 'none' },
};

const withTypedNumbers = (object) =>
  mapValues(object, (value) => (typeof value === 'number' ? asTypedNumber(value) : value));

export const formValuesOf = (listing) => ({
  ...withTypedNumbers(pickListingFields({ ...BLANK_LISTING, ...listing })),
  lat: listing.lat,
  lng: listing.lng,
  // A reply cached by version 1 has no pickedCity.
  pickedCity: listing.pickedCity ?? '',
  specs: withTypedNumbers(listing.specs),
  dayPriceCents: asTypedDollars(listing.dayPriceCents),
  weekPriceCents: asTypedDollars(listing.weekPriceCents),
  monthPriceCents: asTypedDollars(listing.monthPriceCents),
  fees: (listing.fees ?? []).map((fee) => ({ ...fee, priceCents: asTypedDollars(fee.priceCents) })),
  extras: (listing.extras ?? []).map(asTypedExtra),
  delivery: listing.delivery ? asTypedDelivery(listing.delivery) : null,
  // In the editor's key order, since values are compared as JSON.
  handoverHours: (listing.handoverHours ?? []).map(({ weekday, from, to }) => ({
    weekday,
    from,
    to,
  })),
  rules: splitRules(listing.rules),
});

const TYPED_PRICES = {
  dayPriceCents: dollarsField(DAY_PRICE_LIMITS),
  weekPriceCents: dollarsField({ ...WEEK_PRICE_LIMITS, period: 'week' }),
  monthPriceCents: dollarsField({ ...MONTH_PRICE_LIMITS, period: 'month' }),
};

// The form holds on to another type's specs, in case the owner switches back.
const specsOfChosenType = ({ type, specs }) =>
  Object.fromEntries((type ? specsOf(type) : []).map(({ id }) => [id, specs[id]]));

/** Reads field by field, so that one slip keeps no other field from being saved or previewed. */
export function readListingForm(values) {
  const input = { ...values, specs: specsOfChosenType(values), rules: joinRules(values.rules) };
  const schemas = {
    ...LISTING_FIELDS,
    specs: listingSpecsField(values.type),
    fees: typedFeesField,
    extras: typedExtrasField,
    delivery: typedDeliveryField,
    ...TYPED_PRICES,
  };
  const fields = {};
  const issues = [];
  for (const [name, schema] of Object.entries(schemas)) {
    const { data, error } = schema.safeParse(input[name]);
    if (error) issues.push(...error.issues.map((one) => ({ ...one, path: [name, ...one.path] })));
    else fields[name] = data;
  }
  const rateErrors = findRateErrors(fields);
  // The API refuses prices that disagree, so none is sent until they agree.
  if (Object.keys(rateErrors).length) {
    for (const name of Object.keys(TYPED_PRICES)) delete fields[name];
  }
  return { fields, errors: { ...fieldErrors(issues), ...rateErrors } };
}
