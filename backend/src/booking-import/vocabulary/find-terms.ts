import { normalizeName } from '../../places/names/normalize-name.ts';
import type { TextMatch } from '../text/find-dates.ts';
import { DUTCH } from './dutch.ts';
import { ENGLISH } from './english.ts';
import { FRENCH } from './french.ts';
import { GERMAN } from './german.ts';
import { ITALIAN } from './italian.ts';
import { PORTUGUESE } from './portuguese.ts';
import { SPANISH } from './spanish.ts';
import type { Concept, Vocabulary } from './vocabulary.ts';

const VOCABULARIES = {
  en: ENGLISH,
  de: GERMAN,
  fr: FRENCH,
  es: SPANISH,
  it: ITALIAN,
  pt: PORTUGUESE,
  nl: DUTCH,
};

export type Language = keyof typeof VOCABULARIES;

export interface Term extends TextMatch {
  /** The vocabulary's entry, in lower case and without accents. */
  key: string;
  concepts: ReadonlySet<Concept>;
}

type Entry = [key: string, concept: Concept];
type Dictionary = Map<string, Set<Concept>>;

const LANGUAGES = Object.keys(VOCABULARIES) as Language[];
const WORD = /[\p{L}\p{N}]+/gu;
const WORD_SEPARATOR = /^(?:[ '’&/.-]|\. )$/;
const MAX_TERM_WORDS = 4;
const MIN_AFFIX_LENGTH = 4;
const MAX_AFFIX_LENGTH = 24;
/** A shorter term, such as German "an", is often another word in another language. */
const MIN_FOREIGN_TERM_LENGTH = 6;

/** Returns the spellings of `term`: "check in" and "checkin", "ruckflug" and "rueckflug". */
function listKeys(term: string): string[] {
  return [term, term.replace('-', ''), term.replace(/[äöü]/g, '$&e')].map((spelling) =>
    spelling.replaceAll('’', ' ').replace(/[^*]+/, normalizeName),
  );
}

function listEntries(vocabulary: Vocabulary): Entry[] {
  return (Object.keys(vocabulary) as Concept[]).flatMap((concept) =>
    vocabulary[concept]
      .split(/,\s+/)
      .flatMap(listKeys)
      .map((key): Entry => [key, concept]),
  );
}

function createDictionary(entries: readonly Entry[]): Dictionary {
  const dictionary: Dictionary = new Map();
  for (const [key, concept] of entries) {
    dictionary.set(key, (dictionary.get(key) ?? new Set<Concept>()).add(concept));
  }
  return dictionary;
}

/** Confirmations in every language use English terms. */
const OWN_DICTIONARIES = Object.fromEntries(
  LANGUAGES.map((language) => [
    language,
    createDictionary([ENGLISH, VOCABULARIES[language]].flatMap(listEntries)),
  ]),
);
const FOREIGN_DICTIONARY = createDictionary(
  Object.values(VOCABULARIES)
    .flatMap(listEntries)
    .filter(([key]) => key.length >= MIN_FOREIGN_TERM_LENGTH),
);

/** Returns the keys that would match `phrase`, the most specific first. */
function listMatchingKeys(phrase: string): string[] {
  const lastWordIndex = phrase.lastIndexOf(' ') + 1;
  const keys = [phrase];
  const suffixKeys: string[] = [];
  for (
    let length = Math.min(phrase.length, MAX_AFFIX_LENGTH);
    length >= lastWordIndex + MIN_AFFIX_LENGTH;
    length--
  ) {
    keys.push(`${phrase.slice(0, length)}*`);
    suffixKeys.push(`*${phrase.slice(-length)}`);
  }
  return lastWordIndex === 0 ? [...keys, ...suffixKeys] : keys;
}

/** Returns the longest term that starts with the first of `words`. */
function matchTerm(
  text: string,
  words: readonly (TextMatch & { key: string })[],
  dictionaries: readonly Dictionary[],
): Term | undefined {
  let term: Term | undefined;
  let phrase = '';
  for (const [wordIndex, word] of words.entries()) {
    if (phrase && !WORD_SEPARATOR.test(text.slice(words[wordIndex - 1].endIndex, word.index))) {
      break;
    }
    phrase = phrase ? `${phrase} ${word.key}` : word.key;
    const keys = listMatchingKeys(phrase);
    for (const dictionary of dictionaries) {
      const key = keys.find((candidate) => dictionary.has(candidate));
      const concepts = key && dictionary.get(key);
      if (concepts) {
        term = { index: words[0].index, endIndex: word.endIndex, key, concepts };
        break;
      }
    }
  }
  return term;
}

function matchTerms(text: string, dictionaries: readonly Dictionary[]): Term[] {
  const words = [...text.matchAll(WORD)].map(({ 0: word, index }) => ({
    index,
    endIndex: index + word.length,
    key: normalizeName(word),
  }));
  const terms: Term[] = [];
  for (const [wordIndex, { index }] of words.entries()) {
    const term =
      index >= (terms.at(-1)?.endIndex ?? 0) &&
      matchTerm(text, words.slice(wordIndex, wordIndex + MAX_TERM_WORDS), dictionaries);
    if (term) {
      terms.push(term);
    }
  }
  return terms;
}

/** Finds the terms of `language` and of English, and the longer terms of the other languages. */
export function findTerms(text: string, language: Language): Term[] {
  return matchTerms(text, [OWN_DICTIONARIES[language], FOREIGN_DICTIONARY]);
}

export function hasConcept(term: Term | undefined, ...concepts: readonly Concept[]): boolean {
  return concepts.some((concept) => term?.concepts.has(concept));
}

/** A name keeps its particles in a text of any language, as "Gare du Nord" does. */
export function isParticle(words: string): boolean {
  return LANGUAGES.some((language) => OWN_DICTIONARIES[language].get(words)?.has('particle'));
}

const LANGUAGE_SAMPLE_LENGTH = 2_000;
/** An English text has foreign names and addresses, and a foreign text has English terms. */
const ENGLISH_WEIGHT = 0.35;

function scoreLanguage(sample: string, language: Language): number {
  const keys = matchTerms(sample, [OWN_DICTIONARIES[language]])
    .filter((term) => !hasConcept(term, 'stop', 'street'))
    .map(({ key }) => key)
    .filter((key) => language === 'en' || !OWN_DICTIONARIES.en.has(key));
  return [...new Set(keys)].join('').length * (language === 'en' ? ENGLISH_WEIGHT : 1);
}

/** Returns the language whose terms cover most of the start of `text`. */
export function detectLanguage(text: string): Language {
  const sample = text.slice(0, LANGUAGE_SAMPLE_LENGTH);
  const scores = LANGUAGES.map((language) => scoreLanguage(sample, language));
  return LANGUAGES[scores.indexOf(Math.max(...scores))];
}
