import { computeStraightDistanceM, isJourney, type CardNotice } from '@daybyday/core';
import { computeElapsedMinutes } from './build-event-fields.ts';
import { createPlaceReference } from './place-references.ts';
import type { ResolvedBooking } from './resolved-booking.ts';

const REVERSED_TIMES_WARNING =
  'This booking seems to end before it starts. Check its dates and times.';
const FLIGHT_DURATION_WARNING =
  "These times don't fit the distance between the airports. Check both.";
/** 1,300 km/h, with a strong tailwind, and 500 km/h. */
const FLIGHT_METERS_PER_MINUTE = { max: 21_700, min: 8_300 };
/** For taxiing, and for a stop on the way. */
const MAX_GROUND_MINUTES = 180;

function hasReversedTimes(booking: ResolvedBooking, elapsedMinutes: number): boolean {
  const { start, end } = booking;
  const isEndDateEarlier =
    !isJourney(booking) && Boolean(start.date && end.date && end.date < start.date);
  return isEndDateEarlier || elapsedMinutes < 0;
}

function findFlightWarning(
  { start, end }: ResolvedBooking,
  elapsedMinutes: number,
): string | undefined {
  const unknownEndpoint = [start, end].find(({ time, timezone }) => time && !timezone);
  if (unknownEndpoint) {
    const name = unknownEndpoint.airportCode ?? unknownEndpoint.locationName ?? 'the airport';
    return `I don't know the time zone of ${name}. Check this flight's times and zones.`;
  }
  if (!start.place || !end.place || elapsedMinutes <= 0) {
    return undefined;
  }
  const distanceM = computeStraightDistanceM(start.place, end.place);
  const isPlausible =
    elapsedMinutes >= distanceM / FLIGHT_METERS_PER_MINUTE.max &&
    elapsedMinutes <= distanceM / FLIGHT_METERS_PER_MINUTE.min + MAX_GROUND_MINUTES;
  return isPlausible ? undefined : FLIGHT_DURATION_WARNING;
}

/** A stay in the wrong town would misplace its days. */
function findTownWarning(booking: ResolvedBooking): string | undefined {
  const { town, isTownAssumed } = booking.start;
  return town && isTownAssumed && createPlaceReference(booking, 'start')?.approximatePlace
    ? `I took this to be in ${town.name}. If it isn't, edit its place afterwards.`
    : undefined;
}

export function createTextNotice(text: string): CardNotice {
  return { code: 'text', text };
}

/** Returns the parse warnings of `booking`, and those that its values raise together. */
export function listSourceWarnings(booking: ResolvedBooking, fallbackZone: string): CardNotice[] {
  const elapsedMinutes = computeElapsedMinutes(booking, fallbackZone);
  return [
    ...booking.warnings,
    hasReversedTimes(booking, elapsedMinutes) && REVERSED_TIMES_WARNING,
    booking.type === 'lodging' && findTownWarning(booking),
    booking.type === 'flight' && findFlightWarning(booking, elapsedMinutes),
  ]
    .filter((warning) => typeof warning === 'string')
    .map(createTextNotice);
}
