import { View } from 'react-native';
import { makeStyles, maxFontScale, radius, space, TONES, useColors } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon, style }) {
  const { text, ground } = TONES[tone];
  return (
    <Row gap="xs" style={[useStyles().badge, { backgroundColor: useColors()[ground] }, style]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <Text variant="tag" color={text} maxFontSizeMultiplier={maxFontScale.limited}>
        {label}
      </Text>
    </Row>
  );
}

/** Nothing for zero. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.count, style]}>
      <Text variant="tag" color="onBrand" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.small,
  },
  count: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
}));
