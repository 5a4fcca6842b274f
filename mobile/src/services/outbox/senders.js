import { INSPECTION_SENDERS } from '../inspectionDelivery';
import { messageSender } from '../messages';
import { urgentTicketSender } from '../roadTrouble';

/**
 * How each kind of item is sent: `{ icon, photoPurpose, steps, refreshes? }`. Once the photos are up,
 * each step gets the item and makes one call that is safe to repeat. It must not wait before that
 * call, since the author is checked just before the step. What it returns joins the payload.
 */
const SENDERS = { ...INSPECTION_SENDERS, message: messageSender, urgentTicket: urgentTicketSender };

const UNKNOWN_KIND_SENDER = {
  icon: 'document-outline',
  steps: [() => Promise.reject(new Error('This version of Towfolk can’t send this.'))],
};

export const getSender = ({ kind }) => SENDERS[kind] ?? UNKNOWN_KIND_SENDER;

/** A delivered item stays in the outbox until its screens have been refetched. */
export const isDelivered = (item) => item.stepsDone >= getSender(item).steps.length;
