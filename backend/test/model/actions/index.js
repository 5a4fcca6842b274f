import { ACCOUNT_ACTIONS } from './accounts.js';
import { BALANCE_ACTIONS } from './balances.js';
import { BILL_ACTIONS } from './bills.js';
import { CALENDAR_ACTIONS } from './calendars.js';
import { CANCELLATION_ACTIONS } from './cancellations.js';
import { CHANGE_ACTIONS } from './changes.js';
import { CLAIM_ACTIONS } from './claims.js';
import { CLOCK_ACTIONS } from './clock.js';
import { COLLECTION_ACTIONS } from './collections.js';
import { HANDOVER_ACTIONS } from './handovers.js';
import { LISTING_ACTIONS } from './listings.js';
import { LOSS_ACTIONS } from './losses.js';
import { REQUEST_ACTIONS } from './requests.js';
import { REVIEW_ACTIONS } from './reviews.js';
import { SCHEDULE_ACTIONS } from './schedules.js';
import { SELF_SERVICE_ACTIONS } from './selfService.js';

/**
 * Everything that anyone can do. An action has:
 * - `name`, and `weight` or `getWeight(world)`: its share of the steps in which it is allowed.
 * - `listTargets(world)`: whom and what to try it on, allowed or not. Repeats that the API accepts
 *   as idempotent are left out.
 * - `isAllowed(target, world)`: whether the API must accept it. Otherwise it must answer with 4xx.
 * - `send(target, world)`: the HTTP request.
 * - `update(target, world, replyBody)`: its effect on the model.
 * - `offer` or `getOffer(target)`, optionally: its name in the `actions` of `target.role`'s Booking.
 * - `changeOffer`, optionally: its name in the `actions` of that Booking's `openChange`.
 * - `getFailureStatus(target, world)`, optionally: the status of an allowed request that the gateway fails.
 */
export const ACTIONS = [
  ...REQUEST_ACTIONS,
  ...SCHEDULE_ACTIONS,
  ...CANCELLATION_ACTIONS,
  ...CHANGE_ACTIONS,
  ...HANDOVER_ACTIONS,
  ...SELF_SERVICE_ACTIONS,
  ...COLLECTION_ACTIONS,
  ...BILL_ACTIONS,
  ...LOSS_ACTIONS,
  ...CLAIM_ACTIONS,
  ...BALANCE_ACTIONS,
  ...REVIEW_ACTIONS,
  ...LISTING_ACTIONS,
  ...CALENDAR_ACTIONS,
  ...ACCOUNT_ACTIONS,
  ...CLOCK_ACTIONS,
];
