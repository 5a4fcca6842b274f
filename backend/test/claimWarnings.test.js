import { draftListing, publishListing } from './support/listings.js';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';
import { acceptedTrip } from './support/trips.js';
import { disputedTrip, returnedTrip } from './support/tripStates.js';

const api = useTestApi();
const { agent } = useAgents(api);

const LATER_DATES = { startDate: '2027-02-10', endDate: '2027-02-13' };

const readWarnings = async ({ booking }) =>
  (await agent.get(`/staff/bookings/${booking.id}`).expect(200)).body.claimWarnings;

async function createDisputeWithVin(vin) {
  const owner = await api.signUp();
  return disputedTrip(api, { owner, listing: await publishListing(owner, { vin }) });
}

test('a trip without a claim has no warnings', async () => {
  expect(await readWarnings(await acceptedTrip(api))).toBeNull();
});

test('a first trip is flagged only for the party without an earlier one', async () => {
  const { owner, listing } = await returnedTrip(api);
  const trip = await disputedTrip(api, { owner, listing, ...LATER_DATES });
  expect((await readWarnings(trip)).firstTripRoles).toEqual(['renter']);
});

test('a pair’s earlier claim is flagged on their later one, also with the roles swapped', async () => {
  const first = await disputedTrip(api);
  const parties = { owner: first.renter, renter: first.owner };
  const second = await disputedTrip(api, { ...parties, ...LATER_DATES });
  expect((await readWarnings(second)).claimedTrips).toMatchObject([{ id: first.booking.id }]);
  expect((await readWarnings(first)).claimedTrips).toEqual([]);
});

test('an owner’s earlier claim against another renter is not flagged', async () => {
  const { owner } = await disputedTrip(api);
  const trip = await disputedTrip(api, { owner, ...LATER_DATES });
  expect((await readWarnings(trip)).claimedTrips).toEqual([]);
});

test('another listing with the same VIN is flagged, however the VIN was typed', async () => {
  const { id } = await publishListing(await api.signUp(), { vin: '4zeut-1428k 1100471' });
  const trip = await createDisputeWithVin('4ZEUT1428K1100471');
  expect((await readWarnings(trip)).sameVinListings).toMatchObject([{ id, hasSameOwner: false }]);
});

test.each([
  ['a draft with the same VIN', draftListing, '4ZEDT1425M1200918'],
  ['a second listing without a VIN', publishListing, ''],
])('%s is not flagged', async (_description, createListing, vin) => {
  await createListing(await api.signUp(), { vin });
  expect((await readWarnings(await createDisputeWithVin(vin))).sameVinListings).toEqual([]);
});
