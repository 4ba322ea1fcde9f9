import { v4, v5 } from 'uuid';

export function createId(): string {
  return v4();
}

/** Records of one change set are listed by id, so these ids keep them in the order of creation. */
export function createSortedIds(count: number): string[] {
  return Array.from({ length: count }, createId).sort();
}

/** Like `createSortedIds`, but every phone derives the same ids from the same `items`. */
export function deriveSortedIds(items: readonly object[]): string[] {
  const itemsJson = JSON.stringify(items);
  return items.map((_, index) => v5(`${index}/${itemsJson}`, v5.URL)).sort();
}
