import { useEffect } from 'react';
import { Appearance, Platform } from 'react-native';
import { usePreferences } from '../stores/preferences';

/** Applies the chosen theme to native views too: date dialogs, text menus and scroll bars. */
export function useNativeAppearance() {
  const appearance = usePreferences((preferences) => preferences.appearance);
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
}
