import { boundsAround, centerOf, clipBounds } from '@towfolk/domain/places';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { fetchPlaceAt } from '../api/places';
import { useColumnWidth } from '../components/layout';
import { moveSearchTo } from '../stores/search';
import { useAction } from './useAction';

const RADIUS_MI = { min: 10, max: 25 };
// About as many price tags as fit on a phone without overlapping.
const FRAMED_TRAILER_COUNT = 10;
const MARGIN = 1.2;
const MOVED_SHARE = 0.12;

/** The radius in miles that holds the nearest results, ignoring distant ones unless all are. */
function getInitialRadius(trailers) {
  if (!trailers.length) return RADIUS_MI.max;
  const distances = trailers.slice(0, FRAMED_TRAILER_COUNT).map(({ distanceMi }) => distanceMi);
  const nearDistances = distances.filter((distance) => distance <= RADIUS_MI.max);
  return Math.max(RADIUS_MI.min, distances[0], ...nearDistances);
}

function hasMoved(view, area) {
  const differ = (from, to) =>
    Math.max(Math.abs(view[from] - area[from]), Math.abs(view[to] - area[to])) >
    (area[to] - area[from]) * MOVED_SHARE;
  return differ('south', 'north') || differ('west', 'east');
}

/** The map's `start` around a place and its nearest trailers, the `area` searched and the `view`. */
export function useMapArea(place, nearestTrailers) {
  const tallness = useWindowDimensions().height / useColumnWidth();
  const [start] = useState(() => {
    const miles = getInitialRadius(nearestTrailers) * MARGIN;
    const { south, north } = boundsAround(place, miles * tallness);
    return clipBounds({ ...boundsAround(place, miles), south, north });
  });
  const [area, setArea] = useState(start);
  const [view, setView] = useState(start);
  const searchView = useAction(async () => {
    setArea(clipBounds(view));
    // The list follows the map, unless its middle is out at sea or abroad.
    await fetchPlaceAt(centerOf(view)).then(moveSearchTo, () => {});
  });
  return { start, area, view, setView, moved: hasMoved(view, area), searchView: searchView.run };
}
