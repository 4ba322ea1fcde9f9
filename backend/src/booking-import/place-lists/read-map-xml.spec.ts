import { describe, expect, it } from 'vitest';
import { buildKml, buildPlacemark, POINT } from '../../../test/support/place-files.ts';
import { readGpx, readKml } from './read-map-xml.ts';

describe('readKml', () => {
  it.each([
    [
      '<img src="https://example.com/a.jpg"/><br>Go <b>early</b><br>Tea &amp; cake',
      'Go early\nTea & cake',
    ],
    ['<a href="https://example.com/menu">Menu</a>', 'Menu (https://example.com/menu)'],
    ['Good<script>alert(1)</script>', 'Good'],
    ['Wait < 5 min, 1.º andar <3', 'Wait < 5 min, 1.º andar <3'],
  ])('converts the description %j to text', (description, note) => {
    expect(readKml(buildKml(buildPlacemark({ description }))).entries).toMatchObject([{ note }]);
  });

  it('reads elements with a namespace prefix', () => {
    const xml = buildKml(buildPlacemark()).replace(/<(\/?)(?=\w)/g, '<$1ns2:');

    expect(readKml(xml).entries).toMatchObject([{ name: 'Tasca Azul', coordinates: POINT }]);
  });

  it('reads the address and the columns of a placemark without a point', () => {
    const placemark = `<Placemark><name>Tasca</name><address>Rua Nova 1</address>
      <ExtendedData><Data name="Dish"><value>Cod</value></Data></ExtendedData></Placemark>`;

    expect(readKml(buildKml(placemark)).entries).toMatchObject([
      { address: 'Rua Nova 1', note: 'Dish: Cod', coordinates: null },
    ]);
  });

  it('counts lines and areas instead of reading them', () => {
    const placemarks = ['LineString', 'Polygon', 'gx:Track'].map(
      (tag) => `<Placemark><name>Walk</name><${tag}/></Placemark>`,
    );

    expect(readKml(buildKml(...placemarks))).toEqual({
      entries: [],
      notices: [{ code: 'skipped_shapes', count: 3 }],
    });
  });

  it('reports a network link', () => {
    const link =
      '<NetworkLink><name>Map</name><Link><href>https://example.com</href></Link></NetworkLink>';

    expect(readKml(buildKml(link))).toEqual({ entries: [], notices: [{ code: 'linked_map' }] });
  });
});

describe('readGpx', () => {
  it("joins a waypoint's description, comment and link in its note", () => {
    const xml = `<gpx><wpt lat="38.7151" lon="-9.1402"><name>Fonte d&#233; S&#225;</name><cmt>Cold</cmt>
      <desc>Water</desc><link href="https://example.com/a"><text>Page</text></link></wpt></gpx>`;

    expect(readGpx(xml).entries).toMatchObject([
      { name: 'Fonte dé Sá', note: 'Water\n\nCold\n\nhttps://example.com/a', coordinates: POINT },
    ]);
  });

  it('counts tracks and routes instead of reading their points', () => {
    const xml = `<gpx><rte><rtept lat="1" lon="2"><name>Turn left</name></rtept></rte>
      <trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk></gpx>`;

    expect(readGpx(xml)).toEqual({ entries: [], notices: [{ code: 'skipped_shapes', count: 2 }] });
  });
});
