import { useEffect, useEffectEvent, useState } from 'react';
import { uploadPhoto } from '../api/photos';
import { newId } from '../services/ids';
import { dropPhotos, keepPhoto } from '../services/keptPhotos';
import { storedPhotoUri } from '../services/photoStorage';
import { pickPhotos } from '../services/pickPhotos';
import { showError } from '../services/toasts';
import { serverNow } from '../stores/serverClock';
import { useOnline } from './useOnline';

const without = (photos, { id, key }) =>
  photos.filter((other) => (id ? other.id !== id : other.key !== key));

/**
 * An ordered list of photos that upload one by one as they are picked. Each gains its `id` and links
 * once it is up. With `saved`, `{ photos, update(change) }`, the list lives in the caller's store
 * and the files are kept on the phone until the caller drops them.
 */
export function usePhotoUploads({ purpose, limit, saved }) {
  const [unsaved, updateUnsaved] = useState([]);
  const { photos, update } = saved ?? { photos: unsaved, update: updateUnsaved };
  const [sending, setSending] = useState(null);
  const [failures, setFailures] = useState({});
  const [convertingCount, setConvertingCount] = useState(0);
  const remainingCount = limit - photos.length - convertingCount;
  const online = useOnline();
  const waiting = photos.filter((photo) => !photo.id);
  const next = online && !sending ? waiting.find(({ key }) => !failures[key]) : undefined;

  const send = useEffectEvent(async (photo) => {
    const { key } = photo;
    const showProgress = (progress) =>
      setSending((now) => (now?.key === key ? { key, progress } : now));
    setSending({ key, progress: 0 });
    try {
      const stored = await uploadPhoto(
        photo.uri ?? (await storedPhotoUri(key)),
        purpose,
        showProgress,
      );
      const upload = { ...stored, uploadedAt: serverNow().toISOString() };
      update((list) => list.map((one) => (one.key === key ? { ...one, ...upload } : one)));
    } catch (error) {
      setFailures((known) => ({ ...known, [key]: error }));
    }
    setSending(null);
  });
  useEffect(() => {
    if (next) send(next);
  }, [next]);
  // Getting the connection back is as good as pressing Retry.
  useEffect(() => setFailures({}), [online]);

  async function add(source) {
    let pickedCount = 0;
    function onPicked(count) {
      pickedCount = count;
      setConvertingCount((total) => total + count);
    }
    try {
      for (const picked of await pickPhotos({ source, limit: remainingCount, onPicked })) {
        const photo = saved ? await keepPhoto(picked) : { key: newId(), uri: picked.uri };
        update((list) => [...list, photo]);
      }
    } finally {
      setConvertingCount((total) => total - pickedCount);
    }
  }

  function move(photo, index) {
    update((list) => {
      const others = without(list, photo);
      const moved = list.filter((one) => !others.includes(one));
      return [...others.slice(0, index), ...moved, ...others.slice(index)];
    });
  }

  function remove(photo) {
    update((list) => without(list, photo));
    if (saved) dropPhotos([photo]);
  }

  return {
    photos,
    limit,
    remainingCount,
    convertingCount,
    photoIds: photos.map(({ id }) => id).filter(Boolean),
    waitingCount: waiting.length + convertingCount,
    stateOf: ({ id, key }) => ({
      failure: id ? undefined : failures[key],
      progress: sending && sending.key === key ? sending.progress : undefined,
    }),
    /** From 'camera' or 'library'; without a source it asks. */
    add: (source) => add(source).catch(showError),
    retry: () => setFailures({}),
    move,
    remove,
  };
}
