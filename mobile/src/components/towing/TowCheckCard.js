import { useNavigation } from '@react-navigation/native';
import { formatPounds } from '@towfolk/domain/format';
import { checkTow } from '@towfolk/domain/towing';
import { useState } from 'react';
import { useTowVehicle } from '../../stores/towVehicle';
import { SummaryCard } from './SummaryCard';
import { TowCheckSheet, WeightBar } from './TowCheckSheet';
import { TOW_STATUSES } from './towStatuses';

function explainVerdict({ verdict, checks }, weight) {
  const deciding = checks.filter(({ status }) => status === verdict);
  if (verdict === 'over') return deciding.map(({ reason }) => reason);
  const labels = deciding.filter(({ summary }) => !summary).map(({ label }) => label.toLowerCase());
  return [
    verdict === 'within' &&
      `${formatPounds(weight.figureLb)} loaded, of ${formatPounds(weight.limitLb)}`,
    ...checks.map(({ summary }) => summary),
    verdict === 'unknown' && labels.length > 0 && `Not checked: ${labels.join(', ')}.`,
    checks.some(({ needsAdapter }) => needsAdapter) && 'You need a plug adapter.',
  ];
}

/** The verdict on towing `listing` with the saved vehicle. It opens the details. */
export function TowCheckCard({ listing }) {
  const navigation = useNavigation();
  const vehicle = useTowVehicle();
  const [open, setOpen] = useState(false);

  function editVehicle() {
    setOpen(false);
    navigation.navigate('TowVehicle');
  }

  if (!vehicle) {
    return (
      <SummaryCard
        icon="car-sport"
        title="Can I tow it?"
        lines={['Describe your vehicle to find out']}
        onPress={editVehicle}
      />
    );
  }
  if (vehicle.hasNoHitch) {
    return (
      <SummaryCard
        icon="car-sport"
        title="You have no hitch"
        lines={['You’ll need the trailer delivered.']}
        onPress={editVehicle}
      />
    );
  }
  const result = checkTow(vehicle, listing);
  const { icon, tone, verdict } = TOW_STATUSES[result.verdict];
  const weight = result.checks.find(({ id }) => id === 'weight');
  return (
    <>
      <SummaryCard
        {...{ icon, tone }}
        title={verdict}
        lines={explainVerdict(result, weight)}
        onPress={() => setOpen(true)}
      >
        {result.verdict === 'within' && <WeightBar check={weight} />}
      </SummaryCard>
      <TowCheckSheet
        open={open}
        onClose={() => setOpen(false)}
        vehicle={vehicle}
        result={result}
        onEditVehicle={editVehicle}
      />
    </>
  );
}
