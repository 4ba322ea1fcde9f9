import { getPlaceNote, type Place } from '@daybyday/core';
import { useState, type ReactElement } from 'react';
import { useOpenTrip } from '../../hooks/open-trip-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { NotePreview } from '../NotePreview';
import { PlaceNoteSheet } from './PlaceNoteSheet';

export interface PlaceNoteProps {
  tripId: string;
  place: Place;
}

/** The note of `place`. A press opens it in a sheet. */
export function PlaceNote({ tripId, place }: PlaceNoteProps): ReactElement {
  const note = useOpenTrip(tripId, ({ state }) => getPlaceNote(state, place));
  const canEdit = useCanEdit(tripId);
  // A list can recycle this component for another place while the sheet is open.
  const [openPlace, setOpenPlace] = useState<Place | null>(null);
  return (
    <>
      {(canEdit || note !== '') && (
        <NotePreview subject={place.name} note={note} onPress={() => setOpenPlace(place)} />
      )}
      {openPlace && (
        <PlaceNoteSheet tripId={tripId} place={openPlace} onClose={() => setOpenPlace(null)} />
      )}
    </>
  );
}
