import { Button, Row, Text } from '../../../components/ui';
import { useOnline } from '../../../hooks/useOnline';
import { useStyles } from '../ExploreMapScreen.styles';

function noteOn(pins, search) {
  if (pins.isPaused) return { text: 'Pins load when you’re back online' };
  if (pins.isPending || pins.isPlaceholderData) return { text: 'Searching…' };
  if (pins.isError) {
    return { text: 'The pins didn’t load', action: { title: 'Retry', onPress: pins.refetch } };
  }
  if (pins.data.more) return { text: 'Zoom in or move the map to see more' };
  if (pins.data.items.length) return null;
  if (!search.isNarrowed) return { text: 'No trailers here. Try zooming out.' };
  return {
    text: 'No trailers match',
    action: { title: 'Clear filters', onPress: search.clearFilters },
  };
}

/** "Search this area" once the map has moved, and otherwise anything to know about the pins. */
export function MapStatus({ pins, moved, onSearchView, search }) {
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
  const note = noteOn(pins, search);
  if (!note) return null;
  return (
    <Row gap="md" role="status" style={[styles.pill, styles.note]}>
      <Text variant="label">{note.text}</Text>
      {note.action && <Button kind="link" compact {...note.action} />}
    </Row>
  );
}
