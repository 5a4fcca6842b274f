import { createStore, del, get, set } from 'idb-keyval';

const store = createStore('towfolk', 'unsent-photos');
const objectUrls = new Map();

export async function storePhoto(key, uri) {
  await set(key, await (await fetch(uri)).blob(), store);
}

/** Null if the photo is gone. */
export async function storedPhotoUri(key) {
  const blob = await get(key, store);
  if (!blob) return null;
  if (!objectUrls.has(key)) objectUrls.set(key, URL.createObjectURL(blob));
  return objectUrls.get(key);
}

export async function removeStoredPhoto(key) {
  await del(key, store);
  URL.revokeObjectURL(objectUrls.get(key));
  objectUrls.delete(key);
}
