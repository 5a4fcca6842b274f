import { View } from 'react-native';
import { makeStyles, radius, size } from '../../theme';
import { Picture, TrailerDrawing } from '../ui';

/** A trailer's cover photo, or its type's drawing once the listing is gone. */
export function TrailerThumb({ trailer }) {
  const { thumb } = useStyles();
  if (trailer.photoUrl) return <Picture uri={trailer.photoUrl} style={thumb} />;
  return (
    <View style={thumb}>
      <TrailerDrawing type={trailer.type} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  thumb: {
    width: size.field,
    height: size.target,
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.raised,
  },
}));
