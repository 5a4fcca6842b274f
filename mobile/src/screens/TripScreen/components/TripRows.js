import { formatMoney } from '@towfolk/domain/format';
import { sumEarnings } from '@towfolk/domain/payouts';
import { sharesContacts } from '@towfolk/domain/trips';
import { RouteRow } from '../../../components/account/RouteRow';
import { BillRow } from '../../../components/bills/BillLinks';
import { ReceiptRow } from '../../../components/payments/ReceiptRow';
import { AccessCodeRow } from '../../../components/selfService/AccessCodeCard';
import {
  DriveOffRow,
  LoadPlanRow,
  offersDriveOffCheck,
  offersLoadPlan,
} from '../../../components/towing/TowingLinks';
import { RowGroup } from '../../../components/ui';
import { InspectionRow } from './InspectionRow';

function describeEarnings(booking) {
  const { status, payouts } = booking;
  const amount = formatMoney(sumEarnings(booking));
  if (status === 'requested') return `${amount} if you accept`;
  if (payouts.some((payout) => payout.status === 'failed')) return `${amount} · a payout failed`;
  if (payouts.some(({ waitingFor }) => waitingFor === 'account')) {
    return `${amount} · needs a payout account`;
  }
  return payouts.every((payout) => payout.status === 'paid') ? `${amount} paid` : amount;
}

/** RowGroup draws a line for every child, so a row's condition belongs here and not in the row. */
export function TripRows({ booking }) {
  const { id: bookingId, role, status, payouts } = booking;
  const hasInspections = sharesContacts(booking);
  const hasEarnings = role === 'owner' && (status === 'requested' || payouts.length > 0);
  return (
    <RowGroup>
      {role === 'owner' && booking.access && <AccessCodeRow booking={booking} />}
      {hasInspections && <InspectionRow booking={booking} kind="pickup" />}
      {hasInspections && <InspectionRow booking={booking} kind="return" />}
      {offersDriveOffCheck(booking) && <DriveOffRow booking={booking} />}
      {offersLoadPlan(booking) && <LoadPlanRow booking={booking} />}
      {(booking.bill || booking.canBill) && <BillRow booking={booking} />}
      {role === 'renter' && <ReceiptRow booking={booking} />}
      {hasEarnings && (
        <RouteRow
          icon="wallet-outline"
          title="Your earnings"
          detail={describeEarnings(booking)}
          to="TripEarnings"
          params={{ bookingId }}
        />
      )}
      <RouteRow
        icon="list-outline"
        title="Rules and timeline"
        to="TripTimeline"
        params={{ bookingId }}
      />
    </RowGroup>
  );
}
