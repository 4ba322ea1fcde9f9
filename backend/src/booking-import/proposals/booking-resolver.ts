import { setImmediate } from 'node:timers/promises';
import { addDaysToDate, convertTimeToMinutes, isJourney, type TripPlan } from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { PlacesService } from '../../places/places.service.ts';
import type { ExtractedBooking } from '../booking-reader.ts';
import { assumeZone } from './assume-zone.ts';
import { cleanBooking } from './clean-booking.ts';
import { findDayArea } from './find-day-area.ts';
import { inferVehicle } from './infer-vehicle.ts';
import { localizeTimes } from './localize-times.ts';
import { locateJourney } from './locate-journey.ts';
import { locateVenue } from './locate-venue.ts';
import { countDaysOutside, isYearMissing, listDateReadings } from './resolve-dates.ts';
import { compareStarts, type ResolvedBooking } from './resolved-booking.ts';

function addCheckOutDate(booking: ResolvedBooking): ResolvedBooking {
  const { type, start, end, nightCount } = booking;
  return type === 'lodging' && start.date && nightCount && !end.date
    ? { ...booking, end: { ...end, date: addDaysToDate(start.date, nightCount) } }
    : booking;
}

/** In an itinerary, an entry without an end lasts at most until the next one. */
function addMaxDuration(
  booking: ResolvedBooking,
  next: ResolvedBooking | undefined,
): ResolvedBooking {
  const { date, time } = booking.start;
  const nextTime = next?.start.date === date ? next?.start.time : undefined;
  return booking.isPlanEntry && time && nextTime && nextTime > time
    ? { ...booking, maxDurationMin: convertTimeToMinutes(nextTime) - convertTimeToMinutes(time) }
    : booking;
}

/** Completes what a source states with the trip's year and the gazetteer's places and zones. */
@Injectable()
export class BookingResolver {
  constructor(private readonly places: PlacesService) {}

  /** Returns the bookings of one document in time order, since each may tell where the next is. */
  async resolveBookings(
    bookings: readonly ExtractedBooking[],
    trip: TripPlan,
    sourceFileId: string | null,
  ): Promise<ResolvedBooking[]> {
    const locatedBookings: ResolvedBooking[] = [];
    // In turn, so that other requests get the event loop and the database's connections in between.
    for (const booking of bookings.toSorted(compareStarts)) {
      const earlierEntries = booking.isPlanEntry ? locatedBookings : [];
      const locatedBooking = await this.locateBooking(booking, trip, sourceFileId, earlierEntries);
      locatedBookings.push(...(locatedBooking ? [locatedBooking] : []));
      await setImmediate();
    }
    return locatedBookings
      .map((booking, index) => localizeTimes(booking, assumeZone(locatedBookings, index, trip)))
      .map(addCheckOutDate)
      .sort(compareStarts)
      .map((booking, index, sortedBookings) => addMaxDuration(booking, sortedBookings[index + 1]));
  }

  /** Returns undefined for a booking without a date, unless it has a code and is cancelled or partly read. */
  private async locateBooking(
    extractedBooking: ExtractedBooking,
    trip: TripPlan,
    sourceFileId: string | null,
    earlierEntries: readonly ResolvedBooking[],
  ): Promise<ResolvedBooking | undefined> {
    const booking = cleanBooking(extractedBooking);
    const readings = listDateReadings(booking, trip);
    const { startDate, endDate } = readings.at(0) ?? {};
    const isIncomplete = booking.warnings?.some(({ code }) => code === 'incomplete_booking');
    if (!startDate && !((booking.isCancelled || isIncomplete) && booking.confirmationCode)) {
      return undefined;
    }
    const area = findDayArea(trip, startDate ?? trip.startDate, earlierEntries);
    const datedBooking = await inferVehicle(
      this.places,
      {
        ...booking,
        start: { ...booking.start, date: startDate },
        end: { ...booking.end, date: endDate },
      },
      area.end ?? undefined,
    );
    const [start, end] = isJourney(datedBooking)
      ? await locateJourney(this.places, datedBooking, area)
      : [await locateVenue(this.places, datedBooking, trip, area), datedBooking.end];
    const isYearUncertain =
      startDate &&
      (start.isYearInferred || isYearMissing(booking.start.date)) &&
      countDaysOutside(startDate, trip) > 0;
    return {
      ...datedBooking,
      start,
      end,
      candidateDates:
        readings.length > 1 ? readings.map((reading) => reading.startDate) : undefined,
      warnings: (booking.warnings ?? []).concat(isYearUncertain ? [{ code: 'missing_year' }] : []),
      sourceFileId,
    };
  }
}
