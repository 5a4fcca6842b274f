const subject = 'hosting';

export const hostingKeys = {
  subject,
  summary: [subject, 'summary'],
  requestCount: [subject, 'requestCount'],
  attention: [subject, 'attention'],
  list: (name, filter) => [subject, name, filter],
  payoutTotal: (filter) => [subject, 'total', filter],
  listingDefaults: [subject, 'listingDefaults'],
  listing: (id) => [subject, 'listing', id],
  listingPage: (id) => [subject, 'page', id],
  listingPageCalendar: (id) => [subject, 'page', id, 'calendar'],
  schedule: (listingId) => [subject, 'schedule', listingId],
  calendarFeed: (listingId) => [subject, 'calendarFeed', listingId],
  calendarImports: (listingId) => [subject, 'calendarImports', listingId],
  reminders: (listingId) => [subject, 'reminders', listingId],
  tripServiceItems: (bookingId) => [subject, 'tripServiceItems', bookingId],
};
