import { useNavigation } from '@react-navigation/native';
import { formatCount, formatPrice } from '@towfolk/domain/format';
import { COVERAGE_TIERS } from '@towfolk/domain/pricing';
import { describeVehicle } from '@towfolk/domain/towing';
import { PersonSummary } from '../../../components/account/PersonSummary';
import { PersonRating } from '../../../components/reviews/PersonRating';
import { Quote } from '../../../components/trips/Quote';
import { RequestAnswerButtons } from '../../../components/trips/RequestAnswerButtons';
import { TimeLeft } from '../../../components/trips/TimeLeft';
import { TripAlert } from '../../../components/trips/TripAlert';
import { TripOptionLines } from '../../../components/trips/TripOptionLines';
import { TripSummary } from '../../../components/trips/TripSummary';
import {
  Card,
  Column,
  Divider,
  IconButton,
  IconLine,
  Row,
  Tappable,
  Text,
} from '../../../components/ui';
import { useStyles } from '../HostScreen.styles';

export function RequestCard({ booking }) {
  const navigation = useNavigation();
  const { conversationId, coverageTier, note, otherPerson, rivals, towVehicle } = booking;
  const coverageName = coverageTier === 'none' ? 'No' : COVERAGE_TIERS[coverageTier].name;
  return (
    <Card>
      <Tappable
        onPress={() => navigation.navigate('Trip', { bookingId: booking.id })}
        style={useStyles().cardTop}
      >
        <Row spread wrap>
          <TimeLeft until={booking.respondBy} />
          <Text variant="section">{`You earn ${formatPrice(booking.payoutCents)}`}</Text>
        </Row>
        <TripSummary booking={booking}>
          <Text variant="caption" color="muted">{`${coverageName} coverage`}</Text>
        </TripSummary>
        <TripOptionLines booking={booking} />
      </Tappable>
      <Divider />
      <Row>
        <Column grow>
          <PersonSummary
            person={otherPerson}
            avatarSize={36}
            rating={<PersonRating of={otherPerson} />}
          />
        </Column>
        <IconButton
          kind="secondary"
          icon="chatbubble-outline"
          label={`Message ${otherPerson.name}`}
          onPress={() => navigation.navigate('Conversation', { conversationId })}
        />
      </Row>
      {note ? <Quote label="Their note" text={note} /> : null}
      {towVehicle && <IconLine icon="car-outline">{describeVehicle(towVehicle)}</IconLine>}
      {rivals.length > 0 && (
        <IconLine icon="layers-outline" color="brandText">
          {`Overlaps ${formatCount(rivals.length, 'other request')}`}
        </IconLine>
      )}
      <TripAlert booking={booking} />
      <RequestAnswerButtons booking={booking} />
    </Card>
  );
}
