import { Linking, Platform } from 'react-native';
import { showError } from './toasts';

const open = (url, message) => Linking.openURL(url).catch(() => showError({ message }));

export const callPhone = (phone) => open(`tel:${phone}`, 'This device can’t place calls.');

export function openDirections({ lat, lng }) {
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  });
  return open(url, 'There is no maps app on this device.');
}
