import { getEntryKey, type TimelineEntry } from '@daybyday/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SortableRows, type RowDragOptions } from '../../components';
import { RADII, SPACING, useTheme } from '../../theme';
import { EditableRow } from './EditableRow';
import type { EventLeg } from './LegSheet';
import { TimelineRow } from './TimelineRow';
import { TravelLine } from './TravelLine';
import { useEventActions } from './useEventActions';

export interface SortableEntriesProps extends Pick<RowDragOptions, 'scrollAtEdge'> {
  entries: readonly TimelineEntry[];
  tripId: string;
  tripTimezone: string;
  onEditLeg: (eventLeg: EventLeg) => void;
}

/** Leaves out the entries that are carried from another day. */
function listOwnEventIds(entries: readonly TimelineEntry[]): string[] {
  return entries.filter((entry) => entry.kind === 'event').map((entry) => entry.event.id);
}

/** A day's entries for an editor: hold a row to drag it, or swipe it to delete it. */
export function SortableEntries(props: SortableEntriesProps): ReactElement {
  const { entries, tripId, tripTimezone, scrollAtEdge, onEditLeg } = props;
  const { colors } = useTheme();
  const { moveEvent } = useEventActions(tripId);
  const eventIds = listOwnEventIds(entries);

  function renderEntry(entry: TimelineEntry, isSorting: boolean): ReactElement {
    const { event, travel: leg } = entry;
    const rowProps = { entry, tripId, tripTimezone };
    return (
      <>
        {leg && (
          <TravelLine
            event={event}
            travel={leg}
            previousEntry={entries[entries.indexOf(entry) - 1]}
            isHidden={isSorting}
            onEdit={onEditLeg}
          />
        )}
        {entry.kind === 'event' ? (
          <View style={[styles.draggableRow, { backgroundColor: colors.surface }]}>
            <EditableRow
              {...rowProps}
              canMoveUp={event.id !== eventIds.at(0)}
              canMoveDown={event.id !== eventIds.at(-1)}
            />
          </View>
        ) : (
          <TimelineRow {...rowProps} />
        )}
      </>
    );
  }

  return (
    <SortableRows
      items={entries}
      getKey={getEntryKey}
      canDrag={({ kind }) => kind === 'event'}
      renderItem={renderEntry}
      scrollAtEdge={scrollAtEdge}
      onMove={({ event }, sortedEntries) =>
        moveEvent(event, listOwnEventIds(sortedEntries).indexOf(event.id))
      }
    />
  );
}

const styles = StyleSheet.create({
  draggableRow: {
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.sm,
  },
});
