import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme';

export const styles = StyleSheet.create({
  passage: { width: '94%', maxWidth: '94%', gap: space.sm, paddingTop: space.md, paddingBottom: 0 },
  source: { marginTop: space.xs },
  cover: { width: 72, height: 54, borderRadius: radius.small },
  support: { marginBottom: -space.md },
});
