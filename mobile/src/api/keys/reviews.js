const subject = 'reviews';

export const reviewKeys = {
  subject,
  published: (subjectId) => [subject, 'published', subjectId],
  trip: (bookingId) => [subject, 'trip', bookingId],
};
