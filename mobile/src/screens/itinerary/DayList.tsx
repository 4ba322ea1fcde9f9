import { buildDayTimelines, type DayTimeline, type TripPlan } from '@daybyday/core';
import type { ViewToken } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenList, Stack, Text, useBusyAction, useScreenContentStyle } from '../../components';
import { describeDayDestination } from '../../format/describe-route';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useUserData } from '../../hooks/session-hooks';
import { useAverageHighTemperatures } from '../../hooks/useAverageHighTemperatures';
import { SPACING } from '../../theme';
import { DaySection } from './DaySection';
import { DaySheets, type DaySheetState } from './DaySheets';
import { EmptyPlanCard } from './EmptyPlanCard';
import { LegSheet, type EventLeg } from './LegSheet';
import type { DayListRef } from './useDayScroll';

export interface DayListProps {
  plan: TripPlan;
  listRef: DayListRef;
  isPositioned: boolean;
  onLoad: () => void;
  onVisibleIndexChange: (dayIndex: number) => void;
}

const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 10, minimumViewTime: 50 };
/** One day can fill the screen, and the list would mount two before it shows any. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 1 };

export const DayList = memo(function DayList(props: DayListProps): ReactElement {
  const { plan, listRef, isPositioned, onLoad, onVisibleIndexChange } = props;
  const { sync } = useUserData();
  const { runAction, isBusy: isRefreshing } = useBusyAction();
  const timelines = useMemo(() => buildDayTimelines(plan), [plan]);
  const averageHighs = useAverageHighTemperatures(plan);
  const [sheetState, setSheetState] = useState<DaySheetState | null>(null);
  const [editedLeg, setEditedLeg] = useState<EventLeg | null>(null);
  const [listHeight, setListHeight] = useState(0);
  const canEdit = useCanEdit(plan.id);
  const lastIndex = timelines.length - 1;
  const isPlanEmpty = plan.days.every((day) => day.events.length === 0);
  const { paddingBottom, ...contentStyle } = useScreenContentStyle();
  // The last day fills the list, so that it too can be scrolled to the top.
  const lastDayStyle = { minHeight: listHeight, paddingBottom };

  const reportVisibleDay = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<DayTimeline>[] }) => {
      const dayIndex = viewableItems.at(0)?.index ?? null;
      if (isPositioned && dayIndex !== null) {
        onVisibleIndexChange(dayIndex);
      }
    },
    [isPositioned, onVisibleIndexChange],
  );

  return (
    <Stack
      isFlexible
      style={!isPositioned && styles.hidden}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
    >
      <ScreenList
        ref={listRef}
        contentContainerStyle={contentStyle}
        data={timelines}
        keyExtractor={({ day }) => day.id}
        renderItem={({ item, index }) => (
          <View style={index === lastIndex && lastDayStyle}>
            <DaySection
              timeline={item}
              tripId={plan.id}
              tripTimezone={plan.timezone}
              destinationText={describeDayDestination(plan, item.day)}
              averageHighC={averageHighs[index]}
              listRef={listRef}
              onOpenSheet={setSheetState}
              onEditLeg={setEditedLeg}
            />
            {index === lastIndex && canEdit && !isPlanEmpty && (
              <Text variant="caption" align="center" style={styles.hint}>
                Hold an event to move it. Swipe left to delete it.
              </Text>
            )}
          </View>
        )}
        ListHeaderComponent={isPlanEmpty ? <EmptyPlanCard tripId={plan.id} /> : null}
        overrideProps={OVERRIDE_PROPS}
        onLoad={onLoad}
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
  hidden: { opacity: 0 },
  hint: { padding: SPACING.lg },
});
