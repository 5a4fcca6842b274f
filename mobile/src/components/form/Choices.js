import { StyleSheet } from 'react-native';
import { size, space } from '../../theme';
import { Card, Chip, Column, Icon, Row, Text, Titled } from '../ui';
import { FieldFrame } from './FieldFrame';

/** Options from `{ value: label }`. */
export const optionsOf = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

/**
 * `options` are `{ value, label }`. With `multiple`, `value` is a list.
 * A choice that is `optional` or `clearable` is undone, to null, by a second tap.
 * With `inPairs`, the chips fill rows of two.
 */
export function ChipChoice({ options, value, onChange, multiple, clearable, inPairs, ...frame }) {
  const chosen = multiple ? (value ?? []) : [value];
  const toggle = (tapped, wasChosen) => {
    if (multiple)
      return onChange(wasChosen ? chosen.filter((one) => one !== tapped) : [...chosen, tapped]);
    return onChange(wasChosen && (clearable || frame.optional) ? null : tapped);
  };
  return (
    <FieldFrame {...frame}>
      <Row wrap role={multiple ? 'group' : 'radiogroup'} aria-label={frame.label}>
        {options.map((option) => {
          const selected = chosen.includes(option.value);
          return (
            <Chip
              key={option.value}
              role={multiple ? 'checkbox' : 'radio'}
              aria-checked={selected}
              title={option.label}
              icon={selected ? 'checkmark' : undefined}
              selected={selected}
              style={inPairs && styles.pairedChip}
              onPress={() => toggle(option.value, selected)}
            />
          );
        })}
      </Row>
    </FieldFrame>
  );
}

/** Radio cards. `options` are `{ value, label, detail?, trailing?, disabled? }`. */
export function CardChoice({ options, value, onChange, ...frame }) {
  return (
    <FieldFrame {...frame}>
      <Column gap="sm" role="radiogroup" aria-label={frame.label}>
        {options.map((option) => {
          const selected = option.value === value;
          const unselectedIcon = option.disabled ? 'remove-circle-outline' : 'radio-button-off';
          return (
            <Card
              key={option.value}
              role="radio"
              aria-checked={selected}
              disabled={option.disabled}
              onPress={() => onChange(option.value)}
              selected={selected}
              style={styles.card}
            >
              <Icon
                name={selected ? 'radio-button-on' : unselectedIcon}
                size={24}
                color={selected ? 'brandText' : 'outline'}
              />
              <Titled
                title={option.label}
                detail={option.detail}
                color={option.disabled ? 'muted' : 'text'}
              />
              {option.trailing ? <Text variant="strong">{option.trailing}</Text> : null}
            </Card>
          );
        })}
      </Column>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pairedChip: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: space.sm },
  card: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
  },
});
