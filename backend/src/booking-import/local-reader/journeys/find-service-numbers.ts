import { hasConcept } from '../../vocabulary/find-terms.ts';
import { findTokens, isOverlapping, type Line, type Token } from '../document/document.ts';
import {
  FIELD_LABELS,
  findLineAbove,
  FUNCTION_WORDS,
  isLabel,
  listLabelTerms,
  listPrecedingTerms,
} from '../document/labels.ts';

const FLIGHT_NUMBER =
  /(?<![\p{L}\d/.-])(?:[A-Z]{2} ?-?|[A-Z]\d ?|\d[A-Z] ?|[A-Z]{3}(?=\d{3}))\d{1,4}(?![\p{L}\d]|[:.,/-]\d)/giu;
/** A category and a number, as in "ICE 505" and "Frecciarossa 9520", or a number alone. */
const GROUND_NUMBER =
  /(?<![\p{L}\d/.-])(?:(?:[A-Z]{2,12} ){0,2}|\p{Lu}\p{Ll}{3,} )[A-Z]{0,3}\d{1,5}[A-Z]?(?![\p{L}\d]|[:.,/-]\d)/gu;
const AIRCRAFT_OR_AMOUNT = /^(?:[ABE]\d{2,3}|[A-Z]\d\d|(?:EUR|GBP|USD|CHF) ?\d+)$/;
/** In "board the train 2 minutes before departure", the number is not the train's. */
const MINUTES_AFTER = /^ min(?:s|ut\w+)?\b/i;

/** Returns undefined for a token that has no label, and else whether the label is a service's. */
function hasServiceLabel(lines: readonly Line[], token: Token): boolean | undefined {
  const lineAbove = findLineAbove(lines, token.lineIndex);
  if (token.index === 0 && !(lineAbove && isLabel(lineAbove))) {
    return undefined;
  }
  const label = listLabelTerms(lines, token).find((term) => !hasConcept(term, 'number', 'filler'));
  if (hasConcept(label, 'service')) {
    return true;
  }
  const isOtherLabel =
    hasConcept(label, 'seat', 'coach', 'platform', 'code', 'otherNumber') ||
    (token.index > 0 && hasConcept(label, 'booking', 'order', 'ticket', 'otherField', 'total'));
  return isOtherLabel ? false : undefined;
}

/** A number alone names no vehicle, so "Bus: 50" gives "Bus 50". */
function addVehicleName(line: Line, token: Token): Token {
  const label = listPrecedingTerms(line, token.index).at(0);
  return label && hasConcept(label, 'ground') && /^\d+$/.test(token.value)
    ? { ...token, value: `${line.text.slice(label.index, label.endIndex)} ${token.value}` }
    : token;
}

function listLineNumbers(lines: readonly Line[], line: Line, isFlight: boolean): Token[] {
  const tokens = findTokens(line, isFlight ? FLIGHT_NUMBER : GROUND_NUMBER).filter(
    ({ endIndex }) => !MINUTES_AFTER.test(line.text.slice(endIndex)),
  );
  return tokens.flatMap((token) => {
    const terms = line.terms.filter((term) => isOverlapping(term, [token]));
    const isLabeled = hasServiceLabel(lines, token);
    if (!isFlight && terms.some((term) => hasConcept(term, 'service'))) {
      return [token];
    }
    const isOtherField = terms.some((term) =>
      isFlight
        ? hasConcept(term, 'number', ...FUNCTION_WORDS) && !/^[A-Z]{2} ?\d{3}/.test(token.value)
        : hasConcept(term, ...FIELD_LABELS),
    );
    const isDistinctive = isFlight
      ? /^[A-Z\d]{2,3}[ -]?\d{2,}$/.test(token.value)
      : /^[A-Z]{2}.*\d\d/.test(token.value) ||
        terms.some((term) => hasConcept(term, 'ground') && !hasConcept(term, 'stop'));
    return !isOtherField && (isLabeled ?? (isDistinctive && !AIRCRAFT_OR_AMOUNT.test(token.value)))
      ? [addVehicleName(line, token)]
      : [];
  });
}

/** Finds flight numbers, or the numbers of trains, buses and ferries. */
export function findServiceNumbers(lines: readonly Line[], isFlight: boolean): Token[] {
  return lines.flatMap((line) => listLineNumbers(lines, line, isFlight));
}
