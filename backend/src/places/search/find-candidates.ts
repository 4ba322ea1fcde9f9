import type { Coordinates, PlaceCategory } from '@daybyday/core';
import { sql, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { buildDistanceSql } from '../storage/geography.ts';
import { buildCategorySql, buildSameNameSql, GROUP_ID_SQL } from '../storage/place-conditions.ts';
import { joinWords, type QueryWord } from '../names/query-words.ts';
import { buildSearchQuery, listCellScopes, TIER_SCOPES } from '../storage/search-terms.ts';

const CANDIDATES_PER_SOURCE = 40;
/** Bounds the rows that are read from one scope for a very common word. */
const MAX_SCANNED_ROW_COUNT = 2_000;
const MAX_SHORT_PREFIX_LENGTH = 2;
const MIN_SELECTIVE_LENGTH = 5;

export interface SearchFilter {
  near?: Coordinates;
  categories?: readonly PlaceCategory[];
}

export type Candidate = {
  groupId: string;
  category: PlaceCategory;
  lat: number;
  lng: number;
  popularity: number;
  searchNames: string;
  hasSameName: boolean;
};

function selectBestRows(condition: SQL, { near, categories }: SearchFilter): SQL {
  const order = near ? sql`popularity - 8 * ln(2000 + ${buildDistanceSql(near)})` : sql`popularity`;
  // MATERIALIZED hides the LIMIT from the planner, which would otherwise scan the table for it.
  return sql`(
    WITH matches AS MATERIALIZED (
      SELECT ${GROUP_ID_SQL} AS "groupId", category, lat, lng, popularity,
        search_names AS "searchNames"
      FROM gazetteer_places WHERE ${condition} AND ${buildCategorySql(categories)})
    SELECT * FROM (SELECT * FROM matches LIMIT ${MAX_SCANNED_ROW_COUNT}) AS scanned
    ORDER BY ${order} DESC, "groupId" LIMIT ${CANDIDATES_PER_SOURCE})`;
}

function buildTermsSql(words: QueryWord[], scopes: string[]): SQL {
  const query = scopes.map((scope) => `(${buildSearchQuery(words, scope)})`).join(' | ');
  // The subquery hides the terms from the planner, which takes many terms for many matches.
  return sql`search_vector @@ (SELECT ${query}::tsquery)`;
}

function buildMatchSql(words: QueryWord[], scopes: string[]): SQL {
  const finishedWords = words.slice(0, -1);
  const endsInShortPrefix = words[words.length - 1].text.length <= MAX_SHORT_PREFIX_LENGTH;
  if (endsInShortPrefix && joinWords(finishedWords).length >= MIN_SELECTIVE_LENGTH) {
    // For "royal l", it is faster to test each "royal" than to look up every word that starts with
    // "l". IS TRUE keeps a condition out of the index scan.
    return sql`${buildTermsSql(finishedWords, scopes)} AND (${buildTermsSql(words, scopes)}) IS TRUE`;
  }
  return buildTermsSql(words, scopes);
}

/**
 * Returns the places worth ranking: those with exactly that name, the most popular matches, and the
 * best matches around `near`. A tier is read only if the tiers before it have too few matches.
 */
export async function findCandidates(
  orm: NodePgDatabase,
  words: QueryWord[],
  filter: SearchFilter,
): Promise<Candidate[]> {
  const name = joinWords(words);
  const tiers = TIER_SCOPES.map((scope) => selectBestRows(buildMatchSql(words, [scope]), filter));
  const popularMatches = sql`(${sql.join(tiers, sql` UNION ALL `)} LIMIT ${CANDIDATES_PER_SOURCE})`;
  const statements = [
    sql`
      SELECT *, true AS "hasSameName" FROM ${selectBestRows(buildSameNameSql(name), filter)} AS named
      UNION ALL
      SELECT *, false FROM ${popularMatches} AS popular`,
  ];
  if (filter.near) {
    const nearbyMatches = selectBestRows(buildMatchSql(words, listCellScopes(filter.near)), filter);
    statements.push(sql`SELECT *, false AS "hasSameName" FROM ${nearbyMatches} AS nearby`);
  }
  const results = await Promise.all(
    statements.map((statement) => orm.execute<Candidate>(statement)),
  );
  return results.flatMap(({ rows }) => rows);
}
