import { StyleSheet } from 'react-native';
import { size, space } from '../../theme';

export const styles = StyleSheet.create({
  question: { paddingVertical: space.gutter, alignItems: 'center' },
  star: {
    width: size.target + space.xs,
    height: size.target + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
