import { useNavigation } from '@react-navigation/native';
import { formatCount, formatPrice } from '@towfolk/domain/format';
import { COVERAGE_TIERS } from '@towfolk/domain/pricing';
import { describeVehicle } from '@towfolk/domain/towing';
import { PersonRating } from '../../../components/reviews/PersonRating';
import { Quote } from '../../../components/trips/Quote';
import { RequestAnswerButtons } from '../../../components/trips/RequestAnswerButtons';
import { TimeLeft } from '../../../components/trips/TimeLeft';
import { TripSummary } from '../../../components/trips/TripSummary';
import {
  Avatar,
  Badge,
  Card,
  Column,
  Divider,
  IconLine,
  Row,
  Tappable,
  Text,
} from '../../../components/ui';

function Renter({ person }) {
  const trips = person.tripCount ? formatCount(person.tripCount, 'trip') : 'first trip';
  return (
    <Row gap="md" grow>
      <Avatar person={person} size={36} />
      <Column grow>
        <Row wrap>
          <Text variant="strong">{person.name}</Text>
          <PersonRating of={person} />
        </Row>
        <IconLine
          icon={person.verified ? 'shield-checkmark' : 'shield-outline'}
          iconColor={person.verified ? 'good' : 'muted'}
        >
          {`${person.verified ? 'Verified' : 'Not verified'} · ${trips}`}
        </IconLine>
      </Column>
    </Row>
  );
}

export function RequestCard({ booking }) {
  const navigation = useNavigation();
  const { coverageTier, note, towVehicle } = booking;
  return (
    <Card>
      <Tappable onPress={() => navigation.navigate('Trip', { bookingId: booking.id })}>
        <TripSummary booking={booking}>
          <Row gap="xs" wrap>
            <TimeLeft until={booking.respondBy} />
            <Badge
              label={`${coverageTier === 'none' ? 'No' : COVERAGE_TIERS[coverageTier].name} coverage`}
            />
          </Row>
        </TripSummary>
      </Tappable>
      <Divider />
      <Row>
        <Renter person={booking.otherPerson} />
        <Column align="flex-end">
          <Text variant="caption" color="muted">
            You earn
          </Text>
          <Text variant="section">{formatPrice(booking.payoutCents)}</Text>
        </Column>
      </Row>
      {note ? <Quote label="Their note" text={note} /> : null}
      {towVehicle && <IconLine icon="car-outline">{describeVehicle(towVehicle)}</IconLine>}
      <RequestAnswerButtons booking={booking} />
    </Card>
  );
}
