import { expect, it } from 'vitest';
import { TRIP_DATES } from '../../../test/support/booking-files.ts';
import { hasConfirmationProse } from './has-confirmation-prose.ts';

it.each([
  'Deine Buchungsbestätigung #3094471852\nDo., 03.06.2027\nBerlin ZOB 07:15\nHamburg ZOB 10:20',
  'Sua mesa está reservada!\nCasa do Porto\nSábado, 5 de junho\n20:30',
  'Billet n° FB40928817\nDépart\tParis\t03/06/2027\t22:45',
  'Booking reference\tPassenger\nR7KD2M\tAna Silva\nDate\tFrom\tTo\n3 June\tLIS\tFCO',
  'Codice biglietto\tMB4K9Z\nData\tDa\tA\n03/06/2027\tRoma\tNapoli',
])('holds for the confirmation %j', (text) => {
  expect(hasConfirmationProse(text, TRIP_DATES)).toBe(true);
});

it.each([
  'Lisbon, all booked\nDate,Time,Plan\n3 June,9:30,Castle (booking ref K7P2QX)',
  'Date, Plan\n3 June, Castle booking ref K7P2QX\n4 June, Beach',
  'Date\tPlan\tBooking ref\n\tInsurance\tK7P2QX\n3 June\tCastle\tR7KD2M',
])('does not hold for the itinerary %j', (text) => {
  expect(hasConfirmationProse(text, TRIP_DATES)).toBe(false);
});
