import { expect, it } from 'vitest';
import { cleanBooking } from './clean-booking.ts';

it.each([
  ['GOA', 'GOA'],
  ['Goa', undefined],
])('gives a flight to %s the airport code %s', (locationName, expectedCode) => {
  const booking = cleanBooking({ type: 'flight', start: {}, end: { locationName } });

  expect(booking.end.airportCode).toBe(expectedCode);
});
