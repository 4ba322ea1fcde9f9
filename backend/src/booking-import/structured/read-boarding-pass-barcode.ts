import { dateSchema, type LocalDate } from '@daybyday/core';
import bcbp, { type Leg } from 'bcbp';
import type { ExtractedBooking, TripDates } from '../booking-reader.ts';
import { findNearestDate, listNearbyYears } from '../proposals/resolve-dates.ts';

/** The fixed-width start of IATA Resolution 792 data: name, code, route, flight and day of year. */
const BARCODE = /M[1-4].{21}[A-Z\d ]{7}[A-Z]{6}[A-Z\d ]{3}[\d ]{4}[A-Z ](?! {3})[\d ]{3}.*/g;
/** The optional section follows the first leg, whose last two characters are its length in hex. */
const SECTION_INDEX = 60;
const SECTION_WITH_ISSUE_DATE = /^>.(?!0[0-6])[\dA-F]{2}.{3}\d(?!000)\d{3}/;

/** `bcbp` takes the year from the date of issue, where some airlines put zeros or their own data. */
function clearInvalidSection(barcode: string): string {
  const length = parseInt(barcode.slice(SECTION_INDEX - 2, SECTION_INDEX), 16) || 0;
  const endIndex = SECTION_INDEX + length;
  return SECTION_WITH_ISSUE_DATE.test(barcode.slice(SECTION_INDEX, endIndex))
    ? barcode
    : barcode.slice(0, SECTION_INDEX).padEnd(endIndex) + barcode.slice(endIndex);
}

function decodeLegs(barcode: string, referenceYear: number): Leg[] {
  return bcbp.decode(clearInvalidSection(barcode), referenceYear).data?.legs ?? [];
}

function readBarcode(barcode: string, trip: TripDates, nearbyDate?: LocalDate): ExtractedBooking[] {
  const range = nearbyDate ? { startDate: nearbyDate, endDate: nearbyDate } : trip;
  const legsByYear = listNearbyYears(range).map((year) => decodeLegs(barcode, year));
  return legsByYear[0].map((leg, legIndex) => {
    // `toJSON` returns null for the invalid date of a truncated leg.
    const dates = legsByYear.flatMap(
      (legs) => legs[legIndex].flightDate?.toJSON()?.slice(0, 10) ?? [],
    );
    return {
      type: 'flight',
      serviceNumber: `${leg.operatingCarrierDesignator ?? ''} ${leg.flightNumber ?? ''}`,
      confirmationCode: leg.operatingCarrierPNR,
      seats: leg.seatNumber?.match(/[1-9]\d*[A-Z]/g) ?? [],
      start: {
        airportCode: leg.departureAirport,
        date: findNearestDate(dates, range),
        isYearInferred: !nearbyDate && new Set(dates).size > 1,
      },
      end: { airportCode: leg.arrivalAirport },
    };
  });
}

/**
 * Reads the boarding passes in `text`. They give no departure time, and a day of the year, which is
 * taken to be the one nearest to `nearbyDate` if that has a year, or else to the trip.
 */
export function readBoardingPassBarcodes(
  text: string,
  trip: TripDates,
  nearbyDate?: string,
): ExtractedBooking[] {
  const date = dateSchema.safeParse(nearbyDate).data;

  const barcodes = new Set(text.toUpperCase().match(BARCODE));
  return [...barcodes].flatMap((barcode) => readBarcode(barcode, trip, date));
}
