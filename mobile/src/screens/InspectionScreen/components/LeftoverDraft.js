import { Button, Notice, Row } from '../../../components/ui';
import { discardDraft } from '../../../services/inspectionDrafts';

/** A draft that was still on this phone when its inspection closed. */
export function LeftoverDraft({ handover: { savedDraft, isOpen } }) {
  if (!savedDraft || isOpen) return null;
  return (
    <Notice
      title="Your draft wasn’t submitted"
      message="This inspection closed first, so what you had added isn’t part of it."
    >
      <Row>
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
