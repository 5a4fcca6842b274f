const subject = 'attempt';

export const attemptKeys = {
  subject,
  outcome: (bookingId) => [subject, bookingId],
};
