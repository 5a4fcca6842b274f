import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  feePhotos: { paddingBottom: space.lg },
  dayCount: { minWidth: space.xl },
});
