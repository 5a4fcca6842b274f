import { useNavigation } from '@react-navigation/native';
import { describeLoad } from '@towfolk/domain/loads';
import { useFit } from '../../hooks/useFit';
import { useLoad } from '../../stores/towVehicle';
import { RouteRow } from '../account/RouteRow';
import { SummaryCard } from './SummaryCard';
import { FIT_STATUSES } from './towStatuses';

const NO_LOAD_DETAIL = 'What fits, and how to load it';

/** The trailer page's way to the load plan, which reads the public listing. */
export function LoadPlanCard({ listing }) {
  const navigation = useNavigation();
  const load = useLoad();
  const fit = useFit(listing);
  if (listing.status !== 'active') return null;
  const hasVerdict = Boolean(load && fit);
  return (
    <SummaryCard
      icon="cube"
      tone={hasVerdict ? FIT_STATUSES[fit.status].tone : undefined}
      title="Load plan"
      lines={[hasVerdict ? `${describeLoad(load)} · ${fit.label}` : NO_LOAD_DETAIL]}
      onPress={() => navigation.navigate('LoadPlan', { listingId: listing.id })}
    />
  );
}

/** Whether the viewer is a renter who has, or will have, this trip's trailer. */
export const offersLoadPlan = ({ role, status, returnRecordedAt, overdue }) =>
  role === 'renter' && ['accepted', 'active'].includes(status) && !returnRecordedAt && !overdue;

export const offersDriveOffCheck = (booking) => offersLoadPlan(booking) && !booking.delivery;

export function LoadPlanRow({ booking }) {
  const load = useLoad();
  return (
    <RouteRow
      icon="cube-outline"
      title="Load plan"
      detail={load ? describeLoad(load) : NO_LOAD_DETAIL}
      to="TripLoadPlan"
      params={{ bookingId: booking.id }}
    />
  );
}

export function DriveOffRow({ booking }) {
  return (
    <RouteRow
      icon="link-outline"
      title="Before you drive off"
      detail="A one-minute hookup check"
      to="DriveOff"
      params={{ bookingId: booking.id }}
    />
  );
}
