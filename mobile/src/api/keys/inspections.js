const subject = 'inspections';

export const inspectionKeys = {
  subject,
  list: (bookingId) => [subject, bookingId],
};
