import { View } from 'react-native';
import { makeStyles, radius, size, space } from '../../theme';

/** A speech bubble. One that `continues` a run is squared off toward the bubble above it. */
export function Bubble({ mine, continues, style, ...props }) {
  const styles = useStyles();
  const [side, joined] = mine ? [styles.mine, styles.myNext] : [styles.theirs, styles.theirNext];
  return <View style={[styles.bubble, side, continues && joined, style]} {...props} />;
}

const useStyles = makeStyles((colors) => ({
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: space.md + space.xxs,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    borderWidth: size.line,
  },
  mine: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xs,
    borderColor: colors.brand,
    backgroundColor: colors.brand,
  },
  myNext: { borderTopRightRadius: space.xs },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    borderColor: colors.line,
    backgroundColor: colors.floating,
  },
  theirNext: { borderTopLeftRadius: space.xs },
}));
