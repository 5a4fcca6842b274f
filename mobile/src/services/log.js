/** Writes a failure to the device's log. `details` must hold nothing that a person typed. */
export function logError(message, error, details) {
  console.warn(message, { status: error?.status, code: error?.code, ...details }, error);
}
