import {
  addDaysToDate,
  convertToInstant,
  countDaysBetween,
  bookingFieldsSchema,
  eventFieldsSchema,
  isJourney,
  MAX_TRIP_DAYS,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  parseAmount,
  splitTotalMinutes,
  type EventType,
  type Instant,
  type ProposedBooking,
  type ProposedEvent,
} from '@daybyday/core';
import { cleanText } from './clean-booking.ts';
import { isSameSubject } from './is-same-subject.ts';
import { createPlaceReference } from './place-references.ts';
import type { ResolvedBooking } from './resolved-booking.ts';

const DEFAULT_TITLES: Record<EventType, string> = {
  flight: 'Flight',
  transport: 'Journey',
  lodging: 'Stay',
  meal: 'Restaurant booking',
  activity: 'Booking',
  other: 'Booking',
};

interface Schedule {
  startTimezone: string;
  endTimezone: string;
  startInstant: Instant | undefined;
  endInstant: Instant | undefined;
}

/** Returns "from A to B", with which the title of an imported journey ends. */
export function formatRoute(booking: ResolvedBooking): string | undefined {
  const [origin, destination] = [booking.start, booking.end].map(
    ({ airportCode, locationName }) => airportCode ?? locationName,
  );
  return isJourney(booking) && !booking.isRental && origin && destination
    ? `from ${origin} to ${destination}`
    : undefined;
}

export function formatTitle(booking: ResolvedBooking): string {
  const { type, name, provider, serviceNumber } = booking;
  if (booking.isPlanEntry && type !== 'flight' && name) {
    return name;
  }
  if (booking.isRental) {
    return cleanText(provider ? `Hire car from ${provider}` : name) ?? 'Hire car';
  }
  const route = formatRoute(booking);
  const needsNoun = type === 'flight' || (!provider && /^\d+$/.test(serviceNumber ?? ''));
  const service = [needsNoun ? DEFAULT_TITLES[type] : provider, serviceNumber]
    .filter(Boolean)
    .join(' ');
  const title = route
    ? `${service || DEFAULT_TITLES[type]} ${route}`
    : (name ?? booking.venueName ?? booking.fallbackTitle ?? service);
  return cleanText(title) ?? DEFAULT_TITLES[type];
}

function computeSchedule({ type, start, end }: ResolvedBooking, fallbackZone: string): Schedule {
  const startTimezone = start.timezone ?? end.timezone ?? fallbackZone;
  const endTimezone = end.timezone ?? startTimezone;
  const { date: startDate, time: startTime } = start;
  const { date: endDate, time: endTime } = end;
  const startInstant =
    startDate && startTime ? convertToInstant(startDate, startTime, startTimezone) : undefined;
  let endInstant: Instant | undefined;
  if (endDate && endTime) {
    endInstant = convertToInstant(endDate, endTime, endTimezone);
  } else if (startDate && startInstant && endTime && type !== 'lodging') {
    // Without a date, the end is the first time after the start that its clock shows `endTime`.
    endInstant = [-1, 0, 1, 2]
      .map((dayOffset) =>
        convertToInstant(addDaysToDate(startDate, dayOffset), endTime, endTimezone),
      )
      .find((instant) => instant >= startInstant);
  }
  return { startTimezone, endTimezone, startInstant, endInstant };
}

function countMinutes({ startInstant, endInstant }: Schedule): number {
  return startInstant && endInstant ? (endInstant - startInstant) / MS_PER_MINUTE : 0;
}

function countNights({ start, end }: ResolvedBooking): number | undefined {
  const nightCount = start.date && end.date && countDaysBetween(start.date, end.date);
  return eventFieldsSchema.shape.nightCount.safeParse(nightCount).data ?? undefined;
}

