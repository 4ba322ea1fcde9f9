import { inArray, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { collapseDoubleLetters } from '../names/normalize-name.ts';
import type { QueryWord, WordVariant } from '../names/query-words.ts';
import { isGenericWord } from '../names/synonyms.ts';
import { gazetteerWords } from '../storage/places.table.ts';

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

/** Returns those of `texts` that are a word of some place's name. */
export async function selectKnownWords(orm: NodePgDatabase, texts: string[]): Promise<string[]> {
  const rows = await orm
    .select()
    .from(gazetteerWords)
    .where(inArray(gazetteerWords.word, texts.map(collapseDoubleLetters)));
  return texts.filter((text) => rows.some(({ word }) => word === collapseDoubleLetters(text)));
}

/** Adds the known words that are one typo away: to the unknown words, or to all if all are known. */
export async function correctWords(orm: NodePgDatabase, words: QueryWord[]): Promise<QueryWord[]> {
  const texts = words.map((word) => word.text).filter((text) => !isGenericWord(text));
  const knownTexts = texts.length > 1 ? await selectKnownWords(orm, texts) : [];
  const unknownTexts = texts.filter((text) => !knownTexts.includes(text));
  const correctableTexts = unknownTexts.length > 0 ? unknownTexts : texts;
  return Promise.all(
    words.map(async (word) => {
      const corrections = correctableTexts.includes(word.text)
        ? await findCorrections(orm, word)
        : [];
      return { ...word, variants: [...word.variants, ...corrections] };
    }),
  );
}
