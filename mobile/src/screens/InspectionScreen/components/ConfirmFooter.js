import { inspectionDueIn } from '@towfolk/domain/inspections';
import { CLAIM_HOURS, otherParty } from '@towfolk/domain/trips';
import { useState } from 'react';
import { Sheet } from '../../../components/layout';
import { Button, Notice, Text } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { queueConfirmation } from '../../../services/inspectionDelivery';
import { Changes } from './Changes';

const WHAT_FOLLOWS = {
  pickup: 'Confirming starts the trip.',
  return: `Damage can still be reported for ${CLAIM_HOURS} hours.`,
};

function describeOutcome({ role, status, otherPerson }, inspection) {
  if (!inspection[`${otherParty(role)}ConfirmedAt`])
    return `${otherPerson.name} has to confirm too.`;
  if (inspection.kind !== inspectionDueIn(status)) return 'It counts once the pickup is confirmed.';
  return WHAT_FOLLOWS[inspection.kind];
}

/** Offers to confirm only a revision that was shown. `unseen` is useShownRevision's. */
export function ConfirmFooter({ booking, inspection, unseen }) {
  const confirmation = useAction(() => queueConfirmation(booking, inspection));
  // The sheet keeps the changes that it opened with, so a still newer revision is announced again.
  const [review, setReview] = useState({ isOpen: false });
  const announcement = unseen && `${booking.otherPerson.name} just changed this record`;
  useAnnouncement(announcement);

  function closeReview() {
    review.acknowledge();
    setReview({ ...review, isOpen: false });
  }

  return (
    <>
      {unseen ? (
        <>
          <Notice tone="brand" icon="create" title={announcement} />
          <Button title="See what changed" onPress={() => setReview({ ...unseen, isOpen: true })} />
        </>
      ) : (
        <>
          <Button
            title={`Confirm ${inspection.kind}`}
            busy={confirmation.busy}
            onPress={confirmation.run}
          />
          <Text variant="caption" color="muted" center>
            {describeOutcome(booking, inspection)}
          </Text>
        </>
      )}
      <Sheet
        open={review.isOpen}
        onClose={closeReview}
        title="What changed"
        footer={<Button title="Continue" kind="secondary" onPress={closeReview} />}
      >
        <Changes booking={booking} changes={review.changes} />
      </Sheet>
    </>
  );
}
