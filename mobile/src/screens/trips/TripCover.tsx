import type { Trip } from '@daybyday/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Landscape } from '../../components';

export function TripCover({ trip }: { trip: Trip }): ReactElement {
  return (
    <View style={styles.cover}>
      <Landscape seed={parseInt(trip.id.slice(-4), 16)} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 3 },
});
