import { formatPrice } from '@towfolk/domain/format';
import { getTripCoverage } from '@towfolk/domain/pricing';
import { OPEN_STATUSES } from '@towfolk/domain/trips';
import { IconLine } from '../ui';

export function CoverageLine({ booking }) {
  const { status, role } = booking;
  if (!OPEN_STATUSES.includes(status)) return null;
  const { name, capCents } = getTripCoverage(booking);
  return (
    <IconLine icon={capCents ? 'shield-checkmark-outline' : 'shield-outline'}>
      {capCents
        ? `${name} covers damage up to ${formatPrice(capCents)}.`
        : `No coverage: ${role === 'renter' ? 'you pay' : 'the renter pays'} for any damage.`}
    </IconLine>
  );
}
