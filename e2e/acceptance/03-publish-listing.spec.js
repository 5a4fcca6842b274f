import { expect, press, shown, supplyPhotos, test } from '../support/test.js';

const BOISE = { latitude: 43.6168, longitude: -116.2024 };

test('3. Verified owner with no listings: a $40 utility listing is published and found nearby', async ({
  openApp,
  signUp,
}) => {
  const page = await openApp({ as: await signUp({ name: 'Olive Hart' }), path: '/host' });
  await press(page, 'List your trailer');

  await page.getByRole('radio', { name: 'Utility' }).click();
  await press(page, 'Next');
  await page.getByLabel('Length').fill('12 ft');
  await page.getByLabel('Capacity').fill('3,000 lb');
  await page.getByRole('radio', { name: '2″ ball' }).click();
  await page.getByRole('checkbox', { name: 'Ramp gate' }).click();
  await press(page, 'Next');
  await supplyPhotos(page, () => press(page, 'Choose from library'), 2);
  await expect(page.getByRole('button', { name: 'Edit photo 2' })).toBeVisible();
  await expect(page.getByLabel('Uploading')).toHaveCount(0);
  await press(page, 'Next');
  await page.getByRole('button', { name: 'Start it for me' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Olive’s garden hauler');
  await press(page, 'Next');
  await press(page, 'Enter a city or ZIP code');
  await page.getByLabel('City or ZIP code').fill('boise');
  await press(page, 'Boise, ID');
  await page.getByLabel('Street address').fill('700 W Jefferson St');
  await press(page, 'Next');
  await page.getByLabel('Price per day').fill('40');
  await expect(shown(page, 'A renter pays $132 for 3 days; you get $120.')).toBeVisible();
  await expect(shown(page, 'There are too few utility trailers')).toBeVisible();
  await press(page, 'Next');
  await page.getByRole('checkbox', { name: 'Strap down every load.' }).click();
  await press(page, 'Next');
  await press(page, 'Next');
  await expect(shown(page, 'Hosted by Olive H.')).toBeVisible();
  await press(page, 'Publish');
  await expect(shown(page, 'Your trailer is live')).toBeVisible();

  const guest = await openApp({ geolocation: BOISE, permissions: ['geolocation'] });
  const result = guest.getByRole('button', { name: /Olive’s garden hauler.*\$40/ });
  await expect(result).toContainText('3,000 lb · 12 ft · 2″ ball');
  await result.click();
  await expect(shown(guest, 'Strap down every load.')).toBeVisible();
  await expect(guest.getByText('Jefferson')).toHaveCount(0);
});
