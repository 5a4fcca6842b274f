import { z } from 'zod';
import { createSavedStore } from './createSavedStore';

const useGarage = createSavedStore(
  'towVehicle',
  { vehicle: null },
  { schema: z.object({ vehicle: z.looseObject({ hitches: z.array(z.string()) }).nullable() }) },
);

/** What this phone's person tows with, in the shape of `towVehicleSchema`, or null. */
export const useTowVehicle = () => useGarage((garage) => garage.vehicle);

/** Null forgets it. */
export const saveTowVehicle = (vehicle) => useGarage.setState({ vehicle });
