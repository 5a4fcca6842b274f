import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Conversations } from '../src/chat/conversations.js';
import { MessageLog } from '../src/chat/messageLog.js';
import { SupportThreads } from '../src/chat/supportThreads.js';
import { EventRelay } from '../src/realtime/eventRelay.js';
import { Realtime } from '../src/realtime/realtime.js';
import { allPages, joinConversation, startConversation } from './support/chat.js';
import { pathOf, useTestApi } from './support/testApi.js';
import { acceptedTrip, acceptTrip, requestBody, requestTrip } from './support/trips.js';
import { waitUntil } from './support/waitUntil.js';

const api = useTestApi();
const textsOf = (messages) => messages.map(({ text }) => text);

describe('sending', () => {
  test('a message is acknowledged and reaches the other side, photo and all', async () => {
    const { renter, owner } = await startConversation(api);
    const [photoId] = await renter.uploadPhotos('chat');
    const arrival = once(owner.socket, 'message:new');
    const sent = await renter.say(' Will this fit? ', { photoId });
    expect(sent).toMatchObject({ seq: 1, text: 'Will this fit?', photo: { width: 80 } });
    expect(await arrival).toEqual([sent]);
    await api.guest.get(pathOf(sent.photo.url)).expect(200);
    expect((await owner.say('', { photoId })).error.code).toBe('photo_unknown');
  });

  test('the same id sent four times, from two sockets, is one message', async () => {
    const { id, renter, owner } = await startConversation(api);
    const again = await joinConversation(renter, id);
    const same = { id: randomUUID() };
    const answers = await Promise.all([renter, again, renter, again].map((s) => s.say('Hi', same)));
    expect(answers).toEqual(Array(4).fill(answers[0]));
    expect(await owner.history()).toEqual([answers[0]]);
    expect((await owner.view()).unreadCount).toBe(1);
    expect((await owner.say('Mine', same)).error.code).toBe('id_taken');
  });

  test('a message is delivered although its server never learns of the commit', async () => {
    const { id, owner } = await startConversation(api);
    const texts = [];
    owner.socket.on('message:new', ({ text }) => texts.push(text));
    await api.database.transaction(async (tx) => {
      tx.afterCommit = () => {};
      const conversation = await api.app.get(Conversations).lock(tx, id);
      await api.app.get(MessageLog).append(tx, conversation, { kind: 'event', text: 'Accepted' });
    });
    await waitUntil('the message arrives', () => texts.length > 0);
    expect(texts).toEqual(['Accepted']);
  });

  test('a burst keeps its order, and history pages back to what a client has', async () => {
    const { id, renter } = await startConversation(api);
    const texts = Array.from({ length: 12 }, (_, index) => `Part ${index + 1}`);
    await Promise.all(texts.map((text) => renter.say(text)));
    const missed = await allPages(renter, `/conversations/${id}/messages`, {
      afterSeq: 3,
      limit: 4,
    });
    expect(textsOf(missed)).toEqual(texts.slice(3).reverse());
  });

  test('rivals who write while the owner accepts one of them lose no message', async () => {
    const first = await startConversation(api);
    const { owner, listing } = first;
    const rivals = [first];
    while (rivals.length < 4) rivals.push(await startConversation(api, { owner, listing }));
    const [booking] = await Promise.all(rivals.map(({ renter }) => requestTrip(renter, listing)));
    const pleas = rivals.flatMap(({ renter }) => [1, 2, 3, 4, 5].map(() => renter.say('Pick me')));
    await Promise.all([acceptTrip(owner, booking), ...pleas]);
    expect(await allPages(owner, '/inbox')).toMatchObject([{ threadCount: 4, unreadCount: 20 }]);
  });

  test('a stranger can neither send, read nor receive', async () => {
    const { id, renter } = await startConversation(api);
    const stranger = await joinConversation(await api.signUp(), id);
    const overheard = jest.fn();
    stranger.socket.onAny(overheard);
    await renter.say('Private');
    expect((await stranger.say('Hello')).error.status).toBe(404);
    expect((await stranger.read(1)).error.status).toBe(404);
    await stranger.get(`/conversations/${id}`).expect(404);
    await stranger.get(`/conversations/${id}/messages`).expect(404);
    expect(overheard).not.toHaveBeenCalled();
  });

  test('bad input is refused with its cause', async () => {
    const { renter, owner, listing } = await startConversation(api);
    const refusalOf = async (...input) => (await renter.say(...input)).error.message;
    expect(await refusalOf('x'.repeat(2001))).toBe('Use at most 2,000 characters.');
    expect(await refusalOf('  ')).toBe('Write a message or add a photo.');
    expect(await refusalOf('a\0b')).toMatch('unreadable character');
    expect(await refusalOf('Hi', { id: 7 })).toMatch('valid id');
    expect((await renter.socket.emitWithAck('message:send')).error.status).toBe(400);
    expect((await renter.read(1e30)).error.status).toBe(400);
    await renter.post('/conversations').expect(400);
    await owner.post('/conversations', { listingId: listing.id }).expect(409);
    expect(await renter.history()).toEqual([]);
  });
});

