// Every address in this file belongs to one of its two servers, whether or not the filter works.
import { gzipSync } from 'node:zlib';
import express from 'express';
import { listen } from '../../dev/listen.js';
import { createCalendarFetcher } from '../src/calendars/calendarFetcher.js';

const PUBLIC_HOST = '127.0.0.1';
const CALENDAR = 'BEGIN:VCALENDAR\r\nEND:VCALENDAR\r\n';

// The filter's allow list matches the literal address, so its IPv4-mapped form stays private.
const toPrivateUrl = (url) => url.replace(PUBLIC_HOST, `[::ffff:${PUBLIC_HOST}]`);
const resolveToLoopback = (_hostname, _options, callback) =>
  callback(null, [{ address: PUBLIC_HOST, family: 4 }]);

let site;
let privateServer;
let privateRequestCount = 0;

beforeAll(async () => {
  privateServer = await listen(
    express().use((_request, response) => {
      privateRequestCount += 1;
      response.send(CALENDAR);
    }),
  );
  site = await listen(
    express()
      .get('/calendar', (_request, response) => response.send(`\ufeff${CALENDAR}`))
      .get('/moved', (_request, response) => response.redirect('/calendar'))
      .get('/loop', (_request, response) => response.redirect('/loop'))
      .get('/to-private', (_request, response) =>
        response.redirect(toPrivateUrl(privateServer.url)),
      )
      .get('/status/:code', ({ params }, response) => response.sendStatus(Number(params.code)))
      .get('/compressed', (_request, response) =>
        response.set('Content-Encoding', 'gzip').send(gzipSync(Buffer.alloc(3_000_000))),
      )
      .get('/stalled', (_request, response) => response.write('BEGIN:VCALENDAR')),
  );
});

afterAll(() => [site, privateServer].forEach((server) => server.close()));

const fetchFromSite = (path, options) =>
  createCalendarFetcher({
    agentOptions: { allowIPAddressList: [PUBLIC_HOST] },
    ...options,
  }).fetchText(site.url + path);

test('a redirect is followed, and a byte order mark is removed', async () => {
  expect(await fetchFromSite('/moved')).toBe(CALENDAR);
});

test.each([
  ['http://127.0.0.1'],
  ['https://127.0.0.1'],
  ['http://2130706433'],
  ['http://[::ffff:127.0.0.1]'],
  ['http://site.test'],
])('%s is refused before any request is sent', async (origin) => {
  const fetcher = createCalendarFetcher({ agentOptions: { lookup: resolveToLoopback } });
  const url = `${origin}:${new URL(privateServer.url).port}`;
  await expect(fetcher.fetchText(url)).rejects.toMatchObject({ code: 'private_address' });
  expect(privateRequestCount).toBe(0);
});

test('a redirect to a private address is refused', async () => {
  await expect(fetchFromSite('/to-private')).rejects.toMatchObject({ code: 'private_address' });
  expect(privateRequestCount).toBe(0);
});

test.each([
  ['/status/403', 'sign_in_required'],
  ['/status/404', 'not_found'],
  ['/status/503', 'site_error'],
  ['/loop', 'unreachable'],
  ['/compressed', 'too_large'],
])('%s fails with %s', async (path, code) => {
  await expect(fetchFromSite(path)).rejects.toMatchObject({ code });
});

test('the timeout covers the response body', async () => {
  await expect(fetchFromSite('/stalled', { timeoutMs: 200 })).rejects.toMatchObject({
    code: 'timeout',
  });
});
