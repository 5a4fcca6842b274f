import { randomUUID } from 'node:crypto';
import { Database } from '../../src/database/database.js';
import { AUSTIN } from '../support/listings.js';
import { useTestApi } from '../support/testApi.js';
import { requestBody, setScene } from '../support/trips.js';

// Empty values select the defaults.
const api = useTestApi({ REQUESTS_PER_MINUTE: '' });

describe('by default', () => {
  const countRemainingRequests = async (forwardedFor) => {
    const request = api.guest.get('/places', { q: 'Austin' });
    const { headers } = await request.set('X-Forwarded-For', forwardedFor);
    return Number(headers['x-ratelimit-remaining']);
  };

  test('guests behind proxies on a private network are counted separately', async () => {
    const remainingCount = await countRemainingRequests('192.0.2.1, 10.0.0.5');
    expect(await countRemainingRequests('192.0.2.2, 10.0.0.5')).toBe(remainingCount);
  });

  test('a guest can’t forge an address', async () => {
    const remainingCount = await countRemainingRequests('192.0.2.3, 198.51.100.1');
    expect(await countRemainingRequests('192.0.2.4, 198.51.100.1')).toBe(remainingCount - 1);
  });

  test('an address, which many guests may share, gets ten times an account’s limit', async () => {
    const sam = await api.signUp();
    await sam.get('/listings', AUSTIN).expect('X-RateLimit-Limit', '600');
    await api.guest.get('/listings', AUSTIN).expect('X-RateLimit-Limit', '6000');
  });

  test('an idle connection outlives a load balancer’s', async () => {
    await api.guest
      .get('/health')
      .set('Connection', 'keep-alive')
      .expect('Keep-Alive', 'timeout=620');
  });
});

describe('past the rate limit', () => {
  let guest;
  beforeAll(async () => {
    guest = api.clientFor(null, (await api.addServer({ GUEST_REQUESTS_PER_MINUTE: 1 })).url);
  });

  test('photos are still served', async () => {
    const [photoId] = await (await api.signUp()).uploadPhotos('listing');
    await guest.get(`/photos/${photoId}/card`).expect(200);
    await guest.get(`/photos/${photoId}/thumb`).expect(200);
  });

  test('a site page is refused with a page that offers a retry', async () => {
    await guest.get('/terms').expect(200);
    const { text } = await guest.get('/terms').expect(429).expect('Content-Type', /html/);
    expect(text).toContain('href="">Try again');
  });

  test('the refusal says when to retry', async () => {
    await guest.get('/listings', AUSTIN).expect(200);
    const { body, headers } = await guest.get('/listings', AUSTIN).expect(429);
    expect([body.retryAfterSeconds, headers['retry-after']]).toEqual([60, '60']);
  });
});

describe('under load', () => {
  let scene;
  beforeAll(async () => {
    scene = await setScene(api);
  });
  afterEach(() => jest.restoreAllMocks());

  const setWaitingShare = (share) =>
    jest
      .spyOn(Database.prototype, 'waitingCount', 'get')
      .mockReturnValue(share * api.settings.MAX_WAITING_REQUESTS);

  test('browsing is shed first, with Retry-After', async () => {
    setWaitingShare(1 / 4);
    await api.guest.get('/listings', AUSTIN).expect(503).expect('Retry-After', '2');
    await scene.renter.get('/me').expect(200);
  });

  test('a booking succeeds while every read is shed', async () => {
    setWaitingShare(1 / 2);
    await scene.renter.get('/me').expect(503);
    await scene.renter.post('/bookings', requestBody(scene.listing)).expect(201);
  });

  test('writes are shed at MAX_WAITING_REQUESTS', async () => {
    setWaitingShare(1);
    await scene.renter.post('/bookings', requestBody(scene.listing)).expect(503);
  });

  test('a site page is shed with a page', async () => {
    setWaitingShare(1);
    const request = api.guest.get('/rent/austin-tx');
    await request.expect(503).expect('Content-Type', /html/).expect('Retry-After', '2');
  });

  test('a shed URL that ends in punctuation isn’t redirected', async () => {
    setWaitingShare(1);
    await api.guest.get('/find?q=St.').expect(503);
  });

  test('a page’s stylesheet is never shed', async () => {
    const [stylesheetPath] = (await api.guest.get('/')).text.match(/\/site\/\w+\/site\.css/);
    setWaitingShare(1);
    await api.guest.get(stylesheetPath).expect(200);
  });

  test('the health check and photos are never shed', async () => {
    setWaitingShare(1);
    await api.guest.get('/health').expect(200);
    await api.guest.get(`/photos/${randomUUID()}/card`).expect(404);
  });
});
