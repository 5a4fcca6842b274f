import { LoadedScreen } from '../../components/layout';
import { createLazyComponent } from '../../components/layout/browser/createLazyComponent';

const loadHelp = () => import('./help');
const loadListing = () => import('./listing');

const createLazyScreen = (load, name) =>
  createLazyComponent(load, name, (query) => (
    <LoadedScreen title="Towfolk" query={query} skeleton={[56, 160, 160]} />
  ));

export const AssistantScreen = createLazyScreen(loadHelp, 'AssistantScreen');
export const DriveOffScreen = createLazyScreen(loadHelp, 'DriveOffScreen');
export const HelpArticleScreen = createLazyScreen(loadHelp, 'HelpArticleScreen');
export const HelpCenterScreen = createLazyScreen(loadHelp, 'HelpCenterScreen');
export const LoadPlanScreen = createLazyScreen(loadHelp, 'LoadPlanScreen');
export const TripLoadPlanScreen = createLazyScreen(loadHelp, 'TripLoadPlanScreen');

export const AdAndSignScreen = createLazyScreen(loadListing, 'AdAndSignScreen');
export const CalendarSyncScreen = createLazyScreen(loadListing, 'CalendarSyncScreen');
export const ImportCalendarScreen = createLazyScreen(loadListing, 'ImportCalendarScreen');
export const ListingCalendarScreen = createLazyScreen(loadListing, 'ListingCalendarScreen');
export const ListingEditorScreen = createLazyScreen(loadListing, 'ListingEditorScreen');
export const ServiceItemScreen = createLazyScreen(loadListing, 'ServiceItemScreen');
export const UpkeepScreen = createLazyScreen(loadListing, 'UpkeepScreen');

export function prefetchHelpScreens() {
  // A failure shows when one of them is opened.
  loadHelp().catch(() => {});
}
