import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../src/api/queryClient';
import { navigationRef } from '../src/navigation/navigationRef';
import { logError } from '../src/services/log';
import { sendMessages } from '../src/services/messages';
import { useOutbox } from '../src/stores/outbox';
import { useQuestion } from '../src/stores/question';
import { endSession, startSession, useSession } from '../src/stores/session';
import { CONVERSATION, HANK, messageFrom } from './support/conversations';
import { fakeSocket } from './support/fakeSocket';
import { emitFromServer, getEmitted, pageOf, renderChat, resetChat, THREAD } from './support/chat';
import { VERIFIED_USER as SAM } from './support/renderApp';
import { bodiesOf, expectText, press, typeInto } from './support/steps';

jest.mock('../src/services/log');

beforeEach(resetChat);

async function queueOffline(text) {
  onlineManager.setOnline(false);
  renderChat('outbox');
  await expectText('Everything is sent');
  await act(() => sendMessages(CONVERSATION, { text, pickedPhotos: [] }));
  return useOutbox.getState().items[0];
}

describe('a thread', () => {
  test('is refetched when acceptance unmasks it, though it isn’t open', async () => {
    let text = '[phone hidden]';
    const getCachedText = () =>
      queryClient.getQueryData(['messages', CONVERSATION.id])?.pages[0].items[0].text;
    renderChat('profile', {
      [`GET /${THREAD}/messages`]: () => pageOf(messageFrom(HANK, 1, text)),
    });
    await waitFor(() => expect(getCachedText()).toBe('[phone hidden]'));
    text = '512-555-0142';
    await emitFromServer('conversation:unmasked', { conversationId: CONVERSATION.id });
    await waitFor(() => expect(getCachedText()).toBe('512-555-0142'));
  });

  test('explains the masking once for a contact in several messages', async () => {
    const parts = [3, 2, 1].map((seq) => ({
      ...messageFrom(HANK, seq, '[phone hidden]'),
      masked: true,
    }));
    renderChat(THREAD, { [`GET /${THREAD}/messages`]: { items: parts, nextCursor: null } });
    expect(await screen.findAllByText(/hidden until a booking is accepted/)).toHaveLength(1);
  });

  test('marks a message read only once it is scrolled into view', async () => {
    const scrollTo = (y) =>
      fireEvent.scroll(screen.getByLabelText('Messages'), {
        nativeEvent: {
          contentOffset: { y },
          contentSize: { height: 3000 },
          layoutMeasurement: { height: 600 },
        },
      });
    renderChat(THREAD);
    await expectText('It has a spare');
    scrollTo(900);
    await emitFromServer('message:new', messageFrom(HANK, 2, 'And a jack'));
    await expectText('And a jack');
    expect(getEmitted('conversation:read').at(-1).seq).toBe(1);
    scrollTo(0);
    expect(getEmitted('conversation:read').at(-1).seq).toBe(2);
  });

  test('still offers a block once the other person has deleted their account', async () => {
    const closed = { ...CONVERSATION, otherHasLeft: true, closedReason: 'Closed.' };
    renderChat(THREAD, { [`GET /${THREAD}`]: closed });
    await expectText('Closed.');
    expect(screen.getByRole('button', { name: 'Report or block' })).toBeOnTheScreen();
  });
});

test.each([
  ['Conversation', 'Message'],
  ['ContactSupport', 'How can we help?'],
])('text typed on %s is kept across sign-out for its author alone', async (screenName, label) => {
  async function openAs(user) {
    await act(async () => endSession());
    await act(async () => startSession({ token: `token-of-${user.id}`, user }));
    await act(async () => navigationRef.navigate(screenName, { conversationId: CONVERSATION.id }));
  }
  renderChat('outbox', { 'GET /me': () => useSession.getState().user });
  await expectText('Everything is sent');
  await openAs(SAM);
  await typeInto(label, 'Half a thought');
  await openAs({ ...SAM, id: 'nora' });
  expect(await screen.findByLabelText(label)).toHaveDisplayValue('');
  await openAs(SAM);
  expect(await screen.findByLabelText(label)).toHaveDisplayValue('Half a thought');
});

