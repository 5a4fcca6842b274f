import { AUSTIN } from '../support/listings.js';
import { expect, press, test } from '../support/test.js';

const LOCATIONS = {
  denied: { context: {}, placeButton: 'Choose a place' },
  allowed: {
    context: {
      permissions: ['geolocation'],
      geolocation: { latitude: AUSTIN.lat, longitude: AUSTIN.lng },
    },
    placeButton: 'Place: Austin, TX',
  },
};

for (const [location, { context, placeButton }] of Object.entries(LOCATIONS)) {
  test(`1. Fresh install: the tour shows, and Skip leads to Explore with no filters (location ${location})`, async ({
    openApp,
  }) => {
    const page = await openApp({ firstLaunch: true, ...context });
    await expect(page.getByRole('heading', { name: 'Rent the right trailer' })).toBeVisible();
    await press(page, 'Skip');

    await expect(page.getByRole('tab', { name: 'Explore', selected: true })).toBeVisible();
    for (const name of [placeButton, 'Add dates', 'Filters']) {
      await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
    }
    await expect(page.getByRole('button', { name: 'Remove filter' })).toHaveCount(0);
  });
}

test('the tour turns by swipe and by button, and shows only once', async ({ openApp }) => {
  const page = await openApp({ firstLaunch: true });
  await expect(page.getByLabel('Page 1 of 3')).toBeVisible();
  await page.mouse.move(360, 260);
  await page.mouse.down();
  await page.mouse.move(30, 260, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByLabel('Page 2 of 3')).toBeVisible();
  await press(page, 'Next');
  await expect(page.getByRole('heading', { name: 'Hitch up with people' })).toBeVisible();
  await press(page, 'Get started');

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
});
