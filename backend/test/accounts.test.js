import { once } from 'node:events';
import { JwtService } from '@nestjs/jwt';
import { startLocalIssuer } from '../../dev/standIns/localIssuer.js';
import { useTestApi } from './support/testApi.js';

const api = useTestApi();
const account = { sub: 'google-1', email: 'sam@towfolk.test', name: 'Sam Rivera' };
const signIn = async (issuing) => api.guest.post('/auth/google', { idToken: await issuing });

test('signing in twice finds the same account', async () => {
  const first = await signIn(api.issuer.issueIdToken(account));
  const second = await signIn(api.issuer.issueIdToken(account));
  expect(first.body.user).toMatchObject({ name: 'Sam Rivera', phone: null, idStatus: 'none' });
  expect((await api.clientFor(second.body.token).get('/me')).body.id).toBe(first.body.user.id);
});

test.each([
  ['another audience', { aud: 'another-app' }],
  ['another issuer', { iss: 'https://issuer.example' }],
  ['a past expiry', { exp: 1_000_000_000 }],
])('a token with %s is refused', async (_flaw, claims) => {
  const reply = await signIn(api.issuer.issueIdToken(account, claims));
  expect([reply.status, reply.body.code]).toEqual([401, 'sign_in_refused']);
});

test('a token signed with another key is refused', async () => {
  const otherIssuer = await startLocalIssuer();
  const reply = await signIn(otherIssuer.issueIdToken(account, { iss: api.issuer.url }));
  otherIssuer.close();
  expect(reply.status).toBe(401);
});

test('signing out ends the session and closes its socket', async () => {
  const sam = await api.signUp();
  const closed = once(await sam.connect(), 'disconnect');
  await sam.post('/auth/sign-out').expect(204);
  await closed;
  await sam.get('/me').expect(401);
  await expect(sam.connect()).rejects.toThrow('signed_out');
});

test('a recently used token is refused from the instant it expires', async () => {
  const sam = await api.signUp();
  const jwt = api.app.get(JwtService);
  const { sub } = jwt.decode(sam.token);
  const client = api.clientFor(await jwt.signAsync({ sub }, { expiresIn: 30 }));
  await client.get('/me').expect(200);
  const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
  const { status } = await client.get('/me');
  dateSpy.mockRestore();
  expect(status).toBe(401);
});

test('a phone number is stored one way, and a wrong one is refused at its field', async () => {
  const sam = await api.signUp();
  expect((await sam.patch('/me', { phone: '(737) 555-0199' })).body).toMatchObject({
    phone: '+17375550199',
    idStatus: 'verified',
  });
  expect((await sam.patch('/me', { phone: '555' })).body.fields).toEqual({
    phone: 'Enter a 10-digit US phone number.',
  });
});

test('a new name needs a new verification', async () => {
  const sam = await api.signUp();
  expect((await sam.patch('/me', { name: ' Sam  Rivera ' })).body.idStatus).toBe('verified');
  expect((await sam.patch('/me', { name: 'Sam Ortiz' })).body.idStatus).toBe('none');
});
