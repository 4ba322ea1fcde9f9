import { expect, it } from 'vitest';
import { buildTrip } from '../../test/build-trip.ts';
import { CASTLE, CATHEDRAL, MADRID_HOTEL, TOWER } from '../../test/places.ts';
import { getVisitDefaults } from '../places/visit-defaults.ts';
import { convertMinutesToTime } from '../time/index.ts';
import { findBestVisit } from './find-best-visit.ts';

const LISBON = { destinationLat: 38.7223, destinationLng: -9.1393 };

function findVisit({ place = {}, events = [], now = '2027-05-01T00:00:00Z', date = undefined }) {
  const plan = buildTrip({ ...LISBON, events });
  const visit = findBestVisit(plan, { ...CASTLE, ...place }, Date.parse(now), date);
  return visit && { dayIndex: visit.day.index, startTime: visit.startTime };
}

function buildMorningVisits(places) {
  return places.map((place, dayIndex) => ({ dayIndex, place, startTime: '10:00' }));
}

it('chooses the day whose stops are nearest', () => {
  const events = buildMorningVisits([TOWER, TOWER, CATHEDRAL]);

  expect(findVisit({ events }).dayIndex).toBe(2);
});

it('chooses the preferred date although another day adds less travel', () => {
  const events = buildMorningVisits([TOWER, TOWER, CATHEDRAL]);

  expect(findVisit({ events, date: '2027-06-04' }).dayIndex).toBe(1);
});

it('measures the detour of the free slot, not of a nearby stop at another time', () => {
  const events = [
    { dayIndex: 0, place: CATHEDRAL, startTime: '09:00' },
    { dayIndex: 0, place: TOWER, startTime: '11:00' },
    { dayIndex: 0, place: TOWER, startTime: '18:00' },
  ];
  const place = { openingHours: { thu: '14:00-16:00', fri: '14:00-16:00' } };

  expect(findVisit({ events, place }).dayIndex).toBe(1);
});

it('waits until the place is open', () => {
  const place = { openingHours: { thu: 'closed', fri: '11:00-18:00' } };

  expect(findVisit({ place })).toEqual({ dayIndex: 1, startTime: '11:00' });
});

it('skips a full day', () => {
  expect(findVisit({ events: [{ place: CATHEDRAL, durationMin: 600 }] }).dayIndex).toBe(1);
});

function findVisitBetweenHourlyEvents(missingMinutes) {
  const events = Array.from({ length: 10 }, (_, index) => ({
    startTime: convertMinutesToTime((9 + index) * 60),
    durationMin: 60 - getVisitDefaults(CASTLE).durationMin + missingMinutes,
  }));
  return findVisit({ events, place: { timezone: 'Europe/Lisbon' }, date: '2027-06-03' });
}

it('uses a gap that is exactly as long as the visit', () => {
  expect(findVisitBetweenHourlyEvents(0)).toEqual({ dayIndex: 0, startTime: '09:15' });
});

it('skips a day whose gaps are all too short', () => {
  expect(findVisitBetweenHourlyEvents(5).dayIndex).toBe(1);
});

it('skips the days and the hours that have passed', () => {
  const events = buildMorningVisits([CATHEDRAL]);

  const visit = findVisit({ events, now: '2027-06-04T13:00:00Z', date: '2027-06-03' });

  expect(visit).toEqual({ dayIndex: 1, startTime: '14:00' });
});

it('offers nothing for a place that no day is spent near', () => {
  expect(findVisit({ place: MADRID_HOTEL })).toBeNull();
});

it('starts a place that is best in the evening at 19:00', () => {
  expect(findVisit({ place: { tags: ['evening'] } }).startTime).toBe('19:00');
});
