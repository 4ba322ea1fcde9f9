import type { GuideModelRequest, GuideReply } from '@daybyday/backend/guide/guide-model';
import type { DayLoad } from '@daybyday/backend/guide/planning/day-load';
import {
  checkTrip,
  computePlannedMinutes,
  describeIssue,
  formatCount,
  type IssueKind,
  type PlanDay,
  type TripIssue,
} from '@daybyday/core';
import { parseWhen } from '../language/parse-when.ts';
import { formatDay, formatDuration, joinSentences } from '../format-text.ts';

const MAX_LISTED_PROBLEMS = 4;
const LOAD_DESCRIPTIONS: Record<DayLoad['level'], string> = {
  empty: 'has nothing planned yet',
  light: 'is light, with room for more',
  comfortable: 'is a comfortable day',
  full: 'is full, but within your pace',
  overloaded: 'is too busy',
};
const LODGING_NOTE =
  "I can't book a room, but paste a confirmation here and I'll put it in the plan.";
const NO_FIX_NOTES: Partial<Record<IssueKind, string>> = {
  dangling_flight: 'That looks like your flight home, so it needs nothing after it.',
};

/** Returns the day that the message names, else the fullest one. */
function chooseDay({ text, plan }: GuideModelRequest): PlanDay {
  const [busiestDay] = plan.days.toSorted(
    (first, second) => computePlannedMinutes(second) - computePlannedMinutes(first),
  );
  return parseWhen(text, plan).days.at(0) ?? busiestDay;
}

export async function assessDay(request: GuideModelRequest): Promise<GuideReply> {
  const { plan, tools } = request;
  const day = chooseDay(request);
  const load = tools.assessDayLoad(day.index);
  const issues = checkTrip(plan).filter(
    ({ dayId, severity }) => dayId === day.id && severity === 'warn',
  );
  const proposalInputs = await tools.fixIssues(issues.map(({ id }) => id));
  const text = joinSentences([
    `${formatDay(plan, day.date)} ${LOAD_DESCRIPTIONS[load.level]}.`,
    load.level === 'empty'
      ? `Say “Plan day ${day.index + 1}” and I'll fill it.`
      : `It has ${formatCount(load.stopCount, 'stop')} and ${formatDuration(load.plannedMinutes)} planned, and a ${plan.pace} pace allows ${formatDuration(load.limitMinutes)}.`,
    load.travelMinutes > 0 && `Getting around adds about ${formatDuration(load.travelMinutes)}.`,
    ...load.timingProblems.slice(0, MAX_LISTED_PROBLEMS).map((problem) => `${problem}.`),
    proposalInputs.length > 0 && "Here is what I'd change.",
  ]);
  return { text, proposalInputs };
}

export async function reduceDayLoad(request: GuideModelRequest): Promise<GuideReply> {
  const day = chooseDay(request);
  const proposalInputs = await request.tools.reduceDayLoad(day.index);
  const dayName = formatDay(request.plan, day.date);
  const text =
    proposalInputs.length > 0
      ? `This makes ${dayName} lighter.`
      : `${dayName} has no unbooked stop to take off.`;
  return { text, proposalInputs };
}

export function optimizeDay(request: GuideModelRequest): GuideReply {
  const day = chooseDay(request);
  const { proposalInputs, savedMinutes } = request.tools.optimizeDay(day.index);
  const dayName = formatDay(request.plan, day.date);
  const text =
    proposalInputs.length > 0
      ? `This order saves about ${formatDuration(savedMinutes)} of travel on ${dayName}. Approve all the cards together.`
      : `I couldn't find a shorter route for ${dayName}.`;
  return { text, proposalInputs };
}

export async function fixIssue(
  { tools }: GuideModelRequest,
  issue: TripIssue,
): Promise<GuideReply> {
  const proposalInputs = await tools.fixIssues([issue.id]);
  if (proposalInputs.length === 0) {
    const text =
      NO_FIX_NOTES[issue.kind] ??
      "I can't fix that without changing a booking or a journey, so that one is up to you.";
    return { text, proposalInputs };
  }
  const note = issue.kind === 'no_lodging' && LODGING_NOTE;
  return { text: joinSentences(['Here is the smallest change I found.', note]), proposalInputs };
}

/** Fixes the issues of the day that the message names, else those of the whole trip. */
export async function fixAllIssues({ text, plan, tools }: GuideModelRequest): Promise<GuideReply> {
  const { days } = parseWhen(text.split(':')[0], plan);
  const issues = checkTrip(plan).filter(
    ({ dayId, severity }) => severity !== 'info' && (days.length === 0 || dayId === days[0].id),
  );
  if (issues.length === 0) {
    return { text: "I don't see any problem there.", proposalInputs: [] };
  }
  const proposalInputs = await tools.fixIssues(issues.map(({ id }) => id));
  const summary = joinSentences([
    `I found ${formatCount(issues.length, 'problem')}.`,
    ...issues.slice(0, MAX_LISTED_PROBLEMS).map((issue) => `${describeIssue(issue).message}.`),
    proposalInputs.length > 0 ? "Here is what I'd change." : 'Only a change of booking would help.',
  ]);
  return { text: summary, proposalInputs };
}
