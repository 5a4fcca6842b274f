import { sql } from 'drizzle-orm';
import { bookings } from '../database/schema/bookings.js';

/** An SQL condition on `rival`: an open request for any day or minute of `stay`, a row or a table. */
export const competesWith = ({ listingId, startDate, days, startsAt, dueAt }, rival = bookings) =>
  sql`(${rival.listingId} = ${listingId} and ${rival.status} = 'requested' and (
    (${rival.startDate} < ${startDate}::date + ${days}::integer
      and ${rival.startDate} + ${rival.days} > ${startDate})
    or (${rival.startsAt} < ${dueAt} and ${rival.dueAt} > ${startsAt})))`;
