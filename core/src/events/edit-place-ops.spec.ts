import { expect, it } from 'vitest';
import { buildTripState, commitOps } from '../../test/build-trip.ts';
import { LISBON_HOTEL, MADRID_HOTEL } from '../../test/places.ts';
import { getTripPlan } from '../plan/index.ts';
import { buildEditPlaceOps } from './edit-place-ops.ts';

it("keeps a stay's clock times when its place moves to another zone", () => {
  const booking = { checkOutTime: '2027-06-04T10:00:00.000Z' };
  const state = buildTripState({ events: [{ type: 'lodging', place: LISBON_HOTEL, booking }] });
  const [place] = state.place.values();

  const nextState = commitOps(state, buildEditPlaceOps(state, place, MADRID_HOTEL)).state;

  expect(getTripPlan(nextState).days[0].events).toMatchObject([
    { startZone: 'Europe/Madrid', booking: { checkOutTime: '2027-06-04T09:00:00.000Z' } },
  ]);
});
