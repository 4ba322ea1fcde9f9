import type { GuideModelRequest, GuideReply } from '@daybyday/backend/guide/guide-model';
import { findMealEvent } from '@daybyday/backend/guide/planning/meals';
import type {
  SuggestionRequest,
  Suggestions,
} from '@daybyday/backend/guide/planning/suggest-stops';
import { estimateTravel, type Meal } from '@daybyday/core';
import { correctSpelling } from '../language/correct-spelling.ts';
import { findAnchor, RELATION, type Anchor } from '../language/parse-anchor.ts';
import { findDiet, findMeal, listSubjects, listTags } from '../language/parse-subject.ts';
import { parseWhen, type When } from '../language/parse-when.ts';
import { normalizeMessage } from '../language/phrases.ts';
import { formatDay, formatList, joinSentences } from '../format-text.ts';

export const MORE_REQUEST =
  /^(?:(?:show|give) me |any |some )?(?:(?:more|others?)(?: ideas| options| suggestions)?|(?:something|anything|what) else)$/i;
const UNCHECKED_NEED =
  /\b(?:halal|kosher|(?:gluten|dairy|lactose|nut|step)[- ]free|(?:wheelchair[- ])?accessible)\b/i;
const COUNT_PHRASES = ['Here is one idea', 'Here are two ideas', 'Here are three ideas'];

function parseRequestedKind(
  { rest, partOfDay, time }: When,
  { text: message, plan }: GuideModelRequest,
): SuggestionRequest {
  const [text] = rest.split(RELATION);
  const { categories, interest } = listSubjects(text).at(0) ?? {};
  const isEvening = (time ?? partOfDay?.earliestStart ?? '') >= '17:00';
  const defaultMeal = isEvening ? 'dinner' : 'lunch';
  const meal = findMeal(text) ?? (categories?.[0] === 'restaurant' ? defaultMeal : undefined);
  const diet = findDiet(message) ?? findDiet(plan.description);
  const tags = listTags(text);
  return meal
    ? { meal, tags: diet ? [...tags, diet] : tags }
    : { categories, interest, tags, shouldIncludeSunset: /\bsunset/i.test(text) };
}

function describeSuggestions(
  { stops, otherPlaces, nearestPlace }: Suggestions,
  { label }: Anchor,
): string {
  if (nearestPlace) {
    return `I know nothing like that ${label}. The nearest is ${nearestPlace.name}, ${nearestPlace.distanceKm} km away.`;
  }
  if (stops.length === 0) {
    const names = otherPlaces.map(({ name }) => name);
    return names.length > 0
      ? `You could try ${formatList(names, 'disjunction')}, but I can't fit that around your plans and the opening hours. Ask me to add it at a time you choose, or to make the day lighter.`
      : `I don't know any more places like that ${label ?? 'for this trip'}.`;
  }
  const [{ meal, proposalInput }] = stops;
  const subject = joinSentences([meal && `for ${meal}`, label]) || 'for your trip';
  const hint = proposalInput.isAlternative
    ? 'Approve the one you like best.'
    : 'They fit together, so approve as many as you like.';
  return joinSentences([
    `${COUNT_PHRASES[stops.length - 1]} ${subject}.`,
    stops.length > 1 && hint,
    stops.some((stop) => stop.proposalInput.action === 'update') &&
      `It would replace the ${meal} you have.`,
  ]);
}

/** A search for a meal comes up empty when the best restaurant there is already in the plan. */
function mentionPlannedMeal(
  { plan }: GuideModelRequest,
  meal: Meal,
  { near, dayIndex }: SuggestionRequest,
): string | undefined {
  const event = plan.days
    .map((day) => findMealEvent(day, meal))
    .find((other, index) =>
      near
        ? other?.place && estimateTravel(near, other.place, 'transit').mode === 'walk'
        : index === dayIndex,
    );
  return event && `You already have ${event.title} on ${formatDay(plan, event.date)}.`;
}

export async function findPlaces(
  request: GuideModelRequest,
  options: SuggestionRequest = {},
): Promise<GuideReply> {
  const when = parseWhen(request.text, request.plan);
  const anchor = await findAnchor(request, when);
  const kind = parseRequestedKind(when, request);
  const [uncheckedNeed] = UNCHECKED_NEED.exec(request.text.toLowerCase()) ?? [];
  const search = {
    ...kind,
    ...(when.time
      ? { earliestStart: when.time, latestStart: kind.meal && when.time }
      : when.partOfDay),
    dayIndex: when.days.at(0)?.index,
    ...anchor,
    ...options,
  };
  const suggestions = await request.tools.suggestStops(search);
  return {
    text: joinSentences([
      kind.meal && suggestions.stops.length === 0 && mentionPlannedMeal(request, kind.meal, search),
      describeSuggestions(suggestions, anchor),
      uncheckedNeed && `I can't tell which places are ${uncheckedNeed}, so check before you go.`,
    ]),
    proposalInputs: suggestions.stops.map(({ proposalInput }) => proposalInput),
  };
}

/** Without an outdoor visit to replace on the named day, this is an ordinary find. */
export async function findIndoorAlternatives(request: GuideModelRequest): Promise<GuideReply> {
  const { plan, text, tools } = request;
  const day = parseWhen(text, plan).days.at(0);
  const proposalInputs = day ? await tools.replaceOutdoorVisits(day.index) : [];
  if (!day || proposalInputs.length === 0) {
    return findPlaces(request);
  }
  return {
    text: `This swaps the outdoor visits for indoor ones on ${formatDay(plan, day.date)}.`,
    proposalInputs,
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
  return findPlaces(
    { ...request, text: correctSpelling(texts[findIndex] ?? '') },
    { excludedPlaceIds },
  );
}
