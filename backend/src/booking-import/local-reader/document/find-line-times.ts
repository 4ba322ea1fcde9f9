import { findTimes } from '../../text/find-times.ts';
import { hasConcept } from '../../vocabulary/find-terms.ts';
import {
  findTokens,
  isOverlapping,
  type Line,
  type ScheduleValue,
  type Token,
} from './document.ts';
import { includesConcept, listLabelTerms, SCHEDULE_LABELS, slicePhrase } from './labels.ts';

/** What must precede a number for it to be a time. */
type Cue = 'none' | 'noPrice' | 'label' | 'preposition';

const HOUR = String.raw`(?:[01]?\d|2[0-3])`;
const MINUTE = String.raw`[0-5]\d`;
const CLOCK_WORD = 'uhr|uur|u|hrs?|hs?';

/** Spellings of a time that could also be a price, a duration or a count. */
const LOOSE_TIMES = (
  [
    [String.raw`${HOUR}[.:]${MINUTE} ?(?:${CLOCK_WORD})`, 'none'],
    [String.raw`${HOUR}(?: h |u)${MINUTE}(?! ?m)|${HOUR} ?(?:uhr|o['’]clock)`, 'none'],
    [
      String.raw`${HOUR}(?:[.:]${MINUTE})?(?= ?(?:[-–]|to|bis) ?[\d.:]{1,5} ?(?:[ap]m|uhr))`,
      'none',
    ],
    [String.raw`${HOUR}\.${MINUTE}`, 'noPrice'],
    [String.raw`${HOUR} ?(?:h|uur|heures|horas)(?! ?\d)`, 'label'],
    [String.raw`(?:[01]\d|2[0-3])${MINUTE}(?: ?(?:${CLOCK_WORD}))?`, 'label'],
    [String.raw`(?<=(?:las|alle|ore) )${HOUR}`, 'preposition'],
  ] satisfies [string, Cue][]
).map(([pattern, cue]) => ({
  pattern: new RegExp(
    String.raw`(?<![\p{L}\d/#]|\d[.,:])(?:${pattern})(?![\p{L}\d/]|[.,:]\d)`,
    'giu',
  ),
  cue,
}));

const NOON =
  /(?<![\d\p{L}-] ?\d? ?)(?:noon|midday)\b|(?<=(?:by|at|until|before|from|à|avant) )(?:noon|midday|midi)\b/giu;
const CURRENCY_BEFORE = /(?:\p{Sc}|\b(?:EUR|GBP|USD|CHF)) ?$/iu;
const UNIT_AFTER = /^ ?(?:\p{Sc}|%|(?:EUR|GBP|USD|CHF|euros?|kg|km)\b)(?! ?\d)/iu;
/** Marks the afternoon: "9 de la noche", or the end of a range such as "7–9 pm". */
const AFTERNOON_AFTER =
  /^ (?:de la (?:tarde|noche)|da (?:tarde|noite)|du soir|di sera|in the (?:evening|afternoon))/i;
const PM_RANGE_AFTER = /^ ?(?:[-–]|to) ?(\d\d?)(?:[.:]\d\d)? ?p\.?m/i;
const DAY_OFFSET_AFTER = /^(?: {1,2}[\p{L}() ]{1,40})? {0,2}\(?\+ ?([1-3])(?![\d:])/u;

function hasCue(lines: readonly Line[], token: Token, cue: Cue): boolean {
  const line = lines[token.lineIndex];
  const [before, after] = [line.text.slice(0, token.index), line.text.slice(token.endIndex)];
  const labelTerms = listLabelTerms(lines, token).slice(0, 2);
  const nextTerm = slicePhrase(line, token.endIndex).terms.find(({ index }) => index === 1);
  const hasTimeLabel =
    hasConcept(labelTerms[0], ...SCHEDULE_LABELS, 'dateOrTime', 'atTime') ||
    (/\D/.test(token.value) &&
      (hasConcept(labelTerms[0], 'from', 'until') ||
        line.values.some(({ endIndex }) => /^[ ,(·–-]+$/.test(before.slice(endIndex)))));
  if (CURRENCY_BEFORE.test(before) || UNIT_AFTER.test(after)) {
    return false;
  }
  if (cue === 'noPrice') {
    return hasTimeLabel || !includesConcept(labelTerms, 'total', 'person', 'issue');
  }
  // In "at 1200 Harbour Road", the number is that of a house.
  const isHouseNumber =
    /^\d+$/.test(token.value) && /^ \p{Lu}\p{Ll}/u.test(after) && cue === 'label';
  return cue !== 'label' || (hasTimeLabel && !isHouseNumber && !hasConcept(nextTerm, 'relativeTo'));
}

function parseLooseTime(text: string): string {
  const [, hour, minute = '00'] = /^(\d\d?)\D*(\d\d)?/.exec(text) ?? [];
  return `${hour.padStart(2, '0')}:${minute}`;
}

function applySuffixes(token: Token, lineText: string): ScheduleValue {
  const after = lineText.slice(token.endIndex);
  const hour = Number(token.value.slice(0, 2));
  const hasMeridiem = /[ap]/i.test(lineText.slice(token.index, token.endIndex));
  const isAfternoon =
    AFTERNOON_AFTER.test(after) || hour <= Number(PM_RANGE_AFTER.exec(after)?.[1]) % 12;
  const dayOffset = DAY_OFFSET_AFTER.exec(after)?.[1];
  return {
    ...token,
    kind: 'time',
    value:
      isAfternoon && !hasMeridiem && hour < 12
        ? `${hour + 12}${token.value.slice(2)}`
        : token.value,
    dayOffset: dayOffset ? Number(dayOffset) : undefined,
  };
}

/** Finds the times in `line`, whose `values` are its dates. */
export function findLineTimes(lines: readonly Line[], line: Line): ScheduleValue[] {
  const { text, lineIndex, values } = line;
  const candidates = [
    ...findTimes(text)
      .map(({ time, ...range }) => ({ ...range, lineIndex, value: time }))
      .filter(
        (token) => !isOverlapping(token, values) && !/^ ?min/.test(text.slice(token.endIndex)),
      ),
    ...LOOSE_TIMES.flatMap(({ pattern, cue }) =>
      findTokens(line, pattern).filter((token) => hasCue(lines, token, cue)),
    ).map((token) => ({ ...token, value: parseLooseTime(token.value) })),
    ...findTokens(line, NOON).map((token) => ({ ...token, value: '12:00' })),
  ];
  return candidates
    .filter((token, index) => !isOverlapping(token, candidates.slice(0, index)))
    .map((token) => applySuffixes(token, text));
}
