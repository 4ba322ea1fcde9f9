import {
  buildAddItemOps,
  buildAddMissingItemOps,
  buildDeleteItemOps,
  buildSetPackedOps,
  buildToggleSharingOps,
  isPersonalItem,
  type NewPackingItem,
  type PackingItem,
} from '@daybyday/core';
import type { ChangeDescription } from '../../format';
import { useCommitChangeSet } from '../../hooks/edit-hooks';

export interface PackingActions {
  addItems(items: NewPackingItem[]): Promise<unknown>;
  addMissingItems(items: NewPackingItem[]): Promise<unknown>;
  setItemPacked(item: PackingItem, isPacked: boolean): Promise<unknown>;
  toggleSharing(item: PackingItem): Promise<unknown>;
  deleteItem(item: PackingItem): Promise<unknown>;
}

function describeAddition(items: NewPackingItem[]): ChangeDescription {
  return items.length === 1
    ? { code: 'added', name: items[0].text }
    : { code: 'items_added', count: items.length };
}

export function usePackingActions(tripId: string): PackingActions {
  const commitChangeSet = useCommitChangeSet(tripId);
  return {
    addItems: (items) =>
      commitChangeSet({
        description: describeAddition(items),
        buildOps: (state) => buildAddItemOps(state, items),
      }),
    addMissingItems: (items) =>
      commitChangeSet({
        description: describeAddition(items),
        buildOps: (state) => buildAddMissingItemOps(state, items),
      }),
    setItemPacked: (item, isPacked) =>
      commitChangeSet({
        description: { code: 'item_packed', name: item.text, isPacked },
        buildOps: (state) => buildSetPackedOps(state, item, isPacked),
      }),
    toggleSharing: (item) =>
      commitChangeSet({
        description: {
          code: 'item_sharing_changed',
          name: item.text,
          isShared: isPersonalItem(item),
        },
        buildOps: (state) => buildToggleSharingOps(state, item),
      }),
    deleteItem: (item) =>
      commitChangeSet({
        description: { code: 'deleted', name: item.text },
        buildOps: (state) => buildDeleteItemOps(state, item),
      }),
  };
}
