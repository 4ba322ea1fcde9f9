import { describe, expect, it } from 'vitest';
import { buildTrip } from '../../test/build-trip.ts';
import { openEventForm } from '../../test/event-form.ts';
import { CASTLE, LISBON_AIRPORT, MADRID_AIRPORT } from '../../test/places.ts';
import {
  buildDayTimelines,
  buildTodayView,
  checkTrip,
  getEntryKey,
  listReminders,
} from '../index.ts';

const CAR = {
  type: 'transport',
  startTime: '10:00',
  durationMin: 0,
  place: LISBON_AIRPORT,
  endPlace: MADRID_AIRPORT,
  booking: { checkOutTime: '2027-06-05T14:00:00.000Z' },
};

describe('a hire car', () => {
  it('has a return entry on the clock of its return place', () => {
    const timelines = buildDayTimelines(buildTrip({ events: [CAR] }));

    expect(timelines[2].entries).toMatchObject([
      { kind: 'return', time: '16:00', event: { place: MADRID_AIRPORT } },
    ]);
  });

  it('has two entries with their own keys if it is returned on the same day', () => {
    const car = { ...CAR, booking: { checkOutTime: '2027-06-03T18:00:00.000Z' } };

    const [{ entries }] = buildDayTimelines(buildTrip({ events: [car] }));

    expect(new Set(entries.map(getEntryKey)).size).toBe(2);
  });

  it('leaves the traveller at the pick-up place', () => {
    const plan = buildTrip({ events: [CAR, { startTime: '11:00', place: CASTLE }] });

    expect(checkTrip(plan).filter(({ kind }) => kind === 'travel_gap')).toEqual([]);
  });

  it('reminds of its pick-up, and of its return two hours before', () => {
    const reminders = listReminders(buildTrip({ events: [CAR] }), 30, 0);

    expect(reminders.map(({ fireAt }) => new Date(fireAt).toISOString())).toEqual([
      '2027-06-03T08:30:00.000Z',
      '2027-06-05T12:00:00.000Z',
    ]);
  });

  it('is the next stop before its return', () => {
    const view = buildTodayView(buildTrip({ events: [CAR] }), Date.parse('2027-06-05T09:00Z'));

    expect(view.next.entry.kind).toBe('return');
  });

  it('keeps its return place and time through an edit', () => {
    const event = openEventForm(CAR).saveChanges({ provider: 'Blue' });

    expect(event).toMatchObject({ returnPlace: MADRID_AIRPORT, booking: CAR.booking });
  });
});

describe('a hire car that is booked until after the flight home', () => {
  const flight = {
    type: 'flight',
    dayIndex: 2,
    startTime: '12:00',
    startTimezone: 'Europe/Madrid',
    place: MADRID_AIRPORT,
  };

  it('is returned in time for the flight', () => {
    const timelines = buildDayTimelines(buildTrip({ events: [CAR, flight] }));

    expect(timelines[2].entries).toMatchObject([
      { kind: 'return', time: '10:00' },
      { time: '12:00' },
    ]);
  });

  it('reminds of that earlier return', () => {
    const reminders = listReminders(buildTrip({ events: [CAR, flight] }), 30, 0);

    expect(reminders.find(({ event }) => event.isReturn).fireAt).toBe(
      Date.parse('2027-06-05T08:00+02:00'),
    );
  });
});
