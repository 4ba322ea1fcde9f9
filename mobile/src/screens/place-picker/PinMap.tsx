import { parseCoordinates, type Coordinates } from '@daybyday/core';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Card } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme';

export interface PinMapProps {
  center: Coordinates | null;
  coordinatesText: string;
  onChange: (coordinatesText: string) => void;
}

export function PinMap({ center, coordinatesText, onChange }: PinMapProps): ReactElement {
  const { MapView } = usePlatform();
  const { colors } = useTheme();
  const [droppedPinText, setDroppedPinText] = useState('');
  const result = parseCoordinates(coordinatesText);
  // A new id moves the camera, which suits typed coordinates but not the adjustment of a pin.
  const id = coordinatesText === droppedPinText ? 'dropped-pin' : coordinatesText;
  const pins =
    result.status === 'ok'
      ? [{ ...result.coordinates, id, title: 'Pin', color: colors.accent }]
      : [];

  function dropPin({ lat, lng }: Coordinates): void {
    const text = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
    Keyboard.dismiss();
    setDroppedPinText(text);
    onChange(text);
  }

  return (
    <Card padding="none" style={styles.map}>
      <MapView pins={pins} routes={[]} initialCenter={center} onMapPress={dropPin} />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 220 },
});
