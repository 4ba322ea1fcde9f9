import { expect, it } from 'vitest';
import type { EventInput } from '../../test/build-trip.ts';
import { CASTLE, CATHEDRAL, TOWER } from '../../test/places.ts';
import { buildAgenda } from '../../test/today-summary.ts';

/** The event starts at 15:00, an 8-minute walk from `origin`. */
function getLeaveByTime(event: EventInput, origin: EventInput = {}) {
  const events = [
    { startTime: '09:00', place: CASTLE, ...origin },
    { startTime: '15:00', place: CATHEDRAL, ...event },
  ];
  return buildAgenda({ events }, '2027-06-03T11:00+01:00').next?.leaveBy?.time;
}

it('subtracts the travel time from the start', () => {
  expect(getLeaveByTime({})).toBe('14:52');
});

it('gives no time without a place to start from', () => {
  expect(getLeaveByTime({}, { place: undefined })).toBeUndefined();
});

it("gives the time on the origin's clock", () => {
  expect(getLeaveByTime({ startTimezone: 'Europe/Madrid' })).toBe('13:52');
});

it('reaches the airport two hours before a flight', () => {
  expect(getLeaveByTime({ type: 'flight' })).toBe('12:52');
});

it("arrives at the booking's check-in time", () => {
  expect(getLeaveByTime({ booking: { checkInTime: '2027-06-03T13:30:00.000Z' } })).toBe('14:22');
});

it('ignores an online check-in that opens the day before', () => {
  const booking = { checkInTime: '2027-06-02T14:00:00.000Z' };

  expect(getLeaveByTime({ type: 'flight', booking })).toBe('12:52');
});

it('does not cut a visit short for the start of check-in at a stay', () => {
  expect(getLeaveByTime({ type: 'lodging' }, { durationMin: 480 })).toBeUndefined();
});

it("starts the day from the previous night's stay", () => {
  const events: EventInput[] = [
    { type: 'lodging', nightCount: 2, place: CASTLE },
    { dayIndex: 1, startTime: '10:00', place: CATHEDRAL },
  ];

  expect(buildAgenda({ events }, '2027-06-04T08:00+01:00').next?.leaveBy?.time).toBe('09:52');
});

it.each<[string, EventInput]>([
  ['an event without a place', { startTime: '10:00', durationMin: 30 }],
  ['an untimed idea', { place: TOWER }],
])('counts from the last known place, past %s', (_, event) => {
  const events = [
    { startTime: '09:00', place: CASTLE },
    event,
    { startTime: '15:00', place: CATHEDRAL },
  ];

  expect(buildAgenda({ events }, '2027-06-03T11:00+01:00').next).toMatchObject({
    travel: { origin: { name: 'Castle' } },
    leaveBy: { time: '14:52' },
  });
});

it('gives the outbound flight a check-in time without an origin', () => {
  const events: EventInput[] = [{ type: 'flight', startTime: '15:00' }];

  expect(buildAgenda({ events }, '2027-06-03T11:00+01:00').next?.checkInBy?.time).toBe('13:00');
});

it('gives a connection no check-in time from before the landing', () => {
  const events: EventInput[] = [
    { type: 'flight', startTime: '10:30' },
    { type: 'flight', startTime: '12:30' },
  ];

  expect(buildAgenda({ events }, '2027-06-03T11:00+01:00').next?.checkInBy).toBeNull();
});

it('allows 25 minutes from an approximate place nearby', () => {
  expect(getLeaveByTime({}, { place: { ...CASTLE, isApproximate: true } })).toBe('14:35');
});
