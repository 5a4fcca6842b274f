import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../../components/layout';
import { BalanceButton } from '../../../components/payments/BalanceButton';
import { PriceLines, TotalLine } from '../../../components/trips/PriceLines';
import { Card, EmptyState } from '../../../components/ui';

export function BalanceDue({ frame, balance }) {
  const navigation = useNavigation();
  const { bookingId, title, amountCents } = balance;
  const openTrip = () => navigation.navigate('Trip', { bookingId });
  return (
    <Screen {...frame} footer={<BalanceButton bookingId={bookingId} amountCents={amountCents} />}>
      <EmptyState
        icon="wallet-outline"
        title="First, an unpaid balance"
        message={`It’s from your trip with “${title}”. Pay it here, then carry on with this booking.`}
        action={{ title: 'View that trip', kind: 'secondary', onPress: openTrip }}
      />
      <Card>
        <PriceLines price={balance} />
        <TotalLine label="You owe" cents={amountCents} />
      </Card>
    </Screen>
  );
}
