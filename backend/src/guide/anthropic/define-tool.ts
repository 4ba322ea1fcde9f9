import { betaZodTool } from '@anthropic-ai/sdk/helpers/beta/zod';
import type { BetaToolRunnerParams } from '@anthropic-ai/sdk/resources/beta/messages';
import type { LocalDate, TripPlan } from '@daybyday/core';
import type { z } from 'zod';
import { serializeForModel } from './describe-trip.ts';

export type ModelTool = BetaToolRunnerParams['tools'][number];

interface ToolDefinition<Schema extends z.ZodType> {
  name: string;
  description: string;
  inputSchema: Schema;
  run(input: z.infer<Schema>): unknown;
}

/** Sends the result as JSON. The SDK reports invalid input and thrown errors to the model. */
export function defineTool<Schema extends z.ZodType>(tool: ToolDefinition<Schema>): ModelTool {
  return betaZodTool({ ...tool, run: async (input) => serializeForModel(await tool.run(input)) });
}

/** The model names days by date, which it cannot confuse with the day numbers that users say. */
export function getDayIndex({ days, startDate, endDate }: TripPlan, date: LocalDate): number {
  const dayIndex = days.findIndex((day) => day.date === date);
  if (dayIndex === -1) {
    throw new RangeError(`date must be between ${startDate} and ${endDate}, received ${date}`);
  }
  return dayIndex;
}
