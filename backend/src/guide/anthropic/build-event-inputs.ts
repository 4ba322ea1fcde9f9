import {
  convertEventToStop,
  findPlanEvent,
  getPlanDay,
  listPlanEvents,
  MEALS,
  MINUTES_PER_DAY,
  timeSchema,
  type EventType,
  type GazetteerPlace,
  type LocalDate,
  type LocalTime,
  type Place,
  type PlaceReference,
  type ProposalInput,
  type Stop,
} from '@daybyday/core';
import { z } from 'zod';
import { normalizeName } from '../../places/names/normalize-name.ts';
import type { GuideModelRequest } from '../guide-model.ts';
import { MEAL_TITLES } from '../planning/planned-stop.ts';
import { getVisitLimits } from '../planning/visit-times.ts';
import { getDayIndex } from './define-tool.ts';
import { placeReferenceSchema, startLimitsShape, tripDateSchema } from './model-schemas.ts';

const DEFAULT_DURATION_MINUTES = 60;
const DEFAULT_REASON = 'As you asked.';
const KINDS = ['visit', ...MEALS, 'free_time', 'transfer', 'stay'] as const;
type Kind = (typeof KINDS)[number];

const KIND_DETAILS: Record<Kind, { type: EventType; placelessTitle?: string }> = {
  visit: { type: 'activity' },
  breakfast: { type: 'meal', placelessTitle: MEAL_TITLES.breakfast },
  lunch: { type: 'meal', placelessTitle: MEAL_TITLES.lunch },
  dinner: { type: 'meal', placelessTitle: MEAL_TITLES.dinner },
  free_time: { type: 'activity', placelessTitle: 'Free time' },
  transfer: { type: 'transport', placelessTitle: 'Transfer' },
  stay: { type: 'lodging', placelessTitle: 'Stay to book' },
};

const eventDetailsSchema = z
  .object({
    date: tripDateSchema,
    place: placeReferenceSchema,
    startTime: timeSchema.describe('Only a time that the traveller named'),
    ...startLimitsShape,
    durationMin: z.int().min(0).max(MINUTES_PER_DAY),
    nightCount: z.int().describe('Of a stay'),
    title: z.string().describe("Only words copied from the traveller's message"),
    note: z.string().describe("Is added to the event's note"),
  })
  .partial();

export const additionSchema = z.object({
  kind: z.enum(KINDS),
  ...eventDetailsSchema.shape,
  endPlace: placeReferenceSchema.optional().describe('Where a transfer ends'),
});
export const changeSchema = z.object({ eventId: z.string(), ...eventDetailsSchema.shape });

type Addition = z.infer<typeof additionSchema>;

/** A title is the traveller's, a place's or a kind's, so that no invented place can hide in it. */
function writeTitle(
  { text, history }: GuideModelRequest,
  { kind, title, place, endPlace }: Addition,
): string {
  if (title) {
    const userTexts = [text, ...history.map(({ userMessage }) => userMessage?.text ?? '')];
    if (!userTexts.some((userText) => normalizeName(userText).includes(normalizeName(title)))) {
      throw new RangeError(
        "title must be copied from the traveller's message. Pass place or kind instead",
      );
    }
    return title;
  }
  const { type, placelessTitle } = KIND_DETAILS[kind];
  if (type === 'transport' && endPlace) {
    return `${placelessTitle} to ${endPlace.name}`;
  }
  if (type !== 'transport' && place) {
    return type === 'meal' ? `${placelessTitle} at ${place.name}` : place.name;
  }
  if (!placelessTitle) {
    throw new RangeError('A visit needs place or title');
  }
  return placelessTitle;
}

async function findPlace(
  { plan, savedPlaces, tools }: GuideModelRequest,
  reference?: PlaceReference,
  dayIndex?: number,
): Promise<Place | GazetteerPlace | null> {
  if (!reference) {
    return null;
  }
  const tripPlaces = [...savedPlaces, ...listPlanEvents(plan).flatMap(({ place }) => place ?? [])];
  return tripPlaces.find(({ id }) => id === reference.id) ?? tools.matchPlace(reference, dayIndex);
}

