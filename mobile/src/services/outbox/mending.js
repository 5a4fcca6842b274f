import { onlineManager } from '@tanstack/react-query';
import { useOutbox } from '../../stores/outbox';
import { answerQuestion, confirm } from '../../stores/question';
import { keepPhoto } from '../keptPhotos';
import { pickPhotos } from '../pickPhotos';
import { showSuccess } from '../toasts';
import { nextPhotoOf } from './advanceItem';
import { discardItem, mendItem } from './items';
import { isDelivered } from './senders';

/** Puts a new photo in the place of the one that was refused. */
export async function retakeRefusedPhoto({ id, photos, refusal }) {
  const [picked] = await pickPhotos();
  if (!picked) return;
  const kept = await keepPhoto(picked);
  const swap = (photo) => (photo.key === refusal.photoKey ? { ...photo, ...kept } : photo);
  await mendItem(id, { photos: photos.map(swap) });
}

/** A call that is in flight, or that got no answer, may have reached the server. */
function mayHaveArrived(item) {
  const wasAttempted = item.attempts > 0 || onlineManager.isOnline();
  return item.stepsDone > 0 || (wasAttempted && !item.refusal && !nextPhotoOf(item));
}

const describeDiscard = (item) =>
  mayHaveArrived(item)
    ? {
        title: 'Stop sending?',
        message: `${item.title} may have arrived already. Discarding deletes only the copy on this phone.`,
      }
    : {
        title: 'Discard without sending?',
        message: `${item.title} will be deleted from this phone.`,
      };

/** The question closes by itself if the item is sent meanwhile. */
export async function askToDiscard(item) {
  const isUnsent = () =>
    useOutbox.getState().items.some((one) => one.id === item.id && !isDelivered(one));
  const unsubscribe = useOutbox.subscribe(() => {
    if (!isUnsent()) answerQuestion(false);
  });
  const agreed = await confirm({
    ...describeDiscard(item),
    confirmLabel: 'Discard',
    cancelLabel: 'Keep it',
    destructive: true,
  });
  unsubscribe();
  if (!isUnsent()) showSuccess(`${item.title} was sent.`);
  else if (agreed) await discardItem(item.id);
}
