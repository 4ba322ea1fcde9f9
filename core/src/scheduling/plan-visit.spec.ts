import { expect, it } from 'vitest';
import { buildTrip } from '../../test/build-trip.ts';
import { CASTLE } from '../../test/places.ts';
import { planVisit } from './plan-visit.ts';

function planFirstDay(placeFields, { events = [], now = '2027-05-01T00:00:00Z' } = {}) {
  const plan = buildTrip({ events });
  return planVisit(plan, plan.days[0], { id: 'place', ...CASTLE, ...placeFields }, Date.parse(now));
}

it.each([
  ['museum', { type: 'activity', startTime: '09:00', durationMin: 90 }],
  ['restaurant', { type: 'meal', startTime: '12:00', durationMin: 75 }],
  ['bar', { type: 'activity', startTime: '19:00', durationMin: 60 }],
  ['lodging', { type: 'lodging', durationMin: 0 }],
])('gives a place of category %s a type and a time that suit it', (category, expectedEvent) => {
  expect(planFirstDay({ category }).event).toMatchObject(expectedEvent);
});

it('starts after the events that fill the morning', () => {
  const events = [{ startTime: '09:00', durationMin: 180, place: CASTLE }];

  expect(planFirstDay({}, { events }).event.startTime).toBe('12:00');
});

it('makes a restaurant the dinner of a day that has a lunch', () => {
  const events = [{ type: 'meal', startTime: '12:00' }];

  expect(planFirstDay({ category: 'restaurant' }, { events }).event.startTime).toBe('19:00');
});

it('chooses no time that has already passed today', () => {
  expect(planFirstDay({}, { now: '2027-06-03T13:02:00Z' }).event.startTime).toBe('14:05');
});

it('leaves the event untimed on a full day', () => {
  const { event, unscheduledReason } = planFirstDay({}, { events: [{ durationMin: 600 }] });

  expect([event.startTime, unscheduledReason]).toEqual([undefined, 'pace_limit']);
});
