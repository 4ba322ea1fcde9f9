import {
  eventFieldsSchema,
  type Meal,
  type ProposalInput,
  type ScheduledStop,
} from '@daybyday/core';
import { truncateText } from '../truncate-text.ts';
import type { Candidate } from './candidate.ts';
import type { DayPlanner } from './day-planner.ts';
import type { GuideStop } from './guide-stop.ts';

export const MEAL_TITLES: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
};
const SUNSET_TITLE = 'Sunset';
const MAX_QUOTED_NOTE_LENGTH = 160;

export interface PlannedStop {
  proposalInput: ProposalInput;
  place: Candidate | null;
  meal?: Meal;
}

function formatTitle(planner: DayPlanner, { stop, startTime }: ScheduledStop<GuideStop>): string {
  const titlePrefix = stop.meal ? MEAL_TITLES[stop.meal] : stop.sunsetTime && SUNSET_TITLE;
  if (stop.place) {
    return titlePrefix ? `${titlePrefix} at ${stop.place.name}` : stop.place.name;
  }
  const { previous } = planner.findNeighbors(startTime);
  // By dinner time the traveller has long left the last sight.
  const isOnRoute = previous?.isVisit && stop.meal === 'lunch';
  return isOnRoute ? `${titlePrefix} near ${previous.place.name}` : `${titlePrefix}`;
}

function describeInterest({ voteCount = 0, note = '' }: Candidate): string {
  const excerpt = truncateText(note, MAX_QUOTED_NOTE_LENGTH);
  return [
    voteCount > 0 &&
      (voteCount === 1 ? 'One of you wants to go.' : `${voteCount} of you want to go.`),
    note && `Saved with the note “${excerpt}${excerpt === note ? '' : '…'}”`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** A card has no room for the credit that an imported description needs. */
function writeReason({ place, sunsetTime }: GuideStop): string {
  if (!place) {
    return 'I know no suitable place close by, so this keeps time to eat.';
  }
  if (place.earlierVisitCount) {
    return 'A return visit, since I know no other place to eat close by.';
  }
  const description = place.descriptionCredit ? null : place.description;
  const reason =
    place.pickReason ||
    describeInterest(place) ||
    description ||
    (place.isSaved ? 'You saved this place.' : 'It is close to your route.');
  return sunsetTime ? `${reason} Timed for the sunset.` : reason;
}

/** A stop with the id of one of the day's events changes that event. */
function buildProposalInput(
  planner: DayPlanner,
  scheduled: ScheduledStop<GuideStop>,
): ProposalInput {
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
    reason: writeReason(stop),
  };
}

export function listPlannedStops(planner: DayPlanner): PlannedStop[] {
  return planner.scheduledStops.map((scheduled) => ({
    proposalInput: buildProposalInput(planner, scheduled),
    place: scheduled.stop.place,
    meal: scheduled.stop.meal,
  }));
}
