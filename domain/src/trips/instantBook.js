import { addHours } from '../dates/index.js';

export const INSTANT_NOTICE_HOURS = 2;
export const INSTANT_CANCELLATION_LIMIT = 2;
export const INSTANT_CANCELLATION_DAYS = 30;

/** What makes a request on an `instantBook` listing an ordinary one. The renter reads `message`. */
const INSTANT_OBSTACLES = [
  {
    code: 'delivery',
    applies: ({ isDelivered }) => isDelivered,
    message: 'The host confirms every delivery, so this is a request.',
  },
  {
    code: 'recent_cancellations',
    applies: ({ cancellationCount }) => cancellationCount >= INSTANT_CANCELLATION_LIMIT,
    message: `You cancelled ${INSTANT_CANCELLATION_LIMIT} instant bookings in the last ${INSTANT_CANCELLATION_DAYS} days, so the host confirms this one.`,
  },
  {
    code: 'trailer_out',
    applies: ({ isTrailerOut }) => isTrailerOut,
    message: 'This trailer isn’t back from its last trip, so the host confirms this one.',
  },
  {
    code: 'calendar_failing',
    applies: ({ hasFailingCalendar }) => hasFailingCalendar,
    message: 'This trailer’s calendar may be out of date, so the host confirms this one.',
  },
  {
    code: 'short_notice',
    applies: ({ startsAt, now }) => startsAt < addHours(now, INSTANT_NOTICE_HOURS),
    message: `Pickup is less than ${INSTANT_NOTICE_HOURS} hours away, so the host confirms this one.`,
  },
];

/** Why Towfolk can't accept for the owner, as `{ code, message }`, or null. */
export function findInstantObstacle(facts) {
  const obstacle = INSTANT_OBSTACLES.find(({ applies }) => applies(facts));
  return obstacle ? { code: obstacle.code, message: obstacle.message } : null;
}
