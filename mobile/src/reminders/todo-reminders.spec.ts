import {
  addDaysToDate,
  buildCreateOp,
  buildUpdateOps,
  createSortedIds,
  type Todo,
} from '@daybyday/core';
import { OWNER } from '@daybyday/core/test/build-trip';
import { FakeBackend } from '../../test/fake-backend';
import { FakeClock } from '../../test/sync/fake-clock';
import { TestPhone } from '../../test/sync/test-phone';
import { listExpectedNotifications } from './expected-notifications';
import { getSignedInState } from '../session/session';

const DUE_DATE = '2027-05-25';

async function setUpTodos(todos: Partial<Todo>[]) {
  const clock = new FakeClock();
  const backend = new FakeBackend(clock.getTime);
  const tripId = backend.addTrip();
  const todoIds = createSortedIds(todos.length);
  backend.commitOps(tripId, (state) =>
    todoIds.map((id, index) =>
      buildCreateOp(state, 'todo', id, { text: 'Book Palace', dueDate: DUE_DATE, ...todos[index] }),
    ),
  );
  const phone = new TestPhone(backend, clock);
  await phone.signIn(OWNER);
  const { userData } = getSignedInState(phone.services.session.store.getState());
  return {
    listNotifications: (time = '2027-05-20T00:00Z', timezone = 'UTC') =>
      listExpectedNotifications(userData, {
        now: Date.parse(time),
        defaultOffsetMin: 30,
        regionalSettings: { ...phone.platform.device.getRegionalSettings(), timezone },
        isExact: true,
      }),
    completeFirstTodo: () =>
      phone.trips.commitChangeSet(tripId, {
        description: { code: 'text', text: 'Done' },
        buildOps: (state) => buildUpdateOps(state, 'todo', todoIds[0], { isDone: true }),
      }),
  };
}

describe("a to-do's reminder", () => {
  it('names the to-do and its trip', async () => {
    const { listNotifications } = await setUpTodos([{}]);

    expect(await listNotifications()).toMatchObject([
      { eventId: null, title: 'Book Palace', body: 'Due today · Lisbon' },
    ]);
  });

  it('counts the to-dos of one date', async () => {
    const { listNotifications } = await setUpTodos([{}, { text: 'Get cash' }]);

    expect(await listNotifications()).toMatchObject([
      { title: '2 to-dos due today · Lisbon', body: 'Book Palace · Get cash' },
    ]);
  });

  it('goes when the to-do is done', async () => {
    const { listNotifications, completeFirstTodo } = await setUpTodos([{}]);
    await listNotifications();

    await completeFirstTodo();

    expect(await listNotifications()).toEqual([]);
  });

  it('follows the phone into another zone', async () => {
    const { listNotifications } = await setUpTodos([{}]);
    await listNotifications();

    expect(await listNotifications('2027-05-21T00:00Z', 'Asia/Tokyo')).toMatchObject([
      { fireAt: Date.parse(`${DUE_DATE}T00:00Z`) },
    ]);
  });

  it('fires at 18:00 if the phone first sees it after 09:00', async () => {
    const { listNotifications } = await setUpTodos([{}]);

    expect(await listNotifications(`${DUE_DATE}T11:00Z`)).toMatchObject([
      { fireAt: Date.parse(`${DUE_DATE}T18:00Z`) },
    ]);
  });

  it('fires once', async () => {
    const { listNotifications } = await setUpTodos([{}]);
    await listNotifications();

    expect(await listNotifications(`${DUE_DATE}T11:00Z`)).toEqual([]);
  });

  it("stays within the system's limit, with a renewal", async () => {
    const { listNotifications } = await setUpTodos(
      Array.from({ length: 60 }, (_, index) => ({ dueDate: addDaysToDate(DUE_DATE, index) })),
    );

    expect((await listNotifications()).slice(48)).toMatchObject([{ id: 'renewal' }]);
  });
});
