import { publishListing } from '../support/listings.js';
import { checkScreen } from '../support/screenCheck.js';
import { expect, press, shown, test } from '../support/test.js';

// Each is outside the search radius of every other test's listings.
const ANCHORAGE = { lat: 61.2181, lng: -149.9003 };
const BILLINGS = { lat: 45.7833, lng: -108.5007 };

const SITE_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];

const followLink = (page, name) => page.getByRole('main').getByRole('link', { name }).click();

test('the site leads from its home page to a trailer in the app', async ({
  openApp,
  signUp,
  servers,
}) => {
  const { title } = await publishListing(await signUp(), ANCHORAGE);
  const page = await openApp({ path: servers.apiUrl });
  await checkScreen(page, 'site-home', SITE_VIEWPORTS);

  await page.getByLabel('Where').fill('anchorage ak');
  await press(page, 'Find a trailer');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    'Trailer rentals in Anchorage, AK',
  );
  await checkScreen(page, 'site-city', SITE_VIEWPORTS);

  await followLink(page, title);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
  await checkScreen(page, 'site-trailer', SITE_VIEWPORTS);

  await followLink(page, 'See dates and book');
  await expect(page.getByRole('button', { name: 'Save trailer' }).last()).toBeVisible();
});

test('an empty city’s page sets an alert, which a new listing there sends', async ({
  openApp,
  signUp,
  servers,
}) => {
  const page = await openApp({ as: await signUp(), path: `${servers.apiUrl}/rent/billings-mt` });
  await followLink(page, 'Tell me when one is listed');
  await press(page, 'Tell me when one is listed');
  await expect(shown(page, 'Alert on for Billings, MT')).toBeVisible();
  await checkScreen(page, 'city-alerts');

  await publishListing(await signUp(), BILLINGS);

  await expect(shown(page, 'A trailer is listed near Billings, MT')).toBeVisible();
});

test('a host copies an ad and downloads a sign', async ({ openApp, signUp, servers }) => {
  const host = await signUp();
  const { id } = await publishListing(host);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openApp({ as: host, path: `/host/listings/${id}`, permissions });
  await page.getByRole('button', { name: /Ad and sign/ }).click();
  await expect(shown(page, 'Classified ad')).toBeVisible();
  await checkScreen(page, 'ad-and-sign');

  await press(page, 'Copy ad');
  await expect(shown(page, 'Ad copied')).toBeVisible();
  const adText = await page.evaluate(() => navigator.clipboard.readText());
  expect(adText).toContain(`${servers.apiUrl}/share/${id}`);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Download the sign'),
  ]);
  expect(download.suggestedFilename()).toBe('towfolk-sign.pdf');
});
