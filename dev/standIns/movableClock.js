/** A clock that ticks like the system's, `offsetMs` ahead of it. */
export function createMovableClock(offsetMs = 0) {
  return {
    offsetMs,
    now() {
      return new Date(Date.now() + this.offsetMs);
    },
  };
}
