import { say } from '../support/chat.js';
import { AUSTIN } from '../support/listings.js';
import { savedOn } from '../support/signal.js';
import { expect, shown, test } from '../support/test.js';
import { acceptedTrip } from '../support/trips.js';

const MESSAGE_TEXT = 'The gate code is 4471';

test('cached screens draw before the network answers', async ({ openApp, signUp, servers }) => {
  const { renter, owner, booking } = await acceptedTrip(signUp);
  await say(servers, owner, booking.conversationId, [MESSAGE_TEXT]);
  const page = await openApp({
    as: renter,
    path: '/trips',
    permissions: ['geolocation'],
    geolocation: { latitude: AUSTIN.lat, longitude: AUSTIN.lng },
  });

  async function expectDataOnEachScreen() {
    await expect(shown(page, booking.title)).toBeVisible();
    await page.getByRole('tab', { name: /^Inbox/ }).click();
    await expect(shown(page, MESSAGE_TEXT)).toBeVisible();
    await page.getByRole('tab', { name: /^Explore/ }).click();
    await shown(page, '/day').click();
    await expect(shown(page, 'Hosted by')).toBeVisible();
  }

  await expectDataOnEachScreen();
  // Of these screens' responses, only the last one has this field.
  await expect.poll(() => savedOn(page)).toContain('"handoverHours"');

  // /health still answers, so the app stays online while every other request stays pending.
  const isDataRequest = (url) => url.origin === servers.apiUrl && url.pathname !== '/health';
  const pendingPaths = [];
  await page.route(isDataRequest, (route) =>
    pendingPaths.push(new URL(route.request().url()).pathname),
  );
  await page.goto('/trips', { waitUntil: 'domcontentloaded' });

  await expectDataOnEachScreen();
  expect(pendingPaths).toEqual(expect.arrayContaining(['/bookings', '/inbox', '/listings']));
});
