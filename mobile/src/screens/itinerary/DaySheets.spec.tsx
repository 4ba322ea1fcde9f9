import { buildUpdateOps, getTripPlan } from '@daybyday/core';
import { CASTLE, TOWER } from '@daybyday/core/test/places';
import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

/** Goes back and forth between the castle and the tower. */
const ALTERNATING_EVENTS = ['09:00', '11:00', '13:00', '15:00'].map((startTime, index) => ({
  startTime,
  place: index % 2 === 0 ? CASTLE : TOWER,
}));

function buildNoteOps(state) {
  return buildUpdateOps(state, 'day', getTripPlan(state).days[0].id, { note: 'Bring a hat' });
}

async function chooseDayOption(label, options) {
  const app = await renderScreen('Itinerary', options);
  await pressControl('Day 1 options');
  await pressControl(label);
  return { ...app, getDay: () => app.getTrip().plan.days[0] };
}

describe('the day note', () => {
  it('shows on its day once it is saved', async () => {
    await chooseDayOption('Add a note');

    await fillField('Note for the day', 'Bring a hat');
    await pressControl('Save');

    expect(await screen.findByLabelText('Note for Day 1: Bring a hat')).toBeOnTheScreen();
  });

  it('asks before typed text is discarded', async () => {
    const { platform } = await chooseDayOption('Add a note');
    await fillField('Note for the day', 'Bring a hat');

    platform.dialogs.pressButton('Keep editing');
    await pressControl('Close');

    expect(screen.getByDisplayValue('Bring a hat')).toBeOnTheScreen();
  });

  it('keeps the text when the save fails', async () => {
    const { platform } = await chooseDayOption('Add a note');
    await fillField('Note for the day', 'Bring a hat');

    platform.database.failNextWrite();
    await pressControl('Save');

    expect(screen.getByDisplayValue('Bring a hat')).toBeOnTheScreen();
  });

  it("does not overwrite a companion's note when it is saved unchanged", async () => {
    const { backend, tripId, syncTrips, getDay } = await chooseDayOption('Add a note');
    backend.commitOps(tripId, buildNoteOps);
    await syncTrips();

    await pressControl('Save');

    expect(getDay().note).toBe('Bring a hat');
  });

  it('opens read-only for a viewer', async () => {
    await renderScreen('Itinerary', { role: 'viewer', buildOps: buildNoteOps });

    await pressControl('Note for Day 1: Bring a hat');

    expect(screen.getByLabelText('Close')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Note for the day')).toBeNull();
  });
});

describe('Optimise day', () => {
  const options = { trip: { events: ALTERNATING_EVENTS } };
  const listPlaceNames = (day) => day.events.map((event) => event.place.name);

  it('shows the saving and the moves before it changes anything', async () => {
    const { getDay } = await chooseDayOption('Optimise day', options);

    expect(screen.getByText('Save 1 h 8 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Event 3 moves from 13:00 to 10:00')).toBeOnTheScreen();
    expect(listPlaceNames(getDay())).toEqual(['Castle', 'Tower', 'Castle', 'Tower']);
  });

  it('applies the new order', async () => {
    const { getDay } = await chooseDayOption('Optimise day', options);

    await pressControl('Use this order');

    expect(listPlaceNames(getDay())).toEqual(['Castle', 'Castle', 'Tower', 'Tower']);
  });

  it('can be undone in one step', async () => {
    const { getDay } = await chooseDayOption('Optimise day', options);
    await pressControl('Use this order');

    await pressControl('Undo');

    expect(getDay().events).toMatchObject(ALTERNATING_EVENTS);
  });

  it('says so when no order is quicker', async () => {
    await chooseDayOption('Optimise day', { trip: { events: ALTERNATING_EVENTS.slice(0, 2) } });

    expect(screen.getByText('No quicker order found')).toBeOnTheScreen();
  });
});
