import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { onSessionEnded } from '../stores/session';

onSessionEnded(() => Toast.hide());

let latestLink;

/** `link` is the path of the screen that the toast is about, if any. */
export function showToast({ tone, icon, title, detail, link, onPress }) {
  latestLink = link;
  Toast.show({ type: 'towfolk', props: { tone, icon, title, detail, onPress } });
  AccessibilityInfo.announceForAccessibility(title);
}

export function hideToastAbout(path) {
  if (path === latestLink) Toast.hide();
}

export const showSuccess = (title) => showToast({ tone: 'good', icon: 'checkmark-circle', title });

export const showError = (error) =>
  showToast({ tone: 'bad', icon: 'alert-circle', title: error.message });
