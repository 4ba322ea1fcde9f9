import {
  computeStraightDistanceM,
  convertToInstant,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  type Coordinates,
} from '@daybyday/core';
import type { PlacesService } from '../../places/places.service.ts';
import type { BookingEndpoint, ExtractedBooking } from '../booking-reader.ts';
import type { DayArea } from './find-day-area.ts';
import { findAirportTown, findLeadingTown, findStationTown, findTownWithin } from './find-town.ts';
import { findVenue } from './find-venue.ts';
import { isSameSubject } from './is-same-subject.ts';
import type { ResolvedEndpoint } from './resolved-booking.ts';

type Endpoints = [start: ResolvedEndpoint, end: ResolvedEndpoint];

const CITY_AIRPORT_RADIUS_M = 65_000;
const MIN_AIRLINE_AIRPORT_POPULARITY = 50;
/** How far the clocks at the two ends of a journey by land or sea may differ. */
const MAX_GROUND_OFFSET_MINUTES = 180;
const ROAD_OR_SEA_VEHICLE =
  /(?<!\p{L})(?:(?:auto|fern)?b[uú]s|autocar(?:ro)?|drive|taxi|ferry|ferries|fähre|traghetto|boat)(?!\p{L})|[🚌🚐🚕🚗⛴🚢]/iu;
/** 1,100 km/h and 300 km/h, in a straight line. */
export const MAX_METERS_PER_MINUTE = { flight: 18_300, ground: 5_000 };

/** Returns undefined unless the source gives both times as instants, in UTC or with an offset. */
export function computeStatedMinutes({ start, end }: ExtractedBooking): number | undefined {
  const [startMinute, endMinute] = [start, end].map(({ date, time, isUtc, utcOffsetMinutes }) =>
    date && time && (isUtc || utcOffsetMinutes !== undefined)
      ? convertToInstant(date, time, 'UTC') / MS_PER_MINUTE - (utcOffsetMinutes ?? 0)
      : undefined,
  );
  return startMinute && endMinute && endMinute > startMinute ? endMinute - startMinute : undefined;
}

/** Returns the longest that a journey by land or sea can take, given its two local times. */
function computeMaxGroundMinutes({ type, start, end }: ExtractedBooking): number | undefined {
  if (type === 'flight' || !start.date || !start.time || !end.time) {
    return undefined;
  }
  const startInstant = convertToInstant(start.date, start.time, 'UTC');
  const endInstant = convertToInstant(end.date ?? start.date, end.time, 'UTC');
  const minutes = (endInstant - startInstant) / MS_PER_MINUTE;
  return (minutes < 0 ? MINUTES_PER_DAY : minutes) + MAX_GROUND_OFFSET_MINUTES;
}

function getLocation({ place, city }: ResolvedEndpoint): Coordinates | undefined {
  return place ?? city;
}

async function isTownName(
  places: PlacesService,
  name: string,
  near: Coordinates,
): Promise<boolean> {
  return (await places.resolvePlace({ name, near, categories: ['city'] })) !== null;
}

async function hasSeveralAirports(places: PlacesService, near: Coordinates): Promise<boolean> {
  const airports = await places.findNearbyPlaces({
    near,
    radiusM: CITY_AIRPORT_RADIUS_M,
    categories: ['airport'],
  });
  return (
    airports.filter(({ popularity }) => popularity >= MIN_AIRLINE_AIRPORT_POPULARITY).length > 1
  );
}

async function locateAirport(
  places: PlacesService,
  endpoint: BookingEndpoint,
  area: DayArea,
): Promise<ResolvedEndpoint> {
  const { airportCode, locationName = '' } = endpoint;
  const airport = airportCode && (await places.findAirport(airportCode));
  if (airport) {
    return { ...endpoint, place: airport };
  }
  const city = await findAirportTown(places, locationName, area.end ?? undefined);
  const centers = airportCode ? [] : [area.start, area.end, city];
  const place = await findVenue(places, { type: 'flight', names: [locationName], centers });
  // "New York" does not say which airport, so the flight gets the city as an approximate place.
  const isCityOnly =
    city &&
    (await isTownName(places, locationName, city)) &&
    (!place || (await hasSeveralAirports(places, city)));
  return isCityOnly ? { ...endpoint, town: city, city } : { ...endpoint, place, city };
}

