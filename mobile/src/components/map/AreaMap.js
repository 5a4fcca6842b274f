import { boundsAround } from '@towfolk/domain/places';
import { MapFrame } from './MapFrame';

const AREA_METERS = 4000;
const VIEW_MILES = 6;

/** The rough area around a listing's public point. */
export function AreaMap({ lat, lng, height }) {
  return (
    <MapFrame
      still
      label="Map of the approximate pickup area"
      height={height}
      bounds={boundsAround({ lat, lng }, VIEW_MILES)}
      circle={{ lat, lng, meters: AREA_METERS }}
    />
  );
}
