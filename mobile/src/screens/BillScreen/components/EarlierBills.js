import { useNavigation } from '@react-navigation/native';
import { formatMoment } from '@towfolk/domain/format';
import { formatBillStanding } from '../../../components/bills/BillLinks';
import { ListRow, RowGroup, Section } from '../../../components/ui';

/** The bills of the trip's returns that its host denied. Nothing if there are none. */
export function EarlierBills({ booking, bills = [] }) {
  const navigation = useNavigation();
  if (bills.length === 0) return null;
  return (
    <Section title="Billed earlier" hint="For a return that was then set aside.">
      <RowGroup>
        {bills.map((bill) => (
          <ListRow
            key={bill.id}
            icon="cash-outline"
            title={formatBillStanding(bill)}
            detail={`Sent ${formatMoment(bill.createdAt, booking.timeZone)}`}
            onPress={() => navigation.push('Bill', { bookingId: booking.id, billId: bill.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
