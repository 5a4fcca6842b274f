import { useState } from 'react';
import { LoadedScreen } from '../../components/layout';
import { usePayoutAccount } from '../../hooks/usePayouts';
import { BankAccountForm } from './components/BankAccountForm';
import { SavedAccount } from './components/SavedAccount';

const TITLE = 'Payout account';

export function PayoutAccountScreen() {
  const query = usePayoutAccount();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <LoadedScreen title={TITLE} query={query} skeleton={[80, 80, 80]}>
      {({ account }) =>
        account && !isEditing ? (
          <SavedAccount title={TITLE} account={account} onChange={() => setIsEditing(true)} />
        ) : (
          <BankAccountForm title={TITLE} account={account} onSaved={() => setIsEditing(false)} />
        )
      }
    </LoadedScreen>
  );
}
