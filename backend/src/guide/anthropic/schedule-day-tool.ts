import {
  findPlanEvent,
  listPlanEvents,
  MEALS,
  MINUTES_PER_DAY,
  scheduleDay,
  type PlaceReference,
  type Stop,
  type StopPlace,
} from '@daybyday/core';
import { z } from 'zod';
import type { GuideContext } from '../guide-model.ts';
import { defineTool, getDayIndex, type ModelTool } from './define-tool.ts';
import { placeReferenceSchema, preferencesSchema, startLimitsShape } from './model-schemas.ts';

const MAX_STOPS = 15;

const stopSchema = z.object({
  eventId: z.string().optional().describe('Set to time an existing event again'),
  place: placeReferenceSchema.optional(),
  durationMin: z.int().min(0).max(MINUTES_PER_DAY),
  meal: z.enum(MEALS).optional(),
  ...startLimitsShape,
});

async function getStopPlace(
  { plan, savedPlaces, tools }: GuideContext,
  reference: PlaceReference,
  dayIndex: number,
): Promise<StopPlace> {
  const tripPlaces = [...savedPlaces, ...listPlanEvents(plan).flatMap(({ place }) => place ?? [])];
  const place =
    tripPlaces.find(({ id }) => id === reference.id) ??
    (await tools.matchPlace(reference, dayIndex));
  if (!place) {
    throw new RangeError(`Neither the gazetteer nor the trip has a place named ${reference.name}`);
  }
  return place;
}

async function resolveStop(
  context: GuideContext,
  { eventId, place, ...stop }: z.infer<typeof stopSchema>,
  stopIndex: number,
  dayIndex: number,
): Promise<Stop & { stopIndex: number }> {
  const event = findPlanEvent(context.plan, eventId ?? '');
  if (eventId && !event) {
    throw new RangeError(`The trip has no event with eventId ${eventId}`);
  }
  return {
    ...stop,
    stopIndex,
    id: eventId ?? String(stopIndex),
    place: place ? await getStopPlace(context, place, dayIndex) : (event?.place ?? null),
  };
}

export function createScheduleDayTool(context: GuideContext): ModelTool {
  return defineTool({
    name: 'schedule_day',
    description:
      'Orders and times stops of your choice around the events of one day, within opening hours, meal windows, travel times and the pace. List the most important first.',
    inputSchema: z.object({
      date: z.iso.date(),
      stops: z.array(stopSchema).min(1).max(MAX_STOPS),
      limits: preferencesSchema.pick({ earliestStart: true, latestEnd: true }).optional(),
    }),
    run: async (input) => {
      const dayIndex = getDayIndex(context.plan, input.date);
      const stops = await Promise.all(
        input.stops.map((stop, stopIndex) => resolveStop(context, stop, stopIndex, dayIndex)),
      );
      const { scheduled, unscheduled } = scheduleDay(context.plan, dayIndex, stops, input.limits);
      return {
        scheduled: scheduled.map(({ stop, ...start }) => ({ stopIndex: stop.stopIndex, ...start })),
        unscheduled: unscheduled.map(({ stop, reason }) => ({ stopIndex: stop.stopIndex, reason })),
      };
    },
  });
}
