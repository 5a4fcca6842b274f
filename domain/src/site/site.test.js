import { buildClassifiedAd, toAppPath } from './index.js';

test.each([
  ['share/abc', '/trailers/abc'],
  ['/share/abc?startDate=2027-03-01', '/trailers/abc?startDate=2027-03-01'],
  ['/open?path=trips/abc', '/trips/abc'],
  ['/open?path=host%3Fview%3Dfleet&utm_source=mail', '/host?view=fleet'],
  ['/app', '/'],
  ['/app?city=Austin', '/?city=Austin'],
  ['/app/trips/abc', '/trips/abc'],
  ['/appearance', '/appearance'],
  ['trips/abc', '/trips/abc'],
])('toAppPath maps %s to %s', (serverPath, expected) => {
  expect(toAppPath(serverPath)).toBe(expected);
});

test('a classified ad has the rates, specs and link, and nothing private', () => {
  const listing = {
    ...{ type: 'utility', title: '12 ft utility', description: 'Light and tidy.' },
    ...{ capacityLb: 3000, lengthFt: 12, hitch: 'ball_2in', specs: {}, gear: ['straps'] },
    ...{ dayPriceCents: 40_00, weekPriceCents: 200_00, minDays: 2, approxCity: 'Austin, TX' },
    ...{ address: '1100 Congress Ave', plate: '482KLD', accessCode: '4821' },
  };
  expect(buildClassifiedAd(listing, 'https://towfolk.test/share/1')).toEqual({
    title: 'For rent: 12 ft utility',
    body: `Light and tidy.

$40/day, $200/week, plus fees
Minimum rental: 2 days
Pickup in Austin, TX

- Capacity: 3,000 lb
- Length: 12 ft
- Hitch: 2″ ball
- Included: Ratchet straps

See open dates and book on Towfolk:
https://towfolk.test/share/1`,
  });
});
