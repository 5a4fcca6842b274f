import { addDays } from '@towfolk/domain/dates';
import { AUSTIN, publishListing } from './support/listings.js';
import { submitId, useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';
import { requestBody } from './support/trips.js';

const api = useTestApi();
const { agent } = useAgents(api);

const STAFF_REASON = { reason: 'Reported by several renters.' };

const renameOwner = (owner) => owner.patch('/me', { name: 'Dale Whitlock' }).expect(200);

const CAUSES = {
  paused: (owner, { id }) => owner.post(`/listings/${id}/pause`).expect(200),
  taken_down: (_, { id }) => agent.post(`/staff/listings/${id}/take-down`, STAFF_REASON),
  owner_suspended: (owner) => agent.post(`/staff/people/${owner.id}/suspend`, STAFF_REASON),
  owner_unverified: renameOwner,
  owner_in_review: (owner) => renameOwner(owner).then(() => submitId(api, owner)),
};

describe.each(Object.keys(CAUSES))('a listing whose unbookableReason is %s', (unbookableReason) => {
  let owner;
  let renter;
  let listing;
  beforeAll(async () => {
    [owner, renter] = await Promise.all([api.signUp(), api.signUp()]);
    listing = await publishListing(owner);
    await renter.put(`/saved-trailers/${listing.id}`);
    await CAUSES[unbookableReason](owner, listing);
  });

  const findRow = async (request) =>
    (await request.expect(200)).body.items.find(({ id }) => id === listing.id);

  test('has that reason in its owner’s replies', async () => {
    const replies = [
      (await owner.get(`/listings/${listing.id}`)).body,
      await findRow(owner.get('/host/listings')),
      await findRow(owner.get('/host/calendar', { firstDay: listing.today })),
    ];
    expect(replies).toMatchObject(Array(3).fill({ unbookableReason }));
  });

  test('has that reason in the back office', async () => {
    const replies = [
      (await agent.get(`/staff/listings/${listing.id}`)).body,
      await findRow(agent.get('/staff/listings')),
    ];
    expect(replies).toMatchObject(Array(2).fill({ unbookableReason }));
  });

  test('has no public page, calendar or quote', async () => {
    const stay = { startDate: addDays(listing.today, 5), endDate: addDays(listing.today, 6) };
    await renter.get(`/listings/${listing.id}`).expect(404);
    await renter.get(`/listings/${listing.id}/calendar`).expect(404);
    await renter.get(`/listings/${listing.id}/quote`, stay).expect(404);
    expect((await api.guest.get(`/share/${listing.id}`)).status).toBe(404);
  });

  test('is missing from search', async () => {
    expect(await findRow(api.guest.get('/listings', AUSTIN))).toBeUndefined();
  });

  test('isn’t available in a saved list', async () => {
    expect((await findRow(renter.get('/saved-trailers')))?.available).not.toBe(true);
  });

  test('refuses a request', async () => {
    const { status } = await renter.post('/bookings', requestBody(listing));
    expect(status).toBe(unbookableReason.startsWith('owner_') ? 409 : 404);
  });
});
