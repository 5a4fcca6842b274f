import { HITCH_IDS, specsOf } from '@towfolk/domain/catalog';
import { addDays } from '@towfolk/domain/dates';
import { countTripDays } from '@towfolk/domain/pricing';
import { lacksBrakeWiring, tonguePercentOf } from '@towfolk/domain/towing';
import { KEEPS_TRAILER_OUT_AT } from '../availability/trailerOut.js';
import { hasFreeSlots } from './slotConditions.js';

// Owners and blocked days are read by scalar subqueries: a join could lose the index's order.
const OWNER_IN_GOOD_STANDING = `(select id_status = 'verified' and suspended_at is null
  from users where users.id = owner_id)`;

/** Runs `write(bind)` for `{ text, values }`; `bind(value)` gives the value's placeholder. */
export function buildQuery(write) {
  const values = [];
  return { text: write((value) => `$${values.push(value)}`), values };
}

/** Mirrors findStayProblem: another trip may start on the return day, but the owner must be there. */
function freeFor(stay, bind) {
  const days = countTripDays(stay);
  return [
    `min_days <= ${bind(days)}`,
    `(select true from blocked_dates
      where listing_id = listings.id and date between ${bind(stay.startDate)} and ${bind(stay.endDate)}
        and (date < ${bind(addDays(stay.startDate, days))} or reason = 'owner')
      limit 1) is null`,
    hasFreeSlots(stay, bind),
  ];
}

const isBackInTime = ({ imminentZones, overdueCutoff }, bind) =>
  `(time_zone <> all(${bind(imminentZones)}) or (select true from bookings out_trip
    where out_trip.listing_id = listings.id and ${KEEPS_TRAILER_OUT_AT} ${bind(overdueCutoff)}
    limit 1) is null)`;

const hasSpecs = ({ type, specs }, bind) =>
  specsOf(type)
    .filter(({ id }) => specs[id])
    .map(({ id, kind }) =>
      kind === 'number'
        ? `(specs ->> ${bind(id)})::float8 >= ${bind(specs[id])}`
        : `specs @> ${bind({ [id]: specs[id] })}`,
    );

const TONGUE_PERCENT = `case hitch ${HITCH_IDS.map((hitch) => `when '${hitch}' then ${tonguePercentOf(hitch)}`).join(' ')} end`;

const MIN_TONGUE_PERCENT = Math.min(...HITCH_IDS.map(tonguePercentOf));

// Must equal the expression in the listings_search and listings_nearby indexes.
const EMPTY_WEIGHT = 'coalesce(empty_weight_lb, 0)';

/**
 * Mirrors checkTow: a trailer fits unless some check is known to be over. The `indexed` conditions
 * let a light vehicle's search skip heavy trailers without reading their rows.
 */
function buildTowConditions(vehicle, bind) {
  const { towRatingLb, tongueRatingLb, hitches } = vehicle;
  const loadLb = vehicle.loadLb ?? 0;
  const maxLoadedWeightLb = Math.min(
    towRatingLb ?? Infinity,
    Math.floor(((tongueRatingLb ?? Infinity) * 100) / MIN_TONGUE_PERCENT),
  );
  return {
    indexed: [
      loadLb && `capacity_lb >= ${bind(loadLb)}`,
      maxLoadedWeightLb < Infinity && `${EMPTY_WEIGHT} <= ${bind(maxLoadedWeightLb - loadLb)}`,
      hitches.length === 1 && `hitch = ${bind(hitches[0])}`,
    ],
    residual: [
      // GiST can't evaluate `= any(...)` in an ordered scan.
      hitches.length > 1 && `hitch = any(${bind(hitches)})`,
      tongueRatingLb &&
        `(${EMPTY_WEIGHT} + ${bind(loadLb)}) * ${TONGUE_PERCENT} <= ${bind(tongueRatingLb * 100)}`,
      lacksBrakeWiring(vehicle) && `brakes is distinct from 'electric'`,
    ],
  };
}

const allOf = (...conditions) => conditions.flat().filter(Boolean).join(' and ');

/**
 * The SQL conditions for listings that can be booked and meet the criteria: those that an index can
 * evaluate, and the `residual` ones that need the row. Only the filters that are set appear.
 * `closedZones` are the time zones in which the dates are out of range.
 */
export function buildSearchConditions(criteria, bind) {
  const { type, hitch, minCapacityLb, minLengthFt, maxPriceCents, vehicle, closedZones } = criteria;
  const towConditions = vehicle && buildTowConditions(vehicle, bind);
  return {
    indexed: allOf(
      `status = 'active'`,
      type && `type = ${bind(type)}`,
      hitch && `hitch = ${bind(hitch)}`,
      minCapacityLb && `capacity_lb >= ${bind(minCapacityLb)}`,
      minLengthFt && `length_ft >= ${bind(minLengthFt)}`,
      maxPriceCents && `day_price_cents <= ${bind(maxPriceCents)}`,
      criteria.instantBook && 'instant_book',
      towConditions?.indexed,
    ),
    residual: allOf(
      closedZones?.length && `time_zone <> all(${bind(closedZones)})`,
      criteria.specs && hasSpecs(criteria, bind),
      towConditions?.residual,
      criteria.startDate && freeFor(criteria, bind),
      criteria.imminentZones?.length && isBackInTime(criteria, bind),
      OWNER_IN_GOOD_STANDING,
    ),
  };
}

/** Both kinds of condition as one WHERE clause. */
export function buildSearchFilter(criteria, bind) {
  const { indexed, residual } = buildSearchConditions(criteria, bind);
  // The CASE hides the residual conditions from the planner, which would otherwise underestimate
  // the row count and choose a sort over the ordered index scan.
  return `${indexed} and case when ${residual} then true end is not null`;
}
