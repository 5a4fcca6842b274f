import { SavedTrailersScreen } from '../../screens/SavedTrailersScreen';
import { TowVehicleScreen } from '../../screens/TowVehicleScreen';
import { TrailerScreen } from '../../screens/TrailerScreen';

export const trailerRoutes = {
  Trailer: { screen: TrailerScreen, path: 'trailers/:listingId' },
  TowVehicle: { screen: TowVehicleScreen, path: 'tow-vehicle', slidesUp: true },
  SavedTrailers: { screen: SavedTrailersScreen, path: 'saved', needs: 'account' },
};
