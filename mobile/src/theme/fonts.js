import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { TEXT_FONT_FILES } from './textFontFiles';

export const getIconSet = () => Ionicons;

/** True once the fonts have loaded or failed to. */
export function useFontsSettled() {
  const [isLoaded, error] = useFonts({ ...TEXT_FONT_FILES, ...Ionicons.font });
  return isLoaded || Boolean(error);
}
