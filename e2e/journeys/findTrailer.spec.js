import { pickDates } from '../support/calendar.js';
import { publishListing } from '../support/listings.js';
import { searchNear } from '../support/search.js';
import { expect, press, shown, test } from '../support/test.js';

const SAN_JUAN = { lat: 18.44, lng: -66.06 };
const PONCE = { lat: 18.01, lng: -66.61 };
const PAGO_PAGO = { lat: -14.28, lng: -170.7 };

test('someone with gravel to move finds a dump trailer through the guide and the map', async ({
  signUp,
  openApp,
  devConsole,
}) => {
  const owner = await signUp();
  const dump = { type: 'dump', capacityLb: 7000 };
  await Promise.all([
    publishListing(owner, { ...SAN_JUAN, title: 'Light utility' }),
    publishListing(owner, { ...SAN_JUAN, ...dump, title: 'City dump', dayPriceCents: 110_00 }),
    publishListing(owner, { ...PONCE, ...dump, title: 'South dump', dayPriceCents: 90_00 }),
    publishListing(owner, { ...PONCE, ...dump, title: 'Big dump', dayPriceCents: 150_00 }),
  ]);
  const page = await openApp();
  await searchNear(page, 'san juan', 'San Juan, PR');
  await press(page, 'Add dates');
  await pickDates(page, {
    startDate: await devConsole.daysFromToday(5),
    endDate: await devConsole.daysFromToday(7),
  });
  await expect(shown(page, 'Light utility')).toBeVisible();

  await press(page, 'Help me choose');
  await press(page, 'Gravel, soil or debris');
  await page.getByRole('radio', { name: /2 yards of gravel/ }).click();
  await press(page, 'Show dump trailers');
  await expect(shown(page, '$242 total')).toBeVisible();
  await expect(shown(page, 'Light utility')).toBeHidden();

  await press(page, 'Map');
  await expect(page.getByRole('button', { name: /^1 trailer in San Juan, PR/ })).toBeVisible();
  const poncePin = page.getByRole('button', { name: '2 trailers in Ponce, PR, from $90 a day' });
  await expect(poncePin).toBeHidden();
  await expect(async () => {
    await press(page, 'Zoom out');
    await press(page, 'Search this area');
    await expect(shown(page, 'Searching…')).toBeHidden();
    expect(await poncePin.count()).toBe(1);
  }).toPass();
  await poncePin.press('Enter');
  await page.getByRole('button', { name: /South dump/ }).click();
  await expect(page.getByRole('button', { name: 'Request to book' })).toBeVisible();
  await expect(shown(page, '$198 total')).toBeVisible();
});

test('two results fit, more load under a folding header, and they keep their place behind another screen', async ({
  signUp,
  openApp,
}) => {
  const owner = await signUp();
  const photoIds = await owner.uploadPhotos('listing');
  await Promise.all(
    Array.from({ length: 24 }, () => publishListing(owner, { ...PAGO_PAGO, photoIds })),
  );
  const page = await openApp();
  const laterPages = [];
  page.on('request', (request) => request.url().includes('cursor=') && laterPages.push(request));
  await searchNear(page, 'pago pago', 'Pago Pago, AS');
  const typeStrip = page.getByRole('radiogroup', { name: 'Trailer type' });
  const secondResult = page.getByRole('button', { name: /\/day/ }).nth(1);
  const { y, height } = await secondResult.boundingBox();
  const tabBar = await page.getByRole('tab', { name: 'Explore' }).boundingBox();
  expect(y + height).toBeLessThan(tabBar.y);

  const list = await secondResult.evaluateHandle((card) => {
    let element = card;
    while (globalThis.getComputedStyle(element).overflowY !== 'auto')
      element = element.parentElement;
    return element;
  });
  const getScrollTop = () => list.evaluate(({ scrollTop }) => scrollTop);
  await secondResult.hover();
  await page.mouse.wheel(0, 2200);
  await expect.poll(getScrollTop).toBe(2200);
  await expect(typeStrip).not.toBeInViewport();
  await page.mouse.wheel(0, -200);
  await expect(typeStrip).toBeInViewport();
  await expect.poll(getScrollTop).toBe(2000);

  await press(page, 'Map');
  await expect(page.getByRole('button', { name: /^10\+ trailers in Pago Pago/ })).toBeVisible();
  await press(page, 'Back');
  await expect.poll(getScrollTop).toBe(2000);
  expect(laterPages).toHaveLength(0);

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 5000);
  await expect.poll(() => laterPages.length).toBe(1);
});
