import { diceFor } from '../../dev/samples/pictures/dice.js';
import { threadOn, typeAndSend } from '../support/chat.js';
import { FlakyChatter } from '../support/flakyChatter.js';
import { publishListing } from '../support/listings.js';
import { createSignal } from '../support/signal.js';
import { expect, test } from '../support/test.js';
import { requestedTrip } from '../support/trips.js';

const TEXTS = Array.from({ length: 250 }, (_, index) => `Message ${index + 1}`);

test('1,000 messages across two server processes, with connections cut at random, arrive once each and in order', async ({
  servers,
  signUp,
}) => {
  const second = await servers.addApi();
  const apiUrls = [servers.apiUrl, second.apiUrl];
  const chatters = [];
  try {
    while (chatters.length < 4) {
      const [owner, renter] = [await signUp(), await signUp({ verified: false })];
      const { id: listingId } = await publishListing(owner);
      const { id: conversationId } = await renter.post('/conversations', { listingId });
      for (const person of [owner, renter]) {
        const dice = diceFor(chatters.length, 'cuts');
        chatters.push(new FlakyChatter({ person, conversationId, apiUrls, dice }));
      }
    }

    await Promise.all(
      chatters.map(async (chatter) => {
        await chatter.connect();
        for (const text of TEXTS) await chatter.say(text);
      }),
    );

    for (const { heard, cuts, person } of chatters) {
      await expect.poll(() => heard.length).toBe(2 * TEXTS.length);
      const textsBy = (mine) =>
        heard.filter(({ senderId }) => (senderId === person.id) === mine).map(({ text }) => text);
      expect([textsBy(true), textsBy(false)]).toEqual([TEXTS, TEXTS]);
      expect(heard.map(({ seq }) => seq)).toEqual(heard.map((_, index) => index + 1));
      expect(await person.get('/inbox/unread')).toEqual({ messages: TEXTS.length, threads: 1 });
      expect(cuts).toBeGreaterThan(5);
    }
  } finally {
    for (const { socket } of chatters) socket?.close();
    await second.stop();
  }
});

test('a message queued in a tab that closes is sent by another tab', async ({
  openApp,
  signUp,
  servers,
}) => {
  const { renter, owner, booking } = await requestedTrip(signUp);
  const path = `/conversations/${booking.conversationId}`;
  const signal = createSignal(servers);
  const firstTab = await openApp({ as: renter, path, prepare: signal.prepare });
  const secondTab = await firstTab.context().newPage();
  await signal.prepare(secondTab);
  await secondTab.goto(path);
  for (const tab of [firstTab, secondTab]) await expect(threadOn(tab)).toBeVisible();
  await signal.lose();

  await typeAndSend(secondTab, 'From the second tab');
  await expect(threadOn(firstTab).getByText('From the second tab')).toBeVisible();
  await secondTab.close();
  await typeAndSend(firstTab, 'From the first tab');
  signal.regain();

  const listTexts = async () =>
    (await owner.get(`${path}/messages?limit=2`)).items.map(({ text }) => text);
  await expect.poll(listTexts).toEqual(['From the first tab', 'From the second tab']);
});
