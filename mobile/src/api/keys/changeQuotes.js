// Not one of TRIP_SUBJECTS, so that a sheet doesn't reprice itself while it closes.
const subject = 'changeQuotes';

export const changeQuoteKeys = {
  subject,
  options: (bookingId) => [subject, bookingId],
  quote: (bookingId, stay) => [subject, bookingId, stay],
};
