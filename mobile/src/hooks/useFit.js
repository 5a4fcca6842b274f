import { checkFit } from '@towfolk/domain/loads';
import { useLoad, useTowVehicle } from '../stores/towVehicle';

/** `checkFit` for the saved load and vehicle. `trailer` is a search card or a listing. */
export const useFit = (trailer) => checkFit({ load: useLoad(), vehicle: useTowVehicle() }, trailer);
