import { CityAlertsScreen } from '../../screens/CityAlertsScreen';
import { ExploreMapScreen } from '../../screens/ExploreMapScreen';
import { ExploreScreen } from '../../screens/ExploreScreen';
import { LoadGuideScreen } from '../../screens/LoadGuideScreen';
import { TypeGuideScreen } from '../../screens/TypeGuideScreen';

export const exploreRoutes = {
  Explore: { screen: ExploreScreen, path: '', tab: { icon: 'search' } },
  ExploreMap: { screen: ExploreMapScreen, path: 'map' },
  CityAlerts: { screen: CityAlertsScreen, path: 'city-alerts', needs: 'account' },
  TypeGuide: { screen: TypeGuideScreen, path: 'guide' },
  LoadGuide: { screen: LoadGuideScreen, path: 'guide/:loadId' },
};
