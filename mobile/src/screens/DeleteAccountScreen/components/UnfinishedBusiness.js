import { useNavigation } from '@react-navigation/native';
import { formatCount, formatDayRange, formatMoney } from '@towfolk/domain/format';
import { sumAmounts } from '@towfolk/domain/pricing';
import { RouteRow } from '../../../components/account/RouteRow';
import { WaiveButton } from '../../../components/payments/WaiveButton';
import { IconDisc, ListRow, RowGroup } from '../../../components/ui';

const disc = (name, tone = 'waiting') => <IconDisc name={name} tone={tone} />;

export function UnfinishedBusiness({
  trips,
  tripCount,
  bills = [],
  balances,
  waivableBalances = [],
  unpaidPayoutCents,
}) {
  const navigation = useNavigation();
  const payoutCents = unpaidPayoutCents - sumAmounts(waivableBalances);
  return (
    <RowGroup>
      {trips.map(({ id, title, startDate, endDate }) => (
        <RouteRow
          key={id}
          to="Trip"
          params={{ bookingId: id }}
          leading={disc('calendar')}
          title={title}
          detail={`Open trip · ${formatDayRange(startDate, endDate)}`}
        />
      ))}
      {tripCount > trips.length && (
        <ListRow
          leading={disc('ellipsis-horizontal')}
          title={formatCount(tripCount - trips.length, 'more open trip')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Trips' })}
        />
      )}
      {bills.map(({ bookingId, title, amountCents }, index) => (
        <RouteRow
          key={`bill ${index}`}
          to="Bill"
          params={{ bookingId }}
          leading={disc('receipt')}
          title={`${formatMoney(amountCents)} bill to settle`}
          detail={title}
        />
      ))}
      {balances.map(({ bookingId, title, amountCents }) => (
        <RouteRow
          key={bookingId}
          to="Trip"
          params={{ bookingId }}
          leading={disc('card', 'bad')}
          title={`${formatMoney(amountCents)} balance to pay`}
          detail={title}
        />
      ))}
      {waivableBalances.map(({ id, title, amountCents }) => (
        <ListRow
          key={id}
          leading={disc('hourglass')}
          title={`A renter owes you ${formatMoney(amountCents)}`}
          detail={title}
          trailing={<WaiveButton balanceId={id} shareCents={amountCents} title="Waive" />}
        />
      ))}
      {payoutCents > 0 && (
        <ListRow
          leading={disc('wallet', 'good')}
          title={`${formatMoney(payoutCents)} still to be paid to you`}
          detail="From trips and any damage claims"
          onPress={() => navigation.popTo('Tabs', { screen: 'Host' })}
        />
      )}
    </RowGroup>
  );
}
