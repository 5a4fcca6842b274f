import { sql } from 'drizzle-orm';
import { bookings } from '../database/schema/bookings.js';

/** The open requests that want any of the days that `stay` occupies. It may be a row or a table. */
export const competesWith = ({ listingId, startDate, days }) =>
  sql`(${bookings.listingId} = ${listingId} and ${bookings.status} = 'requested'
    and ${bookings.startDate} < ${startDate}::date + ${days}::integer
    and ${bookings.startDate} + ${bookings.days} > ${startDate})`;
