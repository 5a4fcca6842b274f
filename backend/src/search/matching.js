import { addDays } from '@towfolk/domain/dates';
import { countTripDays } from '@towfolk/domain/pricing';
import { KEEPS_TRAILER_OUT_AT } from '../availability/trailerOut.js';
import { CANNOT_HOST } from '../database/schema/accounts.js';
import { NEARBY_INDEX_PREDICATE, SEARCH_INDEX_PREDICATE } from '../database/schema/listings.js';
import { buildDeliveryConditions } from './deliveryConditions.js';
import { buildLoadConditions, buildTowConditions } from './fitConditions.js';
import { buildSlotConditions, selectTimeConflict } from './slotConditions.js';
import { buildSpecConditions } from './specConditions.js';

const IS_ACTIVE = `status = 'active'`;

// Owners and blocked days are read by scalar subqueries: a join could lose the index's order.
const OWNER_IN_GOOD_STANDING = `(select true from users where users.id = owner_id and ${CANNOT_HOST}) is null`;

/** Runs `write(bind)` for `{ text, values }`; `bind(value)` gives the value's placeholder. */
export function buildQuery(write) {
  const values = [];
  return { text: write((value) => `$${values.push(value)}`), values };
}

/** Mirrors planStay: another trip may share either end's date if the times allow, but an owner's block can't. */
function freeFor(stay, bind) {
  const { startDate, endDate } = stay;
  const days = countTripDays(stay);
  const start = `${bind(startDate)}::date`;
  return [
    `min_days <= ${bind(days)}`,
    ...buildSlotConditions(stay, bind),
    `(select true from blocked_dates
      where listing_id = listings.id and date between ${start} - 1 and ${bind(endDate)}
        and case when date >= ${start} and (date < ${bind(addDays(startDate, days))} or reason = 'owner') then true
          when reason = 'booking' then ${selectTimeConflict(stay, bind)} end
      limit 1) is null`,
  ];
}

const isBackInTime = ({ imminentZones, overdueCutoff }, bind) =>
  `(time_zone <> all(${bind(imminentZones)}) or (select true from bookings out_trip
    where out_trip.listing_id = listings.id and ${KEEPS_TRAILER_OUT_AT} ${bind(overdueCutoff)}
    limit 1) is null)`;

const allOf = (...conditions) => conditions.flat().filter(Boolean).join(' and ');

/**
 * The SQL conditions for listings that can be booked and meet the criteria: those that an index can
 * evaluate, and the `residual` ones that need the row. Only the filters that are set appear.
 * `closedZones` are the time zones in which the dates are out of range.
 */
export function buildSearchConditions(criteria, bind) {
  const { type, hitch, minCapacityLb, minLengthFt, maxPriceCents, vehicle, closedZones } = criteria;
  const specConditions = criteria.specs && buildSpecConditions(criteria, bind);
  const towConditions = vehicle && buildTowConditions(vehicle, bind);
  const loadConditions = criteria.load && buildLoadConditions(criteria.load, bind);
  const deliveryConditions =
    criteria.delivers && buildDeliveryConditions(criteria.destination, bind);
  return {
    indexed: allOf(
      IS_ACTIVE,
      type && `type = ${bind(type)}`,
      hitch && `hitch = ${bind(hitch)}`,
      minCapacityLb && `capacity_lb >= ${bind(minCapacityLb)}`,
      minLengthFt && `length_ft >= ${bind(minLengthFt)}`,
      maxPriceCents && `day_price_cents <= ${bind(maxPriceCents)}`,
      criteria.instantBook && 'instant_book',
      specConditions?.indexed,
      towConditions?.indexed,
      loadConditions?.indexed,
      deliveryConditions?.indexed,
    ),
    residual: allOf(
      closedZones?.length && `time_zone <> all(${bind(closedZones)})`,
      specConditions?.residual,
      towConditions?.residual,
      loadConditions?.residual,
      deliveryConditions?.residual,
      criteria.startDate && freeFor(criteria, bind),
      criteria.imminentZones?.length && isBackInTime(criteria, bind),
      OWNER_IN_GOOD_STANDING,
    ),
  };
}

// The CASE hides the residual conditions from the planner, which would otherwise underestimate the
// row count and choose a sort over the ordered index scan.
const joinConditions = ({ indexed, residual }) =>
  `${indexed} and case when ${residual} then true end is not null`;

/** Both kinds of condition as one WHERE clause. */
export const buildSearchFilter = (criteria, bind) =>
  joinConditions(buildSearchConditions(criteria, bind));

/** The same for a scan in distance order, with the predicate of the index that suits the criteria. */
export function buildNearestFilter(criteria, bind) {
  const conditions = buildSearchConditions(criteria, bind);
  const hasFilter = conditions.indexed !== IS_ACTIVE;
  return allOf(
    hasFilter ? SEARCH_INDEX_PREDICATE : NEARBY_INDEX_PREDICATE,
    joinConditions(conditions),
  );
}
