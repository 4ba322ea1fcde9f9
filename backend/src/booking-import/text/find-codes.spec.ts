import { describe, expect, it } from 'vitest';
import { findConfirmationCodes } from './find-codes.ts';

describe('findConfirmationCodes', () => {
  it.each([
    ['Your booking reference is k7p2qx.', 'K7P2QX'],
    ['Confirmation #4021.558.731', '4021.558.731'],
    ['Booking confirmation number\nHT-30918', 'HT-30918'],
    ['Record locator: GHTYUI', 'GHTYUI'],
    ['Booking ref: TP/K7P2QX', 'K7P2QX'],
    ['Buchungscode: K7P2QX', 'K7P2QX'],
    ['Bestätigungsnummer: 99120331', '99120331'],
    ['Numero di conferma: 99120331', '99120331'],
  ])('reads "%s"', (text, expectedCode) => {
    expect(findConfirmationCodes(text)).toEqual([expectedCode]);
  });

  it.each([
    'Quote the booking number below',
    'Keep your confirmation code somewhere safe',
    'Booking 03/06/2027',
    'Reservation 19:45',
    'Use code SUN27X',
  ])('finds no code in "%s"', (text) => {
    expect(findConfirmationCodes(text)).toEqual([]);
  });
});
