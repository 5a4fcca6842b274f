import { draftListing, publishListing } from './support/listings.js';
import { RELEASE_1, signInRelease1User, useRelease1Api } from './support/release1.js';
import { acceptedTrip, readTrip } from './support/trips.js';

const LAUGHLIN = { lat: 35.1678, lng: -114.573 };
const WEST_LAKE_HILLS = { lat: 30.298, lng: -97.802 };
const DOWNTOWN_ROUND_ROCK = { lat: 30.51, lng: -97.68 };
const DOWNTOWN_TULSA = { lat: 36.152, lng: -95.99 };

// Release 1 named Laughlin after the nearest ZIP code, which is across the river in Arizona.
const api = useRelease1Api({
  extraSql: `
    update public.listings
    set lat = ${LAUGHLIN.lat}, lng = ${LAUGHLIN.lng},
      approx_city = 'Bullhead City, AZ', time_zone = 'America/Phoenix'
    where id = '${RELEASE_1.listings.austin}';
    create table public.stored_deadlines as
    select id, time_zone, respond_by from public.bookings;`,
});

describe('a listing stored by release 1', () => {
  let host;
  beforeAll(async () => {
    host = await signInRelease1User(api, 'host');
  });
  const readListing = async (id) => (await host.get(`/listings/${id}`).expect(200)).body;

  test('loses the name of a base', async () => {
    expect(await readListing(RELEASE_1.listings.sanAntonio)).toMatchObject({
      approxCity: 'San Antonio, TX',
      state: 'TX',
    });
  });

  test('returns to its own state and time zone', async () => {
    expect(await readListing(RELEASE_1.listings.austin)).toMatchObject({
      ...LAUGHLIN,
      approxCity: 'Laughlin, NV',
      state: 'NV',
      timeZone: 'America/Los_Angeles',
    });
  });

  test('leaves its bookings’ deadlines and time zone as they were', async () => {
    const { rows } = await api.database.pool.query(
      'table stored_deadlines except select id, time_zone, respond_by from bookings',
    );
    expect(rows).toEqual([]);
    expect((await readTrip(host, RELEASE_1.trips.accepted)).timeZone).toBe('America/Chicago');
  });

  test('renames its open trips, whose directions name the city', async () => {
    const { rows } = await api.database.pool.query(
      `select distinct approx_city from bookings where listing_id = $1 and status = 'requested'`,
      [RELEASE_1.listings.sanAntonio],
    );
    expect(rows).toEqual([{ approx_city: 'San Antonio, TX' }]);
  });

  test('leaves the name of a trip that was booked at an earlier address', async () => {
    expect((await readTrip(host, RELEASE_1.trips.accepted)).approxCity).toBe('Austin, TX');
  });
});

test('a trip’s pickup notes follow a listing that is renamed but not moved', async () => {
  const { owner, renter, listing, booking } = await acceptedTrip(api);
  const changes = { pickedCity: 'West Lake Hills, TX', pickupNotes: 'The gate code is 7731.' };

  await owner.patch(`/listings/${listing.id}`, changes).expect(200);

  expect((await readTrip(renter, booking)).pickup.notes).toBe(changes.pickupNotes);
});

describe('the city that an owner picked', () => {
  let owner;
  let listingId;
  beforeEach(async () => {
    owner = await api.signUp();
    listingId = (await draftListing(owner, { pickedCity: 'Austin, TX', photoIds: [] })).id;
  });
  const patchListing = async (changes, status = 200) =>
    (await owner.patch(`/listings/${listingId}`, changes).expect(status)).body;

  test.each([WEST_LAKE_HILLS, DOWNTOWN_ROUND_ROCK])(
    'outlasts a move of the pin to %j',
    async (point) => {
      expect((await patchListing(point)).approxCity).toBe('Austin, TX');
    },
  );

  test('doesn’t name a pin that is far from it', async () => {
    expect(await patchListing(DOWNTOWN_TULSA)).toMatchObject({
      approxCity: 'Tulsa, OK',
      state: 'OK',
    });
  });

  test('can be cleared without moving the pin', async () => {
    await patchListing(DOWNTOWN_ROUND_ROCK);
    expect((await patchListing({ pickedCity: '' })).approxCity).toBe('Round Rock, TX');
  });

  test('must be a known city', async () => {
    const { fields } = await patchListing({ pickedCity: 'Xyzzyville, TX' }, 400);
    expect(Object.keys(fields)).toEqual(['pickedCity']);
  });
});

describe('a pin beside a state line', () => {
  const EDGE_OF_DC = { lat: 38.9694, lng: -77.0097 };

  test('is published only once its host has picked a side', async () => {
    const owner = await api.signUp();
    const { id } = await draftListing(owner, EDGE_OF_DC);
    const refusal = await owner.post(`/listings/${id}/publish`).expect(400);
    expect(refusal.body.fields.pickedCity).toContain('Takoma Park, MD or Washington, DC');
    await owner.patch(`/listings/${id}`, { pickedCity: 'Washington, DC' }).expect(200);
    const { body } = await owner.post(`/listings/${id}/publish`).expect(200);
    expect(body.approxCity).toBe('Washington, DC');
  });

  test('is refused on a published listing without a picked side', async () => {
    const owner = await api.signUp();
    const { id } = await publishListing(owner);
    const { body } = await owner.patch(`/listings/${id}`, EDGE_OF_DC).expect(400);
    expect(body.code).toBe('state_ambiguous');
  });
});