/** Returns what the source says of its location and the event's place does not. */
function formatVenue(booking: ResolvedBooking): string {
  const { venueName, address = '', start, note } = booking;
  const venue = venueName && address.includes(venueName) ? undefined : venueName;
  const reference = createPlaceReference(booking, 'start');
  if (!reference && booking.isRental && !booking.isPlanEntry && !address) {
    return [...new Set([start.locationName, booking.end.locationName])].filter(Boolean).join(' → ');
  }
  if (!reference) {
    return address && note?.includes(address) ? '' : [venue, address].filter(Boolean).join(', ');
  }
  // An entry's location may name a meeting point beside the gazetteer's place.
  const placeText = [start.place?.name, start.place?.address, start.locationName, start.town?.name];
  const hasMoreDetail =
    address !== venueName && !isSameSubject({ name: address }, { venueName: placeText.join(' ') });
  return booking.isPlanEntry &&
    booking.type !== 'flight' &&
    start.place &&
    hasMoreDetail &&
    !note?.includes(address)
    ? address
    : '';
}

/** No field holds the last day of an untimed event, such as a festival. */
function formatLastDay({ type, start, end, candidateDates }: ResolvedBooking): string {
  if (
    type === 'lodging' ||
    candidateDates ||
    end.time ||
    !start.date ||
    !end.date ||
    end.date <= start.date
  ) {
    return '';
  }
  return `Until ${new Date(end.date).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' })}`;
}

function formatInstant(instant: Instant | undefined): string | undefined {
  return instant === undefined ? undefined : new Date(instant).toISOString();
}

function readPrice({ price, currency }: ResolvedBooking): ProposedBooking {
  const priceCurrency = bookingFieldsSchema.shape.priceCurrency.safeParse(currency).data;
  const result = price && priceCurrency ? parseAmount(price, priceCurrency, '.') : undefined;
  return result?.status === 'ok' ? { priceMinor: result.value, priceCurrency } : {};
}

/** Returns the fields that `source` states. The others are undefined, so an update keeps them. */
export function buildEventFields(
  source: ResolvedBooking,
  fallbackZone: string,
): { event: ProposedEvent; booking: ProposedBooking } {
  const schedule = computeSchedule(source, fallbackZone);
  const minutes = countMinutes(schedule);
  const isStay = source.type === 'lodging';
  const maxMinutes = (isJourney(source) ? MAX_TRIP_DAYS : 1) * MINUTES_PER_DAY;
  // A hire car, or a booking that is too long for an event, keeps its end as a stay does.
  const isPeriod = isStay || source.isRental || minutes > maxMinutes;
  const hasInstants = isPeriod && !source.candidateDates;
  const hasZone = Boolean(source.start.timezone ?? source.end.timezone);
  return {
    event: {
      type: source.type,
      title: formatTitle(source),
      startTime: source.start.time,
      ...(!isPeriod && minutes > 0 && splitTotalMinutes(minutes)),
      note:
        [formatVenue(source), formatLastDay(source), source.note].filter(Boolean).join('\n') ||
        undefined,
      startTimezone: hasZone || hasInstants ? schedule.startTimezone : undefined,
      endTimezone: hasZone && isJourney(source) ? schedule.endTimezone : undefined,
      nightCount: isStay ? countNights(source) : undefined,
    },
    booking: {
      provider: source.provider,
      confirmationCode: source.confirmationCode,
      seat: cleanText([...new Set(source.seats)].join(', ')),
      serviceNumber: source.serviceNumber,
      terminal: source.terminal,
      coach: source.coach,
      phone: source.phone,
      ...readPrice(source),
      freeCancellationDate:
        bookingFieldsSchema.shape.freeCancellationDate.safeParse(source.freeCancellationDate)
          .data ?? undefined,
      checkInTime: hasInstants ? formatInstant(schedule.startInstant) : undefined,
      checkOutTime: hasInstants ? formatInstant(schedule.endInstant) : undefined,
      // Version 1 stored such a journey as a period, which now means a hire car.
      ...(!isPeriod && minutes > MINUTES_PER_DAY && { checkInTime: null, checkOutTime: null }),
      bookedDate: source.candidateDates ? undefined : source.start.date,
    },
  };
}

/** Returns 0 unless `booking` has both times. */
export function computeElapsedMinutes(booking: ResolvedBooking, fallbackZone: string): number {
  return countMinutes(computeSchedule(booking, fallbackZone));
}
