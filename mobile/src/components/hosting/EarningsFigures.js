import { formatPrice } from '@towfolk/domain/format';
import { Column, Row, Text } from '../ui';

export function EarningsFigures({ label, paidCents, unpaidCents }) {
  return (
    <Row spread wrap align="flex-start">
      <Column accessible>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="total">{formatPrice(paidCents)}</Text>
      </Column>
      <Column accessible align="flex-end">
        <Text variant="caption" color="muted">
          On the way
        </Text>
        <Text variant="section">{formatPrice(unpaidCents)}</Text>
      </Column>
    </Row>
  );
}
