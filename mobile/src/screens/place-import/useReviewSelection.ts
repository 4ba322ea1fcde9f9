import {
  listReviewItems,
  resolveReviewItem,
  REVIEW_GROUPS,
  type PlaceImportResponse,
  type PlaceInput,
  type ReviewGroup,
  type ReviewItem,
} from '@daybyday/core';
import { useMemo, useState } from 'react';
import { useTripState } from '../../hooks/open-trip-hooks';

export interface ReviewSection {
  group: ReviewGroup;
  items: ReviewItem[];
}

interface ReviewSelection {
  /** Each section that has items, followed by them. */
  rows: (ReviewSection | ReviewItem)[];
  selectedIndexes: ReadonlySet<number>;
  listSelectedPlaces: () => PlaceInput[];
  /** Ignores the items that have no place. */
  selectItems: (items: readonly ReviewItem[], isSelected: boolean) => void;
  /** Also selects `item`. */
  resolveItem: (item: ReviewItem, place: PlaceInput) => void;
}

function listRows(allItems: readonly ReviewItem[]): ReviewSelection['rows'] {
  return REVIEW_GROUPS.flatMap((group) => {
    const items = allItems.filter((item) => item.group === group);
    return items.length > 0 ? [{ group, items }, ...items] : [];
  });
}

/** Starts with the places near the trip selected. The rows stay in place during a sync. */
export function useReviewSelection(
  tripId: string,
  response: PlaceImportResponse,
  onEdit: () => void,
): ReviewSelection {
  const state = useTripState(tripId);
  const [items, setItems] = useState(() => listReviewItems(state, response));
  const [selectedIndexes, setSelectedIndexes] = useState<ReadonlySet<number>>(
    () => new Set(items.filter(({ group }) => group === 'near').map(({ index }) => index)),
  );

  function selectItems(changedItems: readonly ReviewItem[], isSelected: boolean): void {
    onEdit();
    setSelectedIndexes((previousIndexes) => {
      const indexes = new Set(previousIndexes);
      for (const { index, place } of changedItems) {
        if (isSelected && place) {
          indexes.add(index);
        } else {
          indexes.delete(index);
        }
      }
      return indexes;
    });
  }

  function resolveItem(item: ReviewItem, place: PlaceInput): void {
    const resolvedItem = resolveReviewItem(item, place);
    setItems(items.map((other) => (other.index === item.index ? resolvedItem : other)));
    selectItems([resolvedItem], true);
  }

  return {
    rows: useMemo(() => listRows(items), [items]),
    selectedIndexes,
    listSelectedPlaces: () =>
      items.filter(({ index }) => selectedIndexes.has(index)).flatMap(({ place }) => place ?? []),
    selectItems,
    resolveItem,
  };
}
