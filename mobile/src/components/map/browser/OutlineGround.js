import { clipBounds } from '@towfolk/domain/places';
import { useMemo, useState } from 'react';
import { useDownload } from '../../../hooks/useDownload';
import { useLargestCities } from '../../../hooks/useLargestCities';
import { useColors } from '../../../theme';
import { CityNames } from './CityNames';
import { createSheets, drawGrain, drawOutlines, drawTowns, loadOutlines } from './outlines';
import { useLayer } from './useLeaflet';

const NO_CITIES = [];
// A city whose center lies just outside the view still reaches into it.
const SPRAWL_DEGREES = 0.1;

function useCitiesIn({ south, west, north, east }) {
  const bounds = clipBounds({
    south: south - SPRAWL_DEGREES,
    west: west - SPRAWL_DEGREES,
    north: north + SPRAWL_DEGREES,
    east: east + SPRAWL_DEGREES,
  });
  const { data } = useLargestCities(bounds);
  return data?.items ?? NO_CITIES;
}

/** The ground of a map that has no tiles: counties, states, coasts and our own places. */
export function OutlineGround({ map, view, markers }) {
  const paints = useColors().map;
  const outlines = useDownload(loadOutlines).data;
  const cities = useCitiesIn(view);
  const [sheets] = useState(() => createSheets(map));
  useLayer(
    map,
    useMemo(() => outlines && drawOutlines(outlines, paints, sheets), [outlines, paints, sheets]),
  );
  useLayer(
    map,
    useMemo(() => drawTowns(cities, paints, sheets), [cities, paints, sheets]),
  );
  useLayer(
    map,
    useMemo(() => drawGrain(paints), [paints]),
  );
  return <CityNames map={map} cities={cities} markers={markers} />;
}
