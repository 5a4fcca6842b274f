import {
  AdAndSignScreen,
  CalendarSyncScreen,
  ImportCalendarScreen,
  ListingCalendarScreen,
  ListingEditorScreen,
  ServiceItemScreen,
  UpkeepScreen,
} from '../screenGroups';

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
  CalendarSync: {
    screen: CalendarSyncScreen,
    path: 'host/listings/:listingId/calendar-sync',
    needs: 'account',
  },
  ImportCalendar: {
    screen: ImportCalendarScreen,
    path: 'host/listings/:listingId/calendar-sync/import',
    needs: 'account',
    slidesUp: true,
  },
  AdAndSign: {
    screen: AdAndSignScreen,
    path: 'host/listings/:listingId/ad-and-sign',
    needs: 'account',
  },
  Upkeep: { screen: UpkeepScreen, path: 'host/listings/:listingId/upkeep', needs: 'account' },
  ServiceItem: {
    screen: ServiceItemScreen,
    path: 'host/listings/:listingId/upkeep/:itemId',
    needs: 'account',
    slidesUp: true,
  },
};
