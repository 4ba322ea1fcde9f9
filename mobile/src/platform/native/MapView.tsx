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
import type { MapPin, MapViewProps } from '../platform-components';

const EDGE_PADDING = { top: 64, right: 40, bottom: 40, left: 40 };

/** In split screen, `EDGE_PADDING` and `bottomInset` could leave no height to fit the pins into. */
const MIN_PADDED_HEIGHT = 200;
const SHORT_EDGE_PADDING = { ...EDGE_PADDING, top: 0, bottom: 0 };
/** About 450 m. Fitting a single point would zoom in to the maximum. */
const MIN_RADIUS_DEGREES = 0.004;

/** A marker is drawn into a bitmap for this long after it changes, which covers its icon's layout. */
const MARKER_TRACKING_MS = 500;

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function PinMarker({ pin, onPress }: { pin: MapPin; onPress: () => void }): ReactElement {
  const [isTracking, setIsTracking] = useState(pin.marker !== undefined);

  useEffect(() => {
    const timer = isTracking
      ? setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [isTracking]);

  return (
    <Marker
      coordinate={convertToLatLng(pin)}
      title={pin.title}
      pinColor={pin.color}
      anchor={pin.marker && { x: 0.5, y: 0.5 }}
      opacity={pin.opacity ?? 1}
      zIndex={pin.isSelected ? 1 : 0}
      tracksViewChanges={isTracking}
      onPress={onPress}
    >
      {pin.marker}
    </Marker>
  );
}

export function MapView({
  pins,
  routes,
  initialCenter,
  bottomInset = 0,
  onPinPress,
  onMapPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<GoogleMap>(null);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  const hasSize = height > 0;
  const bottomPadding = Math.min(bottomInset, height / 2);
  const fittedPins = pins.filter(({ isDistant }) => !isDistant);
  const anchor = fittedPins.at(0) ?? initialCenter;
  const cameraKey = JSON.stringify(
    fittedPins.length > 0 ? fittedPins.map(({ id }) => id).sort() : initialCenter,
  );

  const selectedPin = pins.find(({ isSelected }) => isSelected);
  const fittedKey = useRef('');

  const moveCamera = useEffectEvent(() => {
    if (selectedPin && fittedKey.current === cameraKey) {
      mapRef.current?.animateCamera({ center: convertToLatLng(selectedPin) });
    } else if (anchor) {
      fittedKey.current = cameraKey;
      const north = { lat: anchor.lat + MIN_RADIUS_DEGREES, lng: anchor.lng };
      const south = { lat: anchor.lat - MIN_RADIUS_DEGREES, lng: anchor.lng };
      const points = [...fittedPins, north, south].map(convertToLatLng);
      const edgePadding =
        height - bottomPadding < MIN_PADDED_HEIGHT ? SHORT_EDGE_PADDING : EDGE_PADDING;
      mapRef.current?.fitToCoordinates(points, { edgePadding, animated: false });
    }
  });

  useEffect(() => {
    // Android ignores a fit before the map is ready, and throws while the map has no size.
    if (isReady && hasSize) {
      moveCamera();
    }
  }, [isReady, hasSize, cameraKey, selectedPin?.id]);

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
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <GoogleMap
        ref={mapRef}
        testID="map-view"
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        // It also lifts Google's logo above the covered area. Android needs a ready map for it.
        mapPadding={isReady ? { top: 0, right: 0, bottom: bottomPadding, left: 0 } : undefined}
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
          <PinMarker
            key={`${pin.id}/${pin.marker?.key}`}
            pin={pin}
            onPress={() => onPinPress?.(pin.id)}
          />
        ))}
      </GoogleMap>
    </View>
  );
}
