import lookUpTimezone from '@photostructure/tz-lookup';
import { listCountryNames } from '../../places/bundled/country-names.ts';
import {
  isSettlement,
  type DestinationRow,
  type RouteRow,
} from '../../places/catalogue/catalogue-rows.ts';
import type { CataloguePlace } from '../../places/catalogue/read-catalogue.ts';
import { buildSlug } from '../../places/names/normalize-name.ts';
import type { PlaceRecord } from '../../places/storage/place-record.ts';
import type { GeonamesIndex, GeonamesPlace } from './geonames-index.ts';

/** The destinations that GeoNames lacks and that the zone lookup puts across a border. */
const TIMEZONE_BY_SLUG: Record<string, string | undefined> = { 'dead-sea': 'Asia/Amman' };

/** Makes search return one place for both, under the id that trips already store. */
function mergeWithGeonames(record: PlaceRecord, place: GeonamesPlace | undefined): PlaceRecord {
  const id = record.id === place?.id ? `${record.id}:catalogue` : record.id;
  return { ...record, id, groupId: place?.id };
}

export function buildDestinationRecord(row: DestinationRow, geonames: GeonamesIndex): PlaceRecord {
  const countryNames = listCountryNames(row.country);
  const geonamesPlace = geonames.findDestination(row);
  const record: PlaceRecord = {
    id: `${isSettlement(row) ? 'city' : 'region'}:${row.slug}`,
    name: row.name,
    alternateNames: row.alternate_names,
    category: 'city',
    lat: row.lat,
    lng: row.lng,
    areaNames: countryNames,
    address: geonamesPlace?.address ?? countryNames[0],
    countryCode: row.country,
    timezone:
      geonamesPlace?.timezone ?? TIMEZONE_BY_SLUG[row.slug] ?? lookUpTimezone(row.lat, row.lng),
    popularity: row.popularity,
    description: row.summary,
    destinationId: row.slug,
  };
  return mergeWithGeonames(record, geonamesPlace);
}

/** Returns a route's country or region: the destination of that name, else a place at its first stop. */
export function buildAreaRecord(
  { area, countries, stops }: RouteRow,
  destinationsBySlug: Map<string, PlaceRecord>,
  geonames: GeonamesIndex,
): PlaceRecord {
  const id = `region:${buildSlug(area)}`;
  const destination = [...destinationsBySlug.values()].find(
    (record) =>
      record.id === id || (record.name === area && countries.includes(record.countryCode ?? '')),
  );
  if (destination) {
    return destination;
  }
  const stopRecords = stops.flatMap(({ slug }) => destinationsBySlug.get(slug) ?? []);
  const [{ lat, lng, countryCode, timezone }] = stopRecords;
  const geonamesPlace = geonames.findArea(area, countries);
  const record: PlaceRecord = {
    id,
    name: area,
    category: 'city',
    lat,
    lng,
    areaNames: countries.flatMap(listCountryNames),
    address:
      geonamesPlace?.address ?? countries.map((code) => listCountryNames(code)[0]).join(', '),
    countryCode,
    timezone,
    popularity: Math.max(...stopRecords.map(({ popularity = 0 }) => popularity)),
  };
  return mergeWithGeonames(record, geonamesPlace);
}

/**
 * `places` are the rows of one destination's file, in order. They take its `timezone`, because a
 * lookup by coordinates is too coarse near a border.
 */
export function buildPlaceRecords(
  destination: DestinationRow,
  places: CataloguePlace[],
  timezone: string | undefined,
): PlaceRecord[] {
  const { slug, name, alternate_names, country } = destination;
  return places.map((place) => ({
    id: place.id,
    name: place.name,
    // "Senso-ji" is also written "Sensoji".
    alternateNames: [...place.alternate_names, place.name.replaceAll('-', '')],
    category: place.category,
    lat: place.lat,
    lng: place.lng,
    timezone,
    areaNames: [name, ...alternate_names, ...listCountryNames(country)],
    address: place.address,
    district: place.district,
    interests: place.interests,
    visitMinutes: place.visit_minutes,
    popularity: place.popularity,
    openingHours: place.opening_hours || undefined,
    description: place.description,
    tags: place.tags,
    priceLevel: place.price_level ?? undefined,
    destinationId: slug,
    hasVisitorEvidence: true,
    ...(place.group && {
      placeGroupId: `${slug}:${place.group}`,
      placeGroupIndex: places.filter(({ group }) => group === place.group).indexOf(place),
    }),
  }));
}
