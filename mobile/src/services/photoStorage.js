import { Directory, File, Paths } from 'expo-file-system';

// Not the cache, which the system may clear. iOS moves this folder when the app updates, so only
// keys are saved, never paths.
const folder = () => new Directory(Paths.document, 'unsent-photos');
const fileFor = (key) => new File(folder(), `${key}.jpg`);

export async function storePhoto(key, uri) {
  folder().create({ idempotent: true });
  await new File(uri).copy(fileFor(key));
}

/** Null if the photo is gone. */
export async function storedPhotoUri(key) {
  const file = fileFor(key);
  return file.exists ? file.uri : null;
}

export async function removeStoredPhoto(key) {
  const file = fileFor(key);
  if (file.exists) file.delete();
}
