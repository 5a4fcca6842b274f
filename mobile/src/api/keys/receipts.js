const subject = 'receipts';

export const receiptKeys = {
  subject,
  details: (bookingId) => [subject, bookingId],
};
