import { z } from 'zod';
import { createSavedStore } from './createSavedStore';
import { onSessionEnded, useSession } from './session';

const schema = z.object({
  vehicle: z.looseObject({ hitches: z.array(z.string()) }).nullable(),
  isUnsent: z.boolean(),
});

/** `isUnsent` marks a change that the account doesn't have yet. */
export const useTowVehicleStore = createSavedStore(
  'towVehicle',
  { vehicle: null, isUnsent: false },
  { schema, version: 2, migrate: (stored) => ({ ...stored, isUnsent: Boolean(stored?.vehicle) }) },
);

onSessionEnded(() => useTowVehicleStore.setState(useTowVehicleStore.getInitialState(), true));

/** What this phone's person tows with, in the shape of `towVehicleSchema`, or null. */
export const useTowVehicle = () => useTowVehicleStore((state) => state.vehicle);

/** Null removes it. A guest's vehicle goes to the account at sign-in, but their removal doesn't. */
export const saveTowVehicle = (vehicle) =>
  useTowVehicleStore.setState({
    vehicle,
    isUnsent: Boolean(vehicle ?? useSession.getState().user),
  });
