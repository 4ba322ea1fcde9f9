import {
  PLACE_CATEGORIES,
  type Coordinates,
  type DataCredit,
  type GazetteerPlace,
  type Interest,
  type LocalDate,
  type PlaceCategory,
} from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, ne, or, sql } from 'drizzle-orm';
import { DatabaseService } from '../database/database.service.ts';
import { buildDistanceSql, buildRadiusSql } from './storage/geography.ts';
import { normalizeName } from './names/normalize-name.ts';
import {
  buildCategorySql,
  buildSameNameSql,
  GROUP_ID_SQL,
  IS_SUGGESTIBLE_SQL,
} from './storage/place-conditions.ts';
import { listImportCredits } from './storage/list-import-credits.ts';
import { buildAirportId } from './storage/place-record.ts';
import { gazetteerPlaces } from './storage/places.table.ts';
import { readPlaces } from './storage/read-places.ts';
import { selectGroupIds } from './storage/select-group-ids.ts';
import { DEFAULT_LIMIT, findNearbyGroups } from './search/find-nearby-groups.ts';
import { searchGroups } from './search/search-groups.ts';

const DEFAULT_RESOLVE_RADIUS_M = 100_000;
const SHARED_INTEREST_POINTS = 20;
/** A country or a region has the coordinates of one of its cities, so it is near nothing. */
const IS_AT_POINT_SQL = sql`(category <> 'city' OR destination_id IS NOT NULL OR id !~ '^(country|region):')`;

const NEARBY_CATEGORIES = PLACE_CATEGORIES.filter((name) => name !== 'city' && name !== 'other');
const VISITABLE_CATEGORIES = NEARBY_CATEGORIES.filter(
  (name) => !['airport', 'station', 'lodging'].includes(name),
);

interface PlaceQuery {
  categories?: readonly PlaceCategory[];
  /** The first day of the week for which hours are evaluated. By default, today at the place. */
  date?: LocalDate;
  limit?: number;
}

export interface SearchQuery extends PlaceQuery {
  query: string;
  near?: Coordinates;
}

export interface NearbyQuery extends PlaceQuery {
  near: Coordinates;
  radiusM?: number;
}

export interface TopPlacesQuery extends NearbyQuery {
  radiusM: number;
  interests?: readonly Interest[];
}

export interface ResolveQuery extends Omit<PlaceQuery, 'limit'> {
  name: string;
  near?: Coordinates;
  radiusM?: number;
}

@Injectable()
export class PlacesService {
  constructor(private readonly database: DatabaseService) {}

  /** Matches prefixes, alternate names and typos, and returns the best match first. */
  async searchPlaces(query: SearchQuery): Promise<GazetteerPlace[]> {
    return this.readGroups(await searchGroups(this.database.orm, query.query, query), query);
  }

  /** Returns the nearest place first. */
  async findNearbyPlaces(query: NearbyQuery): Promise<GazetteerPlace[]> {
    const categories = query.categories?.length ? query.categories : NEARBY_CATEGORIES;
    const groupIds = await findNearbyGroups(this.database.orm, {
      ...query,
      conditions: [buildCategorySql(categories), IS_AT_POINT_SQL],
      order: buildDistanceSql(query.near),
    });
    return this.readGroups(groupIds, query);
  }

  /** Returns the suggestible places, by popularity and shared interests. */
  async findTopPlaces(query: TopPlacesQuery): Promise<GazetteerPlace[]> {
    const { near, radiusM, interests = [], limit = DEFAULT_LIMIT } = query;
    const categories = query.categories?.length ? query.categories : VISITABLE_CATEGORIES;
    const bonus = sql`${SHARED_INTEREST_POINTS} * (interests && ${sql.param(interests)})::int`;
    const groupIds = await selectGroupIds(
      this.database.orm,
      [buildRadiusSql(near, radiusM), buildCategorySql(categories), IS_SUGGESTIBLE_SQL],
      sql`popularity + ${bonus} DESC, ${buildDistanceSql(near)}`,
      limit,
    );
    return (await this.readGroups(groupIds, query)).filter((place) => place.isSuggestible);
  }

  /** Returns a destination's catalogue places, in the order of their rows. */
  async listDestinationPlaces(destinationId: string, date?: LocalDate): Promise<GazetteerPlace[]> {
    const rows = await this.database.orm
      .select({ groupId: GROUP_ID_SQL })
      .from(gazetteerPlaces)
      .where(
        and(eq(gazetteerPlaces.destinationId, destinationId), ne(gazetteerPlaces.category, 'city')),
      )
      .orderBy(gazetteerPlaces.writeOrder);
    const groupIds = rows.map((row) => row.groupId);
    return this.readGroups(groupIds, { date, limit: groupIds.length });
  }

  /** Returns the places by requested id. A merged place's own `id` can be another of its ids. */
  async findPlacesByIds(
    ids: readonly string[],
    date?: LocalDate,
  ): Promise<Map<string, GazetteerPlace>> {
    const storableIds = ids.filter((id) => !id.includes('\0'));
    const rows = await this.database.orm
      .select({ id: gazetteerPlaces.id, groupId: GROUP_ID_SQL })
      .from(gazetteerPlaces)
      .where(inArray(gazetteerPlaces.id, storableIds));
    const groupIds = rows.map((row) => row.groupId);
    const places = await readPlaces(this.database.orm, groupIds, date);
    return new Map(
      rows.flatMap(({ id, groupId }) => {
        const place = places.get(groupId);
        return place ? [[id, place]] : [];
      }),
    );
  }

  async findAirport(iataCode: string): Promise<GazetteerPlace | null> {
    const id = buildAirportId(iataCode.trim().toUpperCase());
    return (await this.findPlacesByIds([id])).get(id) ?? null;
  }

  /** Returns the place that has exactly this name (see `buildNameKey`), never a similar one. */
  async resolvePlace(query: ResolveQuery): Promise<GazetteerPlace | null> {
    const { near, radiusM = DEFAULT_RESOLVE_RADIUS_M } = query;
    const name = normalizeName(query.name);
    const isAirport = query.categories?.join() === 'airport';
    const names = isAirport ? [name, `${name} airport`] : [name];
    const distance = near ? buildDistanceSql(near) : sql`0::float8`;
    const isLiteralMatch = sql`${name} = ANY(string_to_array(search_names, '|'))`;
    const groupIds = await selectGroupIds(
      this.database.orm,
      [
        or(...names.map(buildSameNameSql)),
        buildCategorySql(query.categories),
        sql`${distance} <= ${radiusM}`,
      ],
      sql`${isLiteralMatch} DESC, popularity DESC, ${distance}`,
      1,
    );
    const [place] = await this.readGroups(groupIds, { date: query.date, limit: 1 });
    return place ?? null;
  }

  listImportCredits(): Promise<DataCredit[]> {
    return listImportCredits(this.database.orm);
  }

  private async readGroups(
    rankedGroupIds: string[],
    { categories, date, limit = DEFAULT_LIMIT }: PlaceQuery,
  ): Promise<GazetteerPlace[]> {
    const groupIds = [...new Set(rankedGroupIds)].slice(0, limit);
    const places = await readPlaces(this.database.orm, groupIds, date);
    // A group can match through a row whose category differs from the merged place's.
    return groupIds
      .flatMap((groupId) => places.get(groupId) ?? [])
      .filter((place) => !categories?.length || categories.includes(place.category));
  }
}
