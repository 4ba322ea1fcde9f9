const BATCH_SIZE = 100;

/** Maps one batch after another, so that other requests run while a batch awaits its query. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapBatch: (batch: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    results.push(...(await mapBatch(items.slice(index, index + BATCH_SIZE))));
  }
  return results;
}
