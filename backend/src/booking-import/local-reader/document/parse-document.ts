import { findDates } from '../../text/find-dates.ts';
import { findTerms, hasConcept } from '../../vocabulary/find-terms.ts';
import type { Concept } from '../../vocabulary/vocabulary.ts';
import { checkDate } from './check-date.ts';
import {
  compareTokens,
  isOverlapping,
  type BookingDocument,
  type Line,
  type ReadContext,
  type ScheduleValue,
} from './document.ts';
import { findLineTimes } from './find-line-times.ts';
import { expandDayRange, findRelativeDates } from './find-worded-dates.ts';
import { flattenTables } from './flatten-tables.ts';
import { labelValues } from './label-values.ts';
import { includesConcept, UNRELATED_LABELS } from './labels.ts';
import { removeNoise } from './remove-noise.ts';
import { splitSentences } from './split-sentences.ts';

const MAX_PREVIOUS_SCHEDULE_LINES = 12;

/** The dates are found in the whole text, because one date can settle the order of another. */
function createLines(texts: readonly string[], { language }: ReadContext): Line[] {
  // A full stop between the lines keeps a date from taking its year from the next line.
  const separator = ' .\n';
  const dates = findDates(texts.join(separator));
  let offset = 0;
  let dateIndex = 0;
  return texts.map((text, lineIndex) => {
    const values: ScheduleValue[] = [];
    while (dateIndex < dates.length && dates[dateIndex].index < offset + text.length) {
      const { date, isOrderAmbiguous, index, endIndex } = dates[dateIndex++];
      const range = { index: index - offset, endIndex: endIndex - offset };
      values.push({ ...range, kind: 'date', lineIndex, value: date, isOrderAmbiguous });
    }
    offset += text.length + separator.length;
    return { text, lineIndex, values, terms: findTerms(text, language) };
  });
}

function addValues(lines: readonly Line[], context: ReadContext): void {
  const hasDate = lines.some(({ values }) => values.length > 0);
  for (const line of lines) {
    const dates = (hasDate ? expandDayRange : findRelativeDates)(line, context.language);
    line.values = dates.map((date) => checkDate(date, line.text, context));
    line.values = [...line.values, ...findLineTimes(lines, line)].sort(compareTokens);
    line.terms = line.terms.filter((term) => !isOverlapping(term, line.values));
  }
  labelValues(lines);
}

function startsWithConcept({ terms }: Line, concept: Concept): boolean {
  const term = terms.find((candidate) => !hasConcept(candidate, 'salutation'));
  return terms[0]?.index === 0 && hasConcept(term, concept);
}

/** Empties the lines of a schedule change from "Original flight" up to "New flight". */
function removePreviousSchedule(lines: readonly Line[]): Line[] {
  const startIndex = lines.findIndex(
    (line) => startsWithConcept(line, 'previous') || includesConcept(line.terms, 'cancelled'),
  );
  const lineCount = lines
    .slice(startIndex, startIndex + MAX_PREVIOUS_SCHEDULE_LINES)
    .findLastIndex(
      (line) => startsWithConcept(line, 'current') || includesConcept(line.terms, 'rebooked'),
    );
  const isPrevious = ({ lineIndex, terms }: Line): boolean =>
    startIndex >= 0 &&
    lineIndex >= startIndex &&
    lineIndex < startIndex + lineCount &&
    !includesConcept(terms, 'current', 'rebooked');
  const hasCode = ({ terms }: Line): boolean => includesConcept(terms, 'code', 'booking');
  return lines.map((line) =>
    isPrevious(line)
      ? { ...line, values: [], ...(!hasCode(line) && { text: '', terms: [] }) }
      : line,
  );
}

/** "Booking date" is the date of a table in some confirmations, which then have no other date. */
function listRelevantValues(lines: readonly Line[]): ScheduleValue[] {
  const values = lines.flatMap((line) => line.values);
  const isRelevant = ({ kind, label }: ScheduleValue): boolean =>
    !label || !UNRELATED_LABELS.includes(label) || (label === 'hours' && kind === 'date');
  const hasDate = values.some((value) => value.kind === 'date' && isRelevant(value));
  const issueDate = values.findLast(({ label, isNearTrip }) => label === 'issue' && isNearTrip);
  return values.flatMap((value): ScheduleValue[] => {
    if (!hasDate && value.lineIndex === issueDate?.lineIndex) {
      return [{ ...value, label: undefined, warning: { code: 'uncertain_date' } }];
    }
    return isRelevant(value) ? [value] : [];
  });
}

/** Makes a document of `sourceLines`, which may be a section of another document. */
export function createDocument(
  sourceLines: readonly Line[],
  context: ReadContext,
): BookingDocument {
  const lines = sourceLines.map((line, lineIndex) => ({
    ...line,
    lineIndex,
    values: line.values.map((value) => ({ ...value, lineIndex })),
  }));
  const values = listRelevantValues(lines);
  return {
    language: context.language,
    trip: context.trip,
    lines,
    dates: values.filter(({ kind }) => kind === 'date'),
    times: values.filter(({ kind }) => kind === 'time'),
  };
}

/** Splits normalised text into lines, and finds their terms and their labelled dates and times. */
export function parseDocument(text: string, context: ReadContext): BookingDocument {
  const { language } = context;
  const texts = splitSentences(flattenTables(removeNoise(text), language), language);
  const lines = createLines(texts, context);
  addValues(lines, context);
  return createDocument(removePreviousSchedule(lines), context);
}
