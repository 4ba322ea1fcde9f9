import type { ExtractedBooking } from '@daybyday/backend/booking-import/booking-reader';
import { findStay } from '@daybyday/backend/booking-import/text/find-stay';
import { formatName } from './format-name.ts';

const LODGING_WORD =
  'HOTEL|HOSTEL|MOTEL|INN|RESORT|SUITES|APARTMENTS?|GUEST ?HOUSE|HOUSE|LODGE|CASA|VILLA';
const NAME = String.raw`([^\n.,!:|]{3,60}?)(?= IS | HAS | FROM | FOR | ON | IN | [-–(]|  |[.,!:|]|$)`;

/** In order of precedence. */
const NAME_PATTERNS = [
  String.raw`^(?:HOTEL|PROPERTY|ACCOMMODATION)(?: NAME)?(?::|  ) *${NAME}`,
  String.raw`\b(?:STAY|STAYING|BOOKING|RESERVATION|ROOM|CONFIRMED) AT ${NAME}`,
  String.raw`(?:^|CHOOSING |BOOKING )(?!YOUR |THANK|.*(?:CONFIRM|BOOKING|RESERVATION))((?:[\p{L}&'’-]+ ){0,3}(?:${LODGING_WORD})\b(?: [\p{L}&'’-]+){0,4})`,
].map((pattern) => new RegExp(pattern, 'mu'));
const ADDRESS = /^ADDRESS:?\s+(.+)/m;
const STAY_WORD = /\b(?:\d+ NIGHTS?|NIGHTS:|ROOM|YOUR STAY)/;

export function readStay(text: string): ExtractedBooking | undefined {
  const readings = [findStay(text)];
  if (STAY_WORD.test(text) && !/\bFLIGHT/.test(text)) {
    readings.push(findStay(text, /\bARRIV(?:AL|E|ING)\b/g, /\bDEPART(?:URE|ING)?\b/g));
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
