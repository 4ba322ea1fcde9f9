import type { TripDates } from './booking-reader.ts';
import type { Line } from './local-reader/document/document.ts';
import { FIELD_LABELS, includesConcept } from './local-reader/document/labels.ts';
import { parseDocument } from './local-reader/document/parse-document.ts';
import { findCodes, isLabeledCode } from './local-reader/fields/find-codes.ts';
import { isCancellation } from './local-reader/fields/find-status.ts';
import { readBoardingPassBarcodes } from './structured/read-boarding-pass-barcode.ts';
import { normalizeCharacters, normalizeText } from './text/normalize-text.ts';
import { detectLanguage, hasConcept } from './vocabulary/find-terms.ts';

/** A typed message has fewer lines. */
const MIN_DOCUMENT_LINES = 4;
const SENTENCE_END = /(?<=[.!?]) |\n/;
const QUESTION =
  /\?$|\b(?:wonder(?:ing)?|not sure|(?:no|any) idea|don['’]t know) (?:if|whether)\b/i;
/** A question without its mark, or an instruction other than "add this". */
const REQUEST =
  /^(?:please |pls )?(?:has|have|is|are|was|were|do|does|did|can|could|will|would|should|what|when|where|which|why|how|move|cancel|remove|delete|change|update|set|swap|reschedule|plan|find|suggest|tell|remind|check(?![ -](?:in|out)\b))\b(?! you add)/i;

/** Returns `text` without what it asks of the guide. In a long text, an instruction is the sender's. */
function removeRequests(text: string, isLong: boolean): string {
  const requests = text
    .split(SENTENCE_END)
    .filter((sentence) => QUESTION.test(sentence) || (!isLong && REQUEST.test(sentence)));
  return requests.reduce((rest, request) => rest.replace(request, ''), text);
}

/** Matches "your booking", which a provider writes and a traveller does not. */
function addressesCustomer({ text, terms }: Line): boolean {
  return terms.some(
    (term, index) =>
      hasConcept(term, 'salutation') &&
      hasConcept(terms.at(index + 1), 'booking', 'code') &&
      text.slice(term.endIndex, terms[index + 1].index) === ' ',
  );
}

function hasConfirmationContent(text: string, trip: TripDates): boolean {
  const isLong = text.split(/\n+/).length >= MIN_DOCUMENT_LINES;
  const statements = removeRequests(text, isLong);
  if (statements.trim() === '') {
    return false;
  }
  const { lines } = parseDocument(statements, { language: detectLanguage(text), trip });
  const terms = lines.flatMap((line) => line.terms);
  const valueCount = lines.flatMap(({ values }) => values).length;
  const codes = findCodes(lines);
  const hasBookingTerm = includesConcept(terms, 'confirmed', 'booking', 'ticket');
  if (codes.some(isLabeledCode)) {
    return isLong || valueCount > 0 || isCancellation(lines) || lines.some(addressesCustomer);
  }
  // Travellers write "my" and "I", whereas a confirmation is addressed to them.
  const isFirstPerson = /\b(?:I(?:['’]\w+| have| booked| want)|[Mm]y|[Ww]e booked)\b/.test(text);
  const fieldCount = lines.filter(
    (line) =>
      line.terms[0]?.index === 0 && includesConcept(line.terms.slice(0, 1), ...FIELD_LABELS),
  ).length;
  const isAddressed =
    includesConcept(terms, 'confirmed') &&
    includesConcept(
      terms.filter(({ key }) => key !== 'please'),
      'salutation',
    );
  return (
    valueCount > 1 &&
    (codes.length > 0 ||
      (hasBookingTerm && !isFirstPerson && (isAddressed || fieldCount >= MIN_DOCUMENT_LINES)))
  );
}

/** Tells a pasted confirmation from a message to the guide, which may mention a booking. */
export function isConfirmationText(message: string, trip: TripDates): boolean {
  const text = normalizeText(message);
  return (
    /^BEGIN:VCALENDAR|schema\.org/i.test(text) ||
    readBoardingPassBarcodes(normalizeCharacters(message), trip).length > 0 ||
    hasConfirmationContent(text, trip)
  );
}
