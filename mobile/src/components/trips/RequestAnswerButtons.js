import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { TRIP_SUBJECTS } from '../../hooks/useBookings';
import { payments } from '../../services/payments';
import { AnswerButtons, confirmDecliningOverlaps } from './AnswerButtons';
import { DeclineSheet } from './DeclineSheet';

/** The owner's Decline and Accept for a request. */
export function RequestAnswerButtons({ booking, compact }) {
  const { id, actions, acceptObstacle, rivals, otherPerson } = booking;
  const [declining, setDeclining] = useState(false);
  const acceptance = useAction(() => payments.capture(id), {
    refreshes: TRIP_SUBJECTS,
    success: 'Request accepted',
  });

  async function acceptRequest() {
    if (await confirmDecliningOverlaps(rivals, otherPerson, 'request')) acceptance.run();
  }

  return (
    <AnswerButtons
      actions={actions}
      acceptTitle={acceptObstacle?.canRetry ? 'Try again' : 'Accept'}
      compact={compact}
      busy={acceptance.busy}
      onAccept={acceptRequest}
      onDecline={() => setDeclining(true)}
    >
      <DeclineSheet
        noun="request"
        lead={`${otherPerson.name} pays nothing and sees your reason.`}
        success="Request declined"
        decline={(reason) => payments.void(id, { role: 'owner', reason })}
        open={declining}
        onClose={() => setDeclining(false)}
      />
    </AnswerButtons>
  );
}
