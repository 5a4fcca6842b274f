import { View } from 'react-native';
import { makeStyles, radius, size } from '../../theme';
import { MapCanvas } from './MapCanvas';

/** A map set into a page. A still one leaves touches to the page's scrolling. */
export function MapFrame({ height = 200, ...map }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { height }, map.still && styles.still]}>
      <MapCanvas inset {...map} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: colors.line,
  },
  still: { pointerEvents: 'none' },
}));
