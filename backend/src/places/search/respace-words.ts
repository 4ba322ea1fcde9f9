import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { parseQueryWords, type QueryWord } from '../names/query-words.ts';
import { isGenericWord } from '../names/synonyms.ts';
import { selectKnownWords } from './correct-words.ts';

const MIN_PART_LENGTH = 2;
const MAX_QUERY_COUNT = 4;

/** The query with one space added or removed, and the words that this makes. */
interface Respacing {
  texts: string[];
  newTexts: string[];
}

function listRespacings(texts: string[], wordIndex: number): Respacing[] {
  const [text, nextText] = texts.slice(wordIndex);
  const replaceWords = (wordCount: number, newTexts: string[]): Respacing => ({
    texts: texts.toSpliced(wordIndex, wordCount, ...newTexts),
    newTexts,
  });
  const splits = Array.from(isGenericWord(text) ? '' : text, (_, index) =>
    replaceWords(1, [text.slice(0, index), text.slice(index)]),
  );
  return nextText ? [...splits, replaceWords(2, [text + nextText])] : splits;
}

function getShortestLength({ newTexts }: Respacing): number {
  return Math.min(...newTexts.map((text) => text.length));
}

/** Returns the queries in which one space more or less makes known words, the longest words first. */
export async function listRespacedQueries(
  orm: NodePgDatabase,
  words: QueryWord[],
): Promise<QueryWord[][]> {
  const texts = words.map((word) => word.text);
  const respacings = texts
    .flatMap((_, index) => listRespacings(texts, index))
    .filter((respacing) => getShortestLength(respacing) >= MIN_PART_LENGTH);
  const knownTexts = await selectKnownWords(
    orm,
    respacings.flatMap(({ newTexts }) => newTexts),
  );
  return respacings
    .filter(({ newTexts }) => newTexts.every((text) => knownTexts.includes(text)))
    .sort((first, second) => getShortestLength(second) - getShortestLength(first))
    .slice(0, MAX_QUERY_COUNT)
    .map((respacing) => parseQueryWords(respacing.texts.join(' ')));
}
