import { publishListing } from '../support/listings.js';
import { signUp } from '../support/people.js';
import { checkScreen } from '../support/screenCheck.js';
import { searchNear } from '../support/search.js';
import { checkSheet } from '../support/sheetCheck.js';
import { expect, press, shown, test } from '../support/test.js';

// Outside the search radius of every other test's listings.
const BANGOR = { lat: 44.8, lng: -68.78 };
const LOCATION_ALLOWED = {
  permissions: ['geolocation'],
  geolocation: { latitude: BANGOR.lat, longitude: BANGOR.lng },
};

let listing;

test.beforeAll(async ({ servers }) => {
  listing = await publishListing(await signUp(servers, { name: 'Olivia Hart' }), BANGOR);
});

test('the welcome tour', async ({ openApp }) => {
  const page = await openApp({ firstLaunch: true });
  await expect(page.getByLabel('Page 1 of 3')).toBeVisible();
  await checkScreen(page, 'tour');
});

test('Explore without a place, and the place sheet', async ({ openApp }) => {
  const page = await openApp();
  await expect(shown(page, 'Where do you need a trailer?')).toBeVisible();
  await checkScreen(page, 'explore-start');
  await press(page, 'Choose a place');
  await checkSheet(page, 'Where do you need it?', 'explore-place');
});

test('Explore with results, and the date and filter sheets', async ({ openApp }) => {
  const page = await openApp(LOCATION_ALLOWED);
  await expect(shown(page, listing.title)).toBeVisible();
  await checkScreen(page, 'explore-results');
  await press(page, 'Add dates');
  await checkSheet(page, 'Choose your dates', 'explore-dates');
  await press(page, 'Filters');
  await checkSheet(page, 'Filters', 'explore-filters');
});

test('the map with a pin’s preview', async ({ openApp }) => {
  const page = await openApp();
  await searchNear(page, 'bangor', 'Bangor, ME');
  await press(page, 'Map');
  await page.getByRole('button', { name: /from \$40 a day plus fees$/ }).click();
  await expect(shown(page, listing.title)).toBeVisible();
  await checkScreen(page, 'map');
});

test('the trailer guide and a load’s page', async ({ openApp }) => {
  const page = await openApp({ path: '/guide' });
  await expect(shown(page, 'What are you hauling?')).toBeVisible();
  await checkScreen(page, 'guide');
  await press(page, 'Gravel, soil or debris');
  await expect(shown(page, 'How much is there?')).toBeVisible();
  await checkScreen(page, 'guide-load');
});

test('the trailer page and its photo viewer', async ({ openApp }) => {
  const page = await openApp({ path: `/trailers/${listing.id}` });
  await expect(page.getByRole('button', { name: 'Next month' })).toBeVisible();
  await checkScreen(page, 'trailer');
  await press(page, 'Open photo 1 of 1');
  await expect(page.getByRole('dialog', { name: 'Photos' })).toBeVisible();
  await checkScreen(page, 'trailer-photos');
});

test('the tow vehicle form, its guide and the tow check', async ({ openApp }) => {
  const page = await openApp({ path: `/trailers/${listing.id}` });
  await shown(page, 'Can I tow it?').click();
  await page.getByRole('checkbox', { name: 'Pintle' }).click();
  await checkScreen(page, 'tow-vehicle');
  await press(page, 'Where to find each rating');
  await checkSheet(page, 'Where to find each rating', 'tow-ratings');
  await press(page, 'Save vehicle');
  await shown(page, 'Not a match for your setup').click();
  await checkSheet(page, 'Tow check', 'tow-check');
});

test('saved trailers', async ({ openApp, servers }) => {
  const renter = await signUp(servers, { verified: false });
  await renter.put(`/saved-trailers/${listing.id}`);
  const page = await openApp({ as: renter });
  await press(page, 'Saved trailers');
  await expect(shown(page, listing.title)).toBeVisible();
  await checkScreen(page, 'saved-trailers');
});
