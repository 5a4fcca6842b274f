import { formatMoney } from '@towfolk/domain/format';
import { ACCOUNT_CHANGE_HOLD_HOURS } from '@towfolk/domain/payouts';

const buildNotice = (payout, title, body, link = '/payout-account') => ({
  userId: payout.ownerId,
  kind: 'payout',
  title,
  body,
  link,
});

export const PAYOUT_SUBJECTS = ['payouts', 'hosting', 'bookings'];

export const buildPaidNotice = (payout) =>
  buildNotice(
    payout,
    `Payout sent: ${formatMoney(payout.amountCents)}`,
    'It’s on its way to your bank account.',
    `/trips/${payout.bookingId}`,
  );

export const buildFailedNotice = (payout) =>
  buildNotice(
    payout,
    `Your ${formatMoney(payout.amountCents)} payout failed`,
    `${payout.failureReason} Correct your payout account and we’ll send it again.`,
  );

export const buildMissingAccountNotice = (payout) =>
  buildNotice(
    payout,
    `Add a payout account to get ${formatMoney(payout.amountCents)}`,
    'The money is yours, and waits until you tell us where to send it.',
  );

/** An account notice, which can't be muted: a stranger's change would divert the money. */
export const buildAccountChangedNotice = ({ userId, last4, heldUntil }) => ({
  userId,
  kind: 'account',
  title: 'Your payout account changed',
  body: `Payouts now go to the account ending in ${last4}${heldUntil ? `, after a ${ACCOUNT_CHANGE_HOLD_HOURS}-hour safety pause` : ''}. If this wasn’t you, contact support right away.`,
  link: '/payout-account',
});
