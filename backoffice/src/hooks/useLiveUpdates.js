import { useThrottledCallback } from '@mantine/hooks';
import { useEffect, useState } from 'react';
import { refreshLiveQueries } from '../api/queryClient';
import { watchChanges } from '../api/socket';
import { useSession } from '../stores/session';

// However busy Towfolk gets, an open page refetches at most this often.
const REFRESH_MS = 1000;

/** Keeps every live query fresh. Returns false while the connection is down. */
export function useLiveUpdates() {
  const { token } = useSession();
  const [connected, setConnected] = useState();
  const refresh = useThrottledCallback(refreshLiveQueries, REFRESH_MS);

  useEffect(
    () => watchChanges(token, { onChange: refresh, onConnection: setConnected }),
    [token, refresh],
  );
  // On connecting, to catch up. On losing the connection, to learn whether the session ended.
  useEffect(() => {
    if (connected !== undefined) refresh();
  }, [connected, refresh]);

  return connected !== false;
}
