import { randomUUID } from 'node:crypto';
import { publishListing } from '../support/listings.js';
import { checkScreen } from '../support/screenCheck.js';
import { approveId } from '../support/staff.js';
import { expect, press, shown, signInWithGoogle, supplyPhotos, test } from '../support/test.js';
import { submitIdPhotos } from '../support/verification.js';

test('sign-in and profile completion', async ({ openApp }) => {
  const page = await openApp({ path: '/sign-in' });
  await expect(shown(page, 'Continue with Google')).toBeVisible();
  await checkScreen(page, 'sign-in');
  await signInWithGoogle(page, { name: 'Wendy Okafor', email: `${randomUUID()}@towfolk.test` });
  await expect(page.getByLabel('Mobile phone')).toBeVisible();
  await checkScreen(page, 'complete-profile');
});

test('an outdated app asks for an update, and carries on after it', async ({ openApp, signUp }) => {
  const page = await openApp({ as: await signUp({ name: 'Wendy Okafor' }), path: '/profile' });
  const json = { code: 'app_outdated', message: 'Update Towfolk to keep going.' };
  await page.route('**/me', (route) => route.fulfill({ status: 503, json }));
  await page.reload();
  await expect(shown(page, 'Update Towfolk')).toBeVisible();
  await checkScreen(page, 'update');

  await page.unroute('**/me');
  await press(page, 'Update now');
  await expect(shown(page, 'Wendy Okafor')).toBeVisible();
});

test('ID verification', async ({ openApp, signUp, devConsole }) => {
  const page = await openApp({ as: await signUp({ verified: false }), path: '/verification' });
  await expect(shown(page, 'Verify your ID')).toBeVisible();
  await checkScreen(page, 'verification');

  await press(page, 'Start verification');
  await checkScreen(page, 'verification-photo');
  for (const captureButtonName of ['Take photo', 'Take selfie']) {
    await supplyPhotos(page, () => press(page, captureButtonName));
    await press(page, 'Use this photo');
  }
  await checkScreen(page, 'verification-submit');

  await press(page, 'Submit for review');
  await expect(shown(page, 'We’re checking your ID')).toBeVisible();
  await checkScreen(page, 'verification-pending');
  await devConsole.post('/approve-ids');
  await expect(shown(page, 'You’re verified')).toBeVisible();
});

test('a checkout outlasts a restart, an ID review and a renewal', async ({
  openApp,
  openOffice,
  signUp,
  devConsole,
}) => {
  const listing = await publishListing(await signUp());
  const renter = await signUp({ name: 'Edna Pruitt', verified: false });
  const [startDate, expiresOn, endDate] = await Promise.all(
    [5, 6, 8].map(devConsole.daysFromToday),
  );
  const path = `/trailers/${listing.id}/book?startDate=${startDate}&endDate=${endDate}`;
  const firstPage = await openApp({ as: renter, path });
  await submitIdPhotos(firstPage);
  await expect(shown(firstPage, listing.title)).toBeVisible();
  await checkScreen(firstPage, 'verification-waiting-checkout');
  await firstPage.close();

  const office = await openOffice();
  await approveId(office, renter.name, expiresOn);
  const page = await openApp({ as: renter, path: '/notifications' });
  await shown(page, 'Your ID is verified').click();
  await expect(page.getByRole('button', { name: 'Add a new ID' })).toBeVisible();
  await page.getByRole('button', { name: 'Add a note to the host' }).click();
  await page.getByLabel('Note to the host').fill('Hauling a mower.');
  await checkScreen(page, 'checkout-id-expires');

  await press(page, 'Add a new ID');
  await expect(shown(page, 'Start verification')).toBeVisible();
  await checkScreen(page, 'verification-renewal');
  await submitIdPhotos(page);
  await devConsole.post('/approve-ids');
  await expect(shown(page, 'You’re verified')).toBeVisible();
  await checkScreen(page, 'verification-approved');
  await press(page, 'Continue booking');
  await expect(page.getByRole('button', { name: 'Continue to payment' })).toBeVisible();
  await expect(page.getByLabel('Note to the host')).toHaveValue('Hauling a mower.');
});
