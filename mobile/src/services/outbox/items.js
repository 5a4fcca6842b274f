import { changeItems, updateItem, useOutbox } from '../../stores/outbox';
import { serverNow } from '../../stores/serverClock';
import { useSession } from '../../stores/session';
import { newId } from '../ids';
import { dropPhotos } from '../keptPhotos';

const UNTRIED = { stepsDone: 0, attempts: 0, refusal: null };

const idsQueuedHere = new Set();

/** False for an item of an earlier launch, or of another browser tab. */
export const wasQueuedHere = ({ id }) => idsQueuedHere.has(id);

async function removeWhere(matches, { keepPhotos } = {}) {
  const removed = useOutbox.getState().items.filter(matches);
  await changeItems((items) => items.filter((item) => !matches(item)));
  if (!keepPhotos) await dropPhotos(removed.flatMap(({ photos }) => photos));
}

/**
 * Saves `{ kind, lane, title, detail, link, payload, photos? }` for the signed-in person to send.
 * Items of one `lane` go out in order. The outbox takes over the kept `photos`.
 */
export async function enqueue({ id = newId(), photos = [], ...description }) {
  const authorId = useSession.getState().user.id;
  const queuedAt = serverNow().toISOString();
  const item = { ...description, id, authorId, queuedAt, photos, ...UNTRIED };
  idsQueuedHere.add(id);
  await changeItems((items) => [...items, item]);
  return item;
}

/** Starts an item over, with a new `payload` or `photos` if they are given. */
export async function mendItem(id, changes) {
  const item = useOutbox.getState().items.find((one) => one.id === id);
  if (!item) return;
  const { payload = item.payload, photos = item.photos } = changes ?? {};
  // The server clears away uploads that wait too long for what they belong to.
  const uploadsLapsed = item.refusal?.code === 'photo_unknown';
  const forgetUpload = (photo) => (photo.key ? { ...photo, photoId: undefined } : photo);
  await updateItem(item, {
    ...UNTRIED,
    payload,
    photos: uploadsLapsed ? photos.map(forgetUpload) : photos,
  });
  await dropPhotos(item.photos.filter(({ key }) => !photos.some((photo) => photo.key === key)));
}

export const discardItem = (id, options) => removeWhere((item) => item.id === id, options);

export const discardAllOf = (authorId) => removeWhere((item) => item.authorId === authorId);
