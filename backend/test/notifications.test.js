import { once } from 'node:events';
import { eq } from 'drizzle-orm';
import { users } from '../src/database/schema/accounts.js';
import { Mailer } from '../src/mail/mailer.js';
import { Notifier } from '../src/notifications/notifier.js';
import { allPages, startConversation } from './support/chat.js';
import { useTestApi } from './support/testApi.js';
import { acceptTrip, requestTrip } from './support/trips.js';
import { waitUntil } from './support/waitUntil.js';

const RATE_LIMIT = 25;
const api = useTestApi({ REQUESTS_PER_MINUTE: String(RATE_LIMIT) });

const PAYOUT = {
  kind: 'payout',
  title: '$120.00 is on its way',
  body: 'For Jan 15',
  link: '/host',
};
const notify = ({ id }, more) =>
  api.database.transaction((tx) =>
    api.app.get(Notifier).notify(tx, { userId: id, ...PAYOUT, ...more }),
  );
const unreadOf = async (person) => (await person.get('/notifications/unread')).body.count;
const subjectsFor = async ({ email }) => (await api.mailTo(email)).map(({ subject }) => subject);

test('a notice is listed, pushed and mailed with its link, once for its key', async () => {
  const sam = await api.signUp();
  const pushed = once(await sam.connect(), 'notification:push');
  await Promise.all([notify(sam, { onceKey: 'a' }), notify(sam, { onceKey: 'a' })]);
  expect(await pushed).toMatchObject([PAYOUT]);
  expect(await allPages(sam, '/notifications')).toMatchObject([{ ...PAYOUT, read: false }]);
  const withLink = expect.stringContaining('https://api.towfolk.test/open?path=host');
  expect(await api.mailTo(sam.email)).toMatchObject([{ text: withLink, html: withLink }]);
});

test('a mail that is sent again keeps its Message-ID', async () => {
  const recipient = await api.signUp();
  const { transport } = api.app.get(Mailer);
  const sendMail = transport.sendMail.bind(transport);
  await api.waitForJobs();
  jest.spyOn(transport, 'sendMail').mockImplementationOnce(async (mail) => {
    await sendMail(mail);
    throw new Error('The SMTP reply was lost');
  });
  await notify(recipient);
  await waitUntil('the mail is sent again', async () => (await subjectsFor(recipient)).length > 1);
  await notify(recipient);
  const [first, repeat, next] = (await api.mailTo(recipient.email)).map((mail) => mail.messageId);
  expect(repeat).toBe(first);
  expect(next).not.toBe(first);
});

test('a mailed notice links to the notification settings', async () => {
  const recipient = await api.signUp();
  await notify(recipient);
  const settingsLink = expect.stringContaining('/open?path=settings/notifications');
  expect(await api.mailTo(recipient.email)).toMatchObject([
    { text: settingsLink, html: settingsLink },
  ]);
});

test('a mail link redirects to its screen in the app', async () => {
  const reply = await api.guest.get('/open?path=settings/notifications').expect(302);
  expect(reply.headers.location).toBe('towfolk://settings/notifications');
});

test.each(['//other.test', 'https://other.test', 'host\r\nX-Header: 1'])(
  'a mail link with the path %j is rejected',
  async (path) => {
    const reply = await api.guest.get('/open', { path });
    expect(reply.status).toBe(400);
  },
);

test('only its person can mark a notification read, alone or with all the others', async () => {
  const [sam, stranger] = [await api.signUp(), await api.signUp()];
  for (const title of ['One', 'Two', 'Three']) await notify(sam, { title });
  const listed = await allPages(sam, '/notifications', { limit: 2 });
  expect(listed.map(({ title }) => title)).toEqual(['Three', 'Two', 'One']);
  await stranger.post('/notifications/read', { id: listed[1].id }).expect(204);
  await sam.post('/notifications/read', { id: listed[0].id }).expect(204);
  expect(await unreadOf(sam)).toBe(2);
  await sam.post('/notifications/read', {}).expect(204);
  expect(await unreadOf(sam)).toBe(0);
});

test('a setting silences one kind on one channel, and never the list', async () => {
  const sam = await api.signUp();
  const turnOff = (kind, channel) =>
    sam.patch('/notifications/settings', { kind, channel, enabled: false });
  await Promise.all([turnOff('payout', 'push'), turnOff('review', 'email')]);
  await turnOff('account', 'email').expect(400);
  expect((await sam.get('/notifications/settings')).body).toMatchObject({
    payout: { push: false, email: true },
    review: { push: true, email: false },
  });

  const firstPush = once(await sam.connect(), 'notification:push');
  await notify(sam);
  await notify(sam, { kind: 'review', title: 'How was your trip?' });
  expect(await firstPush).toMatchObject([{ kind: 'review' }]);
  expect(await subjectsFor(sam)).toEqual([PAYOUT.title]);
  expect(await unreadOf(sam)).toBe(2);
});

