import type {
  GuideModelRequest,
  GuideReply,
  TripClimate,
} from '@daybyday/backend/guide/guide-model';
import {
  getOpeningHours,
  getWeekday,
  isVisit,
  listPlanEvents,
  type PlanEvent,
  type Trip,
} from '@daybyday/core';
import { matchEvents, searchLocalPlaces } from '../language/match-events.ts';
import { parseWhen } from '../language/parse-when.ts';
import { formatDay, formatList, formatPosition, joinSentences } from '../format-text.ts';

const HOT_DAY_C = 26;
const WET_MONTH_MM = 90;
const COOL_NIGHT_C = 12;
const MAX_LISTED_ITEMS = 12;

function describeClimate({ cityName, monthName, highC, lowC, rainMm }: TripClimate): string {
  return `${cityName} in ${monthName} usually has highs of ${Math.round(highC)}°C, lows of ${Math.round(lowC)}°C and about ${Math.round(rainMm)} mm of rain.`;
}

export function describeWeather({ climate }: GuideModelRequest): GuideReply {
  if (climate.length === 0) {
    return { text: "I don't have weather averages for this destination.", proposalInputs: [] };
  }
  const items = [
    climate.some(({ highC }) => highC >= HOT_DAY_C) && 'sun cream',
    climate.some(({ lowC }) => lowC <= COOL_NIGHT_C) && 'a warm layer',
    climate.some(({ rainMm }) => rainMm >= WET_MONTH_MM) && 'an umbrella',
  ].filter((item) => item !== false);
  const text = joinSentences([
    ...climate.slice(0, MAX_LISTED_ITEMS).map(describeClimate),
    items.length > 0 && `Bring ${formatList(items)}.`,
    'These are monthly averages, not a forecast.',
  ]);
  return { text, proposalInputs: [] };
}

function describeEvent(trip: Trip, event: PlanEvent): string {
  const { confirmationCode, seat } = event.booking ?? {};
  const details = [confirmationCode && `code ${confirmationCode}`, seat && `seat ${seat}`];
  return [`${event.title}: ${formatPosition(trip, event)}`, ...details].filter(Boolean).join(', ');
}

function listEvents(trip: Trip, events: readonly PlanEvent[], emptyText: string): GuideReply {
  const lines = events.slice(0, MAX_LISTED_ITEMS).map((event) => describeEvent(trip, event));
  const moreLines = events.length > lines.length ? ['The itinerary has the rest.'] : [];
  return { text: [...lines, ...moreLines].join('\n') || emptyText, proposalInputs: [] };
}

export function listBookings({ plan, text }: GuideModelRequest): GuideReply {
  const events = listPlanEvents(plan).filter((event) =>
    /\bstaying\b/i.test(text) ? event.type === 'lodging' : event.booking || !isVisit(event),
  );
  return listEvents(
    plan,
    events,
    "I don't see that booking yet. Paste a confirmation and I'll add it.",
  );
}

export function listAgenda({ plan, text }: GuideModelRequest): GuideReply {
  const events = parseWhen(text, plan).days.at(0)?.events ?? listPlanEvents(plan);
  return listEvents(plan, events, 'Nothing is planned there yet.');
}

export async function describeEventTime(
  request: GuideModelRequest,
  phrase: string,
): Promise<GuideReply> {
  const { days, rest } = parseWhen(phrase, request.plan);
  const events = await matchEvents(request, rest, days);
  return listEvents(request.plan, events, `I couldn't find “${phrase}” in your plan.`);
}

export async function describeOpeningHours(
  request: GuideModelRequest,
  name: string,
): Promise<GuideReply> {
  const { plan, text } = request;
  const { days } = parseWhen(text, plan);
  const [event] = await matchEvents(request, name, []);
  const day = days.at(0) ?? plan.days.find(({ id }) => id === event?.dayId) ?? plan.days[0];
  const place = event?.place ?? (await searchLocalPlaces(request, name, day.index)).at(0);
  const hours = place && getOpeningHours(place, day.date)?.[getWeekday(day.date)];
  if (!hours) {
    return {
      text: `I don't know the opening hours of ${place?.name ?? `“${name}”`}.`,
      proposalInputs: [],
    };
  }
  const ranges = formatList(hours.replaceAll('-', '–').split(',')).replace(
    /^00:00–(24|00):00$/,
    'all day',
  );
  const status = hours === 'closed' ? hours : `open ${ranges}`;
  return {
    text: `${place.name} is ${status} on ${formatDay(plan, day.date)}.`,
    proposalInputs: [],
  };
}
