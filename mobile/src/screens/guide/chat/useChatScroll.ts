import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { ChatRow } from './chat-rows';

interface ChatScroll {
  listRef: RefObject<FlashListRef<ChatRow> | null>;
  initialIndex: number;
  /** Centres the row with this key. */
  scrollToRow: (key: string) => void;
}

/** The list opens at the start of the latest turn, and goes to the start of each new one. */
export function useChatScroll(rows: readonly ChatRow[]): ChatScroll {
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const animated = !useReducedMotion();
  const turnIndex = rows.map((row) => row.isTurnStart).lastIndexOf(true);
  const turnKey = rows[turnIndex].key;
  const [initialIndex] = useState(turnIndex);
  const shownTurnKey = useRef(turnKey);

  useEffect(() => {
    if (turnKey !== shownTurnKey.current) {
      shownTurnKey.current = turnKey;
      listRef.current?.scrollToIndex({ index: turnIndex, animated });
    }
  }, [animated, turnIndex, turnKey]);

  function scrollToRow(key: string): void {
    const index = rows.findIndex((row) => row.key === key);
    listRef.current?.scrollToIndex({ index, animated, viewPosition: 0.5 });
  }

  return { listRef, initialIndex, scrollToRow };
}
