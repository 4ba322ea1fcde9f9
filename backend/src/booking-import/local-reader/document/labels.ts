import { hasConcept, type Term } from '../../vocabulary/find-terms.ts';
import type { Concept } from '../../vocabulary/vocabulary.ts';
import type { Line, Phrase, Token } from './document.ts';

/** These label dates and times that are never a booking's start or end. */
export const UNRELATED_LABELS: readonly Concept[] = [
  'previous',
  'cancellation',
  'issue',
  'duration',
  'unrelated',
  'hours',
];

/** For a term of several concepts, the first of these applies. */
export const SCHEDULE_LABELS: readonly Concept[] = [
  'preparation',
  ...UNRELATED_LABELS,
  ...(['checkIn', 'checkOut', 'pickUp', 'dropOff', 'departure', 'arrival'] as const),
  ...(['start', 'end', 'outbound', 'inbound'] as const),
];

export const FIELD_LABELS: readonly Concept[] = [
  ...SCHEDULE_LABELS,
  ...(['dateOrTime', 'code', 'booking', 'order', 'ticket', 'number', 'otherNumber'] as const),
  ...(['origin', 'destination', 'route', 'service', 'seat', 'row', 'coach', 'platform'] as const),
  ...(['title', 'venue', 'address', 'provider', 'total', 'nights', 'person'] as const),
  'otherField',
];

export const FUNCTION_WORDS: readonly Concept[] = ['filler', 'from', 'to', 'until', 'atTime'];

export function hasWord(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

export function includesConcept(terms: readonly Term[], ...concepts: readonly Concept[]): boolean {
  return terms.some((term) => hasConcept(term, ...concepts));
}

export function slicePhrase({ text, terms }: Phrase, index: number, endIndex = Infinity): Phrase {
  return {
    text: text.slice(index, endIndex),
    terms: terms
      .filter((term) => term.index >= index && term.endIndex <= endIndex)
      .map((term) => ({ ...term, index: term.index - index, endIndex: term.endIndex - index })),
  };
}

export function getPhrase(lines: readonly Line[], { lineIndex, index, endIndex }: Token): Phrase {
  return slicePhrase(lines[lineIndex], index, endIndex);
}

/** Returns the terms directly before `index`, the nearest first, up to the first other word. */
export function listPrecedingTerms({ text, terms }: Phrase, index = text.length): Term[] {
  const precedingTerms: Term[] = [];
  for (const term of terms.filter(({ endIndex }) => endIndex <= index).reverse()) {
    if (hasWord(text.slice(term.endIndex, precedingTerms.at(-1)?.index ?? index))) {
      break;
    }
    precedingTerms.push(term);
  }
  return precedingTerms;
}

export function hasOnlyTerms(phrase: Phrase): boolean {
  return !hasWord(phrase.text.slice(0, listPrecedingTerms(phrase).at(-1)?.index));
}

export function hasOnlyFunctionWords(phrase: Phrase): boolean {
  return hasOnlyTerms(phrase) && phrase.terms.every((term) => hasConcept(term, ...FUNCTION_WORDS));
}

/** Tells a label such as "Date of travel" from a value, and from a label with its value. */
export function isLabel(phrase: Phrase): boolean {
  return hasOnlyTerms(phrase) && includesConcept(phrase.terms, ...FIELD_LABELS, 'from', 'to');
}

/** Returns the line above `lineIndex`, over one empty line. */
export function findLineAbove(lines: readonly Line[], lineIndex: number): Line | undefined {
  return lines.slice(Math.max(lineIndex - 2, 0), lineIndex).findLast(({ text }) => text);
}

/** Returns the line below `lineIndex`, over one empty line. */
export function findLineBelow(lines: readonly Line[], lineIndex: number): Line | undefined {
  return lines.slice(lineIndex + 1, lineIndex + 3).find(({ text }) => text);
}

/** Returns the terms that label `token`, the nearest first: those before it, or the label above it. */
export function listLabelTerms(lines: readonly Line[], { lineIndex, index }: Token): Term[] {
  const line = lines[lineIndex];
  if (hasWord(line.text.slice(0, index))) {
    return listPrecedingTerms(line, index);
  }
  const lineAbove = findLineAbove(lines, lineIndex);
  return lineAbove ? listPrecedingTerms(lineAbove) : [];
}

/** Returns the value of each field whose label has one of `concepts`, beside the label or below it. */
export function findFieldValues(lines: readonly Line[], ...concepts: readonly Concept[]): Token[] {
  return lines.flatMap((line) => {
    const separator = /: *| {2}/.exec(line.text);
    const label = slicePhrase(line, 0, separator?.index);
    const isMatch =
      isLabel(label) &&
      includesConcept(label.terms, ...concepts) &&
      !includesConcept(label.terms, 'number', 'otherNumber', 'dateOrTime', 'booking', 'total');
    const valueIndex = separator ? separator.index + separator[0].length : Infinity;
    const [valueLine, index] =
      valueIndex < line.text.length ? [line, valueIndex] : [lines.at(line.lineIndex + 1), 0];
    if (!isMatch || !valueLine?.text || (valueLine !== line && /^[^\d]*:/.test(valueLine.text))) {
      return [];
    }
    const { lineIndex, text } = valueLine;
    return [{ lineIndex, index, endIndex: text.length, value: text.slice(index) }];
  });
}
