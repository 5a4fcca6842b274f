export const AUSTIN = { lat: 30.2729, lng: -97.7411 };

/** All that publishing needs, but for a photo. */
export const UTILITY_TRAILER = {
  type: 'utility',
  title: '12 ft utility with ramp gate',
  description: 'A light, tidy trailer for mowers and furniture.',
  capacityLb: 3000,
  lengthFt: 12,
  hitch: 'ball_2in',
  dayPriceCents: 40_00,
  minDays: 1,
  rules: 'Return it swept clean.',
  address: '1100 Congress Ave',
  ...AUSTIN,
};

/** A complete draft, as its owner sees it. */
export async function draftListing(owner, overrides = {}) {
  const photoIds = overrides.photoIds ?? (await owner.uploadPhotos('listing'));
  const fields = { ...UTILITY_TRAILER, ...overrides, photoIds };
  return (await owner.post('/listings', fields).expect(201)).body;
}

export async function publishListing(owner, overrides) {
  const { id } = await draftListing(owner, overrides);
  return (await owner.post(`/listings/${id}/publish`).expect(200)).body;
}
