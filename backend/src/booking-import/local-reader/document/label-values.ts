import { hasConcept, type Term } from '../../vocabulary/find-terms.ts';
import type { Concept } from '../../vocabulary/vocabulary.ts';
import type { Line, Phrase, ScheduleValue } from './document.ts';
import {
  findLineAbove,
  FUNCTION_WORDS,
  hasOnlyFunctionWords,
  hasOnlyTerms,
  hasWord,
  includesConcept,
  isLabel,
  listLabelTerms,
  listPrecedingTerms,
  SCHEDULE_LABELS,
  slicePhrase,
  UNRELATED_LABELS,
} from './labels.ts';

type Labeling = Pick<ScheduleValue, 'label' | 'isLabelInherited' | 'isRangeEnd'>;

/** These apply to the rest of their sentence, and the other labels to one date and one time. */
const SENTENCE_LABELS: readonly (Concept | undefined)[] = ['cancellation', 'unrelated', 'hours'];
/** These apply only to a value that follows closely. */
const LOCAL_LABELS: readonly (Concept | undefined)[] = ['preparation', ...UNRELATED_LABELS];
const DEADLINE_WORDS: readonly Concept[] = ['until', 'relativeTo', 'from'];
/** A heading such as "Pick-up and drop-off" labels neither. */
const BOTH_ENDS: readonly Concept[][] = [
  ['departure', 'arrival'],
  ['checkIn', 'checkOut'],
  ['pickUp', 'dropOff'],
  ['pickUp', 'inbound'],
];
const MAX_LOCAL_LABEL_DISTANCE = 45;
const MAX_HEADING_DISTANCE_LINES = 4;
const MAX_HEADING_LENGTH = 40;
const MAX_STACKED_LINES = 8;

/** In "2 hours before your departure", "departure" labels nothing. */
function isReferencePoint(phrase: Phrase, { index }: Term): boolean {
  const term = listPrecedingTerms(phrase, index).find(
    (candidate) => hasConcept(candidate, 'relativeTo') || !hasConcept(candidate, 'filler'),
  );
  return hasConcept(term, 'relativeTo');
}

/** "Was" and "booked" are labels only directly before a value, and "2 hours" is none. */
function isApplicable(phrase: Phrase, term: Term, label: Concept): boolean {
  const isAdjacent = listPrecedingTerms(phrase).includes(term);
  const previousTerm = listPrecedingTerms(phrase, term.index).at(0);
  const rest = slicePhrase(phrase, term.endIndex);
  switch (label) {
    case 'previous':
    case 'duration':
      return isAdjacent;
    case 'hours':
      return !/\d $/.test(phrase.text.slice(0, term.index));
    case 'issue':
      return hasConcept(term, 'confirmed')
        ? isAdjacent
        : rest.text.length <= MAX_LOCAL_LABEL_DISTANCE && !includesConcept(rest.terms, 'confirmed');
    case 'start':
    case 'end':
      // "Boarding starts" is about boarding.
      return !hasConcept(previousTerm, 'preparation', 'checkIn', 'checkOut', ...UNRELATED_LABELS);
    default:
      return true;
  }
}

/** Returns the labels in `phrase` that can apply to a value after it, in order. */
function listLabels(phrase: Phrase): Concept[] {
  return phrase.terms.flatMap((term) => {
    const label = SCHEDULE_LABELS.find((concept) => term.concepts.has(concept));
    return label && isApplicable(phrase, term, label) && !isReferencePoint(phrase, term)
      ? [label]
      : [];
  });
}

/** "Original departure" is a previous value; otherwise the last label is the nearest. */
function findLabel(phrase: Phrase): Concept | undefined {
  const labels = listLabels(phrase);
  return labels.includes('previous') ? 'previous' : labels.at(-1);
}

function isRangeSeparator(gap: Phrase): boolean {
  return (
    hasOnlyFunctionWords(gap) && (/[-–—→>]/.test(gap.text) || includesConcept(gap.terms, 'until'))
  );
}

