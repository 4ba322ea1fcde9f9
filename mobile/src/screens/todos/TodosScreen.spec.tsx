import { buildCreateOp, buildUpdateOps, createId, listTodos, type Todo } from '@daybyday/core';
import { act, screen } from '@testing-library/react-native';
import { fillField, pickDateTime, pressControl } from '../../../test/render-actions';
import { renderScreen, type ScreenOptions } from '../../../test/render-app';

const TODO_ID = createId();
/** Also the owner's member id. */
const TRIP_ID = createId();
const PALACE_TRIP = { events: [{ place: { name: 'Palace', tags: ['book_ahead'] } }] };

/** Today is 22 May 2027. */
function renderWithTodo(screenName, values: Partial<Todo> = {}, options: ScreenOptions = {}) {
  return renderScreen(screenName, {
    trip: { id: TRIP_ID },
    buildOps: (state) => [buildCreateOp(state, 'todo', TODO_ID, { text: 'Get cash', ...values })],
    ...options,
  });
}

describe('To-dos', () => {
  it('adds a to-do with a due date and an assignee', async () => {
    await renderScreen('Todos', { role: 'editor' });

    await pressControl('Add to-do');
    await fillField('What needs doing', 'Hire a car');
    await pickDateTime('Due date', '2027-05-23');
    await pressControl('Alex', 'radio');
    await pressControl('Save');

    expect(screen.getByRole('checkbox', { name: 'Hire a car' })).toHaveTextContent(
      /Due tomorrow · Alex/,
    );
  });

  it('offers a solo traveller no assignee', async () => {
    await renderScreen('Todos');

    await pressControl('Add to-do');

    expect(screen.queryByText('Assigned to')).toBeNull();
  });

  it('moves a ticked to-do to Done', async () => {
    await renderWithTodo('Todos');

    await pressControl('Get cash', 'checkbox');

    expect(screen.getByRole('heading', { name: 'Done' })).toBeOnTheScreen();
  });

  it('keeps a due date that a companion set while the form was open', async () => {
    const { backend, syncTrips, getTrip } = await renderWithTodo('Todos', {}, { role: 'editor' });
    await pressControl('Edit Get cash');
    backend.commitOps(TRIP_ID, (state) =>
      buildUpdateOps(state, 'todo', TODO_ID, { dueDate: '2027-05-30' }),
    );
    await syncTrips();

    await fillField('What needs doing', 'Get euros');
    await pressControl('Save');

    expect(listTodos(getTrip().state)).toMatchObject([
      { text: 'Get euros', dueDate: '2027-05-30' },
    ]);
  });

  it('turns an accepted suggestion into a to-do', async () => {
    await renderScreen('Todos', { trip: PALACE_TRIP });

    await pressControl('Add: Book Palace');

    expect(screen.getByRole('checkbox', { name: 'Book Palace' })).toHaveTextContent(/Due today/);
  });

  it('ticks the to-do of an event that has been booked', async () => {
    await renderWithTodo(
      'Todos',
      { text: 'Book Palace' },
      { trip: { events: [{ id: TODO_ID, booking: {} }] } },
    );

    expect(screen.getByRole('checkbox', { name: 'Book Palace' })).toBeChecked();
  });

  it('drops a dismissed suggestion', async () => {
    await renderScreen('Todos', { trip: PALACE_TRIP });

    await pressControl('Dismiss: Book Palace');

    expect(screen.getByText('Nothing to do yet')).toBeOnTheScreen();
  });

  it('gives a viewer no edit control', async () => {
    await renderWithTodo('Todos', {}, { role: 'viewer', trip: PALACE_TRIP });

    expect(screen.getByText('Get cash')).toBeOnTheScreen();
    expect([screen.queryByRole('checkbox'), screen.queryByText(/^Add/)]).toEqual([null, null]);
  });

  it("opens from a tap on a to-do's reminder", async () => {
    const { platform, navigation } = await renderWithTodo('Trips');

    await act(async () =>
      platform.notifications.tapNotification({ tripId: TRIP_ID, eventId: null }),
    );

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Todos',
      params: { tripId: TRIP_ID },
    });
  });
});

describe('Today', () => {
  it.each(['2027-05-22T09:00:00Z', '2027-06-04T09:00:00Z'])(
    'shows an overdue to-do at %s',
    async (now) => {
      await renderWithTodo('Today', { dueDate: '2027-05-20' }, { now });

      expect(await screen.findByRole('checkbox', { name: 'Get cash' })).toHaveTextContent(
        /Was due Thu 20 May/,
      );
    },
  );

  it("only counts a companion's due to-do", async () => {
    await renderWithTodo(
      'Today',
      { dueDate: '2027-05-22', assigneeMemberId: TRIP_ID },
      { role: 'editor' },
    );

    expect(await screen.findByText('1 open')).toBeOnTheScreen();
    expect(screen.queryByText('Get cash')).toBeNull();
  });
});
