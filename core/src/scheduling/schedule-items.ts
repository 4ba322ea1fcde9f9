import { getOpeningHours } from '../opening-hours/index.ts';
import { type TimedPlanEvent, isLongJourney } from '../plan/index.ts';
import type { Coordinates } from '../schemas/index.ts';
import { convertToInstant, MS_PER_MINUTE } from '../time/index.ts';
import {
  AIRPORT_BUFFER_MINUTES,
  changesLocation,
  isJourney,
  STATION_BUFFER_MINUTES,
  UNKNOWN_TRANSFER_MINUTES,
} from '../travel/index.ts';
import { roundUpStart, type ScheduleItem, type StartWindow } from './compute-start-times.ts';
import type { DayContext } from './day-context.ts';
import { listPresenceWindows } from './presence-windows.ts';
import { createEventItem } from './shift-events.ts';
import { intersectWindows, listDateWindows, listOpenWindows } from './start-windows.ts';
import { MEAL_WINDOWS, type Stop } from './stop.ts';

function createFixedItem(event: TimedPlanEvent): ScheduleItem {
  if (!isJourney(event)) {
    return createEventItem(event);
  }
  const buffers = event.type === 'flight' ? AIRPORT_BUFFER_MINUTES : STATION_BUFFER_MINUTES;
  const transferMinutes = isLongJourney(event) ? UNKNOWN_TRANSFER_MINUTES : 0;
  return {
    ...createEventItem(event),
    bufferBeforeMin: buffers.before + (event.place ? 0 : transferMinutes),
    bufferAfterMin: buffers.after + (event.endPlace ? 0 : transferMinutes),
  };
}

/** Returns the day's events, those of other days that touch `span`, and the nearest on each side. */
export function listFixedItems(
  { day, fixedEvents }: DayContext,
  span: StartWindow,
): ScheduleItem[] {
  const locatedEvents = fixedEvents.filter(changesLocation);
  const earlierEvents = locatedEvents.filter((event) => event.endInstant < span.earliest);
  const previousEvent = earlierEvents.reduce<TimedPlanEvent | undefined>(
    (latestEvent, event) =>
      latestEvent && latestEvent.endInstant > event.endInstant ? latestEvent : event,
    undefined,
  );
  const nextEvent = locatedEvents.find((event) => event.startInstant > span.latest);
  return fixedEvents
    .filter(
      (event) =>
        event === previousEvent ||
        event === nextEvent ||
        event.dayId === day.id ||
        (event.endInstant >= span.earliest && event.startInstant <= span.latest),
    )
    .map(createFixedItem);
}

export function getStopTimezone(context: DayContext, stop: Stop): string {
  return stop.timezone ?? stop.place?.timezone ?? context.defaultTimezone;
}

/** Returns the starts on the context's date from which the stop's place is open throughout. */
export function listStopOpenWindows(context: DayContext, stop: Stop): StartWindow[] {
  const { date } = context.day;
  const timezone = getStopTimezone(context, stop);
  const dateWindows = listDateWindows(date, timezone);
  const openingHours = getOpeningHours(stop.place, date);
  return openingHours
    ? intersectWindows(
        dateWindows,
        listOpenWindows(openingHours, date, stop.place?.timezone ?? timezone, stop.durationMin),
      )
    : dateWindows;
}

/** `span` holds the whole stop, from its start to its end. */
export function createStopItem(context: DayContext, stop: Stop, span: StartWindow): ScheduleItem {
  const { date } = context.day;
  const timezone = getStopTimezone(context, stop);
  const mealWindow = stop.meal && MEAL_WINDOWS[stop.meal];
  const earliestStart = stop.earliestStart ?? mealWindow?.earliestStart ?? '00:00';
  const latestStart = stop.latestStart ?? mealWindow?.latestStart ?? '23:59';
  const location: Coordinates | null = stop.place ?? stop.region ?? context.defaultLocation;
  const windows = intersectWindows(
    listStopOpenWindows(context, stop),
    listPresenceWindows(context, location),
    [{ earliest: span.earliest, latest: span.latest - stop.durationMin * MS_PER_MINUTE }],
    [
      {
        earliest: convertToInstant(date, earliestStart, timezone),
        latest: convertToInstant(date, latestStart, timezone),
      },
    ],
  ).map(({ earliest, latest }) => ({ earliest: roundUpStart(earliest), latest }));
  return {
    id: stop.id,
    durationMin: stop.durationMin,
    timing: { kind: 'free', windows },
    startLocation: stop.place,
    endLocation: stop.place ?? 'previous',
    legOverrides: stop.legOverrides,
    bufferBeforeMin: 0,
    bufferAfterMin: 0,
  };
}
