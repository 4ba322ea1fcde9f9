import type { ReactElement } from 'react';
import { SwipeToDelete } from '../../components';
import { TimelineRow, type TimelineRowProps } from './TimelineRow';

export interface EditableRowProps extends TimelineRowProps {
  /** Among the day's own events. */
  index: number;
  eventCount: number;
  onMove: (toIndex: number) => void;
  onDelete: () => void;
}

export const DRAG_ACTIVATION_DELAY_MS = 300;

/** A long press lifts the row. Without a handler, its release would count as a press. */
function ignoreLongPress(): void {}

/** Adds the swipe gesture to a row, and the screen-reader actions that replace drag and swipe. */
export function EditableRow(props: EditableRowProps): ReactElement {
  const { index, eventCount, onMove, onDelete, ...rowProps } = props;
  const moves = [
    { name: 'moveUp', label: 'Move up', toIndex: index - 1 },
    { name: 'moveDown', label: 'Move down', toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < eventCount);
  const moveActions = moves.map(({ name, label }) => ({ name, label }));
  return (
    <SwipeToDelete itemName={rowProps.entry.event.title} onDelete={onDelete}>
      {({ accessibilityActions = [], onAccessibilityAction }) => (
        <TimelineRow
          {...rowProps}
          delayLongPress={DRAG_ACTIVATION_DELAY_MS}
          onLongPress={ignoreLongPress}
          accessibilityActions={[...moveActions, ...accessibilityActions]}
          onAccessibilityAction={(event) => {
            const move = moves.find(({ name }) => name === event.nativeEvent.actionName);
            if (move) {
              onMove(move.toIndex);
            } else {
              onAccessibilityAction?.(event);
            }
          }}
        />
      )}
    </SwipeToDelete>
  );
}
