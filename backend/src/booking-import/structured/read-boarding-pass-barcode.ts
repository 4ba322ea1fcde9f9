import bcbp, { type Leg } from 'bcbp';
import type { ExtractedBooking, TripDates } from '../booking-reader.ts';
import { findNearestDate, listNearbyYears } from '../drafts/resolve-dates.ts';

/** The fixed-width start of IATA Resolution 792 data: name, code, route, flight and day of year. */
const BARCODE = /M[1-4].{21}[A-Z\d ]{7}[A-Z]{6}[A-Z\d ]{3}[\d ]{4}[A-Z ][\d ]{2}\d.*/g;
/** Some airlines fill the date of issue with zeros or letters, which `bcbp` would take a year from. */
const INVALID_ISSUE_DATE = /^(.{60}>.(?!0[0-6]).{5})(?!\d(?!000)\d{3}).{4}/;

function decodeLegs(barcode: string, referenceYear: number): Leg[] {
  return bcbp.decode(barcode.replace(INVALID_ISSUE_DATE, '$1    '), referenceYear).data?.legs ?? [];
}

function readBarcode(barcode: string, trip: TripDates): ExtractedBooking[] {
  const legsByYear = listNearbyYears(trip).map((year) => decodeLegs(barcode, year));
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
      start: { airportCode: leg.departureAirport, date: findNearestDate(dates, trip) },
      end: { airportCode: leg.arrivalAirport },
    };
  });
}

/** Reads the boarding passes in `text`. They give a day of the year, and no departure time. */
export function readBoardingPassBarcodes(text: string, trip: TripDates): ExtractedBooking[] {
  const barcodes = new Set(text.toUpperCase().match(BARCODE));
  return [...barcodes].flatMap((barcode) => readBarcode(barcode, trip));
}
