import { useNavigation } from '@react-navigation/native';
import { formatCount, formatMoney, formatMonth, formatPrice } from '@towfolk/domain/format';
import { TrailerThumb } from '../../../components/listing/TrailerThumb';
import { Card, Column, Icon, Row, Text } from '../../../components/ui';

function UnpaidAmount({ cents }) {
  if (cents === 0) return null;
  return <Text variant="caption" color="waiting">{`${formatPrice(cents)} on the way`}</Text>;
}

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

export function MonthTotal({ total: { month, paidCents, unpaidCents, payoutCount } }) {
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
          <UnpaidAmount cents={unpaidCents} />
        </Row>
      </Column>
    </TotalCard>
  );
}

export function TrailerTotal({ total, from }) {
  const { id, title, paidCents, unpaidCents, payoutCount } = total;
  return (
    <TotalCard filter={{ from, listingId: id }}>
      <TrailerThumb trailer={total} />
      <Column grow gap="xxs">
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        <Row spread wrap gap="xxs">
          <Text variant="header">{formatMoney(paidCents)}</Text>
          <UnpaidAmount cents={unpaidCents} />
        </Row>
        <Text variant="caption" color="muted">
          {`${formatCount(payoutCount, 'payout')}, past year`}
        </Text>
      </Column>
    </TotalCard>
  );
}
