/** Leaves room for 16 insertions in a row at one index. */
export const SORT_ORDER_GAP = 65_536;
/** Half of the int32 range, which leaves room for the events that a date change appends. */
const MAX_SORT_ORDER = 2 ** 30;

function isAscending(sortOrders: readonly number[]): boolean {
  return sortOrders.every((sortOrder, index) => index === 0 || sortOrder > sortOrders[index - 1]);
}

function findMidpoint(previous: number | undefined, next: number | undefined): number {
  if (next === undefined) {
    return (previous ?? 0) + SORT_ORDER_GAP;
  }
  return previous === undefined ? next - SORT_ORDER_GAP : Math.floor((previous + next) / 2);
}

/**
 * Takes the `sortOrder` of a day's events in their intended order, and returns ascending values.
 * Only the value at `movedIndex` changes, unless its neighbours leave no room.
 */
export function assignSortOrders(
  sortOrders: readonly number[],
  movedIndex: number,
): readonly number[] {
  if (isAscending(sortOrders)) {
    return sortOrders;
  }
  const midpoint = findMidpoint(sortOrders[movedIndex - 1], sortOrders[movedIndex + 1]);
  const nextSortOrders = sortOrders.map((sortOrder, index) =>
    index === movedIndex ? midpoint : sortOrder,
  );
  return isAscending(nextSortOrders) && Math.abs(midpoint) <= MAX_SORT_ORDER
    ? nextSortOrders
    : sortOrders.map((_, index) => (index + 1) * SORT_ORDER_GAP);
}
