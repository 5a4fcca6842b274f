import { formatCount } from '@towfolk/domain/format';
import { INSPECTION_KINDS, INSPECTION_NAMES, SIDES } from '@towfolk/domain/inspections';
import { RouteRow } from '../../../components/account/RouteRow';
import { IconDisc, ListRow, Picture, Row, RowGroup, Section } from '../../../components/ui';
import { useHandover } from '../../../hooks/useHandover';
import { useStyles } from '../TripScreen.styles';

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

// At the size that the inspection shows, so the pickup's photos are cached for a return without signal.
function SideStrip({ photos }) {
  const styles = useStyles();
  return (
    <Row style={styles.sideStrip}>
      {photos.slice(0, SIDES.length).map(({ id, cardUrl }) => (
        <Picture key={id} uri={cardUrl} style={styles.sidePhoto} />
      ))}
    </Row>
  );
}

function InspectionRow({ booking, kind }) {
  const handover = useHandover(booking, kind);
  const row = { title: INSPECTION_NAMES[kind], ...lookOf(handover, booking) };
  if (handover.stage === 'closed') return <ListRow {...row} />;
  return (
    <>
      <RouteRow {...row} to="Inspection" params={{ bookingId: booking.id, kind }} />
      {handover.inspection && <SideStrip photos={handover.inspection.photos} />}
    </>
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
