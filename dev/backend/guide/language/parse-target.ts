import type { GuideContext } from '@daybyday/backend/guide/guide-model';
import {
  getEventEnd,
  getPlanDay,
  isTimedEvent,
  type LocalTime,
  type PlanEvent,
  type StartLimits,
} from '@daybyday/core';
import { createUnknownEventError, matchEvents } from './match-events.ts';
import { parseWhen } from './parse-when.ts';
import { trimPhrase } from './phrases.ts';

/** Where in the plan the traveller wants an event. */
export interface Target {
  dayIndex?: number;
  /** Every day that the text can mean, such as both Tuesdays. */
  possibleDayIndexes?: number[];
  time?: LocalTime;
  limits?: StartLimits;
  /** The text without the target. */
  rest: string;
}

export function getRelativeLimits(event: PlanEvent, relation: string): StartLimits {
  if (!isTimedEvent(event)) {
    return {};
  }
  if (relation === 'after') {
    return { earliestStart: getEventEnd(event).time };
  }
  return relation === 'before' ? { latestStart: event.startTime } : {};
}

/** Reads "Saturday morning" or "after lunch". A choice goes to the day nearest `movedEvent`. */
export async function parseTarget(
  context: GuideContext,
  text: string,
  movedEvent?: PlanEvent,
): Promise<Target> {
  const { plan } = context;
  const currentDayIndex = movedEvent ? getPlanDay(plan, movedEvent.dayId).index : 0;
  const chooseNearest = (dayIndexes: number[]): number | undefined =>
    dayIndexes
      .toSorted(
        (first, second) => Math.abs(first - currentDayIndex) - Math.abs(second - currentDayIndex),
      )
      .at(0);
  const { days, time, partOfDay, rest } = parseWhen(text, plan, movedEvent?.startTime);
  const [subject, relation, name] = rest.split(/\b(?:to )?(?:just |right )?(after|before) /i);
  if (!name) {
    const possibleDayIndexes = days.map(({ index }) => index);
    return {
      dayIndex: chooseNearest(possibleDayIndexes),
      possibleDayIndexes,
      time,
      limits: partOfDay,
      rest,
    };
  }
  const events = await matchEvents(context, name, days);
  const dayIndex = chooseNearest(events.map(({ dayId }) => getPlanDay(plan, dayId).index));
  const event = events.find(({ dayId }) => getPlanDay(plan, dayId).index === dayIndex);
  if (!event) {
    throw createUnknownEventError(name);
  }
  const limits = getRelativeLimits(event, relation.toLowerCase());
  return { dayIndex, time, limits, rest: trimPhrase(subject) };
}
