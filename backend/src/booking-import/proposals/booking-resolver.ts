import {
  getDestinationCoordinates,
  isJourney,
  type GazetteerPlace,
  type PlaceCategory,
  type Trip,
} from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { PlacesService } from '../../places/places.service.ts';
import type { BookingEndpoint, ExtractedBooking } from '../booking-reader.ts';
import { cleanBooking } from './clean-booking.ts';
import { localizeTimes } from './localize-times.ts';
import { countDaysOutside, isYearMissing, listDateReadings } from './resolve-dates.ts';
import type { ResolvedBooking, ResolvedEndpoint } from './resolved-booking.ts';

const MISSING_YEAR_WARNING = "This booking doesn't say which year it is for. Check the date.";
const NEARBY_CITY_RADIUS_M = 300_000;

const VENUE_CATEGORIES: Partial<Record<ExtractedBooking['type'], PlaceCategory[]>> = {
  flight: ['airport'],
  transport: ['station', 'airport'],
  lodging: ['lodging'],
  meal: ['restaurant', 'cafe', 'bar', 'market'],
};

/** Completes what a source states with the trip's year and the gazetteer's places and zones. */
@Injectable()
export class BookingResolver {
  constructor(private readonly places: PlacesService) {}

  /** Returns undefined for a booking without a date, unless it is a cancellation with a code. */
  async resolveBooking(
    extractedBooking: ExtractedBooking,
    trip: Trip,
    sourceFileId: string | null,
  ): Promise<ResolvedBooking | undefined> {
    const booking = cleanBooking(extractedBooking);
    const readings = listDateReadings(booking, trip);
    const { startDate, endDate } = readings.at(0) ?? {};
    if (!startDate && !(booking.isCancelled && booking.confirmationCode)) {
      return undefined;
    }
    const [start, end] = isJourney(booking)
      ? await Promise.all(
          [booking.start, booking.end].map((endpoint) => this.locateStop(endpoint, booking, trip)),
        )
      : [await this.locateVenue(booking, trip), booking.end];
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
      warnings: [...(booking.warnings ?? []), ...(isYearUncertain ? [MISSING_YEAR_WARNING] : [])],
      sourceFileId,
    };
    return localizeTimes(resolvedBooking, trip.timezone);
  }

  private async locateStop(
    endpoint: BookingEndpoint,
    booking: ExtractedBooking,
    trip: Trip,
  ): Promise<ResolvedEndpoint> {
    const { airportCode, locationName = '' } = endpoint;
    const place = airportCode
      ? ((await this.places.findAirport(airportCode)) ?? undefined)
      : await this.findVenue(locationName, booking, trip);
    const timezone = place?.timezone ?? endpoint.timezone;
    // "Munich International Terminal 2" starts with its city. "Victoria Coach Station" does not,
    // so other stops are looked up only if an offset can confirm the result.
    const needsCity =
      !timezone && (booking.type === 'flight' || endpoint.utcOffsetMinutes !== undefined);
    const words = needsCity ? locationName.split(/[\s,-]+/).slice(0, 3) : [];
    const cityNames = words.map((_, index) => words.slice(0, words.length - index).join(' '));
    return { ...endpoint, place, timezone, cityZone: await this.findCityZone(cityNames, trip) };
  }

  private async locateVenue(booking: ExtractedBooking, trip: Trip): Promise<ResolvedEndpoint> {
    const { start, address = '' } = booking;
    const place =
      (await this.findVenue(booking.venueName, booking, trip)) ??
      (await this.findVenue(booking.name, booking, trip));
    const timezone = place?.timezone ?? start.timezone;
    const needsCity = !timezone && (start.isUtc || start.utcOffsetMinutes !== undefined);
    // An address ends with its city and its country, and the city may carry a postal code.
    const cityNames = needsCity
      ? address
          .replace(/[^\s,]*\d[^\s,]*/g, '')
          .split(',')
          .slice(1)
          .slice(-3)
      : [];
    return { ...start, place, timezone, cityZone: await this.findCityZone(cityNames, trip) };
  }

  /** Searches around the destination only, because the same name elsewhere is another venue. */
  private async findVenue(
    name: string | undefined,
    { type }: ExtractedBooking,
    trip: Trip,
  ): Promise<GazetteerPlace | undefined> {
    const near = getDestinationCoordinates(trip);
    const place =
      name &&
      near &&
      (await this.places.resolvePlace({ name, near, categories: VENUE_CATEGORIES[type] }));
    return place && place.category !== 'city' ? place : undefined;
  }

  private async findCityZone(names: readonly string[], trip: Trip): Promise<string | undefined> {
    // A shorter name is a country, state or airport code.
    for (const name of names.filter((candidate) => candidate.trim().length > 3)) {
      const city =
        (await this.places.resolvePlace({
          name,
          categories: ['city'],
          near: getDestinationCoordinates(trip) ?? undefined,
          radiusM: NEARBY_CITY_RADIUS_M,
        })) ?? (await this.places.resolvePlace({ name, categories: ['city'] }));
      if (city) {
        return city.timezone;
      }
    }
    return undefined;
  }
}
