import { z } from 'zod';
import { MAX_TRAVELLERS } from '../../limits.ts';
import {
  amountMinorSchema,
  createRequiredTextSchema,
  createTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  optionalIdSchema,
  timezoneSchema,
} from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

export const PACES = ['relaxed', 'normal', 'packed'] as const;
export type Pace = (typeof PACES)[number];

export const TRAVEL_MODES = ['transit', 'car'] as const;
/** How the travellers get around between a trip's events. */
export type TravelMode = (typeof TRAVEL_MODES)[number];

export const tripFieldsSchema = z.object({
  title: createRequiredTextSchema(80, { code: 'trip_title_required' }),
  destination: createTextSchema(200).default(''),
  description: createTextSchema(2_000).default(''),
  destinationLat: latitudeSchema.nullable().default(null),
  destinationLng: longitudeSchema.nullable().default(null),
  startDate: dateSchema,
  endDate: dateSchema,
  timezone: timezoneSchema,
  travellers: z.int().min(1).max(MAX_TRAVELLERS).default(1),
  pace: z.enum(PACES).default('normal'),
  travelMode: z.enum(TRAVEL_MODES).default('transit'),
  interests: z.array(createTextSchema(40)).max(20).default([]),
  currency: currencySchema,
  budgetLimitMinor: amountMinorSchema.min(0).nullable().default(null),
  coverPhotoId: optionalIdSchema,
});

export const trip = declareEntity({
  fields: tripFieldsSchema,
  protectedFields: z.object({ ownerId: idSchema }),
  creatorField: 'ownerId',
  enumFallbacks: { pace: 'normal', travelMode: 'transit' },
  mergeUnits: [
    ['currency', 'budgetLimitMinor'],
    ['destination', 'destinationLat', 'destinationLng'],
  ],
  // The set that changes the currency also converts every expense.
  priorityFields: ['currency'],
  canWrite: ({ ownerId }, userId, opType) => opType !== 'delete' || ownerId === userId,
});
