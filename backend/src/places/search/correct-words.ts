import { sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { collapseDoubleLetters } from '../names/normalize-name.ts';
import type { QueryWord, WordVariant } from '../names/query-words.ts';

/** A shorter word is one edit away from too many others. */
const MIN_CORRECTED_LENGTH = 4;
const MIN_CORRECTED_PREFIX_LENGTH = 6;
const MAX_CORRECTED_LENGTH = 24;

const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиклмнопрстуфхцчшщъыьэюяієґ',
  'αβγδεζηθικλμνξοπρστυφχψω',
];

/** Returns the index words one deletion, swap, replacement or insertion away from `text`. */
export function listEdits(text: string): string[] {
  const alphabet = ALPHABETS.find((letters) => letters.includes(text[0])) ?? '';
  const edits: string[] = [];
  for (let index = 0; index <= text.length; index++) {
    const head = text.slice(0, index);
    const tail = text.slice(index);
    edits.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of alphabet) {
      edits.push(head + letter + tail.slice(1), head + letter + tail);
    }
  }
  return [...new Set(collapseDoubleLetters(edits.join(' ')).split(' '))];
}

async function findCorrections(orm: NodePgDatabase, word: QueryWord): Promise<WordVariant[]> {
  const { length } = word.text;
  if (length < MIN_CORRECTED_LENGTH || length > MAX_CORRECTED_LENGTH) {
    return [];
  }
  const isPrefix =
    length >= MIN_CORRECTED_PREFIX_LENGTH && word.variants.some((variant) => variant.isPrefix);
  const edits = sql`string_to_array(${listEdits(word.text).join(' ')}, ' ')`;
  const nextWord = sql`(SELECT min(word) FROM gazetteer_words WHERE word >= edit)`;
  const { rows } = await orm.execute<{ edit: string }>(sql`
    SELECT edit FROM unnest(${edits}) AS edit
    WHERE ${isPrefix ? sql`starts_with(${nextWord}, edit)` : sql`${nextWord} = edit`}`);
  return rows.map(({ edit }) => ({ indexWord: edit, isPrefix }));
}

/** Adds to each word the known words that are one typo away from it. */
export async function correctWords(orm: NodePgDatabase, words: QueryWord[]): Promise<QueryWord[]> {
  const correctedWords: QueryWord[] = [];
  for (const word of words) {
    const corrections = await findCorrections(orm, word);
    correctedWords.push({ ...word, variants: [...word.variants, ...corrections] });
  }
  return correctedWords;
}
