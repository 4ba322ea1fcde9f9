import {
  buildDateChangeOps,
  buildDeleteEventOps,
  buildUpdateEventOps,
  createId,
} from '@daybyday/core';
import { LISBON_AIRPORT } from '@daybyday/core/test/places';
import { screen } from '@testing-library/react-native';
import {
  EVENT_ID,
  renderEvent,
  renderNewEvent,
  selectOption,
} from '../../../test/event/render-event';
import { fillField, pickDateTime, pressControl } from '../../../test/render-actions';

describe('a new event', () => {
  it('needs only a title', async () => {
    const { getEvent, navigation } = await renderNewEvent();

    await fillField('Title', ' Tram 28 ');
    await pressControl('Save');

    expect(getEvent()).toMatchObject({ title: 'Tram 28', startTime: null, booking: null });
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Trips' });
  });

  it('reads a typed duration and shows when the event ends', async () => {
    const { getEvent } = await renderNewEvent({ title: 'Tram 28' });

    await pickDateTime('Start', '10:00');
    await fillField('Duration', '1h30');
    expect(screen.getByText('1 h 30 min · Until 11:30')).toBeOnTheScreen();
    await pressControl('Save');

    expect(getEvent()).toMatchObject({ startTime: '10:00', durationMin: 90 });
  });

  it('shows each error beside its field and saves nothing', async () => {
    const { getEvent } = await renderNewEvent();

    await fillField('Duration', '25 h');
    await pressControl('Save');

    expect(screen.getByLabelText('Title')).toHaveProp(
      'accessibilityHint',
      'Give the event a title',
    );
    expect(screen.getByText('An event lasts at most 24 hours')).toBeOnTheScreen();
    expect(getEvent()).toBeUndefined();
  });

  it('starts with the values of prefill', async () => {
    const prefill = {
      type: 'meal',
      title: 'Dinner',
      startTime: '20:00',
      durationMin: 75,
      note: 'Fish',
    };
    const { getEvent } = await renderNewEvent(prefill);

    await pressControl('Save');

    expect(getEvent()).toMatchObject(prefill);
  });

  it('starts at the place of prefill', async () => {
    await renderEvent(
      'EventEditor',
      { place: LISBON_AIRPORT },
      {
        params: ({ event }) => {
          const { dayId, placeId } = event.get(EVENT_ID);
          return { dayId, prefill: { type: 'transport', placeId } };
        },
      },
    );

    expect(screen.getByRole('button', { name: 'From, Lisbon airport' })).toBeOnTheScreen();
  });

  it('keeps the name of a prefilled place that gets no coordinates', async () => {
    const { getEvent } = await renderNewEvent({ title: 'Dinner', placeName: 'Tasca Azul' });

    await pressControl('Save');

    expect(getEvent()).toMatchObject({ place: null, note: 'Tasca Azul' });
  });

  it('stays open with its text when the save fails', async () => {
    const { platform, getEvent } = await renderNewEvent();
    await fillField('Title', 'Tram 28');

    platform.database.failNextWrite();
    await pressControl('Save');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tram 28');
    expect(getEvent()).toBeUndefined();
  });
});

describe('an existing event', () => {
  it('moves to another day', async () => {
    const { getEvent } = await renderEvent('EventEditor', { startTime: '10:00' });

    await selectOption('Day', /^Day 3/);
    await pressControl('Save');

    expect(getEvent()).toMatchObject({ date: '2027-06-05', startTime: '10:00' });
  });

  it('becomes untimed when its start is cleared', async () => {
    const { getEvent } = await renderEvent('EventEditor', { startTime: '10:00' });

    await pressControl('Clear Start');
    await pressControl('Save');

    expect(getEvent()).toMatchObject({ startTime: null, durationMin: 60 });
  });

  it('takes a reminder offset of its own', async () => {
    const { getEvent } = await renderEvent('EventEditor', { startTime: '10:00' });

    await selectOption('Reminder', '2 h before');
    await pressControl('Save');

    expect(getEvent().reminderOffsetMin).toBe(120);
  });

  it('offers a viewer no field and no Save button', async () => {
    await renderEvent('EventEditor', {}, { role: 'viewer' });

    expect(screen.getByText(/make you an editor/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Title|Save)$/)).toBeNull();
  });

  it('says so when the event was deleted before the editor opened', async () => {
    await renderEvent('EventEditor', {}, { params: { eventId: createId() } });

    expect(screen.getByText('This event is gone')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('asks nothing without a change', async () => {
    const { platform, navigation } = await renderEvent('EventEditor', { place: {}, booking: {} });

    await pressControl('Back');

    expect(platform.dialogs.requests).toEqual([]);
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Trips' });
  });

  it.each([
    ['typing', () => fillField('Note', 'Bring a hat')],
    ['picking a time', () => pickDateTime('Start', '10:00')],
    ['removing the place', () => pressControl('Clear Place')],
  ])('asks after %s', async (_, editForm) => {
    const { platform, navigation } = await renderEvent('EventEditor', { place: {} });

    await editForm();
    await pressControl('Back');

    expect(platform.dialogs.requests).toMatchObject([{ title: 'Discard your changes?' }]);
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'EventEditor' });
  });
});

describe('an edit that arrives while the editor is open', () => {
  it('survives in the fields that the user left alone', async () => {
    const { getEvent, receiveOps } = await renderEvent('EventEditor', { startTime: '10:00' });
    const remoteChanges = { note: 'Meet at the gate', startTime: '11:00' };
    await fillField('Title', 'Castle tour');

    await receiveOps((state) => buildUpdateEventOps(state, EVENT_ID, remoteChanges));
    await pressControl('Save');

    expect(getEvent()).toMatchObject({ title: 'Castle tour', ...remoteChanges });
  });

  it('loses no text when it deletes the event', async () => {
    const { getEvent, receiveOps } = await renderEvent('EventEditor');
    await fillField('Note', 'Bring a hat');

    await receiveOps((state) => buildDeleteEventOps(state, EVENT_ID));
    expect(screen.getByText(/Saving puts it back/)).toBeOnTheScreen();
    await pressControl('Save');

    expect(getEvent()).toMatchObject({ id: EVENT_ID, title: 'Tour', note: 'Bring a hat' });
  });

  it('loses no text when it removes the day', async () => {
    const { getEvent, receiveOps } = await renderNewEvent();
    const dateChange = { startDate: '2027-06-04', endDate: '2027-06-05', mode: 'keep_dates' };
    await fillField('Title', 'Tram 28');

    await receiveOps((state) => buildDateChangeOps(state, dateChange).ops);
    expect(screen.getByText(/This is now the nearest day/)).toBeOnTheScreen();
    await pressControl('Save');

    expect(getEvent()).toMatchObject({ title: 'Tram 28', date: '2027-06-04' });
  });
});
