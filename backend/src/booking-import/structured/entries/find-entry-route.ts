import type { BookingEndpoint } from '../../booking-reader.ts';
import { parseLocation, type Route } from '../../text/find-route.ts';
import { removeSymbols, removeTimes } from './clean-title.ts';

const MODIFIERS = String.raw`(?:(?:your|our|take|catch|the|an?|night|overnight|return|early|morning|evening|airport|private) )*`;
const NOT_A_JOURNEY = String.raw`(?! (?:tour|museum|house|building|market|cruise|fishing|simulator|of|(?:trip|ride)(?!.* to ))\b)`;

/** Match a title that starts with how one travels. */
export const FLIGHT_PREFIX = new RegExp(
  String.raw`^${MODIFIERS}(?:flight|fly|flug|vol|vuelo|volo|voo|vlucht)\b${NOT_A_JOURNEY}`,
  'i',
);
export const VEHICLE_PREFIX = new RegExp(
  String.raw`^${MODIFIERS}(?:train|bus|coach|ferry|boat|transfer|taxi|uber|cab|shuttle|metro|subway|tram|drive|driving|car|travel|sleeper|shinkansen|eurostar|tgv|zug|fähre|fahrt|treno?|trein|comboio)(?!\p{L})${NOT_A_JOURNEY}`,
  'iu',
);

const ARROW = /\s*(?:[→➞➔➜➡⇒]\ufe0f?|(?:[-=]+|(?<= ))>|(?<=\p{L}\)? ?)✈\ufe0f?(?= ?\p{L}))\s*/u;
const SEGMENT_SEPARATOR = /: | [|·•–—-] /;
/** The first dash of "Train - Lisbon - Porto" and of "IC 522 - Lisbon - Porto". */
const DASH_AFTER_SERVICE = /(?<=\d|\b(?:train|bus|ferry|flight)) [-–—] /i;
const CODE_PAIR = /\b([A-Z]{3}) ?[-–—/] ?([A-Z]{3})\b(?! ?\d)/;
/** In order of precedence. */
const END_SEPARATORS = [
  /(?:^|,? )(?:back )?(?:to|nach|naar) /i,
  /(?<=^(?:vol|vuelo|volo|voo|train|treno?|comboio)) (?:pour|vers|a|per|para) /i,
  / [-–—] |[–—]/,
  /(?<=^[^-]*\p{Ll})-(?=\p{Lu}[^-]*$)/u,
];

export function hasArrow(title: string): boolean {
  return ARROW.test(title);
}

/** Also reads the code in "London LHR". */
export function parseStop(text: string): BookingEndpoint {
  const stop = parseLocation(text.trim());
  return { ...stop, airportCode: stop.airportCode ?? /(?<!,) ([A-Z]{3})$/.exec(text)?.[1] };
}

/** The vehicle and its number stand before the origin, as in "Night train EN 414 from Zurich". */
function parseOrigin(text: string): BookingEndpoint {
  const segment = removeSymbols(text).split(SEGMENT_SEPARATOR).at(-1) ?? '';
  const name = segment
    .replace(FLIGHT_PREFIX, '')
    .replace(VEHICLE_PREFIX, '')
    .replace(/^.*\b(?:from|von|van) /i, '')
    .replace(/^[^(]*\d(?=:? \p{Lu})|^\s*(?:[A-Z\d]{1,4} ?)?#?\d+$/u, '');
  return parseStop(name);
}

function parseDestination(text: string): BookingEndpoint {
  const [segment] = removeSymbols(text).split(SEGMENT_SEPARATOR);
  return parseStop(
    segment.replace(/(?:,| (?:on|by|via|with|for|from) | [A-Z]{2,3} ?\d{2,}).*/, ''),
  );
}

/** Finds the ends of a journey in its title. The origin is empty in "Drive to Porto". */
export function findEntryRoute(title: string): Route | undefined {
  const text = removeTimes(title).replace(DASH_AFTER_SERVICE, ': ');
  const codes = hasArrow(text) ? null : CODE_PAIR.exec(text);
  if (codes) {
    return [parseStop(codes[1]), parseStop(codes[2])];
  }
  const separator = [ARROW, ...END_SEPARATORS].find((pattern) => pattern.test(text));
  if (!separator) {
    return undefined;
  }
  const [origin, ...otherParts] = text.split(separator);
  const laterOrigin = / from (.+)/.exec(otherParts[0])?.[1];
  // Several arrows list the changes on the way, whereas a second dash or "to" starts a remark.
  const destination = separator === ARROW ? otherParts[otherParts.length - 1] : otherParts[0];
  return [parseOrigin(laterOrigin ?? origin), parseDestination(destination)];
}
