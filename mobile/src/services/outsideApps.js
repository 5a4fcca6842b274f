import { Linking, Platform } from 'react-native';
import { showError } from './toasts';

const open = (url, message) => Linking.openURL(url).catch(() => showError({ message }));

export const callPhone = (phone) => open(`tel:${phone}`, 'This device can’t place calls.');

export const openStorePage = (url) =>
  open(url, 'The store didn’t open. Look for Towfolk in your app store.');

export function composeTextMessage(phone, text) {
  const separator = Platform.select({ ios: '&', default: '?' });
  return open(
    `sms:${phone}${separator}body=${encodeURIComponent(text)}`,
    'This device can’t send texts.',
  );
}

/** `destination` is an address, or "lat,lng". */
export function openDirections(destination) {
  const encoded = encodeURIComponent(destination);
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${encoded}&dirflg=d`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${encoded}`,
  });
  return open(url, 'There is no maps app on this device.');
}
