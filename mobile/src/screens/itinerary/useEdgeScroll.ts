import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type ComponentRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { RowDragOptions } from '../../components';

interface EdgeScroll<Item> extends Required<Pick<RowDragOptions, 'scrollAtEdge'>> {
  listRef: RefObject<FlashListRef<Item> | null>;
  /** For the view that the list fills. */
  viewportRef: RefObject<ComponentRef<typeof View> | null>;
}

const EDGE_HEIGHT = 72;
const POINTS_PER_FRAME = 10;

/** Scrolls a list while a row is dragged towards its top or bottom edge. */
export function useEdgeScroll<Item>(): EdgeScroll<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const viewportRef = useRef<ComponentRef<typeof View>>(null);
  // The list reports its offset some frames late, so consecutive steps continue from this one.
  const targetOffset = useRef<number | null>(null);

  const scrollAtEdge = useCallback((pointerY: number, direction: number) => {
    const list = listRef.current;
    const { top = 0, bottom = 0 } = viewportRef.current?.getBoundingClientRect() ?? {};
    const edgeDistance = direction < 0 ? pointerY - top : bottom - pointerY;
    if (!list || direction === 0 || edgeDistance > EDGE_HEIGHT) {
      targetOffset.current = null;
      return 0;
    }
    const offset = targetOffset.current ?? list.getAbsoluteLastScrollOffset();
    const maxOffset = list.getChildContainerDimensions().height - (bottom - top);
    const step = direction * POINTS_PER_FRAME;
    targetOffset.current = Math.max(Math.min(offset + step, maxOffset), 0);
    list.scrollToOffset({ offset: targetOffset.current, animated: false });
    return targetOffset.current - offset;
  }, []);

  return { listRef, viewportRef, scrollAtEdge };
}
