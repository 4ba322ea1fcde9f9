import {
  checkTrip,
  convertToWallClock,
  describeIssue,
  getTotalMinutes,
  getWeekday,
  listRouteStops,
  PACE_LIMIT_MINUTES,
  type DestinationDetails,
  type Place,
  type PlanDay,
  type PlanEvent,
  type Proposal,
} from '@daybyday/core';
import type { GuideContext } from '../guide-model.ts';
import { isSight } from '../planning/candidate.ts';
import type { SavedPlace } from '../planning/trip-gazetteer.ts';
import { truncateText } from '../truncate-text.ts';

// These bound the prompt, whatever the size of the trip.
const MAX_EVENTS_PER_DAY = 25;
const MAX_LIST_LENGTH = 100;
const MAX_SHORTLIST_LENGTH = 400;
const MAX_SHORTLIST_LENGTH_PER_DESTINATION = 60;
const MAX_NOTE_EXCERPT_LENGTH = 300;

function truncateNote(note: string): string {
  return truncateText(note, MAX_NOTE_EXCERPT_LENGTH);
}

/** Leaves out null and empty values, which only cost tokens. */
export function serializeForModel(value: unknown): string {
  return JSON.stringify(value, (_key, entry: unknown) =>
    entry === null || entry === '' ? undefined : entry,
  );
}

function describePlace({ id, name, lat, lng, category }: Place): object {
  return { id, name, lat, lng, category };
}

function describeSavedPlace(place: SavedPlace): object {
  return {
    ...describePlace(place),
    voteCount: place.voteCount || null,
    note: truncateNote(place.note),
  };
}

/** A booking stores instants, which the model could take for local times. */
function formatLocalTime(timestamp: string | null, timezone: string): string | null {
  const wallClock = timestamp && convertToWallClock(Date.parse(timestamp), timezone);
  return wallClock && `${wallClock.date} ${wallClock.time}`;
}

function describeEvent(event: PlanEvent): object {
  const { id, type, title, startTime, nightCount, place, endPlace, booking } = event;
  return {
    id,
    type,
    title,
    startTime,
    startTimezone: event.startTimezone,
    endTimezone: event.endTimezone,
    durationMin: getTotalMinutes(event),
    nightCount,
    note: truncateNote(event.note),
    place: place && describePlace(place),
    endPlace: endPlace && describePlace(endPlace),
    booking: booking && {
      provider: booking.provider,
      confirmationCode: booking.confirmationCode,
      seat: booking.seat,
      checkInTime: formatLocalTime(booking.checkInTime, event.startZone),
      checkOutTime: formatLocalTime(booking.checkOutTime, event.endZone),
    },
  };
}

function describeDay({ index, date, note, events }: PlanDay): object {
  return {
    dayNumber: index + 1,
    date,
    weekday: getWeekday(date),
    note: truncateNote(note),
    events: events.slice(0, MAX_EVENTS_PER_DAY).map(describeEvent),
  };
}

/** Returns all that the provider learns about a trip: nothing of its members, expenses or photos. */
export function describeTrip({ plan, savedPlaces, climate }: GuideContext): string {
  const { title, destination, description, timezone, travellers, pace, interests } = plan;
  return serializeForModel({
    title,
    destination,
    description,
    timezone,
    today: convertToWallClock(Date.now(), timezone).date,
    travellers,
    pace,
    maxPlannedMinutesPerDay: PACE_LIMIT_MINUTES[pace],
    interests,
    climate,
    savedPlaces: savedPlaces.slice(0, MAX_LIST_LENGTH).map(describeSavedPlace),
    route: listRouteStops(plan).map(({ place, nightCount }) => ({ name: place.name, nightCount })),
    travelMode: plan.travelMode,
    days: plan.days.map(describeDay),
    issues: checkTrip(plan)
      .slice(0, MAX_LIST_LENGTH)
      .map((issue) => ({ id: issue.id, date: issue.date, message: describeIssue(issue).message })),
  });
}

export function describeProposal({ action, payload, warnings }: Proposal): object {
  const { date, event, before, place } = payload;
  return {
    action,
    eventId: before && payload.eventId,
    date,
    event: { title: before?.title, ...event },
    place: place && { id: place.providerPlaceId, name: place.name },
    warnings,
  };
}

export function describeShortlist(destinations: DestinationDetails[]): string {
  const placeCount = Math.min(
    MAX_SHORTLIST_LENGTH_PER_DESTINATION,
    Math.ceil(MAX_SHORTLIST_LENGTH / destinations.length),
  );
  return serializeForModel(
    destinations.map(({ place, places, dayTrips }) => ({
      destination: place.name,
      dayTrips: dayTrips.map((dayTrip) => dayTrip.place.name),
      places: places
        .filter((candidate) => isSight({ ...candidate, isSaved: false }))
        .toSorted((first, second) => second.popularity - first.popularity)
        .slice(0, placeCount)
        .map(({ name }) => name),
    })),
  );
}
