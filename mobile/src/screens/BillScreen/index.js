import { CLAIM_HOURS } from '@towfolk/domain/trips';
import { useState } from 'react';
import { LoadedScreen, Screen } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import { useBill } from '../../hooks/useBill';
import { useBooking } from '../../hooks/useBookings';
import { BillForm } from './components/BillForm';
import { BillPage } from './components/BillPage';

const WHILE_LOADING = { title: 'Bill', skeleton: [60, 130, 200] };

const NoBill = () => (
  <Screen title="Bill">
    <EmptyState
      illustration="trust"
      title="No bill on this trip"
      message={`A host can bill late days and listed fees in the ${CLAIM_HOURS} hours after the return.`}
    />
  </Screen>
);

function LoadedBill({ booking }) {
  return (
    <LoadedScreen query={useBill(booking.id)} {...WHILE_LOADING}>
      {(bill) =>
        bill.status === 'draft' ? (
          <BillForm booking={booking} draft={bill} />
        ) : (
          <BillPage booking={booking} bill={bill} />
        )
      }
    </LoadedScreen>
  );
}

function BillPages({ booking }) {
  // A form that is being filled in stays up when the time to bill ends.
  const [wasBillable, setWasBillable] = useState(false);
  if (booking.canBill && !wasBillable) setWasBillable(true);
  const hasDraft = wasBillable && Boolean(booking.claimBy);
  return booking.bill || hasDraft ? <LoadedBill booking={booking} /> : <NoBill />;
}

export function BillScreen({ route }) {
  const { bookingId } = route.params;
  return (
    <LoadedScreen query={useBooking(bookingId)} {...WHILE_LOADING}>
      {(booking) => <BillPages key={bookingId} booking={booking} />}
    </LoadedScreen>
  );
}
