import { formatPhone } from '@towfolk/domain/accounts';
import { describeVehicle } from '@towfolk/domain/towing';
import { callPhone } from '../../services/outsideApps';
import { PersonSummary } from '../account/PersonSummary';
import { PersonRating } from '../reviews/PersonRating';
import { Button, Card } from '../ui';
import { Quote } from './Quote';

export function OtherPerson({ booking }) {
  const { otherPerson: person, note, towVehicle } = booking;
  const isRenter = booking.role === 'renter';
  return (
    <Card>
      <PersonSummary person={person} rating={<PersonRating of={person} />} />
      {note ? <Quote label={isRenter ? 'Your note' : 'Their note'} text={note} /> : null}
      {towVehicle && (
        <Quote
          label={isRenter ? 'Your tow vehicle' : 'Their tow vehicle'}
          text={describeVehicle(towVehicle, { hitchSeparator: '\n' })}
        />
      )}
      {person.phone && (
        <Button
          title={`Call ${formatPhone(person.phone)}`}
          icon="call-outline"
          kind="secondary"
          compact
          onPress={() => callPhone(person.phone)}
        />
      )}
    </Card>
  );
}
