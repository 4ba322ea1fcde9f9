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

it('keeps a field that a companion changed while the form was open', () => {
  const baseState = buildTripState({ events: [{ place: LISBON_HOTEL }] });
  const [place] = baseState.place.values();
  const companionOps = buildEditPlaceOps(baseState, place, {
    ...LISBON_HOTEL,
    address: 'Rua Azul 1',
  });
  const { state } = commitOps(baseState, companionOps);

  const ops = buildEditPlaceOps(state, place, { ...LISBON_HOTEL, name: 'Casa Azul' });

  expect(ops.map(({ after }) => after)).toEqual([{ name: 'Casa Azul' }]);
});
