import { StyleSheet, View } from 'react-native';
import { useHasOpenSheet } from '../stores/sheets';

export const STACK_OPTIONS = { headerShown: false };

/** A sheet is not a native modal, so the screen under it must be hidden from screen readers. */
export function StackLayer({ children }) {
  return (
    <View collapsable={false} aria-hidden={useHasOpenSheet()} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
