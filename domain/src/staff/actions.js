import { z } from 'zod';
import { textField } from '../input/index.js';

/** What the audit log records, as each reads after the agent's name. */
export const STAFF_ACTIONS = {
  signed_in: 'Signed in',
  id_viewed: 'Viewed an ID',
  conversation_read: 'Read a conversation',
  id_approved: 'Approved an ID',
  id_rejected: 'Rejected an ID',
  ticket_opened: 'Opened a ticket',
  ticket_answered: 'Answered a ticket',
  ticket_assigned: 'Assigned a ticket',
  ticket_closed: 'Closed a ticket',
  ticket_reopened: 'Reopened a ticket',
  handover_confirmed: 'Confirmed a handover',
  handover_recorded: 'Recorded a handover',
  trip_cancelled: 'Cancelled a trip',
  trip_disputed: 'Opened a dispute',
  trip_refunded: 'Refunded a renter',
  dispute_withdrawn: 'Withdrew a dispute',
  dispute_decided: 'Decided a dispute',
  bill_decided: 'Decided a bill',
  review_text_removed: 'Removed a review’s text',
  report_closed: 'Closed a report',
  listing_taken_down: 'Took a listing down',
  listing_restored: 'Restored a listing',
  account_suspended: 'Suspended an account',
  account_reinstated: 'Reinstated an account',
  payment_retried: 'Retried a payment',
  balance_lowered: 'Lowered a balance',
  tax_rate_set: 'Set a tax rate',
};

const MAX_STAFF_REASON_LENGTH = 500;

export const staffReasonSchema = z.object(
  { reason: textField({ max: MAX_STAFF_REASON_LENGTH, required: 'Give a reason.' }) },
  { error: 'Give a reason.' },
);
