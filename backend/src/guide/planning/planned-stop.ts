import {
  estimateTravel,
  eventFieldsSchema,
  type Interest,
  type LocalTime,
  type Meal,
  type ProposalInput,
  type ScheduledStop,
  type TravelEstimate,
} from '@daybyday/core';
import { findKeyword, listSharedInterests, type Candidate, type Preferences } from './candidate.ts';
import type { DayPlanner } from './day-planner.ts';
import type { GuideStop } from './guide-stop.ts';

export const MEAL_TITLES: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
};
export const SUNSET_TITLE = 'Sunset';

/** A timed stop with the facts from which a model writes its reason. */
export interface PlannedStop {
  proposalInput: Omit<ProposalInput, 'reason'>;
  place: Candidate | null;
  meal?: Meal;
  sunsetTime?: LocalTime;
  sharedInterests: Interest[];
  matchedKeyword?: string;
  previousStop?: { name: string; travel: TravelEstimate };
}

function formatTitle(planner: DayPlanner, { stop, startTime }: ScheduledStop<GuideStop>): string {
  const titlePrefix = stop.meal ? MEAL_TITLES[stop.meal] : stop.sunsetTime && SUNSET_TITLE;
  if (stop.place) {
    return titlePrefix ? `${titlePrefix} at ${stop.place.name}` : stop.place.name;
  }
  const { previous } = planner.findNeighbors(startTime);
  // By dinner time the traveller has long left the last sight.
  const isOnRoute = previous?.isVisit && stop.meal === 'lunch';
  return isOnRoute ? `${titlePrefix} near ${previous.name}` : `${titlePrefix}`;
}

/** A stop with the id of one of the day's events changes that event. */
function buildProposalInput(
  planner: DayPlanner,
  scheduled: ScheduledStop<GuideStop>,
): PlannedStop['proposalInput'] {
  const { stop, startTime, timezone } = scheduled;
  const eventId = planner.day.events.find(({ id }) => id === stop.id)?.id;
  const maxTitleLength = eventFieldsSchema.shape.title.maxLength ?? undefined;
  return {
    action: eventId ? 'update' : 'add',
    eventId,
    date: planner.day.date,
    event: {
      type: stop.meal ? 'meal' : 'activity',
      title: formatTitle(planner, scheduled).slice(0, maxTitleLength),
      startTime,
      startTimezone: timezone,
      durationMin: stop.durationMin,
    },
    place: stop.place ? { id: stop.place.id, name: stop.place.name } : undefined,
  };
}

export function listPlannedStops(planner: DayPlanner, preferences: Preferences): PlannedStop[] {
  return planner.scheduledStops.map((scheduled) => {
    const { place, meal, sunsetTime } = scheduled.stop;
    const proposalInput = buildProposalInput(planner, scheduled);
    if (!place) {
      return { proposalInput, place, meal, sharedInterests: [] };
    }
    const { previous } = planner.findNeighbors(scheduled.startTime);
    return {
      proposalInput,
      place,
      meal,
      sunsetTime,
      sharedInterests: listSharedInterests(place, preferences),
      matchedKeyword: findKeyword(place, preferences.keywords),
      previousStop: previous && {
        name: previous.name,
        travel: estimateTravel(previous, place, planner.plan.travelMode),
      },
    };
  });
}
