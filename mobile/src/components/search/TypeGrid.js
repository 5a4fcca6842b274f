import { TRAILER_TYPE_IDS, TRAILER_TYPES } from '@towfolk/domain/catalog';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Card, Icon, Row, Text, TrailerDrawing } from '../ui';

// The largest width at which three cells fit in a row on a 320-point screen.
const DRAWING_WIDTH = 80;

/** One radio card per type. `onSelect(type)` is also called for the type that is already selected. */
export function TypeGrid({ value, onSelect }) {
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label="Type">
      {TRAILER_TYPE_IDS.map((type) => {
        const selected = type === value;
        return (
          <Card
            key={type}
            role="radio"
            aria-checked={selected}
            gap="xxs"
            onPress={() => onSelect(type)}
            selected={selected}
            style={styles.cell}
          >
            <TrailerDrawing type={type} width={DRAWING_WIDTH} />
            <Text variant="label" color={selected ? 'brandText' : 'text'}>
              {TRAILER_TYPES[type].name}
            </Text>
            {selected && (
              <Icon name="checkmark-circle" color="brandText" style={styles.checkMark} />
            )}
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minWidth: '31%',
    alignItems: 'center',
    paddingHorizontal: space.xxs,
    paddingVertical: space.sm,
  },
  checkMark: { position: 'absolute', top: space.xs, left: space.xs },
});
