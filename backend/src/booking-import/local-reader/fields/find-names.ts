import type { TextMatch } from '../../text/find-dates.ts';
import { hasConcept, isParticle } from '../../vocabulary/find-terms.ts';
import { findTokens, isOverlapping, type Line, type Token } from '../document/document.ts';

const WORD = /(?<![\p{L}\d])(?:[ld]['’])?\p{Lu}[\p{L}'’.]*(?:[-/]\p{L}[\p{L}'’.]*)*(?![\p{L}\d])/gu;
/** Also joins "Juniper & Salt", "Frankfurt (Main) Hbf" and "Seattle, WA". */
const WORD_GAP = /^(?: | & | ?\(|\) ?)$/;

function isSameName(line: Line, name: Token, word: Token): boolean {
  const gap = line.text.slice(name.endIndex, word.index);
  return (
    WORD_GAP.test(gap) ||
    (gap === ', ' && /^[A-Z]{2}$/.test(word.value)) ||
    (/^(?: \p{Ll}+){1,2} $/u.test(gap) &&
      (isParticle(gap.trim()) || gap.trim().split(' ').every(isParticle)))
  );
}

/** Drops the full stop of a sentence, and closes or drops an open parenthesis. */
function trimName(text: string, name: Token): Token {
  const rawValue = text.slice(name.index, name.endIndex);
  const isClosed = /\([^)]*$/.test(rawValue) && text[name.endIndex] === ')';
  const value = isClosed
    ? `${rawValue})`
    : rawValue.replace(/ ?\([^)]*$|(?<=^[^(]*)\).*|(?<=\p{L}{2})\.$/u, '');
  return { ...name, value, endIndex: name.index + value.length };
}

/** Finds the runs of capitalised words in `line`, outside `excludedRanges`. */
export function findNames(line: Line, excludedRanges: readonly TextMatch[]): Token[] {
  const names: Token[] = [];
  for (const word of findTokens(line, WORD)) {
    // A term inside a longer word, such as "Port" in "Port-Vendres", excludes nothing.
    const isExcluded = [
      word.index,
      word.index + word.value.search(/\p{L}(?:['’](?:re|ve|ll|s))?\P{L}*$/u),
    ].every((index) => isOverlapping({ index, endIndex: index + 1 }, excludedRanges));
    const name = names.at(-1);
    if (isExcluded || word.index < (name?.endIndex ?? 0)) {
      continue;
    }
    // A term such as "Gare routière" ends in lower case.
    const stopTerm = line.terms.find(
      (term) => term.index === word.index && hasConcept(term, 'stop'),
    );
    const endIndex = Math.max(word.endIndex, stopTerm?.endIndex ?? 0);
    if (name && isSameName(line, name, word)) {
      name.endIndex = endIndex;
    } else {
      names.push({ ...word, endIndex });
    }
  }
  return names.map((name) => trimName(line.text, name)).filter(({ value }) => value.length > 2);
}
