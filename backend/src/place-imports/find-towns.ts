import {
  isSameRegion,
  listTripCenters,
  listTripTowns,
  type Coordinates,
  type Town,
  type TripPlan,
} from '@daybyday/core';
import lookUpTimezone from '@photostructure/tz-lookup';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { normalizeName } from '../places/names/normalize-name.ts';
import { isSmallTown } from '../places/storage/place-record.ts';
import { findNamedRows, listDistrictNames, type NamedRow } from './gazetteer-queries.ts';
import { mapInBatches } from './map-in-batches.ts';
import { isAtPoint } from './match-entry.ts';

function createTown({ name, lat, lng }: Pick<Town, 'name' | 'lat' | 'lng'>): Town {
  return { name, lat, lng, timezone: lookUpTimezone(lat, lng) };
}

/** Most words are the name of some small town, so one counts only near the trip. */
function chooseTown(
  rows: NamedRow[],
  centers: readonly Coordinates[],
  districtTown: Town | undefined,
): Town | undefined {
  const towns = rows
    .filter(isAtPoint)
    .sort((first, second) => second.popularity - first.popularity);
  const nearbyTown = towns.find((town) => centers.some((center) => isSameRegion(center, town)));
  const town = districtTown ?? nearbyTown ?? towns.find((row) => !isSmallTown(row));
  return town && createTown(town);
}

/**
 * Returns the town for each of the normalised `names` that has one. A neighbourhood stands for its
 * town, so that "Belém" in a trip to Lisbon is not the city in Brazil.
 */
export async function findTowns(
  orm: NodePgDatabase,
  plan: TripPlan,
  names: readonly string[],
): Promise<Map<string, Town | undefined>> {
  const centers = listTripCenters(plan);
  const tripTowns = listTripTowns(plan).map(createTown);
  const townByDistrict = new Map<string, Town>();
  for (const town of tripTowns) {
    for (const districtName of await listDistrictNames(orm, town)) {
      townByDistrict.set(normalizeName(districtName), town);
    }
  }
  const namedTowns = await mapInBatches([...new Set(names)], async (batch) => {
    const lookups = batch.map((name) => ({ name, minLat: -90, maxLat: 90 }));
    const rowsByName = await findNamedRows(orm, lookups, ['city']);
    return batch.map(
      (name, index) =>
        [name, chooseTown(rowsByName[index], centers, townByDistrict.get(name))] as const,
    );
  });
  return new Map([
    ...namedTowns,
    ...tripTowns.map((town) => [normalizeName(town.name), town] as const),
  ]);
}
