import type { GuideModelRequest, GuideReply } from '@daybyday/backend/guide/guide-model';
import { findMealEvent } from '@daybyday/backend/guide/planning/add-meals';
import type { PlannedStop } from '@daybyday/backend/guide/planning/planned-stop';
import type {
  SuggestionRequest,
  Suggestions,
} from '@daybyday/backend/guide/planning/suggest-stops';
import {
  estimateTravel,
  getEventEnd,
  getFinalPlace,
  getPlanDay,
  isTimedEvent,
  isVisit,
} from '@daybyday/core';
import type { Meal, PlanEvent, StartLimits } from '@daybyday/core';
import { ClarificationError } from '../clarification.ts';
import { matchEvents, searchLocalPlaces } from '../language/match-events.ts';
import { findMeal, listSubjects } from '../language/parse-subject.ts';
import { getRelativeLimits } from '../language/parse-target.ts';
import { parseWhen, type When } from '../language/parse-when.ts';
import { normalizeMessage } from '../language/phrases.ts';
import { formatDay, formatList, joinSentences } from '../wording.ts';
import { addReasons } from './write-reasons.ts';

export const MORE_REQUEST =
  /^(?:(?:show|give) me |any |some )?(?:(?:more|others?)(?: ideas| options| suggestions)?|(?:something|anything|what) else)$/i;
const RELATION = /\b(near(?:by| to)?|around|close to|next to|by|after|before) /i;
const COUNT_PHRASES = ['Here is one idea', 'Here are two ideas', 'Here are three ideas'];

/** Where and when to look, and how the reply refers to that. */
interface Anchor extends Pick<SuggestionRequest, 'near' | 'dayIndex' | keyof StartLimits> {
  label?: string;
}

function createEventAnchor(
  { plan }: GuideModelRequest,
  event: PlanEvent,
  relation: string,
): Anchor {
  const label = `${relation} ${event.title}`;
  if (event.type === 'lodging' || (relation === 'near' && event.place)) {
    return { label, near: event.place ?? undefined };
  }
  const isAfter = relation === 'after' && isTimedEvent(event);
  const endDay = plan.days.find(({ date }) => isAfter && date === getEventEnd(event).date);
  return {
    label: `${label} on ${formatDay(plan, event.date)}`,
    // Nobody wants to stay at the airport after landing.
    near: (isVisit(event) && getFinalPlace(event)) || undefined,
    dayIndex: (endDay ?? getPlanDay(plan, event.dayId)).index,
    ...getRelativeLimits(event, relation),
  };
}

async function findAnchor(request: GuideModelRequest, when: When): Promise<Anchor> {
  const [, relationWords, name] = when.rest.split(RELATION);
  if (!name) {
    return when.days.length > 0
      ? { label: `for ${formatDay(request.plan, when.days[0].date)}` }
      : {};
  }
  const relation = /after|before/i.exec(relationWords)?.[0].toLowerCase() ?? 'near';
  const event =
    (await matchEvents(request, name, when.days)).at(0) ??
    (await matchEvents(request, name, [])).at(0);
  if (event) {
    return createEventAnchor(request, event, relation);
  }
  const [place] = await searchLocalPlaces(request, name, when.days.at(0)?.index);
  if (!place) {
    throw new ClarificationError(
      `I couldn't find “${name}” in your plan or among the places I know. Try the name of one of your stops.`,
    );
  }
  return { label: `near ${place.name}`, near: place };
}

function parseRequestedKind({ rest, partOfDay, time }: When): SuggestionRequest {
  const [text] = rest.split(RELATION);
  const { categories, interest, keywords } = listSubjects(text).at(0) ?? {};
  const isEvening = (time ?? partOfDay?.earliestStart ?? '') >= '17:00';
  const defaultMeal = isEvening ? 'dinner' : 'lunch';
  const meal = findMeal(text) ?? (categories?.[0] === 'restaurant' ? defaultMeal : undefined);
  const preferences = { keywords, shouldIncludeSunset: /\bsunset/i.test(text) };
  return meal ? { meal, preferences } : { categories, interest, preferences };
}

function describeMeal(
  { place, meal, draft }: PlannedStop,
  otherCount: number,
  label?: string,
): string {
  return joinSentences([
    `I suggest ${meal} at ${[place?.name, label].filter(Boolean).join(', ')}.`,
    draft.action === 'update' && `It would replace the ${meal} you have.`,
    otherCount > 0 && 'Here is what else fits close by.',
  ]);
}

function describeSuggestions({ stops, alternatives }: Suggestions, { label }: Anchor): string {
  const names = formatList(
    alternatives.map(({ name }) => name),
    'disjunction',
  );
  if (stops.length === 0) {
    return names
      ? `You could try ${names}, but I can't fit that around your plans and the opening hours. Ask me to add it at a time you choose, or to make the day lighter.`
      : `I don't know any more places like that ${label ?? 'for this trip'}.`;
  }
  const mealStop = stops.find(({ meal }) => meal);
  if (mealStop) {
    return joinSentences([
      describeMeal(mealStop, stops.length - 1, label),
      names && `You could also eat at ${names}.`,
    ]);
  }
  return joinSentences([
    `${COUNT_PHRASES[stops.length - 1]} ${label ?? 'for your trip'}.`,
    stops.length > 1 && 'They fit together, so approve as many as you like.',
  ]);
}

/** A search for a meal comes up empty when the best restaurant there is already in the plan. */
function mentionPlannedMeal(
  { plan }: GuideModelRequest,
  meal: Meal,
  { near }: Anchor,
): string | undefined {
  const event = plan.days
    .map((day) => findMealEvent(day, meal))
    .find((other) => near && other?.place && estimateTravel(near, other.place).mode === 'walk');
  return event && `You already have ${event.title} close by, on ${formatDay(plan, event.date)}.`;
}

export async function findPlaces(
  request: GuideModelRequest,
  options: Pick<SuggestionRequest, 'count' | 'excludedPlaceIds'> = {},
): Promise<GuideReply> {
  const when = parseWhen(request.text, request.plan);
  const anchor = await findAnchor(request, when);
  const kind = parseRequestedKind(when);
  const suggestions = await request.tools.suggestStops({
    ...kind,
    ...(when.time ? { earliestStart: when.time } : when.partOfDay),
    dayIndex: when.days.at(0)?.index,
    ...anchor,
    ...options,
  });
  return {
    text: joinSentences([
      kind.meal && suggestions.stops.length === 0 && mentionPlannedMeal(request, kind.meal, anchor),
      describeSuggestions(suggestions, anchor),
    ]),
    drafts: addReasons(suggestions.stops, request.climate),
  };
}

/** Repeats the latest find without the places that it and its repeats proposed. */
export function findMorePlaces(request: GuideModelRequest): Promise<GuideReply> {
  const texts = request.history.map(({ userMessage }) => normalizeMessage(userMessage?.text ?? ''));
  const findIndex = texts.findLastIndex((text) => !MORE_REQUEST.test(text));
  const excludedPlaceIds = request.history
    .slice(Math.max(findIndex, 0))
    .flatMap(({ proposals }) => proposals)
    .flatMap(({ payload }) => payload.place?.providerPlaceId ?? []);
  return findPlaces({ ...request, text: texts[findIndex] ?? '' }, { excludedPlaceIds });
}
