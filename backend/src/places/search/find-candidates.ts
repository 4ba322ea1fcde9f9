import type { Coordinates, PlaceCategory } from '@daybyday/core';
import { sql, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { collapseDoubleLetters } from '../names/normalize-name.ts';
import { isGenericWord, listGenericCompletions } from '../names/synonyms.ts';
import { buildDistanceSql } from '../storage/geography.ts';
import { buildCategorySql, buildSameNameSql, GROUP_ID_SQL } from '../storage/place-conditions.ts';
import { joinWords, type QueryWord } from '../names/query-words.ts';
import { CATALOGUE_SOURCE } from '../storage/place-record.ts';
import {
  buildOverlapQuery,
  buildSearchQuery,
  listCellScopes,
  TIER_SCOPES,
} from '../storage/search-terms.ts';

const CANDIDATES_PER_SOURCE = 40;
/** Bounds the rows that are read from one scope for a very common word. */
const MAX_SCANNED_ROW_COUNT = 2_000;
const POPULAR_TIER_COUNT = 2;
const MAX_SHORT_PREFIX_LENGTH = 2;
const MIN_SELECTIVE_LENGTH = 4;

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
  isInCatalogue: boolean;
  hasSameName: boolean;
};

/** Orders rows by popularity, less a penalty for their distance from `near`. */
export function buildRelevanceSql(near: Coordinates | undefined): SQL {
  return near
    ? sql`popularity - 8 * ln(2000 + ${buildDistanceSql(near)}) DESC`
    : sql`popularity DESC`;
}

function selectBestRows(condition: SQL, { near, categories }: SearchFilter): SQL {
  // MATERIALIZED hides the LIMIT from the planner, which would otherwise scan the table for it.
  return sql`(
    WITH matches AS MATERIALIZED (
      SELECT ${GROUP_ID_SQL} AS "groupId", category, lat, lng, popularity,
        search_names AS "searchNames", source = ${CATALOGUE_SOURCE} AS "isInCatalogue"
      FROM gazetteer_places WHERE ${condition} AND ${buildCategorySql(categories)})
    SELECT * FROM (SELECT * FROM matches LIMIT ${MAX_SCANNED_ROW_COUNT}) AS scanned
    ORDER BY ${buildRelevanceSql(near)}, "groupId" LIMIT ${CANDIDATES_PER_SOURCE})`;
}

function buildTermsSql(words: QueryWord[], scopes: string[], buildQuery = buildSearchQuery): SQL {
  const query = scopes.map((scope) => `(${buildQuery(words, scope)})`).join(' | ');
  // The subquery hides the terms from the planner, which takes many terms for many matches.
  return sql`search_vector @@ (SELECT ${query}::tsquery)`;
}

function endsInShortPrefix(words: QueryWord[]): boolean {
  return words[words.length - 1].text.length <= MAX_SHORT_PREFIX_LENGTH;
}

function hasSelectiveWord(words: QueryWord[]): boolean {
  return words.some(({ text }) => text.length >= MIN_SELECTIVE_LENGTH && !isGenericWord(text));
}

function buildMatchSql(words: QueryWord[], scopes: string[]): SQL {
  const finishedWords = words.slice(0, -1);
  if (endsInShortPrefix(words) && hasSelectiveWord(finishedWords)) {
    // For "sintra p", it is faster to test each "sintra" than to look up every word that starts with
    // "p". IS TRUE keeps a condition out of the index scan.
    return sql`${buildTermsSql(finishedWords, scopes)} AND (${buildTermsSql(words, scopes)}) IS TRUE`;
  }
  return buildTermsSql(words, scopes);
}

function requireWholeWord({ text, variants }: QueryWord): QueryWord {
  const indexWords = [
    ...variants.map((variant) => variant.indexWord),
    ...listGenericCompletions(text).map(collapseDoubleLetters),
  ];
  return { text, variants: indexWords.map((indexWord) => ({ indexWord, isPrefix: false })) };
}

/**
 * The lowest tier can hold millions of rows. GIN skips through the rows of a whole word but reads all
 * those of a prefix, so there a prefix is kept only if it is the query's only one and is selective.
 */
function limitPrefixes(words: QueryWord[]): QueryWord[] {
  const { text } = words[words.length - 1];
  const prefixCount = words
    .flatMap((word) => word.variants)
    .filter((variant) => variant.isPrefix).length;
  const isCommonPrefix = isGenericWord(text) || listGenericCompletions(text).length > 0;
  const isSelective = endsInShortPrefix(words) ? hasSelectiveWord(words) : !isCommonPrefix;
  return words.length === 1 || (prefixCount === 1 && isSelective)
    ? words
    : words.map(requireWholeWord);
}

/**
 * Returns the candidates for ranking: those with exactly that name, the most popular matches, and the
 * best matches around `near`. A tier is read only if the tiers before it have too few matches.
 */
export async function findCandidates(
  orm: NodePgDatabase,
  words: QueryWord[],
  filter: SearchFilter,
): Promise<Candidate[]> {
  const name = joinWords(words);
  const tiers = TIER_SCOPES.map((scope) => {
    const tierWords = scope === TIER_SCOPES.at(-1) ? limitPrefixes(words) : words;
    return selectBestRows(buildMatchSql(tierWords, [scope]), filter);
  });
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

/** Returns the popular and the nearby places that have two of `words`, or one as their whole name. */
export async function findOverlappingCandidates(
  orm: NodePgDatabase,
  words: QueryWord[],
  filter: SearchFilter,
): Promise<Candidate[]> {
  const scopeLists = [
    TIER_SCOPES.slice(0, POPULAR_TIER_COUNT),
    ...(filter.near ? [listCellScopes(filter.near)] : []),
  ];
  const singleWordKeys = words.filter(({ text }) => !isGenericWord(text)).map(({ text }) => text);
  const selections = [
    ...scopeLists.map((scopes) => buildTermsSql(words, scopes, buildOverlapQuery)),
    sql`name_keys && ${sql.param(singleWordKeys)}`,
  ].map((condition) => selectBestRows(condition, filter));
  const { rows } = await orm.execute<Candidate>(
    sql`SELECT *, false AS "hasSameName" FROM (${sql.join(selections, sql` UNION ALL `)}) AS overlapping`,
  );
  return rows;
}
