import { INTERESTS, MEALS, PLACE_TAGS } from '@daybyday/core';
import { z } from 'zod';
import type { GuideContext, GuideModelRequest } from '../guide-model.ts';
import { SUGGESTION_COUNT } from '../planning/suggest-stops.ts';
import {
  additionSchema,
  buildAdditionInput,
  buildChangeInput,
  changeSchema,
} from './build-event-inputs.ts';
import type { CardRegistry } from './card-registry.ts';
import { defineTool, getDayIndex, type ModelTool } from './define-tool.ts';
import {
  categoriesSchema,
  coordinatesSchema,
  startLimitsShape,
  tripDateSchema,
} from './model-schemas.ts';

const dateInputSchema = z.object({ date: tripDateSchema });

function createReadingTools({ plan, tools }: GuideContext): ModelTool[] {
  return [
    defineTool({
      name: 'search_places',
      description:
        'Finds places by name, preferring those near where the traveller is on the date.',
      inputSchema: z.object({ query: z.string().min(1).max(200), date: tripDateSchema }),
      run: ({ query, date }) => tools.searchPlaces(query, getDayIndex(plan, date)),
    }),
    defineTool({
      name: 'find_nearby_places',
      description: 'Lists the places nearest to a point, with their hours in the week of the date.',
      inputSchema: z.object({
        near: coordinatesSchema,
        categories: categoriesSchema.optional(),
        date: tripDateSchema,
      }),
      run: ({ near, categories, date }) =>
        tools.findNearbyPlaces(near, categories, getDayIndex(plan, date)),
    }),
    defineTool({
      name: 'assess_day',
      description: "Gives a day's planned and travel minutes, its pace limit and its problems.",
      inputSchema: dateInputSchema,
      run: ({ date }) => tools.assessDayLoad(getDayIndex(plan, date)),
    }),
  ];
}

function createEditingTools(request: GuideModelRequest, registry: CardRegistry): ModelTool[] {
  return [
    defineTool({
      name: 'propose_addition',
      description:
        'Makes a card that adds an event. Without startTime it takes a free slot within opening hours, and without date the day that suits the place best.',
      inputSchema: additionSchema,
      run: async (addition) =>
        registry.registerInputs([await buildAdditionInput(request, addition)]),
    }),
    defineTool({
      name: 'propose_change',
      description:
        'Makes a card that moves an event, gives it another place or changes its details. Pass only what changes. A new date without startTime takes a free slot.',
      inputSchema: changeSchema,
      run: async (change) => registry.registerInputs([await buildChangeInput(request, change)]),
    }),
    defineTool({
      name: 'propose_removal',
      description: 'Makes a card for each event to remove.',
      inputSchema: z.object({ eventIds: z.array(z.string()) }),
      run: ({ eventIds }) =>
        registry.registerInputs(
          eventIds.map((eventId) => ({ action: 'remove', eventId, reason: '' })),
        ),
    }),
    defineTool({
      name: 'propose_day_move',
      description:
        'Makes one card that swaps two days, or moves a day to targetDate and shifts the days between. Bookings keep their dates.',
      inputSchema: z.object({
        kind: z.enum(['swap', 'move']),
        date: tripDateSchema,
        targetDate: tripDateSchema,
      }),
      run: (dayMove) => registry.registerInputs([{ action: 'move', dayMove, reason: '' }]),
    }),
  ];
}

function createPlanningTools({ plan, tools }: GuideContext, registry: CardRegistry): ModelTool[] {
  return [
    defineTool({
      name: 'suggest_stops',
      description:
        'Makes up to three cards for places that the trip lacks, timed so that all can be approved together, or else marked as alternatives. near means within a short walk. For "after an event", pass its place as near and its end as earliestStart.',
      inputSchema: z
        .object({
          date: tripDateSchema,
          near: coordinatesSchema,
          meal: z.enum(MEALS),
          categories: categoriesSchema,
          interest: z.enum(INTERESTS),
          tags: z.array(z.enum(PLACE_TAGS)).describe('Each place has all of these'),
          shouldIncludeSunset: z.boolean().describe('Times a viewpoint for the sunset'),
          count: z.int().min(1).max(SUGGESTION_COUNT),
          ...startLimitsShape,
        })
        .partial(),
      run: async ({ date, ...request }) => {
        const dayIndex = date ? getDayIndex(plan, date) : undefined;
        const { stops, otherPlaces, nearestPlace } = await tools.suggestStops({
          ...request,
          dayIndex,
        });
        const cards = await registry.registerInputs(
          stops.map(({ proposalInput }) => proposalInput),
        );
        return {
          ...cards,
          otherPlaces: otherPlaces.map(({ id, name }) => ({ id, name })),
          nearestPlace,
        };
      },
    }),
    defineTool({
      name: 'replace_outdoor_visits',
      description: "Makes the cards that exchange a day's unbooked outdoor visits for indoor ones.",
      inputSchema: dateInputSchema,
      run: async ({ date }) =>
        registry.registerInputs(await tools.replaceOutdoorVisits(getDayIndex(plan, date))),
    }),
    defineTool({
      name: 'optimize_day',
      description: "Makes the cards that put a day's unbooked visits in an order with less travel.",
      inputSchema: dateInputSchema,
      run: async ({ date }) => {
        const { proposalInputs, savedMinutes } = tools.optimizeDay(getDayIndex(plan, date));
        return { ...(await registry.registerInputs(proposalInputs)), savedMinutes };
      },
    }),
    defineTool({
      name: 'reduce_day_load',
      description:
        'Makes a card that takes one unbooked visit off a day, to another day if one has room.',
      inputSchema: dateInputSchema,
      run: async ({ date }) =>
        registry.registerInputs(await tools.reduceDayLoad(getDayIndex(plan, date))),
    }),
    defineTool({
      name: 'fix_issues',
      description: 'Makes the least disruptive cards that remove issues of the trip check.',
      inputSchema: z.object({ issueIds: z.array(z.string()) }),
      run: async ({ issueIds }) => registry.registerInputs(await tools.fixIssues(issueIds)),
    }),
  ];
}

/** The definitions are the same for every trip, so that the provider can cache them. */
export function createModelTools(request: GuideModelRequest, registry: CardRegistry): ModelTool[] {
  return [
    ...createReadingTools(request),
    ...createEditingTools(request, registry),
    ...createPlanningTools(request, registry),
  ];
}
