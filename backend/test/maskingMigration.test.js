import { joinConversation } from './support/chat.js';
import { RELEASE_1, signInRelease1User, useRelease1Api } from './support/release1.js';

const api = useRelease1Api();

const joinAsHost = async () =>
  joinConversation(await signInRelease1User(api, 'host'), RELEASE_1.maskedConversationId);

test('a message that release 1 stored masked reads as it did', async () => {
  const messages = await (await joinAsHost()).history();
  expect(messages.find(({ masked }) => masked).text).toContain('[phone hidden]');
});

test('a conversation that release 1 masked still masks new messages', async () => {
  const host = await joinAsHost();
  expect(await host.view()).toMatchObject({ masksContacts: true });
});
