import { useNavigation } from '@react-navigation/native';
import { formatPounds } from '@towfolk/domain/format';
import { checkTow } from '@towfolk/domain/towing';
import { useState } from 'react';
import { useTowVehicle } from '../../stores/towVehicle';
import { Card, Column, Icon, IconDisc, Row, Text } from '../ui';
import { TowCheckSheet, WeightBar } from './TowCheckSheet';
import { TOW_STATUSES } from './towStatuses';

function Summary({ icon, tone, title, lines, onPress, children }) {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconDisc name={icon} tone={tone} size={44} />
        <Column grow gap="xs">
          <Text variant="strong">{title}</Text>
          {lines.filter(Boolean).map((line) => (
            <Text key={line} variant="caption" color="muted">
              {line}
            </Text>
          ))}
          {children}
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Card>
  );
}

function explain({ verdict, checks }, weight) {
  const deciding = checks.filter(({ status }) => status === verdict);
  if (verdict === 'over') return deciding.map(({ reason }) => reason);
  const adapter = checks.some(({ needsAdapter }) => needsAdapter) && 'You need a plug adapter.';
  if (verdict === 'unknown') {
    const labels = deciding.map(({ label }) => label.toLowerCase());
    return [`Not checked: ${labels.join(', ')}.`, adapter];
  }
  return [`${formatPounds(weight.figureLb)} loaded, of ${formatPounds(weight.limitLb)}`, adapter];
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
      <Summary
        icon="car-sport"
        title="Can I tow it?"
        lines={['Describe your vehicle once, and we check every trailer against it.']}
        onPress={editVehicle}
      />
    );
  }
  const result = checkTow(vehicle, listing);
  const { icon, tone, verdict } = TOW_STATUSES[result.verdict];
  const weight = result.checks.find(({ id }) => id === 'weight');
  return (
    <>
      <Summary
        {...{ icon, tone }}
        title={verdict}
        lines={explain(result, weight)}
        onPress={() => setOpen(true)}
      >
        {result.verdict === 'within' && <WeightBar check={weight} />}
      </Summary>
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
