import type { GuideModelRequest, GuideReply } from '@daybyday/backend/guide/guide-model';
import type {
  PlaceCoverage,
  PlanDaysRequest,
  PlannedDay,
  PlannedDays,
} from '@daybyday/backend/guide/planning/plan-days';
import { isBlockingEvent, type TripPlan } from '@daybyday/core';
import { ClarificationError } from '../clarification.ts';
import { isInVisitedRegion, searchLocalPlaces } from '../language/match-events.ts';
import { parsePreferences } from '../language/parse-preferences.ts';
import { parseWhen } from '../language/parse-when.ts';
import { formatList, getDayNumber, joinSentences } from '../format-text.ts';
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

function planDays(request: GuideModelRequest, range: PlanDaysRequest): Promise<PlannedDays> {
  const { plan, tools, text } = request;
  const preferences = parsePreferences(`${text}\n${plan.description}`, plan.destination);
  return tools.planDays({ ...range, preferences: { ...preferences, ...range.preferences } });
}

function buildDraftReply(
  request: GuideModelRequest,
  { days, nextDayIndex }: PlannedDays,
): GuideReply {
  const stops = days.flatMap((day) => day.stops);
  return {
    text: joinSentences([describeDays(request.plan, days), describeCoverage(request, days)]),
    proposalInputs: addReasons(stops, request.climate),
    nextDayIndex,
  };
}

/** Returns the first consecutive days that the message's first clause names, by default all. */
function parseDayRange({ text, plan }: GuideModelRequest): PlanDaysRequest {
  const days = parseWhen(text.split(/[,.;]/)[0], plan).days.filter(
    (day, offset, [firstDay]) => day.index === firstDay.index + offset,
  );
  return { fromDayIndex: days.at(0)?.index ?? 0, toDayIndex: days.at(-1)?.index };
}

/** The request's text is the message that started the draft, if one did. */
export async function continueDraft(
  request: GuideModelRequest,
  fromDayIndex: number,
): Promise<GuideReply> {
  const { toDayIndex } = parseDayRange(request);
  return buildDraftReply(request, await planDays(request, { fromDayIndex, toDayIndex }));
}

/** "Plan day 3" drafts that day alone; "plan my trip" starts a draft of all days. */
export async function startDraft(request: GuideModelRequest): Promise<GuideReply> {
  return buildDraftReply(request, await planDays(request, parseDayRange(request)));
}

/** `phrase` is what follows "a day trip to". Its place steers the draft of a free day. */
export async function draftDayTrip(
  request: GuideModelRequest,
  phrase: string,
): Promise<GuideReply> {
  const { plan, text } = request;
  const { days } = parseWhen(text, plan);
  const { rest: name } = parseWhen(phrase, plan);
  const freeDays = (days.length > 0 ? days : plan.days).filter(
    ({ events }) => !events.some(isBlockingEvent),
  );
  if (freeDays.length === 0) {
    throw new ClarificationError('A day trip needs a free day. Ask me to clear one first.');
  }
  const [place] = await searchLocalPlaces(request, name);
  const { index } =
    freeDays.findLast((day) => !place || isInVisitedRegion(request, place, day.index)) ??
    freeDays[0];
  const preferences = { keywords: [name.replace(/^the /i, '')] };
  const proposalInput = await planDays(request, {
    fromDayIndex: index,
    toDayIndex: index,
    preferences,
  });
  if (!proposalInput.days[0].stops.some(({ matchedKeyword }) => matchedKeyword)) {
    throw new ClarificationError(
      `I don't know enough places in “${name}” to plan a day there. Add your own, and I'll check the timing.`,
    );
  }
  return buildDraftReply(request, proposalInput);
}
