import { PLACE_CATEGORIES, timeSchema, type TripPlan } from '@daybyday/core';
import { z } from 'zod';

export const tripDateSchema = z.iso.date().describe('A date of the trip');

// Required properties come first, because some models skip an optional one that precedes them.
export const placeReferenceSchema = z.object({
  name: z.string(),
  id: z.string().optional().describe('From a tool result or the trip'),
});

const acceptedCardSchema = z.object({
  cardId: z.string(),
  reason: z.string().describe("Empty to keep the tool's reason"),
});

export type AcceptedCard = z.infer<typeof acceptedCardSchema>;

const replySchema = z.object({
  text: z.string(),
  cards: z.array(acceptedCardSchema),
  draft: z.object({ fromDate: tripDateSchema, toDate: tripDateSchema }).nullable(),
});

/** A reply that breaks a refinement is retried, like any other that breaks the schema. */
export function createReplySchema({ startDate, endDate }: TripPlan): typeof replySchema {
  return replySchema.refine(({ text, draft }) =>
    draft
      ? startDate <= draft.fromDate && draft.fromDate <= draft.toDate && draft.toDate <= endDate
      : text.trim() !== '',
  );
}

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const categoriesSchema = z.array(z.enum(PLACE_CATEGORIES));

export const startLimitsShape = {
  earliestStart: timeSchema.optional(),
  latestStart: timeSchema.optional(),
};
