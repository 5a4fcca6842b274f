import { formatCount } from '@towfolk/domain/format';
import { INSPECTION_NAMES, inspectionDueIn, SIDES } from '@towfolk/domain/inspections';
import { RouteRow } from '../../../components/account/RouteRow';
import { Icon, ListRow, Picture, Row } from '../../../components/ui';
import { useHandover } from '../../../hooks/useHandover';
import { TONES } from '../../../theme';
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
      'lock-closed-outline',
      'neutral',
      status === 'accepted' ? 'Opens after pickup' : 'Not recorded',
    ],
    unloaded: ['images', 'neutral', 'Photos, checklist and notes'],
    blank: [
      'camera-outline',
      'neutral',
      setAside.length ? 'Set aside: the trailer wasn’t back' : 'Not started',
    ],
    draft: ['create', 'brand', 'Started, not yet submitted'],
    addendum: ['create', 'brand', 'Confirmed · your addendum isn’t submitted'],
    sending: ['cloud-upload', 'waiting', 'Saved on this phone, waiting to send'],
    refused: ['alert-circle', 'bad', 'Couldn’t be sent'],
    toConfirm: ['eye', 'brand', 'Waiting for you to confirm'],
    awaitingOther: ['hourglass', 'waiting', `Waiting for ${otherPerson.name} to confirm`],
    lapsed: ['images', 'neutral', 'Never confirmed by both'],
    agreed: ['checkmark-circle', 'good', inspection && describeAgreed(inspection)],
  };
  const [icon, tone, detail] = looks[stage];
  return { leading: <Icon name={icon} size={22} color={TONES[tone].text} />, detail };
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

export function InspectionRow({ booking, kind }) {
  const handover = useHandover(booking, kind);
  const row = { title: INSPECTION_NAMES[kind], ...lookOf(handover, booking) };
  if (handover.stage === 'closed') return <ListRow {...row} />;
  const awaitsComparison = kind === 'pickup' && inspectionDueIn(booking.status);
  const photos = (awaitsComparison && handover.inspection?.photos) || [];
  return (
    <>
      <RouteRow {...row} to="Inspection" params={{ bookingId: booking.id, kind }} />
      {photos.length > 0 && <SideStrip photos={photos} />}
    </>
  );
}
