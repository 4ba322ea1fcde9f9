/** Returns equal parts that add up to `amountMinor`. The first parts take the remainder. */
export function splitAmount(amountMinor: number, partCount: number): number[] {
  const basePart = Math.floor(amountMinor / partCount);
  const remainder = amountMinor - basePart * partCount;
  return Array.from({ length: partCount }, (_, index) => basePart + (index < remainder ? 1 : 0));
}

/** Rounds to a thousandth of a minor unit, so that a sum does not depend on the order of its terms. */
function removeFloatError(amountMinor: number): number {
  return Math.round(amountMinor * 1000) / 1000;
}

/** Sorts `ids` and rotates them by their checksum, so that the lowest id is not first in every set. */
function orderIdsForTies(ids: Iterable<string>): string[] {
  const sortedIds = Array.from(ids).sort();
  const offset = sortedIds.reduce((sum, id) => sum + id.charCodeAt(0), 0) % sortedIds.length;
  return [...sortedIds.slice(offset), ...sortedIds.slice(0, offset)];
}

/**
 * Rounds each of `amountById` to whole minor units that add up to `totalMinor`, by the largest
 * remainder method. The ids break ties, so every phone gets the same result.
 */
export function roundAmounts(
  amountById: ReadonlyMap<string, number>,
  totalMinor: number,
): Map<string, number> {
  const orderedIds = orderIdsForTies(amountById.keys());
  const parts = Array.from(amountById, ([id, amount]) => {
    const floor = Math.floor(removeFloatError(amount));
    return { id, floor, fraction: removeFloatError(amount - floor), rank: orderedIds.indexOf(id) };
  }).sort((first, second) => second.fraction - first.fraction || first.rank - second.rank);
  const remainder = parts.reduce((rest, { floor }) => rest - floor, totalMinor);
  const increments = splitAmount(remainder, parts.length);
  return new Map(parts.map(({ id, floor }, index) => [id, floor + increments[index]]));
}
