import { useWindowDimensions } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { size } from '../../theme';

const SIDEWAYS_POINTS = 10;
const TURN = { type: 'timing', duration: 260 };

// Only a sideways drag turns a page; any other is left to the screen's own scrolling.
function claimSidewaysDrags(pan) {
  pan.activeOffsetX([-SIDEWAYS_POINTS, SIDEWAYS_POINTS]);
  pan.config.touchAction = 'pan-y';
}

export const useColumnWidth = () => Math.min(useWindowDimensions().width, size.column);

/** Pages that are swiped sideways. Its props are the carousel's. */
export function Pager({ width, height, ...props }) {
  return (
    <Carousel
      loop={false}
      renderWindowSize={3}
      animation={TURN}
      onConfigurePanGesture={claimSidewaysDrags}
      style={height ? { width, height } : { width, flex: 1 }}
      {...props}
    />
  );
}
