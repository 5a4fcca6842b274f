import { TRAILER_TYPE_IDS, TRAILER_TYPES } from '@towfolk/domain/catalog';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Card, Text, TrailerDrawing } from '../ui';
import { SideScroller } from './SideScroller';

const CHIP_WIDTH = 96;

/** A second tap on the chosen type gives null. */
export function TypeChips({ value, onChange }) {
  const scroller = useRef(null);
  useEffect(() => {
    if (!value) return;
    const chipsBefore = Math.max(0, TRAILER_TYPE_IDS.indexOf(value) - 1);
    scroller.current.scrollTo({ x: chipsBefore * (CHIP_WIDTH + space.sm) });
  }, [value]);

  return (
    <SideScroller ref={scroller} role="radiogroup" aria-label="Trailer type">
      {TRAILER_TYPE_IDS.map((type) => {
        const selected = type === value;
        return (
          <Card
            key={type}
            role="radio"
            aria-checked={selected}
            gap="xxs"
            onPress={() => onChange(selected ? null : type)}
            selected={selected}
            style={styles.chip}
          >
            <TrailerDrawing type={type} width={CHIP_WIDTH - space.gutter} />
            <Text variant="label" color={selected ? 'brandText' : 'text'}>
              {TRAILER_TYPES[type].name}
            </Text>
          </Card>
        );
      })}
    </SideScroller>
  );
}

const styles = StyleSheet.create({
  chip: { minWidth: CHIP_WIDTH, alignItems: 'center', padding: space.sm },
});
