import { buildTripState } from '@daybyday/core/test/build-trip';
import { expect, it } from 'vitest';
import { buildPublicPlan } from './public-plan.ts';

it.each([
  ['Flight xk7-9q2', 'XK79Q2', 'Flight …'],
  ['Hotel 4411902', '4411.902', 'Hotel …'],
  ['Tour (Å)+77', '(å)+77', 'Tour …'],
  ['Table 12 at 12', '12', 'Table 12 at 12'],
])('shows the title "%s" with the code %s as "%s"', (title, confirmationCode, expected) => {
  const state = buildTripState({ events: [{ title, booking: { confirmationCode } }] });

  expect(buildPublicPlan(state).days[0].events[0].title).toBe(expected);
});
