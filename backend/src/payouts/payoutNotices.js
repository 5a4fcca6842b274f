import { formatMoney } from '@towfolk/domain/format';
import { ACCOUNT_CHANGE_HOLD_HOURS } from '@towfolk/domain/payouts';
import { buildAppLinkUrl } from '../notifications/appLinkUrl.js';

const buildNotice = (payout, title, body, link = '/payout-account') => ({
  userId: payout.ownerId,
  kind: 'payout',
  title,
  body,
  link,
});

export const PAYOUT_SUBJECTS = ['payouts', 'hosting', 'bookings'];

/** An owner can't open the trip of a payout that `isInherited` from their deleted account. */
export const buildPaidNotice = (payout, { isInherited }) =>
  buildNotice(
    payout,
    `Payout sent: ${formatMoney(payout.amountCents)}`,
    'It’s on its way to your bank account.',
    isInherited ? '/host' : `/trips/${payout.bookingId}`,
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

export const buildInheritedNotice = (payout) =>
  buildNotice(
    payout,
    `We still owe you ${formatMoney(payout.amountCents)}`,
    'The bank returned a payout from your deleted account. It goes to this account’s payout account, so add one if you haven’t.',
  );

export const buildReturnedMail = ({ returnNoticeEmail, amountCents }, settings) => ({
  to: returnNoticeEmail,
  subject: `Your bank returned your ${formatMoney(amountCents)} payout`,
  paragraphs: [
    'We sent it shortly before you deleted your Towfolk account, and the money is still yours.',
    'Sign in with the same Google account, verify your ID and add a payout account, and we’ll send it again. You can then delete that account too.',
  ],
  action: { label: 'Get your payout', url: buildAppLinkUrl(settings, '/payout-account') },
});

/** An account notice, which can't be muted: a stranger's change would divert the money. */
export const buildAccountChangedNotice = ({ userId, last4, heldUntil }) => ({
  userId,
  kind: 'account',
  title: 'Your payout account changed',
  body: `Payouts now go to the account ending in ${last4}${heldUntil ? `, after a ${ACCOUNT_CHANGE_HOLD_HOURS}-hour safety pause` : ''}. If this wasn’t you, contact support right away.`,
  link: '/payout-account',
});
