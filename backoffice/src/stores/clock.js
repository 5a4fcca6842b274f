import { create } from 'zustand';

const TICK_MS = 15_000;

let offsetMs = 0;

/** The server's time in epoch milliseconds, fresh enough for waiting times. */
export const useNow = create(() => Date.now());

const tick = () => useNow.setState(Date.now() + offsetMs);
setInterval(tick, TICK_MS);

export function noteServerTime(isoTime) {
  offsetMs = Date.parse(isoTime) - Date.now();
  tick();
}
