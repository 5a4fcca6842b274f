import { TRAILER_TYPE_IDS, TRAILER_TYPES } from '@towfolk/domain/catalog';
import { useCallback, useEffect, useRef } from 'react';
import { makeStyles, radius, size, space } from '../../theme';
import { Icon, IconDisc, LimitedFontScale, Row, Tappable, Text, TrailerDrawing } from '../ui';
import { SideScroller } from './SideScroller';

const TILE_WIDTH = 76;
const SHORTCUT_ICON_SIZE = 30;

function TypeTile({ type, selected, onPress }) {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.tile, selected && styles.selected]}
    >
      <TrailerDrawing type={type} width={TILE_WIDTH - space.md} />
      <Text variant="tag" color={selected ? 'brandText' : 'text'}>
        {TRAILER_TYPES[type].name}
      </Text>
      {selected && (
        <Icon name="close-circle" size={16} color="brandText" style={styles.clearMark} />
      )}
    </Tappable>
  );
}

/**
 * The types in one row, after `shortcuts` of `{ title, label?, icon, onPress }`. `onSelect(type)` is
 * also called for the type that is already selected.
 */
export function TypeStrip({ value, onSelect, shortcuts }) {
  const styles = useStyles();
  const scroller = useRef(null);
  const revealSelectedType = useCallback(() => {
    if (!value) return;
    // The selected tile lands third in view.
    const hiddenTileCount = Math.max(0, shortcuts.length + TRAILER_TYPE_IDS.indexOf(value) - 2);
    scroller.current.scrollTo({ x: hiddenTileCount * TILE_WIDTH });
  }, [value, shortcuts.length]);
  useEffect(revealSelectedType, [revealSelectedType]);

  return (
    <SideScroller
      ref={scroller}
      contentContainerStyle={styles.strip}
      // A native scroll view clamps a scrollTo that precedes its content's layout to 0.
      onContentSizeChange={revealSelectedType}
    >
      <LimitedFontScale>
        {shortcuts.map(({ title, icon, ...button }) => (
          <Tappable key={title} style={[styles.tile, styles.shortcut]} {...button}>
            <IconDisc name={icon} size={SHORTCUT_ICON_SIZE} />
            <Text variant="tag">{title}</Text>
          </Tappable>
        ))}
        <Row gap={null} align="stretch" role="radiogroup" aria-label="Trailer type">
          {TRAILER_TYPE_IDS.map((type) => (
            <TypeTile
              key={type}
              type={type}
              selected={type === value}
              onPress={() => onSelect(type)}
            />
          ))}
        </Row>
      </LimitedFontScale>
    </SideScroller>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: { paddingHorizontal: space.lg },
  tile: {
    minWidth: TILE_WIDTH,
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.xs,
    borderRadius: radius.control,
    borderWidth: size.line,
    borderColor: 'transparent',
  },
  shortcut: { minWidth: size.field, gap: space.xxs },
  selected: { borderColor: colors.brandText, backgroundColor: colors.brandTint },
  clearMark: { position: 'absolute', top: space.xxs, left: space.xxs },
}));
