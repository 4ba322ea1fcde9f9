import type { GuideContext, GuideModelRequest } from '@daybyday/backend/guide/guide-model';
import { normalizeName } from '@daybyday/backend/places/names/normalize-name';
import {
  isSameRegion,
  listNightStays,
  listPlanEvents,
  type Coordinates,
  type GazetteerPlace,
  type PlanDay,
  type PlanEvent,
  type TripPlan,
} from '@daybyday/core';
import { CHOICE_QUESTION, ClarificationError } from '../clarification.ts';
import { formatList, formatPosition } from '../format-text.ts';
import { findMeal } from './parse-subject.ts';
import { parseWhen } from './parse-when.ts';

const FILLER_WORDS = new Set('the a an my our that this to of at visit stop event trip'.split(' '));
const MAX_LISTED_EVENTS = 4;

function listWords(text: string): string[] {
  return normalizeName(text)
    .split(' ')
    .filter((word) => word && !FILLER_WORDS.has(word));
}

/** "Lunch near the castle" is not what "the castle" means. */
function listOwnWords({ title, place, type }: PlanEvent): string[] {
  const kind = type === 'lodging' ? 'hotel stay accommodation' : type;
  return listWords(
    `${title.split(' near ')[0]} ${place?.name ?? ''} ${place?.category ?? ''} ${kind}`,
  );
}

/** Tells whether the day, or by default any day, is spent in the region of `point`. */
export function isInVisitedRegion(
  { plan }: GuideContext,
  point: Coordinates,
  dayIndex?: number,
): boolean {
  const dayLocations = dayIndex === undefined ? plan.dayLocations : [plan.dayLocations[dayIndex]];
  const regions = dayLocations.flatMap((locations) => locations.regions);
  return regions.length === 0 || regions.some((region) => isSameRegion(region, point));
}

/** Returns the gazetteer's matches for `name` in the regions that the trip visits. */
export async function searchLocalPlaces(
  context: GuideContext,
  name: string,
  dayIndex?: number,
): Promise<GazetteerPlace[]> {
  const { tools } = context;
  const query = name.replace(/^the /i, '');
  const exactMatch = await tools.matchPlace({ name: query }, dayIndex);
  const places = exactMatch ? [exactMatch] : await tools.searchPlaces(query, dayIndex);
  return places.filter((place) => isInVisitedRegion(context, place));
}

/** A stay also belongs to the later nights that it covers. */
function listDayEvents(plan: TripPlan, days: PlanDay[]): PlanEvent[] {
  const stays = listNightStays(plan);
  return [...new Set(days.flatMap(({ events, index }) => events.concat(stays[index] ?? [])))];
}

/** Matches by title, then by words, then through the gazetteer's other names and typos. */
export async function matchEvents(
  context: GuideContext,
  phrase: string,
  days: PlanDay[],
): Promise<PlanEvent[]> {
  const events = days.length > 0 ? listDayEvents(context.plan, days) : listPlanEvents(context.plan);
  const words = listWords(phrase);
  if (words.length === 0) {
    return [];
  }
  const matches = [
    events.filter(({ title }) => listWords(title).join() === words.join()),
    events.filter((event) => words.every((word) => listOwnWords(event).includes(word))),
  ];
  // "Lunch" can be one event's whole title and still mean another.
  const isBareMeal = words.length === 1 && findMeal(words[0]);
  const closestMatches = matches.slice(isBareMeal ? 1 : 0).find((list) => list.length > 0);
  if (closestMatches) {
    return closestMatches;
  }
  const places = await searchLocalPlaces(context, phrase, days.at(0)?.index);
  return events.filter((event) => places.some(({ id }) => id === event.place?.providerPlaceId));
}

/** Returns the plan's events that the latest reply with cards was about. */
function listDiscussedEvents({ plan, history }: GuideModelRequest): PlanEvent[] {
  const { proposals = [] } = history.findLast((reply) => reply.proposals.length > 0) ?? {};
  return listPlanEvents(plan).filter(({ id }) =>
    proposals.some(({ payload }) => payload.eventId === id),
  );
}

export function createUnknownEventError(phrase: string): ClarificationError {
  return new ClarificationError(
    `I couldn't find “${phrase.trim()}” in your plan. Use its name as the itinerary shows it.`,
  );
}

export interface ChoiceRequest extends GuideModelRequest {
  /** The traveller's answer to "Do you mean …?", such as "day 2". */
  choiceText?: string;
}

function isChosenEvent({ plan, choiceText = '' }: ChoiceRequest, event: PlanEvent): boolean {
  const { days, time, rest } = parseWhen(choiceText, plan);
  return (
    (days.length === 0 || days.some(({ id }) => id === event.dayId)) &&
    (!time || time === event.startTime) &&
    listWords(rest.replace(/\bone\b/i, '')).every((word) => listOwnWords(event).includes(word))
  );
}

/** Returns the one event that a phrase such as "lunch on Friday" names, else asks which. */
export async function getNamedEvent(
  request: ChoiceRequest,
  phrase: string,
  preferredDays: PlanDay[] = [],
): Promise<PlanEvent> {
  const { plan } = request;
  const { days, time, rest } = parseWhen(phrase, plan);
  const matches = /^(?:it|that)$/i.test(rest)
    ? listDiscussedEvents(request)
    : await matchEvents(request, rest, days);
  const preferredMatches = matches.filter(({ dayId }) =>
    preferredDays.some(({ id }) => id === dayId),
  );
  const events = (preferredMatches.length > 0 ? preferredMatches : matches).filter(
    (event) => (!time || event.startTime === time) && isChosenEvent(request, event),
  );
  if (events.length === 0) {
    throw createUnknownEventError(phrase);
  }
  if (events.length > 1) {
    const options = events
      .slice(0, MAX_LISTED_EVENTS)
      .map((event) => `${event.title} on ${formatPosition(plan, event)}`);
    throw new ClarificationError(`${CHOICE_QUESTION} ${formatList(options, 'disjunction')}?`);
  }
  return events[0];
}
