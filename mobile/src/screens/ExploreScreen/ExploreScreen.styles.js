import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme';

export const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  page: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.xs },
  invitation: { marginBottom: space.sm, borderRadius: radius.sheet },
  city: { flexGrow: 1, flexBasis: '40%', padding: space.md },
});
