import { formatPrice } from '@towfolk/domain/format';
import { View } from 'react-native';
import { Column, Row, Text } from '../../../components/ui';
import { makeStyles, radius, size, space } from '../../../theme';

// Each figure heads a third of the width, and a price outside the range stops just past its end.
const THIRD_PERCENT = 100 / 3;
const FARTHEST = 1.3;

/** -1 at the lowest price, 0 at the median and 1 at the highest. */
function placeAmong({ lowCents, medianCents, highCents }, cents) {
  if (cents === medianCents) return 0;
  const reach = cents < medianCents ? medianCents - lowCents : highCents - medianCents;
  return Math.min(FARTHEST, Math.max(-FARTHEST, (cents - medianCents) / reach));
}

export function PriceRange({ prices, ownCents }) {
  const styles = useStyles();
  const figures = {
    Lowest: prices.lowCents,
    Median: prices.medianCents,
    Highest: prices.highCents,
  };
  return (
    <>
      <View style={styles.track} aria-hidden>
        <View style={styles.half} />
        <View style={styles.half} />
        {ownCents ? (
          <View
            style={[styles.own, { left: `${50 + placeAmong(prices, ownCents) * THIRD_PERCENT}%` }]}
          >
            <Text variant="tag" color="page" center allowFontScaling={false}>
              You
            </Text>
          </View>
        ) : null}
      </View>
      <Row gap={null}>
        {Object.entries(figures).map(([name, cents]) => (
          <Column key={name} grow align="center" accessible>
            <Text variant="strong">{formatPrice(cents)}</Text>
            <Text variant="caption" color="muted">
              {name}
            </Text>
          </Column>
        ))}
      </Row>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    height: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  half: {
    width: `${THIRD_PERCENT}%`,
    height: '100%',
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
  own: {
    position: 'absolute',
    width: size.target,
    marginLeft: -size.target / 2,
    paddingVertical: space.xxs,
    borderRadius: radius.round,
    borderWidth: space.xxs,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
}));
