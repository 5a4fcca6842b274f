import { onlineManager } from '@tanstack/react-query';
import { describeVehicle, isSameVehicle } from '@towfolk/domain/towing';
import { changeProfile } from '../api/account';
import { choose } from '../stores/question';
import { updateViewer, useSession } from '../stores/session';
import { useTowVehicleStore } from '../stores/towVehicle';

/** Until this is answered, the phone and the account each keep their own vehicle. */
async function askWhichVehicleToKeep(phoneVehicle, accountVehicle) {
  const keepsPhoneVehicle = await choose({
    title: 'Which vehicle should we keep?',
    message: 'Your account already has a tow vehicle.',
    options: [
      { value: false, label: 'The one on your account', detail: describeVehicle(accountVehicle) },
      { value: true, label: 'The one on this phone', detail: describeVehicle(phoneVehicle) },
    ],
  });
  if (keepsPhoneVehicle === undefined) return;
  useTowVehicleStore.setState({
    vehicle: keepsPhoneVehicle ? phoneVehicle : accountVehicle,
    isUnsent: keepsPhoneVehicle,
    isFromGuest: false,
  });
}

/** Keeps the phone's tow vehicle and the account's equal, until the returned function is called. */
export function startTowVehicleSync(token) {
  const isCurrentSession = () => useSession.getState().token === token;
  let isSending = false;
  let hasAsked = false;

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

  function mergeGuestVehicle(vehicle, accountVehicle) {
    // An account stored by release 1 has no `towVehicle` until it is fetched again.
    if (accountVehicle === undefined || hasAsked) return;
    if (!accountVehicle || isSameVehicle(vehicle, accountVehicle)) {
      sendVehicle(vehicle);
    } else {
      hasAsked = true;
      askWhichVehicleToKeep(vehicle, accountVehicle);
    }
  }

  function syncVehicle() {
    if (isSending || !isCurrentSession()) return;
    const { vehicle, isUnsent, isFromGuest } = useTowVehicleStore.getState();
    const accountVehicle = useSession.getState().user.towVehicle;
    if (!isUnsent) useTowVehicleStore.setState({ vehicle: accountVehicle ?? null });
    else if (isFromGuest) mergeGuestVehicle(vehicle, accountVehicle);
    else sendVehicle(vehicle);
  }

  syncVehicle();
  const unsubscribers = [
    useSession.subscribe(syncVehicle),
    useTowVehicleStore.subscribe(({ isUnsent }) => isUnsent && syncVehicle()),
    onlineManager.subscribe((isOnline) => isOnline && syncVehicle()),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