function getSlot(
  { tools }: GuideModelRequest,
  stop: Stop,
  dayIndex?: number,
): { date: LocalDate; startTime: LocalTime } {
  const slot = tools.findSlot(stop, dayIndex);
  if (slot.status === 'none') {
    throw new RangeError(
      `${slot.date} has no slot: ${slot.reason}. Pass another date, or startTime`,
    );
  }
  return slot;
}

/** A time that the traveller named is kept, even if it earns the card a warning. */
function getPosition(
  request: GuideModelRequest,
  { kind, date = request.plan.startDate, startTime }: Addition,
  stop: Stop,
  dayIndex?: number,
): { date: LocalDate; startTime?: LocalTime } {
  if (kind === 'stay') {
    return { date, startTime };
  }
  return startTime
    ? { date: request.tools.findDate(stop, startTime, dayIndex), startTime }
    : getSlot(request, stop, dayIndex);
}

/** A place that is not found stays on the card by name, which blocks its approval. */
export async function buildAdditionInput(
  request: GuideModelRequest,
  addition: Addition,
): Promise<ProposalInput> {
  const { plan } = request;
  const { kind, earliestStart, latestStart, nightCount, note } = addition;
  const dayIndex = addition.date ? getDayIndex(plan, addition.date) : undefined;
  const requestedDate = addition.date ?? plan.startDate;
  const knownPlace = await findPlace(request, addition.place, dayIndex);
  const place = knownPlace ?? addition.place;
  const endPlace = (await findPlace(request, addition.endPlace, dayIndex)) ?? addition.endPlace;
  const gazetteerPlace = knownPlace && 'popularity' in knownPlace ? knownPlace : null;
  const durationMin =
    addition.durationMin ?? gazetteerPlace?.visitMinutes ?? DEFAULT_DURATION_MINUTES;
  const visitLimits =
    kind === 'visit' && gazetteerPlace ? getVisitLimits(gazetteerPlace, requestedDate) : {};
  const limits = earliestStart || latestStart ? { earliestStart, latestStart } : visitLimits;
  const stop = {
    id: kind,
    place: knownPlace,
    durationMin,
    meal: MEALS.find((meal) => meal === kind),
    ...limits,
  };
  const { date, startTime } = getPosition(request, addition, stop, dayIndex);
  const title = writeTitle(request, { ...addition, place, endPlace });
  const event = { type: KIND_DETAILS[kind].type, title, startTime, durationMin, nightCount, note };
  return { action: 'add', date, event, place, endPlace, reason: DEFAULT_REASON };
}

export async function buildChangeInput(
  request: GuideModelRequest,
  change: z.infer<typeof changeSchema>,
): Promise<ProposalInput> {
  const { plan } = request;
  const { eventId, earliestStart, latestStart, durationMin, nightCount } = change;
  const event = findPlanEvent(plan, eventId);
  if (!event) {
    throw new RangeError(`The trip has no event with eventId ${eventId}`);
  }
  const dayIndex = change.date
    ? getDayIndex(plan, change.date)
    : getPlanDay(plan, event.dayId).index;
  const knownPlace = await findPlace(request, change.place, dayIndex);
  const place = knownPlace ?? change.place;
  const eventStop = convertEventToStop(event);
  const limits = earliestStart || latestStart ? { earliestStart, latestStart } : undefined;
  const stop = {
    ...eventStop,
    ...limits,
    place: knownPlace ?? event.place,
    durationMin: durationMin ?? event.durationMin,
  };
  const { date, startTime } =
    !change.startTime && (change.date || limits) ? getSlot(request, stop, dayIndex) : change;
  const title =
    change.title || place
      ? writeTitle(request, { kind: eventStop.meal ?? 'visit', title: change.title, place })
      : undefined;
  // The model sees only the start of a long note, so its text never replaces one.
  const note = change.note && `${event.note}\n${change.note}`.trim();
  const isMove = [title, note, durationMin, nightCount].every((value) => value === undefined);
  return {
    action: isMove ? 'move' : 'update',
    eventId,
    date,
    event: { title, startTime, durationMin, nightCount, note },
    place,
    reason: DEFAULT_REASON,
  };
}
