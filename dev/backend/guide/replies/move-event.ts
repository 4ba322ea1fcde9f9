import type { GuideModelRequest, GuideReply } from '@daybyday/backend/guide/guide-model';
import { buildMoveInput } from '@daybyday/backend/guide/planning/build-move-input';
import {
  convertEventToStop,
  getPlanDay,
  shiftTime,
  type DayMove,
  type PlanEvent,
} from '@daybyday/core';
import { ClarificationError } from '../clarification.ts';
import { getNamedEvent } from '../language/match-events.ts';
import { extractDuration } from '../language/parse-duration.ts';
import { parseTarget, type Target } from '../language/parse-target.ts';
import { parseWhen } from '../language/parse-when.ts';
import { formatDay, formatPosition, joinSentences } from '../format-text.ts';
import { choosePosition, mentionWarnings, type Position } from './choose-position.ts';

const DEFAULT_SHIFT_MINUTES = 60;
const MAX_TARGET_WORDS = 10;
const DIRECTION = /\b(?:a bit |a little )?(?:later|earlier|back|forward)\b/i;
/** In the order of preference, so that "lunch on Friday to 2pm" divides at "to". */
const TARGET_STARTS = [/ (?=(?:to|until|till) )/gi, / (?=(?:after|before) )/gi, / (?=at )/gi, / /g];

/** Divides "Monument to the Discoveries to Saturday" where the rest names only a day or a time. */
function splitAtTarget({ plan }: GuideModelRequest, phrase: string): string[] | undefined {
  return TARGET_STARTS.flatMap((pattern) => [...phrase.matchAll(pattern)].slice(-MAX_TARGET_WORDS))
    .map(({ index }) => [phrase.slice(0, index), phrase.slice(index + 1)])
    .find(([, target]) =>
      /^$|^(?:to )?(?:just |right )?(?:after|before) /i.test(parseWhen(target, plan).rest),
    );
}

async function proposeMove(
  request: GuideModelRequest,
  event: PlanEvent,
  position: Position,
  reason = 'As you asked.',
): Promise<GuideReply> {
  const target = formatPosition(request.plan, position);
  if (position.date === event.date && position.startTime === event.startTime) {
    return { text: `${event.title} is already on ${target}.`, proposalInputs: [] };
  }
  const proposalInputs = [buildMoveInput(event, position, reason)];
  const caution = await mentionWarnings(request, proposalInputs);
  const summary = `This moves ${event.title} to ${target}.`;
  return { text: joinSentences([summary, caution && position.note, caution]), proposalInputs };
}

/** Handles "the castle 30 minutes later", and "lunch" after "postpone". */
async function shiftEvent(request: GuideModelRequest, phrase: string): Promise<GuideReply> {
  const { value: minutes = DEFAULT_SHIFT_MINUTES, rest } = extractDuration(phrase);
  const event = await getNamedEvent(request, rest.replace(DIRECTION, ''));
  if (!event.startTime || !(DIRECTION.test(phrase) || /^(?:postpone|delay)/i.test(request.text))) {
    throw new ClarificationError(
      `When would you like it? Try “Move ${event.title} to day 1 at 3pm”.`,
    );
  }
  const sign = /\b(?:earlier|forward)\b/i.test(phrase) ? -1 : 1;
  const startTime = shiftTime(event.startTime, sign * minutes);
  return proposeMove(request, event, { date: event.date, startTime });
}

/** Returns the event's present start time if that is free on the other day too. */
function findUsualTime(
  { tools }: GuideModelRequest,
  event: PlanEvent,
  dayIndex: number,
): string | undefined {
  const time = event.startTime ?? undefined;
  const stop = { ...convertEventToStop(event), earliestStart: time, latestStart: time };
  return tools.findSlot(stop, dayIndex).status === 'found' ? time : undefined;
}

export function moveToTarget(
  request: GuideModelRequest,
  event: PlanEvent,
  target: Target,
): Promise<GuideReply> {
  const { dayIndex = getPlanDay(request.plan, event.dayId).index, time, limits } = target;
  const eventStop = convertEventToStop(event);
  const { earliestStart, latestStart } = limits ?? eventStop;
  const stop = { ...eventStop, earliestStart, latestStart };
  // A flight, a stay or a booked visit keeps its time on another day.
  const isFixed = !limits && (event.booking !== null || !['activity', 'meal'].includes(event.type));
  const fixedTime = time ?? ((isFixed && event.startTime) || undefined);
  const usualTime = limits ? undefined : findUsualTime(request, event, dayIndex);
  const position = choosePosition(request, stop, dayIndex, fixedTime ?? usualTime);
  if (fixedTime || position.note) {
    const startTime = position.startTime ?? limits?.earliestStart ?? event.startTime;
    return proposeMove(request, event, { ...position, startTime });
  }
  return proposeMove(request, event, position, 'A free slot, with time to get there.');
}

/** Returns undefined unless both phrases name only a day, as in "days 2" and "3". */
function proposeDayMove(
  { plan }: GuideModelRequest,
  kind: DayMove['kind'],
  phrases: string[],
): GuideReply | undefined {
  const [date, targetDate] = phrases
    .map((phrase) => parseWhen(phrase.replace(/^(?:days )?(?=\d+$)/i, 'day '), plan))
    .map(({ days, rest, time, partOfDay }) =>
      rest || time || partOfDay ? undefined : days.at(0)?.date,
    );
  if (!date || !targetDate) {
    return undefined;
  }
  const [dayName, targetName] = [formatDay(plan, date), formatDay(plan, targetDate)];
  return {
    text:
      kind === 'swap'
        ? `This swaps ${dayName} and ${targetName}.`
        : `This moves ${dayName} to ${targetName}.`,
    proposalInputs: [
      { action: 'move', dayMove: { kind, date, targetDate }, reason: 'As you asked.' },
    ],
  };
}

/** `phrase` is what follows the verb: "the castle to Saturday morning". */
export async function moveEvent(request: GuideModelRequest, phrase: string): Promise<GuideReply> {
  const [name, targetText] = splitAtTarget(request, phrase) ?? [];
  if (!name) {
    return shiftEvent(request, phrase);
  }
  const dayMoveReply = proposeDayMove(request, 'move', [name, targetText]);
  if (dayMoveReply) {
    return dayMoveReply;
  }
  // In "dinner to 8pm on Friday", the day also tells which dinner is meant.
  const { days, time } = parseWhen(targetText, request.plan);
  const event = await getNamedEvent(request, name.replace(DIRECTION, ''), time ? days : []);
  return moveToTarget(request, event, await parseTarget(request, targetText, event));
}

export async function swapEvents(
  request: GuideModelRequest,
  firstName: string,
  secondName: string,
): Promise<GuideReply> {
  const dayMoveReply = proposeDayMove(request, 'swap', [firstName, secondName]);
  if (dayMoveReply) {
    return dayMoveReply;
  }
  const first = await getNamedEvent(request, firstName);
  const second = await getNamedEvent(request, secondName);
  const proposalInputs = [
    buildMoveInput(first, second, `Takes the slot of ${second.title}.`),
    buildMoveInput(second, first, `Takes the slot of ${first.title}.`),
  ];
  const summary = `Approve both cards to swap ${first.title} and ${second.title}.`;
  return {
    text: joinSentences([summary, await mentionWarnings(request, proposalInputs)]),
    proposalInputs,
  };
}
