import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center' },
  agreement: { paddingTop: space.xs },
  // The links keep their full touch height without spreading the sentence apart.
  links: { justifyContent: 'center', marginVertical: -space.sm },
});
