import { describe, expect, it } from 'vitest';
import { buildWorkbook } from '../../../test/support/build-workbook.ts';
import {
  buildArchive,
  buildFeature,
  buildGeoJson,
  buildKml,
  buildPlacemark,
  MAP_URL,
  POINT,
} from '../../../test/support/place-files.ts';
import { readPlaceList } from './read-place-list.ts';

const KML = buildKml(buildPlacemark());
const CSV = `Title,Note,URL\nCafé Sol,,${MAP_URL}`;

function readContent(content: string | Buffer) {
  return readPlaceList(Buffer.from(content));
}

describe('a table', () => {
  it.each([
    ['Title,Note,URL,Tags,Comment'],
    ['Titel,Notiz,URL,Tags,Kommentar'],
    ['Τίτλος,Σημείωση,URL,Ετικέτες,Σχόλιο'],
    ['Our favourites, so far\n\nTitle,Note,URL,Tags,Comment'],
  ])('is read below the header %j', async (header) => {
    const list = await readContent(`${header}\n,,,,\nTasca Azul,"Small, so\nbook",${MAP_URL},,`);

    expect(list).toMatchObject({
      entries: [
        { name: 'Tasca Azul', note: 'Small, so\nbook', mapUrl: MAP_URL, coordinates: null },
      ],
    });
  });

  it.each([
    ['columns', 'Name;Latitude;Longitude\nPin;38,7151;-9,1402'],
    ['columns with hemispheres', 'Name,Lat,Lon\nPin,38.7151 N,9.1402 W'],
    ['a Markdown code block', '```csv\nName,Lat,Lon\nPin,38.7151,-9.1402\n```'],
    ['one column', 'Name,Location\nPin,"38.7151, -9.1402"'],
    ['WKT', 'WKT,name\n"POINT (-9.1402 38.7151)",Pin'],
    ['a link', 'Title,URL\nPin,"https://www.google.com/maps/search/38.7151,-9.1402"'],
  ])('has its position in %s', async (_, csv) => {
    expect(await readContent(csv)).toMatchObject({
      entries: [{ name: 'Pin', coordinates: POINT }],
    });
  });

  it("takes no position from the view of a search's link", async () => {
    const csv = 'Title,URL\nPizza,"https://www.google.com/maps/search/pizza/@38.7151,-9.1402,12z"';

    expect(await readContent(csv)).toMatchObject({ entries: [{ coordinates: null }] });
  });

  it('takes no position from a number in parentheses, whose sign is unclear', async () => {
    const csv = 'Name,Lat,Lon\nPin,38.7151,(9.1402)';

    expect(await readContent(csv)).toMatchObject({ entries: [{ coordinates: null }] });
  });

  it('keeps unknown columns and other links in the note', async () => {
    expect(await readContent('Name,Price,Site\nTasca,€€,https://example.com/menu')).toMatchObject({
      entries: [{ note: 'Price: €€\n\nhttps://example.com/menu', mapUrl: null }],
    });
  });

  it('keeps a name that is too long in the note', async () => {
    const name = 'a'.repeat(300);

    expect(await readContent(`Name\n${name}`)).toMatchObject({
      entries: [{ name: `${'a'.repeat(199)}…`, note: name }],
    });
  });

  it('reports that it assumed Windows-1252', async () => {
    expect(await readContent(Buffer.from(CSV, 'latin1'))).toMatchObject({
      entries: [{ name: 'Café Sol' }],
      notices: [{ code: 'assumed_charset' }],
    });
  });

  it('can be the sheet of a workbook', async () => {
    const workbook = buildWorkbook({
      Porto: [
        ['Name', 'Notes'],
        ['Tasca', 'Cash only'],
      ],
    });

    expect(await readContent(workbook)).toMatchObject({
      entries: [{ name: 'Tasca', note: 'Cash only', listName: 'Porto' }],
    });
  });
});

describe('an archive', () => {
  it('can be a KMZ file', async () => {
    const kmz = buildArchive({ 'doc.kml': KML, 'images/icon-1.png': '\0' });

    expect(await readContent(kmz)).toMatchObject({ entries: [{ coordinates: POINT }] });
  });

  it("gives Takeout's lists and maps, without its reviews and settings", async () => {
    const takeout = buildArchive({
      'Takeout/Gespeichert/Essen.csv': CSV,
      'Takeout/My Maps/Trip.kmz': buildArchive({ 'doc.kml': KML }),
      'Takeout/Maps/Orte.json': buildGeoJson(buildFeature({ location: { name: 'Kiosk' } })),
      'Takeout/Maps/Bewertungen.json': buildGeoJson(
        buildFeature({ five_star_rating_published: 1 }),
      ),
      'Takeout/Maps/Einstellungen.json': '{}',
    });

    expect(await readContent(takeout)).toMatchObject({
      entries: [{ name: 'Café Sol' }, { name: 'Tasca Azul' }, { name: 'Kiosk' }],
      notices: [],
    });
  });

  it('names a damaged file and reads the others', async () => {
    const archive = buildArchive({ 'Food.csv': CSV, 'Map.kml': KML.slice(0, -30) });

    expect(await readContent(archive)).toMatchObject({
      entries: [{ name: 'Café Sol' }],
      notices: [{ code: 'skipped_files', fileNames: ['Map.kml'] }],
    });
  });
});

it.each([
  ['truncated KML', KML.slice(0, -30), { code: 'damaged_file' }],
  ['truncated GeoJSON', buildGeoJson(buildFeature({})).slice(0, -5), { code: 'damaged_file' }],
  [
    'a truncated archive',
    buildArchive({ 'doc.kml': KML }).subarray(0, 90),
    { code: 'damaged_file' },
  ],
  ['CSV with an unclosed quote', 'Title,Note\nTasca,"Book', { code: 'damaged_file' }],
  ['other JSON', '{"timelineObjects": []}', { code: 'unsupported_file' }],
  ['a web page', '<!doctype html><html><p>Tasca</p></html>', { code: 'unsupported_file' }],
  ['a PDF', '%PDF-1.7', { code: 'unsupported_file' }],
  ['5,001 names', 'Tasca\n'.repeat(5_001), { limit: 5_000, unit: 'places' }],
  [
    '21 MB in an archive',
    buildArchive({ 'doc.kml': ' '.repeat(21 * 2 ** 20) }),
    { unit: 'unpacked_megabytes' },
  ],
])('refuses %s', async (_, content, problem) => {
  expect(await readContent(content)).toMatchObject({ problem });
});
