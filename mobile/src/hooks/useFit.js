import { checkFit } from '@towfolk/domain/loads';
import { useLoad, useTowVehicle } from '../stores/towVehicle';

/** `checkFit` for the saved load and vehicle. A host's preview, which may be unfinished, gets null. */
export function useFit(trailer) {
  const load = useLoad();
  const vehicle = useTowVehicle();
  return trailer.isPreview ? null : checkFit({ load, vehicle }, trailer);
}
