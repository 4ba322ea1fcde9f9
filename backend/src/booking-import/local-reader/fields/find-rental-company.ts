import { hasConcept } from '../../vocabulary/find-terms.ts';
import type { Line, Token } from '../document/document.ts';
import {
  findFieldValues,
  hasWord,
  includesConcept,
  listPrecedingTerms,
} from '../document/labels.ts';
import { findNames } from './find-names.ts';

/** Finds the name in "Thanks for choosing Summit Rent A Car". */
function listIntroducedNames(line: Line): Token[] {
  return findNames(line, []).filter(({ index }) =>
    hasConcept(listPrecedingTerms(line, index).at(0), 'provider'),
  );
}

/** Finds the name in a heading such as "Summit", "Summit car hire" or "Your Summit booking". */
function findHeadingName(heading: Line): Token | undefined {
  const { text, terms } = heading;
  const name = findNames(heading, terms).at(0);
  if (!name || includesConcept(terms, 'carModel', 'stop', 'person')) {
    return undefined;
  }
  const previousTerm = listPrecedingTerms(heading, name.index).at(0);
  const isLeading =
    !hasWord(text.slice(0, name.index)) || hasConcept(previousTerm, 'salutation', 'nonName');
  const isBeforeTopic = terms.some(
    (term) => term.index > name.index && hasConcept(term, 'booking', 'car', 'carHint'),
  );
  return name.value === text || (isLeading && isBeforeTopic && !/[,!]/.test(text))
    ? name
    : undefined;
}

/** Returns undefined unless the text marks a name as the company's, since most of its names are not. */
export function findRentalCompany(lines: readonly Line[]): string | undefined {
  const token =
    findFieldValues(lines, 'provider').at(0) ??
    lines.flatMap(listIntroducedNames).at(0) ??
    findHeadingName(lines[0]);
  return token?.value.split(/,| {2}/)[0];
}
