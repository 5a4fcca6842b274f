import { formatCount } from '@towfolk/domain/format';
import { fieldErrors } from '@towfolk/domain/input';
import {
  INSPECTION_NAMES,
  inspectionDueIn,
  MAX_INSPECTION_NOTES,
  missingSides,
  noteOnlySchema,
  recordingSchema,
  SIDES,
} from '@towfolk/domain/inspections';
import { useRef, useState } from 'react';
import { TextBox } from '../../../components/form';
import { Screen } from '../../../components/layout';
import { Button, IconButton, Notice, Text } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useOnline } from '../../../hooks/useOnline';
import { queueRecording } from '../../../services/inspectionDelivery';
import { discardDraft } from '../../../services/inspectionDrafts';
import { reviseDraft, useDraftPlaceholders } from '../../../stores/inspectionDrafts';
import { confirm } from '../../../stores/question';
import { ChecklistEditor } from './Checklist';
import { DraftPhotos } from './DraftPhotos';
import { EarlyNotice } from './EarlyNotice';
import { SetAsideNotice } from './NotReturned';

const SKIPPED_CHECKLIST_QUESTION = {
  title: 'Nothing is checked',
  message: 'The record won’t show that the tires, lights or coupler were in order.',
  confirmLabel: 'Submit anyway',
  cancelLabel: 'Go to the checklist',
};

async function askToDiscard(draft) {
  const isSure = await confirm({
    title: 'Discard this draft?',
    message: 'What you haven’t submitted is deleted from this phone.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
  if (isSure) await discardDraft(draft);
}

function MergeNotice({ booking, handover: { inspection, draft, isFrozen } }) {
  if (!inspection) return null;
  if (isFrozen) {
    return (
      <Notice
        icon="lock-closed"
        title="This record is confirmed and locked"
        message={`${inspection.photos.length ? 'What you submit now' : 'A note, with or without photos,'} is kept beside it, as a dated addendum.`}
      />
    );
  }
  return inspection.revision === draft.seenRevision ? (
    <Notice message="Submitted photos stay. Any change has to be confirmed again." />
  ) : (
    <Notice
      tone="waiting"
      icon="git-merge"
      title={`${booking.otherPerson.name} has recorded this too`}
      message="Submit yours to combine the two, or discard your draft to review theirs."
    />
  );
}

function describeNextStep({ status, otherPerson }, { kind, isFrozen }, { online, placeholders }) {
  if (placeholders.length > 0) return `Preparing ${formatCount(placeholders.length, 'photo')}…`;
  if (!online) return 'No signal needed. It sends by itself later.';
  if (isFrozen) return `${otherPerson.name} will see it.`;
  if (kind !== inspectionDueIn(status)) return 'It counts once you have both confirmed the pickup.';
  return `${otherPerson.name} confirms next.`;
}

/** Every photo, tick and letter is saved on the phone at once, so leaving loses nothing. */
export function Recorder({ booking, handover }) {
  const { kind, draft, savedDraft, inspection, pickup, isFrozen } = handover;
  const placeholders = useDraftPlaceholders(draft);
  const online = useOnline();
  const [hasTried, setHasTried] = useState(false);
  // An addendum names only the record's four sides, which leaves room for photos of its own.
  const heldPhotos = (inspection?.photos ?? []).slice(0, isFrozen ? SIDES.length : undefined);
  const photos = [...draft.photos, ...heldPhotos];
  // A handover that an agent recorded has no photos, and the trailer may be gone by now.
  const isNoteOnly = isFrozen && photos.length === 0 && Boolean(draft.notes.trim());
  const schema = isNoteOnly ? noteOnlySchema : recordingSchema;
  const { error } = schema.safeParse({ photos, notes: draft.notes });
  const errors = hasTried && error ? fieldErrors(error.issues) : {};
  const submission = useAction(() => queueRecording(booking, draft, heldPhotos));
  const missing = missingSides(photos);
  const extrasOnly =
    isFrozen && heldPhotos.length > 0 && draft.photos.every(({ side }) => side === 'extra');
  const hasChecklist = !isFrozen || Object.keys(draft.checklist).length > 0;
  const scroll = useRef(null);

  async function submit() {
    setHasTried(true);
    if (error) return;
    const skippedChecklist = !inspection && !Object.values(draft.checklist).some(Boolean);
    if (skippedChecklist && !(await confirm(SKIPPED_CHECKLIST_QUESTION)))
      scroll.current?.scrollToEnd();
    else submission.run();
  }

  const footer = (
    <>
      {errors.photos && placeholders.length === 0 && (
        <Notice
          tone="bad"
          title={errors.photos}
          message={missing.length ? `Still to take: ${missing.join(', ')}.` : 'Remove some extras.'}
        />
      )}
      {errors.notes && <Notice tone="bad" title="Check your notes" message={errors.notes} />}
      <Button
        title={isFrozen ? 'Submit addendum' : 'Submit and confirm'}
        disabled={placeholders.length > 0}
        busy={submission.busy}
        onPress={submit}
      />
      <Text variant="caption" color="muted" center>
        {describeNextStep(booking, handover, { online, placeholders })}
      </Text>
    </>
  );
  const discard = savedDraft && (
    <IconButton icon="trash-outline" label="Discard draft" onPress={() => askToDiscard(draft)} />
  );
  return (
    <Screen title={INSPECTION_NAMES[kind]} action={discard} footer={footer} scrollRef={scroll}>
      <EarlyNotice booking={booking} />
      <SetAsideNotice booking={booking} handover={handover} />
      <MergeNotice booking={booking} handover={handover} />
      <DraftPhotos type={booking.type} {...{ draft, photos, placeholders, pickup, extrasOnly }} />
      {hasChecklist && (
        <ChecklistEditor
          booking={booking}
          markedBy={inspection?.markedBy}
          checklist={draft.checklist}
          pickup={pickup}
          onChange={(ticks) =>
            reviseDraft(draft, ({ checklist }) => ({ checklist: { ...checklist, ...ticks } }))
          }
        />
      )}
      <TextBox
        label="Notes"
        optional
        multiline
        placeholder="Scuff on the left fender, spare tire included"
        limit={MAX_INSPECTION_NOTES}
        value={draft.notes}
        error={errors.notes}
        onChange={(notes) => reviseDraft(draft, () => ({ notes }))}
      />
    </Screen>
  );
}
