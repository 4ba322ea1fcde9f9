import type { GuideModelRequest, GuideReply } from '@daybyday/backend/guide/guide-model';
import {
  capitalizeText,
  eventFieldsSchema,
  getPlanDay,
  isVisit,
  MAX_PROPOSALS_PER_REPLY,
  type PlaceReference,
  type PlanEvent,
  type ProposalInput,
  type ProposedEvent,
} from '@daybyday/core';
import { ClarificationError } from '../clarification.ts';
import { getNamedEvent, searchLocalPlaces } from '../language/match-events.ts';
import { extractDuration } from '../language/parse-duration.ts';
import { findMeal } from '../language/parse-subject.ts';
import { parseWhen } from '../language/parse-when.ts';
import { trimPhrase } from '../language/phrases.ts';
import { formatDay, formatDuration, joinSentences } from '../format-text.ts';
import { mentionWarnings } from './choose-position.ts';

const DEFAULT_RESIZE_MINUTES = 30;
const RESIZE_WORDS =
  /^\w+ |\b(?:the )?(?:duration|length)(?: of)?\b|\b(?:longer|shorter|long|only|more time|less time|more|less)\b/gi;

async function proposeUpdate(
  request: GuideModelRequest,
  target: PlanEvent,
  event: ProposedEvent,
  summary: string,
  place?: PlaceReference,
): Promise<GuideReply> {
  const { error } = eventFieldsSchema.safeParse({ ...target, ...event });
  if (error) {
    throw new ClarificationError(
      'durationMin' in event ? 'An event lasts at most 24 hours.' : 'That text is too long.',
    );
  }
  const proposalInputs: ProposalInput[] = [
    { action: 'update', eventId: target.id, event, place, reason: 'As you asked.' },
  ];
  return {
    text: joinSentences([summary, await mentionWarnings(request, proposalInputs)]),
    proposalInputs,
  };
}

/** Handles "make the castle 2 hours", "extend lunch by 30 min" and "make dinner shorter". */
export async function resizeEvent(request: GuideModelRequest): Promise<GuideReply> {
  const { text } = request;
  const { value: minutes, rest } = extractDuration(text);
  const event = await getNamedEvent(request, trimPhrase(rest.replace(RESIZE_WORDS, '')));
  const isRelative = minutes === undefined || /\b(?:by|longer|shorter|more|less)\b/i.test(text);
  const sign = /\b(?:short\w*|cut|reduce|less)\b/i.test(text) ? -1 : 1;
  const durationMin = isRelative
    ? event.durationMin + sign * (minutes ?? DEFAULT_RESIZE_MINUTES)
    : minutes;
  if (durationMin === event.durationMin) {
    return {
      text: `${event.title} already lasts ${formatDuration(durationMin)}.`,
      proposalInputs: [],
    };
  }
  const summary = `This makes ${event.title} ${formatDuration(durationMin)} instead of ${formatDuration(event.durationMin)}.`;
  return proposeUpdate(request, event, { durationMin }, summary);
}

export async function renameEvent(
  request: GuideModelRequest,
  name: string,
  newName: string,
): Promise<GuideReply> {
  const event = await getNamedEvent(request, name);
  const title = trimPhrase(newName);
  return proposeUpdate(request, event, { title }, `This renames ${event.title} to “${title}”.`);
}

export async function addNote(
  request: GuideModelRequest,
  name: string,
  text: string,
): Promise<GuideReply> {
  const event = await getNamedEvent(request, name);
  const note = `${event.note}\n${trimPhrase(text)}`.trim();
  return proposeUpdate(request, event, { note }, `This adds your note to ${event.title}.`);
}

/** The new place takes over the event's slot and length. */
export async function replacePlace(
  request: GuideModelRequest,
  name: string,
  placeName: string,
): Promise<GuideReply> {
  const event = await getNamedEvent(request, name);
  const [place] = await searchLocalPlaces(
    request,
    placeName,
    getPlanDay(request.plan, event.dayId).index,
  );
  if (!place) {
    throw new ClarificationError(`I couldn't find “${placeName}” among the places I know.`);
  }
  const meal = findMeal(event.title);
  const title = meal ? `${capitalizeText(meal)} at ${place.name}` : place.name;
  const summary = `This puts ${title} in the slot of ${event.title}.`;
  return proposeUpdate(request, event, { title }, summary, { id: place.id, name: place.name });
}

function buildRemovalInput({ id, durationMin }: PlanEvent): ProposalInput {
  const reason = durationMin > 0 ? `Frees up ${formatDuration(durationMin)}.` : 'As you asked.';
  return { action: 'remove', eventId: id, reason };
}

/** `phrase` names an event, or a whole day, whose bookings then stay. */
export async function removeEvents(
  request: GuideModelRequest,
  phrase: string,
): Promise<GuideReply> {
  const { plan } = request;
  const { days, time, partOfDay, rest } = parseWhen(phrase, plan);
  if (days.length === 0 || time || !/^(?:everything|all)?$/i.test(rest)) {
    const event = await getNamedEvent(request, phrase);
    const text = `This removes ${event.title} from ${formatDay(plan, event.date)}.`;
    return { text, proposalInputs: [buildRemovalInput(event)] };
  }
  const { earliestStart = '', latestStart = '24:00' } = partOfDay ?? {};
  const proposalInputs = days[0].events
    .filter((event) => isVisit(event) && !event.booking)
    .filter(
      ({ startTime }) => earliestStart <= (startTime ?? '') && (startTime ?? '') <= latestStart,
    )
    .slice(0, MAX_PROPOSALS_PER_REPLY)
    .map(buildRemovalInput);
  const summary =
    proposalInputs.length > 0 ? 'Here is what I can take off' : 'There is nothing to take off';
  return {
    text: `${summary} ${formatDay(plan, days[0].date)}. I leave bookings alone.`,
    proposalInputs,
  };
}
