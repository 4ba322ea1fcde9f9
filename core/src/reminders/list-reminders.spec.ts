import { expect, it } from 'vitest';
import { buildTrip, type TripInput } from '../../test/build-trip.ts';
import { NEW_YORK_FLIGHT } from '../../test/places.ts';
import { getLateFireAt, listReminders } from './list-reminders.ts';

const BEFORE_TRIP = '2027-01-01T00:00Z';

function listFireTimes(input: TripInput, now = BEFORE_TRIP) {
  return listReminders(buildTrip(input), 30, Date.parse(now)).map(({ fireAt }) =>
    new Date(fireAt).toISOString().slice(0, 16),
  );
}

it('fires the default offset before the start', () => {
  expect(listFireTimes({ events: [{ startTime: '15:00' }] })).toEqual(['2027-06-03T13:30']);
});

it.each([
  [0, '2027-06-03T14:00'],
  [1_440, '2027-06-02T14:00'],
])("prefers the event's own offset of %i minutes", (reminderOffsetMin, expected) => {
  expect(listFireTimes({ events: [{ startTime: '15:00', reminderOffsetMin }] })).toEqual([
    expected,
  ]);
});

it('uses the zone in which the event starts', () => {
  const trip = { startDate: '2027-06-02', events: [NEW_YORK_FLIGHT] };

  expect(listFireTimes(trip)).toEqual(['2027-06-03T01:30']);
});

it('counts the offset in elapsed minutes across a clock change', () => {
  const trip = {
    startDate: '2027-03-28',
    timezone: 'Europe/Madrid',
    events: [{ startTime: '03:00' }],
  };

  expect(listFireTimes(trip)).toEqual(['2027-03-28T00:30']);
});

it('gives an untimed event no reminder', () => {
  expect(listFireTimes({ events: [{ reminderOffsetMin: 10 }] })).toEqual([]);
});

it('omits the reminder of an event that has started', () => {
  expect(listFireTimes({ events: [{ startTime: '15:00' }] }, '2027-06-03T14:00Z')).toEqual([]);
});

it('moves a missed reminder of a day before to an hour before', () => {
  const now = Date.parse('2027-06-03T08:00Z');
  const trip = buildTrip({ events: [{ startTime: '15:00', reminderOffsetMin: 1_440 }] });

  expect(getLateFireAt(listReminders(trip, 30, now)[0], now)).toBe(Date.parse('2027-06-03T13:00Z'));
});
