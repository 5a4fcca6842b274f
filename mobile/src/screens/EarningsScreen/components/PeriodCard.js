import { formatMonth } from '@towfolk/domain/format';
import { shiftMonth } from '@towfolk/domain/hosting';
import { EarningsFigures, ServiceCosts } from '../../../components/hosting/EarningsFigures';
import { PeriodStepper } from '../../../components/hosting/PeriodStepper';
import { TrailerThumb } from '../../../components/listing/TrailerThumb';
import { Card, Row, Text } from '../../../components/ui';
import { useHostList } from '../../../hooks/useHosting';
import { usePayoutTotal } from '../../../hooks/usePayouts';

// Reads the totals route because GET /listings/:id answers 404 for a deleted listing.
function TrailerHeading({ filter }) {
  const trailer = useHostList('trailers', filter).data?.[0];
  if (!trailer) return null;
  return (
    <Row gap="md">
      <TrailerThumb trailer={trailer} />
      <Text variant="section" role="heading" aria-level={2} grow numberOfLines={2}>
        {trailer.title}
      </Text>
    </Row>
  );
}

/** The totals for `filter`. `month` is set when the filter spans exactly one month. */
export function PeriodCard({ filter, month, onMonthChange }) {
  const { data: total } = usePayoutTotal(filter);
  const label = filter.from && !month ? `Since ${formatMonth(filter.from)}` : 'Earned';
  return (
    <>
      {filter.listingId ? <TrailerHeading filter={filter} /> : null}
      {month ? (
        <PeriodStepper
          title={formatMonth(month)}
          unit="month"
          onStep={(delta) => onMonthChange(shiftMonth(month, delta))}
        />
      ) : null}
      {total && (
        <Card>
          <EarningsFigures label={label} {...total} />
          <ServiceCosts {...total} />
        </Card>
      )}
    </>
  );
}
