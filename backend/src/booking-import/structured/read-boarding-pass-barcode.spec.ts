import { describe, expect, it } from 'vitest';
import { BOARDING_PASS, TRIP_DATES } from '../../../test/support/booking-files.ts';
import { readBoardingPassBarcodes } from './read-boarding-pass-barcode.ts';

function readDate(barcode: string, trip = TRIP_DATES) {
  return readBoardingPassBarcodes(barcode, trip)[0].start.date;
}

describe('readBoardingPassBarcodes', () => {
  it('reads each leg with its own code and seat', () => {
    const barcode = `${BOARDING_PASS.replace('M1', 'M2')}R4TT8B LISFNCTP 1689 155Y003C0012 100`;

    expect(readBoardingPassBarcodes(barcode, TRIP_DATES)).toMatchObject([
      {
        confirmationCode: 'K7P2QX',
        seats: ['14A'],
        start: { airportCode: 'LHR', date: '2027-06-03' },
      },
      {
        confirmationCode: 'R4TT8B',
        seats: ['3C'],
        start: { airportCode: 'LIS', date: '2027-06-04' },
      },
    ]);
  });

  it('counts the leap day', () => {
    expect(readDate(BOARDING_PASS, { startDate: '2028-06-01', endDate: '2028-06-05' })).toBe(
      '2028-06-02',
    );
  });

  it('takes the year from the date of issue', () => {
    expect(readDate(BOARDING_PASS.replace(/00$/, '0F>60B0WW6153BTP '))).toBe('2026-06-03');
  });

  it.each(['0F>60B0WW0000BTP ', '0AINTERNAL99'])(
    'ignores the invalid date of issue in "%s"',
    (section) => {
      expect(readDate(BOARDING_PASS.replace(/00$/, section))).toBe('2027-06-03');
    },
  );
});
