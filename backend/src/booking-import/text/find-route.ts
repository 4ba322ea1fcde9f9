import type { BookingEndpoint } from '../booking-reader.ts';

export type Route = [start: BookingEndpoint, end: BookingEndpoint];

const NAME = String.raw`([^\n:|]{2,70}?)`;
const NAME_END = String.raw`(?=$|  |[:|]| [-–] | on | at |, (?:seat|coach)|,? \d| \((?![A-Z]{3}\)))`;

const LABELED_START = /^(?:from|von|origin|de|da): {0,2}(.{2,70}?)(?= {2}|$)/im;
const LABELED_END = /^(?:to|nach|destination|à|a): {0,2}(.{2,70}?)(?= {2}|$)/im;

/** In order of precedence. */
const ROUTE_PATTERNS = [
  /\b([A-Z]{3}) ?(?:to|[-–—>→➞➔✈/]|->) ?([A-Z]{3})\b/,
  new RegExp(String.raw`\b(?:from|von) ${NAME},? (?:to|nach) ${NAME}${NAME_END}`, 'im'),
  new RegExp(String.raw`(?:^|: )${NAME} ?(?:[→➞➔]|-?>) ?${NAME}${NAME_END}`, 'im'),
  new RegExp(String.raw`(?:^|: )${NAME} (?:to|[-–—]) ${NAME}${NAME_END}`, 'im'),
];
const VEHICLE_PREFIX =
  /^(?:your )?(?:flight|train|bus|coach|ferry|trip|journey|transfer)\b(?: ?[a-z]{0,3} ?\d+)? ?/i;

/** Splits `Lisbon (LIS)` into a name and a code. */
export function parseLocation(text = ''): BookingEndpoint {
  const [, bareCode, enclosedCode] = /^([A-Z]{3})$|\(([A-Z]{3})\)/.exec(text) ?? [];
  return {
    locationName: text.replace(/ \(.*/, '').trim() || undefined,
    airportCode: bareCode ?? enclosedCode,
  };
}

/** Finds a route that `text` states on a "From:" and a "To:" line. */
export function findLabeledRoute(text: string): Route | undefined {
  const start = LABELED_START.exec(text)?.[1];
  const end = LABELED_END.exec(text)?.[1];
  return start && end ? [parseLocation(start), parseLocation(end)] : undefined;
}

/** Finds a route such as "from A to B" or "A → B" in a text that is known to name a journey. */
export function findRoute(text: string): Route | undefined {
  for (const pattern of ROUTE_PATTERNS) {
    const [, prefixedStart = '', end] = pattern.exec(text) ?? [];
    const start = prefixedStart.replace(VEHICLE_PREFIX, '');
    if (start) {
      return [parseLocation(start), parseLocation(end)];
    }
  }
  return undefined;
}
