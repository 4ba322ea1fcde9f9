/** Returns equal parts that add up to `amountMinor`. The first parts take the remainder. */
export function splitAmount(amountMinor: number, partCount: number): number[] {
  const basePart = Math.floor(amountMinor / partCount);
  const remainder = amountMinor - basePart * partCount;
  return Array.from({ length: partCount }, (_, index) => basePart + (index < remainder ? 1 : 0));
}

/** Rounds to a thousandth of a minor unit, so that a sum does not depend on the order of its terms. */
export function removeFloatError(amountMinor: number): number {
  return Math.round(amountMinor * 1000) / 1000;
}

/**
 * Rounds each of `amountById` to whole minor units that add up to `totalMinor`, by the largest
 * remainder method. The lower id wins a tie, so every phone gets the same result.
 */
export function roundAmounts(
  amountById: ReadonlyMap<string, number>,
  totalMinor: number,
): Map<string, number> {
  const parts = Array.from(amountById, ([id, amount]) => {
    const floor = Math.floor(removeFloatError(amount));
    return { id, floor, fraction: removeFloatError(amount - floor) };
  }).sort((first, second) => second.fraction - first.fraction || (first.id < second.id ? -1 : 1));
  const remainder = parts.reduce((rest, { floor }) => rest - floor, totalMinor);
  const increments = splitAmount(remainder, parts.length);
  return new Map(parts.map(({ id, floor }, index) => [id, floor + increments[index]]));
}
