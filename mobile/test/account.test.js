import { createHash } from 'node:crypto';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Crypto from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { refresh } from '../src/api/queryClient';
import { pickPhotos } from '../src/services/pickPhotos';
import { usePreferences } from '../src/stores/preferences';
import { useSession } from '../src/stores/session';
import { refusal, renderApp, VERIFIED_USER } from './support/renderApp';
import { bodiesOf, expectText, press, typeInto } from './support/steps';

jest.mock('../src/services/pickPhotos');
jest.mock('expo-web-browser');

const NEWCOMER = { ...VERIFIED_USER, idStatus: 'none', verified: false };

async function ask(question) {
  await typeInto('Your question', question);
  await press('Send');
}

/** Plays Google for a phone: a code for the browser, then an ID token only for that code's verifier. */
function playGoogle({ tamper = {} } = {}) {
  const seen = {};
  jest
    .spyOn(Crypto, 'digestStringAsync')
    .mockImplementation(async (_algorithm, text) =>
      createHash('sha256').update(text).digest('base64'),
    );
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    seen.authorize = Object.fromEntries(new URL(url).searchParams);
    const reply = new URLSearchParams({ code: 'one-time', state: seen.authorize.state, ...tamper });
    return { type: 'success', url: `${redirectUri}?${reply}` };
  });
  global.fetch = jest.fn(async (_url, { body }) => {
    seen.token = Object.fromEntries(new URLSearchParams(body));
    const challenge = createHash('sha256').update(seen.token.code_verifier).digest('base64url');
    const reply =
      challenge === seen.authorize.code_challenge
        ? { access_token: 'unused', id_token: 'signed-by-google' }
        : { error: 'invalid_grant' };
    return {
      headers: new Headers({ 'content-type': 'application/json' }),
      json: async () => reply,
    };
  });
  return seen;
}

const SIGN_IN = {
  'POST /auth/google': { token: 'fresh', user: VERIFIED_USER },
  'GET /me': VERIFIED_USER,
};

describe('signing in on a phone', () => {
  test('trades the code with PKCE and hands the ID token to the API', async () => {
    const seen = playGoogle();
    const calls = renderApp({ path: 'profile', replies: SIGN_IN });
    await press('Sign in');
    await press('Continue with Google');
    await expectText('Sam Rivera');
    const client = { client_id: 'test-client', redirect_uri: 'com.towfolk.app:/oauthredirect' };
    expect(seen.authorize).toMatchObject({
      ...client,
      response_type: 'code',
      code_challenge_method: 'S256',
    });
    expect(seen.token).toMatchObject({ ...client, code: 'one-time' });
    expect(bodiesOf(calls, 'POST /auth/google')).toMatchObject([{ idToken: 'signed-by-google' }]);
  });

  test('a closed browser is no error, and a reply for another request is refused', async () => {
    const seen = playGoogle({ tamper: { state: 'someone-elses' } });
    openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
    renderApp({ path: 'sign-in', replies: SIGN_IN });
    await press('Continue with Google');
    expect(screen.queryByText(/didn’t sign you in/)).toBeNull();
    await press('Continue with Google');
    await expectText('Google didn’t sign you in. Try again.');
    expect(seen.token).toBeUndefined();
    await press('Privacy policy', 'link');
    await expectText('What we collect');
  });
});

describe('ID verification', () => {
  test('a retake replaces the photo, a retry resends only what failed, and the verdict arrives live', async () => {
    let user = NEWCOMER;
    let uploads = 0;
    const calls = renderApp({
      path: 'verification',
      user,
      replies: {
        'GET /me': () => user,
        'POST /photos'() {
          if (++uploads === 2) throw refusal(502, 'Bad gateway');
          return { id: `photo-${uploads}` };
        },
        'POST /verification': () => (user = { ...user, idStatus: 'pending' }),
      },
    });
    for (const name of ['blurry', 'front', 'selfie'])
      pickPhotos.mockResolvedValueOnce([{ uri: `file:///${name}.jpg` }]);
    for (const button of [
      'Start verification',
      'Take photo',
      'Retake',
      'Take photo',
      'Use this photo',
      'Take selfie',
      'Use this photo',
      'Submit for review',
    ])
      await press(button);
    expect(pickPhotos).toHaveBeenLastCalledWith({ source: 'camera', cameraType: 'front' });
    await expectText(/can’t reach Towfolk/);

    await press('Submit for review');
    await expectText('We’re checking your ID');
    expect(bodiesOf(calls, 'POST /verification')).toMatchObject([
      { frontPhotoId: 'photo-1', selfiePhotoId: 'photo-3' },
    ]);

    user = { ...user, idStatus: 'rejected', idRejectReason: 'The ID has expired.' };
    await act(() => refresh('me'));
    await expectText('The ID has expired.');
    await press('Try again');
    await expectText('The front of your ID');
  });

  test('a suspended person is told why in place of a locked screen', async () => {
    const user = { ...VERIFIED_USER, suspended: true, suspensionReason: 'Asked for cash.' };
    renderApp({ path: 'trailers/any/book', user });
    await expectText('Asked for cash.');
    await press('Talk to support');
    await press('Send to support');
    await expectText('Write a message.');
  });
});

