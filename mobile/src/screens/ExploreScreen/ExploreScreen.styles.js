import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme';

export const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.sm },
  emptyCityActions: { marginTop: -space.gutter, marginBottom: space.md },
  secondAction: { alignSelf: 'center', marginTop: -space.gutter },
  page: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.xs },
  invitation: { marginBottom: space.sm, borderRadius: radius.sheet },
  cities: { rowGap: space.md },
  city: { width: '48.3%', overflow: 'hidden', padding: 0 },
  cityPhoto: { width: '100%', aspectRatio: 16 / 9 },
  cityWords: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
