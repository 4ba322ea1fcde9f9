import { buildUpdateOps, type PlanDay } from '@daybyday/core';
import type { ReactElement } from 'react';
import { NoteSheet } from '../../components/trip/NoteSheet';
import { useFormatters } from '../../format';
import { useTripState } from '../../hooks/open-trip-hooks';

export interface DayNoteSheetProps {
  tripId: string;
  day: PlanDay;
  onClose: () => void;
}

export function DayNoteSheet({ tripId, day, onClose }: DayNoteSheetProps): ReactElement {
  const { formatDayTitle } = useFormatters();
  // `day` is as old as the menu that opened this sheet.
  const currentNote = useTripState(tripId).day.get(day.id)?.note ?? '';
  return (
    <NoteSheet
      tripId={tripId}
      title={formatDayTitle(day)}
      label="Note for the day"
      placeholder="What to bring, who to call, a plan for rain"
      note={currentNote}
      buildRequest={(note) => ({
        description: { code: 'day_note_changed', dayNumber: day.index + 1, isRemoved: !note },
        buildOps: (state) => buildUpdateOps(state, 'day', day.id, { note }),
      })}
      onClose={onClose}
    />
  );
}
