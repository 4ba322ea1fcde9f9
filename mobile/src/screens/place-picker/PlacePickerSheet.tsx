import {
  getDestinationCoordinates,
  type Coordinates,
  type PlaceSelection,
  type PlanDay,
  type TripPlan,
} from '@daybyday/core';
import { useMemo, useState, type ReactElement } from 'react';
import { BottomSheet, useConfirmedClose, useZodForm } from '../../components';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import { convertQueryToValues, customPlaceSchema } from './custom-place-schema';
import { CustomPlaceForm } from './CustomPlaceForm';
import { PlaceSearch } from './PlaceSearch';
import type { PlaceScope } from './usePlaceOptions';

export interface PlacePickerSheetProps {
  title: string;
  scope: PlaceScope;
  initialQuery?: string;
  onSelect: (selection: PlaceSelection) => void;
  onClose: () => void;
}

function getSearchCenter(plan: TripPlan, day: PlanDay | undefined): Coordinates | null {
  const { dayLocations } = plan;
  return day
    ? dayLocations[day.index].main
    : (getDestinationCoordinates(plan) ?? dayLocations[0].main);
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
  const center = useMemo(() => getSearchCenter(plan, scope.day), [plan, scope.day]);
  const [query, setQuery] = useState(initialQuery);
  const [isCustom, setIsCustom] = useState(false);
  const customForm = useZodForm(customPlaceSchema, convertQueryToValues(''));
  const { isDirty } = customForm.formState;
  const closeCustomForm = useConfirmedClose(isDirty, () => setIsCustom(false));

  function openCustomForm(): void {
    customForm.reset(convertQueryToValues(query));
    setIsCustom(true);
  }

  function selectPlace(selection: PlaceSelection): void {
    onClose();
    onSelect(selection);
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
          onSelect={selectPlace}
        />
      ) : (
        <PlaceSearch
          scope={scope}
          center={center}
          query={query}
          onChangeQuery={setQuery}
          onSelect={selectPlace}
          onAddCustomPlace={openCustomForm}
        />
      )}
    </BottomSheet>
  );
}
