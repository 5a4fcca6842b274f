import { StyleSheet } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { space } from '../../theme';
import { Card } from '../ui';

/** A card of weeks. On a narrow phone it spans the gutters, which seven full-size targets need. */
export function CalendarCard({ style, ...card }) {
  return <Card style={[useIsNarrowLayout() && styles.edgeToEdge, style]} {...card} />;
}

const styles = StyleSheet.create({
  edgeToEdge: {
    marginHorizontal: -space.gutter,
    paddingHorizontal: space.gutter,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
});
