import { sql } from 'drizzle-orm';
import { paymentOperations } from '../database/schema/payments.js';

/** By the database's real time, so that servers whose clocks differ still agree. */
export const attemptedWithin = (ms) =>
  sql`${paymentOperations.attemptedAt} > now() - ${ms} * interval '1 millisecond'`;
