import { Screen } from '../../components/layout';
import { Button } from '../../components/ui';
import { VehicleFields } from './components/VehicleFields';
import { useVehicleForm } from './useVehicleForm';

export function TowVehicleScreen() {
  const { form, remove } = useVehicleForm();
  return (
    <Screen
      title="Tow vehicle"
      closes
      footer={<Button title="Save vehicle" busy={form.busy} onPress={form.submit} />}
    >
      <VehicleFields form={form} />
      {remove && <Button title="Remove vehicle" kind="danger" onPress={remove} />}
    </Screen>
  );
}