describe('between two servers', () => {
  let otherServer;
  beforeAll(async () => (otherServer = await api.addServer()));
  afterAll(() => api.stopServer(otherServer));

  /** A conversation whose owner is on the other server, with the messages that reach them there. */
  async function startRelayedConversation() {
    const { id, renter, owner } = await startConversation(api);
    const remoteOwner = await joinConversation(api.clientFor(owner.token, otherServer.url), id);
    const received = [];
    remoteOwner.socket.on('message:new', (message) => received.push(message));
    const waitForMessages = (count) =>
      waitUntil(`${count} messages arrive`, () => received.length >= count && received);
    return { renter, owner: remoteOwner, ownerId: owner.id, waitForMessages };
  }

  const askQuietMs = async (socket) => (await socket.emitWithAck('events:quiet')).quietMs;

  test('an event ends the quiet period of its recipients only', async () => {
    const bystander = api.clientFor((await api.signUp()).token, otherServer.url);
    const bystanderSocket = await bystander.connect();
    const { renter, owner, waitForMessages } = await startRelayedConversation();
    const sentAtMs = performance.now();
    await renter.say('Hi');
    await waitForMessages(1);

    const elapsedMs = performance.now() - sentAtMs;
    expect(await askQuietMs(bystanderSocket)).toBeGreaterThan(elapsedMs);
    expect(await askQuietMs(owner.socket)).toBeLessThan(performance.now() - sentAtMs);
  });

  test('a gap in the relay ends every quiet period', async () => {
    const { owner } = await startRelayedConversation();
    const gapAtMs = performance.now();
    otherServer.app.get(EventRelay).emit('gap');
    expect(await askQuietMs(await owner.connect())).toBeLessThan(performance.now() - gapAtMs);
  });

  test('an event over NOTIFY’s size limit arrives whole, and before the next', async () => {
    const { renter, ownerId, waitForMessages } = await startRelayedConversation();
    const largePayload = { text: '🚚'.repeat(10_000) };
    await api.database.transaction((tx) =>
      api.app.get(Realtime).emit(tx, [ownerId], 'message:new', largePayload),
    );
    const nextMessage = await renter.say('Hi');
    expect(await waitForMessages(2)).toEqual([largePayload, nextMessage]);
  });

  test.each(['hello', 'id 0 {', 'id 0 {}'])(
    'the malformed notification “%s” is a gap, after which the relay works',
    async (payload) => {
      const gaps = [api, otherServer].map(({ app }) => once(app.get(EventRelay), 'gap'));
      await api.database.pool.query(`select pg_notify('socket_events', $1)`, [payload]);
      await Promise.all(gaps);

      const { renter, waitForMessages } = await startRelayedConversation();
      const message = await renter.say('Hi');
      expect(await waitForMessages(1)).toEqual([message]);
    },
  );

  test('messages that cross are numbered without gaps and counted once', async () => {
    const { renter, owner, waitForMessages } = await startRelayedConversation();
    await Promise.all([1, 2, 3, 4].flatMap(() => [renter.say('Hi'), owner.say('Hello')]));
    const seqs = (await waitForMessages(8)).map(({ seq }) => seq);
    expect(seqs.toSorted()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
    expect([await renter.view(), await owner.view()]).toMatchObject([
      { unreadCount: 4 },
      { unreadCount: 4 },
    ]);
  });
});

describe('the inbox', () => {
  test('a trailer’s threads stay in one group across pages, the latest news first', async () => {
    const first = await startConversation(api);
    const { owner, listing } = first;
    await first.renter.say('One');
    const other = await startConversation(api, { owner });
    await other.renter.say('About the other trailer');
    for (const text of ['Two', 'Three', 'Four']) {
      await (await startConversation(api, { owner, listing })).renter.say(text);
    }
    await startConversation(api, { owner, listing });

    const groups = await allPages(owner, '/inbox', { limit: 1 });
    expect(groups).toMatchObject([
      { trailer: { id: listing.id }, role: 'owner', threadCount: 4, unreadCount: 4 },
      { trailer: { id: other.listing.id }, threadCount: 1, unreadCount: 1 },
    ]);
    const previews = (threads) => threads.map(({ lastMessage }) => lastMessage.text);
    expect(previews(groups[0].conversations)).toEqual(['Four', 'Three', 'Two']);
    const whole = await allPages(owner, '/conversations', { groupId: listing.id, limit: 3 });
    expect(previews(whole)).toEqual(['Four', 'Three', 'Two', 'One']);
    expect(await allPages(await api.signUp(), '/inbox')).toEqual([]);
  });

  test('reading lowers each count, tells the sender, and never moves back', async () => {
    const { id, renter, owner } = await startConversation(api);
    for (const text of ['One', 'Two', 'Three']) await renter.say(text);
    const receipt = once(renter.socket, 'conversation:read');
    await owner.read(2);
    await owner.read(1);
    expect(await receipt).toEqual([{ conversationId: id, userId: owner.id, seq: 2 }]);
    expect((await renter.view()).otherReadSeq).toBe(2);
    const unread = async () => (await owner.get('/inbox/unread')).body;
    expect(await unread()).toEqual({ messages: 1, threads: 1 });
    expect((await allPages(owner, '/inbox'))[0].unreadCount).toBe(1);

    expect((await owner.read(99)).seq).toBe(3);
    expect(await unread()).toEqual({ messages: 0, threads: 0 });
    expect(await allPages(owner, '/conversations', { unread: true })).toEqual([]);
  });

  test('a support thread is in it too, unmasked, with the agent as a participant', async () => {
    const support = api.app.get(SupportThreads);
    const account = await api.signUp({ suspendedAt: new Date() });
    const { id } = await api.database.transaction((tx) =>
      support.open(tx, { userId: account.id, subject: 'My refund' }),
    );
    const person = await joinConversation(account, id);
    expect((await person.say('Call 512-555-0142')).text).toBe('Call 512-555-0142');
    await api.database.transaction((tx) =>
      support.post(tx, id, { kind: 'agent', text: 'Will do' }),
    );
    expect((await person.history())[0]).toMatchObject({ senderName: 'Towfolk Support' });
    expect(await allPages(person, '/inbox')).toMatchObject([
      { trailer: null, unreadCount: 1, conversations: [{ subject: 'My refund' }] },
    ]);
  });
});

describe('safety', () => {
  test('a block ends messages both ways until it is lifted', async () => {
    const { renter, owner } = await startConversation(api);
    await owner.put(`/blocks/${renter.id}`).expect(204);
    expect((await renter.say('Hello?')).error.message).toMatch('isn’t taking messages');
    expect((await owner.say('Hello?')).error.message).toMatch('You blocked');
    expect(await allPages(owner, '/blocks')).toMatchObject([{ name: 'Riley C.' }]);
    expect(await owner.view()).toMatchObject({ blockedByViewer: true });

    await renter.delete(`/blocks/${owner.id}`).expect(204);
    expect((await renter.view()).closedReason).toMatch('isn’t taking messages');
    await owner.delete(`/blocks/${renter.id}`).expect(204);
    expect((await renter.say('Hello!')).seq).toBe(1);
  });

  test('a block ends new requests, but not the messages of a trip under way', async () => {
    const { renter, owner, listing } = await startConversation(api, await acceptedTrip(api));
    await owner.put(`/blocks/${renter.id}`).expect(204);
    expect((await renter.say('On my way')).text).toBe('On my way');
    const again = requestBody(listing, { startDate: '2027-02-01' });
    expect((await renter.post('/bookings', again).expect(403)).body.code).toBe('blocked');
    expect(await api.gateway.ledger(again.id)).toEqual([]);
  });

  test('a report is filed once, and only with a conversation of the reporter’s own', async () => {
    const { id, renter, owner, listing } = await startConversation(api);
    const report = { personId: owner.id, conversationId: id, reason: 'scam' };
    const filed = await renter.post('/reports', report).expect(201);
    await renter.post('/reports', report).expect(201, filed.body);
    await (await api.signUp()).post('/reports', report).expect(404);
    await renter.post('/reports', { listingId: listing.id, reason: 'unsafe' }).expect(201);
    await owner.post('/reports', { listingId: listing.id, reason: 'unsafe' }).expect(409);
    const vague = await renter.post('/reports', { ...report, reason: 'other' }).expect(400);
    expect(vague.body.fields).toEqual({ details: 'Tell us what happened.' });
  });

  test('deleting an account makes the other side refetch its closed thread', async () => {
    const { renter, owner } = await startConversation(api);
    const subjects = [];
    owner.socket.on('changed', (event) => subjects.push(...event.subjects));
    await renter.delete('/me').expect(204);
    await waitUntil(
      'the thread is invalidated',
      () => subjects.includes('conversations') && subjects.includes('messages'),
    );
    expect(await owner.view()).toMatchObject({ otherHasLeft: true });
  });

  test('a closed account’s words and photos are gone, from notifications too', async () => {
    const { renter, owner } = await startConversation(api);
    const [photoId] = await renter.uploadPhotos('chat');
    const { photo } = await renter.say('My garage', { photoId });
    await owner.say('Nice');
    await api.database.transaction((tx) => api.app.get(Conversations).eraseAuthor(tx, renter.id));
    await api.waitForJobs();
    expect(textsOf(await owner.history())).toEqual(['Nice', '']);
    expect(await allPages(owner, '/notifications')).toEqual([]);
    await api.guest.get(pathOf(photo.url)).expect(404);
  });
});
