import { savePushToken } from '../api/notifications';
import { onSocketEvent } from '../api/socket';
import { parts } from '../config/parts';

// The push interface, which an entry point may hand to createApp as `push`:
//   registerToken()           resolves with this device's token, or null if the person says no
//   onNotification(listener)  calls `listener({ kind, title, body, link, opened? })` for each
//                             notification, and returns the way to stop. `opened` means that the
//                             person tapped it outside the app.

/** Gives the server this device's token, trying at each connection until it has. */
export function registerForPush() {
  const stop = onSocketEvent('connect', () => register().then(stop, () => {}));
  return stop;
}

async function register() {
  const token = await parts.push?.registerToken();
  if (token) await savePushToken(token);
}

export const onPush = (listener) => parts.push?.onNotification(listener);
