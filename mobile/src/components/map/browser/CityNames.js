import { Text } from '../../ui';
import { createRoom } from '../room';
import { LeafletMarker } from './LeafletMarker';

const LARGE_CITY_PEOPLE = 150_000;
const LETTER_WIDTH = 8;
const NAME_HEIGHT = 18;
const LANDMARKS = 4;
const NUDGES = [0, 14, -14, 28, -28, 42, -42, 56]
  .flatMap((top) => [0, 24, -24, 48, -48].map((left) => ({ top, left })))
  .sort((a, b) => Math.hypot(a.top, a.left) - Math.hypot(b.top, b.left));

/** Names the `cities` that there is room for, largest first, nudging a name out from under a pin. */
export function CityNames({ map, cities, markers }) {
  const spotOf = ({ lat, lng }) => map.latLngToContainerPoint({ lat, lng });
  const room = createRoom(markers.map((marker) => ({ ...spotOf(marker), ...marker.covers })));
  const frame = map.getSize();
  const isInFrame = ({ x, y, width, height }) =>
    Math.min(x, frame.x - x) > width / 2 && Math.min(y, frame.y - y) > height / 2;

  return cities.map(({ label, city, lat, lng, population }, rank) => {
    const { x, y } = spotOf({ lat, lng });
    const width = (city.length + 1) * LETTER_WIDTH;
    // Only the few that orient a reader are worth moving off their spot.
    const nudge = (rank < LANDMARKS ? NUDGES : [NUDGES[0]]).find(({ top, left }) => {
      const box = { x: x + left, y: y + top, width, height: NAME_HEIGHT };
      return isInFrame(box) && room.claim(box);
    });
    if (nudge === undefined) return null;
    const isLarge = population >= LARGE_CITY_PEOPLE;
    return (
      <LeafletMarker key={label} map={map} lat={lat} lng={lng} layer={-1}>
        <Text variant={isLarge ? 'strong' : 'tag'} color={isLarge ? 'text' : 'muted'} style={nudge}>
          {city}
        </Text>
      </LeafletMarker>
    );
  });
}
