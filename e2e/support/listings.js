import { AUSTIN, UTILITY_TRAILER } from '../../backend/test/support/listings.js';

export { AUSTIN };

/** A live listing, as its owner sees it. */
export async function publishListing(owner, overrides = {}) {
  const photoIds = overrides.photoIds ?? (await owner.uploadPhotos('listing'));
  const { id } = await owner.post('/listings', { ...UTILITY_TRAILER, ...overrides, photoIds });
  return owner.post(`/listings/${id}/publish`);
}
