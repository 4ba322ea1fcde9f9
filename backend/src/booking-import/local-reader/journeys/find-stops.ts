import { hasConcept, type Term } from '../../vocabulary/find-terms.ts';
import { findTokens, isOverlapping, type Line, type Token } from '../document/document.ts';
import {
  FIELD_LABELS,
  findLineAbove,
  FUNCTION_WORDS,
  getPhrase,
  hasOnlyTerms,
  hasWord,
  isLabel,
  slicePhrase,
} from '../document/labels.ts';
import { findNames } from '../fields/find-names.ts';

const AIRPORT_CODE = /(?<![\p{L}\d])[A-Z]{3}(?![\p{L}\d])|(?<=\()[a-z]{3}(?=\))/gu;
const OTHER_ABBREVIATION =
  /^(?:USD|EUR|GBP|CHF|CAD|AUD|BRL|VAT|PNR|REF|DEP|ARR|FLT|SEQ|PDF|UTC|GMT|BST|CET|[ECMP][SD]T|ADT|CHD|INF|MRS|THE|AND|YOU|AIR|VOL|VOO|IDA|VIA|VON|VAN|USA|UAE)$/i;

/** "Plaza" and "Hotel" are labels only before a value. */
function isExcludedTerm({ text }: Line, term: Term): boolean {
  if (hasConcept(term, 'street', 'particle', 'stop', 'title') && !hasConcept(term, 'to', 'start')) {
    return /^(?::| +\d)/.test(text.slice(term.endIndex)) && !hasConcept(term, 'stop');
  }
  return hasConcept(
    term,
    ...FIELD_LABELS,
    ...FUNCTION_WORDS,
    'salutation',
    'nonName',
    'confirmed',
    'cancelled',
    'flight',
    'ground',
  );
}

/** Returns the label of the field in which `token` stands, from before a colon or from above. */
function listFieldTerms(lines: readonly Line[], { lineIndex, index }: Token): Term[] {
  const line = lines[lineIndex];
  const lineAbove = findLineAbove(lines, lineIndex);
  const ownTerms = slicePhrase(line, 0, index).terms;
  return ownTerms.length === 0 && lineAbove && isLabel(lineAbove) ? lineAbove.terms : ownTerms;
}

/** Tells whether the nearest label or preposition before `token` makes it an origin or a destination. */
export function findStopRole(lines: readonly Line[], token: Token): 'start' | 'end' | undefined {
  const { text } = lines[token.lineIndex];
  const terms = listFieldTerms(lines, token);
  const lastTerm = terms.findLast(
    (term) => !hasConcept(term, 'particle') || hasConcept(term, 'from', 'to'),
  );
  const isAdjacent = !/\d|\p{Lu}/u.test(text.slice(lastTerm?.endIndex, token.index));
  const term =
    isAdjacent && hasConcept(lastTerm, 'from', 'to')
      ? lastTerm
      : terms.findLast(
          (other) =>
            hasConcept(
              other,
              'origin',
              'destination',
              'departure',
              'arrival',
              'pickUp',
              'dropOff',
            ) ||
            (other.index === 0 && hasConcept(other, 'from', 'to')),
        );
  return term && (hasConcept(term, 'from', 'origin', 'departure', 'pickUp') ? 'start' : 'end');
}

/** A passenger, a carrier or a vehicle. */
function isOtherName(lines: readonly Line[], token: Token): boolean {
  const line = lines[token.lineIndex];
  const label = listFieldTerms(lines, token).findLast((term) =>
    hasConcept(term, ...FIELD_LABELS, 'from', 'to'),
  );
  const nextTerm = line.terms.find(({ index }) => index === token.endIndex + 1);
  const isCarrier =
    hasConcept(nextTerm, 'flight', 'ground') &&
    !hasConcept(nextTerm, 'service', 'platform', 'coach', 'departure');
  return (
    isCarrier ||
    (line.text[token.endIndex] === ':' &&
      (line.values.length === 0 ||
        getPhrase(lines, token).terms.some((term) => hasConcept(term, ...FIELD_LABELS)))) ||
    (hasConcept(label, 'person', 'provider', 'otherField') &&
      (line.values.length === 0 || !hasWord(line.text.slice(label?.endIndex, token.index))))
  );
}

/** Finds the names that may be stations, ports or airports. */
export function findStops(lines: readonly Line[], otherTokens: readonly Token[]): Token[] {
  return lines
    .flatMap((line) =>
      findNames(line, [
        ...line.terms.filter((term) => isExcludedTerm(line, term)),
        ...otherTokens.filter(({ lineIndex }) => lineIndex === line.lineIndex),
      ]),
    )
    .filter((token) => !hasOnlyTerms(getPhrase(lines, token)))
    .filter((token) => !isOtherName(lines, token));
}

/** In a run of capitals such as "SAN JOSE", three letters are a word. */
function isInUpperCaseName({ text }: Line, { index, endIndex }: Token): boolean {
  return (
    /\p{Lu}{4} $/u.test(text.slice(0, index).replace(/FROM $|DEPART\w* $|ARRIV\w* $/, '')) ||
    /^[ -](?!TERMINAL|DEPART|ARRIV)\p{Lu}{4}/u.test(text.slice(endIndex))
  );
}

export function findAirportCodes(lines: readonly Line[], otherTokens: readonly Token[]): Token[] {
  return lines
    .flatMap((line) =>
      findTokens(line, AIRPORT_CODE).filter(
        (token) =>
          !OTHER_ABBREVIATION.test(token.value) &&
          !isInUpperCaseName(line, token) &&
          !isOverlapping(
            token,
            otherTokens.filter(({ lineIndex }) => lineIndex === line.lineIndex),
          ) &&
          (line.text[token.endIndex] === ')' || !isOtherName(lines, token)),
      ),
    )
    .map((token) => ({ ...token, value: token.value.toUpperCase() }));
}
