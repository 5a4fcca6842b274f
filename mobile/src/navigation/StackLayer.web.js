import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

// A browser's stack takes a covered screen out of the layout. Its lists would then measure every
// row as empty, load all their pages and lose their place. So it stays laid out, but invisible.
export const STACK_OPTIONS = { headerShown: false, presentation: 'transparentModal' };

export function StackLayer({ children }) {
  return <View style={[styles.layer, !useIsFocused() && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({ layer: { flex: 1 }, covered: { visibility: 'hidden' } });
