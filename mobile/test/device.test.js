import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { AccessibilityInfo, Appearance, Linking, Share } from 'react-native';
import { navigationRef } from '../src/navigation/navigationRef';
import { discardInspectionDraftsOf } from '../src/services/inspectionDrafts';
import { useSearchStore } from '../src/stores/search';
import { NOT_GRANTED, PERMANENTLY_DENIED, GRANTED } from './support/fakeImagePicker';
import { renderApp, VERIFIED_USER } from './support/renderApp';
import { SCREEN_REPLIES } from './support/screenReplies';
import { expectText, press, typeInto } from './support/steps';

const renderAt = (path, replies) =>
  renderApp({ path, user: VERIFIED_USER, replies: { ...SCREEN_REPLIES, ...replies } });

async function receiveLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await act(async () => listener({ url }));
}

beforeEach(async () => {
  jest.clearAllMocks();
  useSearchStore.setState(useSearchStore.getInitialState());
  await discardInspectionDraftsOf(VERIFIED_USER.id);
});

describe('camera permission', () => {
  test('is requested at first use, and a grant leads to a photo marked as the camera’s', async () => {
    ImagePicker.getCameraPermissionsAsync.mockResolvedValueOnce(NOT_GRANTED);
    renderAt('trips/trip-1/inspection/pickup');
    await expectText('0 of 4');
    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
    await press('Take the front photo');

    expect(await screen.findByLabelText('Change the front photo')).toHaveTextContent(/Camera/);
    expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith({ cameraType: 'back' });
  });

  test('a denial points to the library and does not offer Settings', async () => {
    ImagePicker.getCameraPermissionsAsync.mockResolvedValueOnce(NOT_GRANTED);
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce(PERMANENTLY_DENIED);
    renderAt('trips/trip-1/inspection/pickup');
    await press('Take the front photo');

    await expectText(/can’t use the camera/);
    expect(screen.queryByText('Open Settings')).toBeNull();
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('offers Settings once the system no longer prompts', async () => {
    ImagePicker.getCameraPermissionsAsync.mockResolvedValueOnce(PERMANENTLY_DENIED);
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce(PERMANENTLY_DENIED);
    renderAt('trips/trip-1/inspection/pickup');
    await press('Take the front photo');
    await press('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('location', () => {
  test('a grant at the prompt searches from the phone’s position', async () => {
    const coords = { latitude: 31.5, longitude: -97.1 };
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce(GRANTED);
    Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords });
    const calls = renderAt('', {
      'GET /places/nearest': ({ params }) => ({ label: 'Waco, TX', ...params }),
    });
    await press('Use my location');

    await expectText(/Waco, TX/);
    const search = calls.findLast(({ route }) => route === 'GET /listings');
    expect(search.params).toMatchObject({ lat: 31.5, lng: -97.1 });
  });

  test('offers Settings once the system no longer prompts', async () => {
    renderAt('');
    await expectText('Use my location');
    Location.getForegroundPermissionsAsync.mockResolvedValueOnce(PERMANENTLY_DENIED);
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce(PERMANENTLY_DENIED);
    await press('Use my location');
    await press('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('times out when the phone gets no fix', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce(GRANTED);
    Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
    renderAt('');
    await press('Use my location');
    await act(() => jest.advanceTimersByTimeAsync(15_000));

    await expectText(/can’t tell where it is/);
  });

  test('is not read at launch while location services are off', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValueOnce(GRANTED);
    Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
    renderAt('');
    await waitFor(() => expect(Location.hasServicesEnabledAsync).toHaveBeenCalled());

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

test('Share hands the system’s sheet a web link to the trailer', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  renderAt('trailers/trailer-1');
  await press('Share');

  expect(share.mock.lastCall[0].message).toMatch(/https:\/\/api\.test\/share\/trailer-1$/);
});

test('a pressed map marker is mounted again, since Android doesn’t redraw one', async () => {
  useSearchStore.setState({ place: { label: 'Austin, TX', lat: 30.267, lng: -97.743 } });
  renderAt('map');
  const unselectedMarker = await waitFor(() => screen.UNSAFE_getByType('Marker'));
  await fireEventAsync.press(unselectedMarker);

  expect(screen.UNSAFE_getByType('Marker') === unselectedMarker).toBe(false);
});

describe('links', () => {
  test('a cold start opens the link’s screen, with the tabs behind it', async () => {
    renderAt('trips/trip-1');
    await expectText('1100 Congress Ave');
    await press('Back');

    expect(navigationRef.getRootState().routes).toMatchObject([{ name: 'Tabs' }]);
  });

  test('a cold start on the first launch shows the linked trailer before the tour', async () => {
    renderApp({ path: 'trailers/trailer-1', firstLaunch: true, replies: SCREEN_REPLIES });

    await expectText('Light and tidy.');
  });

  test.each([
    ['https://api.test/share/trailer-1', 'Light and tidy.'],
    ['https://api.test/open?path=trips/trip-1', '1100 Congress Ave'],
  ])('the web link %s opens its screen', async (url, expectedText) => {
    renderAt('profile');
    await expectText('Sam Rivera');
    await receiveLink(url);

    await expectText(expectedText);
  });

  test('a link closes the open sheet and opens its screen', async () => {
    renderAt('');
    await press('Filters');
    await expectText('Min capacity');
    await receiveLink('towfolk://trips/trip-1');

    await expectText('1100 Congress Ave');
    expect(screen.queryByText('Min capacity')).toBeNull();
  });

  test.each(['com.towfolk.app:/oauthredirect?code=1', 'towfolk://oauthredirect?code=1'])(
    'the sign-in redirect %s does not navigate',
    async (url) => {
      renderApp({ path: 'trips/trip-1' });
      await expectText('Continue with Google');
      await receiveLink(url);

      expect(navigationRef.getCurrentRoute().name).toBe('Trip');
    },
  );
});

describe('screen readers', () => {
  test('cannot reach the screen under a sheet', async () => {
    renderAt('');
    await press('Filters');
    await expectText('Min capacity');

    expect(screen.queryByText('Use my location')).toBeNull();
  });

  test('close a sheet with the escape gesture', async () => {
    renderAt('');
    await press('Filters');
    await fireEventAsync(await screen.findByText('Min capacity'), 'accessibilityEscape');

    await expectText('Use my location');
  });

  test('announce a field’s error', async () => {
    renderAt('support');
    await press('Send to support');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Write a message.');
  });
});

test('a swipe back from a form with unsaved input asks first', async () => {
  renderAt('settings/details');
  await typeInto('Full name', 'Sam Okafor');
  const nativeScreen = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true })[0];
  await fireEventAsync(nativeScreen, 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });

  await expectText('Discard your changes?');
});

test('large system text doubles the content, but not the fixed footer', async () => {
  renderAt('trailers/trailer-1');

  expect(await screen.findByText('Light and tidy.')).toHaveProp('maxFontSizeMultiplier', 2);
  expect(screen.getByText('Add dates')).toHaveProp('maxFontSizeMultiplier', 1.4);
});

test('the chosen theme applies to native views', async () => {
  jest.spyOn(Appearance, 'setColorScheme');
  renderAt('settings/appearance');
  await press('Dark', 'radio');

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

describe('a render error', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => {
    console.error.mockRestore();
    console.warn.mockRestore();
  });

  test('is logged', async () => {
    renderAt('settings/blocked', { 'GET /blocks': { items: [{ id: 'malformed' }] } });
    await expectText('Something went wrong');

    expect(console.warn.mock.calls.map(([message]) => message)).toContain(
      'A screen failed to render',
    );
  });

  test('offers a restart, which drops the cached data that caused it', async () => {
    const fetchBlocks = jest
      .fn()
      .mockReturnValueOnce({ items: [{ id: 'malformed' }], nextCursor: null })
      .mockReturnValue(SCREEN_REPLIES['GET /blocks']);
    renderAt('settings/blocked', { 'GET /blocks': fetchBlocks });
    await press('Restart Towfolk');

    await expectText('Hank M.');
  });
});
