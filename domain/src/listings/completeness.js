import { findSelfServiceErrors } from './selfService.js';

const NEEDED_TO_PUBLISH = {
  type: 'Choose the type of trailer.',
  lengthFt: 'Enter the length.',
  capacityLb: 'Enter how much it can carry.',
  hitch: 'Choose the hitch.',
  photoIds: 'Add at least one photo.',
  title: 'Give it a title.',
  description: 'Describe the trailer.',
  lat: 'Set the pickup area.',
  dayPriceCents: 'Set a price per day.',
};

const isBlank = (value) => value == null || value.length === 0;

/** What keeps a listing from being published, as `{ field: message }`. */
export const findMissing = (listing) => ({
  ...Object.fromEntries(
    Object.entries(NEEDED_TO_PUBLISH).filter(([field]) => isBlank(listing[field])),
  ),
  ...findSelfServiceErrors(listing),
});
