import { getDayTimeline, type PlanDay, type TripPlan } from '@daybyday/core';
import type { ViewToken } from '@shopify/flash-list';
import {
  memo,
  startTransition,
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScreenList, Stack, Text, useBusyAction, useScreenContentStyle } from '../../components';
import { describeDayDestination } from '../../format/describe-route';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useUserData } from '../../hooks/session-hooks';
import { useAverageHighTemperatures } from '../../hooks/useDayClimates';
import { SPACING } from '../../theme';
import { DaySection } from './DaySection';
import { DaySheets, type DaySheetState } from './DaySheets';
import { EmptyPlanCard } from './EmptyPlanCard';
import { LegSheet, type EventLeg } from './LegSheet';
import { useEdgeScroll } from './useEdgeScroll';

export interface DayListProps {
  plan: TripPlan;
  /** The index of the day at which the list opens. */
  initialIndex: number;
  onVisibleIndexChange: (dayIndex: number) => void;
}

/** The header, the toolbar and a day's heading. The first frame has only the rows that fit below. */
const MIN_HEIGHT_ABOVE_ROWS = 210;
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 10, minimumViewTime: 50 };
/** One day can fill the screen, and the list would mount two before it shows any. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 1 };

export const DayList = memo(function DayList(props: DayListProps): ReactElement {
  const { plan, initialIndex, onVisibleIndexChange } = props;
  const { sync } = useUserData();
  const { runAction, isBusy: isRefreshing } = useBusyAction();
  const { listRef, viewportRef, scrollAtEdge } = useEdgeScroll<PlanDay>();
  const [isLoaded, setIsLoaded] = useState(false);
  const lastIndex = plan.days.length - 1;
  // The earlier days are prepended after the first frame, and the list keeps its position.
  const firstIndex = isLoaded ? 0 : Math.min(initialIndex, lastIndex);
  const days = useMemo(() => plan.days.slice(firstIndex), [plan.days, firstIndex]);
  const visibleHeight = useWindowDimensions().height - MIN_HEIGHT_ABOVE_ROWS;
  const averageHighsC = useAverageHighTemperatures(plan);
  const [sheetState, setSheetState] = useState<DaySheetState | null>(null);
  const [editedLeg, setEditedLeg] = useState<EventLeg | null>(null);
  const [listHeight, setListHeight] = useState(0);
  const canEdit = useCanEdit(plan.id);
  const isPlanEmpty = plan.days.every((day) => day.events.length === 0);
  const { paddingBottom, ...contentStyle } = useScreenContentStyle();
  // The last day fills the list, so that it too can be scrolled to the top.
  const lastDayStyle = { minHeight: listHeight, paddingBottom };

  // Between the prepending and its scroll event, the list reports the first day as visible.
  const hasScrolled = useRef(false);
  const reportVisibleDay = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<PlanDay>[] }) => {
      const day = viewableItems.at(0)?.item;
      if (day && hasScrolled.current) {
        onVisibleIndexChange(day.index);
      }
    },
    [onVisibleIndexChange],
  );

  return (
    <Stack
      ref={viewportRef}
      isFlexible
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
    >
      <ScreenList
        ref={listRef}
        contentContainerStyle={contentStyle}
        data={days}
        keyExtractor={(day) => day.id}
        renderItem={({ item: day }) => (
          <View style={day.index === lastIndex && lastDayStyle}>
            {day.index === 0 && isPlanEmpty && <EmptyPlanCard tripId={plan.id} />}
            <DaySection
              timeline={getDayTimeline(plan, day.index)}
              renderedHeight={isLoaded ? Infinity : visibleHeight}
              tripId={plan.id}
              tripTimezone={plan.timezone}
              destinationText={describeDayDestination(plan, day)}
              averageHighC={averageHighsC[day.index]}
              scrollAtEdge={scrollAtEdge}
              onOpenSheet={setSheetState}
              onEditLeg={setEditedLeg}
            />
            {day.index === lastIndex && canEdit && !isPlanEmpty && (
              <Text variant="caption" align="center" style={styles.hint}>
                Hold an event to move it. Swipe left to delete it.
              </Text>
            )}
          </View>
        )}
        overrideProps={OVERRIDE_PROPS}
        drawDistance={isLoaded ? undefined : 0}
        onLoad={() => startTransition(() => setIsLoaded(true))}
        onScroll={() => (hasScrolled.current = true)}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={reportVisibleDay}
        refreshing={isRefreshing}
        onRefresh={() => runAction(() => sync.syncTrip(plan.id))}
      />
      {sheetState && <DaySheets tripId={plan.id} state={sheetState} onChange={setSheetState} />}
      {editedLeg && <LegSheet {...editedLeg} onClose={() => setEditedLeg(null)} />}
    </Stack>
  );
});

const styles = StyleSheet.create({
  hint: { padding: SPACING.lg },
});
