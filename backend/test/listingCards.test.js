import { addDays } from '@towfolk/domain/dates';
import { draftListing, publishListing } from './support/listings.js';
import { useTestApi } from './support/testApi.js';
import { acceptedTrip, setScene } from './support/trips.js';

const api = useTestApi();

describe('a saved trailer', () => {
  /** Its card for three days that start `dayOffset` days after its accepted trip does. */
  async function readSavedCard(dayOffset) {
    const { renter, listing, booking } = await acceptedTrip(api);
    await renter.put(`/saved-trailers/${listing.id}`).expect(204);
    const startDate = addDays(booking.startDate, dayOffset);
    const query = new URLSearchParams({ startDate, endDate: addDays(startDate, 3) });
    return (await renter.get(`/saved-trailers?${query}`).expect(200)).body.items[0];
  }

  test('has a total for free dates', async () => {
    expect(await readSavedCard(10)).toMatchObject({ isFreeOnDates: true, totalCents: 132_00 });
  });

  test('has no total for taken dates', async () => {
    const card = await readSavedCard(1);
    expect(card.isFreeOnDates).toBe(false);
    expect(card).not.toHaveProperty('totalCents');
  });

  test('needs both dates or neither', async () => {
    const { renter } = await setScene(api);
    await renter.get('/saved-trailers?startDate=2027-04-01').expect(400);
  });
});

describe('a host’s other listings', () => {
  test('are only that host’s live ones', async () => {
    const { owner, renter, listing } = await setScene(api);
    const expected = await publishListing(owner);
    const paused = await publishListing(owner);
    await owner.post(`/listings/${paused.id}/pause`).expect(200);
    await draftListing(owner);
    await publishListing(renter);
    const { body } = await renter.get(`/listings/${listing.id}/other-listings`).expect(200);
    expect(body.items.map(({ id }) => id)).toEqual([expected.id]);
  });

  test('are not reachable through a draft', async () => {
    const { owner, renter } = await setScene(api);
    const draft = await draftListing(owner);
    await renter.get(`/listings/${draft.id}/other-listings`).expect(404);
  });
});
