import { buildPlaceNoteOps, getPlaceNote, type Place } from '@daybyday/core';
import { useState, type ReactElement } from 'react';
import { useTripState } from '../../hooks/open-trip-hooks';
import { NoteSheet } from '../trip/NoteSheet';

export interface PlaceNoteSheetProps {
  tripId: string;
  place: Place;
  onClose: () => void;
}

export function PlaceNoteSheet({ tripId, place, onClose }: PlaceNoteSheetProps): ReactElement {
  const [baseState] = useState(useTripState(tripId));
  return (
    <NoteSheet
      tripId={tripId}
      title={place.name}
      label="Note"
      placeholder="Who recommended it, what to order, when to go"
      note={getPlaceNote(baseState, place)}
      buildRequest={(note) => ({
        description: { code: 'place_note_changed', name: place.name, isRemoved: !note },
        buildOps: (state) => buildPlaceNoteOps(state, baseState, place, note),
      })}
      onClose={onClose}
    />
  );
}
