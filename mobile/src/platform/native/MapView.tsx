import type { Coordinates } from '@daybyday/core';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import GoogleMap, {
  type LatLng,
  type MapPressEvent,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
} from 'react-native-maps';
import type { MapViewProps } from '../platform-components';

const EDGE_PADDING = { top: 64, right: 40, bottom: 40, left: 40 };
/** About 450 m. Fitting a single point would zoom in to the maximum. */
const MIN_RADIUS_DEGREES = 0.004;

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function MapView({
  pins,
  routes,
  initialCenter,
  onPinPress,
  onMapPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<GoogleMap>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const fittedPins = pins.filter(({ isDistant }) => !isDistant);
  const anchor = fittedPins.at(0) ?? initialCenter;
  const cameraKey = JSON.stringify(
    fittedPins.length > 0 ? fittedPins.map(({ id }) => id).sort() : initialCenter,
  );

  const fitCamera = useEffectEvent(() => {
    if (anchor) {
      const north = { lat: anchor.lat + MIN_RADIUS_DEGREES, lng: anchor.lng };
      const south = { lat: anchor.lat - MIN_RADIUS_DEGREES, lng: anchor.lng };
      const points = [...fittedPins, north, south].map(convertToLatLng);
      mapRef.current?.fitToCoordinates(points, { edgePadding: EDGE_PADDING, animated: false });
    }
  });

  useEffect(() => {
    // Android ignores a fit before the map is ready, and throws while the map has no size.
    if (isReady && hasSize) {
      fitCamera();
    }
  }, [isReady, hasSize, cameraKey]);

  function reportPress({ latitude, longitude }: LatLng): void {
    onMapPress?.({ lat: latitude, lng: longitude });
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') {
      reportPress(nativeEvent.coordinate);
    }
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.height > 0)}
    >
      <GoogleMap
        ref={mapRef}
        testID="map-view"
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onPress={handlePress}
        onPoiClick={({ nativeEvent }) => reportPress(nativeEvent.coordinate)}
      >
        {routes.map(({ id, color, points }) => (
          <Polyline
            key={id}
            coordinates={points.map(convertToLatLng)}
            strokeColor={color}
            strokeWidth={3}
          />
        ))}
        {pins.map((pin) => (
          <Marker
            key={pin.id}
            coordinate={convertToLatLng(pin)}
            title={pin.title}
            pinColor={pin.color}
            opacity={pin.opacity ?? 1}
            tracksViewChanges={false}
            onPress={() => onPinPress?.(pin.id)}
          />
        ))}
      </GoogleMap>
    </View>
  );
}
