import { checklistFor } from '@towfolk/domain/inspections';
import { CheckRow } from '../../../components/form';
import {
  Badge,
  Button,
  Card,
  Column,
  Icon,
  Row,
  RowGroup,
  Section,
  Text,
} from '../../../components/ui';

export function ChecklistEditor({ type, checklist, pickup, onChange }) {
  const items = checklistFor(type);
  const allTicked = items.every(({ id }) => checklist[id]);
  const toggleAll = () => onChange(Object.fromEntries(items.map(({ id }) => [id, !allTicked])));
  return (
    <Section
      title="Condition"
      hint="Check what’s in order."
      action={
        <Button kind="link" compact title={allTicked ? 'Clear' : 'Check all'} onPress={toggleAll} />
      }
    >
      <RowGroup>
        {items.map(({ id, label }) => (
          <CheckRow
            key={id}
            label={label}
            detail={pickup && !pickup.checklist[id] ? 'Left unchecked at pickup' : undefined}
            value={checklist[id]}
            onChange={(isGood) => onChange({ [id]: isGood })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function describeDoubt(id, pickup) {
  if (!pickup) return 'Left unchecked';
  return pickup.checklist[id]
    ? 'Left unchecked, but in order at pickup'
    : 'Left unchecked, as at pickup';
}

export function ChecklistReport({ type, checklist, pickup }) {
  const items = checklistFor(type);
  const good = items.filter(({ id }) => checklist[id]);
  const doubtful = items.filter(({ id }) => !checklist[id]);
  const tally = `${good.length} of ${items.length} in order`;
  return (
    <Section
      title="Condition"
      action={<Badge label={tally} tone={doubtful.length ? 'brand' : 'good'} />}
    >
      <Card>
        {[...doubtful, ...good].map(({ id, label }) => (
          <Row key={id} gap="md" align="flex-start">
            <Icon
              size={22}
              name={checklist[id] ? 'checkmark-circle' : 'alert-circle'}
              color={checklist[id] ? 'good' : 'brandText'}
            />
            <Column grow>
              <Text>{label}</Text>
              {!checklist[id] && (
                <Text variant="label" color="brandText">
                  {describeDoubt(id, pickup)}
                </Text>
              )}
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
