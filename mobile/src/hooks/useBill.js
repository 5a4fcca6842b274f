import { useQuery } from '@tanstack/react-query';
import { billDisputeFormSchema } from '@towfolk/domain/bills';
import { disputeBill, fetchBill } from '../api/bills';
import { claimKeys } from '../api/keys';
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
