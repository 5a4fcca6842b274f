import { LoadScreen } from '../../screens/LoadScreen';
import { SavedTrailersScreen } from '../../screens/SavedTrailersScreen';
import { TowVehicleScreen } from '../../screens/TowVehicleScreen';
import { TrailerScreen } from '../../screens/TrailerScreen';
import { LoadPlanScreen } from '../screenGroups';

export const trailerRoutes = {
  Trailer: { screen: TrailerScreen, path: 'trailers/:listingId' },
  LoadPlan: { screen: LoadPlanScreen, path: 'trailers/:listingId/load-plan' },
  Load: { screen: LoadScreen, path: 'load', slidesUp: true },
  TowVehicle: { screen: TowVehicleScreen, path: 'tow-vehicle', slidesUp: true },
  SavedTrailers: { screen: SavedTrailersScreen, path: 'saved', needs: 'account' },
};
