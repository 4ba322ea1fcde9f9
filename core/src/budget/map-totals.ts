export function addToTotal<Key>(totalByKey: Map<Key, number>, key: Key, value: number): void {
  totalByKey.set(key, (totalByKey.get(key) ?? 0) + value);
}

export function sumValues(valueByKey: ReadonlyMap<string, number>): number {
  return Array.from(valueByKey.values()).reduce((total, value) => total + value, 0);
}
