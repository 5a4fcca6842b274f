// Writes to notifications that other modules need. `keys` is a subquery of two columns.
import { sql } from 'drizzle-orm';
import { notifications } from '../database/schema/notifications.js';

const deleteMatching = (tx, keyColumn, keys) =>
  tx.delete(notifications).where(sql`(${notifications.userId}, ${keyColumn}) in ${keys}`);

/** `keys` selects a user id and an `onceKey`. */
export const deleteNotificationsByOnceKey = (tx, keys) =>
  deleteMatching(tx, notifications.onceKey, keys);

/** `keys` selects a user id and, as text, the id of the booking that the notifications link to. */
export const deleteNotificationsByTrip = (tx, keys) =>
  deleteMatching(tx, sql`split_part(${notifications.link}, '/', 3)`, keys);
