import { findTripPlace, type PlaceInput } from '@daybyday/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useMemo } from 'react';
import type { ButtonProps } from '../../components';
import { useTripState } from '../../hooks/open-trip-hooks';
import { usePlaceActions } from './usePlaceActions';

/** Returns the props of a button that saves `place`, or unsaves it if it is saved. */
export function useSaveToggle(tripId: string, place: PlaceInput): ButtonProps {
  const state = useTripState(tripId);
  const { savePlace, unsavePlace } = usePlaceActions(tripId);
  const copy = useMemo(() => findTripPlace(state, place), [state, place]);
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
