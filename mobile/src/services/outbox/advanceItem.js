import { inSession } from '../../api/client';
import { uploadPhoto } from '../../api/photos';
import { refresh } from '../../api/queryClient';
import { updateItem, usePhotoInFlight } from '../../stores/outbox';
import { storedPhotoUri } from '../photoStorage';
import { discardItem } from './items';
import { getSender } from './senders';

export const nextPhotoOf = ({ photos }) => photos.find(({ photoId }) => !photoId);

async function uploadKeptPhoto(item, photo, purpose) {
  const asAuthor = inSession();
  const uri = await storedPhotoUri(photo.key);
  if (!uri) throw new Error('This photo is no longer on your phone. Take it again.');
  const showProgress = (share) => usePhotoInFlight.setState({ [item.id]: share });
  const { id: photoId } = await uploadPhoto(uri, purpose, showProgress, asAuthor).finally(() =>
    showProgress(undefined),
  );
  return { photos: item.photos.map((one) => (one === photo ? { ...photo, photoId } : one)) };
}

async function runStep(item, step) {
  return { payload: { ...item.payload, ...(await step(item)) }, stepsDone: item.stepsDone + 1 };
}

/** Does an item's next piece of work and saves the result, so a restart repeats one piece at most. */
export async function advanceItem(item) {
  const { photoPurpose, steps, refreshes = [] } = getSender(item);
  const photo = nextPhotoOf(item);
  const step = steps[item.stepsDone];
  if (photo || step) {
    const work = photo ? uploadKeptPhoto(item, photo, photoPurpose) : runStep(item, step);
    await updateItem(item, { ...(await work), attempts: 0 });
  } else {
    // Screens get the server's copy before the waiting one goes, so nothing blinks.
    await refresh(...refreshes);
    await discardItem(item.id);
  }
}
