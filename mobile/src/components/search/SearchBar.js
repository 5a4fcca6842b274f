import { formatCount, formatDayRange, formatShortDay } from '@towfolk/domain/format';
import { countTripDays } from '@towfolk/domain/pricing';
import { View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { makeStyles, radius, size, space } from '../../theme';
import { Column, CountBadge, Icon, IconButton, Row, Tappable, Text } from '../ui';

/** On a narrow phone the range takes both lines, which leaves the place room for its name. */
function describeDates(dates, narrow) {
  if (!dates) return { caption: 'When', value: narrow ? 'Dates' : 'Add dates' };
  const { startDate, endDate } = dates;
  if (narrow && startDate !== endDate) {
    return { caption: `${formatShortDay(startDate)} to`, value: formatShortDay(endDate) };
  }
  return {
    caption: formatCount(countTripDays(dates), 'day'),
    value: formatDayRange(startDate, endDate),
  };
}

function Choice({ caption, value, ...column }) {
  return (
    <Column {...column}>
      <Text variant="tag" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
      <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
    </Column>
  );
}

/** Place, dates and filters. `onOpen` gets the name of the one to change, for SearchSheets. */
export function SearchBar({ search: { place, dates, activeFilters }, onOpen, onOpenMap, leading }) {
  const styles = useStyles();
  const narrow = useIsNarrowLayout();
  const range = dates && formatDayRange(dates.startDate, dates.endDate);
  const filterCount = activeFilters.length;
  return (
    <Row gap={null} role="group" aria-label="Search" style={styles.bar}>
      {leading}
      <Tappable
        label={place ? `Place: ${place.label}` : 'Choose a place'}
        onPress={() => onOpen('place')}
        style={[styles.part, styles.place, onOpenMap && styles.placeAtEdge]}
      >
        {!leading && !onOpenMap && <Icon name="search" color="brandText" style={styles.icon} />}
        <Choice
          grow
          caption={place?.fromDevice ? 'Near you' : 'Where'}
          value={place?.label ?? 'City or ZIP'}
        />
      </Tappable>
      <View style={styles.divider} />
      <Tappable
        label={range ? `Dates: ${range}` : 'Add dates'}
        onPress={() => onOpen('dates')}
        style={[styles.part, styles.dates]}
      >
        <Choice {...describeDates(dates, narrow)} />
      </Tappable>
      <IconButton
        icon="options-outline"
        kind="secondary"
        label={filterCount ? `Filters, ${filterCount} on` : 'Filters'}
        onPress={() => onOpen('filters')}
      >
        <CountBadge count={filterCount} style={styles.count} />
      </IconButton>
      {onOpenMap && (
        <IconButton
          icon="map-outline"
          kind="secondary"
          label="Map"
          style={styles.mapButton}
          onPress={onOpenMap}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    paddingHorizontal: (size.field - size.target) / 2,
    borderRadius: radius.round,
    borderWidth: size.line,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px -3px ${colors.shadow}`,
  },
  part: { minHeight: size.field, flexDirection: 'row', alignItems: 'center' },
  place: { flex: 1, paddingRight: space.xs },
  placeAtEdge: { paddingLeft: space.md },
  mapButton: { marginLeft: space.xs },
  dates: { paddingLeft: space.md, paddingRight: space.sm },
  icon: { marginHorizontal: space.sm },
  divider: { width: size.line, height: space.xxl, backgroundColor: colors.line },
  count: { position: 'absolute', top: -space.xxs, right: -space.xxs },
}));
