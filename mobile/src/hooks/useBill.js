import { useQuery } from '@tanstack/react-query';
import { fetchBill } from '../api/bills';

/** The trip's bill or, for a host who hasn't sent one, its draft. It refreshes with the trip's claim. */
export const useBill = (bookingId) =>
  useQuery({ queryKey: ['claims', bookingId, 'bill'], queryFn: () => fetchBill(bookingId) });
