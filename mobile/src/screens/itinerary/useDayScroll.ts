import { convertToWallClock, type DayTimeline, type TripPlan } from '@daybyday/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';
import type { RootParamList } from '../../navigation/routes';

/** An animated ref, so that a drag near the list's edge can scroll it from the UI thread. */
export type DayListRef = AnimatedRef<FlashListRef<DayTimeline>>;

interface DayScroll {
  listRef: DayListRef;
  initialIndex: number;
  /** The index of the day at the top of the list. */
  visibleIndex: number;
  setVisibleIndex: (dayIndex: number) => void;
  scrollToDay: (dayIndex: number) => void;
}

function findTodayIndex({ days, timezone }: TripPlan): number | undefined {
  const today = convertToWallClock(Date.now(), timezone).date;
  return days.find((day) => day.date === today)?.index;
}

/** The list opens at `params.dayId`, else at today, and goes to the `dayId` of each new `params`. */
export function useDayScroll(plan: TripPlan, params: RootParamList['Itinerary']): DayScroll {
  const listRef = useAnimatedRef<FlashListRef<DayTimeline>>();
  const requestedIndex = plan.days.find((day) => day.id === params.dayId)?.index;
  const [initialIndex] = useState(() => requestedIndex ?? findTodayIndex(plan) ?? 0);
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);
  const handledParams = useRef(params);

  const scrollToDay = useCallback(
    (dayIndex: number) => {
      setVisibleIndex(dayIndex);
      listRef.current?.scrollToIndex({ index: dayIndex, animated: false });
    },
    [listRef],
  );

  useEffect(() => {
    if (params !== handledParams.current && requestedIndex !== undefined) {
      scrollToDay(requestedIndex);
    }
    handledParams.current = params;
  }, [params, requestedIndex, scrollToDay]);

  return { listRef, initialIndex, visibleIndex, setVisibleIndex, scrollToDay };
}
