import { buildTrip } from '@daybyday/core/test/build-trip';
import { chooseCover } from './choose-cover';

function buildSource(destination, destinationLat, destinationLng, stopNames = []) {
  return { trip: buildTrip({ destination, destinationLat, destinationLng }), stopNames };
}

it.each([
  ['city', 'a catalogue city', ['Lisbon, Portugal', 38.73, -9.15]],
  ['mountains', 'a village near a catalogue destination', ['Täsch, Switzerland', 46.07, 7.78]],
  ['desert', 'a destination without coordinates', ['Wadi Rum', null, null]],
  ['coast', 'a country, whatever its capital is', ['Greece', 37.98, 23.73]],
  ['countryside', 'an unknown town with a famous name', ['Paris, Texas', 33.66, -95.56]],
  [
    'mountains',
    'a route by most of its stops',
    ['Japan', 35.68, 139.76, ['Tokyo', 'Hakone', 'Nikko']],
  ],
])('draws %s for %s', (expectedKind, _, parameters) => {
  const source = buildSource(...parameters);

  expect(chooseCover(source, [source]).kind).toBe(expectedKind);
});

it('gives four trips to one city four palettes', () => {
  const sources = Array.from({ length: 4 }, () => buildSource('Lisbon, Portugal', 38.73, -9.15));

  const paletteIndexes = sources.map((source) => chooseCover(source, sources).paletteIndex);

  expect(paletteIndexes.sort()).toEqual([0, 1, 2, 3]);
});
