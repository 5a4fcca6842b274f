import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { usePreferences } from '../stores/preferences';
import { COLORS } from './colors';

export { TONES } from './colors';
export * from './tokens';

// One listener for all: in a browser, useColorScheme's own can miss a change.
const useSystemScheme = create(() => Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) => useSystemScheme.setState(colorScheme));

/** 'light' or 'dark' */
export function useScheme() {
  const system = useSystemScheme() === 'dark' ? 'dark' : 'light';
  const appearance = usePreferences((preferences) => preferences.appearance);
  return appearance === 'system' ? system : appearance;
}

export const useColors = () => COLORS[useScheme()];

/** Turns `(colors) => styles` into a hook. Each theme's sheet is built once. */
export function makeStyles(define) {
  const sheets = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(define(COLORS[scheme])));
  };
}
