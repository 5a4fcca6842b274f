import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listingKeys } from '../src/api/keys';
import { queryClient } from '../src/api/queryClient';
import { endSession, startSession, useSession } from '../src/stores/session';
import { refusal, renderApp, VERIFIED_USER } from './support/renderApp';

test('a 401 clears the session and asks to sign in again', async () => {
  const refuse = () => {
    throw refusal(401, { code: 'signed_out', message: 'Sign in to continue.' });
  };
  renderApp({ user: VERIFIED_USER, replies: { 'GET /me': refuse } });
  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  expect(useSession.getState().token).toBeNull();
});

test('completing the profile sends the phone number in one form', async () => {
  const calls = renderApp({
    path: 'sign-in',
    user: { ...VERIFIED_USER, phone: null },
    replies: { 'PATCH /me': VERIFIED_USER },
  });
  fireEvent.changeText(await screen.findByLabelText('Mobile phone'), '512.555.0142');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await waitFor(() => expect(screen.queryByText('Welcome to Towfolk')).toBeNull());
  expect(calls.find(({ route }) => route === 'PATCH /me').body).toEqual({
    name: 'Sam Rivera',
    phone: '+15125550142',
  });
});

test('signing in invalidates a guest’s quote', () => {
  const queryKey = listingKeys.quote('listing-1', {}, false);
  endSession();
  queryClient.setQueryData(queryKey, {});
  startSession({ token: 'token', user: VERIFIED_USER });
  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});
