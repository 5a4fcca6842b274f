import { View } from 'react-native';
import { makeStyles, radius } from '../../theme';
import { Picture, TrailerDrawing } from '../ui';

/** A draft may have no photo yet, or even a type. */
export function TrailerThumb({ trailer: { photoUrl, type }, width }) {
  const look = [useStyles().thumb, { width }];
  if (photoUrl) return <Picture uri={photoUrl} style={look} />;
  return (
    <View style={look}>
      <TrailerDrawing type={type ?? 'utility'} width={width * 0.8} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  thumb: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
}));
