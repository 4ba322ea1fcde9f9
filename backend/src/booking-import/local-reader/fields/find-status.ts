import { hasConcept } from '../../vocabulary/find-terms.ts';
import type { Line } from '../document/document.ts';
import { includesConcept, listPrecedingTerms, slicePhrase } from '../document/labels.ts';

/** Tells "has been cancelled" from a question, and from a policy such as "if cancelled after 1 May". */
function statesCancellation(line: Line): boolean {
  const term = line.terms.find((candidate) => hasConcept(candidate, 'cancelled'));
  if (!term || line.text.endsWith('?')) {
    return false;
  }
  const nextTerm = line.terms.find(({ index }) => index === term.endIndex + 1);
  return (
    !includesConcept(slicePhrase(line, 0, term.index).terms, 'condition') &&
    !includesConcept(listPrecedingTerms(line, term.index).slice(0, 2), 'negation') &&
    !hasConcept(nextTerm, 'relativeTo', 'negation')
  );
}

/** After "Your booking is confirmed", a sentence about cancelling is part of the policy. */
export function isCancellation(lines: readonly Line[]): boolean {
  const statusLine = lines.find(
    (line) => statesCancellation(line) || includesConcept(line.terms, 'confirmed'),
  );
  return (
    statusLine !== undefined &&
    statesCancellation(statusLine) &&
    !lines.some(
      ({ terms }) => includesConcept(terms, 'rebooked') && !includesConcept(terms, 'condition'),
    )
  );
}

/** Tells a confirmation without a labelled code from an advertisement or a note. */
export function hasBookingWording(lines: readonly Line[], hasUnlabeledCode = false): boolean {
  const terms = lines.flatMap((line) => line.terms);
  return (
    (hasUnlabeledCode ||
      includesConcept(
        terms,
        'confirmed',
        'booking',
        'ticket',
        'seat',
        'checkOut',
        'preparation',
      )) &&
    !includesConcept(terms, 'offer')
  );
}
