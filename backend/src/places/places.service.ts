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
import { and, eq, inArray, ne, or, sql, type SQL } from 'drizzle-orm';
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
import { searchGroups } from './search/search-groups.ts';

const DEFAULT_LIMIT = 20;
const DEFAULT_NEARBY_RADIUS_M = 50_000;
const DEFAULT_RESOLVE_RADIUS_M = 100_000;
/** A nearby search widens through these radii, so that it reads few rows in a city centre. */
const NEARBY_STEP_RADII_M = [400, 2_000, 10_000];
const SHARED_INTEREST_POINTS = 20;
/** Rows to read per place asked for, since several rows can merge into one place. */
const ROWS_PER_PLACE = 3;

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
    const { near, radiusM = DEFAULT_NEARBY_RADIUS_M, limit = DEFAULT_LIMIT } = query;
    const categories = query.categories?.length ? query.categories : NEARBY_CATEGORIES;
    let groupIds: string[] = [];
    for (const stepRadiusM of [...NEARBY_STEP_RADII_M.filter((step) => step < radiusM), radiusM]) {
      const conditions = [buildRadiusSql(near, stepRadiusM), buildCategorySql(categories)];
      groupIds = await this.selectGroupIds(conditions, buildDistanceSql(near), limit);
      if (groupIds.length >= limit) {
        break;
      }
    }
    return this.readGroups(groupIds, query);
  }

  /** Returns the suggestible places, by popularity and shared interests. */
  async findTopPlaces(query: TopPlacesQuery): Promise<GazetteerPlace[]> {
    const { near, radiusM, interests = [], limit = DEFAULT_LIMIT } = query;
    const categories = query.categories?.length ? query.categories : VISITABLE_CATEGORIES;
    const bonus = sql`${SHARED_INTEREST_POINTS} * (interests && ${sql.param(interests)})::int`;
    const groupIds = await this.selectGroupIds(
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
    const groupIds = await this.selectGroupIds(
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

  private async selectGroupIds(
    conditions: (SQL | undefined)[],
    order: SQL,
    limit: number,
  ): Promise<string[]> {
    const rows = await this.database.orm
      .select({ groupId: GROUP_ID_SQL })
      .from(gazetteerPlaces)
      .where(and(...conditions))
      .orderBy(order, gazetteerPlaces.id)
      .limit(limit * ROWS_PER_PLACE);
    return [...new Set(rows.map((row) => row.groupId))];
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
