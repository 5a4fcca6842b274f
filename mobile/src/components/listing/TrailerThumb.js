import { View } from 'react-native';
import { makeStyles, radius, size } from '../../theme';
import { Picture, TrailerDrawing } from '../ui';

const DRAWING_SCALE = 0.86;

/** The cover photo at `photoUrl`. A draft or a deleted listing may have none, and shows its `type`. */
export function TrailerThumb({ trailer: { photoUrl, type }, width = size.field }) {
  const borderRadius = width > size.field ? radius.control : radius.small;
  const style = [useStyles().thumb, { width, borderRadius }];
  if (photoUrl) return <Picture uri={photoUrl} style={style} />;
  return (
    <View style={style}>
      <TrailerDrawing type={type ?? 'utility'} width={width * DRAWING_SCALE} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  thumb: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
}));
