import type { Coordinates } from '@daybyday/core';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Card } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme';

export interface PinMapProps {
  center: Coordinates | null;
  pin: Coordinates | null;
  onChange: (pin: Coordinates) => void;
}

function getPinId({ lat, lng }: Coordinates): string {
  return `${lat},${lng}`;
}

export function PinMap({ center, pin, onChange }: PinMapProps): ReactElement {
  const { MapView } = usePlatform();
  const { colors } = useTheme();
  const [droppedPinId, setDroppedPinId] = useState('');
  // A new id moves the camera, which suits typed coordinates but not the adjustment of a pin.
  const id = pin && getPinId(pin) !== droppedPinId ? getPinId(pin) : 'dropped-pin';
  const pins = pin ? [{ ...pin, id, title: 'Pin', color: colors.accent }] : [];

  function dropPin({ lat, lng }: Coordinates): void {
    Keyboard.dismiss();
    setDroppedPinId(getPinId({ lat, lng }));
    onChange({ lat, lng });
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
