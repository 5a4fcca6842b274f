import { MINUTE_MS } from '@towfolk/domain/dates';
import { cloneListing, publishListing } from './support/listings.js';
import { useTestApi } from './support/testApi.js';

const api = useTestApi();
let listing;
beforeAll(async () => {
  listing = await publishListing(await api.signUp());
});

const listCounts = async () =>
  (await api.guest.get('/top-cities').expect(200)).body.items.map(({ count }) => count);

test('an exact count includes a new listing at once', async () => {
  expect(await listCounts()).toEqual([1]);
  await cloneListing(api, listing, 1);
  expect(await listCounts()).toEqual([2]);
});

test('a sampled count is cached for a minute', async () => {
  await cloneListing(api, listing, 2000);
  await listCounts();
  await api.database.pool.query(`update listings set status = 'paused'`);

  expect(await listCounts()).toEqual([2000]);
  api.setClock(api.clock.now().getTime() + MINUTE_MS);
  expect(await listCounts()).toEqual([]);
});
