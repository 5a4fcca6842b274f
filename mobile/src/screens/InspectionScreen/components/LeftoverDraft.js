import { recordingSchema } from '@towfolk/domain/inspections';
import { Button, Notice, Row } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { queueRecording } from '../../../services/inspectionDelivery';
import { discardDraft } from '../../../services/inspectionDrafts';

/** A draft that was still on this phone when its trip was cancelled or disputed. */
export function LeftoverDraft({ booking, handover: { savedDraft, inspection, isOpen, unsent } }) {
  const heldPhotos = inspection?.photos ?? [];
  const submission = useAction(() => queueRecording(booking, savedDraft, heldPhotos));
  if (!savedDraft || isOpen || unsent) return null;
  const photos = [...savedDraft.photos, ...heldPhotos];
  const isComplete = recordingSchema.safeParse({ ...savedDraft, photos }).success;
  return (
    <Notice
      title="Your draft wasn’t submitted"
      message="This inspection closed first, so what you had added isn’t part of it."
    >
      <Row wrap gap="lg">
        {isComplete && (
          <Button kind="link" compact title="Send it anyway" onPress={submission.run} />
        )}
        <Button
          kind="link"
          compact
          title="Delete the draft"
          onPress={() => discardDraft(savedDraft)}
        />
      </Row>
    </Notice>
  );
}
