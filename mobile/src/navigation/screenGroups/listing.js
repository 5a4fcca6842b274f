// The screens on which a host sets a trailer up.
export { AdAndSignScreen } from '../../screens/AdAndSignScreen';
export { CalendarSyncScreen } from '../../screens/CalendarSyncScreen';
export { ImportCalendarScreen } from '../../screens/ImportCalendarScreen';
export { ListingCalendarScreen } from '../../screens/ListingCalendarScreen';
export { ListingEditorScreen } from '../../screens/ListingEditorScreen';
export { ServiceItemScreen } from '../../screens/ServiceItemScreen';
export { UpkeepScreen } from '../../screens/UpkeepScreen';
