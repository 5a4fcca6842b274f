import { formatMiles } from '@towfolk/domain/search';
import { getRemedyAction } from '../../../components/search';
import { Button, Row, Text } from '../../../components/ui';
import { useOnline } from '../../../hooks/useOnline';
import { useSearchRemedy } from '../../../hooks/useSearchRemedy';
import { useNearestTrailers } from '../../../hooks/useSearchResults';
import { useStyles } from '../ExploreMapScreen.styles';

const SEARCHING = 'Searching…';

function Note({ text, action }) {
  const styles = useStyles();
  return (
    <Row wrap gap={null} role="status" style={[styles.pill, styles.note]}>
      <Text variant="label" style={styles.noteText}>
        {text}
      </Text>
      {action && <Button kind="link" compact {...action} />}
    </Row>
  );
}

/** Why the view has no pins: the matches lie outside it, nothing is listed, or a criterion excludes all. */
function EmptyViewNote({ search, onReframe, onOpenSheet }) {
  const nearest = useNearestTrailers(search);
  const { isLoading, isAreaEmpty, remedy } = useSearchRemedy(search, {
    enabled: nearest.data?.length === 0,
  });
  if (nearest.isLoading || isLoading) return <Note text={SEARCHING} />;
  if (!nearest.data) return <Note text="No trailers in view. Try zooming out." />;
  if (nearest.data.length > 0) {
    const distance = formatMiles(nearest.data[0].distanceMi).toLowerCase();
    return (
      <Note
        text={`The nearest match is ${distance} away`}
        action={{ title: 'Show it', onPress: onReframe }}
      />
    );
  }
  if (isAreaEmpty) {
    return (
      <Note
        text="No trailers here yet"
        action={{ title: 'Change place', onPress: () => onOpenSheet('place') }}
      />
    );
  }
  const clearAction = { title: 'Clear filters', onPress: search.clearFilters };
  return (
    <Note
      text="No trailers match"
      action={remedy ? getRemedyAction(remedy, onOpenSheet) : clearAction}
    />
  );
}

/** "Search this area" once the map has moved, and otherwise anything to know about the pins. */
export function MapStatus({ pins, moved, onSearchView, ...emptyViewProps }) {
  const styles = useStyles();
  if (useOnline() && moved) {
    return (
      <Button
        title="Search this area"
        icon="search"
        compact
        style={styles.pill}
        onPress={onSearchView}
      />
    );
  }
  if (pins.isPaused) return <Note text="Pins load when you’re back online" />;
  if (pins.isPending || pins.isPlaceholderData) return <Note text={SEARCHING} />;
  if (pins.isError)
    return <Note text="The pins didn’t load" action={{ title: 'Retry', onPress: pins.refetch }} />;
  if (pins.data.more) return <Note text="Zoom in or move the map to see more" />;
  return pins.data.items.length === 0 && <EmptyViewNote {...emptyViewProps} />;
}
