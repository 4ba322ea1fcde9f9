import { expect, it } from 'vitest';
import { openEventForm } from '../../test/event-form.ts';
import { createEventFormSchema } from './validate-form.ts';

function listInvalidFields(changes, trip = {}) {
  const form = openEventForm({}, trip);
  const { error } = createEventFormSchema(form).safeParse({ ...form.values, ...changes });
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

it.each([
  ['title', { title: '  ' }],
  ['durationText', { durationText: '1441' }],
  ['note', { note: 'a'.repeat(10_001) }],
  ['confirmationCode', { isBooked: true, confirmationCode: 'a'.repeat(121) }],
  ['checkOutTime', { isBooked: true, returnDate: '2027-06-05' }],
])('reports an invalid %s', (fieldName, changes) => {
  expect(listInvalidFields(changes)).toEqual([fieldName]);
});

it.each([
  ["a stay's duration", { type: 'lodging', durationText: 'soon' }],
  ['a booking that is switched off', { isBooked: false, seat: 'a'.repeat(121) }],
])('ignores %s, which the form hides', (_, changes) => {
  expect(listInvalidFields(changes)).toEqual([]);
});

it('accepts an arrival that a clock change puts over 24 hours after the departure', () => {
  const changes = { type: 'transport', startTime: '12:00', arrivalTime: '11:30' };

  expect(listInvalidFields(changes, { startDate: '2027-10-30' })).toEqual([]);
});
