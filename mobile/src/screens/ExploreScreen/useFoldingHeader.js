import { useState } from 'react';
import {
  clamp,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

/** Slides a header out as its list scrolls down, and back in on any scroll up, on the UI thread. */
export function useFoldingHeader() {
  const [height, setHeight] = useState(0);
  const foldedHeight = useSharedValue(0);
  const previousOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset, contentSize, layoutMeasurement }) => {
    // A browser reports a covered screen as scrolled to its top.
    if (layoutMeasurement.height === 0) return;
    // The bounce at either end of the list is not a change of direction.
    const offset = clamp(
      contentOffset.y,
      0,
      Math.max(0, contentSize.height - layoutMeasurement.height),
    );
    foldedHeight.value = clamp(foldedHeight.value + offset - previousOffset.value, 0, height);
    previousOffset.value = offset;
  });
  return {
    height,
    onScroll,
    onLayout: ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height),
    style: useAnimatedStyle(() => ({ transform: [{ translateY: -foldedHeight.value }] })),
  };
}
