import { Pending } from '../../../components/layout';
import { CancellationPolicy } from '../../../components/trips/CancellationPolicy';
import { PriceLines, TotalLine } from '../../../components/trips/PriceLines';
import { Card, Column } from '../../../components/ui';

/** The server's price, and the terms that come with paying it. */
export function QuoteCard({ checkout: { listing, quoteQuery } }) {
  const { data: quote, isPlaceholderData, isPaused } = quoteQuery;
  if (!quote || (isPlaceholderData && isPaused)) {
    return <Pending query={quoteQuery} skeleton={[150]} />;
  }
  return (
    <Column gap="md">
      <Card aria-busy={isPlaceholderData}>
        <PriceLines price={quote} />
        <TotalLine cents={quote.totalCents} isUpdating={isPlaceholderData} />
      </Card>
      <CancellationPolicy price={quote} startsAt={quote.startsAt} timeZone={listing.timeZone} />
    </Column>
  );
}
