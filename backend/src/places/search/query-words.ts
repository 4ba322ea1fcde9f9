import { collapseDoubleLetters } from '../names/normalize-name.ts';
import { listSynonyms } from '../names/synonyms.ts';

const MAX_WORD_COUNT = 10;

/** One way in which a typed word can match a word of a name. */
export interface WordVariant {
  indexWord: string;
  isPrefix: boolean;
}

export interface QueryWord {
  /** The normalised word as it was typed. */
  text: string;
  variants: WordVariant[];
}

/** Splits a normalised query into words. The last may be unfinished, so it matches as a prefix. */
export function parseQueryWords(normalizedQuery: string): QueryWord[] {
  const texts = normalizedQuery.split(' ').slice(0, MAX_WORD_COUNT);
  return texts.map((text, index) => ({
    text,
    variants: listSynonyms(text).map((synonym) => ({
      indexWord: collapseDoubleLetters(synonym),
      isPrefix: synonym === text && index === texts.length - 1,
    })),
  }));
}
