import { expect, it } from 'vitest';
import { openEventForm } from '../../test/event-form.ts';
import { computeEventTiming } from './form-timing.ts';

it.each([
  ['2027-06-02 22:00 America/New_York', '2027-06-03 10:00 Europe/Lisbon', 420],
  ['2027-04-21 00:30 Asia/Tokyo', '2027-04-20 18:30 America/Los_Angeles', 600],
  ['2027-06-03 22:30 America/Los_Angeles', '2027-06-05 06:30 Australia/Sydney', 900],
  ['2027-06-03 10:00 Europe/Madrid', '2027-06-03 09:55 Europe/Lisbon', 55],
  ['2027-03-27 23:00 Europe/Madrid', '2027-03-28 07:00 Europe/Madrid', 420],
  ['2027-06-03 10:00 Europe/Lisbon', '2027-06-04 10:00 Europe/Lisbon', 1_440],
])(
  'derives the arrival date and duration of a journey from %s to %s',
  (start, end, durationMin) => {
    const [startDate, startTime, startTimezone] = start.split(' ');
    const [date, time, endTimezone] = end.split(' ');
    const form = openEventForm(
      { type: 'flight', startTime, startTimezone, endTimezone },
      { startDate },
    );

    const timing = computeEventTiming(form, { ...form.values, arrivalTime: time });

    expect(timing).toMatchObject({ durationMin, end: { date, time } });
  },
);

it('moves an arrival that the user has not typed along with the departure', () => {
  const form = openEventForm({ type: 'transport', startTime: '10:00', durationMin: 30 });

  const timing = computeEventTiming(form, { ...form.values, startTime: '11:00' });

  expect(timing.end.time).toBe('11:30');
});