describe('the outbox', () => {
  test('keeps a stored item that fails its schema, and sends it on request', async () => {
    const payload = { conversationId: CONVERSATION.id, text: 'Gate 2' };
    const item = { id: 'item-1', authorId: SAM.id, kind: 'message', payload, attempts: null };
    await AsyncStorage.setItem(
      'towfolk.outbox',
      JSON.stringify({ state: { items: [item] }, version: 1 }),
    );
    await useOutbox.persist.rehydrate();
    renderChat('outbox');
    await press('Try again');
    await waitFor(() => expect(getEmitted('message:send')).toMatchObject([payload]));
  });

  test('closes the discard question once the item is sent', async () => {
    await queueOffline('On my way');
    await press('Discard');
    await expectText('Discard without sending?');
    await act(async () => onlineManager.setOnline(true));
    await expectText('Message to Hank M. was sent.');
    expect(useQuestion.getState().open).toBe(false);
  });

  test('drops a message that arrived although its acknowledgment didn’t', async () => {
    const { id } = await queueOffline('On my way');
    await emitFromServer('message:new', { ...messageFrom(SAM, 2, 'On my way'), id });
    await expectText('Everything is sent');
  });

  describe('after an attempt that got no answer', () => {
    beforeEach(async () => {
      fakeSocket.emitWithAck.mockResolvedValue({ error: { status: 500, code: 'x', message: 'x' } });
      await queueOffline('Gate code 4417');
      await act(async () => onlineManager.setOnline(true));
      await expectText('No answer yet. Trying again shortly.');
    });

    test('doesn’t claim that the item is unsent', async () => {
      await press('Discard');
      await expectText(/may have arrived already/);
    });

    test('logs the failure without the item’s text', () => {
      expect(logError).toHaveBeenLastCalledWith(
        'Outbox item failed',
        expect.objectContaining({ status: 500 }),
        { id: expect.any(String), kind: 'message', stepsDone: 0, attempts: 0 },
      );
    });
  });
});

describe('a push’s toast doesn’t cover its own screen', () => {
  async function receivePushAt(path) {
    const push = { registerToken: async () => null, onNotification: jest.fn() };
    renderChat(path, {}, { push });
    await waitFor(() => expect(push.onNotification).toHaveBeenCalled());
    const notification = { kind: 'account', title: 'It’s booked', link: '/trips/trip-1' };
    await act(async () => push.onNotification.mock.lastCall[0](notification));
  }

  test('that is open with a query', async () => {
    await receivePushAt('trips/trip-1?isNew=true');
    expect(screen.queryByText('It’s booked')).toBeNull();
  });

  test('that opens after it', async () => {
    await receivePushAt('outbox');
    await screen.findByText('It’s booked');
    await act(async () => navigationRef.navigate('Trip', { bookingId: 'trip-1' }));
    expect(screen.queryByText('It’s booked')).toBeNull();
  });
});

describe('a notification is marked read', () => {
  test('when its screen is opened some other way', async () => {
    const calls = renderChat('trips/trip-1', {
      'GET /notifications/unread': { count: 1 },
      'POST /notifications/read': {},
    });
    await waitFor(() =>
      expect(bodiesOf(calls, 'POST /notifications/read')).toEqual([{ path: '/trips/trip-1' }]),
    );
  });

  test('when its push is tapped', async () => {
    const push = { registerToken: async () => null, onNotification: jest.fn() };
    const calls = renderChat('outbox', { 'POST /notifications/read': {} }, { push });
    await waitFor(() => expect(push.onNotification).toHaveBeenCalled());
    const notification = { id: 'n1', kind: 'account', link: '/profile', opened: true };
    await act(async () => push.onNotification.mock.lastCall[0](notification));
    expect(bodiesOf(calls, 'POST /notifications/read')).toEqual([{ id: 'n1' }]);
  });
});
