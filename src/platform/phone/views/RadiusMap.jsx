import { StyleSheet, View } from 'react-native';
import MapView, { Circle, PROVIDER_GOOGLE } from 'react-native-maps';

const KM_PER_DEGREE = 111.32;
const PADDING_FACTOR = 1.3;

function getRegion({ lat, lng }, radiusKm) {
  const latitudeDelta = (2 * radiusKm * PADDING_FACTOR) / KM_PER_DEGREE;
  const longitudeDelta = latitudeDelta / Math.cos((lat * Math.PI) / 180);
  return { latitude: lat, longitude: lng, latitudeDelta, longitudeDelta };
}

export function RadiusMap({ center, radiusKm, strokeColor, fillColor, style, accessibilityLabel }) {
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={[styles.container, style]}
    >
      <MapView
        provider={PROVIDER_GOOGLE}
        region={getRegion(center, radiusKm)}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          center={{ latitude: center.lat, longitude: center.lng }}
          radius={radiusKm * 1000}
          strokeWidth={2}
          strokeColor={strokeColor}
          fillColor={fillColor}
        />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches pass through, so the map does not capture the parent's scroll.
  container: { overflow: 'hidden', pointerEvents: 'none' },
});
