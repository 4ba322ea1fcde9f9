import { convertToWallClock, type TripPlan } from '@daybyday/core';
import { useCallback, useState } from 'react';
import type { RootParamList } from '../../routes/routes';

interface DayPosition {
  /** The day that the user last went to. `count` changes with each jump. */
  jump: { dayIndex: number; count: number };
  /** The index of the day at the top of the list. */
  visibleIndex: number;
  setVisibleIndex: (dayIndex: number) => void;
  jumpToDay: (dayIndex: number) => void;
}

function findTodayIndex({ days, timezone }: TripPlan): number | undefined {
  const today = convertToWallClock(Date.now(), timezone).date;
  return days.find((day) => day.date === today)?.index;
}

/** Starts at `params.dayId`, else at today, and jumps to the `dayId` of each new `params`. */
export function useDayPosition(plan: TripPlan, params: RootParamList['Itinerary']): DayPosition {
  const requestedIndex = plan.days.find((day) => day.id === params.dayId)?.index;
  const [visibleIndex, setVisibleIndex] = useState(
    () => requestedIndex ?? findTodayIndex(plan) ?? 0,
  );
  const [jump, setJump] = useState({ dayIndex: visibleIndex, count: 0 });
  const [handledParams, setHandledParams] = useState(params);

  const jumpToDay = useCallback((dayIndex: number) => {
    setVisibleIndex(dayIndex);
    setJump(({ count }) => ({ dayIndex, count: count + 1 }));
  }, []);

  if (params !== handledParams) {
    setHandledParams(params);
    if (requestedIndex !== undefined) {
      jumpToDay(requestedIndex);
    }
  }

  return { jump, visibleIndex, setVisibleIndex, jumpToDay };
}
