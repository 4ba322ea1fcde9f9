import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  hasCompanions,
  type TripState,
} from '../change-sets/index.ts';
import { createId, createSortedIds, deriveId } from '../create-id.ts';
import type { Op, PackingItem } from '../schemas/index.ts';
import { getPackingKey, listCoveredKeys } from './packing-keys.ts';
import {
  getPackingEntity,
  isPersonalItem,
  listItemCopies,
  listPackingItems,
} from './packing-list.ts';

export interface NewPackingItem {
  text: string;
  category: string;
  isPersonal: boolean;
  /** Other texts under which a list may already have it. */
  synonyms?: readonly string[];
}

function buildCreateItemOp(state: TripState, id: string, item: NewPackingItem): Op {
  return buildCreateOp(state, item.isPersonal ? 'personalPackingItem' : 'packingItem', id, item);
}

/** Adds typed items as they are, in their order. */
export function buildAddItemOps(state: TripState, items: readonly NewPackingItem[]): Op[] {
  return createSortedIds(items.length).map((id, index) =>
    buildCreateItemOp(state, id, items[index]),
  );
}

/** Returns those of `items` that the user's list lacks, each once. */
export function listMissingItems<Item extends NewPackingItem>(
  state: TripState,
  items: readonly Item[],
): Item[] {
  const knownKeys = new Set(listPackingItems(state).flatMap(({ text }) => listCoveredKeys(text)));
  return items.filter(({ text, synonyms = [] }) => {
    const keys = [text, ...synonyms].map(getPackingKey);
    const isMissing = !keys.some((key) => knownKeys.has(key));
    knownKeys.add(keys[0]);
    return isMissing;
  });
}

/**
 * Adds each item that the list lacks. A shared one is added once, also if a companion does the same
 * offline. A personal one gets a random id, since a derived id would let others test for its text;
 * `listPackingItems` shows its copies as one.
 */
export function buildAddMissingItemOps(state: TripState, items: readonly NewPackingItem[]): Op[] {
  const missingItems = listMissingItems(state, items);
  const randomIds = createSortedIds(missingItems.length);
  return missingItems.map((item, index) => {
    const id = item.isPersonal
      ? randomIds[index]
      : deriveId(`packingItem/${getPackingKey(item.text)}`);
    return buildCreateItemOp(state, id, item);
  });
}

/** Returns another trip's list as new items. What nobody else saw there stays personal. */
export function listReusableItems(sourceState: TripState): NewPackingItem[] {
  const isSoloTrip = !hasCompanions(sourceState);
  return listPackingItems(sourceState).map((item) => ({
    text: item.text,
    category: item.category,
    isPersonal: isSoloTrip || isPersonalItem(item),
  }));
}

export function buildSetPackedOps(state: TripState, item: PackingItem, checked: boolean): Op[] {
  return listItemCopies(state, item).flatMap(({ id }) =>
    buildUpdateOps(state, getPackingEntity(item), id, { checked }),
  );
}

export function buildDeleteItemOps(state: TripState, item: PackingItem): Op[] {
  return listItemCopies(state, item).map(({ id }) =>
    buildDeleteOp(state, getPackingEntity(item), id),
  );
}

/** Makes a shared item personal, or a personal item shared. */
export function buildToggleSharingOps(state: TripState, item: PackingItem): Op[] {
  return [
    ...buildDeleteItemOps(state, item),
    buildCreateItemOp(state, createId(), { ...item, isPersonal: !isPersonalItem(item) }),
  ];
}
