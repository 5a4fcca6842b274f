import { useNavigation } from '@react-navigation/native';
import {
  formatCount,
  formatMoney,
  formatMonth,
  formatPrice,
  formatShortMonth,
} from '@towfolk/domain/format';
import { TrailerThumb } from '../../../components/hosting/TrailerThumb';
import { Card, Column, Row, Text } from '../../../components/ui';

function TotalCard({
  total: { paidCents, unpaidCents, payoutCount },
  filter,
  leading,
  title,
  period = '',
}) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Earnings', filter)}>
      <Row gap="md">
        {leading}
        <Column grow gap="xxs">
          <Row align="flex-start">
            <Text variant="strong" grow numberOfLines={2}>
              {title}
            </Text>
            <Text variant="section">{formatMoney(paidCents)}</Text>
          </Row>
          <Row spread wrap gap="xxs">
            <Text variant="caption" color="muted">
              {formatCount(payoutCount, 'payout') + period}
            </Text>
            {unpaidCents > 0 && (
              <Text
                variant="caption"
                color="waiting"
              >{`${formatPrice(unpaidCents)} on the way`}</Text>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export const MonthTotal = ({ total }) => (
  <TotalCard
    total={total}
    title={formatMonth(total.month)}
    filter={{ from: total.month, to: total.month }}
  />
);

export const TrailerTotal = ({ total, from }) => (
  <TotalCard
    total={total}
    title={total.title}
    period={` since ${formatShortMonth(from)} ${from.slice(0, 4)}`}
    leading={<TrailerThumb trailer={total} width={64} />}
    filter={{ from, listingId: total.id }}
  />
);
