import { formatMoney } from '@towfolk/domain/format';
import { Notice } from '../ui';

/** Renders the host summary's `payoutFailure`, or nothing if it is null. */
export function PayoutFailureNotice({ failure }) {
  if (!failure) return null;
  return (
    <Notice
      tone="bad"
      title={`${formatMoney(failure.amountCents)} didn’t reach your bank`}
      message={`${failure.reason} Correct your account and we’ll send it again.`}
    />
  );
}
