import { formatCount, formatPrice } from '@towfolk/domain/format';
import { priceTrip, SERVICE_FEE_PERCENT } from '@towfolk/domain/pricing';
import { Notice } from '../../../components/ui';

const EXAMPLE_DAYS = 3;

export function EarningsExample({ listing: { dayPriceCents, minDays, minCoverageTier } }) {
  const { days, totalCents, payoutCents, coverageCents } = priceTrip({
    dayPriceCents,
    days: Math.max(EXAMPLE_DAYS, minDays),
    coverageTier: minCoverageTier,
  });
  return (
    <Notice
      tone="good"
      icon="wallet"
      title={`A renter pays ${formatPrice(totalCents)} for ${formatCount(days, 'day')}; you get ${formatPrice(payoutCents)}.`}
      message={`The rest is their ${SERVICE_FEE_PERCENT}% service fee${coverageCents ? ' and damage coverage' : ''}. Any sales tax is added.`}
    />
  );
}
