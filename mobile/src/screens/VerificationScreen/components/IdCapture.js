import { useState } from 'react';
import { useIdSubmission } from '../../../hooks/useIdSubmission';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { SHOTS } from '../shots';
import { ShotStep } from './ShotStep';
import { SubmitStep } from './SubmitStep';

/** Asks for each photo that isn't accepted yet, then for the go-ahead to send them. */
export function IdCapture() {
  const [accepted, setAccepted] = useState({});
  const [candidate, setCandidate] = useState();
  const submission = useIdSubmission(accepted);
  useLeaveGuard(Boolean(candidate) || Object.values(accepted).some(Boolean));

  function settle(key, uri) {
    setAccepted({ ...accepted, [key]: uri });
    setCandidate(undefined);
  }

  const shot = SHOTS.find(({ key }) => !accepted[key]);
  if (!shot) return <SubmitStep uris={accepted} submission={submission} onRetake={settle} />;
  return (
    <ShotStep
      key={shot.key}
      shot={shot}
      uri={candidate}
      onChange={setCandidate}
      onAccept={() => settle(shot.key, candidate)}
    />
  );
}
