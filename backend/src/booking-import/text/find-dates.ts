import { dateSchema } from '@daybyday/core';
import { normalizeName } from '../../places/names/normalize-name.ts';

export interface TextMatch {
  index: number;
  endIndex: number;
}

export interface DateMatch extends TextMatch {
  /** `YYYY-MM-DD`, or `MM-DD` if the text has no year. */
  date: string;
  /** True if the day and the month may be the other way round. */
  isOrderAmbiguous: boolean;
}

const LEAP_YEAR = 2000;
const ENGLISH_LOCALES = ['en-US', 'en-GB'];
const OTHER_LOCALES = ['de', 'de-AT', 'fr', 'es', 'it', 'pt', 'nl'];

/** Returns each month's long and short name, with and without accents. */
function listMonthNames(locale: string): [string, number][] {
  return (['long', 'short'] as const).flatMap((month) => {
    const { format } = new Intl.DateTimeFormat(locale, { month, timeZone: 'UTC' });
    return Array.from({ length: 12 }, (_, monthIndex) => {
      const name = format(Date.UTC(LEAP_YEAR, monthIndex)).toLowerCase().replace('.', '');
      return [name, normalizeName(name)].map((key): [string, number] => [key, monthIndex + 1]);
    }).flat();
  });
}

function createMonthPattern(monthByName: ReadonlyMap<string, number>): string {
  return String.raw`(?<month>${[...monthByName.keys()].join('|')})(?!\p{L})\.?`;
}

const MONTH_BY_NAME = new Map([
  ...[...ENGLISH_LOCALES, ...OTHER_LOCALES].flatMap(listMonthNames),
  ['mrz', 3],
]);

const MONTH = createMonthPattern(MONTH_BY_NAME);
/** Only English puts the month first. In "check-out 11 am", "out" is not Portuguese for October. */
const ENGLISH_MONTH = createMonthPattern(new Map(ENGLISH_LOCALES.flatMap(listMonthNames)));
const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th|er|[o°](?= ))?`;
const YEAR = String.raw`(?<year>(?:19|20)\d\d)`;

/** In order of precedence, for matches that overlap. */
const DATE_PATTERNS = [
  String.raw`${YEAR}[-/.年](?<month>\d{1,2})[-/.月]${DAY}`,
  String.raw`${DAY}([-/]?)${MONTH}\2(?<year>\d\d)`,
  String.raw`${ENGLISH_MONTH} ${DAY}, ?${YEAR}`,
  String.raw`${DAY}\.?(?: of | de |[-/]| {0,2})${MONTH}(?:(?: del? |[-/]|,?\s{0,2})${YEAR})?`,
  String.raw`${ENGLISH_MONTH}[ -]{0,2}${DAY}(?:(?:-|,\s{0,2}|\s{1,2})${YEAR})?`,
  String.raw`${DAY}\. ?(?<month>\d{1,2})\.(?: (?=\d{4}))?(?<year>(?:19|20)?\d\d)`,
  String.raw`(?<first>\d{1,2})([-/])(?<second>\d{1,2})\2(?<year>(?:19|20)?\d\d)`,
  String.raw`(?<first>\d\d)/(?<second>\d\d)`,
  // Without a preposition or a weekday before it, "1/2" is more often a fraction.
  String.raw`(?<=\b(?:on|le|el|il|dia|op|\p{L}+day|mon|tue|wed|thu|fri|sat|sun),? )(?<first>\d\d?)/(?<second>\d\d?)`,
  // After "at", "10.05." is a time that ends a sentence.
  String.raw`(?<!\b(?:at|um|om|ore|alle) )${DAY}\.(?<month>0?[1-9]|1[0-2])\.`,
].map((pattern) => new RegExp(String.raw`(?<![a-z\d]|\d[:./])${pattern}(?![:./]?\d)`, 'giu'));

export function getMatchRange(match: RegExpExecArray): TextMatch {
  return { index: match.index, endIndex: match.index + match[0].length };
}

function listMatches(text: string): RegExpExecArray[] {
  const isMatched = new Uint8Array(text.length);
  const matches: RegExpExecArray[] = [];
  for (const match of DATE_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)])) {
    const { index, endIndex } = getMatchRange(match);
    if (Number(match.groups?.day ?? 1) <= 31 && !isMatched.subarray(index, endIndex).includes(1)) {
      isMatched.fill(1, index, endIndex);
      matches.push(match);
    }
  }
  return matches.sort((first, second) => first.index - second.index);
}

/** Returns undefined for a date that does not exist. */
export function formatDate(
  year: string | undefined,
  month: string,
  day: string,
): string | undefined {
  const monthNumber = String(MONTH_BY_NAME.get(month.toLowerCase()) ?? month);
  const monthAndDay = `${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const date = `${year?.padStart(4, '20') ?? LEAP_YEAR}-${monthAndDay}`;
  if (!dateSchema.safeParse(date).success) {
    return undefined;
  }
  return year ? date : monthAndDay;
}

/** Finds the dates in `text`. A date such as 25/06/2027 settles the order of the others. */
export function findDates(text: string): DateMatch[] {
  const matches = listMatches(text);
  const hasDayIn = (groupName: string): boolean =>
    matches.some(({ groups = {} }) => groups.year && Number(groups[groupName]) > 12);
  const isOrderKnown = hasDayIn('first') !== hasDayIn('second');
  const isMonthFirstText = isOrderKnown && hasDayIn('second');

  return matches.flatMap((match) => {
    const { year, month, day, first = day, second = month } = match.groups ?? {};
    const hasTwoReadings = !day && Number(first) <= 12 && Number(second) <= 12;
    const isMonthFirst = hasTwoReadings ? isMonthFirstText : Number(second) > 12;
    const date = isMonthFirst ? formatDate(year, first, second) : formatDate(year, second, first);
    const isOrderAmbiguous = hasTwoReadings && !isOrderKnown;
    return date ? [{ ...getMatchRange(match), date, isOrderAmbiguous }] : [];
  });
}
