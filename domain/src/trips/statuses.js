export const BOOKING_STATUSES = [
  'requested',
  'accepted',
  'declined',
  'expired',
  'cancelled',
  'active',
  'returned',
  'completed',
  'disputed',
];

/** Paid for and not yet over. */
export const UNDER_WAY_STATUSES = ['accepted', 'active', 'returned', 'disputed'];
