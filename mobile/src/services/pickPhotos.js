import { PHOTO_SIZES, UNREADABLE_PHOTO_MESSAGE } from '@towfolk/domain/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { choose } from '../stores/question';
import { requestPermission } from './permissions';
import { takeRecoveredAssets, trackPicker } from './pickerRecovery';
import { showError } from './toasts';

const SOURCES = [
  { value: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { value: 'library', label: 'Choose from library', icon: 'images-outline' },
];

const CAMERA_PERMISSION = {
  getStatus: ImagePicker.getCameraPermissionsAsync,
  request: ImagePicker.requestCameraPermissionsAsync,
  settingsPrompt: {
    title: 'Turn on the camera for Towfolk?',
    message: 'Allow it in Settings, or choose a photo from your library instead.',
  },
};

const CAMERA_REFUSED = 'Towfolk can’t use the camera. You can choose a photo from your library.';
// On Android 9 and older, the camera also needs the storage permission, and fails without it.
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

/** Decodes any format that the phone can, HEIC included, and saves it upright as a JPEG. */
async function shrinkToJpeg({ uri }) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    image = await context.renderAsync();
    const longSide = image.width > image.height ? 'width' : 'height';
    if (image[longSide] > PHOTO_SIZES.full) {
      const resized = await context.resize({ [longSide]: PHOTO_SIZES.full }).renderAsync();
      image.release();
      image = resized;
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  } finally {
    // Otherwise the native bitmaps stay in memory until the next garbage collection.
    image?.release();
    context.release();
  }
}

async function openCamera(cameraType) {
  if (await requestPermission(CAMERA_PERMISSION)) {
    return trackPicker('camera', () => ImagePicker.launchCameraAsync({ cameraType }));
  }
  showError({ message: CAMERA_REFUSED });
  return [];
}

const openLibrary = (limit) =>
  trackPicker('library', () =>
    ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      // An inspection assigns the photos to its sides in the order of selection.
      orderedSelection: true,
    }),
  );

function showPickerError(error) {
  const isRefused = error?.code === PERMISSION_ERROR_CODE;
  showError({ message: isRefused ? CAMERA_REFUSED : UNREADABLE_PHOTO_MESSAGE });
}

async function openPicker({ source, limit, cameraType }) {
  const chosen =
    source ?? (await choose({ title: limit > 1 ? 'Add photos' : 'Add a photo', options: SOURCES }));
  if (!chosen) return [];
  const picking = chosen === 'camera' ? openCamera(cameraType) : openLibrary(limit);
  return (await picking.catch(showPickerError)) ?? [];
}

/**
 * Up to `limit` unconverted assets, each with its `source`; none if the person cancels.
 * Without a `source` ('camera' or 'library') it asks for one. It shows its own errors.
 */
export async function pickAssets({ source, limit = 1, cameraType = 'back' }) {
  const assets = (await takeRecoveredAssets()) ?? (await openPicker({ source, limit, cameraType }));
  if (assets.length > limit)
    showError({ message: `There was room for only ${limit} of those photos.` });
  return assets.slice(0, limit);
}

/**
 * An asset as a shrunken JPEG, `{ uri, width, height, source }`, or undefined after showing an error.
 * Convert one at a time: a decoded camera photo takes tens of megabytes.
 */
export const convertAsset = (asset) =>
  shrinkToJpeg(asset).then((jpeg) => ({ ...jpeg, source: asset.source }), showPickerError);

/** Picks and converts. `onPicked(count)` runs before the conversion, which can take seconds. */
export async function pickPhotos({ onPicked, ...options } = {}) {
  const assets = await pickAssets(options);
  onPicked?.(assets.length);
  const photos = [];
  for (const asset of assets) photos.push(await convertAsset(asset));
  return photos.filter(Boolean);
}
