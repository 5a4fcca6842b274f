import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { FieldFrame } from '../form';
import { Card, Icon, LimitedFontScale, Row, Text } from '../ui';

/**
 * A grid of pictured cards. `options` are `{ value, label, detail?, picture }`, and `onPress(value)` is
 * also called for one of `selectedValues`.
 */
export function PictureChoice({
  options,
  selectedValues,
  onPress,
  columnCount,
  multiple,
  groupLabel,
  ...frame
}) {
  // Wide enough that one more card can't fit in the row.
  const flexBasis = `${Math.ceil(100 / (columnCount + 1))}%`;
  return (
    <FieldFrame {...frame}>
      <Row
        wrap
        align="stretch"
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={groupLabel ?? frame.label}
      >
        {options.map(({ value, label, detail, picture }) => {
          const selected = selectedValues.includes(value);
          return (
            <Card
              key={value}
              role={multiple ? 'checkbox' : 'radio'}
              aria-checked={selected}
              selected={selected}
              gap="xxs"
              style={[styles.option, { flexBasis }]}
              onPress={() => onPress(value)}
            >
              {picture}
              <LimitedFontScale>
                <Text variant="label" color={selected ? 'brandText' : 'text'} center>
                  {label}
                </Text>
                {detail ? (
                  <Text variant="tick" color="muted" center>
                    {detail}
                  </Text>
                ) : null}
              </LimitedFontScale>
              {selected && (
                <Icon name="checkmark-circle" color="brandText" style={styles.checkMark} />
              )}
            </Card>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  checkMark: { position: 'absolute', top: space.xs, left: space.xs },
});
