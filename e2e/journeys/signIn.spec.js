import { expect, press, shown, signInWithGoogle, test } from '../support/test.js';

test('a newcomer signs in, gives a phone number and is back where they were', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/sign-in' });
  await signInWithGoogle(page, { name: 'Nora Bennett', email: 'nora.b@towfolk.test' });
  await press(page, 'Continue');
  await expect(shown(page, 'Enter a 10-digit US phone number.')).toBeVisible();
  await page.getByLabel('Mobile phone').fill('+1 5125550142');
  await expect(page.getByLabel('Mobile phone')).toHaveValue('(512) 555-0142');
  await press(page, 'Continue');
  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
});

test('a refused sign-in and an unreachable server each leave a retry message', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/sign-in' });
  const [chooser] = await Promise.all([
    page.waitForEvent('popup'),
    press(page, 'Continue with Google'),
  ]);
  await chooser.getByRole('link', { name: 'Refuse the sign-in' }).click();
  await expect(shown(page, 'Google didn’t sign you in. Try again.')).toBeVisible();

  await page.route('**/auth/google', (route) => route.abort());
  await signInWithGoogle(page, { name: 'Nora Bennett', email: 'nora.c@towfolk.test' });
  await expect(shown(page, 'We can’t reach Towfolk.')).toBeVisible();
});

test('a session that the server ended returns the person to sign-in', async ({
  openApp,
  signUp,
}) => {
  const sam = await signUp({ verified: false });
  const page = await openApp({ as: sam });
  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
  await sam.post('/auth/sign-out');
  await expect(shown(page, 'You were signed out.')).toBeVisible();
});
