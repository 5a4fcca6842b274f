import { useQuery } from '@tanstack/react-query';
import { PAYOUT_DELAY_HOURS } from '@towfolk/domain/payouts';
import { useState } from 'react';
import { fetchPayoutAccount } from '../../api/payouts';
import { LoadedScreen, Screen } from '../../components/layout';
import { Button, IconDisc, IconLine, ListRow, RowGroup } from '../../components/ui';
import { BankAccountForm } from './components/BankAccountForm';

const TITLE = 'Payout account';

function SavedAccount({ account: { holder, last4 }, onChange }) {
  return (
    <Screen title={TITLE} footer={<Button title="Change account" onPress={onChange} />}>
      <RowGroup>
        <ListRow
          leading={<IconDisc name="business" size={48} />}
          title={`Bank account ending in ${last4}`}
          detail={holder}
        />
      </RowGroup>
      <IconLine icon="time-outline">{`Each payout goes here ${PAYOUT_DELAY_HOURS} hours after its trip starts, with no fee.`}</IconLine>
      <IconLine icon="refresh">
        If a payout failed, change the account and we send it again.
      </IconLine>
    </Screen>
  );
}

export function PayoutAccountScreen() {
  const query = useQuery({ queryKey: ['payouts', 'account'], queryFn: fetchPayoutAccount });
  const [changing, setChanging] = useState(false);
  return (
    <LoadedScreen title={TITLE} query={query} skeleton={[80, 80, 80]}>
      {({ account }) =>
        account && !changing ? (
          <SavedAccount account={account} onChange={() => setChanging(true)} />
        ) : (
          <BankAccountForm
            title={TITLE}
            holder={account?.holder}
            onSaved={() => setChanging(false)}
          />
        )
      }
    </LoadedScreen>
  );
}
