import { expect, it } from 'vitest';
import { buildTripState } from '../../test/build-trip.ts';
import { createId } from '../create-id.ts';
import { buildRebookOps } from './booking-ops.ts';

it('moves a check-out to the rebooked date at the same local time, across a clock change', () => {
  const id = createId();
  const booking = { bookedDate: '2027-03-26', checkOutTime: '2027-03-27T11:00:00Z' };
  const events = [{ id, type: 'lodging', booking }];
  const state = buildTripState({ startDate: '2027-03-28', events });

  const [op] = buildRebookOps(state, id);

  expect(op.after).toEqual({ bookedDate: '2027-03-28', checkOutTime: '2027-03-29T10:00:00.000Z' });
});
