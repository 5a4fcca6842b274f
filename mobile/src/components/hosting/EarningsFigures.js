import { formatFacts, formatPrice } from '@towfolk/domain/format';
import { Column, IconLine, Row, Text } from '../ui';

/** Nothing for zero. */
export const FailedAmount = ({ cents }) =>
  cents > 0 ? <Text variant="caption" color="bad">{`${formatPrice(cents)} failed`}</Text> : null;

/** Service costs, and what they leave of `paidCents`. Nothing without costs. */
export const ServiceCosts = ({ paidCents, serviceCents }) =>
  serviceCents > 0 ? (
    <IconLine icon="build-outline">
      {formatFacts([
        `${formatPrice(serviceCents)} service`,
        `${formatPrice(paidCents - serviceCents)} net`,
      ])}
    </IconLine>
  ) : null;

export function EarningsFigures({ label, paidCents, onTheWayCents, failedCents }) {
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
        <Text variant="section">{formatPrice(onTheWayCents)}</Text>
        <FailedAmount cents={failedCents} />
      </Column>
    </Row>
  );
}
