import { useNavigation } from '@react-navigation/native';
import { formatDayRange, formatFacts, formatMoney, getStatusLabel } from '@towfolk/domain/format';
import { PAYOUT_KINDS, PAYOUT_STATES } from '@towfolk/domain/payouts';
import { PayoutLine } from '../trips/PayoutLine';
import { Badge, Card, Row, Text } from '../ui';

/** With `omitsTrailer`, for a list of one trailer's payouts, the renter's name is the title. */
export function PayoutCard({ payout, omitsTrailer }) {
  const navigation = useNavigation();
  const { trip, kind, bookingId, isInherited } = payout;
  const facts = [
    kind !== 'trip' && PAYOUT_KINDS[kind],
    !omitsTrailer && trip.renterName,
    formatDayRange(trip.startDate, trip.endDate),
  ];
  const openTrip = () => navigation.navigate('Trip', { bookingId });
  return (
    <Card gap="xs" onPress={isInherited ? undefined : openTrip}>
      <Row gap="md" align="flex-start">
        <Text variant="strong" grow numberOfLines={2}>
          {omitsTrailer ? trip.renterName : trip.title}
        </Text>
        <Text variant="section">{formatMoney(payout.amountCents)}</Text>
      </Row>
      <Row gap="md">
        <Text variant="caption" color="muted" grow>
          {formatFacts(facts)}
        </Text>
        <Badge {...getStatusLabel(PAYOUT_STATES, payout.status)} />
      </Row>
      <PayoutLine payout={payout} timeZone={trip.timeZone} />
    </Card>
  );
}
