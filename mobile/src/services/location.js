import * as Location from 'expo-location';
import { fetchPlaceAt } from '../api/places';
import { serverNow } from '../stores/serverClock';
import { requestPermission } from './permissions';

const REFUSED = 'Location is turned off for Towfolk. Type a city or ZIP code instead.';
const NO_FIX = 'Your phone can’t tell where it is right now. Type a city or ZIP code instead.';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 60_000;

const LOCATION_PERMISSION = {
  getStatus: Location.getForegroundPermissionsAsync,
  request: Location.requestForegroundPermissionsAsync,
  settingsPrompt: {
    title: 'Turn on location for Towfolk?',
    message: 'Allow it in Settings, or type a city or ZIP code instead.',
  },
};

/** Whether reading the position shows no prompt. Android also prompts while location services are off. */
export async function isLocationAllowed() {
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted && Location.hasServicesEnabledAsync();
}

// expo-location has no timeout, and waits indefinitely on a phone that gets no fix.
function measurePosition(accuracy) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position after ${POSITION_TIMEOUT_MS} ms.`)),
      POSITION_TIMEOUT_MS,
    );
    // Only a browser reads `maximumAge`. Without it, it accepts a position of any age.
    const options = { accuracy, maximumAge: MAX_POSITION_AGE_MS };
    Location.getCurrentPositionAsync(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function readPosition() {
  const cachedPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return cachedPosition ?? measurePosition(Location.Accuracy.Balanced);
}

/** The phone's `{ lat, lng }`. Prompts if it must; its errors are fit to show. */
export async function findDevicePoint() {
  if (!(await requestPermission(LOCATION_PERMISSION))) throw new Error(REFUSED);
  const { coords } = await readPosition().catch((cause) => {
    throw new Error(NO_FIX, { cause });
  });
  return { lat: coords.latitude, lng: coords.longitude };
}

export const nameDevicePoint = async (point) => ({
  ...(await fetchPlaceAt(point)),
  fromDevice: true,
});

export const findDevicePlace = async () => nameDevicePoint(await findDevicePoint());

const EXACT_POSITION_ADVICE = 'Name the road and the nearest exit or mile marker instead.';

/** `{ lat, lng, accuracyMeters, at }` from a fresh GPS fix, which needs no network. Prompts if it must; its errors are fit to show. */
export async function findExactPosition() {
  const settingsPrompt = {
    ...LOCATION_PERMISSION.settingsPrompt,
    message: 'Allow it in Settings to send where you are.',
  };
  if (!(await requestPermission({ ...LOCATION_PERMISSION, settingsPrompt }))) {
    throw new Error(`Location is turned off for Towfolk. ${EXACT_POSITION_ADVICE}`);
  }
  const { coords } = await measurePosition(Location.Accuracy.High).catch((cause) => {
    throw new Error(`Your phone can’t tell where it is. ${EXACT_POSITION_ADVICE}`, { cause });
  });
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    at: serverNow(),
  };
}
