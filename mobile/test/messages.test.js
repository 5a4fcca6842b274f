import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { NOTIFICATION_KINDS } from '@towfolk/domain/notifications';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { persistOptions } from '../src/api/offlineCache';
import { queryClient } from '../src/api/queryClient';
import { sendMessages } from '../src/services/messages';
import { pickPhotos } from '../src/services/pickPhotos';
import { changeItems } from '../src/stores/outbox';
import { endSession, startSession } from '../src/stores/session';
import { emitFromServer, getEmitted, pageOf, renderChat, resetChat, THREAD } from './support/chat';
import { CONVERSATION, FIRST_MESSAGE, HANK, messageFrom } from './support/conversations';
import { fakeSocket } from './support/fakeSocket';
import { refusal, VERIFIED_USER as SAM } from './support/renderApp';
import { bodiesOf, expectText, press, typeInto } from './support/steps';

jest.mock('../src/services/log');
jest.mock('../src/services/pickPhotos');

const NORA = { ...SAM, id: 'nora', name: 'Nora Bennett' };

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const signIn = (user) => act(async () => startSession({ token: `token-of-${user.id}`, user }));
const emitSocketState = (event, reason) =>
  act(async () => fakeSocket.on.mock.calls.findLast(([name]) => name === event)[1](reason));
const sends = () => getEmitted('message:send');

function takePhoto() {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write('jpeg');
  return { uri: file.uri, width: 800, height: 600, file };
}

async function queue(text, pickedPhotos = []) {
  await expectText('It has a spare');
  await act(() => sendMessages(CONVERSATION, { text, pickedPhotos }));
}

beforeEach(resetChat);

