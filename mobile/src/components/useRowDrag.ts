import { useEffect, useRef, useState, type ComponentRef, type RefObject } from 'react';
import type { View, ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePlatform } from '../platform/PlatformContext';

export const DRAG_ACTIVATION_DELAY_MS = 300;
const LIFTED_SCALE = 1.03;

export interface RowDragOptions {
  /** Limits the area that lifts a row to this many points from its left edge. */
  handleWidth?: number;
  canDrag: (index: number) => boolean;
  /** Called on each frame of a drag, with a `direction` of -1, 0 or 1. Returns the points scrolled. */
  scrollAtEdge?: (pointerY: number, direction: number) => number;
  onDrop: (fromIndex: number, toIndex: number) => void;
}

/** Relative to the rows' container. */
interface RowBounds {
  top: number;
  bottom: number;
}

export interface ActiveDrag {
  fromIndex: number;
  toIndex: number;
  rowHeight: number;
}

interface RowDrag {
  /** For the view whose children are the rows. */
  containerRef: RefObject<ComponentRef<typeof View> | null>;
  gesture: PanGesture;
  drag: ActiveDrag | null;
  liftedStyle: AnimatedStyle<ViewStyle>;
}

function measureRows(container: ComponentRef<typeof View>): RowBounds[] {
  const originY = container.getBoundingClientRect().top;
  return Array.from(container.children, (row) => {
    const { top, bottom } = row.getBoundingClientRect();
    return { top: top - originY, bottom: bottom - originY };
  });
}

/** The lifted row passes another once its leading edge crosses that row's centre. */
function findDropIndex(rows: RowBounds[], fromIndex: number, offsetY: number): number {
  const { top, bottom } = rows[fromIndex];
  const rowsAbove = rows.filter((row, index) => {
    const leadingEdge = (index < fromIndex ? top : bottom) + offsetY;
    return index !== fromIndex && (row.top + row.bottom) / 2 < leadingEdge;
  });
  return rowsAbove.length;
}

/** Hold-and-drag for a column of rows, with one gesture for all of them. */
export function useRowDrag({
  handleWidth,
  canDrag,
  scrollAtEdge,
  onDrop,
}: RowDragOptions): RowDrag {
  const { haptics } = usePlatform();
  const containerRef = useRef<ComponentRef<typeof View>>(null);
  const [start, setStart] = useState<{ rows: RowBounds[]; fromIndex: number } | null>(null);
  const [toIndex, setToIndex] = useState(0);
  const translationY = useSharedValue(0);
  const pointerY = useSharedValue(0);
  const scrolledY = useSharedValue(0);

  function liftRow(touchY: number): void {
    const rows = containerRef.current ? measureRows(containerRef.current) : [];
    const fromIndex = rows.findIndex(({ bottom }) => touchY < bottom);
    if (fromIndex !== -1 && canDrag(fromIndex)) {
      haptics.triggerFeedback('impact');
      setStart({ rows, fromIndex });
      setToIndex(fromIndex);
    }
  }

  function dropRow(offsetY: number): void {
    setStart(null);
    if (start) {
      onDrop(start.fromIndex, findDropIndex(start.rows, start.fromIndex, offsetY));
    }
  }

  const gesture = usePanGesture({
    activateAfterLongPress: DRAG_ACTIVATION_DELAY_MS,
    hitSlop: handleWidth ? { left: 0, width: handleWidth } : 0,
    onActivate: ({ y }) => {
      'worklet';
      translationY.set(0);
      scrolledY.set(0);
      scheduleOnRN(liftRow, y);
    },
    onUpdate: (event) => {
      'worklet';
      translationY.set(event.translationY);
      pointerY.set(event.absoluteY);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      scheduleOnRN(dropRow, canceled ? 0 : translationY.get() + scrolledY.get());
    },
  });

  useEffect(() => {
    if (!start) {
      return undefined;
    }
    let frameId = requestAnimationFrame(function trackDrag(): void {
      const direction = Math.sign(translationY.get());
      const scrollDirection = start.rows[toIndex + direction] ? direction : 0;
      scrolledY.set(scrolledY.get() + (scrollAtEdge?.(pointerY.get(), scrollDirection) ?? 0));
      const index = findDropIndex(
        start.rows,
        start.fromIndex,
        translationY.get() + scrolledY.get(),
      );
      if (index === toIndex) {
        frameId = requestAnimationFrame(trackDrag);
      } else {
        haptics.triggerFeedback('selection');
        setToIndex(index);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [start, toIndex, scrollAtEdge, haptics, pointerY, scrolledY, translationY]);

  const liftedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: translationY.get() + scrolledY.get() }, { scale: LIFTED_SCALE }],
  }));
  const liftedRow = start?.rows[start.fromIndex];
  const drag = liftedRow
    ? { fromIndex: start.fromIndex, toIndex, rowHeight: liftedRow.bottom - liftedRow.top }
    : null;
  return { containerRef, gesture, drag, liftedStyle };
}
