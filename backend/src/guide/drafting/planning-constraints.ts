import { INTERESTS, PLACE_CATEGORIES, PLACE_TAGS, timeSchema, TRAVEL_MODES } from '@daybyday/core';
import { z } from 'zod';

export const TIME_OF_DAY_TAGS = ['morning', 'sunset', 'evening'] as const;
const namesSchema = z.array(z.string());

/** What a model reads in the traveller's words. The descriptions are the model's instructions. */
export const planningConstraintsSchema = z.object({
  route: z
    .array(z.object({ name: z.string(), nightCount: z.int().nullable() }))
    .describe('Where the traveller says they will sleep, in order. Empty if they do not say'),
  travelMode: z
    .enum(TRAVEL_MODES)
    .nullable()
    .describe(
      'car if they say that they have a car or a driver, transit if they say they have not',
    ),
  arrivalTime: timeSchema.nullable().describe('HH:mm at which they arrive on the first day'),
  departureTime: timeSchema.nullable().describe('HH:mm at which they leave on the last day'),
  earliestStart: timeSchema.nullable().describe('HH:mm at which they set off each morning'),
  latestEnd: timeSchema.nullable().describe('HH:mm by which they are back each evening'),
  interests: z.array(z.enum(INTERESTS)).describe("In addition to the trip's"),
  mustSees: namesSchema.describe('Places, districts, day trips and cuisines that they ask for'),
  excludedNames: namesSchema.describe('Places, or words in the names of places, to leave out'),
  excludedCategories: z.array(z.enum(PLACE_CATEGORIES)),
  excludedTags: z.array(z.enum(PLACE_TAGS)).describe('"No churches" is religious'),
  diet: z.enum(['vegetarian', 'vegan']).nullable(),
  hasChildren: z.boolean(),
  hasLimitedMobility: z.boolean(),
  shouldIncludeSunset: z.boolean(),
  picks: z
    .array(
      z.object({
        name: z.string(),
        reason: z.string(),
        bestTime: z
          .enum(TIME_OF_DAY_TAGS)
          .nullable()
          .describe("Only if a message or the place's note names it"),
      }),
    )
    .describe('For each destination in turn, the places that suit them best, the best first'),
  unmetWishes: namesSchema.describe('Their wishes that no other field expresses, in their words'),
});

export type PlanningConstraints = z.infer<typeof planningConstraintsSchema>;

/** With these, a draft follows the trip's own fields alone: its route, pace and interests. */
export const DEFAULT_CONSTRAINTS: PlanningConstraints = {
  route: [],
  travelMode: null,
  arrivalTime: null,
  departureTime: null,
  earliestStart: null,
  latestEnd: null,
  interests: [],
  mustSees: [],
  excludedNames: [],
  excludedCategories: [],
  excludedTags: [],
  diet: null,
  hasChildren: false,
  hasLimitedMobility: false,
  shouldIncludeSunset: false,
  picks: [],
  unmetWishes: [],
};
