import { trackInputEvents } from '../support/inputEvents.js';
import { publishListing } from '../support/listings.js';
import { checkScreen } from '../support/screenCheck.js';
import { expect, press, shown, test } from '../support/test.js';

// Outside the search radius of every other test's listings.
const NOME = { lat: 64.5, lng: -165.41 };
const LANDSCAPE_TRAILER = {
  ...NOME,
  title: '6×14 landscape trailer',
  lengthFt: 14,
  deckWidthIn: 78,
  capacityLb: 3450,
  emptyWeightLb: 1500,
  axles: 1,
  specs: { rampGate: true },
};
const MAX_TAP_COUNT = 10;

test('a guest with a mid-size SUV and a riding mower reaches a load plan without typing', async ({
  signUp,
  openApp,
}) => {
  const owner = await signUp();
  await publishListing(owner, LANDSCAPE_TRAILER);
  await publishListing(owner, { ...LANDSCAPE_TRAILER, title: 'Garden trailer', deckWidthIn: 48 });
  const page = await openApp({
    firstLaunch: true,
    permissions: ['geolocation'],
    geolocation: { latitude: NOME.lat, longitude: NOME.lng },
  });
  const readCounts = await trackInputEvents(page);

  await press(page, 'Skip');
  await press(page, 'Help me choose');
  await press(page, 'A mower or ATV');
  await page.getByRole('radio', { name: /Riding mower/ }).click();
  await page.getByRole('radio', { name: /Mid-size SUV/ }).click();
  await press(page, 'Show utility trailers');
  await expect(shown(page, 'Check: 2,500 lb tow rating')).toBeVisible();
  await expect(shown(page, 'Garden trailer')).toBeHidden();
  await shown(page, LANDSCAPE_TRAILER.title).click();
  await shown(page, 'Load plan').click();

  await expect(shown(page, 'Your mower fits')).toBeVisible();
  await expect(shown(page, 'Center it 1½ to 2½ ft ahead of the axle')).toBeVisible();
  const { tapCount, fieldCount } = await readCounts();
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(fieldCount).toBe(0);
  await checkScreen(page, 'load-plan');
  await press(page, 'Change the load');
  await expect(page.getByLabel('Width')).toHaveValue('54');
  await checkScreen(page, 'load');
});
