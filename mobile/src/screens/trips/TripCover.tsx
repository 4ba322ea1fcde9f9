import type { Trip } from '@daybyday/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Landscape } from '../../components';
import { PhotoImage } from '../photos/PhotoImage';

/** The landscape shows until the cover photo is on the device. */
export function TripCover({ trip }: { trip: Trip }): ReactElement {
  return (
    <View style={styles.cover}>
      <Landscape seed={parseInt(trip.id.slice(-4), 16)} />
      {trip.coverPhotoId && (
        <PhotoImage photo={{ tripId: trip.id, id: trip.coverPhotoId }} variant="full" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 3 },
});
