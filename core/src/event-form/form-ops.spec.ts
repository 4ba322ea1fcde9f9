import { describe, expect, it } from 'vitest';
import { commitOps } from '../../test/build-trip.ts';
import { openEventForm } from '../../test/event-form.ts';
import { CASTLE, MADRID_HOTEL, NEW_YORK_FLIGHT, TOKYO_FLIGHT } from '../../test/places.ts';
import { createId } from '../create-id.ts';
import { buildDeleteEventOps, buildUpdateEventOps } from '../events/event-ops.ts';
import { buildEventFormOps } from './form-ops.ts';

const STAY = {
  type: 'lodging',
  startTime: '15:00',
  booking: {
    confirmationCode: '4821',
    bookedDate: '2027-06-03',
    checkOutTime: '2027-06-04T10:00:00.000Z',
  },
};

function applyRemoteChanges({ state, eventId }, changes) {
  return commitOps(state, buildUpdateEventOps(state, eventId, changes)).state;
}

describe.each([
  ['an untimed event', {}],
  ['a visit', { startTime: '10:00', place: CASTLE }],
  ['an overnight flight', { ...NEW_YORK_FLIGHT, booking: { checkInTime: '2027-06-01T02:00:00Z' } }],
  ['a flight across the date line', TOKYO_FLIGHT],
  ['a stay', STAY],
  ['a hire car', { ...STAY, type: 'transport' }],
])('the form of %s', (_, event) => {
  it('writes nothing without a change', () => {
    expect(openEventForm(event).buildOps({})).toEqual([]);
  });

  it('writes only the changed field', () => {
    const ops = openEventForm(event).buildOps({ note: 'Bring a hat' });

    expect(ops.map(({ after }) => after)).toEqual([{ note: 'Bring a hat' }]);
  });
});

describe('moving to another day', () => {
  const TRIP = { events: [{ dayIndex: 1, startTime: '09:00', startTimezone: 'Europe/Madrid' }] };

  it('gives an event that inherited its zone the zone of that day', () => {
    const form = openEventForm({ startTime: '20:00' }, TRIP);

    expect(form.saveChanges({ dayId: form.plan.days[1].id }).startZone).toBe('Europe/Madrid');
  });

  it('keeps a zone that was chosen for the event', () => {
    const form = openEventForm({ startTime: '20:00', startTimezone: 'Asia/Tokyo' }, TRIP);

    expect(form.saveChanges({ dayId: form.plan.days[1].id }).startZone).toBe('Asia/Tokyo');
  });

  it('leaves the dates of the booking as they were booked', () => {
    const form = openEventForm(STAY);

    expect(form.saveChanges({ dayId: form.plan.days[1].id }).booking).toMatchObject(STAY.booking);
  });
});

it("stores no zone for a new event that only has the trip's", () => {
  const { state, values } = openEventForm({ startTime: '10:00' });

  const ops = buildEventFormOps({ state, eventId: createId() }, values, values);

  expect(ops).toMatchObject([{ op: 'create', after: { startTimezone: null } }]);
});

it('gives a first start time the zone of a journey that was added after the event', () => {
  const flight = { type: 'flight', startTime: '12:00', endPlace: MADRID_HOTEL };
  const form = openEventForm({ dayIndex: 1 }, { events: [flight] });

  expect(form.saveChanges({ startTime: '20:00' }).startZone).toBe('Europe/Madrid');
});

it('keeps the zone that the form shows when a place in another zone is saved', () => {
  const form = openEventForm({ startTime: '10:00', place: CASTLE });

  expect(form.saveChanges({ place: MADRID_HOTEL }).startZone).toBe('Europe/Lisbon');
});

it('puts the check-in for a flight after midnight on the evening before', () => {
  const event = openEventForm(TOKYO_FLIGHT).saveChanges({ isBooked: true, checkInTime: '22:00' });

  expect(event.booking.checkInTime).toBe('2027-06-02T13:00:00.000Z');
});

describe("after a companion's edit", () => {
  it('puts a new check-out time after the nights that the companion added', () => {
    const form = openEventForm(STAY);
    const state = applyRemoteChanges(form, { nightCount: 2 });

    expect(form.saveChanges({ checkOutTime: '12:00' }, state)).toMatchObject({
      nightCount: 2,
      booking: { checkOutTime: '2027-06-05T11:00:00.000Z' },
    });
  });

  it('merges edits to two fields of one booking', () => {
    const form = openEventForm(STAY);
    const state = applyRemoteChanges(form, { booking: { confirmationCode: '9999' } });

    const { booking } = form.saveChanges({ seat: '12' }, state);

    expect(booking).toMatchObject({ confirmationCode: '9999', seat: '12' });
  });

  it('adds a removed booking again, whole, if the user edited it', () => {
    const form = openEventForm(STAY);
    const state = applyRemoteChanges(form, { booking: null });

    const { booking } = form.saveChanges({ seat: '12' }, state);

    expect(booking).toMatchObject({ confirmationCode: '4821', seat: '12' });
  });

  it('restores a deleted event with its booking', () => {
    const form = openEventForm({ ...STAY, dayIndex: 1 });
    const { state } = commitOps(form.state, buildDeleteEventOps(form.state, form.eventId));

    expect(form.saveChanges({ note: 'Late arrival' }, state)).toMatchObject({
      note: 'Late arrival',
      booking: STAY.booking,
    });
  });
});
