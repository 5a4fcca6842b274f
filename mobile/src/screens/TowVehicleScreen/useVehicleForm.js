import { useRoute } from '@react-navigation/native';
import { asTypedNumber } from '@towfolk/domain/input';
import { towVehicleSchema } from '@towfolk/domain/towing';
import { useGoBack } from '../../components/layout';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { changeTowVehicle } from '../../services/vehicleChanges';
import { confirm } from '../../stores/question';
import { saveLoadWeight, useLoadWeight, useTowVehicle } from '../../stores/towVehicle';

const REMOVAL = {
  title: 'Remove this vehicle?',
  message: 'Trailers will no longer be checked against it.',
  confirmLabel: 'Remove',
  destructive: true,
};

const asTyped = (vehicle) => ({
  name: '',
  vehicleClass: null,
  hitches: [],
  hasNoHitch: false,
  plug: null,
  brakeController: null,
  ...vehicle,
  towRatingLb: asTypedNumber(vehicle?.towRatingLb),
  tongueRatingLb: asTypedNumber(vehicle?.tongueRatingLb),
  loadLb: asTypedNumber(vehicle?.loadLb),
});

/** `remove` is null until a vehicle is saved. */
export function useVehicleForm() {
  const vehicle = useTowVehicle();
  const goBack = useGoBack();
  const enablesFilter = Boolean(useRoute().params?.enablesFilter);
  const loadLb = useLoadWeight();
  const form = useSchemaForm(towVehicleSchema, {
    defaultValues: asTyped(vehicle ?? { loadLb }),
    save: saveAndGoBack,
    success: 'Vehicle saved',
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  function saveAndGoBack(nextVehicle) {
    if (nextVehicle) saveLoadWeight(nextVehicle.loadLb);
    changeTowVehicle(nextVehicle, { enablesFilter });
    allowLeaving();
    goBack();
  }

  async function removeVehicle() {
    if (await confirm(REMOVAL)) saveAndGoBack(null);
  }

  return { form, remove: vehicle && removeVehicle };
}