test('messages that stay unread are mailed together, once', async () => {
  const { renter, owner, listing } = await startConversation(api);
  await renter.say('Read at once');
  await owner.read();
  expect(await unreadOf(owner)).toBe(0);
  await api.advanceHours(1);
  await renter.say('Hello?');
  await renter.say('Anyone there?');
  await api.advanceHours(0.2);
  expect(await subjectsFor(owner)).toEqual([]);

  await Promise.all([api.advanceHours(0.1), api.advanceHours(0)]);
  await api.advanceHours(1);
  expect(await subjectsFor(owner)).toEqual([
    `2 unread messages from Riley C. about “${listing.title}”`,
  ]);
});

test('a conversation has one notification, which names the trailer', async () => {
  const { renter, owner, listing } = await startConversation(api);
  await renter.say('Hello?');
  await renter.say('Still here');
  expect(await allPages(owner, '/notifications')).toMatchObject([
    { title: `Message from Riley C. about “${listing.title}”`, body: 'Still here' },
  ]);
});

test('a request’s note that was never opened doesn’t stop later mail', async () => {
  const { renter, owner, listing } = await startConversation(api);
  await acceptTrip(owner, await requestTrip(renter, listing, { note: 'For a sofa' }));
  await api.advanceHours(1);
  await renter.say('Which gate?');
  await api.advanceHours(0.3);
  const mails = await api.mailTo(owner.email);
  expect(mails.filter(({ text }) => text.includes('Which gate?'))).toHaveLength(1);
});

test('answering a request marks only the host’s notification read', async () => {
  const { renter, owner, listing } = await startConversation(api);
  await acceptTrip(owner, await requestTrip(renter, listing));
  const request = (await allPages(owner, '/notifications')).find(({ kind }) => kind === 'request');
  expect([request.read, await unreadOf(renter)]).toEqual([true, 1]);
});

test('reading a path marks the notifications of that screen and its parents', async () => {
  const sam = await api.signUp();
  const links = ['/trips/1', '/trips/1/review', '/trips/1/inspection/return', '/trips/2'];
  for (const link of links) await notify(sam, { link });
  await sam.post('/notifications/read', { path: '/trips/1/review' }).expect(204);
  const readItems = (await allPages(sam, '/notifications')).filter(({ read }) => read);
  expect(readItems.map(({ link }) => link)).toEqual(['/trips/1/review', '/trips/1']);
});

test('a mail server that is down delays the mail and nothing else', async () => {
  const sam = await api.signUp();
  const refusing = jest.spyOn(api.app.get(Mailer).transport, 'sendMail');
  refusing.mockRejectedValue(new Error('connect ECONNREFUSED'));
  await notify(sam);
  expect([await subjectsFor(sam), await unreadOf(sam)]).toEqual([[], 1]);

  refusing.mockRestore();
  await api.waitForJobs();
  await api.database.pool.query(`update pgboss.job set start_after = now() where state = 'retry'`);
  expect(await subjectsFor(sam)).toEqual([PAYOUT.title]);
});

test('a push token follows the phone’s person, and leaves the account on sign-out', async () => {
  const [sam, nora] = [await api.signUp(), await api.signUp()];
  const tokensOf = async ({ id }) =>
    (await api.db.select().from(users).where(eq(users.id, id)))[0].pushTokens;
  const register = (person) =>
    person.put('/notifications/push-token', { token: 'phone-1' }).expect(204);
  await register(sam);
  await register(sam);
  expect(await tokensOf(sam)).toEqual(['phone-1']);
  await register(nora);
  expect([await tokensOf(sam), await tokensOf(nora)]).toEqual([[], ['phone-1']]);
  await nora.post('/auth/sign-out').expect(204);
  expect(await tokensOf(nora)).toEqual([]);
});

test('a flood of messages is refused past the rate limit, for its sender alone', async () => {
  const { renter, owner } = await startConversation(api);
  const answers = await Promise.all(Array.from({ length: RATE_LIMIT + 1 }, () => renter.say('Hi')));
  expect(answers.pop().error).toMatchObject({ status: 429, code: 'rate_limited' });
  expect((await owner.say('Hello')).seq).toBe(RATE_LIMIT + 1);
});