/** Pairs a list of labels with a list of values, as in "Check-in / check-out: 15:00 / 11:00". */
function findListedLabel(
  lines: readonly Line[],
  line: Line,
  value: ScheduleValue,
): Labeling | undefined {
  const prefix = slicePhrase(line, 0, line.values[0].index);
  const header = hasWord(prefix.text) ? prefix : findLineAbove(lines, line.lineIndex);
  const labels = header && isLabel(header) ? [...new Set(listLabels(header))] : [];
  const peers = line.values.filter(({ kind }) => kind === value.kind);
  const isList =
    labels.length > 1 && labels.length === peers.length && !labels.includes('outbound');
  return isList && labels[0] !== 'inbound' ? { label: labels[peers.indexOf(value)] } : undefined;
}

/** Reads a line in which each label follows its time, as in "19:00 doors, 20:00 show". */
function findTrailingLabel(line: Line, value: ScheduleValue): Labeling | undefined {
  const findLabelAfter = ({ endIndex }: ScheduleValue): Concept | undefined => {
    const rest = slicePhrase(line, endIndex);
    const [term] = rest.terms.filter((candidate) => !hasConcept(candidate, ...FUNCTION_WORDS));
    const isAdjacent = term && /^(?: Uhr| uur)?[ :–-]*$/.test(rest.text.slice(0, term.index));
    return isAdjacent && !/^\W*\d/.test(rest.text.slice(term.endIndex).split(/[,·/]/)[0])
      ? findLabel(slicePhrase(rest, 0, term.endIndex))
      : undefined;
  };
  const label =
    !hasWord(line.text.slice(0, line.values[0].index)) &&
    findLabelAfter(line.values[line.values.length - 1]) &&
    findLabelAfter(value);
  return label && value.kind === 'time' && !UNRELATED_LABELS.includes(label)
    ? { label }
    : undefined;
}

function isScheduleLabel(line: Line | undefined): boolean {
  return (
    line !== undefined &&
    isLabel(line) &&
    includesConcept(line.terms, 'dateOrTime', ...SCHEDULE_LABELS)
  );
}

function isTimeAboveLabel(lines: readonly Line[], lineIndex: number): boolean {
  const { text = '', values = [] } = lines[lineIndex] ?? {};
  const isTime = values.some(
    ({ kind, index, endIndex }) => kind === 'time' && endIndex - index === text.length,
  );
  return isTime && isScheduleLabel(lines[lineIndex + 1]);
}

/** Reads alternating times and labels that start with a time and end with a label. */
function findLabelBelow(lines: readonly Line[], { lineIndex }: Line): Labeling | undefined {
  const findStackEnd = (step: number): number => {
    let index = lineIndex;
    while (
      Math.abs(index - lineIndex) < MAX_STACKED_LINES &&
      isTimeAboveLabel(lines, index + step)
    ) {
      index += step;
    }
    return index;
  };
  const [firstIndex, lastIndex] = [-2, 2].map(findStackEnd);
  const isStack = isTimeAboveLabel(lines, lineIndex) && firstIndex < lastIndex;
  const hasLabelAbove = lines.slice(Math.max(firstIndex - 2, 0), firstIndex).some(isScheduleLabel);
  return isStack && !hasLabelAbove ? { label: findLabel(lines[lineIndex + 1]) } : undefined;
}

/** Continues the label of the value before `value` on its line. */
function findSharedLabel(line: Line, value: ScheduleValue, gap: Phrase): Labeling | undefined {
  const earlierValues = line.values.slice(0, line.values.indexOf(value));
  const { label, isLabelInherited, isRangeEnd } = earlierValues[earlierValues.length - 1];
  const peer = earlierValues.findLast(
    (other) => other.kind === value.kind && other.label === label,
  );
  const isAfterPeer = peer === earlierValues.at(-1);
  const isSecondOfRange =
    value.isRangeEnd ||
    (peer && (isRangeEnd && !isAfterPeer ? !peer.isRangeEnd : isRangeSeparator(gap)));
  if (isSecondOfRange) {
    // "Moved from 06:00 to 07:25" is no range.
    return label === 'previous' ? {} : { label, isLabelInherited, isRangeEnd: true };
  }
  const isShared =
    SENTENCE_LABELS.includes(label) ||
    (!peer && (hasOnlyFunctionWords(gap) || !LOCAL_LABELS.includes(label)));
  return label && isShared ? { label, isLabelInherited } : undefined;
}

