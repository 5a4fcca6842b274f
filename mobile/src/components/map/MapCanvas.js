import { centerOf } from '@towfolk/domain/places';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { useColors, useScheme } from '../../theme';

const CENTERED = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const toPoint = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

const toRegion = (bounds) => ({
  ...toCoordinate(centerOf(bounds)),
  latitudeDelta: bounds.north - bounds.south,
  longitudeDelta: bounds.east - bounds.west,
});

const toBounds = ({ latitude, longitude, latitudeDelta, longitudeDelta }) => ({
  south: latitude - latitudeDelta / 2,
  west: longitude - longitudeDelta / 2,
  north: latitude + latitudeDelta / 2,
  east: longitude + longitudeDelta / 2,
});

// Android draws a marker's view into a bitmap, and does not redraw it for a new color or text.
const getMarkerKey = ({ key, layer, label }) => `${key}/${layer}/${label}`;

/**
 * The one map, filling its parent. It shows `bounds` whenever they change, and tells `onViewChange`
 * what is in view. A `still` one can't be moved. `circle` is `{ lat, lng, meters }`; `markers` are
 * `{ key, lat, lng, label, content, covers, layer?, onPress?, onDrop? }`, each centered on its point;
 * `covers` is the width and height that place names keep clear of.
 */
export function MapCanvas({ label, bounds, markers = [], circle, still, onPress, onViewChange }) {
  const colors = useColors();
  const scheme = useScheme();
  return (
    <MapView
      // Android reads userInterfaceStyle only when it creates the map.
      key={scheme}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      region={toRegion(bounds)}
      userInterfaceStyle={scheme}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => onViewChange?.(toBounds(region))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.(toPoint(nativeEvent.coordinate));
      }}
    >
      {circle && (
        <Circle
          center={toCoordinate(circle)}
          radius={circle.meters}
          fillColor={colors.map.area}
          strokeColor={colors.brand}
          strokeWidth={2}
        />
      )}
      {markers.map((marker) => (
        <Marker
          key={getMarkerKey(marker)}
          accessibilityLabel={marker.label}
          coordinate={toCoordinate(marker)}
          anchor={CENTERED}
          zIndex={marker.layer}
          stopPropagation
          onPress={() => marker.onPress?.()}
          draggable={Boolean(marker.onDrop)}
          onDragEnd={({ nativeEvent }) => marker.onDrop(toPoint(nativeEvent.coordinate))}
        >
          {/* A marker takes its size from its first native child, so that view must not be flattened. */}
          <View collapsable={false}>{marker.content}</View>
        </Marker>
      ))}
    </MapView>
  );
}
