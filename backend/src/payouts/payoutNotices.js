import { formatMoney } from '@towfolk/domain/format';

const notice = (payout, title, body, link = '/payout-account') => ({
  userId: payout.ownerId,
  kind: 'payout',
  title,
  body,
  link,
});

export const PAYOUT_SUBJECTS = ['payouts', 'hosting', 'bookings'];

export const paidNotice = (payout) =>
  notice(
    payout,
    `Payout sent: ${formatMoney(payout.amountCents)}`,
    'It’s on its way to your bank account.',
    `/trips/${payout.bookingId}`,
  );

export const failedNotice = (payout) =>
  notice(
    payout,
    `Your ${formatMoney(payout.amountCents)} payout failed`,
    `${payout.failureReason} Correct your payout account and we’ll send it again.`,
  );

export const missingAccountNotice = (payout) =>
  notice(
    payout,
    `Add a payout account to get ${formatMoney(payout.amountCents)}`,
    'The money is yours, and waits until you tell us where to send it.',
  );

/** An account notice, which can't be muted: a stranger's change would divert the money. */
export const accountChangedNotice = ({ userId, last4 }) => ({
  userId,
  kind: 'account',
  title: 'Your payout account changed',
  body: `Payouts now go to the account ending in ${last4}. If this wasn’t you, contact support right away.`,
  link: '/payout-account',
});
