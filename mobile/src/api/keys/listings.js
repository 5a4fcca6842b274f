const subject = 'listing';

export const listingKeys = {
  subject,
  detail: (id) => [subject, id],
  calendar: (id) => [subject, id, 'calendar'],
  quote: (id, terms, isCheckout) => [subject, id, 'quote', terms, isCheckout],
};
