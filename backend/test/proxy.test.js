import { CODE_TRIES, CODES_PER_HOUR } from '@towfolk/domain/staff';
import supertest from 'supertest';
import { MAX_DECLINES_PER_HOUR } from '../src/payments/authorizationAttempts.js';
import { AGENT, LEAD, mailedCode } from './support/staff.js';
import { useTestApi } from './support/testApi.js';
import { requestBody, setScene, TEST_CARDS } from './support/trips.js';

const APP_ORIGIN = 'https://app.towfolk.test';
const RATE_LIMIT = 8;

// `api.url` trusts no proxy; `proxiedUrl` is a second server, behind one.
const api = useTestApi({
  TRUSTED_PROXIES: '0',
  CORS_ORIGINS: APP_ORIGIN,
  REQUESTS_PER_MINUTE: String(RATE_LIMIT),
});
let proxiedUrl;

beforeAll(async () => {
  proxiedUrl = (await api.addServer({ TRUSTED_PROXIES: 1 })).url;
});

/** Sends `requestCount` concurrent requests, and returns the number of responses by status code. */
async function countStatuses(requestCount, sendRequest) {
  const requests = Array.from({ length: requestCount }, (_, index) => sendRequest(index));
  const counts = {};
  for (const { status } of await Promise.all(requests)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

describe('response headers', () => {
  test.each(['/health', '/me', '/no-such-route'])('secure the response to %s', async (path) => {
    const { headers } = await api.guest.get(path);
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("script-src 'self';"),
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.stringContaining('max-age=31536000'),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
    });
    expect(headers).not.toHaveProperty('x-powered-by');
  });

  test('let the back office load photos from PUBLIC_URL at any host', async () => {
    const { headers } = await api.guest.get('/backoffice/');
    expect(headers['content-security-policy']).toContain(
      `img-src 'self' data: ${api.settings.PUBLIC_URL};`,
    );
  });

  test('don’t upgrade requests to HTTPS if PUBLIC_URL is plain HTTP', async () => {
    const { url } = await api.addServer({ PUBLIC_URL: 'http://staging.towfolk.test' });
    const { headers } = await supertest(url).get('/backoffice/');
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });
});

describe('a CORS preflight', () => {
  const sendPreflight = (origin) =>
    supertest(api.url)
      .options('/bookings')
      .set({ Origin: origin, 'Access-Control-Request-Method': 'POST' });

  test('allows an origin in CORS_ORIGINS', async () => {
    const { headers } = await sendPreflight(APP_ORIGIN);
    expect(headers['access-control-allow-origin']).toBe(APP_ORIGIN);
  });

  test.each([`${APP_ORIGIN}.other.test`, 'http://app.towfolk.test', 'null'])(
    'doesn’t allow %s',
    async (origin) => {
      const { headers } = await sendPreflight(origin);
      expect(headers).not.toHaveProperty('access-control-allow-origin');
    },
  );
});

describe('the request rate limit', () => {
  const searchAsGuest = (url, forwardedFor) =>
    supertest(url).get('/places').query({ q: 'Austin' }).set('X-Forwarded-For', forwardedFor);

  test('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const counts = await countStatuses(RATE_LIMIT + 1, (index) =>
      searchAsGuest(api.url, `192.0.2.${index}`),
    );
    expect(counts).toEqual({ 200: RATE_LIMIT, 429: 1 });
  });

  test('counts guests behind a trusted proxy separately', async () => {
    const counts = await countStatuses(RATE_LIMIT + 1, (index) =>
      searchAsGuest(proxiedUrl, `192.0.2.${index}`),
    );
    expect(counts).toEqual({ 200: RATE_LIMIT + 1 });
  });

  test('ignores addresses that a guest forges before the proxy’s entry', async () => {
    const counts = await countStatuses(RATE_LIMIT + 1, (index) =>
      searchAsGuest(proxiedUrl, `192.0.2.${index}, 198.51.100.1`),
    );
    expect(counts).toEqual({ 200: RATE_LIMIT, 429: 1 });
  });

  test('counts the addresses of one IPv6 /64 together', async () => {
    const counts = await countStatuses(RATE_LIMIT + 1, (index) =>
      searchAsGuest(proxiedUrl, `2001:db8::${index + 1}`),
    );
    expect(counts).toEqual({ 200: RATE_LIMIT, 429: 1 });
  });

  test('counts an account’s requests from all addresses together', async () => {
    const client = api.clientFor((await api.signUp()).token, proxiedUrl);
    const counts = await countStatuses(RATE_LIMIT + 1, (index) =>
      client.get('/me').set('X-Forwarded-For', `192.0.2.${index}`),
    );
    expect(counts).toEqual({ 200: RATE_LIMIT, 429: 1 });
  });
});

describe('two servers share the limit', () => {
  const createAlternatingClient = (index, token) =>
    api.clientFor(token, index % 2 ? proxiedUrl : api.url);

  test('on mailed staff codes', async () => {
    for (let index = 0; index < CODES_PER_HOUR + 3; index++) {
      await createAlternatingClient(index).post('/staff/auth/code', { email: LEAD }).expect(204);
      await api.waitForJobs();
    }
    // The short codes, and then one long code.
    expect(await api.mailTo(LEAD)).toHaveLength(CODES_PER_HOUR + 1);
  });

  test('on attempts at a staff code', async () => {
    const code = await mailedCode(api, AGENT);
    const wrongCode = code.replace(/^./, (digit) => (digit === '0' ? '1' : '0'));
    await countStatuses(CODE_TRIES, (index) =>
      createAlternatingClient(index).post('/staff/auth/sign-in', { email: AGENT, code: wrongCode }),
    );
    const { body } = await api.guest.post('/staff/auth/sign-in', { email: AGENT, code });
    expect(body.code).toBe('code_spent');
  });

  test('on declined cards', async () => {
    const { renter, listing } = await setScene(api);
    const counts = await countStatuses(MAX_DECLINES_PER_HOUR + 3, (index) =>
      createAlternatingClient(index, renter.token).post(
        '/bookings',
        requestBody(listing, { card: TEST_CARDS.declined }),
      ),
    );
    expect(counts).toEqual({ 402: MAX_DECLINES_PER_HOUR, 429: 3 });
  });
});
