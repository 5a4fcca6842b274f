import { addHours } from '../dates/index.js';
import { OVERDUE_HOURS } from './custody.js';
import { freeCancelUntil } from './deadlines.js';

const listReturnDeadlines = ({ dueAt }) => [dueAt, addHours(dueAt, OVERDUE_HOURS)];

const DEADLINES = {
  requested: ({ respondBy }) => [respondBy],
  accepted: (booking) => [
    freeCancelUntil(booking.startsAt),
    booking.startsAt,
    ...listReturnDeadlines(booking),
  ],
  active: listReturnDeadlines,
  returned: ({ claimBy }) => [claimBy],
  completed: ({ reviewBy }) => [reviewBy],
};

const listOptionDeadlines = ({ access, autoConfirmAt, canBill, claimBy, bill, openChange }) => [
  openChange?.respondBy,
  access?.opensAt,
  autoConfirmAt,
  canBill && claimBy,
  bill?.status === 'sent' && bill.respondBy,
];

/** When time alone next changes the actions or terms of a Booking read at `readAt`, if ever. */
export const findStaleAt = (booking, readAt) =>
  [...(DEADLINES[booking.status]?.(booking) ?? []), ...listOptionDeadlines(booking)]
    .filter(Boolean)
    .map((deadline) => new Date(deadline))
    .sort((first, second) => first - second)
    .find((deadline) => deadline > readAt);
