import { signInStaff } from './support/staff.js';
import { useTestApi } from './support/testApi.js';

const api = useTestApi({ MIN_APP_VERSION: '2.9.0' });

let user;
beforeAll(async () => {
  user = await api.signUp();
});

test.each(['2.9.0', '2.10.0', '10.0.0'])('serves version %s', async (version) => {
  await user.get('/me').set('X-App-Version', version).expect(200);
});

test('refuses an older version, also before sign-in', async () => {
  const { body } = await api.guest.get('/top-cities').set('X-App-Version', '2.8.11').expect(503);
  expect(body.code).toBe('app_outdated');
});

test('tells version 1.0.0, which names no version, to update with a status that it retries', async () => {
  const { body } = await user.get('/me').expect(503);
  expect(body.message).toMatch(/^Update Towfolk/);
});

test('refuses the socket of an older version without signing it out', async () => {
  await expect(user.connect()).rejects.toThrow('app_outdated');
});

test('accepts the socket of a current version', async () => {
  expect((await user.connect({ appVersion: '2.9.0' })).connected).toBe(true);
});

test('serves a guest that names no version', async () => {
  await api.guest.get('/health').expect(200);
});

test('serves the back office', async () => {
  const agent = await signInStaff(api);
  await agent.get('/staff/queues').expect(200);
  expect((await agent.connect()).connected).toBe(true);
});
