import {
  listDestinations,
  type Coordinates,
  type EventType,
  type PlaceCategory,
  type PlaceInput,
  type TripPlan,
} from '@daybyday/core';
import { useState, type ReactElement } from 'react';
import { BottomSheet, Button, useConfirmedClose, useZodForm } from '../../components';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import { SaveButton } from '../place/PlaceButtons';
import { PlaceOverview } from '../place/PlaceOverview';
import { convertQueryToValues, customPlaceSchema } from './custom-place-schema';
import { CustomPlaceForm } from './CustomPlaceForm';
import { PlaceSearch } from './PlaceSearch';
import { useLikelyTowns } from './useLikelyTowns';
import type { PlaceScope } from './usePlaceOptions';

export interface PlacePickerSheetProps {
  title: string;
  scope: PlaceScope;
  initialQuery?: string;
  onSelect: (place: PlaceInput) => void;
  onClose: () => void;
}

const OWN_PLACE_CATEGORIES: Partial<Record<EventType, PlaceCategory>> = {
  lodging: 'lodging',
  meal: 'restaurant',
};

function getSearchCenter(
  plan: TripPlan,
  { day, dayPart = 'main' }: PlaceScope,
): Coordinates | null {
  const { dayLocations } = plan;
  return day
    ? (dayLocations[day.index][dayPart] ?? dayLocations[day.index].main)
    : (listDestinations(plan, plan.days).at(0) ?? dayLocations[0].main);
}

/** Searches for a place, or takes one of the user's own. Closing that form returns to the search. */
export function PlacePickerSheet({
  title,
  scope,
  initialQuery = '',
  onSelect,
  onClose,
}: PlacePickerSheetProps): ReactElement {
  const plan = useTripPlan(scope.tripId);
  const center = getSearchCenter(plan, scope);
  const [query, setQuery] = useState(initialQuery);
  const [isCustom, setIsCustom] = useState(false);
  const [openPlace, setOpenPlace] = useState<PlaceInput | null>(null);
  const customForm = useZodForm(customPlaceSchema, convertQueryToValues('', null));
  const { isDirty } = customForm.formState;
  const closeCustomForm = useConfirmedClose(isDirty, () => setIsCustom(false));
  const queryValues = convertQueryToValues(query, null);
  const isFlight = scope.eventType === 'flight';
  const namedText = isFlight
    ? ''
    : [queryValues.name, queryValues.address].filter(Boolean).join(', ');
  const towns = useLikelyTowns(plan, center, namedText);
  const ownPlaces = (queryValues.pin || namedText === '' ? [] : towns).flatMap(
    (town) => customPlaceSchema.safeParse({ ...queryValues, town }).data ?? [],
  );

  function openCustomForm(): void {
    customForm.reset(convertQueryToValues(query, towns[0] ?? null));
    setIsCustom(true);
  }

  function selectPlace(place: PlaceInput): void {
    onClose();
    onSelect({ category: scope.eventType && OWN_PLACE_CATEGORIES[scope.eventType], ...place });
  }

  if (openPlace) {
    return (
      <BottomSheet isOpen title={openPlace.name} onClose={() => setOpenPlace(null)}>
        <PlaceOverview tripId={plan.id} place={openPlace} date={scope.day?.date} />
        {scope.day && <SaveButton tripId={plan.id} place={openPlace} />}
        <Button
          label={scope.day ? 'Use this place' : 'Save this place'}
          size="large"
          onPress={() => selectPlace(openPlace)}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      isOpen
      height="full"
      title={isCustom ? 'Your own place' : title}
      onClose={isCustom ? closeCustomForm : onClose}
    >
      {isCustom ? (
        <CustomPlaceForm
          tripId={plan.id}
          form={customForm}
          center={center}
          submitLabel="Use this place"
          onSubmit={selectPlace}
        />
      ) : (
        <PlaceSearch
          scope={scope}
          center={center}
          query={query}
          ownPlaces={ownPlaces}
          onChangeQuery={setQuery}
          onSelect={selectPlace}
          onOpenPlace={setOpenPlace}
          onAddCustomPlace={openCustomForm}
        />
      )}
    </BottomSheet>
  );
}
