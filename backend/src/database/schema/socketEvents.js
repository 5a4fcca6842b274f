import { bigint, pgTable, text } from 'drizzle-orm/pg-core';

// The outbox of EventRelay. Its migration makes it UNLOGGED, which Drizzle can't declare: after a
// database crash every client refetches, so these rows needn't survive one.
export const socketEvents = pgTable('socket_events', {
  serial: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  chunks: text().array().notNull(),
});
