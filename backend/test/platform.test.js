import { readSettings } from '../src/config/settings.js';
import { Mailer } from '../src/mail/mailer.js';
import { startConversation } from './support/chat.js';
import { TEST_START, useTestApi } from './support/testApi.js';

const api = useTestApi();

test('the health check answers with the server’s time', async () => {
  const reply = await api.guest.get('/health').expect(200);
  expect(new Date(reply.headers['x-server-time'])).toEqual(new Date(TEST_START));
});

test('each missing or wrong setting is named', () => {
  expect(() => readSettings({ SESSION_SECRET: 'short' })).toThrow(
    /DATABASE_URL is not set[^]*SESSION_SECRET: must be at least 32/,
  );
});

test('broken and oversized JSON get a message that quotes none of it', async () => {
  const broken = await api.guest.post('/auth/google').type('json').send('{"idToken": hunter2');
  expect([broken.status, broken.body.code]).toEqual([400, 'malformed_request']);
  expect(broken.text).not.toMatch('hunter2');
  const huge = await api.guest.post('/auth/google', { idToken: 'x'.repeat(101_000) }).expect(413);
  expect(huge.body.message).toMatch('100 kB');
});

test('the log holds no token and no query string', async () => {
  const sam = await api.signUp();
  await sam.get('/me', { lat: '30.123456' }).expect(200);
  const log = JSON.stringify(api.logLines);
  expect(log).toMatch('"path":"/me"');
  expect(log).not.toMatch(sam.token);
  expect(log).not.toMatch('30.123456');
});

test('mail goes out only after a commit, and its text stays text', async () => {
  const mail = {
    to: 'sam@towfolk.test',
    subject: '<b>x</b>\r\nBcc: a@b.test',
    paragraphs: ['<b>x</b>'],
  };
  const send = (tx) => api.app.get(Mailer).send(tx, mail);
  await expect(
    api.database.transaction((tx) => send(tx).then(() => tx.rollback())),
  ).rejects.toThrow();
  await api.database.transaction(send);
  const received = await api.mailTo(mail.to);
  expect(received).toHaveLength(1);
  expect(received[0].subject).toBe('<b>x</b> Bcc: a@b.test');
  expect(received[0].html).toMatch('&lt;b&gt;x&lt;/b&gt;');
  expect(received[0].html).not.toMatch('<b>x');
});

describe('compression', () => {
  const getEncoding = async (client, path) =>
    (await client.get(path).set('Accept-Encoding', 'gzip').expect(200)).headers['content-encoding'];

  test('applies to a large JSON reply', async () => {
    const { id, renter } = await startConversation(api);
    for (let count = 0; count < 8; count += 1) await renter.say('Is it free? '.repeat(160));
    expect(await getEncoding(renter, `/conversations/${id}/messages`)).toBe('gzip');
  });

  test('skips a small JSON reply', async () => {
    expect(await getEncoding(api.guest, '/places?q=spring')).toBeUndefined();
  });

  test('applies to a small page', async () => {
    expect(await getEncoding(api.guest, '/delete-account')).toBe('gzip');
  });
});
