import type { BookingEndpoint, ExtractedBooking, TripDates } from '../booking-reader.ts';
import { fillMissing } from '../fill-missing.ts';
import { CODE_LABEL, findConfirmationCodes, findFlightNumber } from '../text/find-codes.ts';
import { findDates } from '../text/find-dates.ts';
import { parseLocation } from '../text/find-route.ts';
import { listDistinctTimes } from '../text/find-times.ts';
import { inferEventType } from '../text/infer-event-type.ts';
import { getObject, getText, listObjects, parseLenientJson } from './json-values.ts';
import { readBoardingPassBarcodes } from './read-boarding-pass-barcode.ts';
import { readPassSeats } from './read-pass-seats.ts';
import {
  findFieldDateTime,
  findFieldValue,
  parsePassDate,
  parseWalletPass,
  type WalletPass,
} from './wallet-pass.ts';

const DEPARTURE_FIELD = /\bd[eé]p|abflug|abfahrt|salida|partenza/i;
const ARRIVAL_FIELD = /\barr|ankunft|llegada/i;
const START_FIELD = /start|begin|check ?-?in|arriv|anreise/i;
const END_FIELD = /\bend(s|e)?\b|check ?-?out|depart|abreise/i;
const ADDRESS_FIELD = /^(?:venue |hotel |event )?(?:ad?dress|anschrift|direcci|indirizzo)/im;
const MEETING_FIELD = /meeting|pick ?-?up|entrance|treffpunkt|eingang|rendez/i;

/** Returns the first value that has a time, with the first date if it has none itself. */
function combineDateTimes(values: readonly BookingEndpoint[]): BookingEndpoint {
  const timedValue = values.find(({ time }) => time);
  const { date, isDateOrderAmbiguous } = values.find((value) => value.date) ?? {};
  return fillMissing(timedValue ?? {}, { date, isDateOrderAmbiguous });
}

function findFrontDateTime(pass: WalletPass, endField: RegExp): BookingEndpoint {
  return findFieldDateTime(pass, ({ name, group }) => group !== 'back' && !endField.test(name));
}

/** A boarding pass's two primary fields are its origin and its destination. */
function readLocation(pass: WalletPass, prefix: string, fieldIndex: number): BookingEndpoint {
  const { semantics } = pass;
  const field = pass.fields.filter(({ group }) => group === 'primary').at(fieldIndex);
  const taggedLocation = {
    locationName: getText(semantics[`${prefix}StationName`]),
    airportCode: getText(semantics[`${prefix}AirportCode`]),
    timezone: getText(semantics[`${prefix}LocationTimeZone`]),
  };
  const location = parseLocation(field?.dateTime.time ? field.label : field?.value);
  // The label above an airport code is its city.
  const isBareCode =
    pass.transitType === 'PKTransitTypeAir' && field?.value === location.airportCode;
  return fillMissing(
    taggedLocation,
    isBareCode ? { ...location, locationName: field?.label } : location,
  );
}

function readBarcodeLegs({ json, relevantDate }: WalletPass, trip: TripDates): ExtractedBooking[] {
  const date = relevantDate.date ?? parsePassDate(json.expirationDate).date;
  const messages = listObjects([json.barcodes, json.barcode]).map(({ message }) => message);

  return readBoardingPassBarcodes(getText(messages) ?? '', trip, date);
}

function readJourney(pass: WalletPass, trip: TripDates): ExtractedBooking[] {
  const { semantics, relevantDate } = pass;
  const origin = readLocation(pass, 'departure', 0);
  const legs = readBarcodeLegs(pass, trip);
  const leg = legs.find(({ start }) => start.airportCode === origin.airportCode) ?? legs.at(0);
  const isFlight = pass.transitType === 'PKTransitTypeAir';
  const frontDateTime = findFrontDateTime(pass, ARRIVAL_FIELD);
  const departure = findFieldDateTime(pass, ({ name }) => DEPARTURE_FIELD.test(name));
  const start = combineDateTimes([
    parsePassDate(semantics.currentDepartureDate ?? semantics.originalDepartureDate),
    leg && !departure.isUtc
      ? { ...departure, date: leg.start.date, isDateOrderAmbiguous: false }
      : departure,
    // A flight's other times, `relevantDate` included, are usually its boarding time.
    ...[frontDateTime, relevantDate].map((value) =>
      isFlight ? { ...value, time: undefined } : value,
    ),
  ]);
  const end = combineDateTimes([
    parsePassDate(semantics.currentArrivalDate ?? semantics.originalArrivalDate),
    findFieldDateTime(pass, ({ name }) => ARRIVAL_FIELD.test(name)),
  ]);
  const hasDateConflict = [start, departure].some(
    ({ date, isUtc, isDateOrderAmbiguous }) =>
      date && !isUtc && !isDateOrderAmbiguous && leg?.start.date?.endsWith(date) === false,
  );
  const booking: ExtractedBooking = {
    type: isFlight ? 'flight' : 'transport',
    serviceNumber: leg?.serviceNumber ?? readServiceNumber(pass, isFlight),
    start: fillMissing({ ...origin, ...start }, leg?.start),
    end: fillMissing({ ...readLocation(pass, 'destination', 1), ...end }, leg?.end),
    warnings: hasDateConflict ? [{ code: 'barcode_date_conflict' }] : [],
  };
  return leg
    ? legs.map((otherLeg) => (otherLeg === leg ? fillMissing(booking, leg) : otherLeg))
    : [booking];
}

