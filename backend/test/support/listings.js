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

/** Inserts `count` copies of a listing's public essentials, without the API's quotas and cost. */
export function cloneListing(api, { id }, count) {
  const columns = `owner_id, status, type, title, photo_ids, capacity_lb, length_ft, hitch,
    day_price_cents, approx_city, state, time_zone, public_lat, public_lng, created_at, updated_at`;
  return api.database.pool.query(
    `insert into listings (${columns}) select ${columns} from listings, generate_series(1, $2) where id = $1`,
    [id, count],
  );
}