describe('conversations', () => {
  test('the inbox opens a thread, which is marked read and follows the socket past a gap', async () => {
    const stored = [FIRST_MESSAGE];
    renderChat('inbox', { [`GET /${THREAD}/messages`]: () => pageOf(...stored) });
    expect(await screen.findByRole('tab', { name: 'Inbox, 1 new' })).toBeOnTheScreen();
    await press(/^Hank M., 1 unread/);
    await expectText('Today');
    const mark = { conversationId: CONVERSATION.id, seq: 1 };
    expect(fakeSocket.emitWithAck).toHaveBeenCalledWith('conversation:read', mark);

    stored.unshift(messageFrom(HANK, 3, 'And straps'), messageFrom(HANK, 2, 'And a jack'));
    await emitFromServer('message:new', stored[0]);
    await emitFromServer('message:new', stored[0]);
    await expectText('And a jack');
    expect(screen.getAllByText('And straps')).toHaveLength(1);
  });

  test('an owner’s suggested reply fills the draft', async () => {
    renderChat(THREAD, { [`GET /${THREAD}`]: { ...CONVERSATION, role: 'owner' } });
    await press('What will you be hauling?');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('What will you be hauling?');
  });

  test('a message that is too long is kept and says so; a good one is sent', async () => {
    renderChat('trailers/listing-1/message', { 'POST /conversations': CONVERSATION });
    await typeInto('Message', 'x'.repeat(2001));
    await expectText('Use at most 2,000 characters.');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    await typeInto('Message', ' Great ');
    await press('Send');
    await expectText('Sent');
    expect(sends()).toMatchObject([{ text: 'Great' }]);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('a trailer’s own list leads to a thread, whose menu files a report', async () => {
    const replies = { 'GET /conversations': pageOf(CONVERSATION), 'POST /reports': {} };
    const calls = renderChat('inbox/listing-1', replies);
    for (const name of [/^Hank M./, 'Report or block', 'Report']) await press(name);
    await press('Scam or spam', 'radio');
    await press('Send report');
    await expectText(/Report sent/);
    expect(bodiesOf(calls, 'POST /reports')).toMatchObject([
      { personId: HANK.id, conversationId: CONVERSATION.id, reason: 'scam' },
    ]);
  });

  test('a blocked person can be unblocked', async () => {
    const blocked = [{ ...HANK, blockedAt: FIRST_MESSAGE.sentAt }];
    renderChat('settings/blocked', {
      'GET /blocks': () => pageOf(...blocked),
      [`DELETE /blocks/${HANK.id}`]: () => blocked.pop(),
    });
    await press('Unblock Hank M.');
    await expectText('You haven’t blocked anyone');
  });
});

describe('the outbox', () => {
  test('it backs off while the server fails, and keeps the id and the order', async () => {
    const working = fakeSocket.emitWithAck.getMockImplementation();
    fakeSocket.emitWithAck.mockResolvedValue({ error: { status: 500, code: 'x', message: 'x' } });
    renderChat(THREAD);
    await queue('First');
    await queue('Second');
    await pass(30_000);
    // The waits double from 2 s, each shortened by up to half.
    expect(sends()).toEqual(Array(5).fill(sends()[0]));
    await expectText('Queued');

    fakeSocket.emitWithAck.mockImplementation(working);
    await pass(32_000);
    expect(sends().slice(5)).toMatchObject([sends()[0], { text: 'Second' }]);
  });

  test('a refused photo holds nothing up, and can be retaken', async () => {
    const upload = jest.fn().mockResolvedValue({ id: 'retaken' });
    upload.mockRejectedValueOnce(refusal(400, { code: 'x', message: 'This photo can’t be read.' }));
    renderChat(THREAD, { 'POST /photos': upload });
    await queue('The hitch', [takePhoto()]);
    await queue('Thanks');
    await expectText('Not sent. This photo can’t be read.');
    await pass(60_000);
    expect([upload.mock.calls.length, sends()]).toMatchObject([1, [{ text: 'Thanks' }]]);

    pickPhotos.mockResolvedValue([takePhoto()]);
    await press('Retake photo');
    await waitFor(() =>
      expect(sends()[1]).toMatchObject({ text: 'The hitch', photoId: 'retaken' }),
    );
  });

  test('when the person changes mid-send, the rest waits for the author', async () => {
    let finishUpload;
    const upload = () => new Promise((resolve) => (finishUpload = resolve));
    const calls = renderChat(THREAD, { 'POST /photos': upload });
    await queue('From Sam', [takePhoto()]);
    await act(async () => endSession());
    await signIn(NORA);
    finishUpload({ id: 'photo-1' });
    await pass(60_000);
    expect([sends(), screen.queryByText('From Sam')]).toEqual([[], null]);

    await signIn(SAM);
    await waitFor(() => expect(sends()).toMatchObject([{ text: 'From Sam', photoId: 'photo-1' }]));
    expect(calls.filter(({ route }) => route === 'POST /photos')).toMatchObject([
      { token: `Bearer token-of-${SAM.id}` },
    ]);
  });

  test('a photo outlives a cleared cache and a 401', async () => {
    const upload = jest.fn().mockResolvedValue({ id: 'photo-1' });
    upload.mockRejectedValueOnce(refusal(401, { code: 'signed_out', message: 'Sign in.' }));
    onlineManager.setOnline(false);
    renderChat('outbox', { 'POST /photos': upload });
    await expectText('Everything is sent');
    const photo = takePhoto();
    await act(() => sendMessages(CONVERSATION, { text: '', pickedPhotos: [photo] }));
    photo.file.delete();
    await expectText('You’re offline. 1 item will send later.');

    await act(async () => onlineManager.setOnline(true));
    await expectText(/You were signed out/);
    await signIn(SAM);
    await expectText('Everything is sent');
    expect(sends()).toMatchObject([{ photoId: 'photo-1' }]);
  });
});

describe('a new message behind one that an earlier launch queued', () => {
  const IN_ORDER = [{ text: 'First' }, { text: 'Second' }];

  beforeEach(async () => {
    renderChat(THREAD);
    await expectText('It has a spare');
    await act(async () => onlineManager.setOnline(false));
    await queue('First');
    await act(() => changeItems(([item]) => [{ ...item, id: 'from-an-earlier-launch' }]));
    await queue('Second');
    await act(async () => focusManager.setFocused(false));
  });
  afterEach(() => focusManager.setFocused(undefined));

  test('is sent after it by a phone in the background', async () => {
    await act(async () => onlineManager.setOnline(true));
    await waitFor(() => expect(sends()).toMatchObject(IN_ORDER));
  });

  test('waits with it until a hidden browser tab is shown', async () => {
    await act(async () => {
      const platform = jest.replaceProperty(Platform, 'OS', 'web');
      onlineManager.setOnline(true);
      platform.restore();
    });
    expect(sends()).toEqual([]);
    await act(async () => focusManager.setFocused(true));
    await waitFor(() => expect(sends()).toMatchObject(IN_ORDER));
  });
});

describe('notifications', () => {
  const notice = { id: 'n1', kind: 'message', title: 'Message from Hank M.', link: `/${THREAD}` };

  test('one in the list opens its screen and is marked read', async () => {
    const listed = pageOf({ ...notice, createdAt: FIRST_MESSAGE.sentAt });
    const calls = renderChat('notifications', { 'GET /notifications': listed });
    await press(/Message from Hank M./);
    await expectText('It has a spare');
    expect(bodiesOf(calls, 'POST /notifications/read')).toEqual([{ id: 'n1' }]);
  });

  test('the push token is stored on connecting, and a push opens its screen', async () => {
    const push = { registerToken: async () => 'phone-1', onNotification: jest.fn() };
    const calls = renderChat('outbox', { 'PUT /notifications/push-token': {} }, { push });
    await waitFor(() => expect(push.onNotification).toHaveBeenCalled());
    await emitSocketState('connect');
    await act(async () => push.onNotification.mock.lastCall[0](notice));
    await press(/Message from Hank M./);
    await expectText('It has a spare');
    expect(bodiesOf(calls, 'PUT /notifications/push-token')).toEqual([{ token: 'phone-1' }]);
  });

  test('a setting that can’t be saved goes back, and says why', async () => {
    const allOn = Object.keys(NOTIFICATION_KINDS).map((id) => [id, { push: true, email: true }]);
    renderChat('settings/notifications', {
      'GET /notifications/settings': Object.fromEntries(allOn),
      'PATCH /notifications/settings': () => Promise.reject(refusal(502, 'Bad gateway')),
    });
    await press('Payouts: E-mail', 'checkbox');
    await expectText(/We can’t reach Towfolk/);
    expect(screen.getByRole('checkbox', { name: 'Payouts: E-mail' })).toBeChecked();
  });
});

test('a saved cache gives its private part only to the person who saved it', async () => {
  const { persister } = persistOptions;
  const query = (subject, meta) => ({ queryKey: [subject], meta, state: { data: 1 } });
  const restored = async () =>
    (await persister.restoreClient()).clientState.queries.map(({ queryKey }) => queryKey[0]);
  await signIn(SAM);
  const queries = [query('bookings'), query('search', { public: true })];
  persister.persistClient({ clientState: { queries } });
  await jest.runAllTimersAsync();
  expect(await restored()).toEqual(['bookings', 'search']);
  await signIn(NORA);
  expect(await restored()).toEqual(['search']);
});

test('a thread that is being prefetched when the socket connects is still cached', async () => {
  const fetchThread = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockReturnValue({ items: [FIRST_MESSAGE], nextCursor: null });
  renderChat('profile', { [`GET /${THREAD}/messages`]: fetchThread });
  await waitFor(() => expect(fetchThread).toHaveBeenCalledTimes(1));
  await emitSocketState('connect');

  await waitFor(() =>
    expect(queryClient.getQueryData(['messages', CONVERSATION.id])).toBeDefined(),
  );
});

describe('a socket that connects 500 ms after the first reads', () => {
  async function countInboxReads({ quietMs, hasFailed }) {
    const calls = renderChat('inbox');
    await expectText('It has a spare');
    await pass(500);
    fakeSocket.emitWithAck.mockResolvedValue({ quietMs });
    if (hasFailed) await emitSocketState('connect_error', new Error('timeout'));
    await emitSocketState('connect');
    await pass(0);
    return calls.filter(({ route }) => route === 'GET /inbox').length;
  }

  test('repeats none if no event was sent meanwhile', async () => {
    expect(await countInboxReads({ quietMs: 60_000 })).toBe(1);
  });

  test('repeats them if an event was sent meanwhile', async () => {
    expect(await countInboxReads({ quietMs: 400 })).toBe(2);
  });

  test('repeats them after a failed attempt', async () => {
    expect(await countInboxReads({ quietMs: 60_000, hasFailed: true })).toBe(2);
  });
});

test.each([
  ['the socket reports a gap', () => emitSocketState('connect')],
  ['its subject changes', () => emitFromServer('changed', { subjects: ['notifications'] })],
])('a first read is repeated if %s before its reply arrives', async (_description, emitEvent) => {
  const notification = { id: 'n1', title: 'Request accepted', createdAt: FIRST_MESSAGE.sentAt };
  let sendFirstReply;
  const fetchNotifications = jest
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => (sendFirstReply = resolve)))
    .mockReturnValue(pageOf(notification));
  renderChat('notifications', { 'GET /notifications': fetchNotifications });
  await waitFor(() => expect(fetchNotifications).toHaveBeenCalledTimes(1));
  await emitEvent();
  await act(async () => sendFirstReply(pageOf()));
  await expectText('Request accepted');
});
