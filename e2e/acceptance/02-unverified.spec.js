import { publishListing } from '../support/listings.js';
import { expect, press, shown, test } from '../support/test.js';
import { submitIdPhotos } from '../support/verification.js';

test('2. Signed in but unverified: Request to book routes to ID verification, then on to checkout', async ({
  openApp,
  signUp,
  devConsole,
}) => {
  const listing = await publishListing(await signUp({ name: 'Olivia Hart' }));
  const [startDate, endDate] = await Promise.all(
    [10, 13].map((days) => devConsole.daysFromToday(days)),
  );
  const page = await openApp({
    as: await signUp({ verified: false }),
    path: `/trailers/${listing.id}?startDate=${startDate}&endDate=${endDate}`,
  });

  await press(page, 'Request to book');
  await expect(page.getByRole('heading', { name: 'ID verification' })).toBeVisible();
  await submitIdPhotos(page);
  const payment = page.getByRole('button', { name: 'Continue to payment' });
  await expect(payment).toBeHidden();

  await devConsole.post('/approve-ids');
  await expect(payment).toBeVisible();
  await expect(shown(page, '$40 × 3 days')).toBeVisible();
});
