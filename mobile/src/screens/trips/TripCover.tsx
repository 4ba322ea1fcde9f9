import type { Trip } from '@daybyday/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Landscape } from '../../components';
import { useTripStore } from '../../hooks/trip-list-hooks';
import { PhotoImage } from '../photos/PhotoImage';
import { chooseCover } from './choose-cover';

/** The landscape shows until the cover photo is on the device. */
export function TripCover({ trip }: { trip: Trip }): ReactElement {
  const cover = useTripStore(
    useShallow(({ summaries }) => {
      const summary = summaries.find(({ id }) => id === trip.id);
      return summary && chooseCover(summary, summaries);
    }),
  );
  return (
    <View style={styles.cover}>
      {cover && <Landscape {...cover} />}
      {trip.coverPhotoId && (
        <PhotoImage photo={{ tripId: trip.id, id: trip.coverPhotoId }} variant="full" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 3 },
});
