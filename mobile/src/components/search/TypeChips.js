import { TRAILER_TYPE_IDS, TRAILER_TYPES } from '@towfolk/domain/catalog';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Card, Row, Text, TrailerDrawing } from '../ui';
import { SideScroller } from './SideScroller';

const CHIP_WIDTH = 96;

/** One radio card per type. Pressing the selected type calls `onChange(null)`. */
function TypeOptions({ value, onChange, style }) {
  return TRAILER_TYPE_IDS.map((type) => {
    const selected = type === value;
    return (
      <Card
        key={type}
        role="radio"
        aria-checked={selected}
        gap="xxs"
        onPress={() => onChange(selected ? null : type)}
        selected={selected}
        style={[styles.option, style]}
      >
        <TrailerDrawing type={type} width={CHIP_WIDTH - space.gutter} />
        <Text variant="label" color={selected ? 'brandText' : 'text'}>
          {TRAILER_TYPES[type].name}
        </Text>
      </Card>
    );
  });
}

export function TypeChips({ value, onChange }) {
  const scroller = useRef(null);
  useEffect(() => {
    if (!value) return;
    const chipsBefore = Math.max(0, TRAILER_TYPE_IDS.indexOf(value) - 1);
    scroller.current.scrollTo({ x: chipsBefore * (CHIP_WIDTH + space.sm) });
  }, [value]);

  return (
    <SideScroller ref={scroller} role="radiogroup" aria-label="Trailer type">
      <TypeOptions value={value} onChange={onChange} style={styles.chip} />
    </SideScroller>
  );
}

export function TypeGrid({ value, onChange }) {
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label="Type">
      <TypeOptions value={value} onChange={onChange} style={styles.gridCell} />
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', padding: space.sm },
  chip: { minWidth: CHIP_WIDTH },
  gridCell: { flexGrow: 1, minWidth: '31%', paddingHorizontal: space.xxs },
});
