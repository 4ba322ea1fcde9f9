import { collapseDoubleLetters, normalizeName } from './normalize-name.ts';
import { listMatchingWords, STOP_WORDS } from './synonyms.ts';

const MAX_QUERY_LENGTH = 120;
const MAX_WORD_COUNT = 12;
const MIN_ABBREVIATION_LENGTH = 3;
const PLURAL_SUFFIX = /(?<=[a-z]{4})s$/;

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

/** Splits a query into words. The last may be unfinished, so it matches as a prefix. */
export function parseQueryWords(query: string): QueryWord[] {
  const texts = normalizeName(query)
    .slice(0, MAX_QUERY_LENGTH)
    .split(' ', MAX_WORD_COUNT)
    .filter(Boolean);
  return texts.map((text, index) => ({
    text,
    variants: listMatchingWords(text).map((word) => ({
      indexWord: collapseDoubleLetters(word),
      isPrefix: word === text && index === texts.length - 1,
    })),
  }));
}

/** Drops stop words and matches each word as a prefix without a plural "s", as in "the jeron monast". */
export function loosenWords(words: QueryWord[]): QueryWord[] {
  const distinctiveWords = words.filter(({ text }) => !STOP_WORDS.has(text));
  return (distinctiveWords.length > 0 ? distinctiveWords : words).map(({ text, variants }) => {
    const abbreviation = {
      indexWord: collapseDoubleLetters(text.replace(PLURAL_SUFFIX, '')),
      isPrefix: true,
    };
    return {
      text,
      variants: text.length < MIN_ABBREVIATION_LENGTH ? variants : [...variants, abbreviation],
    };
  });
}

export function joinWords(words: QueryWord[]): string {
  return words.map((word) => word.text).join(' ');
}
