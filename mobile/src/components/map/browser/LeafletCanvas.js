import L from 'leaflet';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { parts } from '../../../config/parts';
import { useColors } from '../../../theme';
import { LeafletMarker } from './LeafletMarker';
import { OutlineGround } from './OutlineGround';
import { useLayer, useLeafletEvent, useLeafletMap } from './useLeaflet';
import { ZoomButtons } from './ZoomButtons';

function TileGround({ map }) {
  const tiles = useMemo(
    () => L.tileLayer(parts.mapTileUrl, { attribution: parts.mapTileCredit }),
    [],
  );
  useLayer(map, tiles);
  return null;
}

function AreaCircle({ map, circle: { lat, lng, meters } }) {
  const colors = useColors();
  const circle = useMemo(() => {
    const paint = { color: colors.brand, weight: 2, fillColor: colors.map.area, fillOpacity: 1 };
    return L.circle({ lat, lng }, { radius: meters, interactive: false, ...paint });
  }, [lat, lng, meters, colors]);
  useLayer(map, circle);
  return null;
}

export function LeafletCanvas({
  label,
  bounds,
  markers = [],
  circle,
  inset,
  still,
  onPress,
  onViewChange,
}) {
  // Outlines have no streets, so a small map starts far enough out to show towns.
  const closestStart = inset && !parts.mapTileUrl ? 10.3 : 16;
  const { map, view, container, onLayout } = useLeafletMap({ bounds, inset, still, closestStart });
  useLeafletEvent(map, 'click', ({ latlng }) => onPress?.({ ...latlng.wrap() }));
  useEffect(() => {
    if (view) onViewChange?.(view);
  }, [view, onViewChange]);

  const backgroundColor = useColors().map.land[0];
  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <div
        ref={container}
        role="group"
        aria-label={label}
        style={{ flex: 1, zIndex: 0, backgroundColor }}
      />
      {map && view && (
        <>
          {parts.mapTileUrl ? (
            <TileGround map={map} />
          ) : (
            <OutlineGround map={map} view={view} markers={markers} />
          )}
          {circle && <AreaCircle map={map} circle={circle} />}
          {markers.map(({ key, content, ...marker }) => (
            <LeafletMarker key={key} map={map} {...marker}>
              {content}
            </LeafletMarker>
          ))}
          {!still && <ZoomButtons map={map} />}
        </>
      )}
    </View>
  );
}
