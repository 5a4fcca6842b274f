import { createHostFixture } from '../support/hostFixture.js';
import { checkScreen } from '../support/screenCheck.js';
import { expect, press, shown, test } from '../support/test.js';

let fixture;

test.beforeAll(async ({ servers }) => {
  fixture = await createHostFixture(servers);
});

test('host invitation', async ({ openApp }) => {
  const page = await openApp({ path: '/host' });
  await expect(shown(page, 'Listing is free')).toBeVisible();
  await checkScreen(page, 'host-invitation');
});

test('dashboard listings and their menu', async ({ openApp }) => {
  const page = await openApp({ as: fixture.owner, path: '/host' });
  await expect(shown(page, 'Last 90 days')).toBeVisible();
  await checkScreen(page, 'host-listings');
  await press(page, `More for ${fixture.listing.title}`);
  await expect(shown(page, 'Duplicate')).toBeInViewport();
  await checkScreen(page, 'host-listing-menu');
  await press(page, 'Delete');
  await press(page, 'Delete for good');
  await expect(shown(page, 'Pause it instead')).toBeInViewport();
  await checkScreen(page, 'host-delete-refused');
});

test('dashboard requests and their answers', async ({ openApp }) => {
  const page = await openApp({ as: fixture.owner, path: '/host?view=requests' });
  await expect(shown(page, 'Overlaps 1 other request')).toBeVisible();
  await checkScreen(page, 'host-requests');
  await shown(page, /^Accept$/).click();
  await expect(shown(page, 'This declines 1 other request')).toBeInViewport();
  await checkScreen(page, 'host-accept');
  await press(page, 'Not now');
  await shown(page, /^Decline$/).click();
  await expect(shown(page, 'Needs repair')).toBeInViewport();
  await checkScreen(page, 'host-decline');
});

test('dashboard agenda and fleet calendar', async ({ openApp }) => {
  const page = await openApp({ as: fixture.owner, path: '/host?view=agenda' });
  await expect(shown(page, 'Pickup at 9 AM')).toBeVisible();
  await checkScreen(page, 'host-agenda');
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByRole('button', { name: ', requested,' })).toHaveCount(2);
  await checkScreen(page, 'host-fleet-calendar');
});

test('dashboard payout totals', async ({ openApp }) => {
  const page = await openApp({ as: fixture.owner, path: '/host?view=trailers' });
  await expect(shown(page, '$120 on the way')).toBeVisible();
  await checkScreen(page, 'host-payouts');
});

for (const [screenName, path, expectedText] of [
  ['host-attention', '/host/attention', 'Can I pay cash?'],
  ['host-earnings', '/host/earnings', 'Pending'],
]) {
  test(screenName, async ({ openApp }) => {
    const page = await openApp({ as: fixture.owner, path });
    await expect(shown(page, expectedText)).toBeVisible();
    await checkScreen(page, screenName);
  });
}

test('payout account and its form', async ({ openApp }) => {
  const page = await openApp({ as: fixture.owner, path: '/payout-account' });
  await expect(shown(page, 'See your payouts')).toBeVisible();
  await checkScreen(page, 'payout-account');
  await press(page, 'Change account');
  await expect(page.getByLabel('Routing number')).toBeVisible();
  await checkScreen(page, 'payout-account-form');
});

test('the dashboard’s tabs stay in view at the end of a list', async ({ openApp }) => {
  const page = await openApp({ as: fixture.owner, path: '/host?view=requests', width: 320 });
  await shown(page, 'You earn $120').hover();
  await page.mouse.wheel(0, 2000);
  await expect(shown(page, 'You earn $120')).not.toBeInViewport();
  await expect(page.getByRole('tab', { name: 'Upcoming' })).toBeInViewport();
});
