import { useQuery } from '@tanstack/react-query';
import { TRAILER_TYPES } from '@towfolk/domain/catalog';
import { formatCount, formatPrice } from '@towfolk/domain/format';
import { View } from 'react-native';
import { fetchPriceHelp } from '../../../api/ownListings';
import { Button, Card, Column, Notice, Row, Skeleton, Text, Titled } from '../../../components/ui';
import { makeStyles, radius, space } from '../../../theme';

const DOT = 18;
// The share of the track left free at each end, where a price outside the range goes.
const MARGIN_PERCENT = 8;

function PriceRange({ prices: { lowCents, medianCents, highCents }, ownCents }) {
  const styles = useStyles();
  function at(cents) {
    const share =
      highCents > lowCents
        ? (cents - lowCents) / (highCents - lowCents)
        : 0.5 + Math.sign(cents - lowCents);
    const percent = MARGIN_PERCENT + share * (100 - 2 * MARGIN_PERCENT);
    return { left: `${Math.min(98, Math.max(2, percent))}%` };
  }
  const figures = { Lowest: lowCents, Median: medianCents, Highest: highCents };
  return (
    <>
      <View style={styles.track} aria-hidden>
        <View style={styles.range} />
        <View style={[styles.median, at(medianCents)]} />
        {ownCents ? <View style={[styles.own, at(ownCents)]} /> : null}
      </View>
      <Row spread>
        {Object.entries(figures).map(([name, cents]) => (
          <Column key={name} align="center">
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

/** What live trailers of the same type nearby ask for a day. */
export function PriceHelp({ listing, onUse }) {
  const { type, publicLat: lat, publicLng: lng, dayPriceCents } = listing;
  const canCompare = Boolean(type) && lat != null;
  const { data, isFetching } = useQuery({
    queryKey: ['search', 'prices', type, lat, lng],
    queryFn: () => fetchPriceHelp({ type, lat, lng }),
    enabled: canCompare,
  });
  if (!canCompare)
    return <Notice message="Set the type and the pickup area to see prices nearby." />;
  if (!data && isFetching) return <Skeleton heights={[160]} />;
  if (!data)
    return <Notice message="Prices nearby didn’t load. You can change yours at any time." />;

  const { noun } = TRAILER_TYPES[type];
  const { count, radiusMi, prices } = data;
  if (!prices) {
    const message = `There are too few ${noun}s within ${radiusMi} miles to compare prices. You can change yours at any time.`;
    return <Notice message={message} />;
  }
  return (
    <Card>
      <Row>
        <Titled
          title="Day prices nearby"
          detail={`${formatCount(count, noun)} within ${radiusMi} miles`}
        />
        <Button
          compact
          kind="secondary"
          title={`Use ${formatPrice(prices.medianCents)}`}
          onPress={() => onUse(prices.medianCents)}
        />
      </Row>
      <PriceRange prices={prices} ownCents={dayPriceCents} />
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    height: space.sm,
    justifyContent: 'center',
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  range: {
    height: '100%',
    marginHorizontal: `${MARGIN_PERCENT}%`,
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
  median: {
    position: 'absolute',
    width: 2,
    height: DOT,
    marginLeft: -1,
    backgroundColor: colors.muted,
  },
  own: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
}));
