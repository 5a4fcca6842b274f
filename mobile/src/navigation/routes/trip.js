import { BillScreen } from '../../screens/BillScreen';
import { CheckoutScreen } from '../../screens/CheckoutScreen';
import { InspectionScreen } from '../../screens/InspectionScreen';
import { TripScreen } from '../../screens/TripScreen';
import { TripsScreen } from '../../screens/TripsScreen';

export const tripRoutes = {
  Trips: { screen: TripsScreen, path: 'trips', tab: { icon: 'calendar' } },
  Trip: { screen: TripScreen, path: 'trips/:bookingId', needs: 'account' },
  Inspection: {
    screen: InspectionScreen,
    path: 'trips/:bookingId/inspection/:kind',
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
