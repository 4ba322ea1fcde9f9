import { computeStraightDistanceM, type Coordinates, type PlaceCategory } from '@daybyday/core';
import type { CataloguePlace } from '../../places/catalogue/read-catalogue.ts';
import { listNameKeys } from '../../places/names/name-keys.ts';
import { normalizeName } from '../../places/names/normalize-name.ts';
import { CATEGORY_TRAITS, haveCommonFamily } from '../../places/storage/category-traits.ts';
import type { PlaceRecords } from '../../places/storage/place-record.ts';
import type { Comparison } from './comparison.ts';

const MIN_TOLERANCE_M = 300;
/** The catalogue locates a large site at its entrance, and a reference at its centre. */
const LARGE_SITE_TOLERANCE_M = 3_000;
const MIN_LARGE_SITE_VISIT_MINUTES = 45;
const MIN_UNBOUNDED_SITE_VISIT_MINUTES = 120;
const LINEAR_SITE_NAME =
  /\b(street|road|avenue|avenida|boulevard|drive|promenade|walk|trail|wall|walls|bridge|aqueduct|canal|river|lake|bay|island|valley|tram|funicular|railway|cable car|gondola)\b/i;
/** A farther place of the same name is a homonym or another branch. */
const MAX_ERROR_M = { uniqueName: 20_000, repeatedName: 1_500 };

type Reference = Coordinates & { category: PlaceCategory; address?: string };

function isOutdoorVisit({ tags, visit_minutes }: CataloguePlace, minMinutes: number): boolean {
  return tags.includes('outdoor') && visit_minutes >= minMinutes;
}

function getToleranceM(place: CataloguePlace): number {
  const isLargeSite =
    haveCommonFamily(place.category, 'sight') &&
    isOutdoorVisit(place, MIN_LARGE_SITE_VISIT_MINUTES);
  return isLargeSite || isUnboundedSite(place)
    ? LARGE_SITE_TOLERANCE_M
    : Math.max(MIN_TOLERANCE_M, CATEGORY_TRAITS[place.category].duplicateRadiusM);
}

/** No distance from the centre of such a site shows that its entrance is misplaced. */
function isUnboundedSite(place: CataloguePlace): boolean {
  return (
    haveCommonFamily(place.category, 'sight') &&
    (['park', 'beach'].includes(place.category) ||
      LINEAR_SITE_NAME.test(place.name) ||
      isOutdoorVisit(place, MIN_UNBOUNDED_SITE_VISIT_MINUTES))
  );
}

function isOnOtherStreet(place: CataloguePlace, { address = '' }: Reference): boolean {
  const [words, otherWords] = [place.address, address].map(
    (text): string[] => normalizeName(text.split(',')[0]).match(/\p{L}{4,}|\d+/gu) ?? [],
  );
  return (
    words.length > 0 && otherWords.length > 0 && !words.every((word) => otherWords.includes(word))
  );
}

/** `references` have the name of `place`, anywhere in the world, and none is within its tolerance. */
function findErrorM(place: CataloguePlace, references: Reference[]): number | undefined {
  const isNameUnique = references.every(
    (reference) => computeStraightDistanceM(reference, references[0]) <= getToleranceM(place),
  );
  // An extract can hold only one branch of a chain, or one of the temples of a deity.
  const canBeChain = haveCommonFamily(place.category, 'shop') || place.category === 'lodging';
  const canHaveHomonyms = !isNameUnique || canBeChain || place.tags.includes('religious');
  const maxErrorM = canHaveHomonyms ? MAX_ERROR_M.repeatedName : MAX_ERROR_M.uniqueName;
  if (isUnboundedSite(place) || (canBeChain && !isNameUnique)) {
    return undefined;
  }
  return references
    .filter(({ category }) => category !== 'other' && haveCommonFamily(category, place.category))
    .filter((reference) => !(canBeChain && isOnOtherStreet(place, reference)))
    .map((reference) => computeStraightDistanceM(place, reference))
    .find((distanceM) => distanceM <= maxErrorM);
}

async function collectReferences(
  places: CataloguePlace[],
  records: PlaceRecords,
): Promise<Map<string, Reference[]>> {
  const referencesByNameKey = new Map<string, Reference[]>(
    places.flatMap(listPlaceKeys).map((nameKey) => [nameKey, []]),
  );
  for await (const { name, alternateNames = [], category, lat, lng, address } of records) {
    for (const nameKey of listNameKeys([name, ...alternateNames], category)) {
      referencesByNameKey.get(nameKey)?.push({ category, lat, lng, address });
    }
  }
  return referencesByNameKey;
}

function listPlaceKeys({ name, alternate_names, category }: CataloguePlace): string[] {
  return listNameKeys([name, ...alternate_names], category);
}

/** Compares each of `places` with the reference `records` that have one of its names. */
export async function compareCoordinates(
  places: CataloguePlace[],
  records: PlaceRecords,
): Promise<Comparison> {
  const referencesByNameKey = await collectReferences(places, records);
  const comparison: Comparison = { confirmedCount: 0, contradictions: [], uncheckedCount: 0 };
  for (const place of places) {
    const references = listPlaceKeys(place).flatMap((key) => referencesByNameKey.get(key) ?? []);
    const toleranceM = getToleranceM(place);
    if (references.some((reference) => computeStraightDistanceM(place, reference) <= toleranceM)) {
      comparison.confirmedCount++;
      continue;
    }
    const errorM = findErrorM(place, references);
    if (errorM === undefined) {
      comparison.uncheckedCount++;
    } else {
      const errorKm = (errorM / 1_000).toFixed(1);
      comparison.contradictions.push(
        `${place.location}: ${place.name}: ${errorKm} km from the reference`,
      );
    }
  }
  return comparison;
}
