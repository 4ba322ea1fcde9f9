import type { GuideModelRequest, GuideReply } from '@daybyday/backend/guide/guide-model';
import { getVisitLimits } from '@daybyday/backend/guide/planning/visit-times';
import { MEAL_TITLES } from '@daybyday/backend/guide/planning/planned-stop';
import { normalizeName } from '@daybyday/backend/places/names/normalize-name';
import {
  capitalizeText,
  listPlanEvents,
  MEAL_WINDOWS,
  type GazetteerPlace,
  type Meal,
  type Place,
  type PlanEvent,
  type ProposalInput,
  type StartLimits,
} from '@daybyday/core';
import { ClarificationError } from '../clarification.ts';
import { isInVisitedRegion, searchLocalPlaces } from '../language/match-events.ts';
import { extractDuration } from '../language/parse-duration.ts';
import { findMeal, listSubjects } from '../language/parse-subject.ts';
import { parseTarget, type Target } from '../language/parse-target.ts';
import { expandTimeRange } from '../language/parse-time-range.ts';
import { trimPhrase } from '../language/phrases.ts';
import { formatPosition, joinSentences } from '../format-text.ts';
import { choosePosition, mentionWarnings } from './choose-position.ts';
import { findPlaces } from './find-places.ts';
import { moveToTarget } from './move-event.ts';

const DEFAULT_DURATION_MINUTES = 60;
const MEAL_WORDS = /\b(?:an? |for )?(?:breakfast|brunch|lunch|dinner|supper)(?: at\b| in\b)?/i;
const FILLER =
  /^(?:an? )?(?:visit|trip|stop) (?:to|at) |\b(?:to|in|into) (?:the|my|our) (?:plan|trip|itinerary)\b/gi;
const INDEFINITE_NAME =
  /^(?:an?|another|some\w*|more|near|around|close to|coffee|drinks|gelato|ice cream)\b/i;
const PLACELESS_ACTIVITY =
  /\b(?:nap|rest|(?<!coffee )break|siesta|free time|downtime|laundry|packing|call|meeting|workout|run|walk|stroll|picnic)\b/i;
const ANY_PLACE = /\b(?:stop|place|spot|activity|thing|visit|church|temple|castle|palace)s?\b/i;

interface Addition {
  name: string;
  meal?: Meal;
  gazetteerPlace?: GazetteerPlace;
  place?: GazetteerPlace | Place;
}

/** "A nap" and "a cooking class" need no place, whereas "a museum" asks for one. */
function isPlaceless(name: string): boolean {
  const isUnknownKind =
    /^an? /.test(name) && !ANY_PLACE.test(name) && listSubjects(name).length === 0;
  return isUnknownKind || PLACELESS_ACTIVITY.test(name);
}

async function resolveAddition(request: GuideModelRequest, target: Target): Promise<Addition> {
  const name = trimPhrase(target.rest.replace(MEAL_WORDS, '').replace(FILLER, ''));
  const savedPlace = request.savedPlaces.find(
    (place) => normalizeName(place.name) === normalizeName(name),
  );
  const matches = name ? await searchLocalPlaces(request, name, target.dayIndex) : [];
  // "A Brasileira" is a name, and "a museum" is not.
  const isVague = INDEFINITE_NAME.test(name) || PLACELESS_ACTIVITY.test(name);
  const gazetteerPlace = matches.find(
    (place) => !isVague || normalizeName(place.name) === normalizeName(name),
  );
  const start = target.time ?? target.limits?.earliestStart ?? MEAL_WINDOWS.dinner.earliestStart;
  const restaurantMeal = start < '17:00' ? 'lunch' : 'dinner';
  const meal =
    findMeal(target.rest) ??
    (gazetteerPlace?.category === 'restaurant' ? restaurantMeal : undefined);
  return { name, meal, gazetteerPlace, place: savedPlace ?? gazetteerPlace };
}

