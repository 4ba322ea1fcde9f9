import { INTERESTS, MAX_PROPOSALS_PER_REPLY, MEALS } from '@daybyday/core';
import { z } from 'zod';
import type { GuideContext } from '../guide-model.ts';
import { defineTool, getDayIndex, type ModelTool } from './define-tool.ts';
import { describeProposal } from './describe-trip.ts';
import {
  categoriesSchema,
  coordinatesSchema,
  modelProposalSchema,
  preferencesSchema,
  startLimitsShape,
} from './model-schemas.ts';
import { createScheduleDayTool } from './schedule-day-tool.ts';

const tripDateSchema = z.iso.date().describe('A date of the trip');

function createPlaceTools({ plan, tools }: GuideContext): ModelTool[] {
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
  ];
}

function createPlanningTools({ plan, tools }: GuideContext): ModelTool[] {
  const findDayIndex = (date?: string): number | undefined =>
    date === undefined ? undefined : getDayIndex(plan, date);
  return [
    defineTool({
      name: 'plan_days',
      description:
        'Plans as many whole days as one reply has cards for: nearby sights, lunch and dinner, timed around what is already there. Each stop has a proposalInput that only lacks its reason.',
      inputSchema: z.object({
        fromDate: tripDateSchema,
        toDate: tripDateSchema.optional(),
        preferences: preferencesSchema.optional(),
      }),
      run: async ({ fromDate, toDate, preferences }) => {
        const { days, nextDayIndex } = await tools.planDays({
          fromDayIndex: getDayIndex(plan, fromDate),
          toDayIndex: findDayIndex(toDate),
          preferences,
        });
        return { days, nextDate: nextDayIndex === null ? null : plan.days[nextDayIndex].date };
      },
    }),
    defineTool({
      name: 'suggest_stops',
      description:
        'Finds up to three places that the trip lacks, timed so that all can be approved together, or else marked as alternatives. For "after an event", pass its place as near and its end as earliestStart.',
      inputSchema: z
        .object({
          date: tripDateSchema,
          near: coordinatesSchema,
          meal: z.enum(MEALS),
          categories: categoriesSchema,
          interest: z.enum(INTERESTS),
          excludedPlaceIds: z.array(z.string()),
          preferences: preferencesSchema,
          ...startLimitsShape,
        })
        .partial(),
      run: ({ date, ...request }) =>
        tools.suggestStops({ ...request, dayIndex: findDayIndex(date) }),
    }),
  ];
}

function createCheckingTools({ plan, tools }: GuideContext): ModelTool[] {
  return [
    defineTool({
      name: 'assess_day',
      description: "Gives a day's planned and travel minutes, its pace limit and its problems.",
      inputSchema: z.object({ date: tripDateSchema }),
      run: ({ date }) => tools.assessDayLoad(getDayIndex(plan, date)),
    }),
    defineTool({
      name: 'optimize_day',
      description: "Gives the moves that put a day's unbooked visits in an order with less travel.",
      inputSchema: z.object({ date: tripDateSchema }),
      run: ({ date }) => tools.optimizeDay(getDayIndex(plan, date)),
    }),
    defineTool({
      name: 'fix_issues',
      description:
        'Gives the least disruptive proposalInputs that remove issues of the trip check.',
      inputSchema: z.object({ issueIds: z.array(z.string()) }),
      run: ({ issueIds }) => tools.fixIssues(issueIds),
    }),
    defineTool({
      name: 'validate_proposals',
      description:
        'Shows the warnings that proposalInputs would get, and why any would be discarded.',
      inputSchema: z.object({
        proposalInputs: z.array(modelProposalSchema).max(MAX_PROPOSALS_PER_REPLY),
      }),
      run: async ({ proposalInputs }) => {
        const { proposals, discardedInputs } = await tools.validateProposals(proposalInputs);
        return { proposals: proposals.map(describeProposal), discardedInputs };
      },
    }),
  ];
}

/** The definitions are the same for every trip, so that the provider can cache them. */
export function createModelTools(context: GuideContext): ModelTool[] {
  return [
    ...createPlaceTools(context),
    ...createPlanningTools(context),
    createScheduleDayTool(context),
    ...createCheckingTools(context),
  ];
}
