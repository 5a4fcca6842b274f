import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { useOutbox } from '../../src/stores/outbox';
import { CONVERSATION, FIRST_MESSAGE, messageFrom } from './conversations';
import { fakeSocket } from './fakeSocket';
import { renderApp, VERIFIED_USER as SAM } from './renderApp';

export const THREAD = `conversations/${CONVERSATION.id}`;
export const pageOf = (...items) => ({ items, nextCursor: null });
const { trailer } = CONVERSATION;

/** Renders the app for Sam, whose inbox holds CONVERSATION. */
export const renderChat = (path, replies, options) =>
  renderApp({
    path,
    user: SAM,
    ...options,
    replies: {
      'GET /inbox': pageOf({ id: trailer.id, trailer, conversations: [CONVERSATION] }),
      'GET /inbox/unread': { messages: 1, threads: 1 },
      [`GET /${THREAD}`]: CONVERSATION,
      [`GET /${THREAD}/messages`]: pageOf(FIRST_MESSAGE),
      ...replies,
    },
  });

export const emitFromServer = (...event) =>
  act(async () => fakeSocket.onAny.mock.lastCall[0](...event));

/** The payloads that the app emitted under an event `name`. */
export const getEmitted = (name) =>
  fakeSocket.emitWithAck.mock.calls
    .filter(([event]) => event === name)
    .map(([, payload]) => payload);

/** Empties the outbox, and connects a socket that acknowledges every message. */
export function resetChat() {
  let seq = 1;
  useOutbox.setState({ items: [] });
  onlineManager.setOnline(true);
  fakeSocket.connected = true;
  fakeSocket.emitWithAck.mockReset().mockImplementation(async (event, { id, text }) => {
    return event === 'message:send' ? { ...messageFrom(SAM, (seq += 1), text), id } : {};
  });
}
