import { formatCount, formatMoment } from '@towfolk/domain/format';
import { listChecklistItems, photosOf, SIDES } from '@towfolk/domain/inspections';
import { getAutoConfirmTime } from '@towfolk/domain/selfService';
import { OutboxCard } from '../../../components/outbox/OutboxCard';
import { Button, Notice } from '../../../components/ui';
import { reopenRecording } from '../../../services/inspectionDelivery';
import { Confirmations } from './Confirmations';
import { EarlyNotice } from './EarlyNotice';

/** Notice props for the party that has yet to confirm. The checklist itself is below the fold. */
function describeReview(booking, { photos, checklist }) {
  const isMerged = photosOf(photos, SIDES[0]).length > 1;
  const uncheckedCount = listChecklistItems(booking).filter(({ id }) => !checklist[id]).length;
  const condition = uncheckedCount
    ? `The checklist has ${formatCount(uncheckedCount, 'item')} left unchecked.`
    : 'Every checklist item is checked.';
  return {
    tone: 'waiting',
    icon: isMerged ? 'git-merge' : 'eye',
    title: isMerged ? 'Two recordings are now one' : 'Look this over, then confirm',
    message: isMerged ? `Every photo and note was kept. ${condition}` : condition,
  };
}

function describeAgreement(
  { role, otherPerson },
  { kind, photos, staffConfirmedFor, staffReason, autoConfirmed },
) {
  if (autoConfirmed) {
    return {
      tone: 'good',
      title: 'Confirmed automatically',
      message:
        'With self-service, a record that the host doesn’t answer counts as confirmed. It is now locked.',
    };
  }
  if (staffConfirmedFor.length === 0) {
    return {
      tone: 'good',
      title: 'Confirmed by both sides',
      message: 'This record is locked. If damage is reported, support goes by it.',
    };
  }
  const names = staffConfirmedFor.map((party) => (party === role ? 'you' : otherPerson.name));
  return {
    tone: 'good',
    icon: 'shield-checkmark',
    title: photos.length
      ? `Support confirmed this for ${names.join(' and ')}`
      : `Support recorded this ${kind}, without photos`,
    message: staffReason,
  };
}

function describeAutoConfirmation(booking, inspection) {
  const deadline = formatMoment(getAutoConfirmTime(booking, inspection), booking.timeZone);
  return booking.role === 'owner'
    ? `Unless you answer by ${deadline}, this counts as confirmed.`
    : `You don’t have to wait here. With no answer by ${deadline}, this counts as confirmed.`;
}

export function InspectionStatus({ booking, handover }) {
  const { stage, unsent, inspection, isOpen, isFrozen } = handover;
  if (unsent) {
    const canEdit = stage === 'refused' && (isOpen || isFrozen) && unsent.payload.recording;
    return (
      <>
        <OutboxCard item={unsent} />
        {canEdit && (
          <Button
            title="Edit and submit again"
            kind="secondary"
            onPress={() => reopenRecording(unsent)}
          />
        )}
      </>
    );
  }
  const other = booking.otherPerson.name;
  const notices = {
    toConfirm: describeReview(booking, inspection),
    agreed: describeAgreement(booking, inspection),
    awaitingOther: {
      tone: 'waiting',
      title: `Waiting for ${other}`,
      message: 'We’ve asked them to look this over and confirm.',
    },
  };
  return (
    <>
      {notices[stage] && <Notice {...notices[stage]} />}
      {stage === 'toConfirm' && <EarlyNotice booking={booking} />}
      {booking.autoConfirmAt && inspection.renterConfirmedAt && !isFrozen && (
        <Notice
          icon="key"
          title="This trip is self-service"
          message={describeAutoConfirmation(booking, inspection)}
        />
      )}
      <Confirmations booking={booking} inspection={inspection} />
    </>
  );
}
