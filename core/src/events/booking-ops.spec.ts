import { describe, expect, it } from 'vitest';
import { buildTripState } from '../../test/build-trip.ts';
import { createId } from '../create-id.ts';
import { buildBookingZoneOps, buildRebookOps } from './booking-ops.ts';
import { buildDeleteEventOps } from './event-ops.ts';

it('moves a check-out to the rebooked date at the same local time, across a clock change', () => {
  const id = createId();
  const booking = { bookedDate: '2027-03-26', checkOutTime: '2027-03-27T11:00:00Z' };
  const events = [{ id, type: 'lodging', booking }];
  const state = buildTripState({ startDate: '2027-03-28', events });

  const [op] = buildRebookOps(state, id);

  expect(op.after).toEqual({ bookedDate: '2027-03-28', checkOutTime: '2027-03-29T10:00:00.000Z' });
});

it('keeps the check-out of a stay that is rebooked to start later and end on the same date', () => {
  const id = createId();
  const booking = { bookedDate: '2027-06-01', checkOutTime: '2027-06-04T10:00:00Z' };
  const state = buildTripState({ events: [{ id, type: 'lodging', nightCount: 1, booking }] });

  const [op] = buildRebookOps(state, id);

  expect(op.after).toEqual({ bookedDate: '2027-06-03' });
});

describe('buildBookingZoneOps', () => {
  const stay = {
    id: createId(),
    type: 'lodging',
    booking: { checkOutTime: '2027-06-04T11:00:00+01:00' },
  };

  it('keeps a check-out at 11:00 in the new zone', () => {
    const [op] = buildBookingZoneOps(buildTripState({ events: [stay] }), 'Asia/Tokyo', []);

    expect(op.after).toEqual({ checkOutTime: '2027-06-04T02:00:00.000Z' });
  });

  it('skips an event with a zone of its own', () => {
    const state = buildTripState({ events: [{ ...stay, startTimezone: 'Europe/Lisbon' }] });

    expect(buildBookingZoneOps(state, 'Asia/Tokyo', [])).toEqual([]);
  });

  it('skips an event that the same change set deletes', () => {
    const state = buildTripState({ events: [stay] });

    expect(buildBookingZoneOps(state, 'Asia/Tokyo', buildDeleteEventOps(state, stay.id))).toEqual(
      [],
    );
  });
});
