import { TowVehicleScreen } from '../../screens/TowVehicleScreen';

export const trailerRoutes = {
  TowVehicle: { screen: TowVehicleScreen, path: 'tow-vehicle', slidesUp: true },
};
