import { z } from 'zod';
import { MAX_NOTE_LENGTH } from '../../limits.ts';
import { MINUTES_PER_DAY } from '../../time/index.ts';
import { mapUrlSchema } from '../map-url.ts';
import {
  createRequiredTextSchema,
  createTextSchema,
  hoursRulesSchema,
  latitudeSchema,
  longitudeSchema,
  openingHoursSchema,
  optionalTimezoneSchema,
} from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

const creditSchema = z.object({
  name: createTextSchema(200),
  licence: createTextSchema(200).nullable(),
  url: createTextSchema(2_000).startsWith('https://').nullable(),
});

export const placeFieldsSchema = z.object({
  providerPlaceId: createTextSchema(200).nullable().default(null),
  name: createRequiredTextSchema(200, { code: 'place_name_required' }),
  lat: latitudeSchema,
  lng: longitudeSchema,
  address: createTextSchema(500).default(''),
  /** Read hours with `getOpeningHours`, since `hoursRules` replace these if there are any. */
  openingHours: openingHoursSchema.nullable().default(null),
  savedByUser: z.boolean().default(false),
  /** Read it with `getPlaceNote`, since each copy of a place can have one. */
  note: createTextSchema(MAX_NOTE_LENGTH).default(''),
  category: createTextSchema(40).nullable().default(null),
  timezone: optionalTimezoneSchema,
  hoursRules: hoursRulesSchema.default([]),
  /** False for model-written hours, which users see as "Usually …". */
  hasExactHours: z.boolean().default(false),
  description: createTextSchema(500).nullable().default(null),
  descriptionCredit: creditSchema.nullable().default(null),
  /** Values of `PLACE_TAGS`, and `nature`. Plain text, so that a newer version can add some. */
  tags: z.array(createTextSchema(40)).max(60).default([]),
  priceLevel: z.int().min(0).max(4).nullable().default(null),
  visitMinutes: z.int().min(0).max(MINUTES_PER_DAY).nullable().default(null),
  /** The coordinates are those of the place's town. */
  isApproximate: z.boolean().default(false),
  /** A pasted link, which is opened for directions and never fetched. */
  mapUrl: mapUrlSchema.nullable().default(null),
});

export const place = declareEntity({
  fields: placeFieldsSchema,
  mergeUnits: [['lat', 'lng', 'isApproximate']],
  erasedValues: { name: '', lat: 0, lng: 0 },
  softDeletion: { field: 'savedByUser', value: false },
  getName: ({ name }) => name,
});
