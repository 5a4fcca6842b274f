import { useNavigation } from '@react-navigation/native';
import { formatDayRange, formatMoney } from '@towfolk/domain/format';
import { PAYOUT_KINDS, PAYOUT_STATES } from '@towfolk/domain/payouts';
import { PayoutLine } from '../trips/PayoutLine';
import { Badge, Card, Column, Row, Text, Titled } from '../ui';

export function PayoutCard({ payout }) {
  const navigation = useNavigation();
  const { trip, kind, bookingId } = payout;
  const facts = [
    kind !== 'trip' && PAYOUT_KINDS[kind],
    trip.renterName,
    formatDayRange(trip.startDate, trip.endDate),
  ];
  return (
    <Card gap="sm" onPress={() => navigation.navigate('Trip', { bookingId })}>
      <Row gap="md" align="flex-start">
        <Titled title={trip.title} detail={facts.filter(Boolean).join(' · ')} />
        <Column align="flex-end" gap="xs">
          <Text variant="section">{formatMoney(payout.amountCents)}</Text>
          <Badge {...PAYOUT_STATES[payout.status]} />
        </Column>
      </Row>
      <PayoutLine payout={payout} timeZone={trip.timeZone} />
    </Card>
  );
}
