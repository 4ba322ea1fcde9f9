import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { importGazetteer } from '../src/places/import/import-gazetteer.ts';
import { setUpImportArea } from './support/import-area.ts';
import { bindPointImports } from './support/point-imports.ts';
import { runImporter } from './support/run-importer.ts';

const { point, listPlaces } = await setUpImportArea(-59);
const { buildLine, importLines } = bindPointImports(point);

describe('importing NDJSON', () => {
  it("keeps a record's id, address and hours", async () => {
    const fields = { id: 'ice-1', address: 'Floe 4', openingHours: { mon: '10:00-00:00' } };

    await importLines(buildLine(fields));

    expect(await listPlaces()).toMatchObject([{ ...fields, name: 'Ice Museum', ...point }]);
  });

  it('reads a gzipped file', async () => {
    await runImporter(
      importGazetteer,
      'places.ndjson.gz',
      gzipSync(buildLine({ category: 'museum', popularity: 25 })),
    );

    expect(await listPlaces()).toMatchObject([{ category: 'museum', popularity: 40 }]);
  });

  it('accepts a byte order mark, blank lines, nulls and numbers as text', async () => {
    await importLines(`\ufeff${buildLine({ lat: String(point.lat), address: null })}\r`, '', ' ');

    expect(await listPlaces()).toMatchObject([{ lat: point.lat, address: '' }]);
  });

  it('normalises the spaces of a name and the case of a tag', async () => {
    await importLines(buildLine({ name: 'Ice\u00a0\nBar', tags: [' Vegan'] }));

    expect(await listPlaces()).toMatchObject([{ name: 'Ice Bar', tags: ['vegan'] }]);
  });

  it('updates a record that is imported again', async () => {
    await importLines(buildLine({ id: 'ice-2' }));

    await importLines(buildLine({ id: 'ice-2', name: 'Snow Museum' }));

    expect(await listPlaces()).toMatchObject([{ name: 'Snow Museum' }]);
  });

  it.each([
    [{ lat: 91 }, /line 2: lat: .*90.*found 91/],
    [{ lng: '' }, /line 2: lng: must be a number/],
    [{ name: undefined }, /line 2: name: is required/],
    [{ category: 'igloo' }, /line 2: category: .*"igloo"/],
    [{ openingHours: { mon: 'mornings' } }, /line 2: openingHours.mon: must be like/],
  ])('names the line and cause for %j', async (fields, expected) => {
    await expect(importLines(buildLine(), buildLine(fields))).rejects.toThrow(expected);
  });

  it('imports nothing from a file with a bad line', async () => {
    const lines = Array.from({ length: 4_500 }, () => buildLine());

    await expect(importLines(...lines, '{"id":')).rejects.toThrow('line 4501: expected one JSON');

    expect(await listPlaces()).toEqual([]);
  });

  it('refuses a truncated gzip file', async () => {
    const content = gzipSync(buildLine()).subarray(0, 40);

    await expect(runImporter(importGazetteer, 'places.ndjson.gz', content)).rejects.toThrow(
      'unexpected end of file',
    );
  });

  it('refuses a truncated bzip2 file', async () => {
    await expect(runImporter(importGazetteer, 'places.ndjson.bz2', 'BZh91AY&SY')).rejects.toThrow(
      'the archive is truncated',
    );
  });
});
