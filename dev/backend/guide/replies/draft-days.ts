import type { GuideModelRequest, GuideReply } from '@daybyday/backend/guide/guide-model';
import type { PlaceCoverage, PlannedDay } from '@daybyday/backend/guide/planning/plan-days';
import { isBlockingEvent, type TripPlan } from '@daybyday/core';
import { ClarificationError } from '../clarification.ts';
import { parsePreferences } from '../language/parse-preferences.ts';
import { parseWhen } from '../language/parse-when.ts';
import { formatList, getDayNumber, joinSentences } from '../wording.ts';
import { addReasons } from './write-reasons.ts';

const SHORTAGE_NOTE = "I know too few sights here to fill every day, so I've spread them out.";

function describeDays(plan: TripPlan, days: PlannedDay[]): string {
  const fullDayNumbers = days
    .filter((day) => !day.mainSightName && ['enough', 'few'].includes(day.placeCoverage))
    .map(({ date }) => String(getDayNumber(plan, date)));
  return joinSentences([
    ...days.map(({ date, mainSightName, isDayTrip }) => {
      const theme = isDayTrip ? 'a trip out of town to' : 'built around';
      return mainSightName && `Day ${getDayNumber(plan, date)} is ${theme} ${mainSightName}.`;
    }),
    fullDayNumbers.length > 0 &&
      `No more sights fit on day ${formatList(fullDayNumbers, 'disjunction')}.`,
  ]);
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
    text: joinSentences([describeDays(plan, days), describeCoverage(request, days)]),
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

/** The message's own wish, such as "a day trip to Sintra", steers the draft of a free day. */
export function draftDayTrip(request: GuideModelRequest): Promise<GuideReply> {
  const { plan, text } = request;
  const { days } = parseWhen(text, plan);
  const day = (days.length > 0 ? days : plan.days).findLast(
    ({ events }) => !events.some(isBlockingEvent),
  );
  if (!day) {
    throw new ClarificationError('A day trip needs a free day. Ask me to clear one first.');
  }
  return buildDraftReply(request, { fromDayIndex: day.index, toDayIndex: day.index });
}
