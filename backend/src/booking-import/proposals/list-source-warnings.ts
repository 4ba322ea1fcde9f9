import { computeStraightDistanceM, isJourney, type BookingWarning } from '@daybyday/core';
import { computeElapsedMinutes } from './build-event-fields.ts';
import { createPlaceReference } from './place-references.ts';
import type { ResolvedBooking } from './resolved-booking.ts';

/** 1,300 km/h, with a strong tailwind, and 500 km/h. */
const FLIGHT_METERS_PER_MINUTE = { max: 21_700, min: 8_300 };
/** For taxiing, and for a stop on the way. */
const MAX_GROUND_MINUTES = 180;

function findTimeOrderWarning(
  booking: ResolvedBooking,
  elapsedMinutes: number,
): BookingWarning | undefined {
  const { start, end } = booking;
  const isEndDateEarlier =
    !isJourney(booking) && Boolean(start.date && end.date && end.date < start.date);
  return isEndDateEarlier || elapsedMinutes < 0 ? { code: 'reversed_times' } : undefined;
}

function findFlightWarning(
  { start, end }: ResolvedBooking,
  elapsedMinutes: number,
): BookingWarning | undefined {
  const unknownEndpoint = [start, end].find(({ time, timezone }) => time && !timezone);
  if (unknownEndpoint) {
    const airportName = unknownEndpoint.airportCode ?? unknownEndpoint.locationName ?? null;
    return { code: 'unknown_airport_zone', airportName };
  }
  const [origin, destination] = [start, end].map(({ place, city }) => place ?? city);
  if (!origin || !destination || elapsedMinutes <= 0) {
    return undefined;
  }
  const distanceM = computeStraightDistanceM(origin, destination);
  const isPlausible =
    elapsedMinutes >= distanceM / FLIGHT_METERS_PER_MINUTE.max &&
    elapsedMinutes <= distanceM / FLIGHT_METERS_PER_MINUTE.min + MAX_GROUND_MINUTES;
  return isPlausible ? undefined : { code: 'implausible_flight_duration' };
}

/** A stay in the wrong town would misplace its days. */
function findTownWarning(booking: ResolvedBooking): BookingWarning | undefined {
  const { town, isTownAssumed } = booking.start;
  return town && isTownAssumed && createPlaceReference(booking, 'start')?.approximatePlace
    ? { code: 'assumed_town', townName: town.name }
    : undefined;
}

/** Returns the parse warnings of `booking`, and those that its values raise together. */
export function listSourceWarnings(
  booking: ResolvedBooking,
  fallbackZone: string,
): BookingWarning[] {
  const elapsedMinutes = computeElapsedMinutes(booking, fallbackZone);
  return [
    ...booking.warnings,
    findTimeOrderWarning(booking, elapsedMinutes),
    booking.type === 'lodging' ? findTownWarning(booking) : undefined,
    booking.type === 'flight' ? findFlightWarning(booking, elapsedMinutes) : undefined,
  ].filter((warning) => warning !== undefined);
}
