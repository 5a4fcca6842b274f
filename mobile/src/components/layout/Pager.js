import { useWindowDimensions } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { size } from '../../theme';

const SIDEWAYS_POINTS = 10;
const TURN = { type: 'timing', duration: 260 };
// Seconds of a flick’s speed that count as distance: enough to turn one page, and seldom two.
const FLICK_REACH = 0.18;

// Only a sideways drag turns a page; any other is left to the screen's own scrolling.
function claimSidewaysDrags(pan) {
  pan.activeOffsetX([-SIDEWAYS_POINTS, SIDEWAYS_POINTS]).maxPointers(1);
  pan.config.touchAction = 'pan-y';
}

export const useColumnWidth = () => Math.min(useWindowDimensions().width, size.column);

/** Pages that are swiped sideways. Its props are the carousel's. */
export function Pager({ width, height, ...props }) {
  return (
    <Carousel
      loop={false}
      renderWindowSize={3}
      // "page" would undo a long drag that ends at rest.
      snapMode="nearest"
      snapMomentum={FLICK_REACH}
      overscrollEnabled={false}
      animation={TURN}
      onConfigurePanGesture={claimSidewaysDrags}
      style={height ? { width, height } : { width, flex: 1 }}
      {...props}
    />
  );
}
