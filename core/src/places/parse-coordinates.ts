import { type Coordinates, type InputError, type InvalidInput } from '../schemas/index.ts';
import { findLinkCoordinates, isLink } from './parse-map-link.ts';

export type CoordinatesResult = { status: 'ok'; coordinates: Coordinates } | InvalidInput;

interface Angle {
  degrees: number;
  axis: 'lat' | 'lng' | null;
}

const MAX_LINK_LENGTH = 4_000;
const MAX_PAIR_LENGTH = 120;

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
/** Groups: axis label, hemisphere, sign, degrees, minutes, seconds, hemisphere. */
const ANGLE_PATTERN = new RegExp(
  String.raw`^(?:(LAT|LON|LNG)[A-Z]*"? ?[:=]? ?)?([NSEW])? ?([-+])?${NUMBER}` +
    String.raw`(?:(?: ?[°:] ?| )(?:${NUMBER}(?:(?: ?[':] ?| )(?:${NUMBER} ?"?)?)?)?)? ?([NSEW])?$`,
);

function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/，/g, ',')
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word[0])
    .replace(/[\s()[\]{}\u200b\u200e\u200f\u202a-\u202e]+/g, ' ')
    .replace(/^ |[ .,;]+$/g, '');
}

function getAxis(label: string | undefined, hemisphere: string | undefined): Angle['axis'] {
  if (hemisphere) {
    return 'NS'.includes(hemisphere) ? 'lat' : 'lng';
  }
  if (label) {
    return label === 'LAT' ? 'lat' : 'lng';
  }
  return null;
}

function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, label, prefix, sign, degreesText, minutesText, secondsText, suffix] = match;
  const hemisphere = prefix ?? suffix;
  const parts = [degreesText, minutesText, secondsText].filter(Boolean);
  const [degrees, minutes = 0, seconds = 0] = parts.map((part) => Number(part.replace(',', '.')));
  const hasInnerFraction = parts.slice(0, -1).some((part) => /[.,]/.test(part));
  const hasContradictorySign = sign === '-' && (hemisphere === 'N' || hemisphere === 'E');
  if (
    (prefix && suffix) ||
    hasInnerFraction ||
    hasContradictorySign ||
    minutes >= 60 ||
    seconds > 60
  ) {
    return null;
  }
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return {
    degrees: (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3_600),
    axis: getAxis(label, hemisphere),
  };
}

function combineAngles(first: Angle | null, second: Angle | null): Coordinates | null {
  if (!first || !second || (first.axis !== null && first.axis === second.axis)) {
    return null;
  }
  const isSwapped = first.axis === 'lng' || second.axis === 'lat';
  const [latitude, longitude] = isSwapped ? [second, first] : [first, second];
  return { lat: latitude.degrees, lng: longitude.degrees };
}

/** A comma or a space can also stand inside an angle, so every separator is tried as the split. */
function listReadings(text: string): Coordinates[] {
  const readingByKey = new Map<string, Coordinates>();
  for (let index = 1; index < text.length; index++) {
    const isSeparator = ' ,;/'.includes(text[index]);
    if (isSeparator || /^[NSEW]\d/.test(text.slice(index - 1))) {
      const secondText = text.slice(isSeparator ? index + 1 : index);
      const reading = combineAngles(parseAngle(text.slice(0, index)), parseAngle(secondText));
      if (reading) {
        readingByKey.set(`${reading.lat},${reading.lng}`, reading);
      }
    }
  }
  return Array.from(readingByKey.values());
}

function createFailure(error: InputError): CoordinatesResult {
  return { status: 'invalid', error };
}

function validateRange(coordinates: Coordinates): CoordinatesResult {
  if (Math.abs(coordinates.lat) > 90) {
    return createFailure({ code: 'latitude_out_of_range' });
  }
  return Math.abs(coordinates.lng) > 180
    ? createFailure({ code: 'longitude_out_of_range' })
    : { status: 'ok', coordinates };
}

/** Reads decimal degrees, degrees with minutes and seconds, or a map link. */
export function parseCoordinates(text: string): CoordinatesResult {
  if (text.length > MAX_LINK_LENGTH) {
    return createFailure({ code: 'unreadable_coordinates' });
  }
  if (isLink(text)) {
    const coordinates = findLinkCoordinates(text);
    return coordinates
      ? validateRange(coordinates)
      : createFailure({ code: 'link_without_coordinates' });
  }
  const pairText = normalizeText(text);
  const readings = pairText.length > MAX_PAIR_LENGTH ? [] : listReadings(pairText);
  if (readings.length === 0) {
    return createFailure({ code: 'unreadable_coordinates' });
  }
  const mayBeOneAngle = parseAngle(pairText) !== null;
  return readings.length > 1 || mayBeOneAngle
    ? createFailure({ code: 'ambiguous_coordinates' })
    : validateRange(readings[0]);
}
