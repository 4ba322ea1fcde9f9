/** Returns the first of the `items` with the highest score. */
export function findBest<Item>(
  items: readonly Item[],
  computeScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(computeScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Adds up the weights whose condition holds. */
export function sumWeights(...evidence: [condition: unknown, weight: number][]): number {
  return evidence.reduce((sum, [condition, weight]) => (condition ? sum + weight : sum), 0);
}
