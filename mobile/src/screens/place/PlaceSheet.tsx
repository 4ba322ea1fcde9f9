import {
  findBestVisit,
  isPlacePlanned,
  isVisitable,
  type LocalDate,
  type PlaceInput,
} from '@daybyday/core';
import { useMemo, useState, type ReactElement } from 'react';
import { BottomSheet, Text } from '../../components';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useNow } from '../../hooks/useNow';
import { DayPicker, getDayPickerSheetProps } from './DayPickerSheet';
import { PlaceButtons, SaveButton } from './PlaceButtons';
import { PlaceOverview } from './PlaceOverview';

export interface PlaceSheetProps {
  tripId: string;
  place: PlaceInput;
  /** The day that the user is looking at. Its hours are shown, and its free slots are preferred. */
  date?: LocalDate;
  /** A card of the guide proposes the visit, so the sheet does not offer to add a second one. */
  isProposed?: boolean;
  onClose: () => void;
}

/** The day picker replaces the content, since iOS cannot close two stacked modals at once. */
export function PlaceSheet({
  tripId,
  place,
  date,
  isProposed,
  onClose,
}: PlaceSheetProps): ReactElement {
  const plan = useTripPlan(tripId);
  const canEdit = useCanEdit(tripId);
  const now = useNow();
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  const needsSlot = canEdit && !isProposed && isVisitable(place) && !isPlacePlanned(plan, place);
  const visit = useMemo(
    () => (needsSlot ? findBestVisit(plan, place, now, date) : null),
    [needsSlot, plan, place, now, date],
  );

  if (isChoosingDay) {
    return (
      <BottomSheet {...getDayPickerSheetProps(plan, place)} onClose={() => setIsChoosingDay(false)}>
        <DayPicker tripId={tripId} place={place} onClose={onClose} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet isOpen title={place.name} onClose={onClose}>
      <PlaceOverview tripId={tripId} place={place} date={date ?? visit?.day.date} />
      {needsSlot && !visit && (
        <Text variant="caption">No coming day near here has a free slot while it's open.</Text>
      )}
      {canEdit && isProposed && <SaveButton tripId={tripId} place={place} />}
      {canEdit && !isProposed && (
        <PlaceButtons
          tripId={tripId}
          place={place}
          visit={visit}
          onChooseDay={() => setIsChoosingDay(true)}
          onAdd={onClose}
        />
      )}
    </BottomSheet>
  );
}
