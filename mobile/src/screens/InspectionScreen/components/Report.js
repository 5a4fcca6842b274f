import {
  BLANK_INSPECTION,
  diffChecklists,
  INSPECTION_NAMES,
  joinNotes,
} from '@towfolk/domain/inspections';
import { Screen } from '../../../components/layout';
import { DriveOffRow, offersDriveOffCheck } from '../../../components/towing/TowingLinks';
import { Button, Card, RowGroup, Section } from '../../../components/ui';
import { useShownRevision } from '../../../hooks/useShownRevision';
import { reviseDraft } from '../../../stores/inspectionDrafts';
import { Addenda } from './Addenda';
import { ChecklistReport } from './Checklist';
import { ConfirmFooter } from './ConfirmFooter';
import { History, LatestChange } from './History';
import { InspectionStatus } from './InspectionStatus';
import { LeftoverDraft } from './LeftoverDraft';
import { NotReturnedButton, SetAsideNotice } from './NotReturned';
import { PartyNotes } from './PartyNotes';
import { ReportPhotos } from './ReportPhotos';
import { ServiceShortcuts } from './ServiceShortcuts';

/** The inspection with what this phone has yet to send. */
function applyUnsent({ inspection = BLANK_INSPECTION, unsent, isFrozen }, role) {
  const recording = unsent?.payload.recording;
  if (!recording) return inspection;
  const photos = unsent.photos
    .filter(({ photoId }) => !inspection.photos.some(({ id }) => id === photoId))
    .map((photo) => ({ ...photo, by: role }));
  if (isFrozen) {
    const checklist = diffChecklists(inspection.checklist, recording.checklist);
    const addenda = unsent.stepsDone
      ? []
      : [{ by: role, notes: recording.notes, checklist, photos }];
    return { ...inspection, addenda: [...inspection.addenda, ...addenda] };
  }
  return {
    ...inspection,
    photos: [...inspection.photos, ...photos],
    checklist: recording.checklist,
    [`${role}Notes`]: recording.notes,
  };
}

export function Report({ booking, handover, onDone }) {
  const { kind, stage, inspection, pickup, draft } = handover;
  const { shownRevision, unseen } = useShownRevision(inspection, booking.role);
  const record = applyUnsent(handover, booking.role);
  const awaitsConfirmation = stage === 'toConfirm' || stage === 'awaitingOther';
  const canDenyReturn =
    kind === 'return' &&
    booking.role === 'owner' &&
    (awaitsConfirmation || (stage === 'agreed' && booking.actions.includes('denyReturn')));
  const footer =
    stage === 'toConfirm' ? (
      <ConfirmFooter {...{ booking, inspection, unseen }} />
    ) : (
      <Button title="Done" kind={stage === 'agreed' ? 'primary' : 'secondary'} onPress={onDone} />
    );
  return (
    // Each stage opens at the top, where its news is.
    <Screen key={stage} title={INSPECTION_NAMES[kind]} footer={footer}>
      <LeftoverDraft booking={booking} handover={handover} />
      <InspectionStatus booking={booking} handover={handover} />
      {kind === 'pickup' && offersDriveOffCheck(booking) && (
        <RowGroup>
          <DriveOffRow booking={booking} />
        </RowGroup>
      )}
      {canDenyReturn && <NotReturnedButton booking={booking} inspection={inspection} />}
      {stage === 'toConfirm' && <LatestChange booking={booking} inspection={inspection} />}
      {joinNotes(record) !== '' && (
        <Section title="Notes">
          <Card>
            <PartyNotes booking={booking} inspection={record} />
          </Card>
        </Section>
      )}
      <ServiceShortcuts booking={booking} inspection={inspection} />
      <History booking={booking} inspection={record} />
      <Addenda booking={booking} kind={kind} addenda={record.addenda} />
      {record.photos.length > 0 && (
        <>
          <ReportPhotos photos={record.photos} {...{ booking, kind, pickup }} />
          <ChecklistReport booking={booking} checklist={record.checklist} pickup={pickup} />
        </>
      )}
      <SetAsideNotice booking={booking} handover={handover} />
      {(awaitsConfirmation || stage === 'agreed') && (
        <Button
          title="Add photos or notes"
          icon="create-outline"
          kind="secondary"
          onPress={() => reviseDraft({ ...draft, seenRevision: shownRevision })}
        />
      )}
    </Screen>
  );
}
