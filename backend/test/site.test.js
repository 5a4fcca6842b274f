import { encodeCursor } from '../src/database/paging.js';
import { Gazetteer } from '../src/places/gazetteer.js';
import { cityLabel } from '../src/places/places.presenter.js';
import { readCities, readZips } from '../src/places/placeTables.js';
import { toSlug } from '../src/places/placeWords.js';
import { html } from '../src/site/html.js';
import { cloneListing, draftListing, publishListing } from './support/listings.js';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';

const FINGERPRINT = Array(32).fill('AB').join(':');
const api = useTestApi({
  APPLE_TEAM_ID: 'A1B2C3D4E5',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
});
const { agent } = useAgents(api);

const BROWSER_ACCEPT = 'text/html,application/xhtml+xml,*/*;q=0.8';
const MARKUP = '"></script><b>$&</b>';
const DENVER = { lat: 39.7392, lng: -104.9903 };

let host;
let listing;
beforeAll(async () => {
  host = await api.signUp({ name: 'Olivia Ostrowski' });
  listing = await publishListing(host, { plate: '482KLD', pickupNotes: 'Behind the barn.' });
});

const browse = (path) => api.guest.get(path).accept(BROWSER_ACCEPT);

const readPage = async (path, status = 200) =>
  (await api.guest.get(path).expect(status).expect('Content-Type', /html/)).text;

