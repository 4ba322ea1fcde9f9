import { gzipSync } from 'node:zlib';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { climateNormals } from '../src/places/storage/climate.table.ts';
import { importClimate } from '../src/climate/import-climate.ts';
import { DatabaseService } from '../src/database/database.service.ts';
import { runImporter } from './support/run-importer.ts';
import { startTestServer } from './support/test-server.ts';

const HEADER = 'name,lat,lng,month,high_c,low_c,rain_mm';
const MONTHS = Array.from({ length: 12 }, (_, index) => ({
  highC: index + 10.5,
  lowC: -2,
  rainMm: 40,
}));

const server = await startTestServer();
const user = await server.createUser();
afterAll(() => server.stopServer());

// Each test has a point of its own in the Southern Ocean.
let lng = -180;
beforeEach(() => {
  lng += 10;
});

function buildRows(name = 'Floe', lat = -60) {
  return MONTHS.map(({ highC }, index) => `${name},${lat},${lng},${index + 1},${highC},-2,40`);
}

function buildCsv(rows = buildRows()) {
  return [HEADER, ...rows].join('\n');
}

function importCsv(content: string) {
  return runImporter(importClimate, 'climate.csv', content);
}

async function getClimate(lat = -60) {
  return (await user.http.get('/climate').query({ lat, lng }).expect(200)).body.climate;
}

describe('GET /climate', () => {
  it('returns the months of the nearest city', async () => {
    await importCsv(buildCsv([...buildRows('Far', -61), ...buildRows('Near', -60.5)]));

    expect(await getClimate()).toEqual({ name: 'Near', months: MONTHS });
  });

  it('reaches 150 km and no further', async () => {
    await importCsv(buildCsv());

    expect(await getClimate(-61.34)).not.toBeNull();
    expect(await getClimate(-61.36)).toBeNull();
  });

  it('prefers an imported entry to the bundled entry for the same city', async () => {
    const { orm } = server.application.get(DatabaseService);
    await orm
      .insert(climateNormals)
      .values({ name: 'Bundled', lat: -60, lng, isBundled: true, months: MONTHS });

    await importCsv(buildCsv(buildRows('Imported', -60.02)));

    expect(await getClimate()).toMatchObject({ name: 'Imported' });
  });

  it('refuses an empty coordinate', async () => {
    expect((await user.http.get('/climate?lat=&lng=0')).status).toBe(400);
  });
});

describe('importing climate averages', () => {
  it('reads a gzipped file', async () => {
    await runImporter(importClimate, 'climate.csv.gz', gzipSync(buildCsv()));

    expect(await getClimate()).toMatchObject({ months: MONTHS });
  });

  it('replaces a city that is imported again', async () => {
    await importCsv(buildCsv());

    await importCsv(buildCsv(buildRows('Renamed')));

    expect(await getClimate()).toMatchObject({ name: 'Renamed' });
  });

  it.each<[string, () => string]>([
    ['months in any order', () => buildCsv(buildRows().reverse())],
    ['month names', () => buildCsv().replace(',1,', ',Jan,').replace(',2,', ',February,')],
    ['semicolons and decimal commas', () => buildCsv().replaceAll(',', ';').replaceAll('.', ',')],
    ['units in cells', () => buildCsv().replaceAll('-2,40', '−2 °C,40 mm')],
    ['a name that is spelled in two ways', () => buildCsv().replace(/Floe(?=.*$)/, 'FLOE')],
    ['a title and empty rows', () => `\ufeffAverages\r\n\r\n${buildCsv()}\r\n,,,,,,\r\n`],
    ['a header in other case', () => buildCsv().replace('high_c', ' High C')],
  ])('accepts %s', async (_form, buildContent) => {
    await importCsv(buildContent());

    expect(await getClimate()).toEqual({ name: 'Floe', months: MONTHS });
  });

  it.each([
    ['11.5,', 'warm,', 'line 3: high_c: must be a number (found "warm")'],
    ['11.5,', ',', 'line 3: high_c: must be a number'],
    ['11.5,', '-5,', 'line 3: low_c: must not exceed high_c'],
    ['11.5,', '11,5,', 'line 3: has 8 values'],
    ['11.5,-2,40', '11.5,-2,"1,240"', 'line 3: rain_mm: is ambiguous'],
    ['11.5,-2,40', '11.5,-2,1.240', 'line 3: rain_mm: is ambiguous'],
    [',2,', ',13,', 'line 3: month'],
    [',2,', ',1,', 'line 3: Floe already has other values for month 1'],
    [',2,11.5', ',1,10.5', 'has no row for month 2'],
    ['rain_mm', 'rain_in', 'the header lacks the columns rain_mm'],
  ])('names the cause when %s becomes %s', async (text, replacement, expected) => {
    await expect(importCsv(buildCsv().replace(text, replacement))).rejects.toThrow(expected);
  });
});
