import { liveQuery } from './client';

/** Whether any record of a kind ('people', 'listings', 'trips' or 'tickets') matches `q`. */
export const hasMatchQuery = (kind, q) => ({
  ...liveQuery(kind === 'trips' ? '/bookings' : `/${kind}`, { q, limit: 1 }),
  select: ({ items }) => items.length > 0,
});
