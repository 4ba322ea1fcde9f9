import { getEntryKey, type TimelineEntry } from '@daybyday/core';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';
import { usePlatform } from '../../platform/PlatformContext';
import { ANIMATION_DURATION_MS, RADII, SPACING, useTheme } from '../../theme';
import { DRAG_ACTIVATION_DELAY_MS, EditableRow } from './EditableRow';
import type { EventLeg } from './LegSheet';
import { TimelineRow } from './TimelineRow';
import { TravelLine } from './TravelLine';
import type { DayListRef } from './useDayScroll';
import { useEventActions } from './useEventActions';

export interface SortableEntriesProps {
  entries: readonly TimelineEntry[];
  tripId: string;
  tripTimezone: string;
  listRef: DayListRef;
  onEditLeg: (eventLeg: EventLeg) => void;
}

interface PendingDrop {
  /** In the order of the drop. */
  entries: TimelineEntry[];
  /** Resolves once the move is stored or refused. */
  completion: Promise<void>;
}

/** Leaves out the entries that are carried from another day. */
function listOwnEventIds(entries: readonly TimelineEntry[]): string[] {
  return entries.filter((entry) => entry.kind === 'event').map((entry) => entry.event.id);
}

/** A day's entries for an editor: hold a row to drag it, or swipe it to delete it. */
export const SortableEntries = memo(function SortableEntries(
  props: SortableEntriesProps,
): ReactElement {
  const { entries, tripId, tripTimezone, listRef, onEditLeg } = props;
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  const { moveEvent } = useEventActions(tripId);
  const [isDragging, setIsDragging] = useState(false);
  const [pendingDrop, setPendingDrop] = useState<PendingDrop | null>(null);
  const eventIds = listOwnEventIds(entries);

  // The grid moves its rows only when the order of `data` changes. It must therefore render the
  // order of the drop first, or a refused row would not return.
  useEffect(() => {
    pendingDrop?.completion.then(() => setPendingDrop(null));
  }, [pendingDrop]);

  function startDrag(): void {
    haptics.triggerFeedback('impact');
    setIsDragging(true);
  }

  function finishDrag({
    data,
    fromIndex,
    toIndex,
  }: SortableGridDragEndParams<TimelineEntry>): void {
    setIsDragging(false);
    if (fromIndex !== toIndex) {
      const { event } = data[toIndex];
      const completion = moveEvent(event, listOwnEventIds(data).indexOf(event.id));
      setPendingDrop({ entries: data, completion });
    }
  }

  function renderEntry({ item: entry }: { item: TimelineEntry }): ReactElement {
    const { event, travel: leg } = entry;
    const rowProps = { entry, tripId, tripTimezone };
    return (
      <View>
        {leg && (
          <TravelLine
            travel={leg}
            previousEntry={entries[entries.indexOf(entry) - 1]}
            isHidden={isDragging || pendingDrop !== null}
            onPress={() => onEditLeg({ event, leg })}
          />
        )}
        {entry.kind === 'event' ? (
          <Sortable.Handle style={[styles.handle, { backgroundColor: colors.surface }]}>
            <EditableRow
              {...rowProps}
              canMoveUp={entry.event.id !== eventIds.at(0)}
              canMoveDown={entry.event.id !== eventIds.at(-1)}
            />
          </Sortable.Handle>
        ) : (
          <Sortable.Handle mode="fixed-order">
            <TimelineRow {...rowProps} />
          </Sortable.Handle>
        )}
      </View>
    );
  }

  return (
    <Sortable.Grid
      data={pendingDrop?.entries ?? [...entries]}
      keyExtractor={getEntryKey}
      renderItem={renderEntry}
      customHandle
      scrollableRef={listRef}
      overDrag="vertical"
      enableActiveItemSnap={false}
      activeItemScale={1.03}
      dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
      activationAnimationDuration={ANIMATION_DURATION_MS}
      dropAnimationDuration={ANIMATION_DURATION_MS}
      onDragStart={startDrag}
      onOrderChange={() => haptics.triggerFeedback('selection')}
      onDragEnd={finishDrag}
    />
  );
});

const styles = StyleSheet.create({
  handle: { marginHorizontal: -SPACING.sm, paddingHorizontal: SPACING.sm, borderRadius: RADII.sm },
});
