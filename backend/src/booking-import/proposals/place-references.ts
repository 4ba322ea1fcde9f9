import {
  createApproximatePlace,
  isJourney,
  isLink,
  placeFieldsSchema,
  type EventType,
  type PlaceCategory,
  type PlaceReference,
  type Town,
} from '@daybyday/core';
import { getOffsetMinutes } from './localize-times.ts';
import type { ResolvedBooking, ResolvedEndpoint } from './resolved-booking.ts';

const VENUE_CATEGORIES: Partial<Record<EventType, PlaceCategory>> = {
  lodging: 'lodging',
  meal: 'restaurant',
  transport: 'station',
};

/** The name of a tour, a show or an entry such as "Dinner" is not that of its venue. */
function getVenueName(booking: ResolvedBooking, endpoint: ResolvedEndpoint): string | undefined {
  const { type, name, venueName, address } = booking;
  if (isJourney(booking)) {
    return endpoint.locationName;
  }
  const isVenueName = type === 'lodging' || (type === 'meal' && !booking.isPlanEntry);
  return venueName ?? (isVenueName ? name : undefined) ?? address?.split(',')[0];
}

/** A booking whose times are on another clock is not in that town. */
function hasClockOfTown({ date, timezone }: ResolvedEndpoint, town: Town): boolean {
  return (
    !date ||
    !timezone ||
    !town.timezone ||
    getOffsetMinutes(date, '12:00', timezone) === getOffsetMinutes(date, '12:00', town.timezone)
  );
}

/** Refers to the gazetteer's place at one end of `booking`, or else to an approximate one. */
export function createPlaceReference(
  booking: ResolvedBooking,
  side: 'start' | 'end',
): PlaceReference | undefined {
  const endpoint = booking[side];
  const { place, town } = endpoint;
  if (place) {
    return { id: place.id, name: place.name };
  }
  const name = getVenueName(booking, endpoint);
  if (!name || isLink(name) || !town || !hasClockOfTown(endpoint, town)) {
    return undefined;
  }
  const address = side === 'start' ? booking.address : undefined;
  const category = booking.isRental ? null : VENUE_CATEGORIES[booking.type];
  const approximatePlace = placeFieldsSchema.safeParse({
    ...createApproximatePlace({ name, address, category }, town),
    // A whole address leads to the venue even if `town` is assumed wrongly.
    ...(address?.includes(',') && { address }),
  }).data;
  return approximatePlace && { name, approximatePlace };
}
