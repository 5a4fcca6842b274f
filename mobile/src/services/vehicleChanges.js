import { changeFilters } from '../stores/search';
import { saveTowVehicle, useTowVehicleStore } from '../stores/towVehicle';

/** Saves `vehicle` (null removes it) and updates the search filters that depend on it. */
export function changeTowVehicle(vehicle, { enablesFilter = false } = {}) {
  const previousVehicle = useTowVehicleStore.getState().vehicle;
  if (!previousVehicle) changeFilters({ fitsVehicle: enablesFilter });
  const needsDelivery = Boolean(vehicle?.hasNoHitch);
  if (needsDelivery !== Boolean(previousVehicle?.hasNoHitch))
    changeFilters({ delivers: needsDelivery });
  saveTowVehicle(vehicle);
}
