import { formatSpec, HITCHES, specsOf, TRAILER_TYPES } from '../catalog/index.js';
import { formatPrice } from '../format/index.js';
import { formatAtLeast } from './tally.js';

export const NO_FILTERS = {
  type: null,
  specs: {},
  minCapacityLb: null,
  minLengthFt: null,
  hitch: null,
  maxPriceCents: null,
  instantBook: false,
  delivers: false,
  fitsLoad: false,
  fitsVehicle: false,
};

/** One type's specs mean nothing to another. */
export const withType = (filters, type) => ({ ...filters, type, specs: {} });

const SPEC_FILTER_LABELS = {
  flag: ({ label }) => label,
  choice: formatSpec,
  number: ({ label, unit }, least) => `${label} ${formatAtLeast(least, unit)}`,
};

const FILTER_LABELS = {
  minCapacityLb: (pounds) => formatAtLeast(pounds, 'lb'),
  minLengthFt: (feet) => formatAtLeast(feet, 'ft'),
  hitch: (hitch) => `${HITCHES[hitch]} hitch`,
  maxPriceCents: (cents) => `Up to ${formatPrice(cents)}/day`,
  instantBook: () => 'Instant book',
  delivers: () => 'Delivers here',
  fitsLoad: () => 'Fits my load',
  fitsVehicle: () => 'Fits my vehicle',
};

function listTypeFilters(filters) {
  const { type, specs } = filters;
  const bySpec = specsOf(type)
    .filter(({ id }) => specs[id])
    .map((spec) => ({
      label: SPEC_FILTER_LABELS[spec.kind](spec, specs[spec.id]),
      without: { ...filters, specs: { ...specs, [spec.id]: null } },
    }));
  return [
    { label: TRAILER_TYPES[type].name, without: withType(filters, null), isType: true },
    ...bySpec,
  ];
}

/** Each filter that is set: its `label`, the filters `without` it, and whether it `isType`. */
export const listActiveFilters = (filters) => [
  ...(filters.type ? listTypeFilters(filters) : []),
  ...Object.entries(FILTER_LABELS)
    .filter(([name]) => filters[name])
    .map(([name, describe]) => ({
      label: describe(filters[name]),
      without: { ...filters, [name]: NO_FILTERS[name] },
    })),
];

const onlySet = (object) => Object.fromEntries(Object.entries(object).filter(([, value]) => value));

/** The query string's side of `withSearchCriteria`. */
export function toSearchCriteria({
  place,
  dates,
  filters: { fitsLoad, fitsVehicle, specs, ...filters },
  load,
  vehicle,
}) {
  return onlySet({
    ...dates,
    ...filters,
    specs: Object.values(specs).some(Boolean) && JSON.stringify(onlySet(specs)),
    deliveryPoint: filters.delivers && place && JSON.stringify({ lat: place.lat, lng: place.lng }),
    load: fitsLoad && JSON.stringify(load),
    vehicle: fitsVehicle && JSON.stringify({ ...vehicle, name: undefined }),
  });
}
