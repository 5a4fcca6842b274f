import { TRAILER_TYPES } from '@towfolk/domain/catalog';
import { formatCount, formatPrice } from '@towfolk/domain/format';
import { Button, Card, Notice, Row, Skeleton, Titled } from '../../../components/ui';
import { useComparablePrices } from '../../../hooks/useNearbyPrices';
import { PriceRange } from './PriceRange';

/** What live trailers of the same type nearby ask for a day. */
export function PriceHelp({ listing, onUse }) {
  const { id: exceptId, type, publicLat: lat, publicLng: lng, dayPriceCents } = listing;
  const canCompare = Boolean(type) && lat != null;
  const { data, isFetching } = useComparablePrices(
    { type, lat, lng, exceptId },
    { enabled: canCompare },
  );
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
          title="Prices nearby"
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
