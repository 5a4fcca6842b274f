import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  load: { flexGrow: 1, flexBasis: '40%', alignItems: 'center', padding: space.md },
});
