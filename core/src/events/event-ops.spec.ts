import { describe, expect, it } from 'vitest';
import { buildTripState, type EventInput } from '../../test/build-trip.ts';
import { CASTLE, MADRID_AIRPORT, MADRID_HOTEL, NEW_YORK_FLIGHT } from '../../test/places.ts';
import { buildPlanAfter, summarizeDay } from '../../test/plan-summary.ts';
import { createId } from '../create-id.ts';
import { findPlanEvent, getTripPlan, hasBookingDateMismatch } from '../plan/index.ts';
import type { EventChanges } from './event-input.ts';
import { buildAddEventOps, buildDeleteEventOps, buildUpdateEventOps } from './event-ops.ts';

const id = createId();
const MADRID_FLIGHT = { type: 'flight', startTime: '12:00', endPlace: MADRID_AIRPORT } as const;

function addEvent(events: EventInput[], fields: EventChanges, dayIndex = 0) {
  const state = buildTripState({ events });
  const ops = buildAddEventOps(state, {
    id,
    title: 'New',
    dayId: getTripPlan(state).days[dayIndex].id,
    ...fields,
  });
  const plan = buildPlanAfter(state, ops);
  return { ops, plan, event: findPlanEvent(plan, id)! };
}

/** Updates the first of `events`. */
function updateEvent([event, ...otherEvents]: EventInput[], changes: EventChanges, dayIndex = 0) {
  const state = buildTripState({ events: [{ id, ...event }, ...otherEvents] });
  const ops = buildUpdateEventOps(state, id, {
    dayId: getTripPlan(state).days[dayIndex].id,
    ...changes,
  });
  const plan = buildPlanAfter(state, ops);
  return { ops, plan, event: findPlanEvent(plan, id)! };
}

describe('buildAddEventOps', () => {
  const events = [
    { title: 'A', startTime: '09:00' },
    { title: 'B', startTime: '15:00' },
    { title: 'C' },
  ];

  it.each([
    ['a sight before', { startTime: '11:00' }, ['New', 'Hotel']],
    ['an untimed idea before', {}, ['New', 'Hotel']],
    ['an evening train before', { type: 'transport', startTime: '19:00' }, ['New', 'Hotel']],
    ['dinner after', { type: 'meal', startTime: '19:00' }, ['Hotel', 'New']],
  ])('puts %s an untimed check-in', (_, fields, expectedTitles) => {
    const { plan } = addEvent([{ title: 'Hotel', type: 'lodging' }], fields);

    expect(plan.days[0].events.map(({ title }) => title)).toEqual(expectedTitles);
  });

  it('puts a timed event in time order', () => {
    const { plan } = addEvent(events, { startTime: '12:00' });

    expect(summarizeDay(plan.days[0])).toEqual(['09:00 A', '12:00 New', '15:00 B', 'C']);
  });

  it('puts an untimed event last', () => {
    expect(summarizeDay(addEvent(events, {}).plan.days[0])).toEqual([
      '09:00 A',
      '15:00 B',
      'C',
      'New',
    ]);
  });

  it.each(['08:00', '12:00', '18:00', null])(
    'rewrites no other event for start time %s',
    (startTime) => {
      expect(addEvent(events, { startTime }).ops).toMatchObject([{ op: 'create', id }]);
    },
  );

  it('renumbers the day when the neighbours leave no room', () => {
    const { plan } = addEvent(
      events.map((event, sortOrder) => ({ ...event, sortOrder })),
      { startTime: '12:00' },
    );

    expect(plan.days[0].events.map(({ sortOrder }) => sortOrder)).toEqual([
      65_536, 131_072, 196_608, 262_144,
    ]);
  });

  it("reuses the trip's copy of a gazetteer place", () => {
    const { plan, event } = addEvent([{ place: CASTLE }], { place: CASTLE });

    expect(event.placeId).toBe(plan.days[0].events[0].placeId);
  });

  it.each<[string, EventInput[], EventChanges, number, string]>([
    ["its place's zone", [], { place: MADRID_HOTEL }, 0, 'Europe/Madrid'],
    ['the zone that the user chose', [], { place: MADRID_HOTEL, startTimezone: 'UTC' }, 0, 'UTC'],
    [
      'the zone where the previous event ends',
      [MADRID_FLIGHT],
      { startTime: '18:00' },
      0,
      'Europe/Madrid',
    ],
    [
      'the zone of the stay before it',
      [{ type: 'lodging', startTime: '15:00', startTimezone: 'Asia/Tokyo' }],
      {},
      0,
      'Asia/Tokyo',
    ],
    [
      "the zone where the day's journey ends, if it is a stay",
      [MADRID_FLIGHT],
      { type: 'lodging', startTime: '11:00' },
      0,
      'Europe/Madrid',
    ],
    [
      'the zone from before an event without a time or a place',
      [MADRID_FLIGHT, { dayIndex: 1 }],
      { startTime: '18:00' },
      1,
      'Europe/Madrid',
    ],
    ['the zone where an earlier day ends', [MADRID_FLIGHT], {}, 2, 'Europe/Madrid'],
    [
      "the zone where the trip's first flight departs",
      [NEW_YORK_FLIGHT],
      { startTime: '18:00' },
      0,
      'America/New_York',
    ],
    ["the trip's zone in an empty trip", [], {}, 1, 'Europe/Lisbon'],
  ])('gives the event %s', (_, existingEvents, fields, dayIndex, expectedZone) => {
    expect(addEvent(existingEvents, fields, dayIndex).event.startZone).toBe(expectedZone);
  });

  it("dates a booking with its event's date", () => {
    const { event } = addEvent([], { booking: { confirmationCode: 'K7Q2XM' } }, 1);

    expect(event.booking).toMatchObject({ confirmationCode: 'K7Q2XM', bookedDate: '2027-06-04' });
  });

  it("counts a stay's nights up to its local check-out date", () => {
    const { event } = addEvent([], {
      type: 'lodging',
      startTimezone: 'Pacific/Auckland',
      booking: { checkOutTime: '2027-06-05T10:00:00+12:00' },
    });

    expect(event.nightCount).toBe(2);
  });
});

