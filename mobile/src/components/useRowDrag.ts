import { useEffect, useRef, useState, type ComponentRef, type RefObject } from 'react';
import type { View, ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePlatform } from '../platform/PlatformContext';

export const DRAG_ACTIVATION_DELAY_MS = 300;
/** A finger that lands on a handle starts to move at once. */
const HANDLE_ACTIVATION_DELAY_MS = 20;
const LIFTED_SCALE = 1.03;

export interface RowDragOptions {
  isEnabled: boolean;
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

interface Lift {
  rows: RowBounds[];
  fromIndex: number;
  /** Summed here, because JavaScript can read a shared value before its own last write reaches it. */
  scrollDistance: number;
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
function findDropIndex({ rows, fromIndex, scrollDistance }: Lift, offsetY: number): number {
  const { top, bottom } = rows[fromIndex];
  const rowsAbove = rows.filter((row, index) => {
    const leadingEdge = (index < fromIndex ? top : bottom) + offsetY + scrollDistance;
    return index !== fromIndex && (row.top + row.bottom) / 2 < leadingEdge;
  });
  return rowsAbove.length;
}

/** Hold-and-drag for a column of rows, with one gesture for all of them. */
export function useRowDrag({
  isEnabled,
  handleWidth,
  canDrag,
  scrollAtEdge,
  onDrop,
}: RowDragOptions): RowDrag {
  const { haptics } = usePlatform();
  const containerRef = useRef<ComponentRef<typeof View>>(null);
  // The UI thread calls the functions of an earlier render if a release follows the lift closely.
  const liftRef = useRef<Lift | null>(null);
  const [drag, setDrag] = useState<ActiveDrag | null>(null);
  const translationY = useSharedValue(0);
  const pointerY = useSharedValue(0);
  const scrolledY = useSharedValue(0);

  function liftRow(touchY: number): void {
    const rows = containerRef.current ? measureRows(containerRef.current) : [];
    const fromIndex = rows.findIndex(({ bottom }) => touchY < bottom);
    if (fromIndex !== -1 && canDrag(fromIndex)) {
      const { top, bottom } = rows[fromIndex];
      haptics.triggerFeedback('impact');
      liftRef.current = { rows, fromIndex, scrollDistance: 0 };
      setDrag({ fromIndex, toIndex: fromIndex, rowHeight: bottom - top });
    }
  }

  function dropRow(offsetY: number, isCancelled: boolean): void {
    const lift = liftRef.current;
    liftRef.current = null;
    setDrag(null);
    if (lift) {
      onDrop(lift.fromIndex, isCancelled ? lift.fromIndex : findDropIndex(lift, offsetY));
    }
  }

  const gesture = usePanGesture({
    enabled: isEnabled,
    activateAfterLongPress: handleWidth ? HANDLE_ACTIVATION_DELAY_MS : DRAG_ACTIVATION_DELAY_MS,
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
      scheduleOnRN(dropRow, translationY.get(), canceled);
    },
  });

  useEffect(() => {
    const lift = liftRef.current;
    if (!drag || !lift) {
      return undefined;
    }
    let frameId = requestAnimationFrame(function trackDrag(): void {
      if (liftRef.current !== lift) {
        return;
      }
      const direction = Math.sign(translationY.get());
      const scrollDirection = lift.rows[drag.toIndex + direction] ? direction : 0;
      lift.scrollDistance += scrollAtEdge?.(pointerY.get(), scrollDirection) ?? 0;
      scrolledY.set(lift.scrollDistance);
      const toIndex = findDropIndex(lift, translationY.get());
      if (toIndex === drag.toIndex) {
        frameId = requestAnimationFrame(trackDrag);
      } else {
        haptics.triggerFeedback('selection');
        setDrag({ ...drag, toIndex });
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [drag, scrollAtEdge, haptics, pointerY, scrolledY, translationY]);

  const liftedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: translationY.get() + scrolledY.get() }, { scale: LIFTED_SCALE }],
  }));
  return { containerRef, gesture, drag, liftedStyle };
}
