import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  createSortedIds,
  type FieldsInput,
  type PackingItem,
} from '@daybyday/core';
import { formatCount } from '../../format';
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
        description: `Added ${items.length === 1 ? items[0].text : formatCount(items.length, 'item')}`,
        buildOps: (state) =>
          createSortedIds(items.length).map((id, index) =>
            buildCreateOp(state, 'packingItem', id, items[index]),
          ),
      }),
    setItemPacked: (item, isPacked) =>
      commitChangeSet({
        description: `${isPacked ? 'Packed' : 'Unpacked'} ${item.text}`,
        buildOps: (state) => buildUpdateOps(state, 'packingItem', item.id, { checked: isPacked }),
      }),
    deleteItem: (item) =>
      commitChangeSet({
        description: `Deleted ${item.text}`,
        buildOps: (state) => [buildDeleteOp(state, 'packingItem', item.id)],
      }),
  };
}
