import { formatPrice } from '@towfolk/domain/format';
import { COVERAGE_TIERS, listLongRates, SERVICE_FEE_PERCENT } from '@towfolk/domain/pricing';
import { useStayOffer } from '../../../hooks/useStayOffer';
import { FeeListCard } from '../../bills/FeeListRow';
import { CancellationPolicy } from '../../trips/CancellationPolicy';
import { HandoverTimes } from '../../trips/HandoverTimes';
import { PriceLines, SavingBadge, TotalLine } from '../../trips/PriceLines';
import { Card, Column, Divider, IconLine, Section, ValueLine } from '../../ui';

function Rates({ listing, coverage }) {
  return (
    <Column gap="sm">
      <ValueLine label="Trailer" value={`${formatPrice(listing.dayPriceCents)}/day`} />
      {listLongRates(listing).map(({ name, priceCents, savingCents }) => (
        <ValueLine
          key={name}
          label={`By the ${name}`}
          badge={<SavingBadge cents={savingCents} />}
          value={`${formatPrice(priceCents)}/${name}`}
        />
      ))}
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

export function PriceSection({ listing, blocked, closedDays, picked, isPreview }) {
  const { stay, quote } = useStayOffer({ listing, blocked, closedDays, picked, isPreview });
  if (!listing.dayPriceCents) return null;
  const coverage = COVERAGE_TIERS[listing.minCoverageTier];
  const trip = quote && { ...listing, ...quote };
  return (
    <Section
      title={quote ? 'Price for your dates' : 'Price'}
      hint={!stay && 'Choose dates to see your total.'}
    >
      <Card>
        {trip && (
          <>
            <HandoverTimes trip={trip} />
            <Divider />
          </>
        )}
        {quote ? (
          <>
            <PriceLines price={quote} />
            <TotalLine cents={quote.totalCents} />
          </>
        ) : (
          <Rates listing={listing} coverage={coverage} />
        )}
        <IconLine icon="shield-checkmark-outline" iconColor="good">
          {coverage.dayCents > 0
            ? `The owner adds ${coverage.name} coverage, up to ${formatPrice(coverage.capCents)}, to every trip.`
            : 'Add damage coverage at checkout.'}
        </IconLine>
      </Card>
      <FeeListCard fees={listing.fees} />
      {trip && (
        <CancellationPolicy price={quote} startsAt={quote.startsAt} timeZone={trip.timeZone} />
      )}
    </Section>
  );
}
