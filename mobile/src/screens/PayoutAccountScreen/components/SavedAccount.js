import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '@towfolk/domain/format';
import { PAYOUT_DELAY_HOURS } from '@towfolk/domain/payouts';
import { PayoutFailureNotice } from '../../../components/hosting/PayoutFailureNotice';
import { Screen } from '../../../components/layout';
import { Button, IconDisc, ListRow, RowGroup, Section } from '../../../components/ui';
import { useHostSummary } from '../../../hooks/useHosting';

const PAYOUT_TERMS = [
  {
    icon: 'time-outline',
    title: `${PAYOUT_DELAY_HOURS} hours after a trip starts`,
    detail: 'Once you and the renter have confirmed the pickup.',
  },
  { icon: 'pricetag-outline', title: 'Your whole day price', detail: 'Owners pay no fee.' },
];

export function SavedAccount({ title, account: { holder, last4 }, onChange }) {
  const navigation = useNavigation();
  const { data: summary } = useHostSummary();
  const openPayouts = () =>
    navigation.popTo('Tabs', { screen: 'Host', params: { view: 'payouts' } });
  return (
    <Screen title={title} footer={<Button title="Change account" onPress={onChange} />}>
      <PayoutFailureNotice failure={summary?.payoutFailure} />
      <RowGroup>
        <ListRow
          leading={<IconDisc name="business" />}
          title={`Account ending in ${last4}`}
          detail={holder}
        />
        {summary?.payoutMonths && (
          <ListRow
            leading={<IconDisc name="wallet" tone="good" />}
            title="See your payouts"
            detail={`${formatMoney(summary.onTheWayCents)} on the way`}
            onPress={openPayouts}
          />
        )}
      </RowGroup>
      <Section title="How you’re paid">
        <RowGroup>
          {PAYOUT_TERMS.map((term) => (
            <ListRow key={term.icon} {...term} />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