/** "Free cancellation" above a date is a deadline's label only with a word such as "until". */
function isLocalLabelAbove(label: Concept, heading: Line, line: Line): boolean {
  const prefix = slicePhrase(line, 0, line.values[0].index);
  const hasDeadline = includesConcept([...heading.terms, ...prefix.terms], ...DEADLINE_WORDS);
  return (
    (isLabel(heading) || heading.text.endsWith(':')) &&
    (label === 'cancellation' ? hasDeadline : hasOnlyFunctionWords(prefix))
  );
}

/** Finds the label in a heading above `value`, or that of a date or a time which `value` completes. */
function findLabelAbove(
  lines: readonly Line[],
  line: Line,
  value: ScheduleValue,
): Labeling | undefined {
  const nearestIndex = findLineAbove(lines, line.lineIndex)?.lineIndex ?? -1;
  const isAfterEmptyLine = nearestIndex < line.lineIndex - 1;
  const linesAbove = lines.slice(
    Math.max(line.lineIndex - MAX_HEADING_DISTANCE_LINES, 0),
    nearestIndex + 1,
  );
  const prefix = slicePhrase(line, 0, value.index);
  // Before the value stands a label that the vocabulary lacks, or a sentence.
  const hasUnknownLabel = /:\s*$|(?: \p{Ll}+){4}/u.test(prefix.text) && !hasOnlyTerms(prefix);
  for (const above of hasUnknownLabel ? [] : linesAbove.reverse()) {
    if (!above.text || /[.!]$/.test(above.text) || (isAfterEmptyLine && !isLabel(above))) {
      return undefined;
    }
    if (above.values.length > 0) {
      const [{ label }] = above.values;
      if (
        label === 'cancellation' &&
        hasOnlyTerms(prefix) &&
        includesConcept(prefix.terms, ...DEADLINE_WORDS)
      ) {
        return { label };
      }
      const isCompleted = above.values.every(
        (other) => other.kind !== value.kind && other.label === label,
      );
      return isCompleted &&
        label &&
        SCHEDULE_LABELS.includes(label) &&
        !LOCAL_LABELS.includes(label)
        ? { label, isLabelInherited: true }
        : undefined;
    }
    const heading = slicePhrase(above, 0, /:| {2}|$/.exec(above.text)?.index);
    const label = heading.text.length <= MAX_HEADING_LENGTH ? findLabel(heading) : undefined;
    if (
      label &&
      BOTH_ENDS.some((ends) => ends.every((end) => includesConcept(heading.terms, end)))
    ) {
      return undefined;
    }
    if (label && LOCAL_LABELS.includes(label)) {
      return above.lineIndex === nearestIndex && isLocalLabelAbove(label, above, line)
        ? { label }
        : undefined;
    }
    if (label) {
      return { label, isLabelInherited: true };
    }
  }
  return undefined;
}

/** French "à" is "at" as well as "until", so only a word of one meaning counts. */
function findGeneralLabel(terms: readonly Term[]): Concept | undefined {
  const term = terms.find((candidate) => !hasConcept(candidate, 'filler', 'atTime'));
  return includesConcept(terms, 'dateOrTime')
    ? 'dateOrTime'
    : (['from', 'until'] as const).find((concept) => hasConcept(term, concept));
}

function findLabeling(lines: readonly Line[], line: Line, valueIndex: number): Labeling {
  const value = line.values[valueIndex];
  const gap = slicePhrase(line, line.values[valueIndex - 1]?.endIndex ?? 0, value.index);
  const terms = gap.terms.filter((term) => value.kind === 'time' || !hasConcept(term, 'hours'));
  const ownLabel = findLabel({ ...gap, terms });
  return (
    findListedLabel(lines, line, value) ??
    findTrailingLabel(line, value) ??
    findLabelBelow(lines, line) ??
    (ownLabel && { label: ownLabel }) ??
    (valueIndex > 0 ? findSharedLabel(line, value, gap) : findLabelAbove(lines, line, value)) ?? {
      label: findGeneralLabel(listLabelTerms(lines, value)),
    }
  );
}

/** Sets the label of each date and time in `lines`, in reading order. */
export function labelValues(lines: readonly Line[]): void {
  for (const line of lines) {
    line.values.forEach((value, index) => Object.assign(value, findLabeling(lines, line, index)));
  }
}
