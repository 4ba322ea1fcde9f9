import {
  placeFieldsSchema,
  type Interest,
  type PlaceCategory,
  type PlaceTag,
} from '@daybyday/core';
import { listFoodTags } from '../../names/tag-words.ts';
import type { PlaceRecord } from '../../storage/place-record.ts';
import type { OsmElement, OsmTags } from './osm-elements.ts';

type TagRule = [key: string, values: RegExp, category: PlaceCategory, interests?: Interest[]];

/** The travel-related tags. The first rule that matches decides the category. */
const TAG_RULES: TagRule[] = [
  ['aeroway', /^aerodrome$/, 'airport'],
  ['railway', /^(station|halt)$/, 'station'],
  ['amenity', /^(bus_station|ferry_terminal)$/, 'station'],
  ['aerialway', /^station$/, 'station'],
  ['tourism', /^museum$/, 'museum'],
  ['tourism', /^gallery$/, 'museum', ['art']],
  [
    'tourism',
    /^(hotel|hostel|guest_house|motel|apartment|chalet|camp_site|alpine_hut)$/,
    'lodging',
  ],
  ['tourism', /^(zoo|aquarium|theme_park)$/, 'entertainment', ['kids']],
  ['amenity', /^(restaurant|fast_food|food_court)$/, 'restaurant'],
  ['amenity', /^(cafe|ice_cream)$/, 'cafe'],
  ['amenity', /^(bar|pub|biergarten|nightclub)$/, 'bar'],
  ['amenity', /^marketplace$/, 'market'],
  ['amenity', /^(theatre|arts_centre|concert_hall)$/, 'entertainment', ['art']],
  ['amenity', /^(cinema|casino|planetarium|public_bath)$/, 'entertainment'],
  ['tourism', /^viewpoint$/, 'viewpoint'],
  ['leisure', /^(stadium|water_park)$/, 'entertainment'],
  ['leisure', /^(park|garden|nature_reserve)$/, 'park'],
  ['boundary', /^national_park$/, 'park'],
  ['natural', /^beach$/, 'beach'],
  ['natural', /^(peak|volcano)$/, 'viewpoint', ['views', 'nature']],
  ['waterway', /^waterfall$/, 'sight', ['nature']],
  ['shop', /^(bakery|pastry)$/, 'cafe'],
  ['shop', /^(mall|department_store|gift|souvenir|books|antiques|art|craft)$/, 'shop'],
  ['shop', /^(chocolate|confectionery|deli|cheese|wine|tea)$/, 'shop', ['food']],
  ['tourism', /^artwork$/, 'sight', ['art']],
  ['tourism', /^attraction$/, 'sight'],
  ['amenity', /^(place_of_worship|monastery)$/, 'sight'],
  ['historic', /^(?!no$)/, 'sight'],
  ['man_made', /^lighthouse$/, 'sight'],
  ['place', /^square$/, 'sight'],
  ['amenity', /^(car_rental|luggage_locker|conference_centre)$/, 'other'],
  ['information', /^(office|visitor_centre)$/, 'other'],
];

const ALTERNATE_NAME_KEY = /^((alt|short|official|int|loc)_)?name(:[a-z]{2,3}([-_]\w+)?)?$/;

const BASE_POPULARITY = 5;
/** The tags that mappers add to notable places. */
const POPULARITY_BY_KEY = {
  wikipedia: 14,
  wikidata: 10,
  heritage: 4,
  website: 2,
  opening_hours: 2,
};
const MAX_POPULARITY = 75;

const VISIT_MINUTES_BY_TOURISM = new Map([
  ['theme_park', 480],
  ['zoo', 180],
]);

const VISITED_TOURISM = /^(museum|gallery|zoo|aquarium|theme_park|viewpoint)$/;
/** `tourism=attraction` alone is put on anything, so one of these has to say what the place is. */
const DESCRIPTIVE_KEYS = [
  'historic',
  'heritage',
  'amenity',
  'leisure',
  'natural',
  'waterway',
  'place',
];

/** Mappers tag roads, towns, summits and the rides inside a park as attractions too. */
function hasVisitorEvidence(tags: OsmTags): boolean {
  const isSquare = tags.place === 'square';
  const isRoadOrTown = Boolean(tags.highway ?? tags.route ?? tags.place) && !isSquare;
  const isSummit = tags.natural === 'peak' || tags.natural === 'volcano';
  const isRide = Boolean(tags.attraction ?? tags.roller_coaster);
  const isAttraction =
    VISITED_TOURISM.test(tags.tourism ?? '') ||
    (tags.tourism === 'attraction' && DESCRIPTIVE_KEYS.some((key) => tags[key]));
  return isAttraction && Boolean(tags.wikipedia) && !isRoadOrTown && !isSummit && !isRide;
}

function listPlaceTags(tags: OsmTags): PlaceTag[] {
  const diets = ['vegetarian', 'vegan'].filter((diet) =>
    /^(yes|only)$/.test(tags[`diet:${diet}`] ?? ''),
  );
  return listFoodTags([...(tags.cuisine?.toLowerCase().split(/\s*;\s*/) ?? []), ...diets]);
}

function listAlternateNames(tags: OsmTags): string[] {
  const names = Object.keys(tags)
    .filter((key) => ALTERNATE_NAME_KEY.test(key))
    .flatMap((key) => tags[key]?.split(';') ?? [])
    .filter((name) => name !== tags.name && placeFieldsSchema.shape.name.safeParse(name).success);
  return [...new Set(names)];
}

function estimatePopularity(tags: OsmTags, alternateNameCount: number): number {
  let popularity = BASE_POPULARITY + 5 * Math.sqrt(alternateNameCount);
  for (const [key, points] of Object.entries(POPULARITY_BY_KEY)) {
    popularity += tags[key] ? points : 0;
  }
  popularity += tags.tourism === 'attraction' || tags.tourism === 'museum' ? 10 : 0;
  return Math.min(MAX_POPULARITY, Math.round(popularity));
}

function formatAddress(tags: OsmTags): string {
  const street =
    tags['addr:street'] && `${tags['addr:street']} ${tags['addr:housenumber'] ?? ''}`.trim();
  const address = [street, tags['addr:city']].filter(Boolean).join(', ');
  return placeFieldsSchema.shape.address.safeParse(address).data ?? '';
}

/** Returns what an element's tags say about it, or null unless it is a named, travel-related place. */
export function describeOsmPlace({
  type,
  id,
  tags,
}: OsmElement): Omit<PlaceRecord, 'lat' | 'lng'> | null {
  if (!tags?.name) {
    return null;
  }
  const rule = TAG_RULES.find(([key, values]) => tags[key] && values.test(tags[key]));
  const name = rule && placeFieldsSchema.shape.name.safeParse(tags.name).data;
  if (!name) {
    return null;
  }
  const [, , category, interests] = rule;
  const alternateNames = listAlternateNames(tags);
  const iataCodes = category === 'airport' ? (tags.iata?.match(/^[A-Z]{3}$/) ?? []) : [];
  return {
    id: `osm:${type}:${id}`,
    name,
    category,
    interests,
    alternateNames: [...alternateNames, ...iataCodes],
    address: formatAddress(tags),
    popularity: estimatePopularity(tags, alternateNames.length),
    openingHours: tags.opening_hours,
    visitMinutes: VISIT_MINUTES_BY_TOURISM.get(tags.tourism ?? ''),
    tags: listPlaceTags(tags),
    hasVisitorEvidence: hasVisitorEvidence(tags),
  };
}
