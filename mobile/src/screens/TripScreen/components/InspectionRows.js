import { formatCount } from '@towfolk/domain/format';
import { INSPECTION_KINDS, INSPECTION_NAMES } from '@towfolk/domain/inspections';
import { RouteRow } from '../../../components/account/RouteRow';
import { IconDisc, ListRow, RowGroup, Section } from '../../../components/ui';
import { useHandover } from '../../../hooks/useHandover';

function lookOf({ stage, inspection }, { otherPerson, status }) {
  const looks = {
    closed: [
      'lock-closed',
      'neutral',
      status === 'accepted' ? 'Opens after pickup' : 'Not recorded',
    ],
    unloaded: ['images', 'neutral', 'Photos, checklist and notes'],
    blank: ['camera', 'brand', 'Not started'],
    draft: ['create', 'brand', 'Started, not yet submitted'],
    sending: ['cloud-upload', 'waiting', 'Saved on this phone, waiting to send'],
    refused: ['alert', 'bad', 'Couldn’t be sent'],
    toConfirm: ['checkmark', 'brand', 'Waiting for you to confirm'],
    awaitingOther: ['hourglass', 'waiting', `Waiting for ${otherPerson.name} to confirm`],
    lapsed: ['images', 'neutral', 'Never confirmed by both'],
    agreed: [
      'checkmark-done',
      'good',
      `Confirmed · ${formatCount(inspection?.photos.length, 'photo')}`,
    ],
  };
  const [icon, tone, detail] = looks[stage];
  return { leading: <IconDisc name={icon} tone={tone} />, detail };
}

function InspectionRow({ booking, kind }) {
  const handover = useHandover(booking, kind);
  const row = { title: INSPECTION_NAMES[kind], ...lookOf(handover, booking) };
  return handover.stage === 'closed' ? (
    <ListRow {...row} />
  ) : (
    <RouteRow {...row} to="Inspection" params={{ bookingId: booking.id, kind }} />
  );
}

export const InspectionRows = ({ booking }) => (
  <Section title="Inspections">
    <RowGroup>
      {INSPECTION_KINDS.map((kind) => (
        <InspectionRow key={kind} booking={booking} kind={kind} />
      ))}
    </RowGroup>
  </Section>
);
