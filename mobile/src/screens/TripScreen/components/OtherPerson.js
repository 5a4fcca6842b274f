import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@towfolk/domain/accounts';
import { formatCount } from '@towfolk/domain/format';
import { describeVehicle } from '@towfolk/domain/towing';
import { PersonRating } from '../../../components/reviews/PersonRating';
import { Quote } from '../../../components/trips/Quote';
import { Avatar, Button, Card, Column, IconLine, Row, Section, Text } from '../../../components/ui';
import { callPhone } from '../../../services/outsideApps';

export function OtherPerson({ booking }) {
  const navigation = useNavigation();
  const { otherPerson: person, conversationId, note, towVehicle } = booking;
  const isRenter = booking.role === 'renter';
  const trips = formatCount(person.tripCount, 'trip');
  return (
    <Section title={isRenter ? 'Your host' : 'Your renter'}>
      <Card>
        <Row gap="md">
          <Avatar person={person} size={52} />
          <Column grow gap="xxs">
            <Row spread>
              <Text variant="section">{person.name}</Text>
              <PersonRating of={person} />
            </Row>
            {person.verified && (
              <IconLine icon="shield-checkmark" iconColor="good">
                {person.tripCount ? `ID verified · ${trips}` : 'ID verified'}
              </IconLine>
            )}
            {person.phone && <IconLine icon="call">{formatPhone(person.phone)}</IconLine>}
          </Column>
        </Row>
        {note ? <Quote label={isRenter ? 'Your note' : 'Their note'} text={note} /> : null}
        {towVehicle && (
          <Quote
            label={isRenter ? 'Your tow vehicle' : 'Their tow vehicle'}
            text={describeVehicle(towVehicle)}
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
