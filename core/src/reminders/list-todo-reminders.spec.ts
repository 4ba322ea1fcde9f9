import { describe, expect, it } from 'vitest';
import { addCompanion, COMPANION_MEMBER_ID } from '../../test/add-companion.ts';
import { buildTripState, commitOps, COMPANION, OWNER } from '../../test/build-trip.ts';
import { buildCreateOp, type TripState } from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import type { Todo } from '../schemas/index.ts';
import { listTodoReminders } from './list-todo-reminders.ts';

const STATE = addCompanion(buildTripState());
const ASSIGNED = { assigneeMemberId: COMPANION_MEMBER_ID };

function addTodos(...todos: Partial<Todo>[]) {
  const ops = todos.map((todo) =>
    buildCreateOp(STATE, 'todo', createId(), { text: 'Book', dueDate: '2027-05-20', ...todo }),
  );
  return commitOps(STATE, ops).state;
}

function listReminders(state: TripState, user = OWNER) {
  const now = Date.parse('2027-05-01T00:00:00Z');
  return listTodoReminders(state, { userId: user.id, timezone: 'America/New_York', now });
}

function listRemindedUsers(state: TripState) {
  return [OWNER, COMPANION].filter((user) => listReminders(state, user).length > 0);
}

describe('listTodoReminders', () => {
  it("fires at 09:00 on the due date, in the phone's zone", () => {
    expect(listReminders(addTodos({}))).toMatchObject([
      { fireAt: Date.parse('2027-05-20T13:00Z') },
    ]);
  });

  it('joins the to-dos of one date', () => {
    const reminders = listReminders(addTodos({}, { dueDate: '2027-05-10' }, {}));

    expect(reminders.map(({ todos }) => todos.length)).toEqual([1, 2]);
  });

  it.each([{ isDone: true }, { dueDate: null }, { dueDate: '2027-04-29' }])(
    'leaves out a to-do with %o',
    (values) => {
      expect(listReminders(addTodos(values))).toEqual([]);
    },
  );

  it('reminds only the assignee', () => {
    expect(listRemindedUsers(addTodos(ASSIGNED))).toEqual([COMPANION]);
  });

  it('reminds everybody of an unassigned to-do', () => {
    expect(listRemindedUsers(addTodos({}))).toEqual([OWNER, COMPANION]);
  });

  it.each(['pending', 'removed'] as const)(
    'reminds the others while the assignee is %s',
    (status) => {
      expect(listReminders(addCompanion(addTodos(ASSIGNED), { status }))).toHaveLength(1);
    },
  );
});
