import { hasConcept } from '../vocabulary/find-terms.ts';
import type { BookingDocument, Line } from './document/document.ts';
import { createDocument } from './document/parse-document.ts';
import { BOOKING_KINDS, type BookingKind } from './score-kinds.ts';

interface Section {
  section: BookingDocument;
  /** Undefined for a document that is not split. */
  kind?: BookingKind;
}

const MAX_HEADING_LENGTH = 80;
const MAX_HEADING_COUNT = 16;

/** Returns the kind that a line such as "Your hotel" or "Car hire: Faro" starts with. */
function findHeadingKind({ text, terms }: Line): BookingKind | undefined {
  const term = terms.find(
    (candidate) => !hasConcept(candidate, 'salutation', 'outbound', 'inbound'),
  );
  const isLeading =
    term && !/\p{L}{9}|\p{L} \p{L}+ /u.test(text.slice(0, term.index)) && terms[0].index <= 3;
  return isLeading &&
    text.length <= MAX_HEADING_LENGTH &&
    !text.endsWith('.') &&
    !hasConcept(term, 'nights')
    ? BOOKING_KINDS.find((kind) => hasConcept(term, kind))
    : undefined;
}

/**
 * Splits a package, such as a flight with a hotel, at the headings that start a paragraph. A part is
 * a section only if `hasBooking` holds for it, and the legs of one journey stay together.
 */
export function splitSections(
  document: BookingDocument,
  hasBooking: (section: BookingDocument, kind: BookingKind) => boolean,
): Section[] {
  const { lines } = document;
  const headings = lines.flatMap((line) => {
    const isTitleField =
      hasConcept(line.terms.at(0), 'title') && line.text[line.terms[0].endIndex] === ':';
    const kind = (isTitleField || !lines[line.lineIndex - 1]?.text) && findHeadingKind(line);
    return kind ? [{ kind, lineIndex: line.lineIndex }] : [];
  });
  const sliceAt = (starts: typeof headings, index: number): BookingDocument =>
    createDocument(lines.slice(starts[index].lineIndex, starts[index + 1]?.lineIndex), document);
  const starts = (headings.length > 1 ? headings.slice(0, MAX_HEADING_COUNT) : [])
    .filter(({ kind }, index) => hasBooking(sliceAt(headings, index), kind))
    .filter(
      ({ kind }, index, all) =>
        kind !== all[index - 1]?.kind || (kind !== 'flight' && kind !== 'ground'),
    );
  return starts.length > 1
    ? starts.map(({ kind }, index) => ({ kind, section: sliceAt(starts, index) }))
    : [{ section: document }];
}
