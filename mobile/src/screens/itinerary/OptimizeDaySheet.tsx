import { optimizeDay, type DayOptimization, type PlanDay } from '@daybyday/core';
import { useMemo, type ReactElement } from 'react';
import { BottomSheet, Button, Card, Text, useRunAction } from '../../components';
import { MoveList } from '../../components/event';
import { usePlatform } from '../../platform/PlatformContext';
import { useFormatters } from '../../format';
import { useCommitChangeSet } from '../../hooks/edit-hooks';
import { useTripState } from '../../hooks/open-trip-hooks';
import { useNow } from '../../hooks/useNow';

export interface OptimizeDaySheetProps {
  tripId: string;
  day: PlanDay;
  onClose: () => void;
}

function OptimizationPreview(optimization: DayOptimization): ReactElement {
  const { moves, savedMinutes, travelMinutesBefore } = optimization;
  const { formatDuration } = useFormatters();
  const travelBefore = formatDuration(travelMinutesBefore);
  const travelAfter = formatDuration(travelMinutesBefore - savedMinutes);
  return (
    <>
      <Card isTinted gap="xs">
        <Text variant="title" color="accent">{`Save ${formatDuration(savedMinutes)}`}</Text>
        <Text variant="caption">
          {`Travel drops from ${travelBefore} to ${travelAfter}. Bookings keep their times.`}
        </Text>
      </Card>
      <Card>
        <MoveList moves={moves} />
      </Card>
    </>
  );
}

/** Shows an order with less travel, and applies it on request. The preview follows a sync. */
export function OptimizeDaySheet({ tripId, day, onClose }: OptimizeDaySheetProps): ReactElement {
  const { haptics } = usePlatform();
  const state = useTripState(tripId);
  const commitChangeSet = useCommitChangeSet(tripId);
  const runAction = useRunAction();
  const now = useNow();
  const optimization = useMemo(
    () => (state.day.get(day.id)?.isDeleted === false ? optimizeDay(state, day.id, now) : null),
    [state, day.id, now],
  );

  async function applyOptimization({ ops }: DayOptimization): Promise<void> {
    onClose();
    await commitChangeSet({
      description: { code: 'day_optimized', dayNumber: day.index + 1 },
      buildOps: () => ops,
    });
    haptics.triggerFeedback('success');
  }

  return (
    <BottomSheet isOpen title={`Optimise Day ${day.index + 1}`} onClose={onClose}>
      {optimization ? (
        <>
          <OptimizationPreview {...optimization} />
          <Button
            label="Use this order"
            size="large"
            onPress={() => runAction(() => applyOptimization(optimization))}
          />
        </>
      ) : (
        <Card gap="xs">
          <Text variant="bodyStrong">No quicker order found</Text>
          <Text variant="caption">
            Only stops with a time and a place can move. Bookings, meal times and opening hours are
            kept.
          </Text>
        </Card>
      )}
      <Button label="Keep my order" variant="outline" size="large" onPress={onClose} />
    </BottomSheet>
  );
}
