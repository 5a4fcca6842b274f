import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { size } from '../../theme';

const SIDEWAYS_POINTS = 10;
const TURN = { type: 'timing', duration: 260 };

// Only a sideways drag turns a page; any other is left to the screen's own scrolling.
function claimSidewaysDrags(pan) {
  pan.activeOffsetX([-SIDEWAYS_POINTS, SIDEWAYS_POINTS]).maxPointers(1);
  pan.config.touchAction = 'pan-y';
}

export const useColumnWidth = () => Math.min(useWindowDimensions().width, size.column);

/** Pages that are swiped sideways. Its props are the carousel's. */
export function Pager({ width, height, defaultIndex = 0, onSnapToItem, ...props }) {
  // Snapping by page holds a flick to one page, but would undo a drag that rests past halfway.
  const [settled, setSettled] = useState(defaultIndex);
  const [nearest, setNearest] = useState(defaultIndex);
  return (
    <Carousel
      loop={false}
      defaultIndex={defaultIndex}
      renderWindowSize={3}
      snapMode={nearest === settled ? 'page' : 'nearest'}
      snapMomentum={0}
      overscrollEnabled={false}
      onProgressChange={(progress) => setNearest(Math.round(progress))}
      onSnapToItem={(index) => {
        setSettled(index);
        onSnapToItem(index);
      }}
      animation={TURN}
      onConfigurePanGesture={claimSidewaysDrags}
      style={height ? { width, height } : { width, flex: 1 }}
      {...props}
    />
  );
}
