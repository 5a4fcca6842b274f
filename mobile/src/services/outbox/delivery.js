import { focusManager, onlineManager } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { getRetryDelayMs } from '../../api/backoff';
import { onSocketEvent } from '../../api/socket';
import { updateItem, useOutbox } from '../../stores/outbox';
import { useSession } from '../../stores/session';
import { logError } from '../log';
import { showError } from '../toasts';
import { advanceItem, nextPhotoOf } from './advanceItem';
import { wasQueuedHere } from './items';

/** A hidden browser tab leaves the items that it didn't queue to the other tabs. */
const isLeftToAnotherTab = (item) =>
  Platform.OS === 'web' && !focusManager.isFocused() && !wasQueuedHere(item);

/** Sends the items of the person with this `token`, until the returned function is called. */
export function startDelivery(token) {
  const busyLanes = new Set();
  const restingLanes = new Map();
  let stopped = false;

  function sendWhatIsDue() {
    const session = useSession.getState();
    if (stopped || session.token !== token || !onlineManager.isOnline()) return;
    const skippedLanes = new Set();
    for (const item of useOutbox.getState().items) {
      if (item.authorId !== session.user.id || item.refusal) continue;
      if (isLeftToAnotherTab(item)) skippedLanes.add(item.lane);
      const isLaneFree = ![busyLanes, restingLanes, skippedLanes].some((lanes) =>
        lanes.has(item.lane),
      );
      if (isLaneFree) attempt(item);
    }
  }

  async function attempt(item) {
    busyLanes.add(item.lane);
    await advanceItem(item).catch((error) => noteFailure(item, error));
    busyLanes.delete(item.lane);
    sendWhatIsDue();
  }

  function noteFailure(item, error) {
    const { status, code, message, isTemporary } = error;
    const { id, kind, stepsDone, attempts } = item;
    logError('Outbox item failed', error, { id, kind, stepsDone, attempts });
    // After a 401 the item waits, untouched, for its author to sign in again.
    if (stopped || status === 401) return;
    if (isTemporary) {
      const timer = setTimeout(() => wake([item.lane]), getRetryDelayMs(item.attempts, error));
      restingLanes.set(item.lane, timer);
      updateItem(item, { attempts: item.attempts + 1 });
    } else {
      updateItem(item, { refusal: { code, message, photoKey: nextPhotoOf(item)?.key } });
      showError({ message: `${item.title} wasn’t sent.` });
    }
  }

  function wake(lanes) {
    for (const lane of lanes) {
      clearTimeout(restingLanes.get(lane));
      restingLanes.delete(lane);
    }
    sendWhatIsDue();
  }

  const wakeAll = () => wake([...restingLanes.keys()]);
  const subscriptions = [
    useOutbox.subscribe(sendWhatIsDue),
    onlineManager.subscribe(wakeAll),
    focusManager.subscribe(wakeAll),
    onSocketEvent('connect', wakeAll),
  ];
  sendWhatIsDue();
  return () => {
    stopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    restingLanes.forEach((timer) => clearTimeout(timer));
  };
}