async function locateStation(
  places: PlacesService,
  endpoint: BookingEndpoint,
  area: DayArea,
  { isPlanEntry, name, provider, serviceNumber }: ExtractedBooking,
): Promise<ResolvedEndpoint> {
  const { locationName = '', timezone, utcOffsetMinutes } = endpoint;
  const near = area.end ?? undefined;
  const town = await findStationTown(places, locationName, near);
  // A bus or a ferry to a town need not stop at its railway station.
  const isRoadOrSea = ROAD_OR_SEA_VEHICLE.test([name, provider, serviceNumber].join(' '));
  if (town && isRoadOrSea && (await isTownName(places, locationName, town))) {
    return { ...endpoint, town, city: town };
  }
  const centers = [area.start, area.end, town];
  const place = await findVenue(places, { type: 'transport', names: [locationName], centers });
  // "Victoria Coach Station" does not start with its city, so a stop is looked up worldwide only if
  // its own offset can confirm the result.
  const needsCity = !place && !timezone && !isPlanEntry && utcOffsetMinutes !== undefined;
  const city = town ?? (needsCity ? await findLeadingTown(places, locationName, near) : undefined);
  return { ...endpoint, place, town: city, city };
}

function locateStop(
  places: PlacesService,
  endpoint: BookingEndpoint,
  area: DayArea,
  booking: ExtractedBooking,
): Promise<ResolvedEndpoint> {
  return booking.type === 'flight'
    ? locateAirport(places, endpoint, area)
    : locateStation(places, endpoint, area, booking);
}

/** In "Alfa Pendular to Porto", the first name is the train's, and the entry's location is the origin. */
async function locateOrigin(
  places: PlacesService,
  booking: ExtractedBooking,
  area: DayArea,
): Promise<ResolvedEndpoint> {
  const { start, end, venueName, isPlanEntry } = booking;
  const origin = await locateStop(places, start, area, booking);
  const isDestination = isSameSubject({ name: venueName }, { name: end.locationName });
  if (getLocation(origin) || !isPlanEntry || !venueName || isDestination) {
    return origin;
  }
  const venue = await locateStop(places, { ...start, locationName: venueName }, area, booking);
  return getLocation(venue) ? venue : origin;
}

/** Looks for `endpoint` as far from `near` as the journey can get. */
async function locateWithinReach(
  places: PlacesService,
  { type }: ExtractedBooking,
  endpoint: ResolvedEndpoint,
  { near, radiusM }: { near: Coordinates | undefined; radiusM: number },
): Promise<ResolvedEndpoint> {
  const { locationName, airportCode } = endpoint;
  const location = getLocation(endpoint);
  const isInReach = near && location && computeStraightDistanceM(near, location) <= radiusM;
  if (!near || !locationName || airportCode || endpoint.place || isInReach) {
    return endpoint;
  }
  const city = await findTownWithin(places, locationName, near, radiusM);
  const place = await findVenue(places, { type, names: [locationName], centers: [near], radiusM });
  return (place ?? city)
    ? { ...endpoint, place, city, town: type === 'flight' ? undefined : city }
    : endpoint;
}

/** Names repeat across the world, so each end is sought within reach of the other. */
async function locateByDuration(
  places: PlacesService,
  booking: ExtractedBooking,
  [start, end]: Endpoints,
  minutes: number,
): Promise<Endpoints> {
  const radiusM = minutes * MAX_METERS_PER_MINUTE[booking.type === 'flight' ? 'flight' : 'ground'];
  // A journey far from the trip is located only if both of its names fit.
  const near =
    getLocation(start) ??
    (getLocation(end)
      ? undefined
      : await findLeadingTown(places, start.locationName ?? '', undefined));
  const locatedEnd = await locateWithinReach(places, booking, end, { near, radiusM });
  return [
    await locateWithinReach(places, booking, start, { near: getLocation(locatedEnd), radiusM }),
    locatedEnd,
  ];
}

/** Finds the airports or the stations of a journey, or else their towns. `booking` has complete dates. */
export async function locateJourney(
  places: PlacesService,
  booking: ExtractedBooking,
  area: DayArea,
): Promise<ResolvedEndpoint[]> {
  const { start, end, isPlanEntry } = booking;
  const stops = await Promise.all([
    locateOrigin(places, booking, area),
    locateStop(places, end, area, booking),
  ]);
  const minutes =
    computeStatedMinutes(booking) ??
    (stops.every(getLocation) ? computeMaxGroundMinutes(booking) : undefined);
  // A calendar that gives both ends one zone may only name the clock of its owner.
  const isStatedZoneReliable = !isPlanEntry || Boolean(end.time && start.timezone !== end.timezone);
  return (minutes ? await locateByDuration(places, booking, stops, minutes) : stops).map(
    (stop) => ({
      ...stop,
      timezone:
        stop.place?.timezone ??
        (isStatedZoneReliable ? stop.timezone : undefined) ??
        (isPlanEntry ? stop.city?.timezone : undefined) ??
        stop.timezone,
    }),
  );
}
