import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { TRIP_SUBJECTS } from '../../hooks/useBookings';
import { payments } from '../../services/payments';
import { AnswerButtons, confirmDecliningOverlaps } from '../trips/AnswerButtons';
import { DeclineSheet } from '../trips/DeclineSheet';

/** The host's Decline and Accept for a trip's open change. */
export function ChangeAnswerButtons({ booking, compact }) {
  const { openChange, otherPerson, rivals } = booking;
  const [isDeclining, setIsDeclining] = useState(false);
  const acceptance = useAction(() => payments.answerChange(booking, 'accept'), {
    refreshes: TRIP_SUBJECTS,
    success: 'Change accepted',
  });

  async function acceptChange() {
    if (await confirmDecliningOverlaps(rivals, otherPerson, 'change')) acceptance.run();
  }

  return (
    <AnswerButtons
      actions={openChange.actions}
      compact={compact}
      busy={acceptance.busy}
      onAccept={acceptChange}
      onDecline={() => setIsDeclining(true)}
    >
      <DeclineSheet
        noun="change"
        lead={`The trip stays as booked, and ${otherPerson.name} sees your reason.`}
        success="Change declined"
        decline={(reason) => payments.answerChange(booking, 'decline', { reason })}
        open={isDeclining}
        onClose={() => setIsDeclining(false)}
      />
    </AnswerButtons>
  );
}