describe('Profile', () => {
  test('a verified person is asked before a new name costs them their verification', async () => {
    const renamed = { ...NEWCOMER, name: 'Sam Okafor' };
    const calls = renderApp({
      path: 'profile',
      user: VERIFIED_USER,
      replies: { 'PATCH /me': renamed },
    });
    await press('Personal details');
    await typeInto('Full name', ' Sam  Okafor');
    await press('Save');
    await press('Keep editing');
    expect(bodiesOf(calls, 'PATCH /me')).toEqual([]);
    await press('Save');
    await press('Change name');
    await expectText('Get verified');
    expect(bodiesOf(calls, 'PATCH /me')).toMatchObject([{ name: 'Sam Okafor' }]);
  });

  test('appearance is kept, and signing out ends the session on the server', async () => {
    const calls = renderApp({
      path: 'profile',
      user: VERIFIED_USER,
      replies: { 'POST /auth/sign-out': '' },
    });
    await press(/Appearance/);
    await press('Dark', 'radio');
    await press('Back');
    await press('Sign out');
    await expectText('Sign out of Towfolk?');
    await press('Sign out');
    await expectText('One account to rent and host');
    expect(bodiesOf(calls, 'POST /auth/sign-out')).toHaveLength(1);
    expect(usePreferences.getState().appearance).toBe('dark');
  });

  test('deleting says that reports are kept', async () => {
    const preview = { ready: true, trips: [], tripCount: 0, balances: [], unpaidPayoutCents: 0 };
    const replies = { 'GET /me/closing': preview };
    renderApp({ path: 'settings/delete-account', user: VERIFIED_USER, replies });
    await expectText('Reports by or about you');
  });

  test('deleting names what it waits for, then asks once more', async () => {
    const settled = { ready: true, trips: [], tripCount: 0, balances: [], unpaidPayoutCents: 0 };
    let preview = { ...settled, ready: false, unpaidPayoutCents: 120_00 };
    const replies = { 'GET /me/closing': () => preview, 'DELETE /me': '' };
    const calls = renderApp({ path: 'settings/delete-account', user: VERIFIED_USER, replies });
    await expectText('$120.00 still to be paid to you');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

    preview = settled;
    await act(() => refresh('bookings'));
    await expectText('Before you go');
    await press('Delete my account');
    expect(bodiesOf(calls, 'DELETE /me')).toEqual([]);
    await press('Delete for good');
    await expectText('One account to rent and host');
    expect(useSession.getState()).toMatchObject({ token: null, expired: false });
  });
});

describe('while offline', () => {
  afterEach(() => act(() => onlineManager.setOnline(true)));

  test.each([
    ['support', 'Send to support'],
    ['settings/details', 'Save'],
  ])('%s disables %p and says why', async (path, name) => {
    renderApp({ path, user: VERIFIED_USER });
    await screen.findByRole('button', { name });
    await act(async () => onlineManager.setOnline(false));
    await expectText('This needs a connection.');
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('Help', () => {
  test('a guest searches and reads with no call to the server for it', async () => {
    const calls = renderApp({ path: 'help' });
    await press(/Towing safely/);
    await expectText('Hitching up');
    const callsBefore = calls.length;
    await typeInto('Search Help', 'insurance');
    await press(/What coverage can I choose/);
    await expectText('Premium: $25 a day, covers up to $35,000');
    expect(calls).toHaveLength(callsBefore);
  });

  test('an unsure assistant offers questions, and answers the one that is pressed', async () => {
    renderApp({ path: 'assistant' });
    await ask('change it');
    await expectText(/Did you mean/);
    await press('Can I change the dates of a trip?');
    await expectText('Changing or extending your dates');
  });

  test('a guest’s exchange with the assistant reaches support after signing in', async () => {
    playGoogle();
    const replies = { ...SIGN_IN, 'POST /support/tickets': { id: 't', conversationId: 'c' } };
    const calls = renderApp({ path: 'assistant', replies });
    await ask('when is my card chargd');
    await expectText('Holds and charges');
    await ask('who won the world series');
    await expectText(/I don’t have a good answer/);
    await press('Talk to support');
    await press('Continue with Google');
    await waitFor(() => expect(bodiesOf(calls, 'POST /support/tickets')).toHaveLength(1));
    expect(bodiesOf(calls, 'POST /support/tickets')[0].transcript).toEqual([
      { from: 'person', text: 'when is my card chargd' },
      { from: 'assistant', text: expect.stringContaining('only when the host accepts.') },
      { from: 'person', text: 'who won the world series' },
      { from: 'assistant', text: expect.stringContaining('seven days a week') },
    ]);
  });
});
