import { Text as NativeText, StyleSheet } from 'react-native';
import { typography, useColors } from '../../theme';

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1 },
  center: { textAlign: 'center' },
  grow: { flex: 1, minWidth: 0 },
});

/** `variant` names a typography style and `color` a theme color. */
export function Text({ variant = 'body', color = 'text', center, grow, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={typography[variant].fontSize > 20 ? 1.4 : 2}
      style={[
        styles.base,
        styles[variant],
        { color: colors[color] },
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}
