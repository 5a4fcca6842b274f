const subject = 'payouts';

export const payoutKeys = {
  subject,
  account: [subject, 'account'],
};
