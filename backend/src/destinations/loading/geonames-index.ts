import { computeStraightDistanceM, type Coordinates } from '@daybyday/core';
import type pg from 'pg';
import { CITIES_SOURCE } from '../../places/bundled/place-sources.ts';
import { isSettlement, type DestinationRow } from '../../places/catalogue/catalogue-rows.ts';
import { listNameKeys } from '../../places/names/name-keys.ts';

const MAX_SAME_CITY_DISTANCE_M = 25_000;
/** A region is located at its main city, which can be far from where its visitors stay. */
const MAX_SAME_AREA_DISTANCE_M = 300_000;

export interface GeonamesPlace extends Coordinates {
  id: string;
  countryCode: string;
  timezone: string;
  address: string;
  nameKeys: string[];
}

/** Finds the stored cities, regions and countries that the catalogue describes too. */
export class GeonamesIndex {
  private constructor(private readonly places: GeonamesPlace[]) {}

  /** Reads the stored places that have one of `names`, the most popular first. */
  static async load(client: pg.Client, names: string[]): Promise<GeonamesIndex> {
    const { rows } = await client.query<GeonamesPlace>(
      `SELECT id, lat, lng, country_code AS "countryCode", timezone, address, name_keys AS "nameKeys"
       FROM gazetteer_places, unnest(name_keys) AS name_key
       WHERE source = $1 AND name_key = ANY($2) ORDER BY popularity DESC, id`,
      [CITIES_SOURCE.name, listNameKeys(names, 'city')],
    );
    return new GeonamesIndex(rows);
  }

  /** Returns the country or region called `name`. */
  findArea(name: string, countryCodes: string[]): GeonamesPlace | undefined {
    return this.listHomonyms([name], countryCodes).find((place) => !isCity(place));
  }

  /** An island or a park can list its main town among its alternate names, and is not that town. */
  findDestination(row: DestinationRow): GeonamesPlace | undefined {
    const area = isSettlement(row) ? undefined : this.findArea(row.name, [row.country]);
    if (area && computeStraightDistanceM(area, row) <= MAX_SAME_AREA_DISTANCE_M) {
      return area;
    }
    const nameLists = [[row.name], isSettlement(row) ? row.alternate_names : []];
    return nameLists
      .flatMap((names) => this.listHomonyms(names, [row.country]))
      .find(
        (place) =>
          isCity(place) && computeStraightDistanceM(place, row) <= MAX_SAME_CITY_DISTANCE_M,
      );
  }

  private listHomonyms(names: string[], countryCodes: string[]): GeonamesPlace[] {
    const nameKeys = listNameKeys(names, 'city');
    return this.places.filter(
      (place) =>
        countryCodes.includes(place.countryCode) &&
        place.nameKeys.some((nameKey) => nameKeys.includes(nameKey)),
    );
  }
}

function isCity({ id }: GeonamesPlace): boolean {
  return id.startsWith('city:');
}
