import { boundsAround, centerOf, clipBounds } from '@towfolk/domain/places';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { fetchPlaceAt } from '../api/places';
import { useColumnWidth } from '../components/layout';
import { moveSearchTo } from '../stores/search';
import { useAction } from './useAction';

const REACH_MI = { least: 5, usual: 25 };
const MARGIN = 1.2;
const MOVED_SHARE = 0.12;

/** Far enough for the first page of results, without zooming out for a few stragglers. */
function reachOf(trailers) {
  if (!trailers.length) return REACH_MI.usual;
  const miles = trailers.map(({ distanceMi }) => distanceMi);
  return Math.max(REACH_MI.least, miles[0], ...miles.filter((far) => far <= REACH_MI.usual));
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
    const miles = reachOf(nearestTrailers) * MARGIN;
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
