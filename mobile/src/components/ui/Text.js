import { Text as NativeText, StyleSheet } from 'react-native';
import { maxFontScale, typography, useColors } from '../../theme';
import { useMaxFontScale } from './FontScale';

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1 },
  center: { textAlign: 'center' },
  grow: { flex: 1, minWidth: 0 },
});

/** `variant` names a typography style and `color` a theme color. */
export function Text({ variant = 'body', color = 'text', center, grow, style, ...props }) {
  const colors = useColors();
  const maxScale = useMaxFontScale();
  return (
    <NativeText
      maxFontSizeMultiplier={typography[variant].fontSize > 20 ? maxFontScale.limited : maxScale}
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
