import { TRAILER_TYPE_IDS } from '@towfolk/domain/catalog';
import { readCities, readStates } from '../src/places/placeTables.js';
import { listIdPrefixes, LISTINGS_PER_SITEMAP, MAX_SITEMAP_URLS } from '../src/site/sitemaps.js';
import { cloneListing, draftListing, publishListing } from './support/listings.js';
import { pathOf, useTestApi } from './support/testApi.js';

const api = useTestApi();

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

test('a large sitemap is an index of files that list every page once', async () => {
  const earlierPaths = await readSitemapPaths('/sitemap.xml');
  await cloneListing(api, listing, LISTINGS_PER_SITEMAP);

  const filePaths = await readSitemapPaths('/sitemap.xml');
  const paths = (await Promise.all(filePaths.map(readSitemapPaths))).flat();

  expect(paths).toEqual(expect.arrayContaining(earlierPaths));
  expect(paths).toHaveLength(earlierPaths.length + LISTINGS_PER_SITEMAP);
  expect(new Set(paths).size).toBe(paths.length);
});

test.each([10_000, 79_000, 1_000_000, 50_000_000])(
  '%d listings fit the format’s limits',
  (listingCount) => {
    const boundary = Math.floor((LISTINGS_PER_SITEMAP / listingCount) * 2 ** 32);
    const fileCount = listIdPrefixes(boundary.toString(16).padStart(8, '0')).length;
    expect(Math.max(fileCount, listingCount / fileCount)).toBeLessThan(MAX_SITEMAP_URLS / 2);
  },
);

test('a state’s file fits the format’s limit with every type in every city', () => {
  const cities = readCities();
  const cityCounts = readStates().map(
    ({ code }) => cities.filter(({ state }) => state === code).length,
  );
  expect(Math.max(...cityCounts) * (TRAILER_TYPE_IDS.length + 1)).toBeLessThan(MAX_SITEMAP_URLS);
});