describe('buildUpdateEventOps', () => {
  it('writes only the fields that differ', () => {
    const { ops } = updateEvent([{ title: 'A', place: CASTLE, booking: { seat: '14C' } }], {
      title: 'A',
      note: 'Bring water',
      place: CASTLE,
      booking: { seat: '14C' },
    });

    expect(ops.map(({ after }) => after)).toEqual([{ note: 'Bring water' }]);
  });

  it('keeps the index of an event whose new time is still in order', () => {
    const { plan } = updateEvent([{ title: 'A', startTime: '09:00' }, { title: 'B' }], {
      startTime: '20:00',
    });

    expect(summarizeDay(plan.days[0])).toEqual(['20:00 A', 'B']);
  });

  it('puts an event in time order on its new day', () => {
    const events = [
      { title: 'A', startTime: '09:00' },
      { dayIndex: 1, title: 'B', startTime: '12:00' },
      { dayIndex: 1, title: 'C' },
    ];

    expect(summarizeDay(updateEvent(events, {}, 1).plan.days[1])).toEqual([
      '09:00 A',
      '12:00 B',
      'C',
    ]);
  });

  it("takes a new place's zone", () => {
    expect(updateEvent([{ place: CASTLE }], { place: MADRID_HOTEL }).event.startZone).toBe(
      'Europe/Madrid',
    );
  });

  it("takes a new end place's zone", () => {
    const { event } = updateEvent([{ type: 'flight', endTimezone: 'Asia/Tokyo' }], {
      endPlace: MADRID_AIRPORT,
    });

    expect(event.endZone).toBe('Europe/Madrid');
  });

  it.each(['place', 'booking'] as const)('removes the %s given null', (field) => {
    expect(
      updateEvent([{ place: CASTLE, booking: {} }], { [field]: null }).event[field],
    ).toBeNull();
  });

  it('changes one field of a booking', () => {
    const { ops } = updateEvent([{ booking: { provider: 'TAP' } }], { booking: { seat: '2A' } });

    expect(ops.map(({ after }) => after)).toEqual([{ seat: '2A' }]);
  });

  it.each(['2027-06-03', null])('flags a moved event whose bookedDate was %s', (bookedDate) => {
    expect(hasBookingDateMismatch(updateEvent([{ booking: { bookedDate } }], {}, 1).event)).toBe(
      true,
    );
  });

  it('does not flag an event that was rebooked for its new date', () => {
    const { event } = updateEvent(
      [{ booking: { bookedDate: '2027-06-03' } }],
      { booking: { bookedDate: '2027-06-04' } },
      1,
    );

    expect(hasBookingDateMismatch(event)).toBe(false);
  });

  it('clears the nights of an event that is no longer a stay', () => {
    expect(
      updateEvent([{ type: 'lodging', nightCount: 2 }], { type: 'meal' }).event.nightCount,
    ).toBeNull();
  });

  it('clears the destination of an event that is no longer a journey', () => {
    const { event } = updateEvent([{ ...MADRID_FLIGHT, endTimezone: 'Europe/Madrid' }], {
      type: 'meal',
    });

    expect(event).toMatchObject({ endPlace: null, endZone: 'Europe/Lisbon' });
  });
});

describe('buildDeleteEventOps', () => {
  it('removes only that event', () => {
    const state = buildTripState({ events: [{ id }, { title: 'B' }] });

    expect(summarizeDay(buildPlanAfter(state, buildDeleteEventOps(state, id)).days[0])).toEqual([
      'B',
    ]);
  });

  it('deletes an event whose checkInTime is the first instant of 1969', () => {
    const booking = { checkInTime: '1969-01-01T00:00:00+14:00' };
    const state = buildTripState({ events: [{ id, booking }] });

    expect(buildPlanAfter(state, buildDeleteEventOps(state, id)).days[0].events).toEqual([]);
  });
});
