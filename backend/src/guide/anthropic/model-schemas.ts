import {
  EVENT_TYPES,
  INTERESTS,
  PLACE_CATEGORIES,
  PROPOSAL_ACTIONS,
  timeSchema,
} from '@daybyday/core';
import { z } from 'zod';

// Required properties come first, because some models skip an optional one that precedes them.
export const placeReferenceSchema = z.object({
  name: z.string(),
  id: z.string().optional().describe('From a tool result or the trip'),
});

/** It checks only types, so that one impossible value costs its card and not the whole reply. */
export const modelProposalSchema = z.object({
  action: z.enum(PROPOSAL_ACTIONS),
  reason: z.string(),
  eventId: z.string().optional().describe('The event to move, remove or update'),
  date: z.string().optional().describe('YYYY-MM-DD; required for an addition'),
  event: z
    .object({
      type: z.enum(EVENT_TYPES),
      title: z.string(),
      startTime: z.string().describe('HH:mm'),
      startTimezone: z.string().describe('As a tool returned it'),
      durationMin: z.number(),
      note: z.string().describe("Is added to the event's note"),
      nightCount: z.number().describe('For lodging'),
    })
    .partial()
    .optional(),
  place: placeReferenceSchema.optional(),
  endPlace: placeReferenceSchema.optional().describe('Where a flight or transport ends'),
  isAlternative: z.boolean().optional().describe('For cards of which only one is to be approved'),
});

export const modelReplySchema = z.object({
  text: z.string(),
  proposalInputs: z.array(modelProposalSchema),
  nextDate: z.string().nullable(),
});

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const categoriesSchema = z.array(z.enum(PLACE_CATEGORIES));

export const startLimitsShape = {
  earliestStart: timeSchema.optional(),
  latestStart: timeSchema.optional(),
};

const keywordsSchema = z.array(z.string().min(3).max(100)).max(30);

export const preferencesSchema = z
  .object({
    earliestStart: timeSchema.describe('When the traveller leaves the lodging'),
    latestEnd: timeSchema.describe('When the traveller is back'),
    interests: z.array(z.enum(INTERESTS)).describe("In addition to the trip's"),
    keywords: keywordsSchema.describe('Words in the name or address of places to favour'),
    excludedKeywords: keywordsSchema,
    excludedCategories: categoriesSchema,
    shouldIncludeSunset: z.boolean().describe('Times a viewpoint for the sunset'),
  })
  .partial();
