import { expect, it } from 'vitest';
import { openEventForm } from '../../test/event-form.ts';
import { CASTLE, MADRID_AIRPORT, NEW_YORK_FLIGHT, TOWER } from '../../test/places.ts';
import {
  getEndPlaceChanges,
  getPlaceChanges,
  getStartTimeChanges,
  getKindChanges,
} from './form-changes.ts';
import { computeEventTiming } from './form-timing.ts';

const RESTAURANT = { ...TOWER, name: 'Ramiro', category: 'restaurant' };

it('replaces a title that only named the previous place', () => {
  const form = openEventForm({ title: 'Castle', place: CASTLE });

  expect(getPlaceChanges(form, TOWER).title).toBe('Tower');
});

it('keeps a typed title, its type and its duration when a place is picked', () => {
  const form = openEventForm({ title: 'Cooking class', durationMin: 200 });

  const event = form.saveChanges(getPlaceChanges(form, RESTAURANT));

  expect(event).toMatchObject({ title: 'Cooking class', type: 'activity', durationMin: 200 });
});

it('makes an untitled activity at a restaurant a meal of the usual length', () => {
  const form = openEventForm({ durationMin: 0 });
  form.values.title = '';

  const changes = getPlaceChanges(form, RESTAURANT);

  expect(changes).toMatchObject({ type: 'meal', durationText: '1 h 15 min' });
});

it("cuts a long place name to a title's length between characters", () => {
  const form = openEventForm({ title: 'Castle', place: CASTLE });
  const place = { ...TOWER, name: `${'a'.repeat(119)}🏰` };

  expect(getPlaceChanges(form, place).title).toBe('a'.repeat(119));
});

it('keeps the printed arrival time when the flight gets a destination in another zone', () => {
  const form = openEventForm(NEW_YORK_FLIGHT);

  const event = form.saveChanges(getEndPlaceChanges(form, MADRID_AIRPORT));

  expect(event).toMatchObject({ endZone: 'Europe/Madrid', durationMin: 360 });
});

it('keeps the arrival zone when the destination is removed', () => {
  const form = openEventForm(NEW_YORK_FLIGHT);

  const event = form.saveChanges(getEndPlaceChanges(form, null));

  expect(event).toMatchObject({ endPlace: null, endZone: 'Europe/Lisbon', durationMin: 420 });
});

it.each([
  ['becomes an activity', (form) => getKindChanges(form, 'activity')],
  ['loses its departure time', (form) => getStartTimeChanges(form, null)],
])('keeps the duration of a typed arrival when the journey %s', (_, getChanges) => {
  const form = openEventForm({ type: 'transport', startTime: '10:00' });
  const values = { ...form.values, arrivalTime: '12:15' };

  const changes = getChanges({ values, timing: computeEventTiming(form, values) });

  expect(changes.durationText).toBe('2 h 15 min');
});

const CAFE_VISIT = {
  type: 'meal',
  title: 'Nata',
  durationMin: 25,
  place: { ...CASTLE, name: 'Nata', category: 'cafe', visitMinutes: 25 },
};
const MUSEUM = { ...TOWER, name: 'Tile Museum', category: 'museum', visitMinutes: 100 };

it('follows a change from a café to a museum with its type, title and duration', () => {
  const form = openEventForm(CAFE_VISIT);

  const event = form.saveChanges(getPlaceChanges(form, MUSEUM));

  expect(event).toMatchObject({ type: 'activity', title: 'Tile Museum', durationMin: 100 });
});

it('keeps a duration that the user changed when the place changes', () => {
  const form = openEventForm({ ...CAFE_VISIT, durationMin: 50 });

  expect(form.saveChanges(getPlaceChanges(form, MUSEUM)).durationMin).toBe(50);
});

it.each([
  ['nearby', TOWER, 180],
  ['distant', { ...TOWER, lat: 39.3 }, 240],
])('reminds of a flight in time to reach a %s airport', (_, place, reminderOffsetMin) => {
  const form = openEventForm({ dayIndex: 1, place });

  expect(form.saveChanges(getKindChanges(form, 'flight'))).toMatchObject({ reminderOffsetMin });
});

it('keeps a chosen reminder when the event becomes a flight', () => {
  const form = openEventForm({ reminderOffsetMin: 15 });

  expect(form.saveChanges(getKindChanges(form, 'flight')).reminderOffsetMin).toBe(15);
});
