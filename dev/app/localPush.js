import { onSocketEvent } from '@towfolk/mobile/src/api/socket';
import { newId } from '@towfolk/mobile/src/services/ids';
import { createSavedStore } from '@towfolk/mobile/src/stores/createSavedStore';

const device = createSavedStore('localPush', { token: null });

/** The push interface without a vendor: notifications come over the socket while the app is open. */
export const localPush = {
  async registerToken() {
    if (!device.getState().token) device.setState({ token: `local-${newId()}` });
    return device.getState().token;
  },

  onNotification: (listener) => onSocketEvent('notification:push', listener),
};
