import type { ParsedComponents } from 'chrono-node';
import * as de from 'chrono-node/de';
import * as en from 'chrono-node/en';
import * as es from 'chrono-node/es';
import * as fr from 'chrono-node/fr';
import * as it from 'chrono-node/it';
import * as nl from 'chrono-node/nl';
import * as pt from 'chrono-node/pt';
import { formatDate } from '../../text/find-dates.ts';
import type { Language } from '../../vocabulary/find-terms.ts';
import { isOverlapping, type Line, type ScheduleValue } from './document.ts';

const PARSERS = { de, en, es, fr, it, nl, pt };

/** Two days that share a month, as in "3–5 June", "June 3–5" and "du 3 au 5 juin". */
const DAY_RANGE =
  /(?<![\p{L}\d:./-])\d\d?(?:\.|st|nd|rd|th|er)?(?: ?[-–—] ?| (?:to|bis|bis zum|au|al?|t\/m|tot) )\d\d?(?![\d:/]|[.-]\d)/iu;
const RELATIVE_DAY =
  /(?<!\p{L}|la |guten )(?:today|tonight|tomorrow|heute|morgen|aujourd['’]hui|ce soir|demain|hoy|esta noche|mañana|oggi|stasera|domani|hoje|amanhã|vandaag|vanavond)(?!\p{L})/iu;

function formatComponents(components: ParsedComponents): string | undefined {
  const [year, month, day] = (['year', 'month', 'day'] as const).map((name) =>
    String(components.get(name)),
  );
  return formatDate(components.isCertain('year') ? year : undefined, month, day);
}

/** Returns the dates of `line`, with a range of days as two dates. */
export function expandDayRange(line: Line, language: Language): ScheduleValue[] {
  const { text, lineIndex, values } = line;
  const match = DAY_RANGE.exec(text);
  const days = match && { index: match.index, endIndex: match.index + match[0].length };
  const overlappingDates = values.filter((value) => days && isOverlapping(value, [days]));
  if (!days || overlappingDates.length !== 1) {
    return values;
  }
  const index = Math.min(days.index, overlappingDates[0].index);
  // A time after the range would change the library's reading of it.
  const endIndex = Math.max(days.endIndex, overlappingDates[0].endIndex);
  const rangeText =
    text.slice(index, endIndex) + (/^\w{0,2},? 20\d\d/.exec(text.slice(endIndex)) ?? '');
  const range = [language, 'en' as const]
    .flatMap((name) => PARSERS[name].parse(rangeText.replace(/[–—]/, '-')))
    .find(({ end }) => end);
  const [start, end] = range?.end ? [range.start, range.end].map(formatComponents) : [];
  if (!start || !end || start >= end) {
    return values;
  }
  const date = { kind: 'date', lineIndex } as const;
  return [
    ...values.filter((value) => value !== overlappingDates[0]),
    { ...date, value: start, index, endIndex: index + 1 },
    { ...date, value: end, index: index + 1, endIndex: index + rangeText.length, isRangeEnd: true },
  ];
}

/** Finds a date such as "tomorrow". It counts from today, although the text may be older. */
export function findRelativeDates({ text, lineIndex }: Line, language: Language): ScheduleValue[] {
  const match = RELATIVE_DAY.exec(text);
  const result = match && PARSERS[language].parse(match[0].replace('’', "'")).at(0);
  const value = result && formatComponents(result.start);
  if (!value) {
    return [];
  }
  const range = { index: match.index, endIndex: match.index + match[0].length };
  return [{ ...range, kind: 'date', lineIndex, value, warning: { code: 'relative_date' } }];
}
