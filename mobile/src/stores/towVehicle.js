import { EMPTY_LOAD, getLoadWeightLb, loadSchema } from '@towfolk/domain/loads';
import { useMemo } from 'react';
import { z } from 'zod';
import { createSavedStore } from './createSavedStore';
import { onSessionEnded, useSession } from './session';

const schema = z.object({
  vehicle: z.looseObject({ hitches: z.array(z.string()) }).nullable(),
  load: loadSchema.nullable().catch(null),
  isUnsent: z.boolean(),
  isFromGuest: z.boolean().default(false),
});

const omitLoad = ({ loadLb: _loadLb, ...vehicle }) => vehicle;

// Version 1 kept the load's weight in the vehicle, and no vehicle on the account.
const migrate = ({ vehicle }) => ({
  vehicle: vehicle && omitLoad(vehicle),
  load: vehicle?.loadLb == null ? null : { weightLb: vehicle.loadLb },
  isUnsent: Boolean(vehicle),
  isFromGuest: Boolean(vehicle),
});

/**
 * `isUnsent` marks a vehicle that the account doesn't have yet, and `isFromGuest` one that was saved
 * without seeing the account's. The load changes from job to job, so it stays on the phone.
 */
export const useTowVehicleStore = createSavedStore(
  'towVehicle',
  { vehicle: null, load: null, isUnsent: false, isFromGuest: false },
  { schema, version: 2, migrate },
);

onSessionEnded(() => useTowVehicleStore.setState(useTowVehicleStore.getInitialState(), true));

/** What this phone's person hauls, in the shape of `loadSchema`, or null. */
export const useLoad = () => useTowVehicleStore((state) => state.load);

export const useLoadWeight = () => useTowVehicleStore(({ load }) => load && getLoadWeightLb(load));

/** What they tow with, in the shape of `towVehicleSchema` with the load's weight, or null. */
export function useTowVehicle() {
  const vehicle = useTowVehicleStore((state) => state.vehicle);
  const loadLb = useLoadWeight();
  return useMemo(() => vehicle && { ...vehicle, loadLb }, [vehicle, loadLb]);
}

/** Null removes it. A guest's vehicle goes to the account at sign-in, but their removal doesn't. */
export function saveTowVehicle(vehicle) {
  const { user } = useSession.getState();
  useTowVehicleStore.setState({
    vehicle: vehicle && omitLoad(vehicle),
    isUnsent: Boolean(vehicle ?? user),
    isFromGuest: !user,
  });
}

export const saveLoad = (load) => useTowVehicleStore.setState({ load });

/** Changes the weight alone. An unchanged estimate is not saved as a typed figure. */
export function saveLoadWeight(weightLb) {
  const load = useTowVehicleStore.getState().load ?? EMPTY_LOAD;
  if (weightLb !== getLoadWeightLb(load)) saveLoad({ ...load, weightLb });
}
