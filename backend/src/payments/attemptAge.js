import { sql } from 'drizzle-orm';
import { paymentOperations } from '../database/schema/payments.js';

/** An SQL condition, by the database's real time so that servers whose clocks differ still agree. */
export const wasAttemptedWithin = (durationMs) =>
  sql`${paymentOperations.attemptedAt} > now() - ${durationMs} * interval '1 millisecond'`;
