/** Returns `items` without `item` if they include it, and with it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((otherItem) => otherItem !== item) : [...items, item];
}
