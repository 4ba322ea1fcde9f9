import { v4, v5 } from 'uuid';

export function createId(): string {
  return v4();
}

/** Every phone derives the same id from `key`, so records that they create offline merge into one. */
export function deriveId(key: string): string {
  return v5(key, v5.URL);
}

/** Records of one change set are listed by id, so these ids keep them in the order of creation. */
export function createSortedIds(count: number): string[] {
  return Array.from({ length: count }, createId).sort();
}

/** Returns the first id of the sequence that every phone derives from `key` and that is not in use. */
export function deriveUnusedId(key: string, isUsed: (id: string) => boolean): string {
  for (let sequence = 0; ; sequence++) {
    const id = deriveId(`${key}/${sequence}`);
    if (!isUsed(id)) {
      return id;
    }
  }
}
