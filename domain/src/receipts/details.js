import { z } from 'zod';
import { textField } from '../input/index.js';

export const MAX_RECEIPT_DETAIL_LENGTH = 80;

/** A receipt is mailed this long after money moves, so that one mail covers a burst of refunds. */
export const RECEIPT_MAIL_DELAY_MINUTES = 5;

const detailField = textField({ max: MAX_RECEIPT_DETAIL_LENGTH })
  .overwrite((text) => text.replace(/\s+/g, ' '))
  .default('');

export const receiptDetailsSchema = z.object(
  { companyName: detailField, jobReference: detailField },
  { error: 'Send the company name and the job reference.' },
);

export const formatReceiptNumber = (sequenceNumber) =>
  `TF-${String(sequenceNumber).padStart(6, '0')}`;

export const getReceiptFileName = ({ number }) => `towfolk-receipt-${number}.pdf`;
