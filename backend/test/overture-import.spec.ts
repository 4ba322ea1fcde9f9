import { randomUUID } from 'node:crypto';
import { parquetWriteBuffer } from 'hyparquet-writer';
import { describe, expect, it } from 'vitest';
import { importGazetteer } from '../src/places/import/import-gazetteer.ts';
import { importOptionsSchema } from '../src/places/import/importer.ts';
import { setUpImportArea } from './support/import-area.ts';
import { runImporter } from './support/run-importer.ts';

const COLUMN_TYPES = {
  id: 'STRING',
  geometry: 'GEOMETRY',
  names: 'JSON',
  taxonomy: 'JSON',
  addresses: 'JSON',
  confidence: 'DOUBLE',
  operating_status: 'STRING',
} as const;

const { point, listPlaces, listNames } = await setUpImportArea(-63);

function buildRow(name: string, fields = {}, latOffset = 0) {
  return {
    id: randomUUID(),
    geometry: { type: 'Point', coordinates: [point.lng, point.lat + latOffset] },
    names: { primary: name },
    taxonomy: { hierarchy: ['lodging', 'hotel'] },
    ...fields,
  };
}

function buildParquet(rows: object[], columnTypes: object = COLUMN_TYPES) {
  const columnData = Object.entries(columnTypes).map(([name, type]) => ({
    name,
    type,
    data: rows.map((row) => row[name] ?? null),
  }));
  return Buffer.from(parquetWriteBuffer({ columnData, rowGroupSize: 2 }));
}

function importRows(rows: object[], options = {}) {
  return runImporter(
    importGazetteer,
    'places.parquet',
    buildParquet(rows),
    importOptionsSchema.parse(options),
  );
}

describe('importing Overture', () => {
  it('converts the category, tags and address of a row', async () => {
    const hierarchy = [
      'food_and_drink',
      'restaurant',
      'special_diet_restaurant',
      'vegan_restaurant',
    ];
    const addresses = [{ freeform: '4 Floe Road', locality: 'Frostby' }];

    await importRows([buildRow('Kelp', { id: 'a1', taxonomy: { hierarchy }, addresses })]);

    expect(await listPlaces()).toMatchObject([
      {
        ...point,
        id: 'overture:a1',
        category: 'restaurant',
        address: '4 Floe Road, Frostby',
        tags: ['vegan', 'vegetarian'],
        isSuggestible: true,
      },
    ]);
  });

  it('skips what has closed, is improbable or is not travel-related', async () => {
    await importRows([
      buildRow('Closed', { operating_status: 'permanently_closed' }),
      buildRow('Improbable', { confidence: 0.1 }),
      buildRow('Dentist', { taxonomy: { hierarchy: ['health_care', 'dentist'] } }),
      buildRow('Swings', {
        taxonomy: { hierarchy: ['sports_and_recreation', 'park', 'playground'] },
      }),
      buildRow('Open'),
    ]);

    expect(await listNames()).toEqual(['Open']);
  });

  it('does not suggest a sight', async () => {
    await importRows([buildRow('Hut', { taxonomy: { hierarchy: ['cultural_and_historic'] } })]);

    expect(await listPlaces()).toMatchObject([{ category: 'sight', isSuggestible: false }]);
  });

  it('keeps to one country', async () => {
    const rows = ['NO', 'CL'].map((country) => buildRow(country, { addresses: [{ country }] }));

    await importRows(rows, { country: 'no' });

    expect(await listNames()).toEqual(['NO']);
  });

  it('keeps to one area', async () => {
    await importRows([buildRow('Inside'), buildRow('Outside', {}, 0.2)], {
      bbox: '0,-64,-170,-62.9',
    });

    expect(await listNames()).toEqual(['Inside']);
  });

  it('reads every file of a directory', async () => {
    const files = ['First', 'Second'].map((name) => buildParquet([buildRow(name)]));

    await runImporter(importGazetteer, 'release', files);

    expect(await listNames()).toEqual(['First', 'Second']);
  });

  it('imports nothing from a directory with a truncated file', async () => {
    const file = buildParquet([buildRow('First')]);

    await expect(
      runImporter(importGazetteer, 'release', [file, file.subarray(0, -9)]),
    ).rejects.toThrow('1.parquet is not a whole Parquet file');

    expect(await listNames()).toEqual([]);
  });

  it('names the columns that another kind of file lacks', async () => {
    const file = buildParquet([buildRow('Road')], { id: 'STRING', geometry: 'GEOMETRY' });

    await expect(runImporter(importGazetteer, 'roads.parquet', file)).rejects.toThrow(
      'the columns names, taxonomy are missing',
    );
  });

  it('names the row and cause of a bad value', async () => {
    const rows = [buildRow('A'), buildRow('B'), buildRow('C', {}, -40)];

    await expect(importRows(rows)).rejects.toThrow(/row 3: geometry.coordinates.*-103/);
  });
});
