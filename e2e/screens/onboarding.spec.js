import { randomUUID } from 'node:crypto';
import { checkScreen } from '../support/screenCheck.js';
import { expect, press, shown, signInWithGoogle, supplyPhotos, test } from '../support/test.js';

test('sign-in and profile completion', async ({ openApp }) => {
  const page = await openApp({ path: '/sign-in' });
  await expect(shown(page, 'Continue with Google')).toBeVisible();
  await checkScreen(page, 'sign-in');
  await signInWithGoogle(page, { name: 'Wendy Okafor', email: `${randomUUID()}@towfolk.test` });
  await expect(page.getByLabel('Mobile phone')).toBeVisible();
  await checkScreen(page, 'complete-profile');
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
