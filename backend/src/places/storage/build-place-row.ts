import { LRUCache } from 'lru-cache';
import { CATEGORY_TRAITS } from './category-traits.ts';
import { getLatitudeBand } from './geography.ts';
import { buildNameKey } from '../names/name-keys.ts';
import { normalizeName, normalizeNames } from '../names/normalize-name.ts';
import { isSmallTown, type PlaceRecord } from './place-record.ts';
import { buildSearchVector, listIndexWords } from './search-terms.ts';

/** Thousands of cities share each region and country. */
const areaWordCache = new LRUCache<string, string[]>({
  max: 1_000,
  memoMethod: (areaNames) => listIndexWords([normalizeName(areaNames)]),
});

interface PlaceRow {
  /** The values for `gazetteer_places`, by column name. */
  columns: Record<string, unknown>;
  /** The values for `gazetteer_words`. */
  words: string[];
}

export function buildPlaceRow(record: PlaceRecord, source: string): PlaceRow {
  const { category, lat, lng, popularity = 0, openingHours } = record;
  const names = normalizeNames([record.name, ...(record.alternateNames ?? [])]);
  // Small towns hold most of the alternate names. Theirs are searchable, but are not indexed for
  // typos or exact look-up, which shortens the first load.
  const isTown = isSmallTown(record);
  const mainNames = isTown ? names.slice(0, 1) : names;
  const words = listIndexWords(mainNames);
  const columns = {
    id: record.id,
    source,
    group_id: record.groupId,
    name: record.name,
    category,
    lat,
    lng,
    latitude_band: getLatitudeBand(lat),
    address: record.address ?? '',
    country_code: record.countryCode,
    timezone: record.timezone,
    interests: record.interests ?? CATEGORY_TRAITS[category].interests,
    visit_minutes: record.visitMinutes ?? CATEGORY_TRAITS[category].visitMinutes,
    popularity,
    hours_expression: typeof openingHours === 'string' ? openingHours : undefined,
    weekday_hours: typeof openingHours === 'string' ? undefined : openingHours,
    description: record.description,
    description_url: record.descriptionUrl,
    tags: record.tags,
    price_level: record.priceLevel,
    place_group_id: record.placeGroupId,
    place_group_index: record.placeGroupIndex,
    district: record.district,
    destination_id: record.destinationId,
    has_visitor_evidence: record.hasVisitorEvidence ?? false,
    search_names: names.join('|'),
    name_keys: [...new Set(mainNames.map((name) => buildNameKey(name, category)))],
    search_vector: buildSearchVector({
      lat,
      lng,
      popularity,
      tierWords: isTown ? listIndexWords(names) : words,
      cellWords: category === 'city' ? [] : words,
      areaWords: areaWordCache.memo(record.areaNames?.join(' ') ?? ''),
    }),
  };
  return { columns, words };
}
