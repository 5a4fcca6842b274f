// Mocks of expo-image-picker and expo-image-manipulator. nativeModules.js installs them.
import { File, Paths } from 'expo-file-system';

export const GRANTED = { granted: true, canAskAgain: true };
export const NOT_GRANTED = { granted: false, canAskAgain: true };
export const PERMANENTLY_DENIED = { granted: false, canAskAgain: false };

export const HEIC_RESULT = { assets: [{ uri: 'file:///cache/IMG_0001.heic' }] };

export const fakeImagePicker = {
  getCameraPermissionsAsync: jest.fn(async () => GRANTED),
  requestCameraPermissionsAsync: jest.fn(async () => GRANTED),
  launchCameraAsync: jest.fn(async () => HEIC_RESULT),
  launchImageLibraryAsync: jest.fn(async () => HEIC_RESULT),
  getPendingResultAsync: jest.fn(async () => null),
};

/** The native objects that were created and not yet released. */
export const unreleasedObjects = new Set();

function createSharedObject(members) {
  const object = { ...members, release: () => unreleasedObjects.delete(object) };
  unreleasedObjects.add(object);
  return object;
}

const createImage = (size) =>
  createSharedObject({
    ...size,
    async saveAsync({ format }) {
      const file = new File(Paths.cache, `manipulated.${format}`);
      file.write(format);
      return { uri: file.uri, ...size };
    },
  });

/** Every photo decodes to 4000 × 3000 pixels. */
function createContext() {
  let size = { width: 4000, height: 3000 };
  const context = createSharedObject({
    resize({ width }) {
      size = { width, height: (width * size.height) / size.width };
      return context;
    },
    renderAsync: async () => createImage(size),
  });
  return context;
}

export const fakeImageManipulator = {
  ImageManipulator: { manipulate: createContext },
  SaveFormat: { JPEG: 'jpeg' },
};
