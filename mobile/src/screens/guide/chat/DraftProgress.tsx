import type { ReactElement } from 'react';
import { useTripPlan } from '../../../hooks/open-trip-hooks';
import { TaskProgress } from './TaskProgress';

interface DraftProgressProps {
  tripId: string;
  /** The first day that the draft lacks. */
  dayIndex: number;
  isRunning?: boolean;
}

/** Renders nothing if the trip has been shortened to the days that are already drafted. */
export function DraftProgress({
  tripId,
  dayIndex,
  isRunning,
}: DraftProgressProps): ReactElement | null {
  const dayCount = useTripPlan(tripId).days.length;
  if (dayIndex >= dayCount) {
    return null;
  }
  // The first request plans every day, and the later ones only fetch them.
  const runningText =
    dayIndex === 0 ? 'Planning your trip' : `Loading day ${dayIndex + 1} of ${dayCount}`;
  const text = isRunning ? runningText : `${dayIndex} of ${dayCount} days drafted`;
  return (
    <TaskProgress
      tripId={tripId}
      task={{ kind: 'draft', dayIndex }}
      label="Draft"
      text={text}
      value={dayIndex}
      max={dayCount}
      isRunning={isRunning}
    />
  );
}
