import { formatDayRange } from '@towfolk/domain/format';
import { pickDates } from '../support/calendar.js';
import { publishListing } from '../support/listings.js';
import { expect, press, shown, signInWithGoogle, test } from '../support/test.js';

test('a guest looks through the photos, copies the link, and saves the trailer by signing in', async ({
  openApp,
  signUp,
}) => {
  const owner = await signUp();
  const renter = await signUp({ verified: false });
  const photoIds = await owner.uploadPhotos('listing', 2);
  const { id, title } = await publishListing(owner, { photoIds });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openApp({ path: `/trailers/${id}`, permissions });

  await press(page, 'Open photo 1 of 2');
  await press(page, 'Next photo');
  await expect(shown(page, '2 of 2')).toBeVisible();
  await press(page, 'Close photos');

  await press(page, 'Share');
  await expect(shown(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    new RegExp(`/share/${id}$`),
  );

  await press(page, 'Save trailer');
  await signInWithGoogle(page, renter);
  await expect.poll(async () => (await renter.get('/saved-trailers/ids')).ids).toEqual([id]);
  await page.goto('/saved');
  await expect(shown(page, title)).toBeVisible();
});

test('a vehicle outlasts a restart, and its verdict and the dates follow to checkout', async ({
  openApp,
  signUp,
  devConsole,
}) => {
  const { id } = await publishListing(await signUp());
  const page = await openApp({ as: await signUp(), path: `/trailers/${id}` });
  await shown(page, 'Can I tow it?').click();
  await page.getByRole('checkbox', { name: 'Pintle' }).click();
  await press(page, 'Save vehicle');
  await expect(shown(page, 'It needs a 2″ ball hitch')).toBeVisible();
  await page.goto(`/trailers/${id}`);

  const [startDate, endDate] = await Promise.all([40, 43].map(devConsole.daysFromToday));
  await press(page, 'Request to book');
  await pickDates(page, { startDate, endDate });
  await expect(shown(page, 'Continue to payment')).toBeVisible();
  await expect(shown(page, '$132.00')).toBeVisible();
  await expect(shown(page, 'Not a match for your setup')).toBeVisible();

  await press(page, 'Close');
  await expect(shown(page, formatDayRange(startDate, endDate))).toBeVisible();
});

test('a link to a tab, opened on first launch, is reached after the tour', async ({ openApp }) => {
  const page = await openApp({ firstLaunch: true, path: '/host' });
  await press(page, 'Skip');
  await expect(page.getByRole('tab', { name: 'Host', selected: true })).toBeVisible();
});
