import { ActivityIndicator, View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { makeStyles, maxFontScale, radius, size, space, useColors } from '../../theme';
import { Icon, Row, Tappable, Text } from '../ui';

/** A row of tiles: `{ icon, label, tileTitle, onPress, busy?, color? }`. */
export function QuickActions({ tiles }) {
  const styles = useStyles();
  const colors = useColors();
  const variant = useIsNarrowLayout() ? 'tag' : 'label';
  return (
    <Row align="flex-start">
      {tiles.map(({ icon, label, tileTitle, onPress, busy, color }) => (
        <Tappable
          key={label}
          {...{ label, onPress }}
          disabled={busy}
          aria-busy={busy}
          style={styles.tile}
        >
          <View style={styles.icon}>
            {busy ? (
              <ActivityIndicator color={colors.text} aria-hidden />
            ) : (
              <Icon name={icon} size={22} color={color} />
            )}
          </View>
          <Text
            variant={variant}
            color={color}
            center
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxFontScale.limited}
          >
            {tileTitle}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: { flex: 1, gap: space.xs },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    height: size.button,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: colors.line,
    backgroundColor: colors.floating,
  },
}));
