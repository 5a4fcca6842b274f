import { useEffect, useMemo, useState } from 'react';
import { useServerClock } from '../stores/serverClock';

const TICK_MS = 30_000;

/** The server's "now", for calendars and countdowns. */
export function useNow() {
  const offsetMs = useServerClock((clock) => clock.offsetMs);
  const [phoneMs, setPhoneMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneMs(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return useMemo(() => new Date(phoneMs + offsetMs), [phoneMs, offsetMs]);
}
