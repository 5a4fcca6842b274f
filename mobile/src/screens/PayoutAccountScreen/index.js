import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchPayoutAccount } from '../../api/payouts';
import { LoadedScreen } from '../../components/layout';
import { BankAccountForm } from './components/BankAccountForm';
import { SavedAccount } from './components/SavedAccount';

const TITLE = 'Payout account';

export function PayoutAccountScreen() {
  const query = useQuery({ queryKey: ['payouts', 'account'], queryFn: fetchPayoutAccount });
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
