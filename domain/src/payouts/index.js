import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../accounts/index.js';
import { addHours } from '../dates/index.js';
import { digitsField, textField } from '../input/index.js';

export const PAYOUT_DELAY_HOURS = 24;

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
};

/** What a pending payout can wait for, besides its release time. */
export const PAYOUT_WAITS = {
  pickup: 'Waiting for the pickup to be confirmed',
  account: 'Waiting for your payout account',
};

export const payoutReleaseAt = (startsAt) => addHours(startsAt, PAYOUT_DELAY_HOURS);

const ROUTING_WEIGHTS = [3, 7, 1];

const passesRoutingChecksum = (digits) =>
  [...digits].reduce((sum, digit, place) => sum + digit * ROUTING_WEIGHTS[place % 3], 0) % 10 === 0;

export const payoutAccountSchema = z.object(
  {
    holder: textField({ max: MAX_NAME_LENGTH, required: 'Enter the name on the bank account.' }),
    routingNumber: digitsField(/^(?!0+$)\d{9}$/, 'Enter the 9-digit routing number.').refine(
      passesRoutingChecksum,
      'This isn’t a valid routing number. Check its digits.',
    ),
    accountNumber: digitsField(/^\d{4,17}$/, 'Enter an account number of 4 to 17 digits.'),
  },
  { error: 'Send the holder, routing number and account number.' },
);
