import { asTypedNumber } from '@towfolk/domain/input';
import { describeVehicle, towLoadField } from '@towfolk/domain/towing';
import { useState } from 'react';
import { View } from 'react-native';
import { saveTowVehicle } from '../../stores/towVehicle';
import { TextBox } from '../form';
import { Sheet } from '../layout';
import { Badge, Button, Column, Divider, Notice, ProgressBar, Row, Text, Titled } from '../ui';
import { TOW_STATUSES } from './towStatuses';

/** Only a picture of the figures that stand beside it. */
export function WeightBar({ check: { figureLb, limitLb, status } }) {
  return (
    <View aria-hidden>
      <ProgressBar value={figureLb / limitLb} color={TOW_STATUSES[status].tone} />
    </View>
  );
}

function badgeOf({ status, limitLb, needsAdapter }) {
  if (needsAdapter) return { tone: 'brand', icon: 'swap-horizontal', label: 'Needs an adapter' };
  const { tone, icon } = TOW_STATUSES[status];
  const labels = limitLb
    ? { within: 'Within', over: 'Over' }
    : { within: 'Match', over: 'No match', unknown: 'Unknown' };
  return { tone, icon, label: labels[status] };
}

function CheckResult({ check }) {
  return (
    <Column gap="sm" accessible>
      <Row spread>
        <Text variant="strong">{check.label}</Text>
        <Badge {...badgeOf(check)} />
      </Row>
      {check.limitLb ? <WeightBar check={check} /> : null}
      <Text variant="caption" color="muted">
        {check.reason}
      </Text>
    </Column>
  );
}

// The load changes from job to job, so it can be tried out here, beside its effect.
function LoadBox({ vehicle }) {
  const [typed, setTyped] = useState(asTypedNumber(vehicle.loadLb));
  const [error, setError] = useState();
  function change(text) {
    setTyped(text);
    setError(undefined);
    saveTowVehicle({ ...vehicle, loadLb: towLoadField.safeParse(text).data ?? null });
  }
  return (
    <TextBox
      label="What your load weighs"
      suffix="lb"
      inputMode="numeric"
      value={typed}
      onChange={change}
      onBlur={() => setError(towLoadField.safeParse(typed).error?.issues[0].message)}
      error={error}
    />
  );
}

function VerdictNotice({ result: { verdict, checks } }) {
  const { tone, icon, verdict: title } = TOW_STATUSES[verdict];
  const labels = checks.filter(({ status }) => status === verdict).map(({ label }) => label);
  const message = verdict === 'within' ? null : `See below: ${labels.join(', ').toLowerCase()}.`;
  return <Notice tone={tone} icon={icon} title={title} message={message} />;
}

export function TowCheckSheet({ open, onClose, vehicle, result, onEditVehicle }) {
  return (
    <Sheet open={open} onClose={onClose} title="Tow check" tall>
      <Row gap="md">
        <Titled title="Your vehicle" detail={describeVehicle(vehicle)} />
        <Button title="Edit" label="Edit vehicle" kind="link" onPress={onEditVehicle} />
      </Row>
      <LoadBox vehicle={vehicle} />
      <VerdictNotice result={result} />
      {result.checks.map((check, index) => (
        <Column key={check.id} gap="lg">
          {index > 0 && <Divider />}
          <CheckResult check={check} />
        </Column>
      ))}
      <Notice message="This is advice from your figures and the owner’s. It never stops a booking, and your vehicle’s manual has the last word." />
    </Sheet>
  );
}
