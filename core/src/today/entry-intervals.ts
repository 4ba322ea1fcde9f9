import { isTimedEvent, type DayTimeline, type TimelineEntry } from '../plan/index.ts';
import { convertToInstant, getTotalMinutes, MS_PER_MINUTE, type Instant } from '../time/index.ts';

/** Keeps the code and the ticket of an event without a duration on screen after its start. */
const MIN_INTERVAL_MS = 15 * MS_PER_MINUTE;

/** The time during which `entry` is the current one. */
export interface EntryInterval {
  entry: TimelineEntry;
  timeline: DayTimeline;
  startInstant: Instant;
  endInstant: Instant;
}

function getStartInstant(
  entry: TimelineEntry,
  { day }: DayTimeline,
  previousEnd: Instant,
): Instant | null {
  const { kind, event, time, travel } = entry;
  if (kind === 'check_out' && time !== null) {
    return convertToInstant(day.date, time, event.startZone);
  }
  if (time === null || !isTimedEvent(event)) {
    return null;
  }
  // A check-in time is only the earliest one, so the check-in waits for the entry before it.
  return event.type === 'lodging'
    ? Math.max(event.startInstant, previousEnd + (travel?.minutes ?? 0) * MS_PER_MINUTE)
    : event.startInstant;
}

/** Returns the intervals of the entries that have a time, in the order of `timeline`. */
export function listEntryIntervals(timeline: DayTimeline): EntryInterval[] {
  const intervals: EntryInterval[] = [];
  let previousEnd = -Infinity;
  for (const entry of timeline.entries) {
    const startInstant = getStartInstant(entry, timeline, previousEnd);
    if (startInstant !== null) {
      const { event } = entry;
      const durationMs = event.type === 'lodging' ? 0 : getTotalMinutes(event) * MS_PER_MINUTE;
      const endInstant = startInstant + (durationMs || MIN_INTERVAL_MS);
      intervals.push({ entry, timeline, startInstant, endInstant });
      previousEnd = startInstant + durationMs;
    }
  }
  return intervals;
}
