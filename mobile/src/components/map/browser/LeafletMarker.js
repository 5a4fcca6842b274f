import L from 'leaflet';
import { useEffect, useMemo } from 'react';
import { createPortal } from 'react-dom';
import { useLayer, useLeafletEvent } from './useLeaflet';

const CENTERED = { width: 'max-content', transform: 'translate(-50%, -50%)' };
// Leaflet stacks markers by their height on the screen, which a layer must outweigh.
const LAYER_STEP = 10_000;

/** Shows the same React content that a phone's marker does. */
export function LeafletMarker({ map, lat, lng, label, layer = 0, onPress, onDrop, children }) {
  const draggable = Boolean(onDrop);
  const interactive = draggable || Boolean(onPress);
  const [marker, element] = useMemo(() => {
    const html = document.createElement('div');
    const icon = L.divIcon({ html, className: '', iconSize: [0, 0] });
    return [L.marker([0, 0], { icon, draggable, interactive, keyboard: false }), html];
  }, [draggable, interactive]);

  useEffect(() => {
    marker.setLatLng({ lat, lng }).setZIndexOffset(layer * LAYER_STEP);
  }, [marker, lat, lng, layer]);
  useLayer(map, marker);
  useLeafletEvent(marker, 'click', () => onPress?.());
  useLeafletEvent(marker, 'keypress', ({ originalEvent }) => {
    if (['Enter', ' '].includes(originalEvent.key)) onPress?.();
  });
  useLeafletEvent(marker, 'dragend', () => onDrop({ ...marker.getLatLng().wrap() }));

  const role = onPress ? { role: 'button', tabIndex: 0 } : { role: 'img', 'aria-hidden': !label };
  return createPortal(
    <div {...role} aria-label={label} style={CENTERED}>
      {children}
    </div>,
    element,
  );
}
