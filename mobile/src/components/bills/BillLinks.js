import { useNavigation } from '@react-navigation/native';
import { BILL_STATUSES } from '@towfolk/domain/bills';
import { formatCount, formatFacts, formatMoney, getStatusLabel } from '@towfolk/domain/format';
import { RouteRow } from '../account/RouteRow';
import { Button } from '../ui';

/** The title of a trip's main button if its bill waits for the viewer, or null. */
export function getBillActionTitle({ role, canBill, lateDays, bill }) {
  if (canBill && lateDays > 0) return `Bill ${formatCount(lateDays, 'late day')}`;
  if (role !== 'renter') return null;
  return { sent: 'Pay or dispute', balance: 'View and pay the bill' }[bill?.status] ?? null;
}

export function BillButton({ booking }) {
  const navigation = useNavigation();
  return (
    <Button
      title={getBillActionTitle(booking)}
      onPress={() => navigation.navigate('Bill', { bookingId: booking.id })}
    />
  );
}

export const formatBillStanding = ({ totalCents, status }) =>
  formatFacts([formatMoney(totalCents), getStatusLabel(BILL_STATUSES, status).label]);

/** For a Booking with a `bill`, or with `canBill`. */
export const BillRow = ({ booking: { id, bill, canBill } }) => (
  <RouteRow
    icon="cash-outline"
    title={canBill ? 'Send a bill' : 'Bill'}
    detail={canBill ? 'For late days or your listed fees' : formatBillStanding(bill)}
    to="Bill"
    params={{ bookingId: id }}
  />
);
