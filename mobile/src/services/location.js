import * as Location from 'expo-location';
import { fetchPlaceAt } from '../api/places';

const REFUSED = 'Location is turned off for Towfolk. Type a city or ZIP code instead.';
const NO_FIX = 'Your phone can’t tell where it is right now. Type a city or ZIP code instead.';

// Only a browser reads these. Without them it waits forever, and accepts a position of any age.
const BROWSER_LIMITS = { timeout: 15_000, maximumAge: 60_000 };

/** Never prompts. */
export const isLocationAllowed = async () =>
  (await Location.getForegroundPermissionsAsync()).granted;

/** Where the phone is, as a named place. Prompts if it must; its errors are fit to show. */
export async function findDevicePlace() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new Error(REFUSED);
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    ...BROWSER_LIMITS,
  }).catch(() => {
    throw new Error(NO_FIX);
  });
  const place = await fetchPlaceAt({ lat: coords.latitude, lng: coords.longitude });
  return { ...place, fromDevice: true };
}
