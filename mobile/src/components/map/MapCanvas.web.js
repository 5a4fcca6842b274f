import 'leaflet/dist/leaflet.css';
import L from 'leaflet';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { parts } from '../../config/parts';
import { useColors } from '../../theme';
import { LeafletMarker } from './browser/LeafletMarker';
import { OutlineGround } from './browser/OutlineGround';
import { useLayer, useLeafletEvent, useLeafletMap } from './browser/useLeaflet';
import { ZoomButtons } from './browser/ZoomButtons';

const createTiles = () => L.tileLayer(parts.mapTileUrl, { attribution: parts.mapTileCredit });

function TileGround({ map }) {
  useLayer(map, createTiles);
  return null;
}

function AreaCircle({ map, circle: { lat, lng, meters } }) {
  const colors = useColors();
  const createCircle = useCallback(() => {
    const paint = { color: colors.brand, weight: 2, fillColor: colors.map.area, fillOpacity: 1 };
    return L.circle({ lat, lng }, { radius: meters, interactive: false, ...paint });
  }, [lat, lng, meters, colors]);
  useLayer(map, createCircle);
  return null;
}

/** react-native-maps has no browser version, so this one is Leaflet. */
export function MapCanvas({ label, bounds, markers = [], circle, still, onPress, onViewChange }) {
  // Outlines have no streets, so there is nothing to see from closer.
  const maxZoom = parts.mapTileUrl ? 18 : still ? 10.5 : 15;
  const { map, view, container, onLayout } = useLeafletMap({ bounds, still, maxZoom });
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
