import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { version } from '../package.json';
import { useAppUpdate } from '../src/stores/appUpdate';
import { useOutbox } from '../src/stores/outbox';
import { useSession } from '../src/stores/session';
import { fakeSocket } from './support/fakeSocket';
import { refusal, renderApp, STORE_URL, VERIFIED_USER } from './support/renderApp';

const CONFIRM_ROUTE = 'POST /inspections/inspection-1/confirm';

const UNSENT_CONFIRMATION = {
  id: 'unsent-1',
  authorId: VERIFIED_USER.id,
  kind: 'confirmation',
  lane: 'trip-1',
  title: 'Pickup inspection',
  queuedAt: '2027-01-05T17:30:00Z',
  payload: { inspectionId: 'inspection-1', revision: 1 },
  photos: [],
  stepsDone: 0,
  attempts: 0,
  refusal: null,
};

function refuseOutdatedApp() {
  throw refusal(503, { code: 'app_outdated', message: 'Update Towfolk to keep going.' });
}

async function renderOutdatedApp(refusedRoute = 'GET /me') {
  renderApp({ path: 'help', user: VERIFIED_USER, replies: { [refusedRoute]: refuseOutdatedApp } });
  await screen.findByText('Update Towfolk');
}

beforeEach(() => {
  useAppUpdate.setState({ isRequired: false });
  useOutbox.setState({ items: [] });
});

test('a call names the version of the app', async () => {
  const calls = renderApp({ path: 'help', user: VERIFIED_USER });
  await screen.findByText('Towing safely');
  expect(calls[0].appVersion).toBe(version);
});

test('an outdated app leads to its store page', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await renderOutdatedApp();
  fireEvent.press(screen.getByText('Update now'));
  expect(Linking.openURL).toHaveBeenCalledWith(STORE_URL);
});

test('an outdated app keeps its session', async () => {
  await renderOutdatedApp();
  expect(useSession.getState().user.id).toBe(VERIFIED_USER.id);
});

test('an outbox item that meets the refusal stays due for the updated app', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  useOutbox.setState({ items: [UNSENT_CONFIRMATION] });
  await renderOutdatedApp(CONFIRM_ROUTE);
  expect(useOutbox.getState().items).toEqual([
    { ...UNSENT_CONFIRMATION, attempts: expect.any(Number) },
  ]);
});

test('a socket that is refused as outdated asks for the update', async () => {
  renderApp({ path: 'help', user: VERIFIED_USER });
  await screen.findByText('Towing safely');
  const [, onConnectError] = fakeSocket.on.mock.calls.findLast(
    ([event]) => event === 'connect_error',
  );
  act(() => onConnectError(new Error('app_outdated')));
  expect(screen.getByText('Update Towfolk')).toBeOnTheScreen();
});
