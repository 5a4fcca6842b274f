import { useNavigation } from '@react-navigation/native';
import { describeVehicle, towVehicleSchema } from '@towfolk/domain/towing';
import { VehicleDrawing } from '../../../components/towing/TowingDrawings';
import { VehicleClassChoice } from '../../../components/towing/VehicleClassChoice';
import { Button, ListRow, RowGroup, Section } from '../../../components/ui';
import { changeTowVehicle } from '../../../services/vehicleChanges';
import { useTowVehicle } from '../../../stores/towVehicle';

const createVehicle = (fields) => changeTowVehicle(towVehicleSchema.parse(fields));

/** One tap describes a first vehicle. A saved one is a row that opens its form. */
export function GuideVehicle() {
  const navigation = useNavigation();
  const vehicle = useTowVehicle();
  if (!vehicle) {
    return (
      <Section title="What will tow it?" hint="Optional. We check each trailer against it.">
        <VehicleClassChoice
          value={null}
          onChange={(vehicleClass) => createVehicle({ vehicleClass })}
        />
        <Button
          title="I have no hitch"
          kind="secondary"
          onPress={() => createVehicle({ hasNoHitch: true })}
        />
      </Section>
    );
  }
  const { vehicleClass, hasNoHitch } = vehicle;
  return (
    <Section title="What will tow it?">
      <RowGroup>
        <ListRow
          leading={vehicleClass && <VehicleDrawing vehicleClass={vehicleClass} width={84} />}
          title={describeVehicle(vehicle)}
          detail={
            hasNoHitch ? 'We’ll show trailers that their hosts deliver.' : 'Hitch, plug and ratings'
          }
          onPress={() => navigation.navigate('TowVehicle')}
        />
      </RowGroup>
    </Section>
  );
}
