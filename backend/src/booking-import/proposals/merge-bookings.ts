import { countDaysBetween, isJourney } from '@daybyday/core';
import { fillMissing } from '../fill-missing.ts';
import { listDistinct } from '../list-distinct.ts';
import { createComparisonKey } from '../text/normalize-text.ts';
import { cleanNote } from './clean-booking.ts';
import { getSubject, isSameSubject } from './is-same-subject.ts';
import type { ResolvedBooking } from './resolved-booking.ts';

/** Comparison keys of a booking's values. An unknown value has an empty key. */
interface LegKeys {
  /** None of these may differ. */
  requiredKeys: string[];
  /** One of these must be equal. */
  identifyingKeys: string[];
  /** Between two entries of calendars or tables, one of these must be equal instead. */
  entryKeys: string[];
  flightKey: string;
}

/** Every pair of bookings is compared, so each one's keys are computed once. */
const keysByBooking = new WeakMap<ResolvedBooking, LegKeys>();

function createLegKeys(booking: ResolvedBooking): LegKeys {
  const { type, start, end, confirmationCode, serviceNumber, name, isCancelled } = booking;
  return {
    requiredKeys: [
      // A cancellation without a date is for every leg, so it joins none.
      String(start.date === undefined),
      // A calendar entry is an activity when nothing tells its type.
      type === 'activity' ? undefined : type,
      confirmationCode,
      start.date,
      // Sources differ on the hour of a check-in.
      type === 'lodging' ? undefined : start.time,
      start.airportCode,
      end.airportCode,
    ].map(createComparisonKey),
    identifyingKeys: [
      confirmationCode && type + confirmationCode,
      start.airportCode,
      serviceNumber,
      name,
    ].map(createComparisonKey),
    entryKeys: [
      serviceNumber,
      name && [name, booking.address, start.time].join(),
      type === 'lodging' ? confirmationCode : undefined,
    ].map(createComparisonKey),
    flightKey: createComparisonKey(
      isCancelled
        ? undefined
        : start.airportCode && serviceNumber && start.airportCode + serviceNumber,
    ),
  };
}

function getLegKeys(booking: ResolvedBooking): LegKeys {
  const keys = keysByBooking.get(booking) ?? createLegKeys(booking);
  keysByBooking.set(booking, keys);
  return keys;
}

function isEqualKey(first: string, second: string): boolean {
  return first !== '' && first === second;
}

function isCompatibleKey(first: string, second: string): boolean {
  return first === '' || second === '' || first === second;
}

/** A start time identifies a booking only beside its code, its subject or its kind of journey. */
function isSameAppointment(first: ResolvedBooking, second: ResolvedBooking): boolean {
  if (!first.start.time || !second.start.time) {
    return false;
  }
  const isUnnamedPart = first.sourceFileId === second.sourceFileId && !(first.name && second.name);
  return (
    isUnnamedPart ||
    Boolean(first.confirmationCode && second.confirmationCode) ||
    (isJourney(first) && isJourney(second)) ||
    isSameSubject(getSubject(first), getSubject(second))
  );
}

/** An itinerary often lists both "Stay at Casa Azul" and "Check in" on one date. */
function isSameStay(first: ResolvedBooking, second: ResolvedBooking): boolean {
  return (
    first.type === 'lodging' &&
    second.type === 'lodging' &&
    (!first.name || !second.name || isSameSubject(first, second))
  );
}

/** `first` and `second` must have compatible `requiredKeys`. */
function hasSameIdentity(first: ResolvedBooking, second: ResolvedBooking): boolean {
  const hasEqualKey = (kind: 'identifyingKeys' | 'entryKeys'): boolean =>
    getLegKeys(first)[kind].some((key, index) => isEqualKey(key, getLegKeys(second)[kind][index]));
  if (isSameStay(first, second)) {
    return true;
  }
  return first.isPlanEntry && second.isPlanEntry
    ? hasEqualKey('entryKeys')
    : hasEqualKey('identifyingKeys') || isSameAppointment(first, second);
}

/** Tells whether two bookings are one leg, as for two passengers, or in markup and in a barcode. */
function isSameLeg(first: ResolvedBooking, second: ResolvedBooking): boolean {
  const { requiredKeys, flightKey } = getLegKeys(first);
  const secondKeys = getLegKeys(second);
  // A ticket's barcode can have the date in UTC and the code of another reservation system.
  const isBarcodeOfFlight =
    Boolean(first.start.time) !== Boolean(second.start.time) &&
    isEqualKey(flightKey, secondKeys.flightKey) &&
    Math.abs(countDaysBetween(first.start.date ?? '', second.start.date ?? '')) <= 1;
  return (
    isBarcodeOfFlight ||
    (requiredKeys.every((key, index) => isCompatibleKey(key, secondKeys.requiredKeys[index])) &&
      hasSameIdentity(first, second))
  );
}

function combineBookings(first: ResolvedBooking, second: ResolvedBooking): ResolvedBooking {
  return {
    ...fillMissing(first, second),
    type: first.type === 'activity' ? second.type : first.type,
    isCancelled: first.isCancelled || second.isCancelled,
    isPlanEntry: first.isPlanEntry && second.isPlanEntry,
    start: fillMissing(first.start, second.start),
    end: fillMissing(first.end, second.end),
    candidateDates: first.candidateDates && second.candidateDates,
    note: cleanNote([...new Set([first.note, second.note])].join('\n')),
    seats: [...(first.seats ?? []), ...(second.seats ?? [])],
    warnings: listDistinct([...first.warnings, ...second.warnings]),
  };
}

/** Returns one booking per leg. Where two differ, the one with a time wins, or else the earlier. */
export function mergeBookings(bookings: readonly ResolvedBooking[]): ResolvedBooking[] {
  const legs: ResolvedBooking[] = [];
  for (const booking of bookings) {
    const legIndex = legs.findIndex((leg) => isSameLeg(leg, booking));
    if (legIndex < 0) {
      legs.push(booking);
    } else {
      const leg = legs[legIndex];
      legs[legIndex] =
        booking.start.time && !leg.start.time
          ? combineBookings(booking, leg)
          : combineBookings(leg, booking);
    }
  }
  return legs;
}

/** Fills the gaps of `structuredLegs` from `readLegs`, which cannot contradict or repeat them. */
export function supplementBookings(
  structuredLegs: readonly ResolvedBooking[],
  readLegs: readonly ResolvedBooking[],
): ResolvedBooking[] {
  if (structuredLegs.length === 0) {
    return [...readLegs];
  }
  const supplementedLegs = structuredLegs.map((leg) => {
    // The text may show an agency's number where the data has the carrier's code, and may
    // give a single booking another name.
    const readLeg = readLegs.find((other) =>
      isSameLeg(leg, {
        ...other,
        confirmationCode: leg.confirmationCode,
        name: structuredLegs.length > 1 ? other.name : leg.name,
      }),
    );
    return readLeg ? combineBookings(leg, { ...readLeg, isCancelled: false }) : leg;
  });
  const isOtherAirport = (first?: string, second?: string): boolean =>
    Boolean(first && second && first !== second);
  const otherLegs = readLegs.filter(
    ({ type, start, warnings }) =>
      warnings.length === 0 &&
      structuredLegs.every(
        (leg) =>
          leg.start.date !== start.date ||
          (leg.type !== type && leg.type !== 'activity') ||
          isOtherAirport(leg.start.airportCode, start.airportCode),
      ),
  );
  return [...supplementedLegs, ...otherLegs];
}
