import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../accounts/index.js';
import { addHours } from '../dates/index.js';
import { choiceField, digitsField, textField } from '../input/index.js';

export const PAYOUT_DELAY_HOURS = 24;
export const ACCOUNT_CHANGE_HOLD_HOURS = 24;
/** A bank can return a payout for this long after it was paid. */
export const PAYOUT_RETURN_DAYS = 7;

export const PAYOUT_STATES = {
  pending: { label: 'Pending', tone: 'waiting' },
  paid: { label: 'Paid', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' },
};

export const PAYOUT_STATUSES = Object.keys(PAYOUT_STATES);

export const PAYOUT_KINDS = {
  trip: 'Trip',
  late_cancellation: 'Late cancellation',
  coverage: 'Damage coverage',
  balance: 'Renter’s damage balance',
  change: 'Trip change',
  bill: 'Late days and fees',
};

/** What a pending payout can wait for, besides its release time. */
export const PAYOUT_WAITS = {
  pickup: 'Waiting for the pickup to be confirmed',
  account: 'Waiting for your payout account',
  suspension: 'On hold while your account is suspended',
  account_change: `On hold for ${ACCOUNT_CHANGE_HOLD_HOURS} hours after your payout account changed`,
};

export const BANK_ACCOUNT_TYPES = { checking: 'Checking', savings: 'Savings' };

/** `chargedAt` is given for the share of a charge other than the trip's first. */
export const getPayoutReleaseTime = (startsAt, chargedAt) =>
  addHours(chargedAt && chargedAt > startsAt ? chargedAt : startsAt, PAYOUT_DELAY_HOURS);

/** The key of PAYOUT_WAITS that holds up all of an owner's payouts, or null. */
export function findOwnerWait({ suspendedAt, payoutAccountId }, account, now) {
  if (suspendedAt) return 'suspension';
  if (!payoutAccountId) return 'account';
  return account?.heldUntil && account.heldUntil > now ? 'account_change' : null;
}

/** When to ask the gateway next whether a payout came back: daily, then null. */
export function getNextReturnCheckTime(paidAt, now) {
  const lastCheckAt = addHours(paidAt, PAYOUT_RETURN_DAYS * 24);
  return now >= lastCheckAt ? null : new Date(Math.min(addHours(now, 24), lastCheckAt));
}

const ROUTING_WEIGHTS = [3, 7, 1];

const passesRoutingChecksum = (digits) =>
  [...digits].reduce((sum, digit, index) => sum + digit * ROUTING_WEIGHTS[index % 3], 0) % 10 === 0;

export const payoutAccountSchema = z.object(
  {
    holder: textField({ max: MAX_NAME_LENGTH, required: 'Enter the name on the bank account.' }),
    routingNumber: digitsField(/^(?!0+$)\d{9}$/, 'Enter the 9-digit routing number.').refine(
      passesRoutingChecksum,
      'This isn’t a valid routing number. Check its digits.',
    ),
    accountNumber: digitsField(/^\d{4,17}$/, 'Enter an account number of 4 to 17 digits.'),
    accountType: choiceField(
      Object.keys(BANK_ACCOUNT_TYPES),
      'Choose checking or savings.',
    ).default('checking'),
  },
  { error: 'Send the holder, routing number and account number.' },
);

/** What the host of a Booking earns, or would earn by accepting it. */
export const sumEarnings = ({ status, payoutCents, payouts }) =>
  status === 'requested'
    ? payoutCents
    : payouts.reduce((sum, { amountCents }) => sum + amountCents, 0);
