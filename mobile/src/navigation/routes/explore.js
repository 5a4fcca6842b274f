import { ExploreScreen } from '../../screens/ExploreScreen';

export const exploreRoutes = {
  Explore: { screen: ExploreScreen, path: '', tab: { icon: 'search' } },
};
