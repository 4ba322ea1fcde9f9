import { convertToWallClock, type DayTimeline, type TripPlan } from '@daybyday/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';
import type { RootParamList } from '../../routes/routes';

/** An animated ref, so that a drag near the list's edge can scroll it from the UI thread. */
export type DayListRef = AnimatedRef<FlashListRef<DayTimeline>>;

interface DayScroll {
  listRef: DayListRef;
  /** False until the list has reached the day at which it opens. */
  isPositioned: boolean;
  /** The index of the day at the top of the list. */
  visibleIndex: number;
  setVisibleIndex: (dayIndex: number) => void;
  scrollToDay: (dayIndex: number) => void;
  scrollToInitialDay: () => void;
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
  const [isPositioned, setIsPositioned] = useState(initialIndex === 0);
  const handledParams = useRef(params);

  const scrollToDay = useCallback(
    async (dayIndex: number) => {
      setVisibleIndex(dayIndex);
      await listRef.current?.scrollToIndex({ index: dayIndex, animated: false });
    },
    [listRef],
  );

  // FlashList 2.3's `initialScrollIndex` lands on the wrong item when items are as tall as a full day.
  const scrollToInitialDay = useCallback(async () => {
    if (initialIndex > 0) {
      await scrollToDay(initialIndex);
      setIsPositioned(true);
    }
  }, [initialIndex, scrollToDay]);

  useEffect(() => {
    if (params !== handledParams.current && requestedIndex !== undefined) {
      scrollToDay(requestedIndex);
    }
    handledParams.current = params;
  }, [params, requestedIndex, scrollToDay]);

  return { listRef, isPositioned, visibleIndex, setVisibleIndex, scrollToDay, scrollToInitialDay };
}
