import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchViewer } from '../api/account';
import { accountKeys } from '../api/keys';
import { refresh, refreshPrivateQueries } from '../api/queryClient';
import { onSocketEvent, openSocket, reconnectSocket } from '../api/socket';
import { saveUnsentDrafts } from '../services/listingDrafts';
import { followConversations } from '../services/liveMessages';
import { startDelivery } from '../services/outbox/delivery';
import { registerForPush } from '../services/push';
import { startTowVehicleSync } from '../services/towVehicleSync';
import { updateViewer, useSession } from '../stores/session';

async function syncViewer() {
  updateViewer(await fetchViewer());
  return null;
}

/** Starts what runs for as long as someone is signed in. */
export function useSignedInServices() {
  const token = useSession((session) => session.token);
  useQuery({ queryKey: accountKeys.viewer, queryFn: syncViewer, enabled: Boolean(token) });

  useEffect(() => {
    if (!token) return undefined;
    const stops = [
      openSocket(token),
      onSocketEvent('gap', refreshPrivateQueries),
      onSocketEvent('connect', saveUnsentDrafts),
      onSocketEvent('changed', ({ subjects }) => refresh(...subjects)),
      onlineManager.subscribe((online) => online && reconnectSocket()),
      // A phone closes the socket of a suspended app.
      focusManager.subscribe((isFocused) => isFocused && reconnectSocket()),
      followConversations(),
      startDelivery(token),
      startTowVehicleSync(token),
      registerForPush(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [token]);
}
