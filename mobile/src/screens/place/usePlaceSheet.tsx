import type { PlaceInput } from '@daybyday/core';
import { useState, type ReactElement } from 'react';
import { PlaceSheet, type PlaceSheetProps } from './PlaceSheet';

interface PlaceSheetControl {
  /** Keeps its identity between renders. */
  openPlace: (place: PlaceInput) => void;
  /** The caller renders this. */
  placeSheet: ReactElement | null;
}

/** The sheet keeps its place even if a list recycles the caller for another one. */
export function usePlaceSheet(
  props: Omit<PlaceSheetProps, 'place' | 'onClose'>,
): PlaceSheetControl {
  const [place, setPlace] = useState<PlaceInput | null>(null);
  return {
    openPlace: setPlace,
    placeSheet: place && <PlaceSheet {...props} place={place} onClose={() => setPlace(null)} />,
  };
}
