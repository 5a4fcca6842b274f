const subject = 'bookings';

export const bookingKeys = {
  subject,
  lists: [subject, 'list'],
  list: (filters) => [subject, 'list', filters],
  detail: (id) => [subject, id],
  balances: [subject, 'balances'],
  closingPreview: [subject, 'closing'],
};
