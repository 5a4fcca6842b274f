import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';

/** A row that scrolls sideways, out through the gutters of the page that holds it. */
export function SideScroller(props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.gutter },
  row: { gap: space.sm, paddingHorizontal: space.gutter },
});
