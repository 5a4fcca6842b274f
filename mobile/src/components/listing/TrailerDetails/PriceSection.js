import { formatPrice } from '@towfolk/domain/format';
import { COVERAGE_TIERS, SERVICE_FEE_PERCENT } from '@towfolk/domain/pricing';
import { tripTimes } from '@towfolk/domain/trips';
import { useStayOffer } from '../../../hooks/useStayOffer';
import { CancellationPolicy } from '../../trips/CancellationPolicy';
import { HandoverTimes } from '../../trips/HandoverTimes';
import { PriceLines, TotalLine } from '../../trips/PriceLines';
import { Card, Column, Divider, IconLine, Section, ValueLine } from '../../ui';

function DayRates({ dayPriceCents, coverage }) {
  return (
    <Column gap="sm">
      <ValueLine label="Trailer" value={`${formatPrice(dayPriceCents)}/day`} />
      {coverage.dayCents > 0 && (
        <ValueLine
          label={`${coverage.name} coverage`}
          value={`${formatPrice(coverage.dayCents)}/day`}
        />
      )}
      <ValueLine label="Service fee" value={`${SERVICE_FEE_PERCENT}% of the rent`} />
    </Column>
  );
}

export function PriceSection({ listing, blocked, picked }) {
  const { stay, price } = useStayOffer({ listing, blocked, picked });
  if (!listing.dayPriceCents) return null;
  const coverage = COVERAGE_TIERS[listing.minCoverageTier];
  // A draft may not have its place or its handover time yet.
  const trip = price && listing.timeZone && listing.handoverTime ? { ...listing, ...stay } : null;
  return (
    <Section
      title={price ? 'Price for your dates' : 'Price'}
      hint={!price && 'Choose dates to see your total.'}
    >
      <Card>
        {trip && (
          <>
            <HandoverTimes trip={trip} />
            <Divider />
          </>
        )}
        {price ? (
          <>
            <PriceLines price={price} />
            <TotalLine cents={price.totalCents} />
          </>
        ) : (
          <DayRates dayPriceCents={listing.dayPriceCents} coverage={coverage} />
        )}
        <IconLine icon="shield-checkmark-outline" iconColor="good">
          {coverage.dayCents > 0
            ? `The owner adds ${coverage.name} coverage, up to ${formatPrice(coverage.capCents)}, to every trip.`
            : 'Add damage coverage at checkout.'}
        </IconLine>
      </Card>
      {trip && (
        <CancellationPolicy
          price={price}
          startsAt={tripTimes(trip).startsAt}
          timeZone={trip.timeZone}
        />
      )}
    </Section>
  );
}
