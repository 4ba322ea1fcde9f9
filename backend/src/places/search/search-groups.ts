import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { normalizeName } from '../names/normalize-name.ts';
import { correctWords } from './correct-words.ts';
import { findCandidates, type SearchFilter } from './find-candidates.ts';
import { parseQueryWords } from './query-words.ts';
import { rankCandidates } from './rank-candidates.ts';

const MAX_QUERY_LENGTH = 120;

/** Returns the ids of the groups that match `query`, best first. */
export async function searchGroups(
  orm: NodePgDatabase,
  query: string,
  filter: SearchFilter,
): Promise<string[]> {
  const normalizedQuery = normalizeName(query).slice(0, MAX_QUERY_LENGTH).trim();
  if (!normalizedQuery) {
    return [];
  }
  let words = parseQueryWords(normalizedQuery);
  let candidates = await findCandidates(orm, words, filter);
  if (candidates.length === 0) {
    words = await correctWords(orm, words);
    candidates = await findCandidates(orm, words, filter);
  }
  return rankCandidates(candidates, words, filter.near).map((candidate) => candidate.groupId);
}
