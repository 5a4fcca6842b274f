import { hasCompleteProfile } from '@towfolk/domain/accounts';
import { CompleteProfileScreen } from '../screens/CompleteProfileScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { VerificationScreen } from '../screens/VerificationScreen';
import { useViewer } from '../stores/session';

/**
 * Shows each step that a route `needs` ('account' or 'verified') in that route's own place,
 * so the person ends up where they were going, with their dates intact.
 */
export function AccessGate({ needs, children }) {
  const viewer = useViewer();
  if (!needs) return children;
  if (!viewer) return <SignInScreen />;
  if (!hasCompleteProfile(viewer)) return <CompleteProfileScreen />;
  const mayTrade = viewer.idStatus === 'verified' && !viewer.suspended;
  if (needs === 'verified' && !mayTrade) return <VerificationScreen />;
  return children;
}
