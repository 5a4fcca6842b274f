import { getSubmissionStatus, hasIdExpired, isIdValidOn } from '@towfolk/domain/verification';
import { useState } from 'react';
import { useNow } from '../../hooks/useNow';
import { useCheckoutInRoute } from '../../hooks/useWaitingCheckout';
import { useViewer } from '../../stores/session';
import { SuspendedScreen } from '../SuspendedScreen';
import { IdCapture } from './components/IdCapture';
import {
  IdInReview,
  IdIntroduction,
  IdRejected,
  IdRenewal,
  IdVerified,
} from './components/IdStatusPages';

const STATUS_PAGES = {
  none: IdIntroduction,
  pending: IdInReview,
  verified: IdVerified,
  rejected: IdRejected,
};

function Attempt({ StatusPage = IdIntroduction }) {
  const [started, setStarted] = useState(false);
  return started ? <IdCapture /> : <StatusPage onStart={() => setStarted(true)} />;
}

/** Follows the account's ID status, which the socket keeps current. */
export function VerificationScreen() {
  const viewer = useViewer();
  const now = useNow();
  const endDate = useCheckoutInRoute()?.endDate;
  if (viewer.suspended) return <SuspendedScreen />;

  const status = getSubmissionStatus(viewer);
  const expiresTooSoon = endDate ? !isIdValidOn(viewer, endDate) : hasIdExpired(viewer, now);
  const StatusPage = status === 'verified' && expiresTooSoon ? IdRenewal : STATUS_PAGES[status];
  return <Attempt key={status} StatusPage={StatusPage} />;
}
