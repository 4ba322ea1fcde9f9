import type { ExtractedBooking } from '@daybyday/backend/booking-import/booking-reader';
import { findDates } from '@daybyday/backend/booking-import/text/find-dates';
import { findStay } from '@daybyday/backend/booking-import/text/find-stay';
import { findTimes } from '@daybyday/backend/booking-import/text/find-times';
import { formatName } from './format-name.ts';

type Stay = ReturnType<typeof findStay>;

const LODGING_WORD =
  'HOTEL|HOSTEL|MOTEL|INN|RESORT|SUITES|APARTMENTS?|GUEST ?HOUSE|HOUSE|LODGE|CASA|VILLA';
const NAME = String.raw`([^\n.,!:|]{3,60}?)(?= IS | HAS | FROM | FOR | ON | IN | [-–(]|  |[.,!:|]|$)`;

/** In order of precedence. */
const NAME_PATTERNS = [
  String.raw`^(?:HOTEL|PROPERTY|ACCOMMODATION)(?: NAME)?(?::|  ) *${NAME}`,
  String.raw`\b(?:STAY|STAYING|BOOKING|RESERVATION|ROOM|CONFIRMED) AT ${NAME}`,
  String.raw`(?:^|CHOOSING |BOOKING )(?!YOUR |THANK|.*(?:CONFIRM|BOOKING|RESERVATION))((?:[\p{L}&'’-]+ ){0,3}(?:${LODGING_WORD})\b(?: (?!IS |FOR )[\p{L}&'’-]+){0,4})`,
].map((pattern) => new RegExp(pattern, 'mu'));
const ADDRESS = /^ADDRESS:?\s+(.+)/m;
const RANGE_SEPARATOR = /^(?: ?[-–—] ?| TO | {2})(?:[A-Z]{3,9},? )?$/;
const SIDE_BY_SIDE_LABELS = /CHECK[ -]?IN:? +CHECK[ -]?OUT/;
const STAY_HEADING = /^(?=(?:HOTEL|PROPERTY|ACCOMMODATION)(?: NAME)?:)/m;
const MONTH = '((?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)[A-Z]{0,6})';
const DAY_RANGE = String.raw`(\d\d?) ?[-–] ?(\d\d?)`;
const MONTH_FIRST_RANGE = new RegExp(String.raw`(?<!\d )\b${MONTH} ${DAY_RANGE}(,? 20\d\d)`, 'g');
const DAY_FIRST_RANGE = new RegExp(String.raw`(?<=^|[,:] )${DAY_RANGE} ${MONTH}( 20\d\d)`, 'gm');
const STAY_WORD = /\b(?:\d+ NIGHTS?|NIGHTS:|ROOM|YOUR STAY)/;

/** Reads "3 June - 5 June", or two dates in columns, with the check-in and check-out times. */
function findDateRange(text: string, labeledStay: Stay): Stay {
  const dates = findDates(text);
  const startIndex = dates.findIndex(
    (date, index) =>
      index + 1 < dates.length &&
      RANGE_SEPARATOR.test(text.slice(date.endIndex, dates[index + 1].index)),
  );
  if (startIndex < 0) {
    return labeledStay;
  }
  const [start, end] = dates
    .slice(startIndex)
    .map(({ date, isOrderAmbiguous }) => ({ date, isDateOrderAmbiguous: isOrderAmbiguous }));
  const nextLine = text.slice(dates[startIndex].index).split('\n', 2).at(1) ?? '';
  const times = SIDE_BY_SIDE_LABELS.test(text)
    ? findTimes(nextLine)
    : [labeledStay.start, labeledStay.end];
  return { start: { ...start, time: times.at(0)?.time }, end: { ...end, time: times.at(1)?.time } };
}

function readStay(text: string): ExtractedBooking | undefined {
  const readings = [findStay(text)];
  if (STAY_WORD.test(text) && !/\bFLIGHT/.test(text)) {
    readings.push(
      findStay(text, /\bARRIV(?:AL|E|ING)\b/g, /\bDEPART(?:URE|ING)?\b/g),
      findDateRange(text, readings[0]),
    );
  }
  const stay = readings.find(({ start, end }) => start.date && end.date && start.date !== end.date);
  const name = NAME_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
  return (
    stay && {
      type: 'lodging',
      name: formatName(name),
      address: formatName(ADDRESS.exec(text)?.[1]),
      ...stay,
    }
  );
}

/** Rewrites "June 3-6, 2027" and "3-6 June 2027" as two whole dates. */
function expandDayRanges(text: string): string {
  return text
    .replace(MONTH_FIRST_RANGE, '$1 $2$4 - $1 $3$4')
    .replace(DAY_FIRST_RANGE, '$1 $3$4 - $2 $3$4');
}

/** An itinerary with several stays starts each with a line that names its hotel. */
export function readStays(sourceText: string): ExtractedBooking[] {
  const text = expandDayRanges(sourceText);
  const stays = text
    .split(STAY_HEADING)
    .filter((section) => STAY_HEADING.test(section))
    .flatMap((section) => readStay(section) ?? []);
  return stays.length > 1 ? stays : [readStay(text)].filter((stay) => stay !== undefined);
}
