import { expect, it } from 'vitest';
import { buildFeature, buildGeoJson, POINT } from '../../../test/support/place-files.ts';
import { readGeoJson } from './read-geojson.ts';

const URL = 'http://maps.google.com/?cid=7';

function readUnlocatedEntry(query: string) {
  const properties = {
    google_maps_url: `http://maps.google.com/?q=${query}`,
    Comment: 'No location information is available for this saved place',
  };
  return readGeoJson(buildGeoJson(buildFeature(properties, { lat: 0, lng: 0 }))).entries[0];
}

it.each([
  [
    'old',
    {
      Title: 'Kiosk',
      'Google Maps URL': URL,
      Published: '2019-01-01',
      Location: { Address: 'Rua Nova 1', 'Business Name': 'Kiosk', 'Country Code': 'PT' },
    },
  ],
  [
    'new',
    {
      date: '2026-01-01',
      google_maps_url: URL,
      location: { address: 'Rua Nova 1', name: 'Kiosk', country_code: 'PT' },
    },
  ],
])("reads the %s shape of Takeout's saved places", (_, properties) => {
  expect(readGeoJson(buildGeoJson(buildFeature(properties))).entries).toEqual([
    {
      name: 'Kiosk',
      address: 'Rua Nova 1',
      note: '',
      mapUrl: 'https://maps.google.com/?cid=7',
      coordinates: POINT,
    },
  ]);
});

it('takes the position of a place at 0,0 from its link', () => {
  expect(readUnlocatedEntry('38.7151,-9.1402')).toMatchObject({
    name: '38.71510, -9.14020',
    note: '',
    coordinates: POINT,
  });
});

it('takes the name and address of a place at 0,0 from its link', () => {
  expect(readUnlocatedEntry('Caf%C3%A9+Sol,+Rua+Nova+1,+Lisboa&ftid=0x1:0x2')).toMatchObject({
    name: 'Café Sol',
    address: 'Rua Nova 1, Lisboa',
    coordinates: null,
  });
});

it('keeps the name of a point whose position is out of range', () => {
  const feature = buildFeature({ name: 'Kiosk' }, { lat: 138, lng: 9 });

  expect(readGeoJson(buildGeoJson(feature)).entries).toMatchObject([
    { name: 'Kiosk', coordinates: null },
  ]);
});

it('counts a line instead of reading it', () => {
  const line = { geometry: { type: 'LineString', coordinates: [] }, properties: { name: 'Walk' } };

  expect(readGeoJson(buildGeoJson(line))).toEqual({
    entries: [],
    notices: [{ code: 'skipped_shapes', count: 1 }],
  });
});
