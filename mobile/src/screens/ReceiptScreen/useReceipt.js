import { useQuery } from '@tanstack/react-query';
import { getReceiptFileName } from '@towfolk/domain/receipts';
import { fetchReceiptDetails, fetchReceiptPdf, mailReceipt } from '../../api/receipts';
import { useAction } from '../../hooks/useAction';
import { exportFile } from '../../services/exportFile';

export const RECEIPTS_SUBJECT = 'receipts';

/** Its data is `{ number, companyName, jobReference }`. */
export const useReceiptDetails = (bookingId) =>
  useQuery({
    queryKey: [RECEIPTS_SUBJECT, bookingId],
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
