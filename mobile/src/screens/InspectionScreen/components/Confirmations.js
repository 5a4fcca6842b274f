import { formatMoment, preventLineBreaks } from '@towfolk/domain/format';
import { otherParty } from '@towfolk/domain/trips';
import { Avatar, Icon, ListRow, RowGroup } from '../../../components/ui';
import { useViewer } from '../../../stores/session';

function getConfirmationVerb({ staffConfirmedFor, autoConfirmed }, party) {
  if (staffConfirmedFor.includes(party)) return 'Support confirmed';
  return autoConfirmed && party === 'owner' ? 'Confirmed automatically' : 'Confirmed';
}

function Confirmation({ person, name, party, inspection, timeZone }) {
  const confirmedAt = inspection[`${party}ConfirmedAt`];
  const verb = getConfirmationVerb(inspection, party);
  return (
    <ListRow
      leading={<Avatar person={person} size={36} />}
      title={name}
      detail={
        confirmedAt
          ? `${verb} ${preventLineBreaks(formatMoment(confirmedAt, timeZone))}`
          : 'Not confirmed'
      }
      trailing={
        <Icon
          size={24}
          name={confirmedAt ? 'checkmark-circle' : 'time-outline'}
          color={confirmedAt ? 'good' : 'outline'}
        />
      }
    />
  );
}

export function Confirmations({ booking: { role, otherPerson, timeZone }, inspection }) {
  const shared = { inspection, timeZone };
  return (
    <RowGroup>
      <Confirmation {...shared} person={useViewer()} name="You" party={role} />
      <Confirmation
        {...shared}
        person={otherPerson}
        name={otherPerson.name}
        party={otherParty(role)}
      />
    </RowGroup>
  );
}
