import { listChecklistItems } from '@towfolk/domain/inspections';
import { otherParty } from '@towfolk/domain/trips';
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

/** An item that only the other party marked as a problem is locked. */
export function ChecklistEditor({ booking, checklist, markedBy = {}, pickup, onChange }) {
  const { role, otherPerson } = booking;
  const items = listChecklistItems(booking);
  const isMarkedBy = (id, party) => Boolean(markedBy[id]?.includes(party));
  const isLocked = (id) => isMarkedBy(id, otherParty(role)) && !isMarkedBy(id, role);
  const editableIds = items.map(({ id }) => id).filter((id) => !isLocked(id));
  const areAllChecked = editableIds.every((id) => checklist[id]);
  const toggleAll = () =>
    onChange(Object.fromEntries(editableIds.map((id) => [id, !areAllChecked])));

  function describeItem(id) {
    if (isLocked(id)) return `${otherPerson.name} left this unchecked, and only they can clear it`;
    if (isMarkedBy(id, otherParty(role))) return `${otherPerson.name} left this unchecked too`;
    return pickup && !pickup.checklist[id] ? 'Left unchecked at pickup' : undefined;
  }

  return (
    <Section
      title="Condition"
      hint="Check what’s in order."
      action={
        editableIds.length > 0 && (
          <Button
            kind="link"
            compact
            title={areAllChecked ? 'Clear' : 'Check all'}
            onPress={toggleAll}
          />
        )
      }
    >
      <RowGroup>
        {items.map(({ id, label }) => (
          <CheckRow
            key={id}
            label={label}
            detail={describeItem(id)}
            disabled={isLocked(id)}
            value={checklist[id] && !isLocked(id)}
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

export function ChecklistReport({ booking, checklist, pickup }) {
  const items = listChecklistItems(booking);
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
