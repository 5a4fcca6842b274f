import { asTypedNumber } from '@towfolk/domain/input';
import { towVehicleSchema } from '@towfolk/domain/towing';
import { useGoBack } from '../../components/layout';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { confirm } from '../../stores/question';
import { saveTowVehicle, useTowVehicle } from '../../stores/towVehicle';

const REMOVAL = {
  title: 'Remove this vehicle?',
  message: 'Trailers will no longer be checked against it.',
  confirmLabel: 'Remove',
  destructive: true,
};

const asTyped = (vehicle) => ({
  name: '',
  hitches: [],
  plug: null,
  brakeController: null,
  ...vehicle,
  towRatingLb: asTypedNumber(vehicle?.towRatingLb),
  tongueRatingLb: asTypedNumber(vehicle?.tongueRatingLb),
  loadLb: asTypedNumber(vehicle?.loadLb),
});

/** `remove` is there only once a vehicle is saved. */
export function useVehicleForm() {
  const vehicle = useTowVehicle();
  const goBack = useGoBack();
  const form = useSchemaForm(towVehicleSchema, {
    defaultValues: asTyped(vehicle),
    save: keepAndLeave,
    success: 'Vehicle saved',
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  function keepAndLeave(kept) {
    saveTowVehicle(kept);
    allowLeaving();
    goBack();
  }

  const remove = async () => (await confirm(REMOVAL)) && keepAndLeave(null);
  return { form, remove: vehicle && remove };
}
