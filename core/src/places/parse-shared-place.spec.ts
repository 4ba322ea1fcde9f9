import { expect, it } from 'vitest';
import { parseSharedPlace } from './parse-shared-place.ts';

it.each([
  'https://maps.app.goo.gl/Ab12',
  'maps.app.goo.gl/Ab12',
  ' http://maps.app.goo.gl/Ab12. ',
  'Hotel Granvia\nKarasuma-dori, Kyoto\nhttps://maps.app.goo.gl/Ab12',
])('finds the link in %j', (text) => {
  expect(parseSharedPlace(text).mapUrl).toBe('https://maps.app.goo.gl/Ab12');
});

it.each([
  'Hôtel Granvia\nKarasuma-dori, Kyoto\nhttps://maps.app.goo.gl/Ab12',
  'https://www.google.com/maps/place/H%C3%B4tel+Granvia/@34.98,135.75,17z',
  'https://maps.apple.com/place?name=H%C3%B4tel%20Granvia&coordinate=34.98,135.75',
])('finds the name in %j', (text) => {
  expect(parseSharedPlace(text).name).toBe('Hôtel Granvia');
});

it.each([
  'https://maps.example.com/Ab12',
  'https://maps.app.goo.gl.example.com/Ab12',
  'https://maps.apple.com@example.com/Ab12',
  'https://www.google.com/url?q=https://example.com',
  'geo:0,0?q=Granvia',
])('stores no link for %s', (text) => {
  expect(parseSharedPlace(text).mapUrl).toBeNull();
});
