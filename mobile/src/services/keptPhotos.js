import { newId } from './ids';
import { removeStoredPhoto, storePhoto } from './photoStorage';

/** Copies a picked photo to where it outlives a restart and a cleared cache. */
export async function keepPhoto({ uri, width, height, source }) {
  const key = newId();
  await storePhoto(key, uri).catch((cause) => {
    throw new Error('This photo couldn’t be saved. Free some space and try again.', { cause });
  });
  return { key, width, height, source };
}

export const dropPhotos = (photos) =>
  Promise.all(photos.map(({ key }) => key && removeStoredPhoto(key)));
