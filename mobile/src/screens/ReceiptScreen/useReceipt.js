import { useQuery } from '@tanstack/react-query';
import { getReceiptFileName, receiptDetailsSchema } from '@towfolk/domain/receipts';
import { receiptKeys } from '../../api/keys';
import {
  fetchReceiptDetails,
  fetchReceiptPdf,
  mailReceipt,
  saveReceiptDetails,
} from '../../api/receipts';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { exportFile } from '../../services/exportFile';

/** Its data is `{ number, companyName, jobReference }`. */
export const useReceiptDetails = (bookingId) =>
  useQuery({
    queryKey: receiptKeys.details(bookingId),
    queryFn: () => fetchReceiptDetails(bookingId),
  });

export function useReceiptExport(bookingId) {
  const { data: details } = useReceiptDetails(bookingId);
  return useAction(async () =>
    exportFile({
      name: getReceiptFileName(details ?? (await fetchReceiptDetails(bookingId))),
      mimeType: 'application/pdf',
      bytes: await fetchReceiptPdf(bookingId),
    }),
  );
}

export const useReceiptMail = (bookingId) =>
  useAction(() => mailReceipt(bookingId), { success: 'Your receipt is on its way' });

export const useReceiptDetailsForm = (bookingId, defaultValues, onSuccess) =>
  useSchemaForm(receiptDetailsSchema, {
    defaultValues,
    save: (values) => saveReceiptDetails(bookingId, values),
    refreshes: [receiptKeys.subject],
    success: 'Receipt updated',
    onSuccess,
  });
