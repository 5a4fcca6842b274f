import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { makeStyles, radius, space } from '../../theme';

const MAX_TEXT_HEIGHT = 32;
const TEXT_WIDTHS = ['45%', '75%'];

function getBlockWidth(height, index) {
  return height <= MAX_TEXT_HEIGHT ? TEXT_WIDTHS[index % TEXT_WIDTHS.length] : '100%';
}

/** Pulsing blocks of the given `heights`. Low blocks are drawn shorter, like lines of text. */
export function Skeleton({ heights = [110, 110, 110] }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.value }));
  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.45, { duration: 800 }), -1, true);
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.stack, pulse]}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height, width: getBlockWidth(height, index) }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = makeStyles((colors) => ({
  stack: { gap: space.md },
  block: { borderRadius: radius.card, backgroundColor: colors.line },
}));
