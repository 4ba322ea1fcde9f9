import { describe, expect, it } from 'vitest';
import { buildTrip, buildTripState, type EventInput } from '../../test/build-trip.ts';
import { buildPlanAfter, getOps } from '../../test/plan-summary.ts';
import { buildDateChangeOps } from '../index.ts';
import { findBookingMismatches } from './find-booking-mismatches.ts';

const EVENTS: EventInput[] = [
  { type: 'lodging', title: 'Hotel', nightCount: 2, booking: { bookedDate: '2027-06-03' } },
  { title: 'Fado', booking: { bookedDate: '2027-06-03' } },
  { title: 'Walk' },
];

function findAfterDateChange(startDate: string, endDate: string) {
  const state = buildTripState({ events: EVENTS });
  const result = buildDateChangeOps(state, { startDate, endDate, mode: 'move_plan' }, 'move');
  return findBookingMismatches(buildPlanAfter(state, getOps(result)));
}

describe('findBookingMismatches', () => {
  it('accepts bookings on their dates', () => {
    expect(findBookingMismatches(buildTrip({ events: EVENTS }))).toEqual([]);
  });

  it('reports a booked stay that outlasts a shortened trip', () => {
    expect(findAfterDateChange('2027-06-03', '2027-06-04')).toMatchObject([
      { event: { title: 'Hotel' }, reason: 'ends_after_trip', bookedDate: '2027-06-05' },
    ]);
  });

  it('reports each booking of a postponed trip', () => {
    const issues = findAfterDateChange('2027-06-10', '2027-06-12');

    expect(issues.map(({ event }) => event.title)).toEqual(['Hotel', 'Fado']);
  });

  it('reports a stay that is planned for more nights than are booked', () => {
    const stay = { ...EVENTS[0], booking: { checkOutTime: '2027-06-04T10:00:00Z' } };

    expect(findBookingMismatches(buildTrip({ events: [stay] }))).toMatchObject([
      { reason: 'other_check_out' },
    ]);
  });
});