const listStructuredData = (page) =>
  [...page.matchAll(/ld\+json">([^<]*)<\/script>/g)].map(([, json]) => JSON.parse(json));

const listCardPaths = (page) => page.match(/(?<=href=")\/share\/[^"]+/g) ?? [];

test('the html tag escapes values, but not nested templates', () => {
  const items = ['<i>', 0, false, null].map((value) => html`<b>${value}</b>`);
  expect(String(html`${items}`)).toBe('<b>&lt;i&gt;</b><b>0</b><b></b><b></b>');
});

describe('a trailer’s page', () => {
  test('leads to the browser app and the phone app with default settings', async () => {
    const page = await readPage(`/share/${listing.id}`);
    expect(page).toContain(`href="/app/trailers/${listing.id}"`);
    expect(page).toContain(`href="towfolk://trailers/${listing.id}"`);
  });

  test('has preview tags and structured data', async () => {
    const page = await readPage(`/share/${listing.id}`);
    expect(page).toContain(`property="og:image" content="${listing.photos[0].cardUrl}"`);
    expect(page).toContain('$40/day + fees in Austin, TX');
    expect(listStructuredData(page)).toMatchObject([
      { '@type': 'Product', name: listing.title, offers: { price: '40.00' } },
      { '@type': 'BreadcrumbList' },
    ]);
  });

  test('shows nothing private, even to its host', async () => {
    const { text } = await host.get(`/share/${listing.id}`).expect(200);
    expect(text).toContain('Hosted by Olivia O.');
    expect(text).not.toMatch(/Congress|482KLD|barn|Ostrowski|30\.2729|5550142/);
  });

  test('keeps markup in a host’s text as text, in structured data too', async () => {
    const { id } = await publishListing(host, {
      title: MARKUP,
      description: MARKUP,
      rules: MARKUP,
    });
    const pages = await Promise.all([readPage(`/share/${id}`), readPage('/rent/austin-tx')]);
    expect(pages.join()).not.toContain('<b>');
    expect(listStructuredData(pages[0])[0]).toMatchObject({ name: MARKUP, description: MARKUP });
  });

  test('tells nothing of a trailer that isn’t public', async () => {
    const { id, title } = await draftListing(host);
    const { text } = await host.get(`/share/${id}`).expect(404).expect('Content-Type', /html/);
    expect(text).toContain('This trailer isn’t available');
    expect(text).not.toContain(title);
  });

  test('lists the fees that its host may bill', async () => {
    const fees = [{ id: 'cleaning', name: 'Hosing out', priceCents: 40_00 }];
    const { id } = await publishListing(host, { fees });
    expect(await readPage(`/share/${id}`)).toMatch(/Hosing out<\/dt>\s*<dd>\$40/);
  });

  test('links to its host’s other trailers', async () => {
    const owner = await api.signUp();
    const [{ id }, other] = [await publishListing(owner), await publishListing(owner)];
    expect(listCardPaths(await readPage(`/share/${id}`))).toEqual([`/share/${other.id}`]);
  });

  test.each([
    ['paused', (owner, id) => owner.post(`/listings/${id}/pause`)],
    ['deleted', (owner, id) => owner.delete(`/listings/${id}`)],
    [
      'suspended',
      (owner) => agent.post(`/staff/people/${owner.id}/suspend`, { reason: 'Reported twice.' }),
    ],
  ])('leaves the whole site once it is %s', async (_state, hideListing) => {
    const owner = await api.signUp();
    const { id } = await publishListing(owner);
    await hideListing(owner, id);
    await readPage(`/share/${id}`, 404);
    const paths = ['/rent/austin-tx', `/share/${listing.id}`, '/sitemap.xml'];
    const replies = await Promise.all(paths.map((path) => api.guest.get(path).expect(200)));
    expect(replies.map(({ text }) => text).join()).not.toContain(id);
  });

  test('is found despite punctuation after its link', async () => {
    await api.guest.get(`/share/${listing.id}).`).expect('Location', `/share/${listing.id}`);
  });
});

describe('a city’s page', () => {
  test('is linked from the home page', async () => {
    expect(await readPage('/')).toContain('href="/rent/austin-tx"');
  });

  test('links to its trailers, and only to the types that it has', async () => {
    const page = await readPage('/rent/austin-tx');
    expect(listCardPaths(page)).toContain(`/share/${listing.id}`);
    expect(page.match(/(?<=href=")\/rent\/austin-tx\/[^"]+/g)).toEqual(['/rent/austin-tx/utility']);
  });

  test('gives the app the city’s position, so that its search needn’t wait for a look-up', async () => {
    const { lat, lng } = (await api.guest.get('/places', { q: 'Austin, TX' })).body.items[0];
    expect(await readPage('/rent/austin-tx')).toContain(
      `href="/app/?city=Austin%2C+TX&amp;lat=${lat}&amp;lng=${lng}"`,
    );
  });

  test('pages through every trailer once', async () => {
    await cloneListing(api, await publishListing(host, DENVER), 29);
    const firstPage = await readPage('/rent/denver-co');
    const secondPage = await readPage(firstPage.match(/rel="next" href="([^"]+)"/)[1]);
    const paths = [firstPage, secondPage].flatMap(listCardPaths);
    expect([paths.length, new Set(paths).size]).toEqual([30, 30]);
  });

  test('redirects to its first page if a later one has no trailers left', async () => {
    const cursor = encodeCursor([0, listing.id]);
    await api.guest.get('/rent/boise-id', { cursor }).expect('Location', '/rent/boise-id');
  });

  test('offers an alert and hosting if it is empty, and isn’t indexed', async () => {
    const page = await readPage('/rent/boise-id');
    expect(page).toContain('href="/app/city-alerts?city=Boise%2C+ID"');
    expect(page).toMatch(/Tell me when one is listed.*List yours/s);
    expect(page).toContain('content="noindex"');
  });

  test('exists at the slug of every city, and of every ZIP code’s city', () => {
    const gazetteer = api.app.get(Gazetteer);
    const slugs = [...readCities(), ...readZips()].map((place) => toSlug(cityLabel(place)));
    const isResolved = (slug) => toSlug(gazetteer.findCity(slug)?.label ?? '') === slug;
    expect(slugs.filter((slug) => !isResolved(slug)).slice(0, 30)).toEqual([]);
  });

  test.each([
    ['/find?q=+AUSTIN+texas', '/rent/austin-tx'],
    ['/find?q=78701&type=car_hauler', '/rent/austin-tx/car-hauler'],
    ['/find?q=Austin%2C+TX&type=', '/rent/austin-tx'],
    ['/rent/Saint-Louis-MO/', '/rent/st-louis-mo'],
    ['/rent/denver', '/rent/denver-co'],
    ['/rent/austin-tx?cursor=x', '/rent/austin-tx'],
    ['/rent/austin-tx/car-hau', '/rent/austin-tx'],
  ])('%s redirects to %s', async (path, expectedPath) => {
    await api.guest.get(path).expect(302).expect('Location', expectedPath);
  });

  test('a search for an ambiguous name asks which city is meant', async () => {
    expect(await readPage('/find?q=Springfield')).toMatch(/Which one.*springfield-il/s);
  });

  test('a search for an unknown name says so', async () => {
    expect(await readPage('/find?q=Zzqqx')).toContain('No US city or ZIP code matches “Zzqqx”');
  });
});

describe('a cut-off link', () => {
  test.each(['/share/7d1f6f0e-52', '/share/', '/share/%E0%A4', '/rent/aust'])(
    '%s gets a page, whatever the client accepts',
    async (path) => {
      expect(await readPage(path, 404)).toContain('The link may be cut off');
    },
  );

  test.each(['/sha', '/open?pa'])('%s gets a page in a browser', async (path) => {
    await browse(path).expect(404).expect('Content-Type', /html/);
  });

  test('a URL over Node’s header limit gets a page', async () => {
    expect(await readPage(`/?utm_term=${'x'.repeat(20_000)}`, 431)).toContain('too long');
  });

  test('an API client still gets JSON for an unknown route', async () => {
    expect((await api.guest.get('/sha').expect(404)).body.code).toBe('not_found');
  });
});

test.each([
  ['/privacy', 'What we collect'],
  ['/terms', 'What Towfolk is'],
  ['/delete-account', 'Deleting erases your name'],
])('%s says “%s”', async (path, expectedText) => {
  expect(await readPage(path)).toContain(expectedText);
});

test.each([
  ['/privacy.', '/privacy'],
  ['/open?path=trips/1).', '/open?path=trips/1'],
])('%s loses the punctuation of its sentence', async (path, expectedPath) => {
  await browse(path).expect('Location', expectedPath);
});

test('a path that would be read as another host isn’t redirected', async () => {
  await browse('//towfolk.test/terms.').expect(404);
});

describe('the page for a browser without scripts', () => {
  const readMainLinks = async (from) => {
    const page = await readPage(`/needs-scripts?${new URLSearchParams({ from })}`);
    return page.match(/<main.*<\/main>/s)[0].match(/(?<=href=")[^"]*/g);
  };

  test('links to the trailer’s own page, and to a retry', async () => {
    const from = `/app/trailers/${listing.id}/book?startDate=2027-02-01`;
    expect(await readMainLinks(from)).toEqual([`/share/${listing.id}`, from]);
  });

  test('links to the home page from any other screen', async () => {
    expect(await readMainLinks('/app/trips')).toEqual(['/', '/app/trips']);
  });

  test('links to no URL outside the browser app', async () => {
    expect(await readMainLinks('//towfolk.test/app/')).toEqual(['/', '/app/']);
  });
});

describe('a mail link', () => {
  test('opens the browser app on a desktop', async () => {
    await browse('/open?path=trips/1').expect('Location', '/app/trips/1');
  });

  test('offers both apps on a phone', async () => {
    const { text } = await browse('/open?path=trips/1').set('User-Agent', 'iPhone').expect(200);
    expect(text).toMatch(/href="towfolk:\/\/trips\/1".*href="\/app\/trips\/1"/s);
  });
});

describe('the app association files', () => {
  const APPLE_PATH = '/.well-known/apple-app-site-association';
  const ANDROID_PATH = '/.well-known/assetlinks.json';
  const fetchJson = async (path) => (await fetch(api.url + path)).json();

  test('name the iOS app by APPLE_TEAM_ID', async () => {
    const { applinks } = await fetchJson(APPLE_PATH);
    expect(applinks.details[0].appIDs).toEqual(['A1B2C3D4E5.com.towfolk.app']);
  });

  test('name the Android app by ANDROID_CERT_FINGERPRINTS', async () => {
    const [{ target }] = await fetchJson(ANDROID_PATH);
    expect(target.sha256_cert_fingerprints).toEqual([FINGERPRINT]);
  });

  test('are absent without those settings', async () => {
    const { url } = await api.addServer({
      APPLE_TEAM_ID: undefined,
      ANDROID_CERT_FINGERPRINTS: undefined,
    });
    await api.clientFor(null, url).get(APPLE_PATH).expect(404);
    await api.clientFor(null, url).get(ANDROID_PATH).expect(404);
  });
});

describe('a sign', () => {
  test('is a PDF of one page', async () => {
    const { body } = await host.get(`/listings/${listing.id}/sign`).expect('Content-Type', /pdf/);
    expect(body.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });

  test('is refused while its link would lead nowhere', async () => {
    const { id } = await draftListing(host);
    await host.get(`/listings/${id}/sign`).expect(409);
  });
});
