import { Text } from '../../ui';
import { createRoom, PIN_ROOM } from '../room';
import { LeafletMarker } from './LeafletMarker';

const LARGE_CITY_PEOPLE = 150_000;
const LETTER_WIDTH = 8;
const NAME_HEIGHT = 22;
const NUDGES = [0, 28, -28];

/** Names the `cities` that there is room for, largest first, nudging a name out from under a pin. */
export function CityNames({ map, cities, markers }) {
  const spotOf = ({ lat, lng }) => map.latLngToContainerPoint({ lat, lng });
  const room = createRoom(markers.map((marker) => ({ ...spotOf(marker), ...PIN_ROOM })));
  return cities.map(({ label, city, lat, lng, population }) => {
    const { x, y } = spotOf({ lat, lng });
    const width = (city.length + 1) * LETTER_WIDTH;
    if (x < width / 2 || x > map.getSize().x - width / 2) return null;
    const nudge = NUDGES.find((down) => room.claim({ x, y: y + down, width, height: NAME_HEIGHT }));
    if (nudge === undefined) return null;
    const isLarge = population >= LARGE_CITY_PEOPLE;
    return (
      <LeafletMarker key={label} map={map} lat={lat} lng={lng} layer={-1}>
        <Text
          variant={isLarge ? 'strong' : 'tag'}
          color={isLarge ? 'text' : 'muted'}
          style={{ top: nudge }}
        >
          {city}
        </Text>
      </LeafletMarker>
    );
  });
}
