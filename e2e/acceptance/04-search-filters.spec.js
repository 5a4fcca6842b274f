import { publishListing } from '../support/listings.js';
import { searchNear } from '../support/search.js';
import { expect, press, shown, test } from '../support/test.js';

// Out of range of the other tests' trailers, and of each other.
const HILO = { lat: 19.71, lng: -155.09 };
const FAIRBANKS = { lat: 64.84, lng: -147.72 };

async function expectCapacityFilterToHide(page, title) {
  await expect(shown(page, title)).toBeVisible();
  await press(page, 'Filters');
  await page.getByLabel('Min capacity').fill('5000');
  await press(page, 'Show trailers');
  await expect(shown(page, 'No trailers match')).toBeVisible();
  await expect(shown(page, title)).toBeHidden();

  await press(page, 'Clear filters');
  await expect(shown(page, title)).toBeVisible();
}

test('4. Search filters: a minimum of 5000 lb hides a 3000 lb trailer, with location allowed', async ({
  signUp,
  openApp,
}) => {
  const { title } = await publishListing(await signUp(), { ...HILO, capacityLb: 3000 });
  const page = await openApp({
    permissions: ['geolocation'],
    geolocation: { latitude: HILO.lat, longitude: HILO.lng },
  });
  await expect(page.getByRole('button', { name: 'Place: Hilo, HI' })).toBeVisible();
  await expectCapacityFilterToHide(page, title);
});

test('4. Search filters: the same from a typed place, with location denied', async ({
  signUp,
  openApp,
}) => {
  const { title } = await publishListing(await signUp(), { ...FAIRBANKS, capacityLb: 3000 });
  const page = await openApp({ permissions: [] });
  await press(page, 'Use my location');
  await expect(shown(page, 'Location is turned off')).toBeVisible();
  await searchNear(page, 'fairbanks', 'Fairbanks, AK');
  await expectCapacityFilterToHide(page, title);
});
