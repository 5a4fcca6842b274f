import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { onSessionEnded } from '../stores/session';

onSessionEnded(() => Toast.hide());

export function showToast({ tone, icon, title, detail, onPress }) {
  Toast.show({ type: 'towfolk', props: { tone, icon, title, detail, onPress } });
  AccessibilityInfo.announceForAccessibility(title);
}

export const showSuccess = (title) => showToast({ tone: 'good', icon: 'checkmark-circle', title });

export const showError = (error) =>
  showToast({ tone: 'bad', icon: 'alert-circle', title: error.message });
