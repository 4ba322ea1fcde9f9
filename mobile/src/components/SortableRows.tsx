import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type CSSStyle } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../theme';
import { useRowDrag, type ActiveDrag, type RowDragOptions } from './useRowDrag';

export interface SortableRowsProps<Item> extends Pick<
  RowDragOptions,
  'handleWidth' | 'scrollAtEdge'
> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  canDrag: (item: Item) => boolean;
  /** `isSorting` holds from the lift of any row until `onMove` has finished. */
  renderItem: (item: Item, isSorting: boolean) => ReactElement;
  /** The rows show `sortedItems` until this has finished, and `items` after it. */
  onMove: (movedItem: Item, sortedItems: Item[]) => void | Promise<void>;
}

/** Returns the style that moves the row at `index` out of the lifted row's way. */
function getShiftStyle(
  { fromIndex, toIndex, rowHeight }: ActiveDrag,
  index: number,
): CSSStyle<ViewStyle> {
  const isPassed = Math.min(fromIndex, toIndex) <= index && index <= Math.max(fromIndex, toIndex);
  return {
    transform: [{ translateY: isPassed ? Math.sign(fromIndex - toIndex) * rowHeight : 0 }],
    transitionProperty: 'transform',
    transitionDuration: ANIMATION_DURATION_MS,
  };
}

/** Rows that the user holds and drags into another order. A row at rest costs only one view. */
export function SortableRows<Item>(props: SortableRowsProps<Item>): ReactElement {
  const { items, getKey, canDrag, renderItem, onMove, ...dragOptions } = props;
  // From the lift on, a sync must not change which item an index names.
  const [frozenItems, setFrozenItems] = useState<readonly Item[] | null>(null);
  const [dropCount, setDropCount] = useState(0);
  const shownItems = frozenItems ?? items;

  async function dropItem(fromIndex: number, toIndex: number): Promise<void> {
    const sortedItems = [...shownItems];
    sortedItems.splice(toIndex, 0, ...sortedItems.splice(fromIndex, 1));
    setDropCount(dropCount + 1);
    setFrozenItems(sortedItems);
    if (fromIndex !== toIndex) {
      await onMove(sortedItems[toIndex], sortedItems);
    }
    setFrozenItems(null);
  }

  const { containerRef, gesture, drag, liftedStyle } = useRowDrag({
    ...dragOptions,
    isEnabled: shownItems.some(canDrag),
    canDrag: (index) => frozenItems === null && canDrag(items[index]),
    onDrop: dropItem,
  });
  if (drag && frozenItems === null) {
    setFrozenItems(items);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View ref={containerRef} collapsable={false} aria-busy={drag !== null}>
        {shownItems.map((item, index) => (
          // A view keeps a detached animated style, so the key replaces the views after a drop.
          <Animated.View
            key={`${getKey(item)}/${dropCount}`}
            style={
              drag &&
              (index === drag.fromIndex ? [styles.lifted, liftedStyle] : getShiftStyle(drag, index))
            }
          >
            {renderItem(item, frozenItems !== null)}
          </Animated.View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  lifted: { zIndex: 2 },
});
