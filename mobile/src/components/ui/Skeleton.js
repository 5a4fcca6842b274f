import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { makeStyles, radius, space } from '../../theme';

/** Pulsing blocks of the given `heights`, in the shape of what is loading. */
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
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = makeStyles((colors) => ({
  stack: { gap: space.md },
  block: { borderRadius: radius.card, backgroundColor: colors.line },
}));
