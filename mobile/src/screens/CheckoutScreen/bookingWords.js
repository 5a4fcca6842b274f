const REQUEST_WORDS = {
  title: 'Request to book',
  action: 'Send request',
  formatAction: (total) => `Send request · ${total}`,
  formatFooterNote: (amount) => `You pay${amount} only if the host accepts.`,
  formatSheetNote: (total) => `We hold ${total} until the host answers.`,
};

const INSTANT_WORDS = {
  title: 'Book this trailer',
  icon: 'flash',
  action: 'Book now',
  formatAction: (total) => `Book for ${total}`,
  formatFooterNote: (amount) => `You pay${amount} now to book it.`,
  formatSheetNote: (total) => `We charge ${total} now, and the trip is booked.`,
};

/** Checkout's wording, by whether the latest quote books instantly. */
export const getBookingWords = ({ listing, quoteQuery }) =>
  (quoteQuery.data?.isInstant ?? listing.instantBook) ? INSTANT_WORDS : REQUEST_WORDS;
