import { hasConcept } from '../../vocabulary/find-terms.ts';
import type { Phrase } from '../document/document.ts';

const LABELS = ['seat', 'row', 'coach'] as const;

/** Returns the text of `phrase` with these labels in English, for `findSeats` and `findCoach`. */
export function translateSeatLabels({ text, terms }: Phrase): string {
  return terms.reduceRight((result, term) => {
    const label = LABELS.find((concept) => hasConcept(term, concept));
    return label ? result.slice(0, term.index) + label + result.slice(term.endIndex) : result;
  }, text);
}
