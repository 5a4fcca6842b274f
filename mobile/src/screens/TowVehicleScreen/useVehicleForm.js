import { useRoute } from '@react-navigation/native';
import { asTypedNumber } from '@towfolk/domain/input';
import { towVehicleSchema } from '@towfolk/domain/towing';
import { useGoBack } from '../../components/layout';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { confirm } from '../../stores/question';
import { changeFilters, useSearchStore } from '../../stores/search';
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

/** `remove` is null until a vehicle is saved. */
export function useVehicleForm() {
  const vehicle = useTowVehicle();
  const goBack = useGoBack();
  const enablesFilter = Boolean(useRoute().params?.enablesFilter);
  // The minimum capacity is the load's weight, whether it was typed or set by the load guide.
  const minCapacityLb = useSearchStore((search) => search.filters.minCapacityLb);
  const form = useSchemaForm(towVehicleSchema, {
    defaultValues: asTyped(vehicle ?? { loadLb: minCapacityLb }),
    save: saveAndGoBack,
    success: 'Vehicle saved',
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  function saveAndGoBack(nextVehicle) {
    if (!vehicle) changeFilters({ fitsVehicle: enablesFilter });
    saveTowVehicle(nextVehicle);
    allowLeaving();
    goBack();
  }

  async function removeVehicle() {
    if (await confirm(REMOVAL)) saveAndGoBack(null);
  }

  return { form, remove: vehicle && removeVehicle };
}
