import { Linking } from 'react-native';
import { confirm } from '../stores/question';

/**
 * Resolves with whether a permission is granted, given an Expo module's `getStatus` and `request`
 * functions. If the system no longer shows its prompt, `settingsPrompt` offers to open Settings.
 */
export async function requestPermission({ getStatus, request, settingsPrompt }) {
  const previous = await getStatus();
  const current = await request();
  if (current.granted) return true;

  const wasPromptSkipped = !previous.canAskAgain && !current.canAskAgain;
  if (wasPromptSkipped && (await confirm({ ...settingsPrompt, confirmLabel: 'Open Settings' }))) {
    await Linking.openSettings();
  }
  return false;
}
