import type { ScheduleItem } from './compute-start-times.ts';

/** Returns the cost of an order; Infinity if it cannot be timed or cannot get below `costLimit`. */
export type CostFunction = (order: readonly ScheduleItem[], costLimit: number) => number;

/** These four bound the search on a day with very many events. */
export const MAX_ORDER_LENGTH = 200;
const MAX_PASS_COUNT = 8;
const MAX_MOVE_DISTANCE = 16;
const MAX_BRANCH_COUNT = 2_000;

function insertAt(
  order: readonly ScheduleItem[],
  item: ScheduleItem,
  index: number,
): ScheduleItem[] {
  const newOrder = order.slice();
  newOrder.splice(index, 0, item);
  return newOrder;
}

function findCheapestOrder(
  orders: ScheduleItem[][],
  computeCost: CostFunction,
  costLimit: number,
): ScheduleItem[] | null {
  let cheapestOrder = null;
  let lowestCost = costLimit;
  for (const order of orders) {
    const cost = computeCost(order, lowestCost);
    if (cost < lowestCost) {
      cheapestOrder = order;
      lowestCost = cost;
    }
  }
  return cheapestOrder;
}

/** Returns `order` with `item` at its cheapest index, or null if it fits at none. Ties go last. */
export function insertItem(
  order: readonly ScheduleItem[],
  item: ScheduleItem,
  computeCost: CostFunction,
): ScheduleItem[] | null {
  if (order.length >= MAX_ORDER_LENGTH) {
    return null;
  }
  const orders = Array.from({ length: order.length + 1 }, (_, offset) =>
    insertAt(order, item, order.length - offset),
  );
  return findCheapestOrder(orders, computeCost, Infinity);
}

/** Returns the orders that relocate the free item at `index`, or reverse a run of them from there. */
function listNeighborOrders(order: readonly ScheduleItem[], index: number): ScheduleItem[][] {
  const otherItems = order.filter((item) => item !== order[index]);
  const lastIndex = Math.min(index + MAX_MOVE_DISTANCE, otherItems.length);
  const orders: ScheduleItem[][] = [];
  for (let toIndex = Math.max(index - MAX_MOVE_DISTANCE, 0); toIndex <= lastIndex; toIndex++) {
    orders.push(insertAt(otherItems, order[index], toIndex));
  }
  for (let end = index + 1; end <= lastIndex && order[end].timing.kind === 'free'; end++) {
    orders.push(
      order.slice(0, index).concat(order.slice(index, end + 1).reverse(), order.slice(end + 1)),
    );
  }
  return orders;
}

/** Lowers the cost by local search with relocation and 2-opt moves. Fixed items keep their order. */
export function improveOrder(
  initialOrder: readonly ScheduleItem[],
  computeCost: CostFunction,
): readonly ScheduleItem[] {
  const freeItems = initialOrder.filter((item) => item.timing.kind === 'free');
  let order = initialOrder;
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const previousOrder = order;
    for (const item of freeItems) {
      const neighborOrders = listNeighborOrders(order, order.indexOf(item));
      order = findCheapestOrder(neighborOrders, computeCost, computeCost(order, Infinity)) ?? order;
    }
    if (order === previousOrder) {
      break;
    }
  }
  return order;
}

/**
 * Returns the cheapest of all orders, by branch and bound. Inserting an item never lowers the cost
 * or makes an order feasible, so a partial order that costs as much as the best one is abandoned.
 */
export function findOptimalOrder(
  initialOrder: readonly ScheduleItem[],
  computeCost: CostFunction,
): readonly ScheduleItem[] {
  const freeItems = initialOrder.filter((item) => item.timing.kind === 'free');
  let best = { order: initialOrder, cost: computeCost(initialOrder, Infinity) };
  let branchCount = 0;

  function extendOrder(partialOrder: readonly ScheduleItem[], itemIndex: number): void {
    branchCount++;
    for (let index = partialOrder.length; index >= 0 && branchCount <= MAX_BRANCH_COUNT; index--) {
      const order = insertAt(partialOrder, freeItems[itemIndex], index);
      const cost = computeCost(order, best.cost);
      if (cost < best.cost && itemIndex < freeItems.length - 1) {
        extendOrder(order, itemIndex + 1);
      } else if (cost < best.cost) {
        best = { order, cost };
      }
    }
  }

  if (freeItems.length > 0) {
    extendOrder(
      initialOrder.filter((item) => item.timing.kind !== 'free'),
      0,
    );
  }
  return best.order;
}
