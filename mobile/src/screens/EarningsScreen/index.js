import { formatMonth } from '@towfolk/domain/format';
import { payoutFilterSchema } from '@towfolk/domain/hosting';
import { PayoutCard } from '../../components/hosting/PayoutCard';
import { PagedList, Screen } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import { useHostList } from '../../hooks/useHosting';
import { PeriodCard } from './components/PeriodCard';

/** The payouts that match the route's `from`, `to` and `listingId`. Invalid params match all. */
export function EarningsScreen({ route, navigation }) {
  const filter = payoutFilterSchema.safeParse(route.params).data ?? {};
  const month = filter.from === filter.to ? filter.from : undefined;
  const selectMonth = (selected) => navigation.setParams({ from: selected, to: selected });
  return (
    <Screen title="Earnings" scroll={false}>
      <PagedList
        query={useHostList('payouts', filter)}
        header={<PeriodCard filter={filter} month={month} onMonthChange={selectMonth} />}
        renderRow={(payout) => (
          <PayoutCard payout={payout} omitsTrailer={Boolean(filter.listingId)} />
        )}
        empty={
          <EmptyState
            trailer="flatbed"
            title={month ? `No payouts in ${formatMonth(month)}` : 'No payouts yet'}
            message="A payout counts in the month that it goes out."
          />
        }
      />
    </Screen>
  );
}
