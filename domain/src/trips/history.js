/** Why Towfolk itself declined a request, by history's cause. */
export const DECLINE_REASONS = {
  dates_taken: 'These dates went to another request.',
  listing_removed: 'The host removed this listing.',
  listing_unavailable: 'This trailer is no longer listed.',
  // The other party isn't told about a suspension.
  account_unavailable: 'Towfolk can’t go ahead with this request.',
};
