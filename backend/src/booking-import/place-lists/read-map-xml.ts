import { load, type CheerioAPI } from 'cheerio/slim';
import { UnreadableFileError } from '../import-limits.ts';
import { createEntry } from './create-entry.ts';
import {
  assertPlaceCount,
  listShapeNotices,
  type ListEntry,
  type PlaceList,
} from './place-list.ts';
import { createField, parsePosition, readFields, type Field } from './read-fields.ts';

type Selection = ReturnType<ReturnType<CheerioAPI['root']>['children']>;

const GPX_SHAPE = /<(trk|rte)>[^]*?<\/\1>/g;
const KML_SHAPES = 'LineString, LinearRing, Polygon, Track, Model';
const TAG_PREFIX = /(<\/?)\w+:(?=\w)/g;

/** Returns the elements called `tagName`, whatever their namespace prefix. */
function selectElements(xml: string, tagName: string): Selection[] {
  const text = xml.replace(TAG_PREFIX, '$1');
  // The parser closes open elements itself, so a truncated file would lose places unnoticed.
  if (!/<\/(?:kml|gpx)\s*>/.test(text)) {
    throw new UnreadableFileError({ code: 'damaged_file' });
  }
  assertPlaceCount(text.match(/<(?:Point|wpt)\b/g)?.length ?? 0);
  return splitSelection(load(text, { xml: true }).root().find(tagName));
}

function splitSelection(selection: Selection): Selection[] {
  return Array.from({ length: selection.length }, (_, index) => selection.eq(index));
}

/** My Maps stores the columns of a layer as `Data`, and its photos as `gx_media_links`. */
function listPlacemarkFields(placemark: Selection): Field[] {
  const dataFields = splitSelection(placemark.find('Data > value, SimpleData')).map((value) =>
    createField(value.closest('[name]').attr('name') ?? '', value.text()),
  );
  return [
    ...['name', 'address', 'description'].map((tag) =>
      createField(tag, placemark.children(tag).text()),
    ),
    ...dataFields.filter(({ label }) => !label.startsWith('gx_')),
  ];
}

/** A placemark that My Maps made from a spreadsheet has an address and no point. */
function readPlacemark(placemark: Selection): ListEntry[] {
  const rawEntry = readFields(listPlacemarkFields(placemark));
  const pointEntries = splitSelection(placemark.find('Point > coordinates')).map((coordinates) => {
    const [lng, lat] = coordinates.text().split(',');
    return { ...rawEntry, coordinates: parsePosition(lat, lng) };
  });
  return (pointEntries.length > 0 ? pointEntries : [rawEntry]).flatMap(
    (entry) => createEntry(entry) ?? [],
  );
}

export function readKml(xml: string): PlaceList {
  const placemarks = selectElements(xml, 'Placemark');
  const places = placemarks.filter(
    (placemark) => placemark.find('Point').length > 0 || placemark.find(KML_SHAPES).length === 0,
  );
  const notices = listShapeNotices(placemarks.length - places.length);
  return {
    entries: places.flatMap(readPlacemark),
    notices: xml.includes('NetworkLink>') ? [...notices, { code: 'linked_map' }] : notices,
  };
}

function readWaypoint(waypoint: Selection): ListEntry | undefined {
  const listTexts = (selector: string): string[] =>
    splitSelection(waypoint.find(selector)).map(
      (element) => element.attr('href') ?? element.text(),
    );
  return createEntry({
    name: waypoint.children('name').text(),
    // These are extensions of OsmAnd and Garmin.
    address: listTexts('address, StreetAddress, City').join(', '),
    notes: [...listTexts('desc'), ...listTexts('cmt')],
    links: listTexts('link, url'),
    coordinates: parsePosition(waypoint.attr('lat'), waypoint.attr('lon')),
  });
}

/** Tracks and routes are removed before parsing, because they are most of a file's size. */
export function readGpx(xml: string): PlaceList {
  const waypoints = selectElements(xml.replace(GPX_SHAPE, ''), 'wpt');
  return {
    entries: waypoints.flatMap((waypoint) => readWaypoint(waypoint) ?? []),
    notices: listShapeNotices(xml.match(GPX_SHAPE)?.length ?? 0),
  };
}
