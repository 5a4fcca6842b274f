import { TRAILER_TYPE_IDS, TRAILER_TYPES } from '@towfolk/domain/catalog';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Card, Icon, Row, Text, TrailerDrawing } from '../ui';
import { SideScroller } from './SideScroller';

const CHIP_WIDTH = 96;
// The largest width at which three cells fit in a row on a 320-point screen.
const GRID_DRAWING_WIDTH = 80;

/** One radio card per type. `onSelect(type)` is also called for the type that is already selected. */
function TypeOptions({ value, onSelect, drawingWidth, style }) {
  return TRAILER_TYPE_IDS.map((type) => {
    const selected = type === value;
    return (
      <Card
        key={type}
        role="radio"
        aria-checked={selected}
        gap="xxs"
        onPress={() => onSelect(type)}
        selected={selected}
        style={[styles.option, style]}
      >
        <TrailerDrawing type={type} width={drawingWidth} />
        <Text variant="label" color={selected ? 'brandText' : 'text'}>
          {TRAILER_TYPES[type].name}
        </Text>
        {selected && <Icon name="checkmark-circle" color="brandText" style={styles.checkMark} />}
      </Card>
    );
  });
}

export function TypeChips({ value, onSelect }) {
  const scroller = useRef(null);
  useEffect(() => {
    if (!value) return;
    const chipsBefore = Math.max(0, TRAILER_TYPE_IDS.indexOf(value) - 1);
    scroller.current.scrollTo({ x: chipsBefore * (CHIP_WIDTH + space.sm) });
  }, [value]);

  return (
    <SideScroller ref={scroller} role="radiogroup" aria-label="Trailer type">
      <TypeOptions
        value={value}
        onSelect={onSelect}
        drawingWidth={CHIP_WIDTH - space.gutter}
        style={styles.chip}
      />
    </SideScroller>
  );
}

export function TypeGrid({ value, onSelect }) {
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label="Type">
      <TypeOptions
        value={value}
        onSelect={onSelect}
        drawingWidth={GRID_DRAWING_WIDTH}
        style={styles.gridCell}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', padding: space.sm },
  checkMark: { position: 'absolute', top: space.xs, left: space.xs },
  chip: { minWidth: CHIP_WIDTH },
  gridCell: { flexGrow: 1, minWidth: '31%', paddingHorizontal: space.xxs },
});
