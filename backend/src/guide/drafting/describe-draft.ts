import { formatCount, listPlanEvents, type ProposedRoute, type TripPlan } from '@daybyday/core';
import { findKeyword } from '../planning/candidate.ts';
import { truncateText } from '../truncate-text.ts';
import { isClosingHoliday } from './day-conditions.ts';
import type { DraftContext, DraftedDay } from './trip-drafter.ts';
import type { MustSee } from './wishes.ts';

const LIST_FORMAT = new Intl.ListFormat('en-GB');
const HOLIDAY_FORMAT = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});
const MAX_LISTED_DAY_COUNT = 4;
const MAX_WISH_COUNT = 10;
const MAX_WISH_LENGTH = 120;

export interface DraftOutcome extends DraftContext {
  plan: TripPlan;
  days: DraftedDay[];
  route: ProposedRoute | null;
  omittedStopNames: string[];
}

function quoteWishes(wishes: string[]): string {
  return LIST_FORMAT.format(
    wishes.slice(0, MAX_WISH_COUNT).map((wish) => `“${truncateText(wish, MAX_WISH_LENGTH)}”`),
  );
}

function isPlanned({ name, place }: MustSee, { pool, plan, stopovers }: DraftOutcome): boolean {
  if (!place) {
    return pool.usedPlaces.some((usedPlace) => findKeyword(usedPlace, [name]));
  }
  if (place.category === 'city') {
    return [...pool.usedPlaces, ...stopovers.map((stopover) => stopover?.destination?.place)].some(
      (visitedPlace) => visitedPlace?.destinationId === place.destinationId,
    );
  }
  return (
    pool.usedPlaces.some(({ id }) => id === place.id) ||
    listPlanEvents(plan).some((event) => event.place?.providerPlaceId === place.id)
  );
}

function describeUnmetWishes(outcome: DraftOutcome): (string | false)[] {
  const { pool, constraints, omittedStopNames, days } = outcome;
  const { diet, hasLimitedMobility, shouldIncludeSunset } = pool.wishes.preferences;
  const missedSights = pool.wishes.mustSees.filter((mustSee) => !isPlanned(mustSee, outcome));
  const unfittedNames = missedSights.flatMap(({ place }) => place?.name ?? []);
  const unknownNames = missedSights.flatMap(({ name, place }) => (place ? [] : name));
  const openMealCount = days
    .flatMap((day) => day.proposalInputs)
    .filter(({ event, place }) => event?.type === 'meal' && !place).length;
  return [
    omittedStopNames.length > 0 && `I couldn't put ${quoteWishes(omittedStopNames)} on the route.`,
    unfittedNames.length > 0 &&
      `I couldn't fit ${LIST_FORMAT.format(unfittedNames)} into these days and their opening hours.`,
    unknownNames.length > 0 && `I found nothing that fits for ${quoteWishes(unknownNames)}.`,
    Boolean(diet) &&
      openMealCount > 0 &&
      `I know no ${diet} place for ${formatCount(openMealCount, 'meal')}, so I only kept the time.`,
    Boolean(shouldIncludeSunset) && "I couldn't fit in a sunset spot.",
    Boolean(hasLimitedMobility) &&
      "I left out climbs and rough ground, but I don't know which places are step-free, so check those that matter.",
    constraints.unmetWishes.length > 0 &&
      `I couldn't plan for ${quoteWishes(constraints.unmetWishes)}.`,
  ];
}

function describeCoverage({ plan, days, stopovers }: DraftOutcome): string | false {
  const emptyDays = days.filter(
    ({ title, dayIndex }) => !title && plan.days[dayIndex].events.length === 0,
  );
  const unknownDays = emptyDays.filter(({ dayIndex }) => !stopovers[dayIndex]?.destination);
  if (stopovers.every((stopover) => !stopover) || unknownDays.length > 0) {
    const names = new Set(
      unknownDays.map(({ destinationName }) => destinationName).filter(Boolean),
    );
    const region = LIST_FORMAT.format(names) || plan.destination || 'this trip';
    return `I don't know any places for ${region} yet. Add your own, and I'll check the timing.`;
  }
  const dayNumbers = emptyDays.map(({ dayIndex }) => String(dayIndex + 1));
  if (dayNumbers.length > MAX_LISTED_DAY_COUNT) {
    return `I have no sights for ${dayNumbers.length} of the days, so that time is yours.`;
  }
  return (
    dayNumbers.length > 0 &&
    `I have no sights for ${dayNumbers.length > 1 ? 'days' : 'day'} ${LIST_FORMAT.format(dayNumbers)}, so that time is yours.`
  );
}

function describeHolidays({ days, stopovers }: DraftOutcome): string | false {
  const dateTexts = days
    .filter(({ date, dayIndex }) =>
      isClosingHoliday(date, stopovers[dayIndex]?.destination ?? null),
    )
    .map(({ date }) => HOLIDAY_FORMAT.format(new Date(date)));
  return (
    dateTexts.length > 0 &&
    `Most museums and shops close on ${LIST_FORMAT.format(dateTexts)}, so I left them out. Many restaurants close too, so book those meals ahead.`
  );
}

function describeRoute({ plan, route, constraints, gateways }: DraftOutcome): (string | false)[] {
  const { stops = [], travelMode = plan.travelMode } = route ?? {};
  const stopTexts = stops.map(
    ({ place, nightCount }) => `${place.name} (${formatCount(nightCount, 'night')})`,
  );
  return [
    stops.length > 1 &&
      `It goes${travelMode === 'car' ? ' by car' : ''} to ${LIST_FORMAT.format(stopTexts)}.`,
    stops.length <= 1 &&
      travelMode !== plan.travelMode &&
      !constraints.travelMode &&
      'It is timed for a car, which most visitors use here. Ask me to plan it without one if you prefer.',
    (constraints.travelMode ?? travelMode) !== travelMode &&
      `It is timed for ${travelMode === 'car' ? 'a car' : 'public transport'}, as your route says. Change that there, and ask me again.`,
    ...gateways.unconnectedJourneys.map(
      ({ title, destinationName }) =>
        `I found no way between ${destinationName} and ${quoteWishes([title])} on the same day, so plan a night nearer to it.`,
    ),
  ];
}

/** Returns the guide's message about a whole draft: its route, and each wish that it does not meet. */
export function describeDraft(outcome: DraftOutcome): string {
  const dayCount = outcome.days.filter(({ proposalInputs }) => proposalInputs.length > 0).length;
  return [
    dayCount > 0
      ? `Here is a draft for ${formatCount(dayCount, 'day')}.`
      : 'I found nothing to add.',
    ...describeRoute(outcome),
    describeCoverage(outcome),
    describeHolidays(outcome),
    ...describeUnmetWishes(outcome),
  ]
    .filter(Boolean)
    .join(' ');
}
