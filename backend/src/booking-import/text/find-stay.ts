import type { BookingEndpoint } from '../booking-reader.ts';
import { findDates, getMatchRange, type TextMatch } from './find-dates.ts';
import { findTimes, type TimeMatch } from './find-times.ts';

const CHECK_IN_LABEL = /\bcheck(?:ing)?[ -]?in\b/gi;
const CHECK_OUT_LABEL = /\bcheck(?:ing)?[ -]?out\b/gi;

const MAX_VALUE_DISTANCE = 60;
const WINDOW_SEPARATOR = /^ ?(?:[-–—]|to|until|and) ?$/i;
/** Precedes a label that is part of a policy, as in "If you change your check-in after 28 May". */
const CONDITION = /\b(?:if|unless|should)\b[^.\n]*$/i;
const UNRELATED_TOPIC = /cancel|refund|book|paid|pay|reception|breakfast/i;

/** Returns the first of `values` that follows one of `labels` with no other label between. */
function findLabeledValue<Value extends TextMatch>(
  text: string,
  labels: readonly TextMatch[],
  otherLabel: RegExp,
  values: readonly Value[],
): Value | undefined {
  return values.find((value) => {
    const label = labels.findLast(({ endIndex }) => endIndex <= value.index);
    if (!label || value.index - label.endIndex > MAX_VALUE_DISTANCE) {
      return false;
    }
    const gap = text.slice(label.endIndex, value.index);
    return gap.search(otherLabel) < 0 && !UNRELATED_TOPIC.test(gap);
  });
}

/** Leaves the end of each window such as "07:00 - 11:00". */
function omitWindowStarts(text: string, times: readonly TimeMatch[]): TimeMatch[] {
  return times.filter(
    ({ endIndex }, index) => !WINDOW_SEPARATOR.test(text.slice(endIndex, times[index + 1]?.index)),
  );
}

/** Reads the date and the time after each label. Both patterns need the global flag. */
export function findStay(
  text: string,
  startLabel = CHECK_IN_LABEL,
  endLabel = CHECK_OUT_LABEL,
): { start: BookingEndpoint; end: BookingEndpoint } {
  const dates = findDates(text);
  const allTimes = findTimes(text);
  const readEndpoint = (label: RegExp, otherLabel: RegExp, times: TimeMatch[]): BookingEndpoint => {
    const labels = [...text.matchAll(label)]
      .map(getMatchRange)
      .filter(
        ({ index }) => !CONDITION.test(text.slice(Math.max(index - MAX_VALUE_DISTANCE, 0), index)),
      );
    const dateMatch = findLabeledValue(text, labels, otherLabel, dates);
    return {
      date: dateMatch?.date,
      isDateOrderAmbiguous: dateMatch?.isOrderAmbiguous,
      time: findLabeledValue(text, labels, otherLabel, times)?.time,
    };
  };
  return {
    start: readEndpoint(startLabel, endLabel, allTimes),
    end: readEndpoint(endLabel, startLabel, omitWindowStarts(text, allTimes)),
  };
}
