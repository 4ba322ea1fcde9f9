import type { BookingEndpoint } from '../../booking-reader.ts';
import { findTimes } from '../../text/find-times.ts';
import { FLIGHT_PREFIX, VEHICLE_PREFIX } from '../entries/find-entry-route.ts';
import type { PlanEntry } from '../entries/plan-entry.ts';
import { parseTimeCell } from './parse-time-cell.ts';
import type { Cell } from './table-row.ts';

export interface TableEntry extends PlanEntry {
  /** True if the start may be on a 12-hour clock without am or pm. */
  isClockAmbiguous?: boolean;
}

const BULLET = /^(?:[-*•·–]|\d\d?[.)](?!\d)) */;
const CLOCK = String.raw`\d\d?(?:[:.h]\d\d(?: ?[ap]m)?| ?[ap]m)`;
const LEADING_TIMES = new RegExp(String.raw`^(${CLOCK}(?: ?[-–] ?${CLOCK})?)[ :–-]+(?=\S)`, 'i');
/** Precedes the start in "Dinner at 8pm" and "Castle (10:00)", unlike in "Castle, closes 17:00". */
const START_TIME_PREFIX = /(?<!\b(?:clos|open|end|back|arriv|land)\w* )(?:\bat |@ ?|\()$/i;
/** "Drive to Porto (3h15)" does not start at 03:15. */
const DURATION = /\b\dh\d\d/g;
const DEPARTURE_PREFIX = /^(?!.*\b(?:arr|land))/i;

/** Takes the time of an untimed entry from its title. */
function readTitleTime(entry: TableEntry): TableEntry {
  const { title, start, end } = entry;
  const [prefix = '', leadingText = ''] = LEADING_TIMES.exec(title) ?? [];
  const isJourneyTitle = FLIGHT_PREFIX.test(title) || VEHICLE_PREFIX.test(title);
  const innerMatch = findTimes(title.replace(DURATION, (text) => ' '.repeat(text.length))).find(
    ({ index }) =>
      (isJourneyTitle ? DEPARTURE_PREFIX : START_TIME_PREFIX).test(title.slice(0, index)),
  );
  const times = parseTimeCell(
    leadingText || title.slice(innerMatch?.index, innerMatch?.endIndex ?? 0),
  );
  if (!times || (start.time && !prefix)) {
    return entry;
  }
  return {
    ...entry,
    title: title.slice(prefix.length),
    start: { ...start, time: times.startTime },
    end: { ...end, time: times.endTime },
    isClockAmbiguous: times.isClockAmbiguous,
  };
}

function listLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Makes an entry of each line of a title whose lines all start with a bullet or a time. */
export function splitListedItems(entry: TableEntry): TableEntry[] {
  const lines = listLines(entry.title);
  if (lines.length < 2 || !lines.every((line) => BULLET.test(line) || LEADING_TIMES.test(line))) {
    return [readTitleTime(entry)];
  }
  const { start, details } = entry;
  const laterEntry = {
    description: '',
    location: '',
    start: { ...start, time: undefined },
    end: {},
    details: { townName: details?.townName },
  };
  return lines.map((line, index) =>
    readTitleTime({ ...(index === 0 ? entry : laterEntry), title: line.replace(BULLET, '') }),
  );
}

/** Returns an entry for each line of a cell under a header such as "Morning", "14:00" or "Dinner". */
export function listCellEntries(
  { role, header, text }: Cell,
  date: BookingEndpoint,
  townName: string | undefined,
): TableEntry[] {
  const times = parseTimeCell(header);
  const isMeal = role === 'meal';
  return listLines(text).map((line) => {
    const entry = readTitleTime({
      title: line.replace(BULLET, ''),
      description: role === 'vehicle' || /\d/.test(header) ? '' : header,
      location: '',
      start: { ...date, time: times?.startTime },
      end: { time: times?.endTime },
      isClockAmbiguous: times?.isClockAmbiguous,
    });
    return { ...entry, details: { type: isMeal ? 'meal' : undefined, townName } };
  });
}
