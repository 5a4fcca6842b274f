import { onlineManager } from '@tanstack/react-query';
import { changeProfile } from '../api/account';
import { updateViewer, useSession } from '../stores/session';
import { useTowVehicleStore } from '../stores/towVehicle';

/** Keeps the phone's tow vehicle and the account's equal, until the returned function is called. */
export function startTowVehicleSync(token) {
  const isCurrentSession = () => useSession.getState().token === token;
  let isSending = false;

  async function sendVehicle(vehicle) {
    isSending = true;
    // After a failure it stays unsent, and the next connection sends it again.
    const account = await changeProfile({ towVehicle: vehicle }).catch(() => null);
    isSending = false;
    if (!account || !isCurrentSession()) return;
    if (useTowVehicleStore.getState().vehicle === vehicle) {
      useTowVehicleStore.setState({ isUnsent: false });
    }
    updateViewer(account);
  }

  function syncVehicle() {
    if (isSending || !isCurrentSession()) return;
    const { vehicle, isUnsent } = useTowVehicleStore.getState();
    if (isUnsent) sendVehicle(vehicle);
    else useTowVehicleStore.setState({ vehicle: useSession.getState().user.towVehicle ?? null });
  }

  syncVehicle();
  const unsubscribers = [
    useSession.subscribe(syncVehicle),
    useTowVehicleStore.subscribe(({ isUnsent }) => isUnsent && syncVehicle()),
    onlineManager.subscribe((isOnline) => isOnline && syncVehicle()),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
