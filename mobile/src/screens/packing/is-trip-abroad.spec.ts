import { buildTrip } from '@daybyday/core/test/build-trip';
import { isTripAbroad } from './is-trip-abroad';

it.each([
  ['Europe/Paris', 'Europe/Berlin', true],
  ['Europe/Oslo', 'Europe/Berlin', true],
  ['Pacific/Honolulu', 'America/New_York', false],
  ['Asia/Kolkata', 'Asia/Calcutta', false],
  ['Europe/Lisbon', 'UTC', true],
])('a trip in %s is abroad from %s: %s', (timezone, homeTimezone, expected) => {
  expect(isTripAbroad(buildTrip({ timezone }), homeTimezone)).toBe(expected);
});

it('counts one event across a border', () => {
  const plan = buildTrip({ events: [{ startTimezone: 'Europe/Madrid' }] });

  expect(isTripAbroad(plan, 'Europe/Lisbon')).toBe(true);
});
