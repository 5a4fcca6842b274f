import { DEFAULT_HANDOVER_HOURS } from '@towfolk/domain/trips';
import { AUSTIN, publishListing } from './support/listings.js';
import { useTestApi } from './support/testApi.js';
import { requestTrip, setScene } from './support/trips.js';

const api = useTestApi();

const SATURDAY_HOURS = [{ weekday: 6, from: '07:00', to: '12:00' }];

const readListing = async ({ id }) => (await api.guest.get(`/listings/${id}`).expect(200)).body;
const readDefaults = async (owner) => (await owner.get('/host/listing-defaults').expect(200)).body;

describe('a new listing’s defaults', () => {
  test('are 8 AM to 6 PM for a first listing, whatever other hosts have', async () => {
    await setScene(api);
    expect(await readDefaults(await api.signUp())).toEqual({
      listingCount: 0,
      fields: { handoverHours: DEFAULT_HANDOVER_HOURS },
    });
  });

  test('are the host’s last address and hours', async () => {
    const owner = await api.signUp();
    const fields = { ...AUSTIN, address: '9 Elm St', handoverHours: SATURDAY_HOURS };
    await publishListing(owner, fields);
    expect(await readDefaults(owner)).toMatchObject({ listingCount: 1, fields });
  });
});

test('hours are applied to all of a host’s listings, and to nobody else’s', async () => {
  const { owner, listing } = await setScene(api);
  const listings = [listing, await publishListing(owner), (await setScene(api)).listing];
  await owner.put('/host/handover-hours', { handoverHours: SATURDAY_HOURS }).expect(204);
  const replies = await Promise.all(listings.map(readListing));
  expect(replies.map(({ handoverHours }) => handoverHours)).toEqual([
    SATURDAY_HOURS,
    SATURDAY_HOURS,
    [],
  ]);
});

describe('a host’s usual reply time', () => {
  /** Each outcome is `[hours, action]`; a request with no action expires. */
  async function playRequests(outcomes) {
    const { renter, owner, listing } = await setScene(api);
    for (const [hours, action] of outcomes) {
      const { id } = await requestTrip(renter, listing);
      await api.advanceHours(hours);
      const actor = action === 'cancel' ? renter : owner;
      if (action) await actor.post(`/bookings/${id}/${action}`).expect(200);
    }
    await api.advanceHours(0);
    return listing;
  }

  test('is the median of answers and expiries, on the page and the card', async () => {
    const listing = await playRequests([[0.5, 'decline'], [24], [3, 'accept']]);
    const { items } = (await api.guest.get('/listings', AUSTIN).expect(200)).body;
    expect((await readListing(listing)).usualReplyMinutes).toBe(180);
    expect(items.find(({ id }) => id === listing.id).usualReplyMinutes).toBe(180);
  });

  test('leaves out requests that the renter withdrew', async () => {
    const listing = await playRequests([
      [1, 'cancel'],
      [1, 'decline'],
      [1, 'accept'],
    ]);
    expect((await readListing(listing)).usualReplyMinutes).toBeNull();
  });
});
