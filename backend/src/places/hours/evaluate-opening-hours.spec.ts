import { afterEach, describe, expect, it, vi } from 'vitest';
import { evaluateOpeningHours } from './evaluate-opening-hours.ts';

const MONDAY = '2027-06-07';
const SEASONAL = 'Mar-Oct 09:00-21:00; Nov-Feb 09:00-18:00';

afterEach(() => vi.unstubAllEnvs());

describe('evaluateOpeningHours', () => {
  it.each([
    ['Tu-Su 10:00-18:00', { mon: 'closed', tue: '10:00-18:00', sun: '10:00-18:00' }],
    ['Mo 12:00-15:00,19:00-23:00', { mon: '12:00-15:00,19:00-23:00' }],
    ['Su 22:00-03:00', { sun: '22:00-03:00', mon: 'closed' }],
    ['10:00-24:00', { mon: '10:00-24:00' }],
    ['Fr 18:00-02:00; Sa 12:00-02:00', { fri: '18:00-02:00', sat: '12:00-02:00' }],
    [
      'Fr-Mo, We 09:00-17:00; Su off',
      { sat: '09:00-17:00', sun: 'closed', mon: '09:00-17:00', tue: 'closed', wed: '09:00-17:00' },
    ],
    ['Jun Su 22:00-03:00', { sun: '22:00-03:00', mon: 'closed' }],
    ['24/7', { mon: '00:00-24:00', sun: '00:00-24:00' }],
    ['Fr 08:00-24:00, Sa 00:00-24:00', { fri: '08:00-24:00', sat: '00:00-24:00', sun: 'closed' }],
    ['closed', { mon: 'closed', sun: 'closed' }],
    ['Dec-Mar 09:00-16:00', { mon: 'closed', sun: 'closed' }],
  ])('converts "%s"', (expression, expected) => {
    expect(evaluateOpeningHours(expression, MONDAY, null)).toMatchObject(expected);
  });

  it('gives each day of a week that spans two seasons its own hours', () => {
    const hours = evaluateOpeningHours(SEASONAL, '2027-10-30', null);

    expect(hours).toMatchObject({ sat: '09:00-21:00', sun: '09:00-21:00', mon: '09:00-18:00' });
  });

  it.each([
    ['2027-12-20', { sat: 'closed', sun: '10:00-18:00' }],
    ['2027-12-27', { fri: '10:00-18:00', sat: 'closed' }],
    [MONDAY, { sat: '10:00-18:00' }],
  ])('closes on the fixed dates in the week from %s', (date, expected) => {
    expect(evaluateOpeningHours('10:00-18:00; Dec 25 off; Jan 01 off', date, null)).toMatchObject(
      expected,
    );
  });

  it("closes on the country's public holiday", () => {
    const hours = evaluateOpeningHours('10:00-18:00; PH off', MONDAY, 'PT');

    expect(hours).toMatchObject({ wed: '10:00-18:00', thu: 'closed' });
  });

  it.each(['TH', 'TR', 'IN', null])(
    'gives the weekly hours where the holidays of %s are unknown',
    (countryCode) => {
      const hours = evaluateOpeningHours('Tu-Su 10:00-18:00; PH off', MONDAY, countryCode);

      expect(hours).toMatchObject({ mon: 'closed', tue: '10:00-18:00', sun: '10:00-18:00' });
    },
  );

  it.each([
    'Tu-Su,PH 10:00-18:00',
    'PH,Tu-Su 10:00-18:00',
    'PH off; Tu-Su 10:00-18:00',
    'Tu-Su 10:00-18:00, PH 10:00-14:00',
    '10:00-18:00; Mo,PH,SH off',
    'Apr-Oct Tu-Su 10:00-18:00; SH Mo 10:00-18:00; Dec 25 off',
  ])('ignores the unknown holidays in "%s"', (expression) => {
    expect(evaluateOpeningHours(expression, MONDAY, 'TH')).toMatchObject({
      mon: 'closed',
      sun: '10:00-18:00',
    });
  });

  it('leaves out a day whose hours are a comment', () => {
    const hours = evaluateOpeningHours('Mo-Fr 09:00-17:00; Sa "by appointment"', MONDAY, null);

    expect(Object.keys(hours ?? {})).toEqual(['mon', 'tue', 'wed', 'thu', 'fri', 'sun']);
  });

  it.each([
    'ask at the door',
    'most days 10:00 till late',
    '08:00-sunset',
    'Mo-Su 18:00+',
    'Mo-Fr 9-5',
    '2019 Jan-Mar 10:00-18:00',
    'PH 10:00-18:00; Mo off',
  ])('treats "%s" as unknown', (expression) => {
    expect(evaluateOpeningHours(expression, MONDAY, null)).toBeNull();
  });

  it.each(['UTC', 'Europe/Madrid', 'Asia/Beirut', 'Pacific/Kiritimati', 'America/Anchorage'])(
    'gives the same hours around a clock change on a server in %s',
    (timezone) => {
      vi.stubEnv('TZ', timezone);

      // The comment makes each expression distinct, so that none is answered from the cache.
      const hours = evaluateOpeningHours(
        `Sa-Mo 20:00-02:30 open "${timezone}"`,
        '2027-03-27',
        null,
      );

      expect(hours).toMatchObject({ sat: '20:00-02:30', mon: '20:00-02:30', tue: 'closed' });
    },
  );
});
