import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { clipBounds } from '@towfolk/domain/places';
import L from 'leaflet';
import { useCallback, useEffect, useState } from 'react';
import { fetchLargestCities } from '../../../api/places';
import { PUBLIC_DATA } from '../../../api/queryClient';
import { useOnline } from '../../../hooks/useOnline';
import { useColors } from '../../../theme';
import { CityNames } from './CityNames';
import { drawOutlines, loadOutlines } from './outlines';
import { useLayer } from './useLeaflet';

const NO_CITIES = [];

function useOutlines() {
  const [outlines, setOutlines] = useState(null);
  const wanted = useOnline() && !outlines;
  useEffect(() => {
    // Pins and names make sense without outlines, and the next connection tries again.
    if (wanted) loadOutlines().then(setOutlines, () => {});
  }, [wanted]);
  return outlines;
}

function useCitiesIn(view) {
  const { data } = useQuery({
    queryKey: ['places', 'largest', view],
    queryFn: () => fetchLargestCities(clipBounds(view)),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: PUBLIC_DATA,
  });
  return data?.items ?? NO_CITIES;
}

/** The ground of a map that has no tiles: counties, states, coasts and our own places. */
export function OutlineGround({ map, view, markers }) {
  const paints = useColors().map;
  const outlines = useOutlines();
  const cities = useCitiesIn(view);
  const [renderer] = useState(() => L.svg({ pane: 'tilePane', padding: 1 }));
  useLayer(
    map,
    useCallback(
      () => (outlines ? drawOutlines(outlines, { cities, paints, renderer }) : L.layerGroup()),
      [outlines, cities, paints, renderer],
    ),
  );
  return <CityNames map={map} cities={cities} markers={markers} />;
}
