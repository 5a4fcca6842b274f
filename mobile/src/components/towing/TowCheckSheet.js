import { formatPounds } from '@towfolk/domain/format';
import { asTypedNumber } from '@towfolk/domain/input';
import { describeVehicle, towLoadField } from '@towfolk/domain/towing';
import { useState } from 'react';
import { View } from 'react-native';
import { saveLoad, saveLoadWeight, useLoad } from '../../stores/towVehicle';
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

// For the checks that compare hardware, not weights.
const MATCH_LABELS = { within: 'Match', over: 'No match' };
const HARDWARE_CHECK_IDS = ['hitch', 'plug', 'brakes'];

function getBadgeProps({ id, status, needsAdapter }) {
  if (needsAdapter) return { tone: 'brand', icon: 'swap-horizontal', label: 'Needs an adapter' };
  const { tone, icon, label } = TOW_STATUSES[status];
  return { tone, icon, label: (HARDWARE_CHECK_IDS.includes(id) && MATCH_LABELS[status]) || label };
}

function CheckResult({ check }) {
  return (
    <Column gap="sm" accessible>
      <Row spread>
        <Text variant="strong">{check.label}</Text>
        <Badge {...getBadgeProps(check)} />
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
  const [initialLoad] = useState(useLoad());
  const [typed, setTyped] = useState(asTypedNumber(vehicle.loadLb));
  function changeText(text) {
    setTyped(text);
    const { success, data } = towLoadField.safeParse(text);
    // The keystrokes before unreadable text saved a prefix of it, which is not the load's weight.
    if (success) saveLoadWeight(data);
    else saveLoad(initialLoad);
  }
  const error = towLoadField.safeParse(typed).error?.issues[0].message;
  const fallback = vehicle.loadLb == null ? '' : ` Still using ${formatPounds(vehicle.loadLb)}.`;
  return (
    <TextBox
      label="What your load weighs"
      suffix="lb"
      inputMode="numeric"
      value={typed}
      onChange={changeText}
      error={error && `${error}${fallback}`}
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
      <Notice message="This is advice from your figures and the host’s. It never stops a booking, and your vehicle’s manual has the last word." />
    </Sheet>
  );
}
