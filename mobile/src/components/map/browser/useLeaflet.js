import L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

const GESTURES = ['dragging', 'touchZoom', 'doubleClickZoom', 'boxZoom', 'keyboard'];

const ONE_WORLD = L.latLngBounds([-85, -180], [85, 180]);

function viewOf(map) {
  const box = map.getBounds();
  return { south: box.getSouth(), west: box.getWest(), north: box.getNorth(), east: box.getEast() };
}

export function useLeafletEvent(target, type, handle) {
  const onEvent = useEffectEvent(handle);
  useEffect(() => {
    const listener = (event) => onEvent(event);
    target?.on(type, listener);
    return () => target?.off(type, listener);
  }, [target, type]);
}

export function useLayer(map, layer) {
  useEffect(() => {
    layer?.addTo(map);
    return () => layer?.remove();
  }, [map, layer]);
}

/** `map` and the bounds in `view` exist once the container has a size: a hidden screen has none. */
export function useLeafletMap({
  bounds: { south, west, north, east },
  inset,
  still,
  closestStart,
}) {
  const container = useRef(null);
  const [map, setMap] = useState(null);
  const [view, setView] = useState(null);
  const [hasSize, setHasSize] = useState(false);

  function onLayout({ nativeEvent }) {
    if (!nativeEvent.layout.width) return;
    setHasSize(true);
    map?.invalidateSize();
  }

  const createMap = useEffectEvent(() => {
    const gestures = Object.fromEntries(GESTURES.map((gesture) => [gesture, !still]));
    const created = L.map(container.current, {
      ...gestures,
      scrollWheelZoom: !inset,
      zoomControl: false,
      zoomSnap: 0,
      minZoom: 3,
      maxZoom: 18,
      maxBounds: ONE_WORLD,
    });
    created.attributionControl.setPrefix(false);
    return created;
  });
  useEffect(() => {
    if (!hasSize) return undefined;
    const created = createMap();
    setMap(created);
    return () => created.remove();
  }, [hasSize]);

  useLeafletEvent(map, 'moveend', () => setView(viewOf(map)));
  useEffect(() => {
    map?.fitBounds(L.latLngBounds([south, west], [north, east]), {
      animate: false,
      maxZoom: closestStart,
    });
  }, [map, south, west, north, east, closestStart]);

  return { map, view, container, onLayout };
}
