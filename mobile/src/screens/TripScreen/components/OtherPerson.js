import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@towfolk/domain/accounts';
import { describeVehicle } from '@towfolk/domain/towing';
import { PersonSummary } from '../../../components/account/PersonSummary';
import { PersonRating } from '../../../components/reviews/PersonRating';
import { Quote } from '../../../components/trips/Quote';
import { Button, Card, IconLine, Row, Section } from '../../../components/ui';
import { callPhone } from '../../../services/outsideApps';

export function OtherPerson({ booking }) {
  const navigation = useNavigation();
  const { otherPerson: person, conversationId, note, towVehicle } = booking;
  const isRenter = booking.role === 'renter';
  return (
    <Section title={isRenter ? 'Your host' : 'Your renter'}>
      <Card>
        <PersonSummary person={person} rating={<PersonRating of={person} />}>
          {person.phone && <IconLine icon="call">{formatPhone(person.phone)}</IconLine>}
        </PersonSummary>
        {note ? <Quote label={isRenter ? 'Your note' : 'Their note'} text={note} /> : null}
        {towVehicle && (
          <Quote
            label={isRenter ? 'Your tow vehicle' : 'Their tow vehicle'}
            text={describeVehicle(towVehicle, { hitchSeparator: '\n' })}
          />
        )}
        <Row>
          <Button
            title="Message"
            icon="chatbubble-outline"
            kind="secondary"
            compact
            grow
            onPress={() => navigation.navigate('Conversation', { conversationId })}
          />
          {person.phone && (
            <Button
              title="Call"
              icon="call-outline"
              kind="secondary"
              compact
              grow
              onPress={() => callPhone(person.phone)}
            />
          )}
        </Row>
      </Card>
    </Section>
  );
}
