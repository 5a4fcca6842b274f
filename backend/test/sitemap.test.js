import { eq } from 'drizzle-orm';
import { users } from '../src/database/schema/accounts.js';
import {
  countFiles,
  LISTINGS_PER_SITEMAP,
  MAX_LISTINGS_PER_SITEMAP,
} from '../src/site/sitemaps.js';
import { cloneListing, draftListing, publishListing } from './support/listings.js';
import { pathOf, useTestApi } from './support/testApi.js';

const api = useTestApi();

const CLONE_COUNT = 3 * LISTINGS_PER_SITEMAP;
const DENVER = { lat: 39.7392, lng: -104.9903 };

let listing;
beforeAll(async () => {
  const host = await api.signUp();
  listing = await publishListing(host);
  await draftListing(host, { type: 'dump' });
});

async function readSitemapPaths(path) {
  const { text } = await api.guest.get(path).expect(200).expect('Content-Type', /xml/);
  return text.match(/(?<=<loc>)[^<]+/g).map(pathOf);
}

test('robots.txt names the sitemap', async () => {
  const { text } = await api.guest.get('/robots.txt').expect(200);
  expect(text).toContain('Sitemap: https://api.towfolk.test/sitemap.xml');
});

test('a small sitemap is one file of the public pages', async () => {
  expect(await readSitemapPaths('/sitemap.xml')).toEqual([
    ...['/', '/privacy', '/terms', '/delete-account'],
    ...['/rent/austin-tx', '/rent/austin-tx/utility', `/share/${listing.id}`],
  ]);
});

test('a city is listed once, with a page for each type that a renter can book', async () => {
  const [host, suspendedHost] = [await api.signUp(), await api.signUp()];
  for (const type of ['dump', 'dump', 'boat']) await publishListing(host, { ...DENVER, type });
  await publishListing(suspendedHost, { ...DENVER, type: 'utility' });
  await api.db.update(users).set({ suspendedAt: new Date() }).where(eq(users.id, suspendedHost.id));

  const paths = await readSitemapPaths('/sitemap.xml');

  expect(paths.filter((path) => path.includes('denver')).sort()).toEqual([
    '/rent/denver-co',
    '/rent/denver-co/boat',
    '/rent/denver-co/dump',
  ]);
});

test('a large sitemap is an index of files that list every page once', async () => {
  const earlierPaths = await readSitemapPaths('/sitemap.xml');
  await cloneListing(api, listing, CLONE_COUNT);

  const filePaths = await readSitemapPaths('/sitemap.xml');
  const paths = (await Promise.all(filePaths.map(readSitemapPaths))).flat();

  expect(paths).toEqual(expect.arrayContaining(earlierPaths));
  expect(paths).toHaveLength(earlierPaths.length + CLONE_COUNT);
  expect(new Set(paths).size).toBe(paths.length);
});

test('listings whose ids share a prefix are all listed', async () => {
  await api.database.pool.query(
    `update listings set id = overlay(id::text placing '01900000' from 1)::uuid where lat is null and status = 'active'`,
  );

  const filePaths = await readSitemapPaths('/sitemap.xml');
  expect(filePaths.length).toBeLessThanOrEqual(8);
  const paths = (await Promise.all(filePaths.map(readSitemapPaths))).flat();

  expect(paths.filter((path) => path.startsWith('/share/01900000'))).toHaveLength(CLONE_COUNT);
});

test('a file name from when there were fewer listings returns a bounded file', async () => {
  const paths = await readSitemapPaths('/sitemap-1-of-1.xml');
  expect(paths.filter((path) => path.startsWith('/share'))).toHaveLength(MAX_LISTINGS_PER_SITEMAP);
});

test.each(['0-of-4', '5-of-4', '1-of-x'])('/sitemap-%s.xml is refused', async (name) => {
  expect((await api.guest.get(`/sitemap-${name}.xml`)).status).toBe(400);
});

function countFilesFor(listingCount) {
  const boundary = Math.floor((LISTINGS_PER_SITEMAP / listingCount) * 2 ** 32);
  return countFiles(boundary.toString(16).padStart(8, '0'));
}

test.each([1001, 10_000, 79_000, 1_000_000, 30_000_000])(
  '%d listings average 500 to 1,000 a file',
  (listingCount) => {
    const averageCount = listingCount / countFilesFor(listingCount);
    expect(averageCount).toBeGreaterThanOrEqual(500);
    expect(averageCount).toBeLessThanOrEqual(1000);
  },
);

test('the index stays within the format’s 50,000 files', () => {
  expect(countFilesFor(200_000_000)).toBeLessThanOrEqual(50_000);
});
