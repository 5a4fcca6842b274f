import { randomUUID } from 'node:crypto';
import { say, threadOn } from '../support/chat.js';
import { AUSTIN, publishListing } from '../support/listings.js';
import { expect, test } from '../support/test.js';

const ROW_COUNT = 1000;
const MAX_MOUNTED_RESULTS = 30;
const MAX_MOUNTED_MESSAGES = 130;

/**
 * Replaces the API's list at `urlPattern` with ROW_COUNT copies of its first item, in one page.
 * Loading them 20 at a time would take most of a minute.
 */
function inflateList(page, urlPattern, getOverrides) {
  return page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    const [template] = (await response.json()).items;
    const items = Array.from({ length: ROW_COUNT }, (_, index) => ({
      ...template,
      id: randomUUID(),
      ...getOverrides(index),
    }));
    await route.fulfill({ response, json: { items, nextCursor: null } });
  });
}

const scrollUntilMounted = (page, locator, deltaY) =>
  expect(async () => {
    await page.mouse.wheel(0, deltaY);
    expect(await locator.count()).toBeGreaterThan(0);
  }).toPass({ intervals: [50] });

test('1,000 search results keep a bounded number of rows mounted', async ({ signUp, openApp }) => {
  await publishListing(await signUp());
  const page = await openApp({
    permissions: ['geolocation'],
    geolocation: { latitude: AUSTIN.lat, longitude: AUSTIN.lng },
    prepare: (newPage) =>
      inflateList(newPage, /\/listings\?/, (index) => ({ title: `Result ${index + 1}.` })),
  });
  await page.getByText('Result 1.').hover();

  await scrollUntilMounted(page, page.getByText(`Result ${ROW_COUNT}.`), 50_000);

  expect(await page.getByText(/^Result \d+\.$/).count()).toBeLessThan(MAX_MOUNTED_RESULTS);
});

test('1,000 messages keep a bounded number of rows mounted', async ({
  signUp,
  openApp,
  servers,
}) => {
  const [owner, renter] = [await signUp(), await signUp({ verified: false })];
  const listing = await publishListing(owner);
  const conversation = await renter.post('/conversations', { listingId: listing.id });
  await say(servers, renter, conversation.id, ['Hello']);
  const page = await openApp({
    as: renter,
    path: `/conversations/${conversation.id}`,
    prepare: (newPage) =>
      inflateList(newPage, /\/messages(\?|$)/, (index) => {
        const seq = ROW_COUNT - index;
        return { seq, text: `Line ${seq}.` };
      }),
  });
  const thread = threadOn(page);
  await thread.getByText(`Line ${ROW_COUNT}.`).hover();

  await scrollUntilMounted(page, thread.getByText(/^Line 7\d\d\.$/), -1400);

  const mountedMessages = thread.getByText(/^Line \d+\.$/);
  await expect.poll(() => mountedMessages.count()).toBeLessThan(MAX_MOUNTED_MESSAGES);
});
