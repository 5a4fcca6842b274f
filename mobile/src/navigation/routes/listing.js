import { ListingCalendarScreen } from '../../screens/ListingCalendarScreen';
import { ListingEditorScreen } from '../../screens/ListingEditorScreen';

export const listingRoutes = {
  ListingEditor: {
    screen: ListingEditorScreen,
    path: 'host/listings/:listingId',
    needs: 'verified',
    slidesUp: true,
  },
  ListingCalendar: {
    screen: ListingCalendarScreen,
    path: 'host/listings/:listingId/calendar',
    needs: 'account',
  },
};
