import type { GuideModelRequest, GuideReply } from '@daybyday/backend/guide/guide-model';
import { isBlockingEvent } from '@daybyday/core';
import { ClarificationError } from '../clarification.ts';
import { isInVisitedRegion, searchLocalPlaces } from '../language/match-events.ts';
import { parseWhen } from '../language/parse-when.ts';

function requestDraft(firstIndex: number, lastIndex?: number): GuideReply {
  return { text: '', proposalInputs: [], draftRange: { firstIndex, lastIndex } };
}

/** Drafts the first consecutive days that the message's first clause names, by default all. */
export function startDraft({ text, plan }: GuideModelRequest): GuideReply {
  const days = parseWhen(text.split(/[,.;]/)[0], plan).days.filter(
    (day, offset, [firstDay]) => day.index === firstDay.index + offset,
  );
  return requestDraft(days.at(0)?.index ?? 0, days.at(-1)?.index);
}

/** `phrase` is what follows "a day trip to". The constraints name its place as a must-see. */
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
  if (!place) {
    throw new ClarificationError(
      `I don't know enough places in “${name}” to plan a day there. Add your own, and I'll check the timing.`,
    );
  }
  const nearDays = freeDays.filter((day) => isInVisitedRegion(request, place, day.index));
  const { index } = nearDays.at(-2) ?? nearDays.at(-1) ?? freeDays[0];
  return requestDraft(index, index);
}
