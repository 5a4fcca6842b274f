import { act, fireEventAsync, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { DeviceEventEmitter, Modal } from 'react-native';
import { navigationRef } from '../src/navigation/navigationRef';
import { confirm } from '../src/stores/question';
import { changeFilters } from '../src/stores/search';
import { HEIC_RESULT } from './support/fakeImagePicker';
import { renderApp, VERIFIED_USER } from './support/renderApp';
import { SCREEN_REPLIES } from './support/screenReplies';
import { expectText, press, typeInto } from './support/steps';

const renderAt = (path) => renderApp({ path, user: VERIFIED_USER, replies: SCREEN_REPLIES });
const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

async function openSecondTourPage() {
  renderApp({ firstLaunch: true });
  await press('Next');
  await screen.findByLabelText('Page 2 of 3');
}

describe('the back button', () => {
  test('closes a sheet and stays on its screen', async () => {
    renderAt('tow-vehicle');
    await press('Where to find each rating');
    await pressBackButton();

    await expectText('Save vehicle');
  });

  test('closes the top sheet, even after the one under it has rendered again', async () => {
    renderAt('');
    await press('Filters');
    await act(async () => {
      confirm({ title: 'Top sheet', confirmLabel: 'OK' });
    });
    await act(async () => changeFilters({}));
    await pressBackButton();

    expect(screen.queryByText('Top sheet')).toBeNull();
    await expectText('Min capacity');
  });

  test('asks before it discards unsaved input', async () => {
    renderAt('support');
    await typeInto('How can we help?', 'My trailer');
    await pressBackButton();

    await expectText('Discard your changes?');
  });

  test('returns from an editor step to the overview', async () => {
    renderAt('host/listings/own-trailer?step=rules');
    await expectText('Your own rules');
    await pressBackButton();

    await expectText('Your listing');
  });

  test('asks about unsaved changes before it leaves an editor step', async () => {
    renderAt('host/listings/own-trailer?step=rules');
    await typeInto('Your own rules', 'No gravel.');
    await pressBackButton();

    await expectText('Save your changes?');
  });

  test('closes the photo viewer', async () => {
    renderAt('trailers/trailer-1');
    await fireEventAsync.press(await screen.findByLabelText(/^Open photo 1/), { nativeEvent: {} });
    // Android sends the press to the open Modal, and not to BackHandler.
    await fireEventAsync(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.queryByLabelText('Close photos')).toBeNull();
  });

  test('returns to the previous page of the tour', async () => {
    await openSecondTourPage();
    await pressBackButton();

    expect(await screen.findByLabelText('Page 1 of 3')).toBeOnTheScreen();
  });

  test('leaves a screen that a link opened above the tour', async () => {
    await openSecondTourPage();
    await act(async () => navigationRef.navigate('Help'));
    await pressBackButton();

    expect(navigationRef.getCurrentRoute().name).not.toBe('Help');
  });
});

describe('after the system destroys the activity behind the camera', () => {
  async function interruptCamera() {
    ImagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
    renderAt('trips/trip-1/inspection/pickup');
    await press('Take the front photo');
    await screen.unmountAsync();
  }

  test('the app reopens the screen that asked for the photo', async () => {
    await interruptCamera();
    renderAt('');

    await expectText('Walk around the trailer');
  });

  test('a launch an hour later starts on Explore', async () => {
    await interruptCamera();
    jest.setSystemTime(new Date('2027-01-05T19:00:00Z'));
    renderAt('');
    await expectText('Use my location');

    expect(navigationRef.getCurrentRoute().name).toBe('Explore');
  });

  test('the photo that was taken can still be used', async () => {
    await interruptCamera();
    ImagePicker.launchCameraAsync.mockClear();
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce(HEIC_RESULT);
    renderAt('');
    await press('Take the front photo');
    await press('Use it');

    expect(await screen.findByLabelText('Change the front photo')).toHaveTextContent(/Camera/);
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });
});
