import { formatFacts, formatPrice } from '@towfolk/domain/format';
import { COVERAGE_TIERS, listLongRates, SERVICE_FEE_PERCENT } from '@towfolk/domain/pricing';
import { SavingBadge } from '../../trips/PriceLines';
import { Column, IconLine, ValueLine } from '../../ui';
import { SheetRow } from './SheetRow';

const formatRate = ({ priceCents, name }) => `${formatPrice(priceCents)}/${name}`;

/** Whether `listing` has a rate besides its day price, which the page's footer shows. */
export const hasFurtherRates = (listing) =>
  listing.dayPriceCents > 0 &&
  (listLongRates(listing).length > 0 || listing.minCoverageTier !== 'none');

export function RatesRow({ listing }) {
  const coverage = COVERAGE_TIERS[listing.minCoverageTier];
  const dayRate = { name: 'day', priceCents: listing.dayPriceCents };
  const longRates = listLongRates(listing);
  return (
    <SheetRow
      icon="pricetag-outline"
      title="Prices"
      detail={formatFacts([dayRate, ...longRates].map(formatRate))}
    >
      <Column gap="sm">
        <ValueLine label="Trailer" value={formatRate(dayRate)} />
        {longRates.map((rate) => (
          <ValueLine
            key={rate.name}
            label={`By the ${rate.name}`}
            badge={<SavingBadge cents={rate.savingCents} />}
            value={formatRate(rate)}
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
      <IconLine icon="shield-checkmark-outline" iconColor="good">
        {coverage.dayCents > 0
          ? `The host adds ${coverage.name} coverage, up to ${formatPrice(coverage.capCents)}, to every trip.`
          : 'Add damage coverage at checkout.'}
      </IconLine>
    </SheetRow>
  );
}
