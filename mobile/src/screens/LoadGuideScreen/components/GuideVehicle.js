import { useNavigation } from '@react-navigation/native';
import { describeVehicle, towVehicleSchema } from '@towfolk/domain/towing';
import { VehicleDrawing } from '../../../components/towing/TowingDrawings';
import { VehicleClassChoice } from '../../../components/towing/VehicleClassChoice';
import { Button, ListRow, RowGroup, Section } from '../../../components/ui';
import { changeTowVehicle } from '../../../services/vehicleChanges';
import { useTowVehicle } from '../../../stores/towVehicle';

function VehicleRow({ vehicle }) {
  const navigation = useNavigation();
  const { vehicleClass, hasNoHitch } = vehicle;
  return (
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
  );
}

/** One tap describes a first vehicle. A saved one is a row that opens its form. */
export function GuideVehicle() {
  const vehicle = useTowVehicle();
  const hasHitchAnswer = Boolean(vehicle?.hasNoHitch || vehicle?.hitches.length);
  const updateVehicle = (fields) =>
    changeTowVehicle(towVehicleSchema.parse({ ...vehicle, ...fields }));
  return (
    <Section title="What will tow it?" hint="Optional. We check each trailer against it.">
      {vehicle ? (
        <VehicleRow vehicle={vehicle} />
      ) : (
        <VehicleClassChoice
          value={null}
          onChange={(vehicleClass) => updateVehicle({ vehicleClass })}
        />
      )}
      {!hasHitchAnswer && (
        <Button
          title="I have no hitch"
          kind="secondary"
          onPress={() => updateVehicle({ hasNoHitch: true })}
        />
      )}
    </Section>
  );
}
