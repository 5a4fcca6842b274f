import { INSPECTION_SENDERS } from '../inspectionDelivery';
import { messageSender } from '../messages';

/**
 * How each kind of item is sent: `{ icon, photoPurpose, steps, refreshes? }`. Once the photos are up,
 * each step gets the item and makes one call that is safe to repeat. It must not wait before that
 * call, since the author is checked just before the step. What it returns joins the payload.
 */
export const SENDERS = { ...INSPECTION_SENDERS, message: messageSender };
