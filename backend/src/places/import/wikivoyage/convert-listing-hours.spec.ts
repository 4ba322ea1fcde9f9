import { describe, expect, it } from 'vitest';
import { convertListingHours } from './convert-listing-hours.ts';

describe('convertListingHours', () => {
  it.each([
    ['Daily 09:00-17:00', 'Mo-Su 09:00-17:00'],
    ['M-Th 12:00-21:00, F Sa 12:00-23:00', 'Mo-Th 12:00-21:00; Fr,Sa 12:00-23:00'],
    ['noon to 8PM', '12:00-20:00'],
    ['17:30-23:30, closed M', '17:30-23:30; Mo off'],
    ['11:00–15:00, 17:00–22:00 daily', 'Mo-Su 11:00-15:00,17:00-22:00'],
    ['Tue-Sat 10:30AM-5PM; Sun 11AM-4:30PM', 'Tu-Sa 10:30-17:00; Su 11:00-16:30'],
    ['8-11PM', '20:00-23:00'],
    ['11-2PM', '11:00-14:00'],
    ['9-2AM', '21:00-02:00'],
    ['6PM-midnight', '18:00-24:00'],
    ['Daily except Tuesdays 10:00 - 18:00', 'Mo-Su 10:00-18:00; Tu off'],
    ['Apr-Oct: M-F 9:00-18:00, Sa 9:00-13:00', 'Apr-Oct Mo-Fr 09:00-18:00; Apr-Oct Sa 09:00-13:00'],
    ['10:00-19:00 (last entrance 18:30); Tu off', '10:00-19:00; Tu off'],
    ['09:00-17:00; closed Sundays and holidays', '09:00-17:00; Su,PH off'],
    ['Closed M; Tu-Su 10:00-17:00', 'Tu-Su 10:00-17:00; Mo off'],
    ['Closed Mondays, 10:00-17:00', '10:00-17:00; Mo off'],
    ['24 hours', '00:00-24:00'],
  ])('converts "%s"', (text, expected) => {
    expect(convertListingHours(text)).toBe(expected);
  });

  it.each([
    '',
    '9-5',
    '9:00-5:00',
    'Closed Mondays',
    'Closed M, Tu-Su 10:00-17:00',
    'Shows at 14:00 and 19:30',
    '10:00-18:00 during exhibitions',
    'Daily 9:00-20:00 (19:00 in winter)',
    'M-Sa 05:00-17:00; closed most Wednesdays',
  ])('treats "%s" as unknown', (text) => {
    expect(convertListingHours(text)).toBeUndefined();
  });
});
