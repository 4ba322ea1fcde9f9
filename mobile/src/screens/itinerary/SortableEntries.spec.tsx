import { summarizeDay } from '@daybyday/core/test/plan-summary';
import { fireEvent, screen } from '@testing-library/react-native';
import { dragRow } from '../../../test/drag-row';
import { pressControl } from '../../../test/render-actions';
import { flushUpdates, renderScreen } from '../../../test/render-app';

const CASTLE = { title: 'Castle', startTime: '10:00' };
const MUSEUM = { title: 'Museum', startTime: '14:00' };

async function renderEvents(events) {
  const app = await renderScreen('Itinerary', { trip: { events } });
  return { ...app, getDay: (dayIndex = 0) => summarizeDay(app.getTrip().plan.days[dayIndex]) };
}

function getRow(title) {
  return screen.getByLabelText(new RegExp(`^${title}, `));
}

async function runAccessibilityAction(title, actionName) {
  fireEvent(getRow(title), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

describe('SortableEntries', () => {
  it('recomputes the times after a drop', async () => {
    const { getDay } = await renderEvents([CASTLE, MUSEUM]);

    await dragRow({ fromIndex: 1, toIndex: 0 });

    expect(getDay()).toEqual(['10:00 Museum', '14:00 Castle']);
  });

  it('undoes a drop from the Undo bar', async () => {
    const { getDay } = await renderEvents([CASTLE, MUSEUM]);
    await dragRow({ fromIndex: 1, toIndex: 0 });

    await pressControl('Undo');

    expect(getDay()).toEqual(['10:00 Castle', '14:00 Museum']);
  });

  it('does not count a check-out row in the index of a drop', async () => {
    const stops = ['A', 'B', 'C'].map((title) => ({ title, dayIndex: 1 }));
    const { getDay } = await renderEvents([{ type: 'lodging' }, ...stops]);

    await dragRow({ listIndex: 1, fromIndex: 1, toIndex: 2 });

    expect(getDay(1)).toEqual(['B', 'A', 'C']);
  });

  it('says why a drop is refused and returns the row', async () => {
    await renderEvents([CASTLE, { ...MUSEUM, booking: {} }]);

    await dragRow({ fromIndex: 1, toIndex: 0 });

    expect(screen.getByText(/^Museum is booked, so it keeps its time/)).toBeOnTheScreen();
    expect(screen.getAllByText(/^(Castle|Museum)$/)[0]).toHaveTextContent('Castle');
  });

  it('gives haptic feedback for the lift and for a refusal', async () => {
    const { platform } = await renderEvents([CASTLE, { ...MUSEUM, booking: {} }]);

    await dragRow({ fromIndex: 1, toIndex: 0 });

    expect(platform.haptics.feedbackKinds).toEqual(['impact', 'warning']);
  });

  it('returns the row when the move cannot be stored', async () => {
    const { platform } = await renderEvents([CASTLE, MUSEUM]);
    platform.database.failNextWrite();

    await dragRow({ fromIndex: 1, toIndex: 0 });

    expect(screen.getAllByText(/^(Castle|Museum)$/)[0]).toHaveTextContent('Castle');
  });

  it('shows later edits after a row is released as soon as it lifts', async () => {
    await renderEvents([CASTLE, MUSEUM]);
    await dragRow({ fromIndex: 0, toIndex: 0, isQuick: true });

    await runAccessibilityAction('Castle', 'delete');

    expect(screen.queryByText('Castle')).not.toBeOnTheScreen();
  });

  it('offers a screen reader only the moves that stay within the day', async () => {
    await renderEvents([CASTLE, MUSEUM]);

    expect(getRow('Castle').props.accessibilityActions).toMatchObject([
      { label: 'Move down' },
      { label: 'Delete' },
    ]);
  });

  it('moves an event with a screen-reader action', async () => {
    const { getDay } = await renderEvents([CASTLE, MUSEUM]);

    await runAccessibilityAction('Castle', 'moveDown');

    expect(getDay()).toEqual(['10:00 Museum', '14:00 Castle']);
  });

  it('deletes an event with a screen-reader action', async () => {
    const { getDay } = await renderEvents([CASTLE, MUSEUM]);

    await runAccessibilityAction('Castle', 'delete');

    expect(getDay()).toEqual(['14:00 Museum']);
  });
});
