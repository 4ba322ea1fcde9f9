import type { GuideModelRequest, GuideReply } from '@daybyday/backend/guide/guide-model';
import type { PlaceCoverage, PlannedDay } from '@daybyday/backend/guide/planning/plan-days';
import type { TripPlan } from '@daybyday/core';
import { parsePreferences } from '../language/parse-preferences.ts';
import { parseWhen } from '../language/parse-when.ts';
import { getDayNumber, joinSentences } from '../wording.ts';
import { addReasons } from './write-reasons.ts';

const SHORTAGE_NOTE = "I know too few sights here to fill every day, so I've spread them out.";

function describeDay(plan: TripPlan, day: PlannedDay): string | false {
  const dayName = `Day ${getDayNumber(plan, day.date)}`;
  if (day.mainSightName) {
    return day.isDayTrip
      ? `${dayName} is a trip out of town to ${day.mainSightName}.`
      : `${dayName} is built around ${day.mainSightName}.`;
  }
  const hasPlaces = day.placeCoverage === 'enough' || day.placeCoverage === 'few';
  return hasPlaces && `No more sights fit on ${dayName.toLowerCase()}.`;
}

/** A draft says once that it is short of sights. */
function describeCoverage(
  { plan, history, draftFromDayIndex }: GuideModelRequest,
  days: PlannedDay[],
): string {
  const wasShortageMentioned =
    Boolean(draftFromDayIndex) &&
    history.some(({ message }) => message.text.includes(SHORTAGE_NOTE));
  const hasCoverage = (coverage: PlaceCoverage): boolean =>
    days.some(({ placeCoverage }) => placeCoverage === coverage);
  const isAllUnknown = days.length === plan.days.length && days.every(({ stops }) => !stops.length);
  const unknownRegion = (isAllUnknown && plan.destination) || 'part of this trip';
  return joinSentences([
    hasCoverage('away') && 'I left out the days before you set off or after you head home.',
    hasCoverage('few') && !wasShortageMentioned && SHORTAGE_NOTE,
    hasCoverage('exhausted') && "I've run out of sights here, so the rest is yours to fill.",
    hasCoverage('unknown') &&
      `I don't know any places for ${unknownRegion} yet. I plan by city, so for a country or a region, add where you're staying and ask again. You can also add your own places, and I'll check the timing.`,
  ]);
}

async function buildDraftReply(
  request: GuideModelRequest,
  range: { fromDayIndex: number; toDayIndex?: number },
): Promise<GuideReply> {
  const { plan, tools, climate, text } = request;
  const preferences = parsePreferences(`${text}\n${plan.description}`, plan.destination);
  const { days, nextDayIndex } = await tools.planDays({ ...range, preferences });
  const stops = days.flatMap((day) => day.stops);
  return {
    text: joinSentences([
      ...days.map((day) => describeDay(plan, day)),
      describeCoverage(request, days),
    ]),
    drafts: addReasons(stops, climate),
    nextDayIndex,
  };
}

export function continueDraft(
  request: GuideModelRequest,
  fromDayIndex: number,
): Promise<GuideReply> {
  return buildDraftReply(request, { fromDayIndex });
}

/** "Plan day 3" drafts that day alone; "plan my trip" starts a draft of all days. */
export function startDraft(request: GuideModelRequest): Promise<GuideReply> {
  const [command] = request.text.split(/[,.;]/);
  const dayIndex = parseWhen(command, request.plan).days.at(0)?.index;
  return buildDraftReply(request, {
    fromDayIndex: dayIndex ?? 0,
    toDayIndex: dayIndex,
  });
}
