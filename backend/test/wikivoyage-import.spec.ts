import { randomUUID } from 'node:crypto';
import escapeHtml from 'escape-html';
import { describe, expect, it } from 'vitest';
import { importGazetteer } from '../src/places/import/import-gazetteer.ts';
import { setUpImportArea } from './support/import-area.ts';
import { runImporter } from './support/run-importer.ts';
import { insertTestPlaces } from './support/test-places.ts';

/** A dump with one listing, Icicle Inn, as two concatenated bzip2 streams. */
const BZIP2_DUMP = Buffer.from(
  'QlpoOTFBWSZTWfLihOMAAAKdgAAAwAUgACavTMAgADFMmJkGRg1TzSjT1G09JDgmH4CufS4i4OqZd0luBLBC22PnLcia/F3JFOFCQ8uKE4xCWmg5MUFZJlNZJDR8YAAAHp2AQAKBJwAgLq/MziAAVFBoAAANCKeKHlPSaPUyeppppugJlnqKhi3KgT7N5HejipwwkbJSIj2WDuSWK7ykmQsEDgG19zwfi7kinChIEho+MAA=',
  'base64',
);

const { user, service, point, listPlaces, listNames } = await setUpImportArea(-66);

function buildDump(wikitext: string, title: string = randomUUID(), databaseName = 'enwikivoyage') {
  return `<mediawiki><siteinfo><dbname>${databaseName}</dbname></siteinfo>
    <page><title>${title}</title><ns>0</ns><revision><text>${escapeHtml(wikitext)}</text></revision></page>
    </mediawiki>`;
}

function buildListing(type: string, parameters: string) {
  return `* {{${type}\n| ${parameters} | lat=${point.lat} | long=${point.lng}\n}}\n`;
}

function importArticle(wikitext: string, title?: string) {
  return runImporter(importGazetteer, 'dump.xml', buildDump(wikitext, title));
}

async function importClimate(chart: string) {
  await importArticle(
    `${chart}\n${buildListing('sleep', 'name=Inn')}{{geo|${point.lat}|${point.lng}}}`,
  );
  return (await user.http.get('/climate').query(point)).body.climate;
}

describe('importing Wikivoyage', () => {
  it('converts a listing, and credits its article for the description', async () => {
    const parameters = `name=Ice &amp; Snow Museum | hours=Tu&ndash;Su 10AM-5PM
      | content=Sledges that crossed {{km|900}} of [[Sea ice|ice]]. The shop is small.`;

    await importArticle(buildListing('see', parameters), 'Frostby/Old Town');

    expect(await listPlaces()).toMatchObject([
      {
        name: 'Ice & Snow Museum',
        category: 'museum',
        openingHours: { mon: 'closed', tue: '10:00-17:00' },
        description: 'Sledges that crossed 900 km of ice.',
        descriptionCredit: {
          name: 'Wikivoyage',
          url: 'https://en.wikivoyage.org/wiki/Frostby/Old_Town',
        },
      },
    ]);
  });

  it('shortens a long description at a word', async () => {
    await importArticle(
      buildListing('listing', `type=eat | name=Krill | content=${'Fish soup, '.repeat(20)}`),
    );

    const [{ description }] = await listPlaces();
    expect(description).toBe(`${'Fish soup, '.repeat(10)}Fish…`);
  });

  it('skips towns, and listings without coordinates', async () => {
    await importArticle(
      `${buildListing('marker', 'type=city | name=Frostby')}${buildListing('sleep', 'name=Inn')}
      * {{eat|name=Krill|lat=NA|long=NA}}`,
    );

    expect(await listNames()).toEqual(['Inn']);
  });

  it.each([
    ['a sight', '', 'name=Whale Gate | content=An arch of two jawbones.', true],
    ['a road', '', 'name=Glacier Road | content=Open in summer.', false],
    ['a summit', '', 'name=Mount Frost | content=Seen from the quay.', false],
    ['a town', '', 'name=Sealby | content=A fishing village with red huts.', false],
    [
      'a ride',
      'Floeland is a theme park.\n==See==\n',
      'name=Avalanche | content=A fast one.',
      false,
    ],
  ])('tells whether to suggest %s', async (_kind, introduction, parameters, isSuggestible) => {
    await importArticle(introduction + buildListing('see', parameters));

    expect(await listPlaces()).toMatchObject([{ isSuggestible }]);
  });

  it("keeps a bundled place's own description and closing days", async () => {
    await insertTestPlaces([
      {
        ...point,
        name: 'Whale Gate',
        description: 'Two jawbones.',
        openingHours: 'Tu-Su 09:00-17:00',
      },
    ]);

    await importArticle(
      buildListing('see', 'name=Whale Gate | hours=09:00-17:00 | content=An arch.'),
    );

    expect(await listPlaces()).toMatchObject([
      { description: 'Two jawbones.', descriptionCredit: null, openingHours: { mon: 'closed' } },
    ]);
  });

  it('reads a climate chart', async () => {
    const climate = await importClimate(
      `{{climate chart|Frostby${'|−5 |2.5 |40'.repeat(12)}|float=right}}`,
    );

    expect(climate.months[11]).toEqual({ lowC: -5, highC: 2.5, rainMm: 40 });
  });

  it('converts a climate table in imperial units', async () => {
    const months = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
    const parameters = months.map((month) => `|${month}high=50|${month}low=32|${month}precip=2`);

    const climate = await importClimate(`{{Climate|units=Imperial${parameters.join('')}}}`);

    expect(climate.months[0]).toEqual({ lowC: 0, highC: 10, rainMm: 51 });
  });

  it('skips an incomplete climate chart', async () => {
    expect(await importClimate('{{climate chart|Frostby|-5|2|40}}')).toBeNull();
  });

  it('reads a bzip2 file', async () => {
    await runImporter(importGazetteer, 'dump.xml.bz2', BZIP2_DUMP);

    expect(await service.resolvePlace({ name: 'Icicle Inn' })).toMatchObject({
      category: 'lodging',
    });
  });

  it.each([
    ['dump.xml.bz2', BZIP2_DUMP.subarray(0, -20), 'the archive is truncated or damaged'],
    ['dump.xml', buildDump('').slice(0, -30), 'invalid or truncated XML'],
    ['dump.xml', buildDump('', 'Berlin', 'dewiki'), 'found one of dewiki'],
  ])('names the fault of a bad %s', async (fileName, content, expected) => {
    await expect(runImporter(importGazetteer, fileName, content)).rejects.toThrow(expected);
  });
});
