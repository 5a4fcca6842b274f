import { TRAILER_TYPES } from '@towfolk/domain/catalog';
import { formatCount, formatPrice } from '@towfolk/domain/format';
import { ListRow, RowGroup, Section, Text, TrailerDrawing } from '../../../components/ui';
import { useNearbyPrices } from '../../../hooks/useNearbyPrices';
import { size } from '../../../theme';

/** Renders nothing where too few trailers are listed for a real figure. */
export function NearbyPrices() {
  const { place, rows } = useNearbyPrices();
  if (rows.length === 0) return null;
  return (
    <Section title={`What hosts ask near ${place.label}`} hint="The middle price of live listings.">
      <RowGroup>
        {rows.map(({ type, count, radiusMi, prices }) => (
          <ListRow
            key={type}
            leading={<TrailerDrawing type={type} width={size.field} />}
            title={TRAILER_TYPES[type].name}
            detail={`${formatCount(count, 'trailer')} within ${radiusMi} mi`}
            trailing={<Text variant="section">{`${formatPrice(prices.medianCents)}/day`}</Text>}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
