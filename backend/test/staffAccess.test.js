import { once } from 'node:events';
import { CODE_TRIES, CODES_PER_HOUR } from '@towfolk/domain/staff';
import { signInCodes } from '../src/database/schema/staff.js';
import { AuditLog } from '../src/staff/audit/auditLog.js';
import {
  AGENT,
  LEAD,
  mailedCode,
  signInStaff,
  statusesOf,
  submitId,
  useAgents,
} from './support/staff.js';
import { pathOf, useTestApi } from './support/testApi.js';

const api = useTestApi();
const { agent, lead } = useAgents(api);

describe('staff sign-in', () => {
  const ask = (email) => api.guest.post('/staff/auth/code', { email });
  const enter = (code, email = AGENT) => api.guest.post('/staff/auth/sign-in', { email, code });
  const otherThan = (code) => code.replace(/\d$/, (digit) => (Number(digit) + 1) % 10);

  beforeEach(() => api.db.delete(signInCodes));

  test('a code works once, however it is typed', async () => {
    const code = await mailedCode(api, AGENT);
    const typed = ` ${code.slice(0, 4)} ${code.slice(4)} `;
    const twice = [1, 2].map(() => enter(typed, ` ${AGENT.toUpperCase()}`));
    expect(await statusesOf(twice)).toEqual([200, 400]);
  });

  test('no table, job or log line holds the code', async () => {
    const code = await mailedCode(api, AGENT);
    const { rows: jobs } = await api.database.pool.query('select data, output from pgboss.job');
    const codes = await api.db.select().from(signInCodes);
    expect(codes[0].codeHash).toHaveLength(64);
    expect(JSON.stringify([jobs, codes, api.logLines])).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  test('a code lasts ten minutes, and a newer one replaces it', async () => {
    const older = await mailedCode(api, AGENT);
    const before = Date.now();
    const newer = await mailedCode(api, AGENT);
    const [{ expiresAt }] = await api.db.select().from(signInCodes);
    expect(expiresAt - before).toBeGreaterThanOrEqual(600_000);
    expect(expiresAt - Date.now()).toBeLessThanOrEqual(600_000);
    await enter(older).expect(400);

    await api.db.update(signInCodes).set({ expiresAt: new Date() });
    expect((await enter(newer).expect(400)).body.code).toBe('code_spent');
  });

  test('five tries lock a code, also when they come at once', async () => {
    const code = await mailedCode(api, AGENT);
    const guesses = await Promise.all(Array.from({ length: 7 }, () => enter(otherThan(code))));
    expect(guesses.filter(({ body }) => body.code === 'code_wrong')).toHaveLength(CODE_TRIES - 1);
    expect((await enter(code).expect(400)).body.code).toBe('code_spent');
  });

  test('replies and limits are the same for an address that isn’t staff', async () => {
    async function repliesTo(email) {
      const replies = [];
      for (let count = 0; count <= CODES_PER_HOUR; count++) replies.push(await ask(email));
      replies.push(await enter('00000000', email));
      return replies.map(({ status, body }) => ({ status, body }));
    }
    const forStaff = await repliesTo(AGENT);
    expect(forStaff.map(({ status }) => status)).toEqual([204, 204, 204, 204, 204, 204, 400]);
    expect(await repliesTo('outsider@towfolk.test')).toEqual(forStaff);
    expect(await api.mailTo('outsider@towfolk.test')).toEqual([]);
  });

  test('a staff session and an app session never stand in for each other', async () => {
    const namesake = await api.signUp({ email: AGENT });
    await namesake.get('/staff/queues').expect(401);
    await namesake.post('/staff/auth/sign-out').expect(401);
    await agent.get('/me').expect(401);
    await agent.post('/support/tickets', { text: 'Hello' }).expect(401);
  });

  test('signing out ends the session and closes its socket', async () => {
    const leaver = await signInStaff(api);
    const closed = once(await leaver.connect(), 'disconnect');
    await leaver.post('/staff/auth/sign-out').expect(204);
    await closed;
    await leaver.get('/staff/queues').expect(401);
  });
});

describe('ID verification', () => {
  const name = 'Nora Bennett';
  const accountOf = async (person) => (await person.get('/me').expect(200)).body;
  const auditOf = async ({ id }) => (await agent.get('/staff/audit', { userId: id })).body.items;

  async function applicant() {
    const person = await api.signUp({ name, idStatus: 'none' });
    return { ...person, check: `/staff/ids/${await submitId(api, person)}` };
  }

  test('an ID joins the queue, and its approval opens the gate at once', async () => {
    const queueChanged = once(await agent.connect(), 'changed');
    const nora = await applicant();
    await queueChanged;
    const { ids } = (await agent.get('/staff/queues').expect(200)).body;
    expect(ids).toEqual({ count: 1, oldestAt: api.clock.now().toISOString() });
    await nora.post('/listings', {}).expect(403);

    await agent.post(`${nora.check}/approve`, { name }).expect(204);
    await nora.post('/listings', {}).expect(201);
    expect((await agent.get('/staff/ids')).body.items).toEqual([]);
    expect(await api.mailTo(nora.email)).toMatchObject([{ subject: 'Your ID is verified' }]);
  });

  test('the photos come only from the call that the audit log records', async () => {
    const nora = await applicant();
    for (const path of ['/staff/ids', nora.check]) {
      expect((await agent.get(path).expect(200)).text).not.toContain('signature');
    }
    expect(await auditOf(nora)).toEqual([]);

    const { front } = (await lead.get(`${nora.check}/photos`).expect(200)).body;
    await api.guest.get(pathOf(front.url)).expect(200);
    await api.guest.get(pathOf(front.url).split('?')[0]).expect(404);
    expect(await auditOf(nora)).toMatchObject([{ action: 'id_viewed', staffEmail: LEAD }]);
  });

  test('a rejection gives its reason, and can’t decide the ID that follows it', async () => {
    const nora = await applicant();
    await agent.post(`${nora.check}/reject`, { reason: '  ' }).expect(400);
    await agent.post(`${nora.check}/reject`, { reason: 'Too blurry.' }).expect(204);
    expect(await accountOf(nora)).toMatchObject({
      idStatus: 'rejected',
      idRejectReason: 'Too blurry.',
    });

    const second = await submitId(api, nora);
    await lead.post(`${nora.check}/approve`, { name }).expect(409);
    expect(await accountOf(nora)).toMatchObject({ idStatus: 'pending', idRejectReason: null });
    expect((await agent.get(`/staff/ids/${second}`)).body.rejections).toMatchObject([
      { reason: 'Too blurry.' },
    ]);
  });

  test('an approval holds only for the name that the agent saw', async () => {
    const nora = await applicant();
    await nora.patch('/me', { name: 'Someone Else' }).expect(200);
    const { body } = await agent.post(`${nora.check}/approve`, { name }).expect(409);
    expect(body.code).toBe('name_changed');
    expect((await agent.get(nora.check)).body.status).toBe('pending');
    expect(await auditOf(nora)).toEqual([]);

    const racer = await applicant();
    await Promise.all([
      agent.post(`${racer.check}/approve`, { name }),
      racer.patch('/me', { name: 'Someone Else' }).expect(200),
    ]);
    expect((await accountOf(racer)).idStatus).not.toBe('verified');
  });

  test('of two agents who decide at once, one is heard', async () => {
    const nora = await applicant();
    const decisions = [
      agent.post(`${nora.check}/approve`, { name }),
      lead.post(`${nora.check}/reject`, { reason: 'Expired.' }),
    ];
    expect(await statusesOf(decisions)).toEqual([204, 409]);
    expect(await auditOf(nora)).toHaveLength(1);
    expect(await api.mailTo(nora.email)).toHaveLength(1);
  });

  test('an action that can’t be recorded doesn’t happen', async () => {
    const nora = await applicant();
    jest.spyOn(api.app.get(AuditLog), 'record').mockRejectedValueOnce(new Error('Disk full'));
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await agent.post(`${nora.check}/approve`, { name }).expect(500);
    jest.restoreAllMocks();
    expect((await accountOf(nora)).idStatus).toBe('pending');
    expect(await api.mailTo(nora.email)).toEqual([]);
  });

  test('a submission takes two of one’s own ID photos, once', async () => {
    const [nora, other] = await Promise.all([api.signUp({ idStatus: 'none' }), api.signUp()]);
    const [front, selfie] = await nora.uploadPhotos('id', 2);
    const [avatar] = await nora.uploadPhotos('avatar');
    const theirs = await other.uploadPhotos('id', 2);
    const submit = (person, frontPhotoId, selfiePhotoId) =>
      person.post('/verification', { frontPhotoId, selfiePhotoId });

    for (const wrong of [undefined, front, avatar, theirs[0]]) {
      expect((await submit(nora, front, wrong).expect(400)).body.fields).toHaveProperty(
        'selfiePhotoId',
      );
    }
    expect(await statusesOf([submit(nora, front, selfie), submit(nora, front, selfie)])).toEqual([
      201, 201,
    ]);
    await submit(nora, selfie, front).expect(409);
    await submit(other, ...theirs).expect(409);
  });
});
