import { boundsAround, isInBounds } from '@towfolk/domain/places';
import { useState } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { useColors } from '../../theme';
import { MapFrame } from './MapFrame';

const VIEW_MILES = 1;
const PIN = { width: 44, height: 88 };

// Its lower half is empty, so that the tip lies at the center, on the point.
function Pin() {
  const { brand, onBrand, shadow } = useColors();
  return (
    <Svg {...PIN} viewBox="-22 -44 44 88">
      <Ellipse rx={7} ry={3} fill={shadow} />
      <Path
        d="M0 0C-5-9-15-16-15-26a15 15 0 0 1 30 0C15-16 5-9 0 0z"
        fill={brand}
        stroke={onBrand}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Circle cy={-26} r={5} fill={onBrand} />
    </Svg>
  );
}

/** An exact point. With `onMove`, a drag of the pin or a tap on the map moves it. */
export function PinMap({ lat, lng, height, onMove }) {
  const point = { lat, lng };
  const [view, setView] = useState(null);
  const [shown, setShown] = useState({ point, center: point });
  if (lat !== shown.point.lat || lng !== shown.point.lng) {
    // The map stays put under a finger, and follows only a pin that has left it.
    setShown({ point, center: view && isInBounds(point, view) ? shown.center : point });
  }
  return (
    <MapFrame
      still={!onMove}
      label="Map of the pickup point"
      height={height}
      bounds={boundsAround(shown.center, VIEW_MILES)}
      markers={[
        {
          key: 'pin',
          ...point,
          label: 'Pickup point',
          covers: PIN,
          content: <Pin />,
          onDrop: onMove,
        },
      ]}
      onPress={onMove}
      onViewChange={setView}
    />
  );
}
