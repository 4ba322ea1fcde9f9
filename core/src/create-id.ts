import { v4 } from 'uuid';

export function createId(): string {
  return v4();
}

/** Records of one change set are listed by id, so these ids keep them in the order of creation. */
export function createSortedIds(count: number): string[] {
  return Array.from({ length: count }, createId).sort();
}
