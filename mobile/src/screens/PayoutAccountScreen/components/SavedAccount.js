import { useNavigation } from '@react-navigation/native';
import { formatMoment, formatMoney } from '@towfolk/domain/format';
import { BANK_ACCOUNT_TYPES, PAYOUT_DELAY_HOURS } from '@towfolk/domain/payouts';
import { PayoutFailureNotice } from '../../../components/hosting/PayoutFailureNotice';
import { Screen } from '../../../components/layout';
import { Button, IconDisc, ListRow, Notice, RowGroup, Section } from '../../../components/ui';
import { useHostSummary } from '../../../hooks/useHosting';
import { useNow } from '../../../hooks/useNow';

const PAYOUT_TERMS = [
  {
    icon: 'time-outline',
    title: `${PAYOUT_DELAY_HOURS} hours after a trip starts`,
    detail: 'Once you and the renter have confirmed the pickup.',
  },
  { icon: 'pricetag-outline', title: 'Your whole day price', detail: 'Hosts pay no fee.' },
];

export function SavedAccount({ title, account, onChange }) {
  const { holder, last4, accountType, heldUntil } = account;
  const isHeld = useNow() < new Date(heldUntil);
  const navigation = useNavigation();
  const { data: summary } = useHostSummary();
  const openPayouts = () =>
    navigation.popTo('Tabs', { screen: 'Host', params: { view: 'payouts' } });
  return (
    <Screen title={title} footer={<Button title="Change account" onPress={onChange} />}>
      <PayoutFailureNotice failure={summary?.payoutFailure} />
      {isHeld && (
        <Notice
          tone="waiting"
          title={`Payouts wait until ${formatMoment(heldUntil)}`}
          message="That’s because this account was just changed. If it wasn’t you, tell support now."
        />
      )}
      <RowGroup>
        <ListRow
          leading={<IconDisc name="business" />}
          title={`${BANK_ACCOUNT_TYPES[accountType] ?? 'Account'} ending in ${last4}`}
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
