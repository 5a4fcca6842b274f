// Android may destroy the app's activity while the camera or the library is in front. The app then
// restarts on its first screen, and the picker's promise never settles.
import { MINUTE_MS } from '@towfolk/domain/dates';
import { getPendingResultAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { z } from 'zod';
import { navigationRef } from '../navigation/navigationRef';
import { createSavedStore } from '../stores/createSavedStore';
import { confirm } from '../stores/question';
import { showToast } from './toasts';

const MAX_REQUEST_AGE_MS = 15 * MINUTE_MS;

const requestSchema = z.object({
  routeName: z.string(),
  params: z.looseObject({}).optional(),
  source: z.string().optional(),
  startedAt: z.number(),
});

const usePickerRequest = createSavedStore(
  'pickerRequest',
  { request: null },
  { schema: z.object({ request: requestSchema.nullable() }) },
);

/** `{ routeKey, assets }`: the result of an interrupted picker, and the screen that may use it. */
let recovered = null;

const listAssets = ({ assets }, source) => (assets ?? []).map((asset) => ({ ...asset, source }));

/** Resolves with the assets of `launchPicker`, and stores the current route while the picker is open. */
export async function trackPicker(source, launchPicker) {
  if (Platform.OS !== 'android') return listAssets(await launchPicker(), source);
  const { name: routeName, params } = navigationRef.getCurrentRoute();
  usePickerRequest.setState({ request: { routeName, params, source, startedAt: Date.now() } });
  try {
    return listAssets(await launchPicker(), source);
  } finally {
    usePickerRequest.setState({ request: null });
  }
}

/** At startup, reopens the screen whose picker was interrupted and keeps the picker's result for it. */
export async function resumeInterruptedPicker() {
  const { request } = usePickerRequest.getState();
  if (!request) return;
  usePickerRequest.setState({ request: null });
  if (Date.now() - request.startedAt > MAX_REQUEST_AGE_MS) return;

  navigationRef.navigate(request.routeName, request.params);
  const result = await getPendingResultAsync().catch(() => null);
  if (!result?.assets) return;
  recovered = {
    routeKey: navigationRef.getCurrentRoute().key,
    assets: listAssets(result, request.source),
  };
  showToast({
    tone: 'waiting',
    icon: 'image-outline',
    title: 'Towfolk restarted, and kept your photo',
    detail: 'Tap where you were adding it.',
  });
}

/** Offers the recovered assets once, on their own screen. Resolves with them if accepted, or null. */
export async function takeRecoveredAssets() {
  if (!recovered || recovered.routeKey !== navigationRef.getCurrentRoute().key) return null;
  const { assets } = recovered;
  recovered = null;
  const isAccepted = await confirm({
    title: assets.length > 1 ? 'Use the photos from just now?' : 'Use the photo from just now?',
    message: 'Your phone closed Towfolk before it could finish.',
    confirmLabel: assets.length > 1 ? 'Use them' : 'Use it',
    cancelLabel: 'Start over',
  });
  return isAccepted ? assets : null;
}
