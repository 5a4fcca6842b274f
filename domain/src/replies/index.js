import { z } from 'zod';
import { ACCOUNT_REPLIES } from './accounts.js';
import { BILL_REPLIES } from './bills.js';
import { BOOKING_REPLIES } from './bookings.js';
import { CALENDAR_REPLIES } from './calendars.js';
import { CHANGE_REPLIES } from './changes.js';
import { CHAT_REPLIES } from './chat.js';
import { CLAIM_REPLIES } from './claims.js';
import { text } from './common.js';
import { FIGURE_REPLIES } from './figures.js';
import { HOSTING_REPLIES } from './hosting.js';
import { INSPECTION_REPLIES } from './inspections.js';
import { LISTING_REPLIES } from './listings.js';
import { MAINTENANCE_REPLIES } from './maintenance.js';
import { NOTIFICATION_REPLIES } from './notifications.js';
import { PAYMENT_REPLIES } from './payments.js';
import { REVIEW_REPLIES } from './reviews.js';
import { SEARCH_REPLIES } from './search.js';
import { STAFF_QUEUE_REPLIES } from './staffQueues.js';
import { STAFF_RECORD_REPLIES } from './staffRecords.js';

/**
 * The body of each route's successful JSON reply. The OpenAPI document and the tests read these;
 * the running server and the app don't.
 */
export const REPLY_SCHEMAS = {
  'GET /health': z.strictObject({
    status: z.enum(['ok', 'degraded']),
    problems: z.array(text).optional(),
  }),
  ...ACCOUNT_REPLIES,
  ...BILL_REPLIES,
  ...BOOKING_REPLIES,
  ...CALENDAR_REPLIES,
  ...CHANGE_REPLIES,
  ...CHAT_REPLIES,
  ...CLAIM_REPLIES,
  ...FIGURE_REPLIES,
  ...HOSTING_REPLIES,
  ...INSPECTION_REPLIES,
  ...LISTING_REPLIES,
  ...MAINTENANCE_REPLIES,
  ...NOTIFICATION_REPLIES,
  ...PAYMENT_REPLIES,
  ...REVIEW_REPLIES,
  ...SEARCH_REPLIES,
  ...STAFF_QUEUE_REPLIES,
  ...STAFF_RECORD_REPLIES,
};
