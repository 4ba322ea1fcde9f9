import type { GuideModelRequest } from '@daybyday/backend/guide/guide-model';
import type { SuggestionRequest } from '@daybyday/backend/guide/planning/suggest-stops';
import {
  getEventEnd,
  getFinalPlace,
  getPlanDay,
  isTimedEvent,
  isVisit,
  type PlanEvent,
  type StartLimits,
} from '@daybyday/core';
import { ClarificationError } from '../clarification.ts';
import { formatDay } from '../format-text.ts';
import { matchEvents, searchLocalPlaces } from './match-events.ts';
import { getRelativeLimits } from './parse-target.ts';
import type { When } from './parse-when.ts';

/** "In" counts before a name, as in "in Paris", and not in "in town" or "in the rain". */
export const RELATION =
  /\b(near(?:by| to)?|around|close to|next to|by|after|before|(?<!interested )in(?! (?:the|an?|my|our|town|between)\b| \d)) /i;

/** Where and when to look, and how the reply refers to that. */
export interface Anchor extends Pick<SuggestionRequest, 'near' | 'dayIndex' | keyof StartLimits> {
  label?: string;
}

function createEventAnchor(
  { plan }: GuideModelRequest,
  event: PlanEvent,
  relation: string,
): Anchor {
  const label = `${relation} ${event.title}`;
  if (event.type === 'lodging' || (relation === 'near' && event.place)) {
    return { label, near: event.place ?? undefined };
  }
  const isAfter = relation === 'after' && isTimedEvent(event);
  const endDay = plan.days.find(({ date }) => isAfter && date === getEventEnd(event).date);
  return {
    label: `${label} on ${formatDay(plan, event.date)}`,
    // Nobody wants to stay at the airport after landing.
    near: (isVisit(event) && getFinalPlace(event)) || undefined,
    dayIndex: (endDay ?? getPlanDay(plan, event.dayId)).index,
    ...getRelativeLimits(event, relation),
  };
}

export async function findAnchor(request: GuideModelRequest, when: When): Promise<Anchor> {
  const [, relationWords, name] = when.rest.split(RELATION);
  if (!name) {
    return when.days.length > 0
      ? { label: `on ${formatDay(request.plan, when.days[0].date)}` }
      : {};
  }
  const relation = /after|before/i.exec(relationWords)?.[0].toLowerCase() ?? 'near';
  const event =
    (await matchEvents(request, name, when.days)).at(0) ??
    (await matchEvents(request, name, [])).at(0);
  const isArea = relationWords.toLowerCase() === 'in';
  if (event && !isArea) {
    return createEventAnchor(request, event, relation);
  }
  const places = await searchLocalPlaces(request, name, when.days.at(0)?.index);
  const place = places.find(({ category }) => isArea && category === 'city') ?? places.at(0);
  if (!place) {
    throw new ClarificationError(
      `I couldn't find “${name}” in your plan or among the places I know. Try the name of one of your stops.`,
    );
  }
  return { label: `${place.category === 'city' ? 'in' : 'near'} ${place.name}`, near: place };
}
