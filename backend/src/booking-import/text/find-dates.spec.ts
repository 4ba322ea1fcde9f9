import { describe, expect, it } from 'vitest';
import { findDates } from './find-dates.ts';

describe('findDates', () => {
  it.each([
    '2027-06-03T07:25',
    '2027/6/3',
    '2027年6月3日',
    'Thursday 3rd June, 2027',
    'Jun. 3, 2027',
    '03JUN27',
    '03-Jun-2027',
    '3 de junho de 2027',
    '3. Juni 2027',
    '03.06.27',
    '07:25 June 3, 2027',
  ])('reads "%s"', (text) => {
    expect(findDates(text)).toMatchObject([{ date: '2027-06-03', isOrderAmbiguous: false }]);
  });

  it.each(['03JUN', '3 June 19:40', 'June 3 at 8'])('leaves the year of "%s" open', (text) => {
    expect(findDates(text)).toMatchObject([{ date: '06-03' }]);
  });

  it('marks a date that has two readings', () => {
    expect(findDates('03/06/2027')).toMatchObject([{ date: '2027-06-03', isOrderAmbiguous: true }]);
  });

  it.each(['03/06/2027, paid 18/02/2027', '06/03/2027, paid 02/18/2027'])(
    'takes the order in "%s" from the other date',
    (text) => {
      expect(findDates(text)[0]).toMatchObject({ date: '2027-06-03', isOrderAmbiguous: false });
    },
  );

  it.each(['30 February 2027', 'June 2027', '4471.902.335', '10.15'])(
    'finds no date in "%s"',
    (text) => {
      expect(findDates(text)).toEqual([]);
    },
  );
});