function formatTitle({ name, meal, place }: Addition): string {
  const placeName = place?.name ?? capitalizeText(name.replace(/^(?:an?|some) /, ''));
  return meal ? [MEAL_TITLES[meal], placeName].filter(Boolean).join(' at ') : placeName;
}

function findPlannedVisit(
  { plan }: GuideModelRequest,
  { place, meal }: Addition,
): PlanEvent | undefined {
  return listPlanEvents(plan).find((event) => place && !meal && event.place?.name === place.name);
}

/** Search tolerates extra words, so it can answer a list of two places with the second one. */
async function assertSinglePlace(
  request: GuideModelRequest,
  { name, place }: Addition,
): Promise<void> {
  const [firstName, secondName] = name.split(/,| and /);
  const places = secondName ? await searchLocalPlaces(request, firstName) : [];
  const isOneName =
    /,| and | & /.test(place?.name ?? '') || places.some((match) => match.name === place?.name);
  if (places.length > 0 && !isOneName) {
    throw new ClarificationError(`I add one place at a time. Start with “Add ${places[0].name}”.`);
  }
}

async function proposeAddition(
  request: GuideModelRequest,
  addition: Addition,
  target: Target,
  durationMin = addition.gazetteerPlace?.visitMinutes ?? DEFAULT_DURATION_MINUTES,
): Promise<GuideReply> {
  const { name, meal, gazetteerPlace, place = null } = addition;
  const dayIndex =
    target.possibleDayIndexes?.find((index) => place && isInVisitedRegion(request, place, index)) ??
    target.dayIndex;
  const { date: limitDate } = request.plan.days[dayIndex ?? 0];
  const visitLimits: StartLimits = gazetteerPlace ? getVisitLimits(gazetteerPlace, limitDate) : {};
  const stop = {
    id: name,
    place,
    durationMin,
    ...(meal ? { meal } : (target.limits ?? visitLimits)),
  };
  const { date, startTime, note } = choosePosition(request, stop, dayIndex, target.time);
  const isUnknownPlace = !place && name !== '' && !isPlaceless(name);
  const title = formatTitle(addition);
  const proposalInput: ProposalInput = {
    action: 'add',
    date,
    event: { type: meal ? 'meal' : 'activity', title, startTime, durationMin },
    place: place || isUnknownPlace ? { id: place?.id, name: place?.name ?? name } : undefined,
    reason:
      target.time || note || !place ? 'As you asked.' : 'The free slot that adds the least travel.',
  };
  const text = isUnknownPlace
    ? `I couldn't find “${name}” among the places I know, so I can't check it. You can add it yourself from the card.`
    : joinSentences([
        `Here is ${title} on ${formatPosition(request.plan, { date, startTime })}.`,
        note
          ? `${note} I left it without a time.`
          : await mentionWarnings(request, [proposalInput]),
      ]);
  return { text, proposalInputs: [proposalInput] };
}

/** `phrase` is what follows the verb: "Belém Tower on day 2 at 3pm". A planned sight is moved. */
export async function addEvent(request: GuideModelRequest, phrase: string): Promise<GuideReply> {
  const duration = extractDuration(expandTimeRange(phrase, request.plan));
  const target = await parseTarget(request, duration.rest);
  const addition = await resolveAddition(request, target);
  const { name, meal, place } = addition;
  if (!name && !meal) {
    throw new ClarificationError('What would you like to add?');
  }
  const isIndefinite = name ? INDEFINITE_NAME.test(name) : !target.time;
  if (!place && isIndefinite && !isPlaceless(name)) {
    const options = { count: 1, ...(target.time && { latestStart: target.time }) };
    return findPlaces({ ...request, text: duration.rest }, options);
  }
  const plannedVisit = findPlannedVisit(request, addition);
  if (plannedVisit) {
    return moveToTarget(request, plannedVisit, target);
  }
  await assertSinglePlace(request, addition);
  return proposeAddition(request, addition, target, duration.value);
}
