import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Picture } from '../ui';

const TAP_SCALE = 2.5;
const MAX_SCALE = 5;

/** How far a photo may move before its edge would leave the frame's. */
function withinFrame(offset, side, scale) {
  'worklet';
  const slack = (side * (scale - 1)) / 2;
  return clamp(offset, -slack, slack);
}

/** Pinch or tap twice to zoom, and drag to look around. Setting `zoomed` does the same from outside. */
export function ZoomablePhoto({ uri, label, width, height, zoomed, onZoomChange }) {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useEffect(() => {
    if (zoomed && scale.value > 1) return;
    scale.value = withTiming(zoomed ? TAP_SCALE : 1);
    if (zoomed) return;
    x.value = withTiming(0);
    y.value = withTiming(0);
  }, [zoomed, scale, x, y]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const growth = clamp(scale.value * scaleChange, 1, MAX_SCALE) / scale.value;
      scale.value *= growth;
      // What lies between the fingers stays there.
      x.value += (x.value - focalX + width / 2) * (growth - 1);
      y.value += (y.value - focalY + height / 2) * (growth - 1);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.value > 1));
  const drag = Gesture.Pan()
    .enabled(zoomed)
    .onChange(({ changeX, changeY }) => {
      x.value = withinFrame(x.value + changeX, width, scale.value);
      y.value = withinFrame(y.value + changeY, height, scale.value);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd((tap) => {
      if (!zoomed) {
        x.value = (width / 2 - tap.x) * (TAP_SCALE - 1);
        y.value = (height / 2 - tap.y) * (TAP_SCALE - 1);
      }
      scheduleOnRN(onZoomChange, !zoomed);
    });

  const placement = useAnimatedStyle(() => ({
    transform: [
      { translateX: withinFrame(x.value, width, scale.value) },
      { translateY: withinFrame(y.value, height, scale.value) },
      { scale: scale.value },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} style={[styles.frame, { width, height }]}>
        <Animated.View style={[styles.photo, placement]}>
          <Picture
            uri={uri}
            label={label}
            contentFit="contain"
            allowDownscaling={false}
            style={styles.photo}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  photo: { flex: 1, backgroundColor: 'transparent' },
});
