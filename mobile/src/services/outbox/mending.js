import { confirm } from '../../stores/question';
import { keepPhoto } from '../keptPhotos';
import { pickPhotos } from '../pickPhotos';
import { discardItem, mendItem } from './items';

/** Puts a new photo in the place of the one that was refused. */
export async function retakeRefusedPhoto({ id, photos, refusal }) {
  const [picked] = await pickPhotos();
  if (!picked) return;
  const kept = await keepPhoto(picked);
  const swap = (photo) => (photo.key === refusal.photoKey ? { ...photo, ...kept } : photo);
  await mendItem(id, { photos: photos.map(swap) });
}

export async function askToDiscard({ id, title }) {
  const agreed = await confirm({
    title: 'Discard without sending?',
    message: `${title} will be deleted from this phone.`,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep it',
    destructive: true,
  });
  if (agreed) await discardItem(id);
}
