import { useShallow } from 'zustand/react/shallow';
import { useOutbox, usePhotoInFlight } from '../../stores/outbox';
import { useViewer } from '../../stores/session';

/** The signed-in person's unsent items, oldest first. */
export function useOutboxItems({ kind, lane } = {}) {
  const viewerId = useViewer()?.id;
  const matches = (item) =>
    item.authorId === viewerId && (!kind || item.kind === kind) && (!lane || item.lane === lane);
  return useOutbox(useShallow(({ items }) => items.filter(matches)));
}

export const countUploaded = ({ photos }) => photos.filter(({ photoId }) => photoId).length;

/** How much of an item's photos has reached the server, from 0 to 1. */
export function useUploadProgress(item) {
  const inFlight = usePhotoInFlight((shares) => shares[item.id] ?? 0);
  return item.photos.length ? (countUploaded(item) + inFlight) / item.photos.length : 1;
}
