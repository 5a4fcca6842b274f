import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme';

export const styles = StyleSheet.create({
  photos: { margin: -space.xs },
  photoCell: { width: '33.33%', aspectRatio: 1, padding: space.xs },
  photo: { flex: 1, borderRadius: radius.control },
});
