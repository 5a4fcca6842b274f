import { useQuery } from '@tanstack/react-query';
import { billDisputeFormSchema } from '@towfolk/domain/bills';
import { disputeBill, fetchBill, withdrawBill } from '../api/bills';
import { claimKeys } from '../api/keys';
import { showSuccess } from '../services/toasts';
import { confirm } from '../stores/question';
import { useAction } from './useAction';
import { CLAIM_SUBJECTS } from './useClaim';
import { useEvidenceForm } from './useEvidenceForm';

/** The trip's bill or, for a host who hasn't sent one, its draft. It refreshes with the trip's claim. */
export const useBill = (bookingId) =>
  useQuery({ queryKey: claimKeys.bill(bookingId), queryFn: () => fetchBill(bookingId) });

export const useBillDisputeForm = (bookingId) =>
  useEvidenceForm(billDisputeFormSchema, {
    defaultValues: { reason: '' },
    send: (dispute) => disputeBill(bookingId, dispute),
    success: 'Sent to support',
    isVisible: true,
  });

export function useBillWithdrawal({ id, otherPerson }) {
  async function confirmAndWithdraw() {
    const isConfirmed = await confirm({
      title: 'Withdraw this bill?',
      message: `${otherPerson.name} pays none of it, and you can’t send another for this trip.`,
      confirmLabel: 'Withdraw bill',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    return isConfirmed && withdrawBill(id);
  }
  return useAction(confirmAndWithdraw, {
    refreshes: CLAIM_SUBJECTS,
    onSuccess: (bill) => bill && showSuccess('Bill withdrawn'),
  });
}
