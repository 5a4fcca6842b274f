const subject = 'claims';

export const claimKeys = {
  subject,
  detail: (bookingId) => [subject, bookingId],
  bill: (bookingId) => [subject, bookingId, 'bill'],
};
