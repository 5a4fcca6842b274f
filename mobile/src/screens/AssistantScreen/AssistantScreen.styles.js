import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  passage: { width: '94%', maxWidth: '94%', gap: space.sm, paddingTop: space.md, paddingBottom: 0 },
  source: { marginTop: space.xs },
  support: { marginBottom: -space.md },
});
