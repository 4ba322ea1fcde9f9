import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { joinWords, parseQueryWords, type QueryWord } from '../names/query-words.ts';
import { isGenericWord } from '../names/synonyms.ts';
import { selectKnownWords } from './correct-words.ts';

const MIN_PART_LENGTH = 2;
const MAX_SPLIT_COUNT = 4;

interface Split {
  word: QueryWord;
  parts: string[];
}

function listSplits(word: QueryWord): Split[] {
  const { text } = word;
  return Array.from(text, (_, index) => [text.slice(0, index), text.slice(index)])
    .filter((parts) => parts.every((part) => part.length >= MIN_PART_LENGTH))
    .map((parts) => ({ word, parts }));
}

function getShorterLength({ parts }: Split): number {
  return Math.min(...parts.map((part) => part.length));
}

/** Returns the queries in which one more space makes two known words, the most even split first. */
export async function listSplitQueries(
  orm: NodePgDatabase,
  words: QueryWord[],
): Promise<QueryWord[][]> {
  const splits = words.filter(({ text }) => !isGenericWord(text)).flatMap(listSplits);
  const knownParts = await selectKnownWords(
    orm,
    splits.flatMap(({ parts }) => parts),
  );
  return splits
    .filter(({ parts }) => parts.every((part) => knownParts.includes(part)))
    .sort((first, second) => getShorterLength(second) - getShorterLength(first))
    .slice(0, MAX_SPLIT_COUNT)
    .map(({ word, parts }) =>
      parseQueryWords(joinWords(words).replace(word.text, parts.join(' '))),
    );
}
