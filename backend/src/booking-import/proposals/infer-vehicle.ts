import { computeStraightDistanceM, type Coordinates, type EventType } from '@daybyday/core';
import type { PlacesService } from '../../places/places.service.ts';
import type { ExtractedBooking } from '../booking-reader.ts';
import { findWellKnownTown } from './find-town.ts';
import { computeStatedMinutes, MAX_METERS_PER_MINUTE } from './locate-journey.ts';

const GROUND_DISTANCE_M = { min: 10_000, max: 1_500_000 };
/** The company in "Rede Expressos Lisbon to Faro". */
const MAX_PROVIDER_WORDS = 2;

/** Returns undefined if no vehicle covers `distanceM` in `minutes`, or if that cannot be told. */
function chooseVehicle(distanceM: number, minutes: number | undefined): EventType | undefined {
  if (distanceM < GROUND_DISTANCE_M.min) {
    return undefined;
  }
  if (minutes === undefined) {
    return distanceM <= GROUND_DISTANCE_M.max ? 'transport' : undefined;
  }
  if (distanceM <= minutes * MAX_METERS_PER_MINUTE.ground) {
    return 'transport';
  }
  return distanceM <= minutes * MAX_METERS_PER_MINUTE.flight ? 'flight' : undefined;
}

/** Makes an entry such as "Lisbon to Seville" a journey if both are towns, and a flight if only that is fast enough. */
export async function inferVehicle(
  places: PlacesService,
  booking: ExtractedBooking,
  near: Coordinates | undefined,
): Promise<ExtractedBooking> {
  const [originText, destinationName] = booking.possibleRoute ?? [];
  const destination = destinationName && (await findWellKnownTown(places, destinationName, near));
  if (!originText || !destination) {
    return booking;
  }
  const words = originText.split(' ');
  for (const wordIndex of words.slice(0, MAX_PROVIDER_WORDS + 1).keys()) {
    const originName = words.slice(wordIndex).join(' ');
    const origin = await findWellKnownTown(places, originName, near);
    const type =
      origin &&
      chooseVehicle(computeStraightDistanceM(origin, destination), computeStatedMinutes(booking));
    if (type) {
      return {
        ...booking,
        type,
        start: { ...booking.start, locationName: originName },
        end: { ...booking.end, locationName: destinationName },
      };
    }
  }
  return booking;
}
