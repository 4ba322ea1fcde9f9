import { dequal } from 'dequal';
import { memo, type ReactElement } from 'react';
import { DRAG_ACTIVATION_DELAY_MS, SwipeToDelete } from '../../components';
import { TimelineRow, type TimelineRowProps } from './TimelineRow';
import { useEventActions } from './useEventActions';

export interface EditableRowProps extends TimelineRowProps {
  canMoveUp: boolean;
  canMoveDown: boolean;
}

const MOVES = [
  { name: 'moveUp', label: 'Move up', offset: -1 },
  { name: 'moveDown', label: 'Move down', offset: 1 },
];

/** A long press lifts the row. Without a handler, its release would count as a press. */
function ignoreLongPress(): void {}

/**
 * Adds the swipe gesture to a row, and the screen-reader actions that replace drag and swipe. Its
 * props are compared by value, because an edit or a sync rebuilds every entry of the day.
 */
export const EditableRow = memo(function EditableRow(props: EditableRowProps): ReactElement {
  const { canMoveUp, canMoveDown, ...rowProps } = props;
  const { event } = rowProps.entry;
  const { shiftEvent, deleteEvent } = useEventActions(rowProps.tripId);
  const moves = MOVES.filter(({ offset }) => (offset < 0 ? canMoveUp : canMoveDown));
  const moveActions = moves.map(({ name, label }) => ({ name, label }));
  return (
    <SwipeToDelete itemName={event.title} onDelete={() => deleteEvent(event)}>
      {({ accessibilityActions = [], onAccessibilityAction }) => (
        <TimelineRow
          {...rowProps}
          delayLongPress={DRAG_ACTIVATION_DELAY_MS}
          onLongPress={ignoreLongPress}
          accessibilityActions={[...moveActions, ...accessibilityActions]}
          onAccessibilityAction={(action) => {
            const move = moves.find(({ name }) => name === action.nativeEvent.actionName);
            if (move) {
              shiftEvent(event, move.offset);
            } else {
              onAccessibilityAction?.(action);
            }
          }}
        />
      )}
    </SwipeToDelete>
  );
}, dequal);
