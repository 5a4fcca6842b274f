import { findMissing } from '@towfolk/domain/listings';
import { findRateErrors } from '@towfolk/domain/pricing';
import { forbidden, invalid } from '../http/refusal.js';

export function assertComplete(listing) {
  const missing = findMissing(listing);
  if (Object.keys(missing).length) throw invalid(missing, 'listing_incomplete');
}

export function assertRatesInRange(listing) {
  const errors = findRateErrors(listing);
  if (Object.keys(errors).length) throw invalid(errors);
}

export function assertNotTakenDown({ takedownReason }) {
  if (takedownReason) {
    const message = `Towfolk took this listing down: “${takedownReason}” Contact support from Help to have it restored.`;
    throw forbidden('listing_taken_down', message);
  }
}
