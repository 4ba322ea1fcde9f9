import {
  countDaysBetween,
  findTripTown,
  isJourney,
  type Coordinates,
  type DayLocations,
  type GazetteerPlace,
  type PlaceCategory,
  type TripPlan,
} from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { PlacesService } from '../../places/places.service.ts';
import type { BookingEndpoint, ExtractedBooking } from '../booking-reader.ts';
import { cleanBooking } from './clean-booking.ts';
import { findAddressTown, findLeadingTown, findNameTown, findStationTown } from './find-town.ts';
import { localizeTimes } from './localize-times.ts';
import { countDaysOutside, isYearMissing, listDateReadings } from './resolve-dates.ts';
import type { ResolvedBooking, ResolvedEndpoint } from './resolved-booking.ts';

/** Further from the town of its address, a venue of the same name is another branch. */
const TOWN_RADIUS_M = 30_000;

const VENUE_CATEGORIES: Partial<Record<ExtractedBooking['type'], PlaceCategory[]>> = {
  flight: ['airport'],
  transport: ['station', 'airport'],
  lodging: ['lodging'],
  meal: ['restaurant', 'cafe', 'bar', 'market'],
};

/** A date outside the trip takes the nearest day. */
function getDayLocations({ startDate, dayLocations }: TripPlan, date: string): DayLocations {
  const dayIndex = countDaysBetween(startDate, date);
  return dayLocations[Math.min(Math.max(dayIndex, 0), dayLocations.length - 1)];
}

/** Completes what a source states with the trip's year and the gazetteer's places and zones. */
@Injectable()
export class BookingResolver {
  constructor(private readonly places: PlacesService) {}

  /** Returns undefined for a booking without a date, unless it is a cancellation with a code. */
  async resolveBooking(
    extractedBooking: ExtractedBooking,
    trip: TripPlan,
    sourceFileId: string | null,
  ): Promise<ResolvedBooking | undefined> {
    const booking = cleanBooking(extractedBooking);
    const readings = listDateReadings(booking, trip);
    const { startDate, endDate } = readings.at(0) ?? {};
    if (!startDate && !(booking.isCancelled && booking.confirmationCode)) {
      return undefined;
    }
    const day = getDayLocations(trip, startDate ?? trip.startDate);
    const [start, end] = isJourney(booking)
      ? await Promise.all(
          [booking.start, booking.end].map((endpoint) => this.locateStop(endpoint, booking, day)),
        )
      : [await this.locateVenue(booking, trip, day), booking.end];
    const isYearUncertain =
      startDate &&
      (start.isYearInferred || isYearMissing(start.date)) &&
      countDaysOutside(startDate, trip) > 0;
    const resolvedBooking = {
      ...booking,
      start: { ...start, date: startDate },
      end: { ...end, date: endDate },
      candidateDates:
        readings.length > 1 ? readings.map((reading) => reading.startDate) : undefined,
      warnings: (booking.warnings ?? []).concat(isYearUncertain ? [{ code: 'missing_year' }] : []),
      sourceFileId,
    };
    return localizeTimes(resolvedBooking, trip.timezone);
  }

  private async locateStop(
    endpoint: BookingEndpoint,
    booking: ExtractedBooking,
    day: DayLocations,
  ): Promise<ResolvedEndpoint> {
    const { airportCode, locationName = '' } = endpoint;
    const near = day.end ?? undefined;
    const isFlight = booking.type === 'flight';
    const town = isFlight ? undefined : await findStationTown(this.places, locationName, near);
    const place = airportCode
      ? ((await this.places.findAirport(airportCode)) ?? undefined)
      : await this.findVenue([locationName], booking, [day.start, day.end, town]);
    const timezone = place?.timezone ?? endpoint.timezone;
    // "Victoria Coach Station" does not start with its city, so stops other than airports are looked
    // up worldwide only if an offset can confirm the result.
    const needsCity = !timezone && (isFlight || endpoint.utcOffsetMinutes !== undefined);
    const city =
      town ?? (needsCity ? await findLeadingTown(this.places, locationName, near) : undefined);
    return {
      ...endpoint,
      place,
      town: isFlight ? undefined : city,
      timezone,
      cityZone: city?.timezone,
    };
  }

  /** Searches only where the booking or its day is, because the same name elsewhere is another venue. */
  private async locateVenue(
    booking: ExtractedBooking,
    plan: TripPlan,
    day: DayLocations,
  ): Promise<ResolvedEndpoint> {
    const { start, type, name, venueName, address = '' } = booking;
    const near = (type === 'lodging' ? day.end : day.main) ?? undefined;
    const addressTown = await findAddressTown(this.places, address, near);
    const namedTown =
      addressTown ??
      (type === 'lodging' && name ? await findNameTown(this.places, name, near) : undefined);
    const place = addressTown
      ? await this.findVenue([venueName, name], booking, [addressTown], TOWN_RADIUS_M)
      : await this.findVenue([venueName, name], booking, [namedTown, day.end, day.start]);
    return {
      ...start,
      place,
      town: namedTown ?? findTripTown(plan, near),
      isTownAssumed: !addressTown,
      timezone: place?.timezone ?? start.timezone,
      cityZone: namedTown?.timezone,
    };
  }

  private async findVenue(
    names: (string | undefined)[],
    { type }: ExtractedBooking,
    centers: (Coordinates | null | undefined)[],
    radiusM?: number,
  ): Promise<GazetteerPlace | undefined> {
    const categories = VENUE_CATEGORIES[type];
    for (const near of centers) {
      for (const name of names) {
        const place =
          name && near && (await this.places.resolvePlace({ name, near, radiusM, categories }));
        if (place && place.category !== 'city') {
          return place;
        }
      }
    }
    return undefined;
  }
}
