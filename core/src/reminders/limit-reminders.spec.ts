import { expect, it } from 'vitest';
import { limitReminders } from './limit-reminders.ts';

const HOUR_MS = 3_600_000;

/** One an hour, from hour 0. */
function buildReminders(count: number, isBooked: (hour: number) => boolean = () => false) {
  return Array.from({ length: count }, (_, hour) => ({
    hour,
    fireAt: hour * HOUR_MS,
    isBooked: isBooked(hour),
  }));
}

it('keeps a walk today ahead of 48 booked events', () => {
  expect(limitReminders(buildReminders(49, (hour) => hour > 0)).kept[0].hour).toBe(0);
});

it('keeps 48, with distant bookings in place of nearer events', () => {
  const { kept } = limitReminders(buildReminders(105, (hour) => hour >= 103));

  expect(kept.map(({ hour }) => hour)).toEqual([...Array(46).keys(), 103, 104]);
});

it('asks for a renewal a minute after the last reminder before a gap', () => {
  const { renewal } = limitReminders(buildReminders(105, (hour) => hour >= 103));

  expect(renewal).toMatchObject({ fireAt: 45 * HOUR_MS + 60_000, firstOmitted: { hour: 46 } });
});

it('needs no renewal when all are kept', () => {
  expect(limitReminders(buildReminders(48)).renewal).toBeNull();
});
