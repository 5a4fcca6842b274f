import { useQuery } from '@tanstack/react-query';
import { formatMonth } from '@towfolk/domain/format';
import { fetchPayouts, fetchPayoutTotal } from '../../api/payouts';
import { EarningsFigures } from '../../components/hosting/EarningsFigures';
import { PayoutCard } from '../../components/hosting/PayoutCard';
import { PagedList, Screen } from '../../components/layout';
import { Card, EmptyState } from '../../components/ui';
import { useHostList } from '../../hooks/useHosting';

/** The payouts of one month, or of one trailer since a month. */
export function EarningsScreen({ route: { params: filter = {} } }) {
  const { data: total } = useQuery({
    queryKey: ['hosting', 'total', filter],
    queryFn: () => fetchPayoutTotal(filter),
  });
  const { from, to } = filter;
  const isOneMonth = from && from === to;
  const label = from && !isOneMonth ? `Earned since ${formatMonth(from)}` : 'Earned';
  return (
    <Screen title={isOneMonth ? formatMonth(from) : 'Payouts'} scroll={false}>
      <PagedList
        query={useHostList('payouts', fetchPayouts, filter)}
        header={
          total && (
            <Card>
              <EarningsFigures label={label} {...total} />
            </Card>
          )
        }
        renderRow={(payout) => <PayoutCard payout={payout} />}
        empty={
          <EmptyState
            trailer="flatbed"
            title="No payouts here"
            message="A payout counts in the month that it goes out. Go back to pick another."
          />
        }
      />
    </Screen>
  );
}
