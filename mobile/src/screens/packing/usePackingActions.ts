import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  createSortedIds,
  type FieldsInput,
  type PackingItem,
} from '@daybyday/core';
import { useCommitChangeSet } from '../../hooks/edit-hooks';

export interface PackingActions {
  addItems(items: FieldsInput<'packingItem'>[]): Promise<unknown>;
  setItemPacked(item: PackingItem, isPacked: boolean): Promise<unknown>;
  deleteItem(item: PackingItem): Promise<unknown>;
}

export function usePackingActions(tripId: string): PackingActions {
  const commitChangeSet = useCommitChangeSet(tripId);
  return {
    addItems: (items) =>
      commitChangeSet({
        description:
          items.length === 1
            ? { code: 'added', name: items[0].text }
            : { code: 'items_added', count: items.length },
        buildOps: (state) =>
          createSortedIds(items.length).map((id, index) =>
            buildCreateOp(state, 'packingItem', id, items[index]),
          ),
      }),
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
