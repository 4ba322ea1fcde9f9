import { describe, expect, it } from 'vitest';
import { findCoach, findSeats } from './find-seats.ts';

describe('findSeats', () => {
  it.each([
    ['Seats 14a and 14b', ['14A', '14B']],
    ['Seats 14A/14B', ['14A', '14B']],
    ['Seats 8A (Ann) & 8B (Bo, age 7)', ['8A', '8B']],
    ['Wagen 7, Plätze 21, 22 und 23', ['21', '22', '23']],
    ['Voiture 12 - Places 41 et 42', ['41', '42']],
    ['Coach 7, seat: 64, 2 bags', ['64']],
    ['Row F, Seat 12', ['Row F, Seat 12']],
    ['Row 1, Seat 12', ['Row 1, Seat 12']],
    ['Seats 12-14, row GG', ['Row GG, Seats 12-14']],
    ['Block 114\nRow: C\nSeats: 3 & 4', ['Section 114, Row C, Seats 3, 4']],
    ['Row 14, seat 14A', ['14A']],
    ['Stalls, seats F12, F13', ['F12', 'F13']],
    ['Coach 5 seat 11; coach 6 seat 40', ['Coach 5, Seat 11', 'Coach 6, Seat 40']],
    ['Seat assigned at the gate', []],
    ['Be in your seats 19:30', []],
  ])('reads "%s"', (text, expectedSeats) => {
    expect(findSeats(text)).toEqual(expectedSeats);
  });
});

describe('findCoach', () => {
  it.each([
    ['Coach 5, Seat 11D', '5'],
    ['Seat 42 in carriage B', 'B'],
    ['Car 3 · Seats 8A & 8B', '3'],
    ['Seat 4C, then by car 2 hours', undefined],
  ])('reads "%s"', (text, expectedCoach) => {
    expect(findCoach(text)).toBe(expectedCoach);
  });
});
