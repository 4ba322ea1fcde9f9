import { findTripPlace, type Place, type PlaceInput } from '@daybyday/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useMemo } from 'react';
import type { ButtonProps, IconComponent } from '../../components';
import { useTripState } from '../../hooks/open-trip-hooks';
import { usePlaceActions } from './usePlaceActions';

type SaveButtonProps = ButtonProps & { icon: IconComponent };

/** Returns the props of a button that saves or unsaves `place`. `copy` is the trip's record of it. */
export function useSaveButtonProps(
  tripId: string,
  place: PlaceInput,
  copy: Place | undefined,
): SaveButtonProps {
  const { savePlace, unsavePlace } = usePlaceActions(tripId);
  const isSaved = copy?.savedByUser ?? false;
  return {
    role: 'checkbox',
    'aria-checked': isSaved,
    'aria-label': `Save ${place.name}`,
    label: isSaved ? 'Saved' : 'Save',
    icon: isSaved ? BookmarkCheck : Bookmark,
    variant: isSaved ? 'tonal' : 'outline',
    onPress: () => (copy?.savedByUser ? unsavePlace(copy) : savePlace(place)),
  };
}

/** Like `useSaveButtonProps`, but searches the trip for the copy, which is too slow for list rows. */
export function useSaveToggle(tripId: string, place: PlaceInput): SaveButtonProps {
  const state = useTripState(tripId);
  const copy = useMemo(() => findTripPlace(state, place), [state, place]);
  return useSaveButtonProps(tripId, place, copy);
}
