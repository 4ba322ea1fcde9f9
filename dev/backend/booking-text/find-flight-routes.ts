import type { BookingEndpoint } from '@daybyday/backend/booking-import/booking-reader';
import { formatName } from './format-name.ts';

export interface FlightRoute {
  start: BookingEndpoint;
  end: BookingEndpoint;
  /** Where the text first names the route. */
  index: number;
}

const NOT_AN_AIRPORT =
  'MON|TUE|WED|THU|FRI|SAT|SUN|USD|EUR|GBP|CAD|AUD|VAT|PNR|PDF|UTC|GMT|BST|CET|[ECMP][SD]T|ADT|CHD|INF|THE|YOU|OUR|HOW|DUE|AND|ANY|GET|USE|SEE|PAY|ADD|FLY|WAY|NOT|APP';
const CODE = `(?!${NOT_AN_AIRPORT})[A-Z]{3}`;
const SEPARATOR = '(?: TO | {0,2}(?:[-–—>→✈]|->) {0,2})';
const NAME = String.raw`(?<name>\p{L}{3,}(?: (?!(?:TO|ON|AT|IS|HAS|DEPARTS|LEAVES)\b)\p{L}+){0,3})`;

/** Each finds one end of a route per match. In order of precedence. */
const ENDPOINT_PATTERNS = [
  String.raw`\((?<code>${CODE})\)`,
  String.raw`\b(?:(?=${CODE}${SEPARATOR}${CODE}\b)|(?<=\b${CODE}${SEPARATOR}))(?<code>${CODE})\b`,
  String.raw`(?<=(?:^FROM|^TO|\bDEPART(?:S|URE)?|\bARRIV(?:ES?|AL)):? {1,2}|\d:\d\d(?: [AP]M)? {1,2})(?<code>${CODE})\b(?! \p{L}{3}| \d{1,2}\b(?!:))`,
  String.raw`\b(?:^|(?=${CODE} →)|(?<= → .{0,30}))(?<code>${CODE})(?= →|$)`,
  String.raw`^(?:FROM|TO|DEPARTURE|ARRIVAL): {1,2}(?!(?:MON|TUE|WED|THU|FRI|SAT|SUN)(?:\w*DAY)?\b)${NAME}`,
  String.raw`(?:^|(?<=\) TO ))${NAME}(?= \((?:\w+ )?TERMINAL)`,
  String.raw`(?<=(?:\d,| FROM) (?:(?=[\p{L} ]{3,40} TO )|[\p{L} ]{3,40} TO ))(?<=\bFLIGHT .{1,70})${NAME}`,
].map((pattern) => new RegExp(pattern, 'gmu'));

const ARRIVAL_LABEL = /\b(?:TO|ARRIV\w+):? [\p{L} ]{0,30}$/u;
const DEPARTURE_LABEL = /\b(?:FROM|DEPART\w*|LEAV\w+):? (?!.*\b(?:TO|FOR)\b)[\p{L} ]{0,30}$/u;
const MAX_LABEL_LENGTH = 45;

function hasLabel({ input, index }: RegExpExecArray, label: RegExp): boolean {
  return label.test(input.slice(Math.max(index - MAX_LABEL_LENGTH, 0), index));
}

/** Puts the origin first, also in "to Lisbon (LIS) from Dublin (DUB)". */
function orderEndpoints(first: RegExpExecArray, second: RegExpExecArray): RegExpExecArray[] {
  return hasLabel(first, ARRIVAL_LABEL) &&
    !hasLabel(first, DEPARTURE_LABEL) &&
    hasLabel(second, DEPARTURE_LABEL)
    ? [second, first]
    : [first, second];
}

function createEndpoint({ groups }: RegExpExecArray): BookingEndpoint {
  return { airportCode: groups?.code, locationName: formatName(groups?.name) };
}

/** Pairs the matches in order. A route that a heading or a summary repeats counts once. */
function pairEndpoints(matches: readonly RegExpExecArray[]): FlightRoute[] {
  const routeByKey = new Map<string, FlightRoute>();
  for (let matchIndex = 0; matchIndex + 1 < matches.length; matchIndex += 2) {
    const [start, end] = orderEndpoints(matches[matchIndex], matches[matchIndex + 1]).map(
      createEndpoint,
    );
    const key = JSON.stringify([start, end]);
    routeByKey.set(key, routeByKey.get(key) ?? { start, end, index: matches[matchIndex].index });
  }
  return [...routeByKey.values()];
}

export function findFlightRoutes(text: string): FlightRoute[] {
  const readings = ENDPOINT_PATTERNS.map((pattern) => pairEndpoints([...text.matchAll(pattern)]));
  return readings.find((routes) => routes.length > 0) ?? [];
}
