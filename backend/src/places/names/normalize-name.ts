/** Accents, Hebrew and Arabic vowel points, apostrophes and invisible characters. */
const IGNORED_CHARACTER = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|['`‘’ʻʼʾʿ]|\p{DI}/gu;
const PLAIN_WORDS = /^[A-Za-z]+( [A-Za-z]+)*$/;
const WORD_SEPARATOR = /[^\p{L}\p{N}\p{M}]+/gu;

/** The letters that Unicode does not decompose into the letter that people type for them. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'a',
  ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

function removeAccents(text: string): string {
  return text
    .replaceAll('´', '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter]);
}

/** Returns `name` as lower-case words without accents or punctuation, separated by single spaces. */
export function normalizeName(name: string): string {
  return PLAIN_WORDS.test(name)
    ? name.toLowerCase()
    : removeAccents(name).replace(WORD_SEPARATOR, ' ').trim();
}

/** Returns the distinct, non-empty normalised forms of `names`, in order. */
export function normalizeNames(names: string[]): string[] {
  return [...new Set(names.map(normalizeName))].filter(Boolean);
}

export function buildSlug(name: string): string {
  return normalizeName(name).replaceAll(' ', '-');
}

/** The indexes hold words in this form, so that "colloseum" finds "colosseum". */
export function collapseDoubleLetters(normalizedText: string): string {
  return normalizedText.replace(/([a-zа-я])\1+/g, '$1');
}
