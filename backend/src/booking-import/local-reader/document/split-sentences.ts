import { findDates } from '../../text/find-dates.ts';
import { findTerms, hasConcept, isParticle, type Language } from '../../vocabulary/find-terms.ts';
import { isOverlapping } from './document.ts';
import { FUNCTION_WORDS } from './labels.ts';

/** At least four words, without columns and without final punctuation. */
const UNFINISHED_PROSE = /^(?:\S+ ){3,60}\S*[^\s.!?:]$/;
const MERIDIEM = /^(?:[ap]\.?m\b|uhr\b|uur\b)/i;
const CONTEXT_LENGTH = 30;
/** A short capitalised word before a full stop is an abbreviation, such as "St." or "Dep.". */
const SENTENCE_END = /(?<!(?<![\p{L}\d])(?!Uhr|[AP]M)\p{Lu}\p{L}{0,2})[.!?] (?=[¡¿]?\p{Lu})|; /gu;
/** Bounds the work for each line. */
const LINE_CHUNK = /\S.{0,400}(?= |$)|\S{400}/g;

function splitLine(line: string): string[] {
  const ends = [...line.matchAll(SENTENCE_END)];
  // The full stop in "3. Juni" ends no sentence.
  const dates = ends.length > 0 ? findDates(line) : [];
  const indexes = ends
    .map(({ index }) => index + 2)
    .filter((index) => !isOverlapping({ index: index - 1, endIndex: index }, dates));
  return [0, ...indexes].flatMap(
    (index, position) => line.slice(index, indexes[position]).trim().match(LINE_CHUNK) ?? [''],
  );
}

/** Matches the first line of a wrapped name, such as "Paris Gare du". */
function endsInsideName(line: string, nextLine = ''): boolean {
  const lastWord = /\p{Lu}\p{L}+ (\p{Ll}+)$/u.exec(line.slice(-CONTEXT_LENGTH))?.[1];
  return lastWord !== undefined && isParticle(lastWord) && /^\p{Lu}[^:]*$/u.test(nextLine);
}

/** Tells whether a mail program or a narrow screen has broken one sentence between the lines. */
function isWrapped(line: string, nextLine: string, language: Language): boolean {
  if (endsInsideName(line, nextLine)) {
    return true;
  }
  if (!UNFINISHED_PROSE.test(line) || !nextLine || nextLine.includes('  ')) {
    return false;
  }
  const tail = line.slice(-CONTEXT_LENGTH);
  const lineBreak = { index: tail.length, endIndex: tail.length + 1 };
  const lastTerm = findTerms(tail, language).find(({ endIndex }) => endIndex === tail.length);
  const hasSentenceCase = /\p{Lu}/u.test(line + nextLine);
  return (
    (hasSentenceCase && /^\p{Ll}+[ .,](?! ?\d)/u.test(nextLine)) ||
    (hasConcept(lastTerm, ...FUNCTION_WORDS, 'relativeTo') &&
      / (?!uur|h$|local)\p{Ll}+$/u.test(tail)) ||
    MERIDIEM.test(nextLine) ||
    (/ \p{Ll}+ /u.test(tail) &&
      isOverlapping(lineBreak, findDates(`${tail} ${nextLine.slice(0, CONTEXT_LENGTH)}`)))
  );
}

/** Puts each sentence on a line of its own, so that a label applies only within its sentence. */
export function splitSentences(lines: readonly string[], language: Language): string[] {
  const text = lines
    .map((line, index) => line + (isWrapped(line, lines[index + 1], language) ? ' ' : '\n'))
    .join('');
  return text.trimEnd().split('\n').flatMap(splitLine);
}
