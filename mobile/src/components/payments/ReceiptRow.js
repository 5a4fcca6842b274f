import { summarizePayments } from '@towfolk/domain/receipts';
import { RouteRow } from '../account/RouteRow';

/** A RowGroup's row that says where a renter's money stands, and opens their receipt. */
export const ReceiptRow = ({ booking }) => (
  <RouteRow
    to="Receipt"
    params={{ bookingId: booking.id }}
    icon="receipt-outline"
    title="Receipt and agreement"
    detail={summarizePayments(booking)}
  />
);
