import { PHOTO_SIZES, UNREADABLE_PHOTO_MESSAGE } from '@towfolk/domain/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { choose, confirm } from '../stores/question';
import { showError } from './toasts';

const SOURCES = [
  { value: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { value: 'library', label: 'Choose from library', icon: 'images-outline' },
];

async function shrinkToJpeg({ uri }) {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const longSide = image.width > image.height ? 'width' : 'height';
  if (image[longSide] > PHOTO_SIZES.full) {
    image = await context.resize({ [longSide]: PHOTO_SIZES.full }).renderAsync();
  }
  return image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
}

async function openCamera(cameraType) {
  if ((await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return ImagePicker.launchCameraAsync({ cameraType });
  }
  const wantsSettings = await confirm({
    title: 'The camera is off for Towfolk',
    message: 'Allow it in Settings, or choose a photo from your library.',
    confirmLabel: 'Open Settings',
  });
  if (wantsSettings) await Linking.openSettings();
  return { assets: null };
}

const openLibrary = (limit) =>
  ImagePicker.launchImageLibraryAsync({
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });

function reportUnreadable() {
  showError({ message: UNREADABLE_PHOTO_MESSAGE });
}

/**
 * Up to `limit` photos as shrunken JPEGs, `{ uri, width, height }`; none if the person backs out.
 * Without a `source` ('camera' or 'library') it asks for one. It explains its own failures.
 */
export async function pickPhotos({ source, limit = 1, cameraType = 'back' } = {}) {
  const chosen =
    source ?? (await choose({ title: limit > 1 ? 'Add photos' : 'Add a photo', options: SOURCES }));
  if (!chosen) return [];
  const picking = chosen === 'camera' ? openCamera(cameraType) : openLibrary(limit);
  const assets = (await picking.catch(reportUnreadable))?.assets ?? [];
  if (assets.length > limit)
    showError({ message: `There was room for only ${limit} of those photos.` });
  const photos = [];
  // One at a time: a decoded camera photo takes tens of megabytes.
  for (const asset of assets.slice(0, limit))
    photos.push(await shrinkToJpeg(asset).catch(reportUnreadable));
  return photos.filter(Boolean);
}
