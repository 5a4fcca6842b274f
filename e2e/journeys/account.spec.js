import { publishListing } from '../support/listings.js';
import { expect, press, shown, signInWithGoogle, supplyPhotos, test } from '../support/test.js';

async function ask(page, question) {
  await page.getByLabel('Your question').fill(question);
  await page.keyboard.press('Enter');
}

test('a guest asks about a trailer, then signs up and finds the exchange in a ticket', async ({
  openApp,
  signUp,
}) => {
  const listing = await publishListing(await signUp());
  const page = await openApp({ path: `/trailers/${listing.id}` });
  await page.getByRole('button', { name: 'Ask assistant' }).click();
  await ask(page, 'what size ball');
  await expect(shown(page, 'It takes a 2″ ball hitch')).toBeVisible();
  await ask(page, 'got a recipe for chili');
  await expect(shown(page, 'I don’t have a good answer')).toBeVisible();

  await press(page, 'Talk to support');
  await signInWithGoogle(page, { name: 'Gus Tran', email: 'gus.t@towfolk.test' });
  await page.getByLabel('Mobile phone').fill('5125550142');
  await press(page, 'Continue');
  await expect(page).toHaveURL(/conversations/);
  await expect(shown(page, 'what size ball')).toBeVisible();
  await expect(shown(page, 'It takes a 2″ ball hitch')).toBeVisible();
});

test('Help can be searched and read without signal', async ({ openApp }) => {
  const page = await openApp({ path: '/profile' });
  await expect(shown(page, 'One account to rent and host')).toBeVisible();
  // A browser downloads Help once Profile is shown.
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('/help-')),
  );
  await page.context().setOffline(true);
  await press(page, 'Help');
  await page.getByLabel('Search Help').fill('saftey chains');
  await page.getByRole('button', { name: 'safety chains' }).click();
  await expect(shown(page, 'Cross the chains in an X')).toBeInViewport();
});

test('a member adds a photo, deletes the account and comes back as someone new', async ({
  openApp,
  signUp,
}) => {
  const sam = await signUp();
  const page = await openApp({ as: sam, path: '/profile' });
  await press(page, 'Personal details');
  await press(page, 'Add a photo');
  await supplyPhotos(page, () => press(page, 'Choose from library'));
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await press(page, 'Back');

  await press(page, 'Delete account');
  await press(page, 'Delete my account');
  await press(page, 'Delete for good');
  await expect(shown(page, 'One account to rent and host')).toBeInViewport();
  await press(page, 'Sign in');
  await signInWithGoogle(page, sam);
  await expect(shown(page, 'Welcome to Towfolk')).toBeVisible();
});
