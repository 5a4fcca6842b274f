import { BillScreen } from '../../screens/BillScreen';
import { CheckoutScreen } from '../../screens/CheckoutScreen';
import { InspectionScreen } from '../../screens/InspectionScreen';
import { TripDetailsScreen } from '../../screens/TripDetailsScreen';
import { TripEarningsScreen } from '../../screens/TripEarningsScreen';
import { TripScreen } from '../../screens/TripScreen';
import { TripsScreen } from '../../screens/TripsScreen';
import { TripTimelineScreen } from '../../screens/TripTimelineScreen';
import { TroubleScreen } from '../../screens/TroubleScreen';
import { UrgentTicketScreen } from '../../screens/UrgentTicketScreen';
import { DriveOffScreen, TripLoadPlanScreen } from '../screenGroups';

export const tripRoutes = {
  Trips: { screen: TripsScreen, path: 'trips', tab: { icon: 'calendar' } },
  Trip: { screen: TripScreen, path: 'trips/:bookingId', needs: 'account' },
  TripDetails: { screen: TripDetailsScreen, path: 'trips/:bookingId/details', needs: 'account' },
  TripTimeline: { screen: TripTimelineScreen, path: 'trips/:bookingId/timeline', needs: 'account' },
  TripEarnings: { screen: TripEarningsScreen, path: 'trips/:bookingId/earnings', needs: 'account' },
  Trouble: { screen: TroubleScreen, path: 'trips/:bookingId/trouble', needs: 'account' },
  UrgentTicket: {
    screen: UrgentTicketScreen,
    path: 'trips/:bookingId/urgent',
    needs: 'account',
    slidesUp: true,
  },
  Inspection: {
    screen: InspectionScreen,
    path: 'trips/:bookingId/inspection/:kind',
    needs: 'account',
  },
  DriveOff: { screen: DriveOffScreen, path: 'trips/:bookingId/drive-off', needs: 'account' },
  TripLoadPlan: {
    screen: TripLoadPlanScreen,
    path: 'trips/:bookingId/load-plan',
    needs: 'account',
  },
  Bill: { screen: BillScreen, path: 'trips/:bookingId/bill', needs: 'account' },
  Checkout: {
    screen: CheckoutScreen,
    path: 'trailers/:listingId/book',
    needs: 'verified',
    slidesUp: true,
  },
};
