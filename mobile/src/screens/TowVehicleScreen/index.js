import { Screen } from '../../components/layout';
import { Button, Column, Illustration, Text } from '../../components/ui';
import { RatingsGuide } from './components/RatingsGuide';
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
      <Column align="center" gap="md">
        <Illustration name="towVehicle" width={200} />
        <Text color="muted" center>
          We check every trailer against these figures. Leave blank what you don’t know.
        </Text>
        <RatingsGuide />
      </Column>
      <VehicleFields form={form} />
      {remove && <Button title="Remove vehicle" kind="danger" onPress={remove} />}
    </Screen>
  );
}
