import { formatCount, formatNumber } from '../format/index.js';

export const QUOTA_WINDOW_HOURS = 24;
export const MAX_SOCKETS_PER_ACCOUNT = 20;
export const MAX_CONCURRENT_UPLOADS = 50;

/** What one account may do in a window that starts with its first use. */
export const QUOTAS = {
  conversations: { unverified: 25, verified: 200, verb: 'message hosts about', noun: 'trailers' },
  reports: { unverified: 10, verified: 50, verb: 'send', noun: 'reports' },
  calendarSyncs: { unverified: 20, verified: 200, verb: 'add or refresh', noun: 'calendars' },
  photos: { unverified: 150, verified: 2000, verb: 'add', noun: 'photos' },
  receiptMails: { unverified: 20, verified: 100, verb: 'e-mail yourself', noun: 'receipts' },
};

const isVerified = (user) => user.idStatus === 'verified';

export const getQuotaLimit = (name, user) =>
  isVerified(user) ? QUOTAS[name].verified : QUOTAS[name].unverified;

export function describeExceededQuota(name, user, hoursLeft) {
  const { verb, noun } = QUOTAS[name];
  const limit = `You can ${verb} up to ${formatNumber(getQuotaLimit(name, user))} ${noun} a day.`;
  const advice = `Try again in ${formatCount(Math.ceil(hoursLeft), 'hour')}.`;
  return [limit, advice, ...(isVerified(user) ? [] : ['A verified ID raises the limit.'])].join(
    ' ',
  );
}
