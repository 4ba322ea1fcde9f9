import {
  computePlannedMinutes,
  getPlanDay,
  isVisit,
  type PlanDay,
  type PlanEvent,
  type TripPlan,
} from '../plan/index.ts';
import { checkTrip, type TripIssue } from '../trip-check/index.ts';
import { describeIssue } from './describe-issue.ts';

const WEATHER_PROMPT = "What's the weather like?";

function listSights(day: PlanDay): PlanEvent[] {
  return day.events.filter((event) => isVisit(event) && event.type !== 'meal' && event.place);
}

/** Returns what an empty chat offers to ask, in terms of the trip's own stops. */
export function listSuggestedPrompts({ days }: TripPlan): string[] {
  const plannedDays = days
    .filter((day) => listSights(day).length > 0)
    .sort((first, second) => computePlannedMinutes(first) - computePlannedMinutes(second));
  if (plannedDays.length === 0) {
    return [
      'Plan my trip',
      'What are the must-see sights?',
      'Find dinner on day 1',
      WEATHER_PROMPT,
    ];
  }
  const lightestDay = plannedDays[0];
  const busiestDay = plannedDays[plannedDays.length - 1];
  const emptyDay = days.find((day) => !day.events.some(isVisit));
  const dayWithoutMeal = plannedDays.find((day) => day.events.every(({ type }) => type !== 'meal'));
  return [
    emptyDay && `Plan day ${emptyDay.index + 1}`,
    `What fits after ${listSights(lightestDay)[0].title} on day ${lightestDay.index + 1}?`,
    dayWithoutMeal && `Find lunch near ${listSights(dayWithoutMeal)[0].title}`,
    `Is day ${busiestDay.index + 1} too busy?`,
    WEATHER_PROMPT,
  ].filter((prompt) => prompt !== undefined);
}

/** Returns the message of "Ask guide to fix". It is the same in every locale. */
export function buildIssuePrompt(plan: TripPlan, issue: TripIssue): string {
  const dayNumber = getPlanDay(plan, issue.dayId).index + 1;
  return `Fix this on day ${dayNumber}: ${describeIssue(issue).message}.`;
}

/** Returns the current issue for which `buildIssuePrompt` gives `text`. */
export function findPromptIssue(plan: TripPlan, text: string): TripIssue | undefined {
  return checkTrip(plan).find((issue) => buildIssuePrompt(plan, issue) === text);
}
