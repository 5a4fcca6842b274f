import { formatCount } from '@towfolk/domain/format';
import {
  BLANK_INSPECTION,
  checklistFor,
  INSPECTION_NAMES,
  photosOf,
  SIDES,
} from '@towfolk/domain/inspections';
import { CLAIM_HOURS, otherParty, PARTIES } from '@towfolk/domain/trips';
import { Screen } from '../../../components/layout';
import { OutboxCard } from '../../../components/outbox/OutboxCard';
import { Quote } from '../../../components/trips/Quote';
import { Button, Card, Notice, Section, Text } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { queueConfirmation, reopenRecording } from '../../../services/inspectionDelivery';
import { reviseDraft } from '../../../stores/inspectionDrafts';
import { ChecklistReport } from './Checklist';
import { Confirmations } from './Confirmations';
import { EarlyNotice } from './EarlyNotice';
import { LeftoverDraft } from './LeftoverDraft';
import { ReportPhotos } from './ReportPhotos';

const WHAT_FOLLOWS = {
  pickup: 'Confirming starts the trip.',
  return: `Damage can still be reported for ${CLAIM_HOURS} hours.`,
};

/** The inspection with what this phone has yet to send. */
function withUnsent({ inspection = BLANK_INSPECTION, unsent }, role) {
  const recording = unsent?.payload.recording;
  if (!recording) return inspection;
  const added = unsent.photos
    .filter(({ photoId }) => !inspection.photos.some(({ id }) => id === photoId))
    .map((photo) => ({ ...photo, by: role }));
  return {
    ...inspection,
    photos: [...inspection.photos, ...added],
    checklist: recording.checklist,
    [`${role}Notes`]: recording.notes,
  };
}

/** Notice props for the party that has yet to confirm. The checklist itself is below the fold. */
function describeReview(booking, { photos, checklist }) {
  const isMerged = photosOf(photos, SIDES[0]).length > 1;
  const uncheckedCount = checklistFor(booking.type).filter(({ id }) => !checklist[id]).length;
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

function InspectionStatus({ booking, handover: { stage, unsent, inspection, isOpen } }) {
  if (unsent) {
    const canEdit = stage === 'refused' && isOpen && unsent.payload.recording;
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
    agreed: {
      tone: 'good',
      title: 'Confirmed by both sides',
      message: 'This record is locked. If damage is reported, support goes by it.',
    },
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
      <Confirmations booking={booking} inspection={inspection} />
    </>
  );
}

function ConfirmButton({ booking, inspection }) {
  const confirmation = useAction(() => queueConfirmation(booking, inspection));
  const isLast = inspection[`${otherParty(booking.role)}ConfirmedAt`];
  return (
    <>
      <Button
        title={`Confirm ${inspection.kind}`}
        busy={confirmation.busy}
        onPress={confirmation.run}
      />
      <Text variant="caption" color="muted" center>
        {isLast ? WHAT_FOLLOWS[inspection.kind] : `${booking.otherPerson.name} has to confirm too.`}
      </Text>
    </>
  );
}

export function Report({ booking, handover, onDone }) {
  const { kind, stage, inspection, pickup, draft } = handover;
  const record = withUnsent(handover, booking.role);
  const nameOf = (party) => (party === booking.role ? 'You' : booking.otherPerson.name);
  const writers = PARTIES.filter((party) => record[`${party}Notes`]);
  const footer =
    stage === 'toConfirm' ? (
      <ConfirmButton booking={booking} inspection={inspection} />
    ) : (
      <Button title="Done" kind={stage === 'agreed' ? 'primary' : 'secondary'} onPress={onDone} />
    );
  return (
    // Each stage opens at the top, where its news is.
    <Screen key={stage} title={INSPECTION_NAMES[kind]} footer={footer}>
      <LeftoverDraft handover={handover} />
      <InspectionStatus booking={booking} handover={handover} />
      {writers.length > 0 && (
        <Section title="Notes">
          <Card>
            {writers.map((party) => (
              <Quote key={party} label={nameOf(party)} text={record[`${party}Notes`]} />
            ))}
          </Card>
        </Section>
      )}
      {record.photos.length > 0 && (
        <ReportPhotos photos={record.photos} {...{ kind, pickup, nameOf }} />
      )}
      <ChecklistReport type={booking.type} checklist={record.checklist} pickup={pickup} />
      {(stage === 'toConfirm' || stage === 'awaitingOther') && (
        <Button
          title="Add photos or notes"
          icon="create-outline"
          kind="secondary"
          onPress={() => reviseDraft(draft, () => ({}))}
        />
      )}
    </Screen>
  );
}
