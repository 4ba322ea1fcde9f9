/** NFKC would turn "1½" into "11⁄2", and "10:30²" into "10:302". */
const FRACTION_OR_SUPERSCRIPT = /(\p{No})/u;

/** Unifies line ends, spaces and full-width forms, and drops invisible characters other than an emoji's. */
export function normalizeCharacters(text: string): string {
  return text
    .split(FRACTION_OR_SUPERSCRIPT)
    .map((part) => (FRACTION_OR_SUPERSCRIPT.test(part) ? part : part.normalize('NFKC')))
    .join('')
    .replace(/\r\n?|[\u2028\u2029\f]/g, '\n')
    .replace(/(?![\n\t]|\u200d\p{Extended_Pictographic})[\p{Cc}\p{Cf}\p{Cs}]/gu, '');
}

/**
 * Also removes email quoting. A run of white space becomes at most two characters, which still
 * separate columns and paragraphs, and which keeps the patterns that search this text linear.
 */
export function normalizeText(text: string): string {
  return normalizeCharacters(text)
    .replace(/^[> \t]+/gm, '')
    .replace(/[ \t]{2,}|\t/g, '  ')
    .replace(/ +$/gm, '')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Returns the letters and digits of `text` in upper case, to compare codes and names. */
export function createComparisonKey(text: string | null | undefined): string {
  return (text ?? '')
    .normalize('NFKD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase();
}
