import type { ExtractedBooking } from '../../booking-reader.ts';
import { hasConcept, type Term } from '../../vocabulary/find-terms.ts';
import type { Concept } from '../../vocabulary/vocabulary.ts';
import {
  findTokens,
  isOverlapping,
  type Line,
  type Phrase,
  type Token,
} from '../document/document.ts';
import {
  findFieldValues,
  findLineAbove,
  findLineBelow,
  getPhrase,
  hasOnlyTerms,
  includesConcept,
  isLabel,
  listLabelTerms,
  listPrecedingTerms,
  UNRELATED_LABELS,
} from '../document/labels.ts';
import { findBest, sumWeights } from '../find-best.ts';
import { findNames } from './find-names.ts';

/** A phrase with one of these is about the booking, and does not name what was booked. */
const BOILERPLATE: readonly Concept[] = [
  ...(['code', 'booking', 'order', 'ticket', 'confirmed', 'cancelled', 'cancellation'] as const),
  ...(['salutation', 'checkIn', 'checkOut', 'pickUp', 'dropOff', 'total', 'issue'] as const),
];
/** A part of a line between separators. */
const SEGMENT = /(?<=^|: | {2}| [-–—·•] )(?! )(?:(?!: | {2}| [-–—·•] ).)+/g;
const HEADING = /^(?=.*\p{Lu})[\p{L}"“«](?:[^\s!?]+ ){0,9}[^\s!?]*[^\s.,:!?]$/u;
const POSTAL_CODE = /\b\d{4,5}(?:-\d{3}| ?[A-Z]{2})? \p{Lu}|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b/u;
const HOUSE_NUMBER = /^\d{1,5}\w?,? \p{L}|\p{L}\.?,? \d{1,4}\w?(?:,(?!\d)|$)/u;
/** One word with an inner capital or a domain ending, as the name of a booking site is. */
const SITE_NAME = /^\p{L}+(?:\p{Ll}\p{Lu}\p{L}+|(?:\.\p{Ll}{2,})+)$/u;
const AMOUNT_OR_NUMBER = /\d{3}|\d[.,]\d|\d\p{L}|\p{Sc}|\b(?:EUR|GBP|USD|CHF)\b/u;
const MAX_SEARCHED_LINES = 60;
const MAX_ADDRESS_LENGTH = 120;

function isAddress({ text, terms }: Phrase): boolean {
  return (
    text.length <= MAX_ADDRESS_LENGTH &&
    HOUSE_NUMBER.test(text) &&
    !includesConcept(terms, ...BOILERPLATE, 'nights', 'person', 'coach') &&
    (includesConcept(terms, 'street') ||
      POSTAL_CODE.test(text) ||
      /^[\p{L} .-]+ \d+\w?, \p{Lu}\D+(?:\d{4,5})?$/u.test(text))
  );
}

/** Finds a labelled address, or a line that looks like one, with the town that follows it. */
function findAddress(lines: readonly Line[]): string | undefined {
  const token =
    findFieldValues(lines, 'address').find(({ value }) => /\p{L}{3}/u.test(value)) ??
    lines
      .flatMap((line) => findTokens(line, SEGMENT))
      .find((segment) => isAddress(getPhrase(lines, segment)));
  if (!token) {
    return undefined;
  }
  const nextSegment = findTokens(lines[token.lineIndex], SEGMENT).find(
    ({ index }) => index > token.endIndex,
  );
  const nextLine = lines.at(token.lineIndex + 1);
  const town = [nextSegment?.value, nextLine?.values.length === 0 ? nextLine.text : undefined].find(
    (text) => text && !text.includes(':') && POSTAL_CODE.test(text),
  );
  const address = token.value.replace(/\.$/, '').replaceAll('  ', ', ');
  return town ? `${address}, ${town}` : address;
}

function listHeadings(lines: readonly Line[], line: Line): Token[] {
  const lineAbove = findLineAbove(lines, line.lineIndex);
  const isFieldValue =
    lineAbove && isLabel(lineAbove) && includesConcept(lineAbove.terms, 'person', 'number');
  return [...findTokens(line, /^(?:\S+ )*\S+$/g), ...findTokens(line, SEGMENT)].filter(
    (segment) => {
      const phrase = getPhrase(lines, segment);
      const labelTerms = listPrecedingTerms(line, segment.index);
      return (
        !isFieldValue &&
        HEADING.test(segment.value) &&
        !AMOUNT_OR_NUMBER.test(segment.value) &&
        !hasOnlyTerms({ ...phrase, text: phrase.text.replace(/\d/g, ' ') }) &&
        !isAddress(phrase) &&
        !phrase.terms.some(({ index, endIndex }) => index === 0 && phrase.text[endIndex] === ':') &&
        !includesConcept(phrase.terms, ...BOILERPLATE, 'person') &&
        !includesConcept(labelTerms, 'person', 'otherField', 'address', 'venue', 'seat')
      );
    },
  );
}

/** German capitalises the noun in "Aufenthalt im Hotel Adler", which is not part of the name. */
function introducesVenue({ terms }: Line, term: Term): boolean {
  const nextTerm = terms.find(({ index }) => index === term.endIndex + 1);
  return (
    hasConcept(term, 'stay', 'meal') &&
    !hasConcept(term, 'title') &&
    hasConcept(nextTerm, 'atVenue')
  );
}

function listInlineNames(line: Line): Token[] {
  return findNames(
    line,
    line.terms.filter(
      (term) => hasConcept(term, ...BOILERPLATE, 'person') || introducesVenue(line, term),
    ),
  );
}

/** Finds the name of the hotel, restaurant or tour. `kind` is the concept of such names. */
function findTitle(lines: readonly Line[], kind: Concept): string | undefined {
  const field = findFieldValues(lines, 'title').find(
    (token) =>
      !isOverlapping(token, lines[token.lineIndex].values) &&
      /^[^\d]/.test(token.value) &&
      !includesConcept(listLabelTerms(lines, token), 'address', 'pickUp', 'venue', 'nonName') &&
      !includesConcept(listLabelTerms(lines, token), kind === 'stay' ? 'meal' : 'stay'),
  );
  if (field) {
    return field.value.split(/ {2}|, (?=.*\d)/)[0];
  }
  const searchedLines = lines.slice(0, MAX_SEARCHED_LINES);
  const text = searchedLines.map((line) => line.text.toLowerCase()).join('\n');
  const headings = searchedLines.flatMap((line) => listHeadings(lines, line));
  const isIntroduced = (token: Token): boolean => {
    const line = lines[token.lineIndex];
    const terms = listPrecedingTerms(line, token.index).slice(0, 2);
    return (
      includesConcept(terms, 'atVenue') &&
      includesConcept(line.terms, kind, 'booking', 'confirmed', 'salutation')
    );
  };
  const hasKindTerm = (token: Token): boolean =>
    getPhrase(lines, token).terms.some(
      (term) => hasConcept(term, kind) && !hasConcept(term, 'venue'),
    );
  const names = searchedLines
    .flatMap(listInlineNames)
    .filter((token) => !hasOnlyTerms(getPhrase(lines, token)))
    .filter((token) => isIntroduced(token) || hasKindTerm(token) || isSubject(lines, token));
  // Below the dates, "Hotel" more often starts the small print than a name.
  const lastDateLineIndex = lines.findLastIndex(({ values }) =>
    values.some(
      ({ isNearTrip, label }) => isNearTrip && !(label && UNRELATED_LABELS.includes(label)),
    ),
  );
  return findBest([...headings, ...names], (token) => {
    const isWholeLine = token.value === lines[token.lineIndex].text;
    const lineBelow = isWholeLine ? findLineBelow(lines, token.lineIndex) : undefined;
    return sumWeights(
      [hasKindTerm(token), token.lineIndex > lastDateLineIndex && lastDateLineIndex >= 0 ? 0.5 : 3],
      [isIntroduced(token) || isSubject(lines, token), isIntroduced(token) ? 4 : 3],
      [headings.includes(token), token.lineIndex === 0 ? 2.5 : 1],
      [lineBelow && isAddress(lineBelow), 3],
      [SITE_NAME.test(token.value), -2],
      [text.split(token.value.toLowerCase()).length > 2, 0.5],
      [token.value.includes(' '), 1],
      [kind === 'activity' && includesConcept(getPhrase(lines, token).terms, 'venue'), -1.5],
      [true, -0.1 * token.lineIndex],
    );
  })?.value;
}

/** Matches the name in "Casa Azul is booked" and "Juniper & Salt has you down". */
function isSubject(lines: readonly Line[], { lineIndex, endIndex }: Token): boolean {
  const term = lines[lineIndex].terms.find(({ index }) => index === endIndex + 1);
  return hasConcept(term, 'confirmed');
}

export function findVenue(
  lines: readonly Line[],
  kind: Concept,
): Pick<ExtractedBooking, 'name' | 'venueName' | 'address'> {
  const venueHeading = lines
    .slice(0, kind === 'activity' ? MAX_SEARCHED_LINES : 0)
    .flatMap((line) => listHeadings(lines, line))
    .find((token) => includesConcept(getPhrase(lines, token).terms, 'venue'));
  const venue = (findFieldValues(lines, 'venue').at(0) ?? venueHeading)?.value;
  const address = findAddress(lines);
  return {
    name: findTitle(lines, kind),
    venueName: kind === 'activity' ? venue?.split(/,|\.$/)[0] : undefined,
    address: venue?.includes(',') ? venue : address,
  };
}
