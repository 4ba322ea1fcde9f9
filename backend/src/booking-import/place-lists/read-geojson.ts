import type { Coordinates } from '@daybyday/core';
import { UnreadableFileError } from '../import-limits.ts';
import { getObject, getText, listObjects, type JsonObject } from '../structured/json-values.ts';
import { createEntry, isKnownPosition } from './create-entry.ts';
import {
  assertPlaceCount,
  listShapeNotices,
  type ListEntry,
  type PlaceList,
} from './place-list.ts';
import { createField, parsePosition, readFields, type Field } from './read-fields.ts';

/** Properties that hold a feature's style, id or timestamps. */
const METADATA_LABEL =
  /^(?:[@_]|style|icon|marker-|stroke|fill|(?:id|date|published|updated|country.code)$)/i;

/** Flattens nested properties, such as Takeout's `location`. */
function listFields(properties: JsonObject): Field[] {
  return Object.entries(properties)
    .filter(([label]) => !METADATA_LABEL.test(label))
    .flatMap(([label, content]) => [content].flat().map((value) => ({ label, value })))
    .flatMap(({ label, value }) =>
      typeof value === 'object'
        ? listFields(getObject(value))
        : createField(label, getText(value) ?? ''),
    );
}

/** Returns a position for each point of `geometry`, which is null if it is invalid. */
function listPoints({ type, coordinates, geometries }: JsonObject): (Coordinates | null)[] {
  switch (type) {
    case 'LineString':
    case 'MultiLineString':
    case 'Polygon':
    case 'MultiPolygon':
      return [];
    case 'MultiPoint':
      return [coordinates]
        .flat()
        .flatMap((point) => listPoints({ type: 'Point', coordinates: point }));
    case 'GeometryCollection':
      return listObjects(geometries).flatMap(listPoints);
    default: {
      // A feature without a geometry counts as a point, since it can have a name or an address.
      const [lng, lat] = [coordinates].flat().map(String);
      return [parsePosition(lat, lng)];
    }
  }
}

function readPoint(properties: JsonObject, position: Coordinates | null): ListEntry | undefined {
  const hasPosition = isKnownPosition(position);
  // Takeout's `Comment` then says, in the account's language, that the place has no location.
  const hasExportComment = !hasPosition && 'google_maps_url' in properties && !properties.location;
  const rawEntry = readFields(
    listFields(hasExportComment ? { ...properties, Comment: '' } : properties),
  );
  return createEntry(hasPosition ? { ...rawEntry, coordinates: position } : rawEntry);
}

/** Reads the points among GeoJSON `features`, and counts the other shapes. */
function readFeatures(features: unknown): PlaceList {
  const pointsByFeature = listObjects(features).map(({ geometry, properties }) =>
    listPoints(getObject(geometry)).map((position) => ({ properties, position })),
  );
  const points = pointsByFeature.flat();
  assertPlaceCount(points.length);
  return {
    entries: points.flatMap(
      ({ properties, position }) => readPoint(getObject(properties), position) ?? [],
    ),
    notices: listShapeNotices(pointsByFeature.filter(({ length }) => length === 0).length),
  };
}

export function readGeoJson(text: string): PlaceList {
  const json: unknown = JSON.parse(text);
  const { type, features } = getObject(json);
  if (type !== 'FeatureCollection' && type !== 'Feature') {
    throw new UnreadableFileError({ code: 'unsupported_file' });
  }
  return readFeatures(features ?? json);
}
