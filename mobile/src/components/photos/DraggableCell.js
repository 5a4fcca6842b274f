import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const HOLD_MS = 250;
const AT_REST = { x: 0, y: 0, scale: 1 };

/**
 * Lifts after a hold and follows the finger, at `liftScale` of its size. `onDrag` and `onDrop` get how
 * far it has come, as `{ x, y }`; `onDrop` gets nothing if the drag was interrupted.
 */
export function DraggableCell({ enabled, liftScale, onDrag, onDrop, style, children }) {
  const [lifted, setLifted] = useState(false);
  const pose = useSharedValue(AT_REST);
  const following = useAnimatedStyle(() => ({
    transform: [
      { translateX: pose.value.x },
      { translateY: pose.value.y },
      { scale: pose.value.scale },
    ],
  }));
  const drag = Gesture.Pan()
    .enabled(enabled)
    .activateAfterLongPress(HOLD_MS)
    .runOnJS(true)
    .onStart(() => {
      pose.value = { ...AT_REST, scale: liftScale };
      setLifted(true);
      selectionAsync();
    })
    .onUpdate(({ translationX: x, translationY: y }) => {
      pose.value = { x, y, scale: liftScale };
      onDrag({ x, y });
    })
    .onEnd(({ translationX: x, translationY: y }, finished) => {
      pose.value = AT_REST;
      setLifted(false);
      onDrop(finished ? { x, y } : undefined);
    });
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View style={[style, following, lifted && styles.lifted]}>
        {children}
        {/* In a browser, letting go would otherwise also press what is being carried. */}
        {lifted && <View style={StyleSheet.absoluteFill} />}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ lifted: { zIndex: 1 } });
