import {
  buildCreateOp,
  buildDeleteTodoOps,
  buildSetPackedOps,
  buildToggleSharingOps,
  buildUpdateOps,
  createId,
  listPackingItems,
  listTodos,
  type Op,
  type TripState,
} from '@daybyday/core';
import type { SeededRandom } from './seeded-random';

function buildTodoOps(state: TripState, random: SeededRandom): Op[] {
  const todo = random.pickItem(listTodos(state));
  const assigneeMemberId = random.pickItem([null, ...state.tripMember.keys()]);
  const dueDate = random.pickItem([null, '2027-05-20', '2027-05-21']);
  if (!todo) {
    const eventId = random.pickItem([null, ...state.event.keys()]);
    return [
      buildCreateOp(state, 'todo', createId(), {
        text: random.createText(),
        assigneeMemberId,
        eventId,
      }),
    ];
  }
  return random.getInteger(4) === 0
    ? buildDeleteTodoOps(state, todo)
    : buildUpdateOps(state, 'todo', todo.id, { assigneeMemberId, dueDate, isDone: !todo.isDone });
}

function buildPackingOps(state: TripState, random: SeededRandom): Op[] {
  const item = random.pickItem(listPackingItems(state));
  if (!item) {
    return [buildCreateOp(state, 'personalPackingItem', createId(), { text: random.createText() })];
  }
  return random.pickItem([
    buildToggleSharingOps(state, item),
    buildSetPackedOps(state, item, !item.checked),
  ]);
}

/** The edits of to-dos and packing items that the entity declarations do not yield. */
export function buildListOps(state: TripState, random: SeededRandom): Op[] {
  return random.pickItem([buildTodoOps, buildPackingOps])(state, random);
}
