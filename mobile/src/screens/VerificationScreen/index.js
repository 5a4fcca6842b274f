import { useState } from 'react';
import { useViewer } from '../../stores/session';
import { SuspendedScreen } from '../SuspendedScreen';
import { IdCapture } from './components/IdCapture';
import { IdInReview, IdIntroduction, IdRejected, IdVerified } from './components/IdStatusPages';

function Attempt({ Opening }) {
  const [started, setStarted] = useState(false);
  return started ? <IdCapture /> : <Opening onStart={() => setStarted(true)} />;
}

/** Follows the account's ID status, which the socket keeps current. */
export function VerificationScreen() {
  const { idStatus, suspended } = useViewer();
  if (suspended) return <SuspendedScreen />;
  if (idStatus === 'verified') return <IdVerified />;
  if (idStatus === 'pending') return <IdInReview />;
  return <Attempt Opening={idStatus === 'rejected' ? IdRejected : IdIntroduction} />;
}
