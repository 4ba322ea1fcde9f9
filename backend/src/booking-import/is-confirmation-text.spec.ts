import { expect, it } from 'vitest';
import { TRIP_DATES } from '../../test/support/booking-files.ts';
import { isConfirmationText } from './is-confirmation-text.ts';

it.each([
  'Booking XK4T9B has been cancelled.',
  'Check in 4 June, check out 6 June, booking number 55120',
  'Buchungscode: XK4T9B, Abflug am 4. Juni um 07:15 Uhr',
  'Grazie!\nCodice PNR XK4T9B\nFrecciarossa 9412\nCarrozza 7',
  'Your table for 2 at Luca is confirmed for 4 June at 8pm. Running late?',
  'Can you add this? Flight TP1351 on 3 June at 07:25, booking ref XK4T9B',
  'Your booking code is XK4T9B. We wish you good weather.',
])('takes %j for a confirmation', (text) => {
  expect(isConfirmationText(text, TRIP_DATES)).toBe(true);
});

it.each([
  'Has booking XK4T9B been cancelled?',
  'has booking XK4T9B been cancelled',
  'Booking XK4T9B is on 4 June, right?',
  'Hi,\none question.\nHas booking XK4T9B been cancelled?\nThanks',
  'Not sure if booking XK4T9B on 4 June got cancelled.',
  'Cancel booking XK4T9B on 4 June',
  'check booking XK4T9B on 4 June and add dinner after it',
  'Please move reservation 55120 to 5 June at 20:00',
  "I've booked dinner on 4 June at 8pm, so keep the afternoon light",
  'Plan 4 June:\n10:00 museum\n13:00 lunch\n15:00 tram\n20:00 dinner',
])('leaves %j to the guide', (text) => {
  expect(isConfirmationText(text, TRIP_DATES)).toBe(false);
});
