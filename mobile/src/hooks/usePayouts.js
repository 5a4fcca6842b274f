import { useQuery } from '@tanstack/react-query';
import { payoutAccountSchema } from '@towfolk/domain/payouts';
import { accountKeys, hostingKeys, payoutKeys } from '../api/keys';
import { fetchPayoutAccount, fetchPayoutTotal, savePayoutAccount } from '../api/payouts';
import { useSchemaForm } from './useSchemaForm';

export const usePayoutTotal = (filter) =>
  useQuery({ queryKey: hostingKeys.payoutTotal(filter), queryFn: () => fetchPayoutTotal(filter) });

export const usePayoutAccount = () =>
  useQuery({ queryKey: payoutKeys.account, queryFn: fetchPayoutAccount });

export const useBankAccountForm = ({ account, defaultHolder, onSaved }) =>
  useSchemaForm(payoutAccountSchema, {
    defaultValues: {
      holder: account?.holder ?? defaultHolder,
      accountType: account?.accountType ?? 'checking',
      routingNumber: '',
      accountNumber: '',
    },
    save: savePayoutAccount,
    refreshes: [payoutKeys.subject, hostingKeys.subject, accountKeys.subject],
    success: 'Payout account saved',
    onSuccess: onSaved,
  });
