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

function LoadedBill({ booking, billId }) {
  function renderBill(latest) {
    const bill = latest.earlierBills.find(({ id }) => id === billId) ?? latest;
    return bill.status === 'draft' ? (
      <BillForm booking={booking} draft={bill} />
    ) : (
      <BillPage booking={booking} bill={bill} />
    );
  }
  return (
    <LoadedScreen query={useBill(booking.id)} {...WHILE_LOADING}>
      {renderBill}
    </LoadedScreen>
  );
}

function BillPages({ booking, billId }) {
  // A form that is being filled in stays up when the time to bill ends.
  const [wasBillable, setWasBillable] = useState(false);
  if (booking.canBill && !wasBillable) setWasBillable(true);
  const hasDraft = wasBillable && Boolean(booking.claimBy);
  return booking.bill || hasDraft ? <LoadedBill booking={booking} billId={billId} /> : <NoBill />;
}

/** The trip's latest bill or draft, unless `billId` names an earlier bill. */
export function BillScreen({ route }) {
  const { bookingId, billId } = route.params;
  return (
    <LoadedScreen query={useBooking(bookingId)} {...WHILE_LOADING}>
      {(booking) => <BillPages key={bookingId} booking={booking} billId={billId} />}
    </LoadedScreen>
  );
}
