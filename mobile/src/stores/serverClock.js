import { z } from 'zod';
import { createSavedStore } from './createSavedStore';

export const NETWORK_JITTER_MS = 5000;

export const useServerClock = createSavedStore(
  'clock',
  { offsetMs: 0 },
  { schema: z.object({ offsetMs: z.number() }) },
);

/** "Now" by the server's clock, so that a phone's wrong one changes nothing. */
export const serverNow = () => new Date(Date.now() + useServerClock.getState().offsetMs);

export function noteServerTime(isoTime) {
  const offsetMs = Date.parse(isoTime) - Date.now();
  if (Math.abs(offsetMs - useServerClock.getState().offsetMs) > NETWORK_JITTER_MS) {
    useServerClock.setState({ offsetMs });
  }
}
