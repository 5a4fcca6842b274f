import { useNavigation } from '@react-navigation/native';
import { formatCount, formatMoney, formatMonth, formatPrice } from '@towfolk/domain/format';
import { FailedAmount, ServiceCosts } from '../../../components/hosting/EarningsFigures';
import { TrailerThumb } from '../../../components/listing/TrailerThumb';
import { Card, Column, Icon, Row, Text } from '../../../components/ui';

const UnpaidAmounts = ({ total: { onTheWayCents, failedCents }, align }) => (
  <Column align={align}>
    {onTheWayCents > 0 && (
      <Text variant="caption" color="waiting">{`${formatPrice(onTheWayCents)} on the way`}</Text>
    )}
    <FailedAmount cents={failedCents} />
  </Column>
);

/** Opens the payouts that match `filter`. */
function TotalCard({ filter, children }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Earnings', filter)}>
      <Row gap="md">
        {children}
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Card>
  );
}

export function YearTotal({ today, paidCents }) {
  const year = today.slice(0, 4);
  return (
    <TotalCard filter={{ from: `${year}-01`, to: `${year}-12` }}>
      <Row grow spread wrap gap="xxs">
        <Text variant="strong">{`Paid in ${year}`}</Text>
        <Text variant="header">{formatMoney(paidCents)}</Text>
      </Row>
    </TotalCard>
  );
}

export function MonthTotal({ total }) {
  const { month, paidCents, payoutCount } = total;
  return (
    <TotalCard filter={{ from: month, to: month }}>
      <Column grow gap="xxs">
        <Row spread wrap gap="xxs">
          <Text variant="strong">{formatMonth(month)}</Text>
          <Text variant="section">{formatMoney(paidCents)}</Text>
        </Row>
        <Row spread wrap gap="xxs">
          <Text variant="caption" color="muted">
            {formatCount(payoutCount, 'payout')}
          </Text>
          <UnpaidAmounts total={total} align="flex-end" />
        </Row>
      </Column>
    </TotalCard>
  );
}

export function TrailerTotal({ total, from }) {
  const { id, title, paidCents, payoutCount } = total;
  return (
    <TotalCard filter={{ from, listingId: id }}>
      <TrailerThumb trailer={total} />
      <Column grow gap="xxs">
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        <Row spread wrap gap="xxs">
          <Text variant="header">{formatMoney(paidCents)}</Text>
          <UnpaidAmounts total={total} />
        </Row>
        <Text variant="caption" color="muted">
          {`${formatCount(payoutCount, 'payout')}, past year`}
        </Text>
        <ServiceCosts {...total} />
      </Column>
    </TotalCard>
  );
}
