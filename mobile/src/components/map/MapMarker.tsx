import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIGHT_COLORS, RADII } from '../../theme';
import { Text } from '../Text';
import type { MapItem } from './map-item';

interface MapMarkerProps {
  marker: MapItem['marker'];
  /** The numbers of all the items at the pin. */
  label: string;
  isSelected: boolean;
}

/** A marker looks the same in both themes, and its border sets it off from either map. */
const { accent, surface, textPrimary } = LIGHT_COLORS;

export function getMarkerColor(marker: MapItem['marker']): string {
  if ('color' in marker) {
    return marker.color;
  }
  return marker.tone === 'strong' ? textPrimary : surface;
}

export function MapMarker({ marker, label, isSelected }: MapMarkerProps): ReactElement {
  const markerColor = getMarkerColor(marker);
  const backgroundColor = isSelected && markerColor === surface ? accent : markerColor;
  const isLight = backgroundColor === surface;
  const color = isLight ? textPrimary : surface;
  const size = isSelected ? 40 : 30;
  return (
    <View
      collapsable={false}
      style={[
        styles.marker,
        { minWidth: size, height: size, backgroundColor, borderColor: color },
        isLight && styles.thinBorder,
      ]}
    >
      {'icon' in marker ? (
        <marker.icon color={color} size={size / 2} />
      ) : (
        <Text variant="captionStrong" allowFontScaling={false} style={{ color }}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
  thinBorder: { borderWidth: 1 },
});
