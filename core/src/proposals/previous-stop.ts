import { getDayTimeline, listNightStays, type DayTimeline, type TripPlan } from '../plan/index.ts';
import { memoizeByIdentity } from '../memoize-by-identity.ts';
import {
  findLeg,
  getFinalPlace,
  isJourney,
  type TravelEstimate,
  type TravelLocation,
} from '../travel/index.ts';
import type { EventSummary } from './proposal.ts';

export interface PreviousStop {
  title: string;
  travel: TravelEstimate;
}

const getNightStays = memoizeByIdentity(listNightStays);

/** Returns the index that the event has in the timeline, or would have by its start time. */
function findEntryIndex({ entries }: DayTimeline, eventId: string, event: EventSummary): number {
  const ownIndex = entries.findIndex((entry) => entry.event.id === eventId);
  const laterIndex = entries.findIndex(
    ({ kind, time }) => kind === 'stay' || (time ?? '') > (event.startTime ?? '24:00'),
  );
  return [ownIndex, laterIndex].find((index) => index !== -1) ?? entries.length;
}

/** Skips stops without a place, such as "Lunch near the castle". A day starts at its lodging. */
export function findPreviousStop(
  plan: TripPlan,
  eventId: string,
  event: EventSummary,
): PreviousStop | null {
  const day = plan.days.find(({ date }) => date === event.date);
  if (!day || !event.place) {
    return null;
  }
  const timeline = getDayTimeline(plan, day.index);
  const previousEntry = timeline.entries
    .slice(0, findEntryIndex(timeline, eventId, event))
    .filter((entry) => entry.event.place || isJourney(entry.event))
    .at(-1);
  const origin = previousEntry
    ? getFinalPlace(previousEntry.event)
    : getNightStays(plan)[day.index - 1]?.place;
  const leg = findLeg<TravelLocation>(origin ?? null, event, plan.travelMode);
  if (!origin || !leg) {
    return null;
  }
  // Without `leg.origin`, whose id is new in each scenario, two reviews can be compared by value.
  const { mode, minutes, distanceM } = leg;
  return { title: origin.name, travel: { mode, minutes, distanceM } };
}
