import { compareByCreation, listLiveRecords, type TripState } from '../change-sets/index.ts';
import type { PackingItem } from '../schemas/index.ts';

export const DEFAULT_PACKING_CATEGORY = 'Other';
export const PACKING_CATEGORIES = [
  'Clothes',
  'Documents',
  'Toiletries',
  'Electronics',
  'Health',
  DEFAULT_PACKING_CATEGORY,
];

type PackingEntity = 'packingItem' | 'personalPackingItem';
type PackingState = Pick<TripState, PackingEntity>;

export interface PackingGroup<Item = PackingItem> {
  category: string;
  items: Item[];
}

/** A line break, or a comma or semicolon that is neither inside a number nor inside brackets. */
const ITEM_SEPARATOR = /[\r\n]|(?:[;，、]|(?<!\d),|,(?!\d))(?![^(\r\n]*\))/;
const LIST_MARKER = /^([-*•]\s*(\[.?\])?|\d+[.)]\s)/;

/** Splits a typed or pasted list into item names. */
export function parsePackingItems(text: string): string[] {
  return text
    .split(ITEM_SEPARATOR)
    .map((item) => item.trim().replace(LIST_MARKER, '').trim())
    .filter(Boolean);
}

export function isPersonalItem(item: PackingItem): boolean {
  return 'authorId' in item;
}

export function getPackingEntity(item: PackingItem): PackingEntity {
  return isPersonalItem(item) ? 'personalPackingItem' : 'packingItem';
}

function getCopyKey({ category, text }: PackingItem): string {
  return `${category}\n${text}`;
}

/** Returns the records that the row of `item` stands for. Each offline phone adds its own personal copy. */
export function listItemCopies(state: PackingState, item: PackingItem): PackingItem[] {
  return isPersonalItem(item)
    ? listLiveRecords(state.personalPackingItem).filter(
        (copy) => getCopyKey(copy) === getCopyKey(item),
      )
    : [item];
}

/** Returns the oldest copy of each personal item, which is packed if any copy is. */
function listPersonalItems(state: PackingState): PackingItem[] {
  const itemByKey = new Map<string, PackingItem>();
  for (const copy of listLiveRecords(state.personalPackingItem).sort(compareByCreation)) {
    const item = itemByKey.get(getCopyKey(copy)) ?? copy;
    itemByKey.set(
      getCopyKey(copy),
      copy.checked && !item.checked ? { ...item, checked: true } : item,
    );
  }
  return Array.from(itemByKey.values());
}

/** Returns the items of a phone's `state`, oldest first. The server's has everybody's personal items. */
export function listPackingItems(state: PackingState): PackingItem[] {
  return [...listLiveRecords(state.packingItem), ...listPersonalItems(state)].sort(
    compareByCreation,
  );
}

/** Groups by category: those of `PACKING_CATEGORIES` in its order, then any others. */
export function groupPackingItems<Item extends { category: string }>(
  items: readonly Item[],
): PackingGroup<Item>[] {
  const getCategory = (item: Item): string => item.category || DEFAULT_PACKING_CATEGORY;
  const categories = new Set([...PACKING_CATEGORIES, ...items.map(getCategory)]);
  return Array.from(categories, (category) => ({
    category,
    items: items.filter((item) => getCategory(item) === category),
  })).filter((group) => group.items.length > 0);
}

export function countPackedItems(items: readonly PackingItem[]): number {
  return items.filter((item) => item.checked).length;
}
