import { normalizeName } from '../../../places/names/normalize-name.ts';
import {
  completeDate,
  isNearTrip,
  preferMatching,
  swapDayAndMonth,
} from '../../proposals/resolve-dates.ts';
import type { Language } from '../../vocabulary/find-terms.ts';
import type { ReadContext, ScheduleValue } from './document.ts';

const WORD_BEFORE = /(?<!\p{L})(\p{L}{2,10})(?:-feira)?\.?,? {0,2}(?:the |den |dem |dia )?$/iu;
const WORD_AFTER = /^ ?\((\p{L}{2,10})(?:-feira)?\.?\)/u;

const weekdaysByLanguage = new Map<Language, string[][]>();

/** Returns each weekday's name in `language` and in English, from Sunday. */
function listWeekdayNames(language: Language): string[][] {
  const names =
    weekdaysByLanguage.get(language) ??
    Array.from({ length: 7 }, (_, weekday) =>
      [language, 'en'].map((locale) =>
        // 1 January 2023 was a Sunday.
        normalizeName(new Date(2023, 0, 1 + weekday).toLocaleString(locale, { weekday: 'long' })),
      ),
    );
  weekdaysByLanguage.set(language, names);
  return names;
}

/** Returns -1 unless `word` names or abbreviates a weekday. */
function parseWeekday(word: string | undefined, language: Language): number {
  const prefix = normalizeName(word ?? '');
  return listWeekdayNames(language).findIndex((names) =>
    names.some((name) => prefix && name.startsWith(prefix)),
  );
}

/**
 * Settles the order of day and month by the language, the trip and the printed weekday, and warns
 * if that weekday contradicts the date. The weekday becomes part of the token.
 */
export function checkDate(
  date: ScheduleValue,
  lineText: string,
  { language, trip }: ReadContext,
): ScheduleValue {
  const [before, after] = [
    WORD_BEFORE.exec(lineText.slice(0, date.index)),
    WORD_AFTER.exec(lineText.slice(date.endIndex)),
  ].map((match) => (parseWeekday(match?.[1], language) < 0 ? null : match));
  const weekday = parseWeekday((before ?? after)?.[1], language);
  const isOnWeekday = (reading: string): boolean =>
    weekday < 0 || new Date(completeDate(reading, trip) ?? '').getUTCDay() === weekday;
  const isNear = (reading: string): boolean => isNearTrip(completeDate(reading, trip), trip);

  const hasTwoReadings = date.isOrderAmbiguous && language === 'en';
  const readings = [
    ...new Set([date.value, hasTwoReadings ? swapDayAndMonth(date.value) : date.value]),
  ];
  const [value, otherValue] = preferMatching(preferMatching(readings, isNear), isOnWeekday);
  return {
    ...date,
    index: date.index - (before?.[0].length ?? 0),
    endIndex: date.endIndex + (after?.[0].length ?? 0),
    value,
    isOrderAmbiguous: otherValue !== undefined,
    isNearTrip: isNear(value),
    warning: isOnWeekday(value) ? date.warning : { code: 'weekday_conflict' },
  };
}
