import { formatCount } from '@towfolk/domain/format';
import { INSPECTION_KINDS, INSPECTION_NAMES, SIDES } from '@towfolk/domain/inspections';
import { RouteRow } from '../../../components/account/RouteRow';
import { IconDisc, ListRow, Picture, Row, RowGroup, Section } from '../../../components/ui';
import { useHandover } from '../../../hooks/useHandover';
import { useStyles } from '../TripScreen.styles';

function describeAgreed({ photos, addenda, staffConfirmedFor }) {
  const confirmation = staffConfirmedFor.length ? 'Confirmed by support' : 'Confirmed';
  const summary = photos.length
    ? `${confirmation} · ${formatCount(photos.length, 'photo')}`
    : 'Recorded by support';
  return addenda.length ? `${summary} · more added later` : summary;
}

function lookOf({ stage, inspection, setAside }, { otherPerson, status }) {
  const looks = {
    closed: [
      'lock-closed',
      'neutral',
      status === 'accepted' ? 'Opens after pickup' : 'Not recorded',
    ],
    unloaded: ['images', 'neutral', 'Photos, checklist and notes'],
    blank: [
      'camera',
      'brand',
      setAside.length ? 'Set aside: the trailer wasn’t back' : 'Not started',
    ],
    draft: ['create', 'brand', 'Started, not yet submitted'],
    addendum: ['create', 'brand', 'Confirmed · your addendum isn’t submitted'],
    sending: ['cloud-upload', 'waiting', 'Saved on this phone, waiting to send'],
    refused: ['alert', 'bad', 'Couldn’t be sent'],
    toConfirm: ['checkmark', 'brand', 'Waiting for you to confirm'],
    awaitingOther: ['hourglass', 'waiting', `Waiting for ${otherPerson.name} to confirm`],
    lapsed: ['images', 'neutral', 'Never confirmed by both'],
    agreed: ['checkmark-done', 'good', inspection && describeAgreed(inspection)],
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
      {handover.inspection?.photos.length > 0 && <SideStrip photos={handover.inspection.photos} />}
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
