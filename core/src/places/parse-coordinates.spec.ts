import { describe, expect, it } from 'vitest';
import { parseCoordinates } from './parse-coordinates.ts';

describe('parseCoordinates', () => {
  it.each([
    '38.7139, -9.1335',
    '38.7139,-9.1335',
    ' 38.7139\t-9.1335\n',
    '(38.7139, −9.1335)',
    '\u200e38.7139, -9.1335.',
    '+38.7139 / -9.1335',
    '38,7139, -9,1335',
    '38,7139; -9,1335',
    '38,7139 -9,1335',
    '38.7139° N, 9.1335° W',
    '38,71390° N, 9,13350° W',
    '38.7139n 9.1335w',
    '38.7139N9.1335W',
    'N 38.7139 W 9.1335',
    'N38.7139, W9.1335',
    '9.1335 West, 38.7139 North',
    'Latitude: 38.7139 Longitude: -9.1335',
    'lng=-9.1335, lat=38.7139',
    `38°42'50.0"N 9°08'00.6"W`,
    '38° 42′ 50″ N, 9° 8′ 0.6″ W',
    '38º42’50”N 9º08’00.6”W',
    '38 42 50 N 9 8 0.6 W',
    `N 38° 42.834' W 9° 8.010'`,
    'geo:38.7139,-9.1335;u=35',
    'geo:0,0?q=38.7139,-9.1335(Castle)',
    'https://www.google.com/maps/@38.7139,-9.1335,17z',
    'google.com/maps?q=38.7139,+-9.1335',
    'https://www.google.com/maps/place/Castle/@38.7,-9.1,15z/data=!3m1!4b1!8m2!3d38.7139!4d-9.1335',
    'https://www.google.com/maps/search/?api=1&query=38.7139%2C-9.1335',
    'Castle https://maps.apple.com/?q=Castle&ll=38.7139,-9.1335',
    'https://maps.apple.com/place?coordinate=38.7139%2C-9.1335&name=Castle',
    'https://maps.apple.com/?q=12,%203%20de%20Maio&ll=38.7139,-9.1335',
    'https://www.openstreetmap.org/#map=17/38.7139/-9.1335',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toEqual({
      status: 'ok',
      coordinates: { lat: expect.closeTo(38.7139, 4), lng: expect.closeTo(-9.1335, 4) },
    });
  });

  it.each([
    ['33.8568 S 151.2153 E', -33.8568, 151.2153],
    ['48,8584,2,2945', 48.8584, 2.2945],
    ['48.8584 2.2945', 48.8584, 2.2945],
    ['48, 2', 48, 2],
    [`-0°30', 10°15'`, -0.5, 10.25],
  ])('reads %j as %d, %d', (text, lat, lng) => {
    expect(parseCoordinates(text)).toEqual({ status: 'ok', coordinates: { lat, lng } });
  });

  it.each([
    ['38,71', 'ambiguous_coordinates'],
    ['38,7,9', 'ambiguous_coordinates'],
    ['38 42 50 N', 'ambiguous_coordinates'],
    [`38° 42' 50" N`, 'unreadable_coordinates'],
    ['151.2153, -33.8568', 'latitude_out_of_range'],
    ['38.7, 190.2', 'longitude_out_of_range'],
    ['https://maps.app.goo.gl/AbCd123', 'link_without_coordinates'],
    ['geo:0,0?q=Lisbon', 'link_without_coordinates'],
    ['38.7 N, 9.1 S', 'unreadable_coordinates'],
    ['-38.7 N, 9.1 W', 'unreadable_coordinates'],
    [`38°72'N 9°08'W`, 'unreadable_coordinates'],
    ['38.7139', 'unreadable_coordinates'],
    ['Rua Augusta 24, 1100', 'unreadable_coordinates'],
    ['', 'unreadable_coordinates'],
  ])('explains why it rejects %j', (text, expectedCode) => {
    expect(parseCoordinates(text)).toEqual({
      status: 'invalid',
      error: { code: expectedCode },
    });
  });

  it('rejects oversized text', () => {
    expect(parseCoordinates('1 '.repeat(500_000)).status).toBe('invalid');
  });
});
