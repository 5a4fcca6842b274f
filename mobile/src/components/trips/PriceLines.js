import { formatCount, formatMoney, formatPrice } from '@towfolk/domain/format';
import { COVERAGE_TIERS } from '@towfolk/domain/pricing';
import { Column, Divider, Row, Text, ValueLine } from '../ui';

export const RentLine = ({ price: { dayPriceCents, days, subtotalCents } }) => (
  <ValueLine
    label={`${formatPrice(dayPriceCents)} × ${formatCount(days, 'day')}`}
    value={formatMoney(subtotalCents)}
  />
);

/** What a renter pays for, from a quote or a Booking. `children` are further lines. */
export function PriceLines({ price, children }) {
  return (
    <Column gap="sm">
      <RentLine price={price} />
      {price.coverageCents > 0 && (
        <ValueLine
          label={`${COVERAGE_TIERS[price.coverageTier].name} coverage`}
          value={formatMoney(price.coverageCents)}
        />
      )}
      <ValueLine label="Service fee" value={formatMoney(price.serviceFeeCents)} />
      {children}
    </Column>
  );
}

export function TotalLine({ label = 'Total', cents }) {
  return (
    <>
      <Divider />
      <Row spread wrap>
        <Text variant="strong">{label}</Text>
        <Text variant="total">{formatMoney(cents)}</Text>
      </Row>
    </>
  );
}
