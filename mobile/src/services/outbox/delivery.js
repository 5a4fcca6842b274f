import { focusManager, onlineManager } from '@tanstack/react-query';
import { getRetryDelayMs } from '../../api/backoff';
import { onSocketEvent } from '../../api/socket';
import { updateItem, useOutbox } from '../../stores/outbox';
import { useSession } from '../../stores/session';
import { logError } from '../log';
import { showError } from '../toasts';
import { advanceItem, nextPhotoOf } from './advanceItem';
import { wasQueuedHere } from './items';

/** Sends the items of the person with this `token`, until the returned function is called. */
export function startDelivery(token) {
  const busyLanes = new Set();
  const restingLanes = new Map();
  let stopped = false;

  function sendWhatIsDue() {
    const session = useSession.getState();
    if (stopped || session.token !== token || !onlineManager.isOnline()) return;
    for (const item of useOutbox.getState().items) {
      // A hidden browser tab leaves another tab's items to that tab.
      if (!focusManager.isFocused() && !wasQueuedHere(item)) continue;
      const laneIsFree = !busyLanes.has(item.lane) && !restingLanes.has(item.lane);
      if (item.authorId === session.user.id && !item.refusal && laneIsFree) attempt(item);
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
