import { useEffect, useState } from 'react';
import { refreshInTurn } from '../api/queryClient';
import { watchChanges } from '../api/socket';
import { useSession } from '../stores/session';

/** Keeps every live query fresh. Returns false while the connection is down. */
export function useLiveUpdates() {
  const { token } = useSession();
  const [connected, setConnected] = useState(true);

  useEffect(() => {
    function onConnection(isUp) {
      setConnected(isUp);
      // On connecting, to catch up. On losing the connection, to learn whether the session ended.
      refreshInTurn();
    }
    return watchChanges(token, { onChange: refreshInTurn, onConnection });
  }, [token]);

  return connected;
}
