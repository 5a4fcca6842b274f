import { CODE_DIGITS, CODE_TRIES, CODES_PER_HOUR, LONG_CODE_DIGITS } from '@towfolk/domain/staff';
import { signInCodes } from '../src/database/schema/staff.js';
import { AGENT, mailedCode } from './support/staff.js';
import { useTestApi } from './support/testApi.js';

const api = useTestApi();

const requestCode = () => api.guest.post('/staff/auth/code', { email: AGENT }).expect(204);
const enterCode = (code) => api.guest.post('/staff/auth/sign-in', { email: AGENT, code });

describe('after someone else has used up an agent’s short codes', () => {
  beforeEach(async () => {
    await api.db.delete(signInCodes);
    for (let count = 0; count < CODES_PER_HOUR; count++) await requestCode();
    await api.waitForJobs();
  });

  test('further requests and guesses do not invalidate the agent’s long code', async () => {
    const code = await mailedCode(api, AGENT);
    expect(code).toHaveLength(LONG_CODE_DIGITS);
    await requestCode();
    for (let count = 0; count <= CODE_TRIES; count++) await enterCode('00000000').expect(400);
    await enterCode(code).expect(200);
  });

  test('an expired long code is refused, and a new one is mailed', async () => {
    const expiredCode = await mailedCode(api, AGENT);
    await api.db.update(signInCodes).set({ expiresAt: new Date() });
    await enterCode(expiredCode).expect(400);
    await enterCode(await mailedCode(api, AGENT)).expect(200);
  });

  test('codes are short again in the next hour', async () => {
    await api.db.update(signInCodes).set({ windowEndsAt: new Date() });
    expect(await mailedCode(api, AGENT)).toHaveLength(CODE_DIGITS);
  });
});
