import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

/** `gap` names a step of the spacing scale. */
export function Column({ gap, align, grow, style, ...props }) {
  return (
    <View style={[{ gap: space[gap], alignItems: align }, grow && styles.grow, style]} {...props} />
  );
}

export function Row({ gap = 'sm', align = 'center', wrap, spread, style, ...props }) {
  const layout = [styles.row, wrap && styles.wrap, spread && styles.spread, style];
  return <Column gap={gap} align={align} style={layout} {...props} />;
}
