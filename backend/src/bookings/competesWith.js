import { sql } from 'drizzle-orm';
import { bookings } from '../database/schema/bookings.js';

/** An SQL condition on `rival`: an open request for any day of `stay`, which is a row or a table. */
export const competesWith = ({ listingId, startDate, days }, rival = bookings) =>
  sql`(${rival.listingId} = ${listingId} and ${rival.status} = 'requested'
    and ${rival.startDate} < ${startDate}::date + ${days}::integer
    and ${rival.startDate} + ${rival.days} > ${startDate})`;