function readServiceNumber(pass: WalletPass, isFlight: boolean): string | undefined {
  const frontValues = pass.fields.filter(({ group }) => group !== 'back').map(({ value }) => value);
  return (
    getText(pass.semantics.flightCode, pass.semantics.vehicleNumber) ??
    findFieldValue(pass, /flight|train|zug|\bbus/i, /^\w{0,4} ?\d{1,5}$/) ??
    (isFlight
      ? findFlightNumber(frontValues.filter((value) => value.length > 4).join('\n'))
      : undefined)
  );
}

function readTicket(pass: WalletPass): ExtractedBooking {
  const { semantics, json, fields } = pass;
  const frontFields = fields.filter(({ group }) => group !== 'back');
  const type = inferEventType(
    [getText(json.description), ...frontFields.map(({ name }) => name)].join('\n'),
  );
  const primaryField = frontFields.find(
    ({ group, name, dateTime }) =>
      group === 'primary' && !dateTime.date && !/guest|holder|attendee/i.test(name),
  );
  const rangeEnd = frontFields.map(({ value }) => findDates(value).at(1)).find(Boolean);
  return {
    type: type ?? 'activity',
    name: getText(semantics.eventName, primaryField?.value, json.description),
    venueName: getText(semantics.venueName) ?? findFieldValue(pass, /venue|location/i),
    address: findFieldValue(pass, ADDRESS_FIELD, /^[^@]+$/)?.replaceAll('\n', ', '),
    note: fields
      .filter(({ name }) => MEETING_FIELD.test(name))
      .map(({ label, value }) => (label ? `${label}: ${value}` : value))
      .join('\n'),
    start: combineDateTimes([
      parsePassDate(semantics.eventStartDate ?? getObject(semantics.eventStartDateInfo).date),
      findFieldDateTime(pass, ({ name }) => START_FIELD.test(name)),
      findFrontDateTime(pass, END_FIELD),
      pass.relevantDate,
    ]),
    end: combineDateTimes([
      parsePassDate(semantics.eventEndDate),
      findFieldDateTime(pass, ({ name }) => END_FIELD.test(name)),
      { date: rangeEnd?.date, isDateOrderAmbiguous: rangeEnd?.isOrderAmbiguous },
    ]),
  };
}

function readConfirmationCode(pass: WalletPass): string | undefined {
  return (
    getText(pass.semantics.confirmationNumber) ??
    findFieldValue(pass, CODE_LABEL, /^[A-Z\d][A-Z\d./-]{3,}$/) ??
    findConfirmationCodes(pass.fields.map(({ value }) => value).join(' |\n')).at(0)
  );
}

/** Reads the `pass.json` of a Wallet pass from its semantic tags, its barcode and its fields. */
export function readPass(
  passJson: string,
  trip: TripDates,
  translations: ReadonlyMap<string, string>,
): ExtractedBooking[] {
  const pass = parseWalletPass(getObject(parseLenientJson(passJson)), translations);
  if (!pass) {
    return [];
  }
  const details = {
    provider: getText(pass.json.organizationName),
    confirmationCode: readConfirmationCode(pass),
    ...readPassSeats(pass),
    printedTimes: listDistinctTimes(
      pass.fields.map(({ value, dateTime }) => (dateTime.isUtc ? '' : value)).join('\n'),
    ),
  };
  const bookings = pass.transitType ? readJourney(pass, trip) : [readTicket(pass)];
  return bookings.map((booking) => fillMissing(booking, details));
}
