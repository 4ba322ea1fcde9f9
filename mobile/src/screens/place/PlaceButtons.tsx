import type { BestVisit, PlaceInput } from '@daybyday/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../components';
import { useFormatters } from '../../format';
import { usePlaceActions } from './usePlaceActions';
import { useSaveToggle } from './useSaveToggle';

export interface PlaceButtonsProps {
  tripId: string;
  place: PlaceInput;
  /** Null if there is no slot to offer. */
  visit: BestVisit | null;
  onChooseDay: () => void;
  onAdd: () => void;
}

export function SaveButton({
  tripId,
  place,
}: Pick<PlaceButtonsProps, 'tripId' | 'place'>): ReactElement {
  return <Button {...useSaveToggle(tripId, place)} style={styles.save} />;
}

export function PlaceButtons({
  tripId,
  place,
  visit,
  onChooseDay,
  onAdd,
}: PlaceButtonsProps): ReactElement {
  const { formatShortDay, formatTime } = useFormatters();
  const { addVisit } = usePlaceActions(tripId);
  return (
    <>
      <Row shouldWrap align="stretch">
        <SaveButton tripId={tripId} place={place} />
        {visit ? (
          <Button
            label={`Add to ${formatShortDay(visit.day.date)} at ${formatTime(visit.startTime)}`}
            style={styles.add}
            onPress={() => {
              onAdd();
              addVisit(visit.event, visit.day);
            }}
          />
        ) : (
          <Button label="Choose a day" variant="tonal" style={styles.add} onPress={onChooseDay} />
        )}
      </Row>
      {visit && <Button label="Choose another day" variant="text" onPress={onChooseDay} />}
    </>
  );
}

const styles = StyleSheet.create({
  save: { flexGrow: 1 },
  add: { flexGrow: 100, flexShrink: 1, minHeight: 48 },
});
