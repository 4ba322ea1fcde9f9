import { inArray } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { collapseDoubleLetters } from '../names/normalize-name.ts';
import { gazetteerWords } from '../storage/places.table.ts';
import { joinWords, parseQueryWords, type QueryWord } from '../names/query-words.ts';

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
  const splits = words.flatMap(listSplits);
  const indexWords = splits.flatMap(({ parts }) => parts.map(collapseDoubleLetters));
  const rows = await orm
    .select()
    .from(gazetteerWords)
    .where(inArray(gazetteerWords.word, indexWords));
  const knownWords = new Set(rows.map((row) => row.word));
  return splits
    .filter(({ parts }) => parts.every((part) => knownWords.has(collapseDoubleLetters(part))))
    .sort((first, second) => getShorterLength(second) - getShorterLength(first))
    .slice(0, MAX_SPLIT_COUNT)
    .map(({ word, parts }) =>
      parseQueryWords(joinWords(words).replace(word.text, parts.join(' '))),
    );
}
