import { sql } from 'drizzle-orm';
import { bookings } from '../database/schema/bookings.js';
import { tripChanges } from '../database/schema/tripChanges.js';

const overlapsStay = ({ startDate, days, startsAt, dueAt }, other) =>
  sql`((${other.startDate} < ${startDate}::date + ${days}::integer
      and ${other.startDate} + ${other.days} > ${startDate})
    or (${other.startsAt} < ${dueAt} and ${other.dueAt} > ${startsAt}))`;

/** An SQL condition on `other`: an open request for any day or minute of `stay`, a row or a table. */
export const competesWith = (stay, other = bookings) =>
  sql`(${other.listingId} = ${stay.listingId} and ${other.status} = 'requested'
    and ${overlapsStay(stay, other)})`;

const hasCompetingChange = (stay) =>
  sql`(${bookings.listingId} = ${stay.listingId} and ${bookings.status} in ('accepted', 'active')
    and exists (select from ${tripChanges}
      where ${tripChanges.id} = ${bookings.openChangeId} and ${overlapsStay(stay, tripChanges)}))`;

/** An SQL condition on `bookings`: its request or its open change asks for some of `stay`. */
export const isOverlapping = (stay) => sql`(${competesWith(stay)} or ${hasCompetingChange(stay)})`;
