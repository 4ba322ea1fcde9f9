import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  createSortedIds,
  deriveSortedIds,
  type FieldsInput,
  type PackingItem,
} from '@daybyday/core';
import { useCommitChangeSet } from '../../hooks/edit-hooks';
import { ESSENTIAL_ITEMS } from './essential-items';

export interface PackingActions {
  addItems(items: FieldsInput<'packingItem'>[]): Promise<unknown>;
  /** Adds each item once, also if a companion does the same offline. */
  addEssentials(): Promise<unknown>;
  setItemPacked(item: PackingItem, isPacked: boolean): Promise<unknown>;
  deleteItem(item: PackingItem): Promise<unknown>;
}

export function usePackingActions(tripId: string): PackingActions {
  const commitChangeSet = useCommitChangeSet(tripId);

  function commitItems(items: FieldsInput<'packingItem'>[], ids: string[]): Promise<unknown> {
    return commitChangeSet({
      description:
        items.length === 1
          ? { code: 'added', name: items[0].text }
          : { code: 'items_added', count: items.length },
      buildOps: (state) =>
        ids.map((id, index) => buildCreateOp(state, 'packingItem', id, items[index])),
    });
  }

  return {
    addItems: (items) => commitItems(items, createSortedIds(items.length)),
    addEssentials: () => commitItems(ESSENTIAL_ITEMS, deriveSortedIds(ESSENTIAL_ITEMS)),
    setItemPacked: (item, isPacked) =>
      commitChangeSet({
        description: { code: 'item_packed', name: item.text, isPacked },
        buildOps: (state) => buildUpdateOps(state, 'packingItem', item.id, { checked: isPacked }),
      }),
    deleteItem: (item) =>
      commitChangeSet({
        description: { code: 'deleted', name: item.text },
        buildOps: (state) => [buildDeleteOp(state, 'packingItem', item.id)],
      }),
  };
}
